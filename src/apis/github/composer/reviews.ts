import type {Writing} from 'src/domain/composer/draft';
import {
  type ReviewStatus,
  findUnseenChange,
  joinSummaries,
} from 'src/domain/composer/review';
import type {ReviewTarget} from 'src/domain/composer/target';
import {RequestError} from 'src/domain/failure';
import type {Comment} from 'src/domain/thread/types';

import type {GitHubClient} from '../client';
import {mutate, nodesOf, query} from '../graphql';
import {
  PostReviewDocument,
  ReviewStatusDocument,
  SubmitReviewDocument,
} from '../operations.generated';
import {toComment} from '../thread/comments';

const EVENTS = {
  commented: 'COMMENT',
  approved: 'APPROVE',
  changesRequested: 'REQUEST_CHANGES',
} as const;

export async function fetchReviewStatus(
  github: GitHubClient,
  id: string,
): Promise<ReviewStatus> {
  const {data, required} = await query(github, ReviewStatusDocument, {id});
  const {node} = data;
  const pull = required(node?.__typename === 'PullRequest' ? node : null);
  const [pending] = nodesOf(pull.reviews);
  return {
    headOid: pull.headRefOid,
    pending: pending
      ? {
          id: pending.id,
          body: pending.body,
          commentCount: pending.comments.totalCount,
          commitOid: pending.commit?.oid ?? null,
        }
      : null,
  };
}

/** Refuses if GitHub has commits or a pending review that `shown` lacks. */
export async function postReview(
  github: GitHubClient,
  target: ReviewTarget,
  {body, verdict = 'commented', headOid = target.headOid}: Writing,
  shown?: ReviewStatus,
): Promise<Comment | undefined> {
  const status = await fetchReviewStatus(github, target.subjectId);
  const message = findUnseenChange(headOid, shown, status);
  if (message) throw new RequestError({kind: 'rejected', message});
  const {pending} = status;
  const event = EVENTS[verdict];
  const {posted} = pending
    ? await mutate(github, SubmitReviewDocument, {
        id: pending.id,
        event,
        body: joinSummaries(pending.body, body),
      })
    : await mutate(github, PostReviewDocument, {
        id: target.subjectId,
        commit: headOid,
        event,
        body,
      });
  const review = posted?.pullRequestReview;
  return review ? toComment(review) : undefined;
}
