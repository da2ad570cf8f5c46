fragment ReactionFields on Reactable {
  viewerCanReact
  reactionGroups {
    content
    viewerHasReacted
    reactors {
      totalCount
    }
  }
}

fragment PostFields on Comment {
  id
  author {
    ...ActorFields
  }
  authorAssociation
  body
  createdAt
  publishedAt
  lastEditedAt
  viewerDidAuthor
}

# Select ReactionFields beside this and ReviewFields. They are kept apart so
# that a timeline pays for its reactions once.
fragment CommentFields on IssueComment {
  __typename
  ...PostFields
  url
  isMinimized
  minimizedReason
  viewerCanUpdate
  viewerCanDelete
}

fragment ReviewFields on PullRequestReview {
  __typename
  ...PostFields
  url
  reviewState: state
  submittedAt
  reviewedCommit: commit {
    oid
  }
  isMinimized
  minimizedReason
  viewerCanUpdate
  viewerCanDelete
}

fragment ReviewCommentFields on PullRequestReviewComment {
  __typename
  ...PostFields
  ...ReactionFields
  url
  fullDatabaseId
  commentState: state
  isMinimized
  minimizedReason
  viewerCanUpdate
  viewerCanDelete
}
