import {fetchPage} from 'src/apis/github/inbox/notifications';
import {
  type LoadedPage,
  type PageRange,
  type Pass,
  keyOf,
  vanishedRows,
} from 'src/domain/inbox/paging';
import {versionsOf, withoutMoved} from 'src/domain/inbox/queue';
import {headLoaded, rowsListed, rowsVanished} from 'src/redux/inbox/events';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {findMarkedUnread} from './markedUnread';
import {requeueMoved} from './requeueMoved';

// One of the client's eight slots stays free for whatever the user taps.
const AT_ONCE = 7;

/**
 * Loads the first few of `ranges` side by side, and adds their rows to the
 * list. Gives the pages that arrived, and throws only if none did.
 */
export const loadPages =
  (ranges: PageRange[], repo?: string): AccountThunk<Promise<LoadedPage[]>> =>
  async (dispatch, _getState, {github}) => {
    const results = await Promise.allSettled(
      ranges.slice(0, AT_ONCE).map(async range => ({
        range,
        reply: await fetchPage(github, range, repo),
      })),
    );
    const loaded = results.flatMap(it => ('value' in it ? it.value : []));
    const [first] = loaded;
    if (!first) throw (results[0] as PromiseRejectedResult).reason;

    const rows = loaded.flatMap(({reply}) => reply.rows);
    const isHead = !repo && ranges.length === 1 && first.range.page === 1;
    dispatch(requeueMoved(rows));
    dispatch(
      isHead
        ? headLoaded({...first.reply, hasAllChanges: !first.reply.hasNext})
        : rowsListed(rows),
    );
    await dispatch(findMarkedUnread(rows, first.reply.requestedAt));
    return loaded.map(({range, reply: {rows, hasNext, lastPage}}) => ({
      ...range,
      keys: rows.map(keyOf),
      hasNext,
      lastPage,
    }));
  };

/** Drops the rows that a pass did not meet. If it ended at the limit, they may lie beyond. */
export const dropVanished =
  (pass: Pass, {isWhole = true} = {}): AccountThunk =>
  (dispatch, getState) => {
    const {inbox} = getState();
    const rows = withoutMoved(versionsOf(vanishedRows(pass)), inbox.rows);
    if (!Object.keys(rows).length) return;
    const areKnownRead = isWhole && !inbox.needsSso;
    dispatch(rowsVanished({rows, areKnownRead, now: Date.now()}));
  };
