import {groupByRepo} from './cards';
import type {Notification, Version} from './notification';
import {type Batch, type Versions, versionsOf} from './queue';
import type {Reminders} from './reminders';

/** One check of what a write touches, followed by that write. */
export type Task = {
  /** Stays the same while the task is retried. */
  key: string;
  /** The queued rows that it settles. */
  rows: Versions;
  batch: Batch;
} & (
  | {kind: 'inbox'; cutoff: number}
  | {kind: 'repository'; repo: string; cutoff: number}
  | {kind: 'thread'; id: string}
);

export type PlanInput = {
  batches: Batch[];
  /** The rows that GitHub holds as unread, queued ones included. */
  listed: Notification[];
  /** No row is known to be missing from `listed`, or "Mark all" said that it takes those too. */
  isListTrusted: boolean;
  /** GitHub holds more rows than are listed. */
  isPastLimit: boolean;
  reminders: Reminders;
  /** The keys of tasks that have begun, whose write may have landed. */
  startedKeys: string[];
  /** Repositories whose bulk call was refused, as after a rename. */
  refusedRepos: string[];
};

const SECOND = 1000;
/** A repository's list is worth reading for one write saved in this many rows. */
const MAX_ROWS_READ_PER_CLEAR = 25;

const threadKey = (id: string): string => `thread:${id}`;
const repoKey = (repo: string): string => `repository:${repo}`;

/**
 * Past the limit, the user agreed that "Mark all" takes all older rows too. So
 * one of those that has been listed since holds nothing back, unless it is snoozed.
 */
function rowsToConsider(
  {listed, isPastLimit, reminders}: PlanInput,
  markAlls: Batch[],
): Notification[] {
  if (!isPastLimit || !markAlls.length) return listed;
  const oldest = Math.min(...markAlls.flatMap(({rows}) => Object.values(rows)));
  return listed.filter(row => row.updatedAt >= oldest || reminders[row.id]);
}

/**
 * Divides the released queue into as few writes as can clear no other row.
 * Rows with new activity come first, since they may have to return.
 */
export function planTasks(input: PlanInput): Task[] {
  const released = input.batches.filter(batch => !batch.isHeld);
  if (!released.length) return [];
  const started = new Set(input.startedKeys);
  const batchOf = new Map<string, Batch>();
  for (const batch of released) {
    for (const id in batch.rows) batchOf.set(id, batch);
  }
  const isQueued = ({id, updatedAt}: Notification): boolean =>
    (batchOf.get(id)?.rows[id] ?? -1) >= updatedAt;

  const unplanned = new Set(batchOf.keys());
  const tasks: Task[] = [];

  function planThread(id: string): void {
    const batch = batchOf.get(id);
    if (!batch || !unplanned.delete(id)) return;
    const rows = {[id]: batch.rows[id] ?? 0};
    tasks.push({kind: 'thread', key: threadKey(id), id, rows, batch});
  }

  const isSwept = ({id, updatedAt}: Version, cutoff: number): boolean =>
    unplanned.has(id) &&
    batchOf.get(id)?.action === 'read' &&
    !started.has(threadKey(id)) &&
    updatedAt > 0 &&
    updatedAt < cutoff;

  /** What one call with a cut-off can clear of `rows`, for the latest of `batches`. */
  function bulkOf(rows: Notification[], batches: Batch[]) {
    const batch = batches[batches.length - 1];
    if (!batch?.cutoff) return null;
    // GitHub does not say whether the cut-off's own second is included. So it
    // ends before a spared row's second, and no row in it is counted on.
    const cutoff = rows.reduce(
      (time, row) =>
        isQueued(row) ? time : Math.min(time, row.updatedAt - SECOND),
      batch.cutoff,
    );
    return {batch, cutoff, swept: rows.filter(row => isSwept(row, cutoff))};
  }

  function take(swept: Version[]): Versions {
    swept.forEach(row => unplanned.delete(row.id));
    return versionsOf(swept);
  }

  input.listed.filter(row => !isQueued(row)).forEach(row => planThread(row.id));

  const sweeps = released.filter(
    ({scope, action}) => scope !== 'thread' && action === 'read',
  );
  const markAlls = sweeps.filter(({scope}) => scope === 'inbox');
  const inbox =
    input.isListTrusted && bulkOf(rowsToConsider(input, markAlls), markAlls);
  if (inbox) {
    const {batch, cutoff} = inbox;
    const swept = inbox.swept.filter(row => !started.has(repoKey(row.repo)));
    if (swept.length) {
      // Only the top of a very long list is stored, so a restart drops the rest.
      const listedIds = new Set(input.listed.map(row => row.id));
      const unlisted = Object.entries(batch.rows)
        .map(([id, updatedAt]) => ({id, updatedAt}))
        .filter(row => !listedIds.has(row.id) && isSwept(row, cutoff));
      tasks.push({
        kind: 'inbox',
        key: 'inbox',
        batch,
        cutoff,
        rows: take([...swept, ...unlisted]),
      });
    }
  }

  for (const {repo, rows} of sweeps.length ? groupByRepo(input.listed) : []) {
    if (!repo || input.refusedRepos.includes(repo)) continue;
    const own = sweeps.filter(batch => rows.some(({id}) => id in batch.rows));
    const bulk = bulkOf(rows, own);
    const count = bulk?.swept.length ?? 0;
    if (!bulk || count < 2 || rows.length > count * MAX_ROWS_READ_PER_CLEAR) {
      continue;
    }
    const {batch, cutoff, swept} = bulk;
    const key = repoKey(repo);
    tasks.push({
      kind: 'repository',
      key,
      repo,
      batch,
      cutoff,
      rows: take(swept),
    });
  }

  // A swipe does not wait behind the many calls of an earlier sweep.
  for (const batch of [...released].sort((a, b) => a.size - b.size)) {
    Object.keys(batch.rows).forEach(planThread);
  }
  return tasks;
}
