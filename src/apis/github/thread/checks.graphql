query Checks($id: ID!, $size: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      statusCheckRollup {
        contexts(first: $size, after: $after) {
          pageInfo {
            hasNextPage
            endCursor
          }
          nodes {
            __typename
            ... on CheckRun {
              id
              name
              title
              status
              conclusion
              permalink
              checkSuite {
                workflowRun {
                  workflow {
                    name
                  }
                }
              }
            }
            ... on StatusContext {
              id
              context
              description
              state
              targetUrl
            }
          }
        }
      }
    }
  }
}
