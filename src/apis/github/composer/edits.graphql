fragment EditedFields on Comment {
  body
  lastEditedAt
}

mutation EditIssue($id: ID!, $body: String!) {
  edit: updateIssue(input: {id: $id, body: $body}) {
    post: issue {
      ...EditedFields
    }
  }
}

mutation EditPull($id: ID!, $body: String!) {
  edit: updatePullRequest(input: {pullRequestId: $id, body: $body}) {
    post: pullRequest {
      ...EditedFields
    }
  }
}

mutation EditComment($id: ID!, $body: String!) {
  edit: updateIssueComment(input: {id: $id, body: $body}) {
    post: issueComment {
      ...EditedFields
    }
  }
}

mutation EditReview($id: ID!, $body: String!) {
  edit: updatePullRequestReview(
    input: {pullRequestReviewId: $id, body: $body}
  ) {
    post: pullRequestReview {
      ...EditedFields
    }
  }
}

mutation EditReviewComment($id: ID!, $body: String!) {
  edit: updatePullRequestReviewComment(
    input: {pullRequestReviewCommentId: $id, body: $body}
  ) {
    post: pullRequestReviewComment {
      ...EditedFields
    }
  }
}

query CurrentBody($id: ID!) {
  node(id: $id) {
    __typename
    ...EditedFields
  }
}
