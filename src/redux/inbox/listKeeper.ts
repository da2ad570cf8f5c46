import type {GitHubClient} from 'src/apis/github/client';
import {fetchOtherPages} from 'src/apis/github/inbox/allPages';
import {
  type Page,
  fetchHasHadAny,
  fetchPage,
  fetchSince,
  fetchUnreadCount,
} from 'src/apis/github/inbox/notifications';
import {toFailure} from 'src/domain/failure';
import {
  PAGE_SIZE,
  cutoffOf,
  mergeRows,
  pollSince,
} from 'src/domain/inbox/listing';
import type {Notification} from 'src/domain/inbox/notification';
import type {AccountStore} from 'src/redux/store/accountStore';

import {type InboxState, inboxChanged} from './inboxSlice';
import {sentForgotten} from './queueSlice';
import {selectCutoff} from './selectors';
import {TIMING} from './timing';

export type ListKeeper = {
  /** Brings the list up to date. True on success; a failure goes in the store. */
  poll(options?: {isFull?: boolean; isVerified?: boolean}): Promise<boolean>;
  /** Milliseconds since the start of the last poll that succeeded. */
  age(): number;
  interval(): number;
};

const REMEMBERED_CLEARS = 2000;

/** Its caller runs one poll at a time and no write beside it: pages are offsets. */
export function keepList(
  store: AccountStore,
  github: GitHubClient,
): ListKeeper {
  let polledAt = -Infinity;
  let rereadAt = -Infinity;
  let pollSeconds = 0;
  /** Cleared, but in the host's last full list, as after a 202. */
  let lingering = new Set<string>();

  const inbox = (): InboxState => store.getState().inbox;
  const isSent = (row: Notification): boolean =>
    (store.getState().queue.sent[row.id] ?? -1) >= row.updatedAt;
  const isOnHost = (row: Notification): boolean =>
    !isSent(row) || lingering.has(row.id);

  function addRows(fetched: Notification[]): void {
    const rows = mergeRows(inbox().rows, fetched, () => true);
    store.dispatch(inboxChanged({rows, hasLoaded: true}));
  }

  function complete(rows: Notification[], page: Page): void {
    const before = inbox();
    const cutoff = cutoffOf(rows, page.hostTime);
    const isNews = rows !== before.rows || before.cutoff === null;
    store.dispatch(
      inboxChanged({
        rows,
        hasLoaded: true,
        cutoff: isNews ? cutoff : before.cutoff,
        latestCutoff: cutoff,
        hasHadAny: rows.length > 0 || before.hasHadAny,
        needsSso: page.needsSso,
      }),
    );
  }

  /** Two small requests. False when they cannot account for the host's count. */
  async function readChanges(): Promise<boolean> {
    const cutoff = selectCutoff(store.getState());
    const known = inbox().rows;
    const onHost = known.filter(isOnHost);
    if (cutoff === null || onHost.length < PAGE_SIZE) return false;

    const since = pollSince(onHost, cutoff);
    const [page, count] = await Promise.all([
      fetchSince(github, since),
      fetchUnreadCount(github),
    ]);
    pollSeconds = page.pollSeconds;
    const merged = mergeRows(known, page.rows, () => true);
    // A recent row that the reply lacks was probably read elsewhere.
    const thinned = mergeRows(known, page.rows, row => row.updatedAt <= since);
    const surplus = (rows: Notification[]): number =>
      rows.filter(isOnHost).length - count;
    const isRereadDue =
      Date.now() - rereadAt > (count / PAGE_SIZE) * TIMING.rereadPerPage;

    let rows = [merged, thinned].find(each => surplus(each) === 0);
    if (!isRereadDue && (surplus(merged) > 0 || inbox().isPastLimit))
      rows ??= merged;
    if (page.hasNext || !rows) {
      addRows(page.rows);
      return false;
    }
    complete(rows, page);
    return true;
  }

  /** Resolves to the number of pages that it took. */
  async function readAll(): Promise<number> {
    const first = await fetchPage(github, 1);
    pollSeconds = first.pollSeconds;
    const pages = [first];
    const fetched = (): Notification[] => pages.flatMap(page => page.rows);
    if (first.hasNext) {
      store.dispatch(inboxChanged({isArriving: inbox().cutoff === null}));
      addRows(first.rows);
    }
    const isPastLimit = await fetchOtherPages(github, first, page =>
      pages.push(page),
    ).catch((error: unknown) => {
      addRows(fetched());
      throw error;
    });

    const rows = mergeRows(inbox().rows, fetched(), () => false);
    lingering = new Set(rows.filter(isSent).map(row => row.id));
    complete(rows, first);
    store.dispatch(inboxChanged({isPastLimit, isArriving: false}));
    // A sweep under way shifts pages, so this pass may have missed its rows.
    if (pages.length === 1 || !lingering.size) forgetOldClears();
    return pages.length;
  }

  function forgetOldClears(): void {
    const sent = Object.entries(store.getState().queue.sent);
    if (sent.length <= REMEMBERED_CLEARS) return;
    const old = sent
      .sort(([, a], [, b]) => b - a)
      .slice(REMEMBERED_CLEARS / 2)
      .map(([id]) => id);
    store.dispatch(sentForgotten(old.filter(id => !lingering.has(id))));
  }

  async function noteIfNeverUsed(): Promise<void> {
    if (inbox().hasHadAny !== null) return;
    const hasHadAny = await fetchHasHadAny(github).catch(() => null);
    store.dispatch(inboxChanged({hasHadAny}));
  }

  return {
    async poll({isFull, isVerified} = {}) {
      const startedAt = Date.now();
      try {
        const isReread = !isFull && inbox().cutoff !== null;
        if (isFull || !(await readChanges())) {
          const pages = await readAll();
          if (isReread && pages > 1) rereadAt = Date.now();
          // Activity during a pass shifts rows between pages, and can hide one.
          if (isVerified && pages > 1 && !(await readChanges()))
            await readAll();
        }
        await noteIfNeverUsed();
        polledAt = startedAt;
        store.dispatch(inboxChanged({failure: null}));
        return true;
      } catch (error) {
        store.dispatch(
          inboxChanged({failure: toFailure(error), isArriving: false}),
        );
        return false;
      }
    },
    // A clock that was set back makes the list old, not new.
    age: () => Math.abs(Date.now() - polledAt),
    interval: () => Math.max(TIMING.minPoll, pollSeconds * 1000),
  };
}
