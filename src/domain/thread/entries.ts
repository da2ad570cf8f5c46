import {groupBy, partition} from 'es-toolkit';

import {newCommits} from './newCommits';
import {pullOf} from './pull';
import {nestingComments, replyGroups} from './replies';
import {hasReliableTime, isComment, itemsOf, lastIndexUpTo} from './timeline';
import type {Comment, ReviewThread, Thread, TimelineItem} from './types';
import type {LastRead} from './visits';

/** One thing in a conversation, before it is cut into rows. */
export type Entry =
  | TimelineItem
  | {kind: 'gap'; count: number}
  | {kind: 'divider'; count: number; isAtLeast: boolean}
  | {kind: 'reviewThread'; thread: ReviewThread}
  /** A comment, then its nested replies. */
  | {kind: 'replyGroup'; comments: Comment[]}
  /** Marks where a review thread was before its new replies moved it down. */
  | {kind: 'pointer'; thread: ReviewThread};

export type Reading = LastRead & {
  /** The account's login: its own activity never counts as new. */
  viewer: string;
  /** A comment to show even if it would be folded, or lies in the gap. */
  focusId?: string;
};

export function isNew(item: TimelineItem, reading: Reading): boolean {
  const {lastReadAt, viewer} = reading;
  const isOwn = isComment(item)
    ? item.viewerDidAuthor
    : item.actor.login === viewer;
  return lastReadAt !== null && item.createdAt > lastReadAt && !isOwn;
}

/** GitHub wraps each reply in an empty review, and adds a close to a merge. */
function isRedundant(item: TimelineItem, isMerged: boolean): boolean {
  return isComment(item)
    ? item.verdict === 'commented' && !item.body.trim()
    : item.type === 'closed' && isMerged;
}

function countNew(entry: Entry, reading: Reading, pushed: Set<Entry>): number {
  if (entry.kind === 'reviewThread') {
    return entry.thread.comments.filter(one => isNew(one, reading)).length;
  }
  if (!('createdAt' in entry)) return 0;
  const isCommit = entry.kind === 'event' && entry.type === 'committed';
  return Number(isCommit ? pushed.has(entry) : isNew(entry, reading));
}

/** Moves new commits that GitHub lists by their dates down past what was read. */
function withPushesLast(
  items: TimelineItem[],
  pushed: Set<Entry>,
  {lastReadAt}: Reading,
): TimelineItem[] {
  const readCount = lastIndexUpTo(items, lastReadAt ?? 0) + 1;
  const [moved, read] = partition(items.slice(0, readCount), item =>
    pushed.has(item),
  );
  return [...read, ...moved, ...items.slice(readCount)];
}

function withDivider(
  entries: Entry[],
  newCounts: number[],
  isGapNew: boolean,
): Entry[] {
  const count = newCounts.reduce((sum, one) => sum + one, 0);
  const at = entries.findIndex(
    (entry, index) => newCounts[index] || (isGapNew && entry.kind === 'gap'),
  );
  if (!count) return entries;
  const divider: Entry = {kind: 'divider', count, isAtLeast: isGapNew};
  return [...entries.slice(0, at), divider, ...entries.slice(at)];
}

/**
 * Puts the conversation in reading order. A review thread follows its review,
 * unless it has new replies: then it moves down to when the first was written,
 * so that all that is new lies under the divider.
 */
export function entriesOf(thread: Thread, reading: Reading): Entry[] {
  const isUnread = (comment: Comment): boolean => isNew(comment, reading);
  const groups = replyGroups(nestingComments(thread), isUnread);
  if (groups.length) {
    return withDivider(
      groups.map(comments => ({kind: 'replyGroup', comments})),
      groups.map(comments => comments.filter(isUnread).length),
      false,
    );
  }

  const {head, gap, tail} = thread.timeline;
  const items = itemsOf(thread.timeline);
  const pushed = new Set<Entry>(
    newCommits(items, pullOf(thread)?.headOid, reading).filter(
      ({actor}) => actor.login !== reading.viewer,
    ),
  );
  const ids = new Set(items.map(({id}) => id));
  const gapEnd = tail.find(hasReliableTime)?.createdAt ?? Infinity;
  const byReview = groupBy(thread.reviewThreads, one => one.reviewId ?? '');
  const mergedAt = items.find(
    item => !isComment(item) && item.type === 'merged',
  )?.createdAt;

  /** The comment whose time positions a review thread; none if it follows its review. */
  function placedBy({comments, reviewId}: ReviewThread): Comment | undefined {
    const [first] = comments;
    const firstNew = comments.find(isUnread);
    const hasReview = ids.has(reviewId ?? '');
    if (firstNew) return hasReview && firstNew === first ? undefined : firstNew;
    if (hasReview || !first) return undefined;
    const isInGap = gap && first.createdAt <= gapEnd;
    const isFocus = comments.some(({id}) => id === reading.focusId);
    return !isInGap || isFocus ? first : undefined;
  }
  const placedByTime = thread.reviewThreads
    .flatMap(one => {
      const at = placedBy(one)?.createdAt;
      return at === undefined ? [] : [{thread: one, at}];
    })
    .sort((a, b) => b.at - a.at);
  const moved = new Set(placedByTime.map(one => one.thread));

  const entries: Entry[] = [];
  function placeThreadsBefore(before: number): void {
    while (
      placedByTime.length &&
      placedByTime[placedByTime.length - 1]!.at < before
    ) {
      entries.push({kind: 'reviewThread', thread: placedByTime.pop()!.thread});
    }
  }
  function place(item: TimelineItem): void {
    if (hasReliableTime(item)) placeThreadsBefore(item.createdAt);
    // A review thread that was read stays above the divider.
    else if (pushed.has(item)) placeThreadsBefore(reading.lastReadAt! + 1);
    const threads = byReview[item.id] ?? [];
    const isMerged = item.createdAt >= (mergedAt ?? Infinity);
    if (!isRedundant(item, isMerged)) entries.push(item);
    for (const one of threads) {
      const kind = moved.has(one) ? 'pointer' : 'reviewThread';
      entries.push({kind, thread: one});
    }
  }
  head.forEach(place);
  if (gap) entries.push({kind: 'gap', count: gap.count});
  withPushesLast(tail, pushed, reading).forEach(place);
  placeThreadsBefore(Infinity);

  const isGapNew = !!gap && gapEnd > (reading.lastReadAt ?? Infinity);
  const newCounts = entries.map(entry => countNew(entry, reading, pushed));
  return withDivider(entries, newCounts, isGapNew);
}
