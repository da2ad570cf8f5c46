fragment LinkedCommit on Commit {
  __typename
  abbreviatedOid
  messageHeadline
  url
}

fragment LinkedSubject on IssueOrPullRequest {
  __typename
  ... on Issue {
    number
    title
    url
    repository {
      nameWithOwner
    }
  }
  ... on PullRequest {
    number
    title
    url
    repository {
      nameWithOwner
    }
  }
}

fragment EventFields on PullRequestTimelineItems {
  __typename
  ... on Node {
    id
  }
  ... on PullRequestCommit {
    commit {
      ...LinkedCommit
      oid
      committedDate
      author {
        name
        user {
          ...ActorFields
        }
      }
    }
  }
  ... on LabeledEvent {
    createdAt
    actor {
      ...ActorFields
    }
    label {
      name
    }
  }
  ... on UnlabeledEvent {
    createdAt
    actor {
      ...ActorFields
    }
    label {
      name
    }
  }
  ... on AssignedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    assignee {
      ...ActorFields
    }
  }
  ... on UnassignedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    assignee {
      ...ActorFields
    }
  }
  ... on MilestonedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    milestoneTitle
  }
  ... on DemilestonedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    milestoneTitle
  }
  ... on RenamedTitleEvent {
    createdAt
    actor {
      ...ActorFields
    }
    previousTitle
    currentTitle
  }
  ... on CrossReferencedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    source {
      ...LinkedSubject
    }
  }
  ... on ReferencedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    referencing: commit {
      ...LinkedCommit
    }
  }
  ... on MarkedAsDuplicateEvent {
    createdAt
    actor {
      ...ActorFields
    }
    canonical {
      ...LinkedSubject
    }
  }
  ... on ClosedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    stateReason
    closer {
      __typename
      ...LinkedCommit
      ...LinkedSubject
    }
  }
  ... on ReopenedEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on LockedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    lockReason
  }
  ... on UnlockedEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on TransferredEvent {
    createdAt
    actor {
      ...ActorFields
    }
    fromRepository {
      nameWithOwner
    }
  }
  ... on ReviewRequestedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    requestedReviewer {
      ...ReviewerFields
    }
  }
  ... on ReviewRequestRemovedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    requestedReviewer {
      ...ReviewerFields
    }
  }
  ... on ReviewDismissedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    dismissalMessage
    review {
      author {
        ...ActorFields
      }
    }
  }
  ... on HeadRefForcePushedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    beforeCommit {
      oid
    }
    afterCommit {
      oid
      abbreviatedOid
    }
  }
  ... on BaseRefChangedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    currentRefName
  }
  ... on ConvertToDraftEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on ReadyForReviewEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on AutoMergeEnabledEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on AutoMergeDisabledEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on AddedToMergeQueueEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on RemovedFromMergeQueueEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on MergedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    mergeRefName
  }
  ... on HeadRefDeletedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    headRefName
  }
  ... on HeadRefRestoredEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on PinnedEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on UnpinnedEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on IssueCommentPinnedEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on IssueCommentUnpinnedEvent {
    createdAt
    actor {
      ...ActorFields
    }
  }
  ... on DeployedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    deployment {
      environment
    }
  }
  ... on DeploymentEnvironmentChangedEvent {
    createdAt
    actor {
      ...ActorFields
    }
    deploymentStatus {
      environment
    }
  }
}
