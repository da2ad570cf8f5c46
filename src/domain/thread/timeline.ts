import {uniqBy} from 'es-toolkit';

import type {Comment, Gap, Thread, Timeline, TimelineItem} from './types';

/** The end of a gap from which a page is taken. */
export type GapEnd = 'oldest' | 'newest';

export type TimelinePage = {
  from: Gap;
  end: GapEnd;
  items: TimelineItem[];
  /** What is left of the gap. */
  gap: Gap | null;
};

/** A timeline of which nothing has been fetched. */
export const UNFETCHED_GAP: Gap = {count: 0, after: null, before: null};

export function isComment(item: TimelineItem): item is Comment {
  return item.kind !== 'event';
}

export function itemsOf({head, tail}: Timeline): TimelineItem[] {
  return [...head, ...tail];
}

export function commentsOf(thread: Thread): Comment[] {
  return [
    thread.opening,
    ...itemsOf(thread.timeline).filter(isComment),
    ...thread.reviewThreads.flatMap(({comments}) => comments),
  ];
}

/** Ignores a page of a gap that has changed since it was asked for. */
export function withPage(timeline: Timeline, page: TimelinePage): Timeline {
  const {head, gap, tail} = timeline;
  if (gap?.after !== page.from.after || gap.before !== page.from.before) {
    return timeline;
  }
  const known = new Set(itemsOf(timeline).map(({id}) => id));
  const items = uniqBy(page.items, ({id}) => id).filter(
    ({id}) => !known.has(id),
  );
  if (!page.gap)
    return {head: [], gap: null, tail: [...head, ...items, ...tail]};
  return page.end === 'oldest'
    ? {head: [...head, ...items], gap: page.gap, tail}
    : {head, gap: page.gap, tail: [...items, ...tail]};
}

/** A commit's date is set by its author, and may be long before its push. */
export function hasReliableTime(item: TimelineItem): boolean {
  return isComment(item)
    ? !item.isPending && !item.isCommitMessage
    : item.type !== 'committed';
}

/** The place of the last item that is known to be no later than `time`, or -1. */
export function lastIndexUpTo(items: TimelineItem[], time: number): number {
  return items.findLastIndex(
    item => hasReliableTime(item) && item.createdAt <= time,
  );
}

/** True when the gap hides nothing that is newer than `time`. */
export function reachesBackTo({gap, tail}: Timeline, time: number): boolean {
  return !gap || lastIndexUpTo(tail, time) >= 0;
}

/** How many of the items in `known`'s tail are still in `fresh`'s gap. */
export function countKnownInGap(fresh: Timeline, known: Timeline): number {
  const ids = new Set(fresh.tail.map(({id}) => id));
  const overlap = known.tail.findIndex(({id}) => ids.has(id));
  const start = fresh.tail.find(hasReliableTime)?.createdAt ?? Infinity;
  // A known item that is newer than this, yet not in the fresh tail, was deleted.
  return known.tail
    .slice(0, overlap < 0 ? undefined : overlap)
    .filter(({createdAt}) => createdAt <= start).length;
}

/** A verdict with no text, which is drawn as one line. */
export function isBareReview({kind, body}: Comment): boolean {
  return kind === 'review' && !body.trim();
}
