import {fetchDiffPage} from 'src/apis/github/diffs';
import {
  type DiffPage,
  type DiffSource,
  diffOf,
  diffPageKey,
} from 'src/domain/files/source';
import {type SubjectRef, subjectKey} from 'src/domain/subject';
import {isCurrent} from 'src/domain/thread/landing';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {getThreadCache} from './threadCache';

/** A page of a diff, from the offline cache if it was prefetched. */
export function loadDiffPage(
  source: DiffSource,
  page: number,
): AccountThunk<Promise<DiffPage>> {
  return async (_dispatch, _getState, {github, storage}) => {
    const cache = getThreadCache(storage.cache);
    const stored = await cache.readDiff(diffPageKey(source, page));
    return stored?.page ?? fetchDiffPage(github, source, page);
  };
}

/**
 * Stores the diff of a stored thread, for as long as there is room. Resolves
 * to false if it has to wait for room, or for the thread.
 */
export function prefetchDiff(
  ref: SubjectRef,
  updatedAt: number,
): AccountThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {github, storage}) => {
    const cache = getThreadCache(storage.cache);
    const threadKey = subjectKey(ref);
    const thread = await cache.read(threadKey);
    if (!thread || !isCurrent(thread, {updatedAt})) return false;
    const source = diffOf(thread)?.source;
    if (!source) return true;

    for (let number = 1, count = 1; number <= count; number++) {
      const key = diffPageKey(source, number);
      let stored = await cache.readDiff(key);
      if (!stored) {
        if (!(await cache.hasRoomFor(key))) return false;
        const page = await fetchDiffPage(github, source, number, {
          isBackground: true,
        });
        stored = {key, page};
        if (!(await cache.writeDiff(stored, {threadKey, page: number}))) break;
      }
      count = stored.page.pageCount;
    }
    return true;
  };
}
