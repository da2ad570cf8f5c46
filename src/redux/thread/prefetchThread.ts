import {fetchThread} from 'src/apis/github/thread/fetchThread';
import {FAILURES, RequestError} from 'src/domain/failure';
import type {Notification} from 'src/domain/inbox/notification';
import {type SubjectRef, subjectKey} from 'src/domain/subject';
import {includesAllUnread, isCurrent} from 'src/domain/thread/landing';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {findLastRead} from './lastRead';
import {selectThread} from './threadApi';
import {fitsInCache, getThreadCache} from './threadCache';
import {updateInboxRow} from './updateInboxRow';

/**
 * Stores all of a thread that is unread, or as much as one entry holds. Resolves to
 * false if there is no room for it yet, and rejects if any part of the fetch fails.
 */
export function prefetchThread(
  ref: SubjectRef,
  row: Pick<Notification, 'id' | 'updatedAt' | 'lastReadAt'>,
): AccountThunk<Promise<boolean>> {
  return async (dispatch, getState, {github, storage}) => {
    const key = subjectKey(ref);
    const {updatedAt} = row;
    const landing = {...findLastRead(getState(), ref, row), updatedAt};
    const threadCache = getThreadCache(storage.cache);
    if (!(await threadCache.hasRoomFor(key))) return false;
    const copy = await threadCache.read(key);
    if (copy && isCurrent(copy, landing) && includesAllUnread(copy, landing))
      return true;

    const wanted = {...landing, isBackground: true, fits: fitsInCache};
    const thread = await fetchThread(github, ref, wanted);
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
    if (thread.missing === 'failed') throw new RequestError(FAILURES.garbled);
    return true;
  };
}
