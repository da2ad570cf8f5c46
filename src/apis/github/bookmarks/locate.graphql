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
    }
    ... on PullRequest {
      number
      title
    }
  }
}
