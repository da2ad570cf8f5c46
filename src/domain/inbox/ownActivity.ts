import type {Version} from './notification';

export type Activity = {at: number; isViewer: boolean};

/** A thread's `updatedAt` can trail the event that moved it. */
const SLACK = 10_000;

/**
 * GitHub moves a thread's `updatedAt` for the user's own comment or close too.
 * True if that is all that has happened since the version that they cleared.
 */
export function isOwnActivityOnly(
  activity: Activity[],
  clearedVersion: number,
  row: Version,
): boolean {
  const since = activity.filter(({at}) => at > clearedVersion);
  return (
    since.every(({isViewer}) => isViewer) &&
    since.some(({at}) => at >= row.updatedAt - SLACK)
  );
}
