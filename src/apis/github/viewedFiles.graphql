query ViewedFiles($id: ID!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      files(first: 100, after: $after) {
        nodes {
          path
          viewerViewedState
        }
        pageInfo {
          hasNextPage
          endCursor
        }
      }
    }
  }
}

mutation MarkFileViewed($id: ID!, $path: String!) {
  markFileAsViewed(input: {pullRequestId: $id, path: $path}) {
    clientMutationId
  }
}

mutation UnmarkFileViewed($id: ID!, $path: String!) {
  unmarkFileAsViewed(input: {pullRequestId: $id, path: $path}) {
    clientMutationId
  }
}
