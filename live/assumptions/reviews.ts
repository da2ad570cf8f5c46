import {memoize} from 'es-toolkit/function';

import {
  type Assumption,
  type Finding,
  couldNotTell,
  settled,
  tally,
} from '../findings';
import {type Inbox, querySubject, readEach} from '../inbox';

type Person = {login?: string} | null;
type ReviewFields = {
  id: string;
  body: string;
  state: string;
  submittedAt: string | null;
  author: Person;
  comments: {nodes: {replyTo: object | null}[]};
};
type PullReviews = {
  author: Person;
  reviewRequests: {nodes: {requestedReviewer: Person}[]};
  requests: {nodes: {createdAt: string; requestedReviewer: Person}[]};
  timeline: {pageInfo: {hasPreviousPage: boolean}; nodes: {id: string}[]};
  reviews: {nodes: ReviewFields[]};
};

const FIELDS = `... on PullRequest {
  author { login }
  reviewRequests(first: 50) { nodes { requestedReviewer { ... on User { login } } } }
  requests: timelineItems(last: 100, itemTypes: [REVIEW_REQUESTED_EVENT]) {
    nodes { ... on ReviewRequestedEvent { createdAt requestedReviewer { ... on User { login } } } }
  }
  timeline: timelineItems(last: 100, itemTypes: [PULL_REQUEST_REVIEW]) {
    pageInfo { hasPreviousPage }
    nodes { ... on PullRequestReview { id } }
  }
  reviews(last: 30) {
    nodes { id body state submittedAt author { login } comments(first: 2) { nodes { replyTo { id } } } }
  }
}`;

const loadPulls = memoize(({github, pulls}: Inbox) =>
  readEach(pulls, pull => querySubject<PullReviews>(github, pull, FIELDS)),
);

const isLoneReply = ({state, body, comments}: ReviewFields): boolean =>
  state === 'COMMENTED' &&
  !body &&
  comments.nodes.length === 1 &&
  !!comments.nodes[0]?.replyTo;

/** Those who gave a verdict after they were last asked for one. */
function answeredBy({requests, reviews}: PullReviews): string[] {
  const askedAt = new Map(
    requests.nodes.map(one => [one.requestedReviewer?.login, one.createdAt]),
  );
  return reviews.nodes.flatMap(({author, state, submittedAt}) => {
    const asked = author?.login && askedAt.get(author.login);
    const isVerdict = state === 'APPROVED' || state === 'CHANGES_REQUESTED';
    const isAnswer = asked && isVerdict && asked < (submittedAt ?? '');
    return isAnswer ? (author.login ?? []) : [];
  });
}

const isRequested = ({reviewRequests}: PullReviews, login: string): boolean =>
  reviewRequests.nodes.some(one => one.requestedReviewer?.login === login);

export const REVIEW_ASSUMPTIONS: Assumption[] = [
  {
    claim: 'A lone reply in a review thread is not a timeline item',
    async check(inbox: Inbox): Promise<Finding> {
      const results = (await loadPulls(inbox))
        .filter(({timeline}) => !timeline.pageInfo.hasPreviousPage)
        .flatMap(({reviews, timeline}) =>
          reviews.nodes
            .filter(isLoneReply)
            .map(({id}) => !timeline.nodes.some(item => item.id === id)),
        );
      return tally(results, 'lone replies');
    },
  },
  {
    claim: 'A review request disappears once it is answered',
    async check(inbox: Inbox): Promise<Finding> {
      const results = (await loadPulls(inbox)).flatMap(pull =>
        answeredBy(pull).map(login => !isRequested(pull, login)),
      );
      return tally(results, 'answered requests');
    },
  },
  {
    claim: "A pull request's author cannot be asked to review it",
    async check(inbox: Inbox): Promise<Finding> {
      const pulls = await loadPulls(inbox);
      const wasAsked = pulls.some(({author, requests}) =>
        requests.nodes.some(
          one => author && one.requestedReviewer?.login === author.login,
        ),
      );
      return wasAsked
        ? settled(false, 'an author was asked')
        : couldNotTell(`none of ${pulls.length} was, and proof takes a write`);
    },
  },
];
