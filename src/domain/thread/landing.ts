import {commentsOf, reachesBackTo} from './timeline';
import type {Comment, Thread} from './types';

/** Why a thread is wanted: for a notification, or for a link to a comment. */
export type Landing = {
  updatedAt?: number;
  lastReadAt?: number | null;
  anchor?: string;
};

const COMMENT_ANCHOR = /^(issuecomment-|pullrequestreview-|discussion_r|r)\d+$/;

export function anchoredComment(
  thread: Thread,
  anchor: string | undefined,
): Comment | undefined {
  if (!anchor) return undefined;
  // The files page calls a review comment "r12".
  const ending = `#${anchor.replace(/^r(?=\d)/, 'discussion_r')}`;
  return commentsOf(thread).find(({url}) => url.endsWith(ending));
}

/** True when the item at which the thread should open has been fetched. */
export function includesLanding(
  thread: Thread,
  {lastReadAt, anchor}: Landing,
): boolean {
  if (anchor && COMMENT_ANCHOR.test(anchor)) {
    return !thread.timeline.gap || !!anchoredComment(thread, anchor);
  }
  return !lastReadAt || reachesBackTo(thread.timeline, lastReadAt);
}

/** True when this copy holds all that the notification is about. */
export function isCurrent(thread: Thread, {updatedAt = 0}: Landing): boolean {
  return thread.currentAsOf >= updatedAt && thread.missing !== 'failed';
}
