import {isEqual} from 'es-toolkit';

import {fetchOwnPostsSince} from 'src/apis/github/composer/history';
import {locateDraft} from 'src/apis/github/composer/locateDraft';
import {isPostOf} from 'src/domain/composer/draft';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {selectDrafts} from './drafts';
import {draftCleared, draftLocated} from './draftsSlice';
import {addToThread, runningSend} from './sendApi';

/** How long a discarded draft's unconfirmed send is remembered. */
const REMEMBER_SEND_MS = 24 * 3_600_000;

/** Updates each draft's target. A draft whose place is gone stays as it is. */
export function locateDrafts(): AccountThunk<Promise<void>> {
  return async (dispatch, getState, {github}) => {
    await Promise.allSettled(
      selectDrafts(getState()).map(async draft => {
        const {key} = draft;
        const target = await locateDraft(github, draft);
        const isUntouched =
          getState().drafts.byKey[key]?.target === draft.target;
        if (target && isUntouched && !isEqual(target, draft.target))
          dispatch(draftLocated({key, target}));
      }),
    );
  };
}

/**
 * Clears each draft whose send got no answer but did reach GitHub, and resolves
 * to how many there were. An open composer settles its own send.
 */
export function clearSentDrafts(): AccountThunk<Promise<number>> {
  return async (dispatch, getState, {github, account}) => {
    let count = 0;
    for (const [key, draft] of Object.entries(getState().drafts.byKey)) {
      const {target, unconfirmed, isDiscarded, savedAt = 0} = draft;
      if (isDiscarded) {
        const isOld = Date.now() - savedAt > REMEMBER_SEND_MS;
        if (isOld && getState().drafts.byKey[key] === draft)
          dispatch(draftCleared({key}));
        continue;
      }
      if (!unconfirmed || !target || target.kind === 'edit') continue;
      const location = {target, author: account().login};
      const posts = await fetchOwnPostsSince(github, location, unconfirmed)
        // The draft stays, and the next check or send asks again.
        .catch(() => []);
      const {byKey, openCount} = getState().drafts;
      const now = byKey[key];
      const sent = now && posts.find(post => isPostOf(post, now));
      if (!sent || openCount || dispatch(runningSend(target))) continue;
      dispatch(addToThread(target, sent));
      dispatch(draftCleared({key}));
      count++;
    }
    return count;
  };
}
