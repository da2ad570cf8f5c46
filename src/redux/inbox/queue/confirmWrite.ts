import {pickBy} from 'es-toolkit/object';

import {
  type ClearAction,
  type Versions,
  versionsOf,
} from 'src/domain/inbox/queue';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {clearsConfirmed} from './queueSlice';

type Write = {rows: Versions; action: ClearAction; isSweeping?: boolean};

/**
 * Settles the rows of a write that GitHub has answered. One that moved while the
 * write was in flight stays queued, so that a check finds out whose activity it is.
 */
export const confirmWrite =
  (write: Write): AccountThunk =>
  (dispatch, getState) => {
    const listed = versionsOf(getState().inbox.rows);
    const rows = pickBy(
      write.rows,
      (version, id) => version >= (listed[id] ?? 0),
    ) as Versions;
    dispatch(clearsConfirmed({...write, rows, now: Date.now()}));
  };
