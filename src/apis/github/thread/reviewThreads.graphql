fragment RepliesPage on PullRequestReviewCommentConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ReviewCommentFields
  }
}

fragment ReviewThreadsPage on PullRequestReviewThreadConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    id
    path
    line
    originalLine
    diffSide
    startLine
    originalStartLine
    startDiffSide
    subjectType
    isResolved
    isOutdated
    viewerCanReply
    # Every reply repeats the hunk, which can be a whole file.
    start: comments(first: 1) {
      nodes {
        diffHunk
        pullRequestReview {
          id
        }
      }
    }
    comments(first: 5) {
      ...RepliesPage
    }
  }
}

query ReviewThreads($id: ID!, $size: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      reviewThreads(first: $size, after: $after) {
        ...ReviewThreadsPage
      }
    }
  }
}

query ReviewReplies($id: ID!, $size: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequestReviewThread {
      comments(first: $size, after: $after) {
        ...RepliesPage
      }
    }
  }
}
