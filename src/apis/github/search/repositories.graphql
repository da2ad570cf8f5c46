query SearchRepositories($text: String!, $after: String) {
  search(query: $text, type: REPOSITORY, first: 30, after: $after) {
    pageInfo {
      hasNextPage
      endCursor
    }
    nodes {
      __typename
      ... on Repository {
        nameWithOwner
        description
        stargazerCount
        isPrivate
        owner {
          avatarUrl(size: 96)
        }
      }
    }
  }
}
