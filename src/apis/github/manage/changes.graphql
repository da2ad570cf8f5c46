mutation AddReaction($id: ID!, $content: ReactionContent!) {
  addReaction(input: {subjectId: $id, content: $content}) {
    subject {
      ...ReactionFields
    }
  }
}

mutation RemoveReaction($id: ID!, $content: ReactionContent!) {
  removeReaction(input: {subjectId: $id, content: $content}) {
    subject {
      ...ReactionFields
    }
  }
}

mutation DeleteComment($id: ID!) {
  deleteIssueComment(input: {id: $id}) {
    clientMutationId
  }
}

mutation DeleteReviewComment($id: ID!) {
  deletePullRequestReviewComment(input: {id: $id}) {
    clientMutationId
  }
}

mutation CloseIssue($id: ID!) {
  closeIssue(input: {issueId: $id, stateReason: COMPLETED}) {
    clientMutationId
  }
}

mutation ReopenIssue($id: ID!) {
  reopenIssue(input: {issueId: $id}) {
    clientMutationId
  }
}

mutation ClosePull($id: ID!) {
  closePullRequest(input: {pullRequestId: $id}) {
    clientMutationId
  }
}

mutation ReopenPull($id: ID!) {
  reopenPullRequest(input: {pullRequestId: $id}) {
    pullRequest {
      isDraft
    }
  }
}

mutation Lock($id: ID!) {
  lockLockable(input: {lockableId: $id}) {
    clientMutationId
  }
}

mutation Unlock($id: ID!) {
  unlockLockable(input: {lockableId: $id}) {
    clientMutationId
  }
}
