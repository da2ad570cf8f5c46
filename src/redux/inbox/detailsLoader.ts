import {chunk} from 'es-toolkit/array';
import PQueue from 'p-queue';

import type {GitHubClient} from 'src/apis/github/client';
import {fetchRowDetails} from 'src/apis/github/inbox/details';
import {toFailure} from 'src/domain/failure';
import {
  type Notification,
  currentDetails,
  issueOrPullOf,
} from 'src/domain/inbox/notification';
import type {AccountStore} from 'src/redux/store/accountStore';

import {detailsArrived, detailsNarrowed} from './detailsSlice';
import {selectUnread} from './selectors';

export type DetailsLoader = {
  /**
   * Looks up the rows that have changed. `isThorough` adds those that the host
   * would not show before, and those whose checks were still running.
   */
  load(options?: {isThorough?: boolean}): void;
};

const BATCH = 50;
const SMALL_BATCH = 10;
const AT_ONCE = 5;

export function createDetailsLoader(
  store: AccountStore,
  github: GitHubClient,
  isWanted: () => boolean,
): DetailsLoader {
  const pool = new PQueue({concurrency: AT_ONCE});
  /** Rows that are on their way, or that the host has answered for. */
  let asked = new WeakSet<Notification>();

  function enqueue(rows: Notification[], size: number): void {
    rows.forEach(row => asked.add(row));
    for (const batch of chunk(rows, size)) void pool.add(() => lookUp(batch));
  }

  async function lookUp(rows: Notification[]): Promise<void> {
    try {
      if (isWanted()) {
        store.dispatch(detailsArrived(await fetchRowDetails(github, rows)));
        return;
      }
    } catch (error) {
      // GitHub gives up on a heavy query with a 502 or 504.
      const {kind, status} = toFailure(error);
      const isTooHeavy = kind === 'server' && status !== 500 && status !== 503;
      if (isTooHeavy && rows.length > SMALL_BATCH)
        return enqueue(rows, SMALL_BATCH);
    }
    rows.forEach(row => asked.delete(row));
  }

  function dropUnlisted(): void {
    const {inbox, details} = store.getState();
    if (Object.keys(details.byId).length <= inbox.rows.length + BATCH) return;
    store.dispatch(detailsNarrowed(inbox.rows.map(row => row.id)));
  }

  return {
    load({isThorough} = {}) {
      if (!isWanted()) return;
      if (isThorough && !pool.pending) asked = new WeakSet();
      dropUnlisted();
      const state = store.getState();
      const wanted = selectUnread(state).filter(row => {
        const known = currentDetails(row, state.details.byId);
        const isDue = !known || (isThorough && known.checks === 'pending');
        return isDue && !asked.has(row) && issueOrPullOf(row);
      });
      enqueue(wanted, BATCH);
    },
  };
}
