fragment TimelineNode on PullRequestTimelineItems {
  ...EventFields
  ...CommentFields
  ...ReviewFields
  ...ReactionFields
}

# Only the types that are drawn are asked for, so that a gap's count is true.
fragment IssueTimeline on Issue {
  issueItems: timelineItems(
    first: $first
    last: $last
    after: $after
    before: $before
    itemTypes: [
      ISSUE_COMMENT
      LABELED_EVENT
      UNLABELED_EVENT
      ASSIGNED_EVENT
      UNASSIGNED_EVENT
      MILESTONED_EVENT
      DEMILESTONED_EVENT
      RENAMED_TITLE_EVENT
      CROSS_REFERENCED_EVENT
      REFERENCED_EVENT
      MARKED_AS_DUPLICATE_EVENT
      CLOSED_EVENT
      REOPENED_EVENT
      LOCKED_EVENT
      UNLOCKED_EVENT
      TRANSFERRED_EVENT
      PINNED_EVENT
      UNPINNED_EVENT
      ISSUE_COMMENT_PINNED_EVENT
      ISSUE_COMMENT_UNPINNED_EVENT
    ]
  ) {
    filteredCount
    pageInfo {
      hasPreviousPage
      hasNextPage
      startCursor
      endCursor
    }
    nodes {
      ...TimelineNode
    }
  }
}

fragment PullTimeline on PullRequest {
  pullItems: timelineItems(
    first: $first
    last: $last
    after: $after
    before: $before
    itemTypes: [
      ISSUE_COMMENT
      LABELED_EVENT
      UNLABELED_EVENT
      ASSIGNED_EVENT
      UNASSIGNED_EVENT
      MILESTONED_EVENT
      DEMILESTONED_EVENT
      RENAMED_TITLE_EVENT
      CROSS_REFERENCED_EVENT
      REFERENCED_EVENT
      MARKED_AS_DUPLICATE_EVENT
      CLOSED_EVENT
      REOPENED_EVENT
      LOCKED_EVENT
      UNLOCKED_EVENT
      TRANSFERRED_EVENT
      PULL_REQUEST_COMMIT
      PULL_REQUEST_REVIEW
      REVIEW_REQUESTED_EVENT
      REVIEW_REQUEST_REMOVED_EVENT
      REVIEW_DISMISSED_EVENT
      HEAD_REF_FORCE_PUSHED_EVENT
      BASE_REF_CHANGED_EVENT
      CONVERT_TO_DRAFT_EVENT
      READY_FOR_REVIEW_EVENT
      AUTO_MERGE_ENABLED_EVENT
      AUTO_MERGE_DISABLED_EVENT
      ADDED_TO_MERGE_QUEUE_EVENT
      REMOVED_FROM_MERGE_QUEUE_EVENT
      MERGED_EVENT
      HEAD_REF_DELETED_EVENT
      HEAD_REF_RESTORED_EVENT
      DEPLOYED_EVENT
      DEPLOYMENT_ENVIRONMENT_CHANGED_EVENT
      PULL_REQUEST_COMMIT_COMMENT_THREAD
    ]
  ) {
    filteredCount
    pageInfo {
      hasPreviousPage
      hasNextPage
      startCursor
      endCursor
    }
    nodes {
      ...TimelineNode
      # Not in TimelineNode, where GitHub would charge for it in issues too.
      ...CommitCommentThreadFields
    }
  }
}

query TimelinePage(
  $id: ID!
  $first: Int
  $last: Int
  $after: String
  $before: String
) {
  node(id: $id) {
    __typename
    ...IssueTimeline
    ...PullTimeline
  }
}
