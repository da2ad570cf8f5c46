import {chunk} from 'es-toolkit';

import {MAX_IDS, locate} from 'src/apis/github/bookmarks/locate';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {bookmarksLocated} from './bookmarksSlice';

/** Updates stored names, since an old name works only until someone reuses it. */
export const followRenames =
  (): AccountThunk<Promise<void>> =>
  async (dispatch, getState, {github}) => {
    const ids = getState().bookmarks.all.map(({nodeId}) => nodeId);
    try {
      for (const some of chunk(ids, MAX_IDS)) {
        dispatch(bookmarksLocated(await locate(github, some)));
      }
    } catch {
      // The stored names still show and open, and the next visit tries again.
    }
  };
