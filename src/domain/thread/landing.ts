import type {Row} from './rows';
import {commentsOf, isComment, itemsOf, reachesBackTo} from './timeline';
import type {Comment, Thread} from './types';
import type {LastRead} from './visits';

/** Why a thread is wanted, and how much of it has been read. */
export type Landing = Partial<LastRead> & {
  /** The version of the notification that leads to it, if one does. */
  updatedAt?: number;
  /** A link's fragment. */
  anchor?: string;
};

const COMMENT_ANCHOR = /^(issuecomment-|pullrequestreview-|discussion_r|r)\d+$/;

export function anchoredComment(
  thread: Thread,
  anchor: string | undefined,
): Comment | undefined {
  if (!anchor) return undefined;
  // The files page calls a review comment "r12".
  const endings = [anchor, anchor.replace(/^r(?=\d)/, 'discussion_r')];
  return commentsOf(thread).find(({url}) =>
    endings.some(ending => url.endsWith(`#${ending}`)),
  );
}

function mayBeInGap(thread: Thread, anchor = ''): boolean {
  return (
    COMMENT_ANCHOR.test(anchor) &&
    !!thread.timeline.gap &&
    !anchoredComment(thread, anchor)
  );
}

/**
 * Whoever commented or reviewed had read what came before. What they write
 * during this visit is later than the notification, so it moves nothing.
 */
export function readUpTo(
  thread: Thread,
  {lastReadAt, updatedAt = 0}: Landing,
): number | null {
  const ownTimes = itemsOf(thread.timeline)
    .filter(isComment)
    .filter(one => one.viewerDidAuthor && !one.isPending && !one.parentId)
    // A reply to one remark arrives as an empty review, and proves little.
    .filter(one => one.verdict !== 'commented' || one.body.trim())
    .map(one => one.createdAt)
    .filter(time => time <= updatedAt);
  return Math.max(lastReadAt ?? 0, ...ownTimes) || null;
}

/** True when the first page is enough to show the thread. */
export function opensAtTop(thread: Thread, landing: Landing): boolean {
  return !landing.anchor && !readUpTo(thread, landing);
}

/** True when the item at which the thread should open has been fetched. */
export function includesLanding(thread: Thread, landing: Landing): boolean {
  if (COMMENT_ANCHOR.test(landing.anchor ?? '')) {
    return !mayBeInGap(thread, landing.anchor);
  }
  return !readUpTo(thread, landing) || includesAllUnread(thread, landing);
}

/** True when nothing unread lies in the gap. */
export function includesAllUnread(thread: Thread, landing: Landing): boolean {
  return reachesBackTo(thread.timeline, readUpTo(thread, landing) ?? 0);
}

/** True when this copy is as recent as the notification, and no part failed. */
export function isCurrent(thread: Thread, {updatedAt = 0}: Landing): boolean {
  return thread.currentAsOf >= updatedAt && thread.missing !== 'failed';
}

/** The key of the row that belongs at the top of the screen, or an end of the list. */
export type LandingTarget = {key: string} | 'top' | 'end';

export function landingTarget(
  thread: Thread,
  rows: Row<unknown>[],
  landing: Landing,
): LandingTarget {
  const id = anchoredComment(thread, landing.anchor)?.id;
  const anchored = rows.find(
    // A review with no text has no row, and its first thread stands for it.
    row =>
      row.key === id ||
      (row.kind === 'threadHead' && row.thread.reviewId === id),
  );
  if (anchored) return {key: anchored.key};
  if (mayBeInGap(thread, landing.anchor)) return {key: 'gap'};
  if (rows.some(({kind}) => kind === 'divider')) return {key: 'divider'};
  // Something caused the notification, and the latest activity is the likeliest.
  return landing.updatedAt && readUpTo(thread, landing) ? 'end' : 'top';
}
