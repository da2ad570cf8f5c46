import {fetchThread} from 'src/apis/github/thread/fetchThread';
import type {SubjectRef} from 'src/domain/subject';
import {holdsLanding, isCurrent} from 'src/domain/thread/landing';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {copiesIn} from './copies';
import {threadKey} from './threadSlice';

const REMEMBERED = 500;

/**
 * Stores a thread for offline reading, back to its first unread item. Rejects
 * if the fetch fails.
 */
export function fetchAhead(
  ref: SubjectRef,
  {updatedAt, lastReadAt}: {updatedAt: number; lastReadAt: number | null},
): AccountThunk<Promise<void>> {
  return async (_dispatch, getState, {github, storage}) => {
    const key = threadKey(ref);
    const landing = {updatedAt, lastReadAt};
    const copies = copiesIn(storage.cache);
    // A copy that did not fit, or was pushed out, would fare no better again.
    if (copies.fetchedAhead.get(key) === updatedAt) return;
    const copy = await copies.read(key);
    if (copy && isCurrent(copy, landing) && holdsLanding(copy, landing)) return;

    const wanted = {...landing, isBackground: true};
    const thread = await fetchThread(github, ref, wanted);
    if (copies.fetchedAhead.size >= REMEMBERED) copies.fetchedAhead.clear();
    copies.fetchedAhead.set(key, updatedAt);
    await copies.update(key, 'ahead', stored => {
      // The user may have opened it, and written in it, in the meantime.
      const isOvertaken =
        stored &&
        isCurrent(stored, landing) &&
        (getState().threads[key] || stored.currentAsOf !== copy?.currentAsOf);
      return isOvertaken ? null : thread;
    });
  };
}
