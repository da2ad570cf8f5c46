import {remove} from 'es-toolkit';

import {ApiError} from '../../apiError';
import type {ApiCall} from '../../call';
import {can, canComment, requireAllowed} from '../../permissions';
import {append} from '../../world/post';
import type {Pull, Review} from '../../world/types';
import {checkText, pendingReview} from '../../writes';
import {type Mutations, nodeOf} from '../resolvers';

type ReviewInput = {event?: string; body?: string; commitOID?: string};

const STATES: Record<string, Review['state']> = {
  APPROVE: 'APPROVED',
  REQUEST_CHANGES: 'CHANGES_REQUESTED',
  COMMENT: 'COMMENTED',
};
const OWN_PULL_ERRORS: Record<string, string> = {
  APPROVED: 'Can not approve your own pull request',
  CHANGES_REQUESTED: 'Can not request changes on your own pull request',
};

/** The state that the review will have, unless GitHub would refuse it. */
function checkedState(
  call: ApiCall,
  pull: Pull,
  {event = '', body = ''}: ReviewInput,
  hasComments = false,
): Review['state'] {
  requireAllowed(call, pull.repository, canComment(call, pull));
  const state = STATES[event] ?? 'PENDING';
  const ownError = pull.author === call.viewer && OWN_PULL_ERRORS[state];
  if (ownError) throw new ApiError(422, ownError);
  checkText('Body', body, {mayBeBlank: true});
  const needsText = state === 'COMMENTED' || state === 'CHANGES_REQUESTED';
  if (needsText && !body.trim() && !hasComments) {
    throw new ApiError(
      422,
      'You need to leave a comment indicating the requested changes.',
    );
  }
  return state;
}

/** A blocked pull request needs one approval from someone with write access. */
function unblock(call: ApiCall, {topic: pull, state}: Review): void {
  const counts = state === 'APPROVED' && can(call, pull.repository, 'WRITE');
  if (counts && pull.mergeStateStatus === 'BLOCKED')
    pull.mergeStateStatus = 'CLEAN';
}

export const reviewMutations: Mutations = {
  addPullRequestReview(call, input: ReviewInput & {pullRequestId: string}) {
    const {world, viewer: author} = call;
    const pull = nodeOf<Pull>(call, input.pullRequestId, 'PullRequest');
    const state = checkedState(call, pull, input);
    if (pendingReview(call, pull)) {
      throw new ApiError(
        422,
        'User can only have one pending review per pull request',
      );
    }
    const {commitOID: commitOid = pull.headRefOid, body} = input;
    const history = world.historyOf(pull.repository, pull.headRefOid);
    // The head that a pull request was seeded with is not a stored commit.
    const commit = world.findCommit(pull.repository, commitOid);
    if (commit && !history.includes(commit))
      throw new ApiError(422, 'The commitOID is not part of the pull request');
    const review = world.addReview(pull, {author, body, state});
    review.commitOid = commitOid;
    unblock(call, review);
    return {pullRequestReview: review};
  },

  submitPullRequestReview(
    call,
    input: ReviewInput & {pullRequestReviewId: string},
  ) {
    const id = input.pullRequestReviewId;
    const review = nodeOf<Review>(call, id, 'PullRequestReview');
    const {topic: pull, comments} = review;
    if (review !== pendingReview(call, pull))
      throw new ApiError(422, 'Review has already been submitted.');
    // A body replaces the pending one, and the review keeps its commit.
    const {body = review.body, event} = input;
    review.state = checkedState(call, pull, {event, body}, !!comments.length);
    remove(pull.timeline, item => item === review);
    append(
      call.world,
      Object.assign(review, {body, createdAt: call.world.clock.now()}),
    );
    pull.reviewers = pull.reviewers.filter(one => one !== review.author);
    unblock(call, review);
    return {pullRequestReview: review};
  },
};
