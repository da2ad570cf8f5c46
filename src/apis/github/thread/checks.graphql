# Enough to tell which run of each check is the latest, and how it ended.
fragment RunFields on StatusCheckRollupContext {
  __typename
  ... on CheckRun {
    name
    conclusion
    startedAt
    checkSuite {
      createdAt
      app {
        id
      }
      workflowRun {
        event
        workflow {
          id
        }
      }
    }
  }
  ... on StatusContext {
    context
    state
    createdAt
  }
}

query CheckStates($ids: [ID!]!, $size: Int!) {
  nodes(ids: $ids) {
    __typename
    ... on PullRequest {
      statusCheckRollup {
        state
        contexts(first: $size) {
          totalCount
          nodes {
            ...RunFields
          }
        }
      }
    }
  }
}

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
            ...RunFields
            ... on CheckRun {
              id
              title
              status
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
              description
              targetUrl
            }
          }
        }
      }
    }
  }
}

query CheckFailure($id: ID!) {
  node(id: $id) {
    __typename
    ... on CheckRun {
      summary
      steps(first: 100) {
        nodes {
          name
          conclusion
        }
      }
      annotations(first: 100) {
        totalCount
        nodes {
          annotationLevel
          title
          message
          path
          blobUrl
          location {
            start {
              line
            }
            end {
              line
            }
          }
        }
      }
    }
  }
}
