import {remove} from 'es-toolkit';

import {ApiError} from '../../apiError';
import type {ApiCall} from '../../call';
import {canComment, canEdit, requireAllowed} from '../../permissions';
import type {
  AnyPost,
  Comment,
  Review,
  ReviewComment,
  ReviewThread,
  Topic,
} from '../../world/types';
import {checkText, checkedPost, pendingReview} from '../../writes';
import {type Mutations, nodeOf} from '../resolvers';
import {reactionGroups} from '../types/post';

type CommentInput = Record<
  | 'id'
  | 'subjectId'
  | 'body'
  | 'content'
  | 'pullRequestReviewId'
  | 'pullRequestReviewCommentId'
  | 'pullRequestReviewThreadId',
  string
>;

export function editableNode<T extends AnyPost>(
  call: ApiCall,
  id: string,
  type: T['__typename'],
): T {
  const post = nodeOf<T>(call, id, type);
  requireAllowed(call, post.repository, canEdit(call, post));
  return post;
}

export function editBody<T extends AnyPost>(
  call: ApiCall,
  post: T,
  body: string,
): T {
  checkText('Body', body, {mayBeBlank: !post.__typename.endsWith('Comment')});
  if (body === post.body) return post;
  const now = call.world.clock.now();
  return Object.assign(post, {body, lastEditedAt: now, updatedAt: now});
}

function removeFromTimeline(call: ApiCall, item: Comment | Review): void {
  remove(item.topic.timeline, other => other === item);
  call.world.nodes.delete(item.id);
}

function removeReviewComment(call: ApiCall, comment: ReviewComment): void {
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
  (call: ApiCall, {subjectId, content}: CommentInput): object => {
    const subject = nodeOf<AnyPost>(call, subjectId);
    requireAllowed(call, subject.repository, canComment(call, subject));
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

  addComment(call, {subjectId, body}: CommentInput) {
    const subject = nodeOf<Topic>(call, subjectId, 'Issue', 'PullRequest');
    const node = call.world.addComment(
      subject,
      checkedPost(call, subject, body),
    );
    const edge = {node, cursor: node.id};
    return {subject, commentEdge: edge, timelineEdge: edge};
  },
  updateIssueComment: (call, {id, body}: CommentInput) => ({
    issueComment: editBody(call, editableNode(call, id, 'IssueComment'), body),
  }),
  deleteIssueComment(call, {id}: CommentInput) {
    removeFromTimeline(call, editableNode<Comment>(call, id, 'IssueComment'));
    return {};
  },

  addPullRequestReviewThreadReply(call, input: CommentInput) {
    const id = input.pullRequestReviewThreadId;
    const thread = nodeOf<ReviewThread>(call, id, 'PullRequestReviewThread');
    const seed = checkedPost(call, thread.topic, input.body);
    // With a review pending, the reply is added to that unsubmitted review.
    const review = pendingReview(call, thread.topic);
    return {comment: call.world.addReply(thread, {...seed, review})};
  },
  updatePullRequestReviewComment(call, input: CommentInput) {
    const id = input.pullRequestReviewCommentId;
    const comment = editableNode(call, id, 'PullRequestReviewComment');
    return {pullRequestReviewComment: editBody(call, comment, input.body)};
  },
  deletePullRequestReviewComment(call, {id}: CommentInput) {
    const comment = editableNode<ReviewComment>(
      call,
      id,
      'PullRequestReviewComment',
    );
    removeReviewComment(call, comment);
    const {pullRequestReview} = comment;
    return {pullRequestReview, pullRequestReviewComment: comment};
  },

  updatePullRequestReview(call, {pullRequestReviewId: id, body}: CommentInput) {
    const review = editableNode(call, id, 'PullRequestReview');
    return {pullRequestReview: editBody(call, review, body)};
  },
  deletePullRequestReview(call, {pullRequestReviewId: id}: CommentInput) {
    const review = editableNode<Review>(call, id, 'PullRequestReview');
    if (review.state !== 'PENDING') {
      throw new ApiError(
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
