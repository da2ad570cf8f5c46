import {
  type ClearAction,
  type Versions,
  withoutMoved,
} from 'src/domain/inbox/queue';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {clearsConfirmed} from './queueSlice';

type Write = {rows: Versions; action: ClearAction; isSweeping?: boolean};

/** Settles the rows that GitHub has marked, or says are marked already. */
export const confirmWrite =
  (write: Write): AccountThunk =>
  (dispatch, getState) => {
    const rows = withoutMoved(write.rows, getState().inbox.rows);
    dispatch(clearsConfirmed({...write, rows, now: Date.now()}));
  };
