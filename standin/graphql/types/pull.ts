import {sumBy, uniqBy} from 'es-toolkit';

import {postUrl} from '../../addresses';
import type {ApiCall} from '../../call';
import {can} from '../../permissions';
import {MAX_FILES, headCommit, headOid, lineCounts} from '../../world/files';
import {isComment, isReview} from '../../world/post';
import type {MergeMethod, Pull, Review} from '../../world/types';
import {mergeHeadline} from '../../writes';
import type {Resolvers} from '../resolvers';
import {rollupOf} from './checks';
import {shownComments} from './reviews';
import {isShown, topicResolvers} from './topic';

const VERDICTS = ['APPROVED', 'CHANGES_REQUESTED'];
const CHANGE_TYPES: Record<string, string> = {removed: 'DELETED'};

/** The call in which a pull request last answered UNKNOWN. */
const unknownIn = new WeakMap<Pull, ApiCall>();

function mergeStateStatus(pull: Pull, call: ApiCall): string {
  if (pull.unknownReads > 0 && unknownIn.get(pull) !== call) {
    pull.unknownReads--;
    unknownIn.set(pull, call);
  }
  const isUnknown = unknownIn.get(pull) === call || pull.state === 'MERGED';
  return isUnknown ? 'UNKNOWN' : pull.mergeStateStatus;
}

/** Each reviewer's last review among those in `states`. */
function latest(pull: Pull, states: string[]): Review[] {
  const reviews = pull.timeline
    .filter(isReview)
    .filter(
      ({state, author}) => states.includes(state) && author !== pull.author,
    );
  return uniqBy(reviews.reverse(), ({author}) => author).reverse();
}

/** A pull request that was seeded without commits still has its head. */
function commits(pull: Pull): object[] {
  const {timeline, repository, headRefOid: oid, author: user} = pull;
  const pushed = timeline.filter(
    item => item.__typename === 'PullRequestCommit',
  );
  const commit = {...headCommit(repository), id: `C_${oid}`, oid, user, pull};
  return pushed.length ? pushed : [{id: `PRC_${oid}`, commit}];
}

export const PullRequest: Resolvers<Pull> = {
  ...topicResolvers,
  permalink: (pull, call) => postUrl(call, pull),
  checksUrl: (pull, call) => `${postUrl(call, pull)}/checks`,
  baseRefOid: ({repository}) => headOid(repository),
  baseRepository: ({repository}) => repository,
  headRepository: ({repository}) => repository,
  headRepositoryOwner: ({repository}) => repository.owner,
  headRef: pull => ({id: `REF_${pull.id}`, name: pull.headRefName}),
  commits,
  statusCheckRollup: rollupOf,

  additions: ({files}) => sumBy(files, file => lineCounts(file).additions),
  deletions: ({files}) => sumBy(files, file => lineCounts(file).deletions),
  changedFiles: ({files}) => files.length,
  files: ({files, viewed}, {viewer}) =>
    files.slice(0, MAX_FILES).map(({status = 'modified', ...file}) => ({
      ...lineCounts(file),
      path: file.filename,
      viewerViewedState: viewed[viewer.login]?.get(file.filename) ?? 'UNVIEWED',
      changeType: CHANGE_TYPES[status] ?? status.toUpperCase(),
    })),

  merged: ({state}) => state === 'MERGED',
  mergedAt: ({state, closedAt}) => (state === 'MERGED' ? closedAt : null),
  mergeStateStatus,
  mergeable: (pull, call) =>
    ({UNKNOWN: 'UNKNOWN', DIRTY: 'CONFLICTING'})[
      mergeStateStatus(pull, call)
    ] ?? 'MERGEABLE',
  canBeRebased: pull => pull.mergeStateStatus !== 'DIRTY',
  viewerCanMergeAsAdmin: ({repository}, call) => can(call, repository, 'ADMIN'),
  viewerMergeHeadlineText: (pull, _, args: {mergeType?: MergeMethod}) =>
    mergeHeadline(pull, args.mergeType ?? 'MERGE'),
  viewerMergeBodyText: ({title}) => title,

  totalCommentsCount: ({timeline, reviewThreads}) =>
    timeline.filter(isComment).length +
    sumBy(reviewThreads, ({comments}) => comments.length),
  reviewThreads: ({reviewThreads}, call) =>
    reviewThreads.filter(thread => shownComments(thread, call).length),
  reviewRequests: pull =>
    pull.reviewers.map(requestedReviewer => ({
      id: `RR_${pull.id}_${requestedReviewer.id}`,
      pullRequest: pull,
      requestedReviewer,
    })),
  reviews: (pull, call, args: {states?: string[]; author?: string}) =>
    pull.timeline
      .filter(isReview)
      .filter(review => isShown(review, call))
      .filter(({state}) => args.states?.includes(state) ?? true)
      .filter(({author}) => !args.author || author?.login === args.author),
  latestReviews: pull =>
    latest(pull, [...VERDICTS, 'COMMENTED', 'DISMISSED']).filter(
      ({author}) => !author || !pull.reviewers.includes(author),
    ),
  latestOpinionatedReviews: pull => latest(pull, VERDICTS),
  viewerLatestReview: ({timeline}, {viewer}) =>
    timeline.filter(isReview).findLast(({author}) => author === viewer),
  reviewDecision(pull) {
    const states = latest(pull, VERDICTS).map(({state}) => state);
    if (states.includes('CHANGES_REQUESTED')) return 'CHANGES_REQUESTED';
    if (pull.mergeStateStatus === 'BLOCKED') return 'REVIEW_REQUIRED';
    return states[0];
  },
};
