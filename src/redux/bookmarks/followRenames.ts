import {chunk} from 'es-toolkit';

import {MOST_IDS, locate} from 'src/apis/github/bookmarks/locate';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {bookmarksLocated} from './bookmarksSlice';

/** GitHub follows a former name only until another repository takes it. */
export const followRenames =
  (): AccountThunk<Promise<void>> =>
  async (dispatch, getState, {github}) => {
    const ids = getState().bookmarks.all.map(({nodeId}) => nodeId);
    try {
      for (const some of chunk(ids, MOST_IDS)) {
        dispatch(bookmarksLocated(await locate(github, some)));
      }
    } catch {
      // The stored names still show and open, and the next visit tries again.
    }
  };
