# GitHub shows a pending review only to its author.
query ReviewStatus($id: ID!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      headRefOid
      reviews(last: 1, states: [PENDING]) {
        nodes {
          id
          body
          commit {
            oid
          }
          comments {
            totalCount
          }
        }
      }
    }
  }
}

mutation PostReview(
  $id: ID!
  $commit: GitObjectID!
  $event: PullRequestReviewEvent!
  $body: String!
) {
  posted: addPullRequestReview(
    input: {pullRequestId: $id, commitOID: $commit, event: $event, body: $body}
  ) {
    pullRequestReview {
      ...ReviewFields
      ...ReactionFields
    }
  }
}

mutation SubmitReview(
  $id: ID!
  $event: PullRequestReviewEvent!
  $body: String!
) {
  posted: submitPullRequestReview(
    input: {pullRequestReviewId: $id, event: $event, body: $body}
  ) {
    pullRequestReview {
      ...ReviewFields
      ...ReactionFields
    }
  }
}
