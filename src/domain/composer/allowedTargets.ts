import {isWriter} from 'src/domain/manage/rights';
import {isFinished, isIssueOrPull, refOf} from 'src/domain/subject';
import {describeType} from 'src/domain/subjectTypes';
import {groupIdOf} from 'src/domain/thread/replies';
import type {
  Comment,
  PullThread,
  ReviewThread,
  Thread,
  ThreadHeader,
} from 'src/domain/thread/types';

import type {ComposerTarget} from './target';

// Each gives the composer's target, or null if the account may not write it.

export function commentOn(
  thread: ThreadHeader,
  quote?: string,
): ComposerTarget | null {
  const {id, title: threadTitle, isArchived, locked} = thread;
  if (!describeType(thread.type).takesComments) return null;
  if (isArchived || (locked && !isWriter(thread))) return null;
  return {...refOf(thread), kind: 'comment', subjectId: id, threadTitle, quote};
}

export function replyTo(
  thread: ThreadHeader,
  {id, comments, viewerCanReply}: ReviewThread,
  quote?: string,
): ComposerTarget | null {
  const firstCommentId = comments[0]?.fullDatabaseId;
  if (!viewerCanReply || !firstCommentId || !commentOn(thread)) return null;
  if (thread.type !== 'PullRequest') return null;
  const {type, repo, number} = thread;
  return {
    kind: 'reply',
    type,
    repo,
    number,
    reviewThreadId: id,
    firstCommentId,
    threadTitle: thread.title,
    quote,
  };
}

/** `headOid` is the commit that the user is looking at. */
export function reviewOf(
  thread: PullThread,
  headOid = thread.pull.headOid,
): ComposerTarget | null {
  if (isFinished(thread.state) || !commentOn(thread)) return null;
  const {type, repo, number, id, title, opening} = thread;
  return {
    kind: 'review',
    type,
    repo,
    number,
    subjectId: id,
    threadTitle: title,
    headOid,
    isAuthor: opening.viewerDidAuthor,
  };
}

/** A reply to a reply goes under the same top-level comment. */
export function nestedReplyTo(
  thread: ThreadHeader,
  comment: Comment,
  quote?: string,
): ComposerTarget | null {
  if (thread.type !== 'Discussion' || !commentOn(thread)) return null;
  const {type, repo, number, id: discussionId, title: threadTitle} = thread;
  return {
    kind: 'nestedReply',
    type,
    repo,
    number,
    discussionId,
    parentId: groupIdOf(comment),
    threadTitle,
    quote,
  };
}

/** A comment that takes replies of its own is answered there. */
export function quoteOf(
  thread: Thread,
  quoted: Comment,
): ComposerTarget | null {
  const {id, kind, body} = quoted;
  if (!body.trim()) return null;
  if (kind === 'discussionComment') return nestedReplyTo(thread, quoted, body);
  const home = thread.reviewThreads.find(({comments}) =>
    comments.some(comment => comment.id === id),
  );
  return home ? replyTo(thread, home, body) : commentOn(thread, body);
}

export function editOf(
  thread: ThreadHeader,
  comment: Comment,
): ComposerTarget | null {
  const {kind, id, body, viewerDidAuthor, viewerCanUpdate} = comment;
  if (thread.isArchived || !viewerDidAuthor || !viewerCanUpdate) return null;
  const opening =
    isIssueOrPull(thread) || thread.type === 'Discussion' ? thread.type : null;
  const post = kind === 'opening' ? opening : kind;
  const threadTitle = thread.title;
  return post && {...refOf(thread), kind: 'edit', post, id, body, threadTitle};
}
