# `details.ts` asks for this fragment once for each row, under an alias.
fragment RowSubject on IssueOrPullRequest {
  __typename
  ... on Issue {
    issueState: state
    stateReason
    ...RowWords
    closedAt
    words: timelineItems(last: 3, itemTypes: [ISSUE_COMMENT]) {
      nodes {
        __typename
        ...RowWords
      }
    }
    events: timelineItems(
      last: 1
      itemTypes: [CLOSED_EVENT, REOPENED_EVENT, ASSIGNED_EVENT]
    ) {
      nodes {
        __typename
        ...EventActor
      }
    }
  }
  ... on PullRequest {
    id
    pullState: state
    isDraft
    baseRefName
    statusCheckRollup {
      state
    }
    ...RowWords
    closedAt
    pullWords: timelineItems(last: 3, itemTypes: [ISSUE_COMMENT]) {
      nodes {
        __typename
        ...RowWords
      }
    }
    # A lone reply in a review thread is here, but may not be in the timeline.
    reviews(
      last: 1
      states: [APPROVED, CHANGES_REQUESTED, COMMENTED, DISMISSED]
    ) {
      nodes {
        ...RowWords
        verdict: state
        submittedAt
        comments(last: 1) {
          nodes {
            bodyText
          }
        }
      }
    }
    pullEvents: timelineItems(
      last: 1
      itemTypes: [
        CLOSED_EVENT
        MERGED_EVENT
        REOPENED_EVENT
        ASSIGNED_EVENT
        REVIEW_REQUESTED_EVENT
        READY_FOR_REVIEW_EVENT
        HEAD_REF_FORCE_PUSHED_EVENT
        PULL_REQUEST_COMMIT
      ]
    ) {
      nodes {
        __typename
        ...EventActor
        ... on PullRequestCommit {
          commit {
            committedDate
            messageHeadline
            author {
              name
              user {
                login
              }
            }
          }
        }
      }
    }
  }
}

fragment RowWords on Comment {
  createdAt
  bodyText
  viewerDidAuthor
  author {
    __typename
    login
  }
}
