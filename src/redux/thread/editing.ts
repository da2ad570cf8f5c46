import {fetchTimelinePage} from 'src/apis/github/thread/timeline';
import type {SubjectRef} from 'src/domain/subject';
import {type ThreadEdit, applyEdit} from 'src/domain/thread/edits';
import type {GapEnd} from 'src/domain/thread/timeline';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {openKey, selectThread, threadSlice} from './threadApi';
import {getThreadCache} from './threadCache';

/**
 * Changes the thread on screen, if it still is, and its offline copy. A load
 * that began earlier does not undo it, and the list scrolls to an addition.
 */
export function editThread(ref: SubjectRef, edit: ThreadEdit): AccountThunk {
  return (dispatch, getState, {storage}) => {
    const key = openKey(getState(), ref);
    dispatch(threadSlice.actions.edited({key, edit}));
    void getThreadCache(storage.cache).update(
      key,
      'opened',
      stored => stored && applyEdit(stored, edit),
    );
  };
}

/** Fetches a page from one end of the gap. Rejects if that fails. */
export function loadGap(
  ref: SubjectRef,
  end: GapEnd,
  beforeFilling?: () => void,
): AccountThunk<Promise<void>> {
  return async (dispatch, getState, {github}) => {
    const thread = selectThread(getState(), ref);
    const gap = thread?.timeline.gap;
    if (!gap) return;
    const page = await fetchTimelinePage(
      github,
      {id: thread.id, gap, end},
      {
        onMissing: missing =>
          dispatch(editThread(ref, {type: 'noteMissing', missing})),
      },
    );
    beforeFilling?.();
    dispatch(editThread(ref, {type: 'fillGap', page}));
  };
}
