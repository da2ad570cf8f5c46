import {compact, maxBy} from 'es-toolkit';

import {newCommits} from 'src/domain/thread/newCommits';
import {hasReliableTime, isComment, itemsOf} from 'src/domain/thread/timeline';
import type {
  OwnReview,
  PullThread,
  TimelineEvent,
  TimelineItem,
} from 'src/domain/thread/types';
import type {LastRead} from 'src/domain/thread/visits';

import type {DiffSource, RangeSource} from './source';

/** Git's name for a commit's parent, which GitHub's comparisons accept. */
const parentOf = (oid: string): string => `${oid}~1`;

export function isPush(item: TimelineItem): item is TimelineEvent {
  return !isComment(item) && ['committed', 'forcePushed'].includes(item.type);
}

/** GitHub also wraps each reply in a review, which does not count as one. */
function lastOwnReview(thread: PullThread): OwnReview | undefined {
  const loaded = itemsOf(thread.timeline)
    .filter(isComment)
    .filter(one => one.verdict && one.viewerDidAuthor && !one.isPending);
  const reviews = compact([...loaded, thread.pull.ownReview]).filter(
    ({id, verdict, body}) =>
      verdict !== 'commented' ||
      body.trim() ||
      thread.reviewThreads.some(({reviewId}) => reviewId === id),
  );
  return maxBy(reviews.reverse(), ({createdAt}) => createdAt);
}

/** The last read, with the user's last review counted as one. */
function lastLook(thread: PullThread, read: LastRead): LastRead {
  const {createdAt = 0, commitOid} = lastOwnReview(thread) ?? {};
  const isLater = createdAt > (read.lastHead?.seenAt ?? 0);
  return {
    lastReadAt: Math.max(read.lastReadAt ?? 0, createdAt) || null,
    lastHead:
      commitOid && isLater
        ? {oid: commitOid, seenAt: createdAt}
        : read.lastHead,
  };
}

/** The head that the user saw last, or the nearest that the timeline suggests. */
function headAt(thread: PullThread, look: LastRead): string | undefined {
  const {lastReadAt, lastHead} = look;
  if (lastReadAt === null) return undefined;
  const items = itemsOf(thread.timeline);
  const wasReadElsewhere = items.some(
    item =>
      hasReliableTime(item) &&
      item.createdAt > (lastHead?.seenAt ?? 0) &&
      item.createdAt <= lastReadAt,
  );
  if (lastHead && !wasReadElsewhere) return lastHead.oid;
  // A force-push takes the commits that it replaced out of the timeline.
  const forcePush = items
    .filter(isPush)
    .find(({beforeOid, createdAt}) => beforeOid && createdAt > lastReadAt);
  const first = newCommits(items, thread.pull.headOid, look)[0]?.oid;
  return forcePush?.beforeOid ?? (first && parentOf(first));
}

/**
 * What changed since the user's last review or read, whichever is later. Null
 * if nothing did, or if they never looked.
 */
export function sinceLooked(
  thread: PullThread,
  read: LastRead,
): RangeSource | null {
  const base = headAt(thread, lastLook(thread, read));
  const head = thread.pull.headOid;
  if (!base || base === head) return null;
  return {kind: 'range', repo: thread.repo, base, head};
}

/** What "See what changed" shows for a run of events; null if it can show nothing. */
export function changesOfRun(
  thread: PullThread,
  run: TimelineEvent[],
  since: RangeSource | null,
): DiffSource | null {
  if (since) {
    const pushes = itemsOf(thread.timeline).filter(isPush);
    const seenUpTo = pushes.findLastIndex(({oid}) => oid === since.base);
    const firstUnseen = pushes.findIndex(
      ({oid = ''}) => parentOf(oid) === since.base,
    );
    const unseen = pushes.slice(Math.max(seenUpTo + 1, firstUnseen));
    if (unseen.some(({id}) => run.some(event => event.id === id))) return since;
  }
  const [first, ...rest] = run.flatMap(({type, oid}) =>
    type === 'committed' && oid ? oid : [],
  );
  const head = rest.at(-1);
  const {repo} = thread;
  if (!first) return null;
  return head
    ? {kind: 'range', repo, base: parentOf(first), head}
    : {kind: 'commit', repo, oid: first};
}
