import {isComment, lastIndexUpTo} from './timeline';
import type {TimelineEvent, TimelineItem} from './types';
import type {LastRead} from './visits';

function isCommit(item: TimelineItem): item is TimelineEvent {
  return !isComment(item) && item.type === 'committed';
}

/**
 * The commits pushed since the last read. GitHub gives only the time at which a
 * commit was made, so this goes by its place after the head that was last seen.
 */
export function newCommits(
  items: TimelineItem[],
  headOid: string | undefined,
  {lastReadAt, lastHead}: LastRead,
): TimelineEvent[] {
  if (lastReadAt === null) return [];
  const commitsAfter = (index: number): TimelineEvent[] =>
    items.slice(index + 1).filter(isCommit);
  const lastOld = lastIndexUpTo(items, lastReadAt);

  if (!lastHead) {
    const firstNew = items.findIndex(
      (item, index) => index > lastOld && item.createdAt > lastReadAt,
    );
    return firstNew < 0 ? [] : commitsAfter(firstNew - 1);
  }
  if (lastHead.oid === headOid) return [];
  // After a force-push, the head that was seen has left the timeline.
  const seen = items.findIndex(
    item => isCommit(item) && lastHead.oid.startsWith(item.link?.name ?? '?'),
  );
  const wasReadElsewhere = lastOld > lastIndexUpTo(items, lastHead.seenAt);
  if (seen < 0) return commitsAfter(lastOld);
  return commitsAfter(wasReadElsewhere ? Math.max(seen, lastOld) : seen);
}
