import type {ApiCall} from '../../call';
import {can, canComment, canEdit, hasRole} from '../../permissions';
import {positionOf} from '../../world/files';
import type {Review, ReviewComment, ReviewThread} from '../../world/types';
import type {Resolvers} from '../resolvers';
import {postResolvers} from './post';
import {isShown} from './topic';

export const shownComments = (
  thread: ReviewThread,
  call: ApiCall,
): ReviewComment[] =>
  thread.comments.filter(comment => isShown(comment.pullRequestReview, call));

const currentLine = (
  {isOutdated, movedBy}: ReviewThread,
  original: number | null,
): number | null =>
  isOutdated || original === null ? null : original + movedBy;

const lineOf = (thread: ReviewThread): number | null =>
  currentLine(thread, thread.originalLine);

const subjectTypeOf = ({originalLine}: ReviewThread): string =>
  originalLine === null ? 'FILE' : 'LINE';

export const PullRequestReview: Resolvers<Review> = {
  ...postResolvers,
  commit: ({repository, commitOid}, {world}) =>
    world.findCommit(repository, commitOid),
  submittedAt: ({state, createdAt}) => (state === 'PENDING' ? null : createdAt),
  authorCanPushToRepository: ({author, repository}) =>
    !!author && hasRole(author, repository, 'WRITE'),
  viewerCanDelete: (review, call) =>
    review.state === 'PENDING' && canEdit(call, review),
};

export const PullRequestReviewThread: Resolvers<ReviewThread> = {
  comments: shownComments,
  line: lineOf,
  // The schema does not say that `startLine` is null for a thread on one line.
  startLine: thread =>
    currentLine(thread, thread.originalStartLine ?? thread.originalLine),
  subjectType: subjectTypeOf,
  pullRequest: ({topic}) => topic,
  isCollapsed: ({isResolved}) => isResolved,
  resolvedBy: ({isResolved, topic: {author}}) =>
    isResolved && author?.__typename === 'User' ? author : null,
  viewerCanReply: ({topic}, call) => canComment(call, topic),
  viewerCanResolve: ({isResolved, repository}, call) =>
    !isResolved && can(call, repository, 'WRITE'),
  viewerCanUnresolve: ({isResolved, repository}, call) =>
    isResolved && can(call, repository, 'WRITE'),
};

export const PullRequestReviewComment: Resolvers<ReviewComment> = {
  ...postResolvers,
  path: ({thread}) => thread.path,
  diffHunk: ({thread}) => thread.diffHunk,
  line: ({thread}) => lineOf(thread),
  originalLine: ({thread}) => thread.originalLine,
  originalPosition: ({thread}) => positionOf(thread),
  outdated: ({thread}) => thread.isOutdated,
  subjectType: ({thread}) => subjectTypeOf(thread),
  draftedAt: ({createdAt}) => createdAt,
  state: ({pullRequestReview: {state}}) =>
    state === 'PENDING' ? state : 'SUBMITTED',
  replyTo(comment) {
    const [first] = comment.thread.comments;
    return first === comment ? null : first;
  },
};
