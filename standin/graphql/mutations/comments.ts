import {remove} from 'es-toolkit';

import type {Call} from '../../call';
import {Refusal} from '../../refusal';
import {canEdit, canJoin, demand} from '../../rights';
import type {
  AnyPost,
  Comment,
  Pull,
  Review,
  ReviewComment,
  ReviewThread,
  Topic,
} from '../../world/types';
import {checkText, pendingReview, postIn} from '../../writes';
import {type Mutations, nodeOf} from '../resolvers';
import {reactionGroups} from '../types/post';

type Input = Record<
  | 'id'
  | 'subjectId'
  | 'body'
  | 'content'
  | 'pullRequestId'
  | 'pullRequestReviewId'
  | 'pullRequestReviewCommentId'
  | 'pullRequestReviewThreadId',
  string
>;

const VERDICTS: Record<string, Review['state']> = {
  APPROVE: 'APPROVED',
  REQUEST_CHANGES: 'CHANGES_REQUESTED',
  COMMENT: 'COMMENTED',
};

function editable<T extends AnyPost>(
  call: Call,
  id: string,
  type: T['__typename'],
): T {
  const post = nodeOf<T>(call, id, type);
  demand(call, post.repository, canEdit(call, post));
  return post;
}

export function rewrite<T extends AnyPost>(
  call: Call,
  post: T,
  body: string,
): T {
  checkText('Body', body, {mayBeBlank: !post.__typename.endsWith('Comment')});
  if (body === post.body) return post;
  const now = call.world.clock.now();
  return Object.assign(post, {body, lastEditedAt: now, updatedAt: now});
}

function removeFromTimeline(call: Call, item: Comment | Review): void {
  remove(item.topic.timeline, other => other === item);
  call.world.nodes.delete(item.id);
}

function removeReviewComment(call: Call, comment: ReviewComment): void {
  const {thread, pullRequestReview: review, topic} = comment;
  remove(thread.comments, other => other === comment);
  remove(review.comments, other => other === comment);
  remove(topic.reviewThreads, ({comments}) => !comments.length);
  call.world.nodes.delete(comment.id);
  if (review.state === 'COMMENTED' && !review.body && !review.comments.length) {
    removeFromTimeline(call, review);
  }
}

const react =
  (isAdded: boolean) =>
  (call: Call, {subjectId, content}: Input): object => {
    const subject = nodeOf<AnyPost>(call, subjectId);
    demand(call, subject.repository, canJoin(call, subject));
    const reaction = {content, user: call.viewer};
    remove(
      subject.reactions,
      other => other.content === content && other.user === call.viewer,
    );
    if (isAdded) subject.reactions.push(reaction);
    return {subject, reaction, reactionGroups: reactionGroups(subject, call)};
  };

export const commentMutations: Mutations = {
  addReaction: react(true),
  removeReaction: react(false),

  addComment(call, {subjectId, body}: Input) {
    const subject = nodeOf<Topic>(call, subjectId, 'Issue', 'PullRequest');
    const node = call.world.addComment(subject, postIn(call, subject, body));
    const edge = {node, cursor: node.id};
    return {subject, commentEdge: edge, timelineEdge: edge};
  },
  updateIssueComment: (call, {id, body}: Input) => ({
    issueComment: rewrite(call, editable(call, id, 'IssueComment'), body),
  }),
  deleteIssueComment(call, {id}: Input) {
    removeFromTimeline(call, editable<Comment>(call, id, 'IssueComment'));
    return {};
  },

  addPullRequestReviewThreadReply(call, input: Input) {
    const id = input.pullRequestReviewThreadId;
    const thread = nodeOf<ReviewThread>(call, id, 'PullRequestReviewThread');
    const seed = postIn(call, thread.topic, input.body);
    // With a review pending, the reply goes quietly into that draft.
    const review = pendingReview(call, thread.topic);
    return {comment: call.world.addReply(thread, {...seed, review})};
  },
  updatePullRequestReviewComment(call, input: Input) {
    const id = input.pullRequestReviewCommentId;
    const comment = editable(call, id, 'PullRequestReviewComment');
    return {pullRequestReviewComment: rewrite(call, comment, input.body)};
  },
  deletePullRequestReviewComment(call, {id}: Input) {
    const comment = editable<ReviewComment>(
      call,
      id,
      'PullRequestReviewComment',
    );
    removeReviewComment(call, comment);
    const {pullRequestReview} = comment;
    return {pullRequestReview, pullRequestReviewComment: comment};
  },

  addPullRequestReview(call, input: Input & {event?: string}) {
    const pull = nodeOf<Pull>(call, input.pullRequestId, 'PullRequest');
    demand(call, pull.repository, canJoin(call, pull));
    const state = VERDICTS[input.event ?? ''] ?? 'PENDING';
    const seed = {author: call.viewer, body: input.body, state};
    return {pullRequestReview: call.world.addReview(pull, seed)};
  },
  updatePullRequestReview(call, {pullRequestReviewId: id, body}: Input) {
    const review = editable(call, id, 'PullRequestReview');
    return {pullRequestReview: rewrite(call, review, body)};
  },
  deletePullRequestReview(call, {pullRequestReviewId: id}: Input) {
    const review = editable<Review>(call, id, 'PullRequestReview');
    if (review.state !== 'PENDING') {
      throw new Refusal(
        422,
        'Can not delete a non-pending pull request review',
      );
    }
    for (const comment of [...review.comments])
      removeReviewComment(call, comment);
    removeFromTimeline(call, review);
    return {pullRequestReview: review};
  },
};
