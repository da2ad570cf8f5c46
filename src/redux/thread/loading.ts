import {nanoid} from '@reduxjs/toolkit';

import {fetchThread} from 'src/apis/github/thread/fetchIssueOrPull';
import {toFailure} from 'src/domain/failure';
import type {SubjectRef} from 'src/domain/subject';
import {
  type Landing,
  includesLanding,
  isCurrent,
} from 'src/domain/thread/landing';
import type {Thread} from 'src/domain/thread/types';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {openKey, threadKey, threadSlice} from './threadApi';
import {getThreadCache} from './threadCache';

const {screenOpened, screenClosed, loadBegan, previewed, loadEnded} =
  threadSlice.actions;

/** How long an outdated copy is held back, in the hope of a current one. */
const PATIENCE_MS = 1500;

/** Fetches an open thread again. A failure lands in the store. */
export function refreshThread(
  ref: SubjectRef,
  landing: Landing = {},
  stored: Thread | null = null,
): AccountThunk<Promise<void>> {
  return async (dispatch, getState, {github, storage}) => {
    const key = openKey(getState(), ref);
    const open = getState().threads[key];
    if (!open) return;
    const id = nanoid();
    const known = open.thread ?? stored;
    // Only then is the place to open at sure before the last page is in.
    const opensAtTop = !known && !landing.lastReadAt && !landing.anchor;
    dispatch(loadBegan({key, id}));
    try {
      const thread = await fetchThread(github, ref, {
        ...landing,
        updatedAt: Math.max(landing.updatedAt ?? 0, known?.currentAsOf ?? 0),
        known: known?.timeline,
        onFirstPage(first) {
          if (opensAtTop) dispatch(previewed({key, thread: first}));
        },
      });
      if (getState().threads[key]?.load?.id !== id) return;
      dispatch(loadEnded({key, id, thread}));
      const shown = getState().threads[key]?.thread ?? null;
      await getThreadCache(storage.cache).update(key, 'opened', () => shown);
    } catch (error) {
      dispatch(loadEnded({key, id, failure: toFailure(error)}));
    }
  };
}

/** Keeps a thread in memory until the returned function is called. */
export function openThread(
  ref: SubjectRef,
  landing: Landing,
): AccountThunk<() => void> {
  return (dispatch, _getState, {storage, app}) => {
    const key = threadKey(ref);
    const threadCache = getThreadCache(storage.cache);

    async function load(): Promise<void> {
      const copy = await threadCache.read(key);
      const isGood =
        copy && isCurrent(copy, landing) && includesLanding(copy, landing);
      function showCopy(): void {
        if (copy) dispatch(previewed({key, thread: copy}));
      }
      if (isGood || !app.getState().device.isOnline) showCopy();
      // Reading a copy is a use of it.
      if (copy) void threadCache.update(key, 'opened', stored => stored);
      const timer = setTimeout(showCopy, PATIENCE_MS);
      await dispatch(refreshThread(ref, landing, copy));
      clearTimeout(timer);
      showCopy();
    }

    dispatch(screenOpened({key}));
    void load();
    return () => void dispatch(screenClosed({key}));
  };
}
