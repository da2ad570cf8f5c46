import {fetchThread} from 'src/apis/github/thread/fetchThread';
import {type SubjectRef, subjectKey} from 'src/domain/subject';
import {includesLanding, isCurrent} from 'src/domain/thread/landing';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {selectThread} from './threadApi';
import {getThreadCache} from './threadCache';
import {updateInboxRow} from './updateInboxRow';

const MAX_REMEMBERED = 500;

/**
 * Stores a thread for offline reading, back to its first unread item. Rejects
 * if the fetch fails.
 */
export function prefetchThread(
  ref: SubjectRef,
  {updatedAt, lastReadAt}: {updatedAt: number; lastReadAt: number | null},
): AccountThunk<Promise<void>> {
  return async (dispatch, getState, {github, storage}) => {
    const key = subjectKey(ref);
    const landing = {updatedAt, lastReadAt};
    const threadCache = getThreadCache(storage.cache);
    // Fetch each version once: one that was too large or evicted would be again.
    if (threadCache.prefetchedVersions.get(key) === updatedAt) return;
    const copy = await threadCache.read(key);
    if (copy && isCurrent(copy, landing) && includesLanding(copy, landing))
      return;

    const wanted = {...landing, isBackground: true};
    const thread = await fetchThread(github, ref, wanted);
    if (threadCache.prefetchedVersions.size >= MAX_REMEMBERED)
      threadCache.prefetchedVersions.clear();
    threadCache.prefetchedVersions.set(key, updatedAt);
    await threadCache.update(key, 'ahead', stored => {
      // The user may have opened it, and written in it, in the meantime.
      const isOvertaken =
        stored &&
        isCurrent(stored, landing) &&
        (selectThread(getState(), ref) ||
          stored.currentAsOf !== copy?.currentAsOf);
      if (isOvertaken) return null;
      dispatch(updateInboxRow(thread));
      return thread;
    });
  };
}
