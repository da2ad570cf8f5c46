import type {
  OwnReview,
  PullDetails,
  Reviewer,
  ThreadHeader,
} from 'src/domain/thread/types';

import type {Call, GitHubClient} from '../client';
import {nodesOf} from '../graphql';
import type {
  HeaderFieldsFragment,
  ReviewerFieldsFragment,
} from '../operations.generated';
import {toActor, toCheckState, toLogin, toSubjectState} from '../subjects';
import {fetchCheckStates, isRollupReliable} from './checkStates';
import {toVerdict} from './comments';

type PullFields = Extract<HeaderFieldsFragment, {__typename: 'PullRequest'}>;

/** A team that the viewer may not see comes as null. */
export function reviewerName(node: ReviewerFieldsFragment | null): string {
  if (node && 'login' in node) return toLogin(node.login);
  return node && 'combinedSlug' in node ? node.combinedSlug : 'a team';
}

function toReviewers(pull: PullFields): Reviewer[] {
  const reviewers = new Map<string, Reviewer>();
  // An approval or a request for changes outlasts a later comment.
  const reviews = [
    ...nodesOf(pull.latestReviews),
    ...nodesOf(pull.latestOpinionatedReviews),
  ];
  for (const {author, state} of reviews) {
    if (!author || state === 'PENDING') continue;
    if (author.login === pull.author?.login) continue;
    reviewers.set(author.id, {
      ...toActor(author),
      id: author.id,
      isTeam: false,
      isRequested: false,
      verdict: toVerdict(state),
    });
  }
  for (const {requestedReviewer: node} of nodesOf(pull.reviewRequests)) {
    if (!node) continue;
    const actor = 'login' in node ? node : null;
    // A team whose fields the token may not read has no id.
    const id = 'id' in node ? node.id : `team ${reviewers.size}`;
    reviewers.set(id, {
      ...toActor(actor),
      id,
      login: reviewerName(node),
      isTeam: !actor,
      isRequested: true,
      verdict: reviewers.get(id)?.verdict ?? null,
    });
  }
  return [...reviewers.values()];
}

function toOwnReview({
  viewerLatestReview: review,
}: PullFields): OwnReview | undefined {
  if (!review?.submittedAt) return undefined;
  return {
    id: review.id,
    verdict: toVerdict(review.state),
    body: review.body,
    createdAt: Date.parse(review.submittedAt),
    commitOid: review.commit?.oid,
  };
}

function toPullDetails(pull: PullFields): PullDetails {
  const fork = pull.isCrossRepository && pull.headRepositoryOwner?.login;
  const rollup = pull.statusCheckRollup;
  return {
    baseRef: pull.baseRefName,
    headRef: fork ? `${fork}:${pull.headRefName}` : pull.headRefName,
    headOid: pull.headRefOid,
    changedFiles: pull.changedFiles,
    additions: pull.additions,
    deletions: pull.deletions,
    reviewers: toReviewers(pull),
    ownReview: toOwnReview(pull),
    checks:
      rollup && isRollupReliable(rollup)
        ? {state: toCheckState(rollup.state), total: rollup.contexts.totalCount}
        : null,
  };
}

/** It has no checks where GitHub's rollup is unreliable. `fetchHeader` adds them. */
export function toHeader(node: HeaderFieldsFragment): ThreadHeader {
  return {
    ...(node.__typename === 'PullRequest'
      ? {type: node.__typename, pull: toPullDetails(node)}
      : {type: node.__typename}),
    id: node.id,
    repo: node.repository.nameWithOwner,
    number: node.number,
    url: node.url,
    title: node.title,
    state: toSubjectState(node),
    updatedAt: Date.parse(node.updatedAt),
    labels: nodesOf(node.labels),
    assignees: nodesOf(node.assignees).map(user => ({
      ...toActor(user),
      id: user.id,
    })),
    milestone: node.milestone,
    locked: node.locked,
    isArchived: node.repository.isArchived,
    viewerPermission: node.repository.viewerPermission,
    viewerCanClose: node.viewerCanClose,
    viewerCanReopen: node.viewerCanReopen,
    viewerCanLabel: node.viewerCanLabel,
    viewerCanAssign: node.viewerCanAssign,
  };
}

/** The whole header. It asks for nothing when `node` holds all of it. */
export async function fetchHeader(
  github: GitHubClient,
  node: HeaderFieldsFragment,
  {isBackground}: Pick<Call, 'isBackground'>,
): Promise<ThreadHeader> {
  const header = toHeader(node);
  const rollup = node.__typename === 'PullRequest' && node.statusCheckRollup;
  if (header.type !== 'PullRequest' || !rollup || header.pull.checks)
    return header;
  const [checks = null] = await fetchCheckStates(github, [node.id], {
    isBackground,
  });
  return {...header, pull: {...header.pull, checks}};
}
