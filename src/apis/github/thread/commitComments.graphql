# No reactions: GitHub charges for them on every comment that a page could hold.
fragment CommitCommentThreadFields on PullRequestCommitCommentThread {
  path
  commit {
    abbreviatedOid
  }
  comments(last: 100) {
    nodes {
      ...PostFields
      url
      isMinimized
      minimizedReason
    }
  }
}
