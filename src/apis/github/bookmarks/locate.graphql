query LocateBookmarks($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on Repository {
      nameWithOwner
    }
    ... on RepositoryNode {
      repository {
        nameWithOwner
      }
    }
    ... on Issue {
      number
      title
      issueState: state
      stateReason
    }
    ... on PullRequest {
      number
      title
      pullState: state
      isDraft
    }
  }
}
