query RenderedBody($id: ID!) {
  node(id: $id) {
    __typename
    ... on Comment {
      bodyHTML
    }
    ... on Release {
      descriptionHTML
    }
  }
}
