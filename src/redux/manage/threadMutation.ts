import type {GitHubClient} from 'src/apis/github/client';
import {type Failure, mayHaveLanded, toFailure} from 'src/domain/failure';
import type {SubjectRef} from 'src/domain/subject';
import type {ThreadEdit} from 'src/domain/thread/edits';
import type {Thread} from 'src/domain/thread/types';
import type {AccountThunk} from 'src/redux/store/accountStore';
import {editThread} from 'src/redux/thread/editing';
import {refreshThread} from 'src/redux/thread/loading';
import {openKey, selectThread} from 'src/redux/thread/threadApi';

/** A write resolves to why it failed, or to null. */
export type Write = AccountThunk<Promise<Failure | null>>;

const OFFLINE: Failure = {kind: 'unreachable', message: 'You are offline.'};
const NO_RIGHT: Failure = {
  kind: 'forbidden',
  message: 'This account cannot do that here.',
};

/** Why a write must not be sent, if so. */
export function refusal(isAllowed: boolean): AccountThunk<Failure | null> {
  return (_dispatch, _getState, {app}) => {
    if (!isAllowed) return NO_RIGHT;
    return app.getState().device.isOnline ? null : OFFLINE;
  };
}

/** Refreshes the thread, and gives it if the host did answer. */
export function reread(ref: SubjectRef): AccountThunk<Promise<Thread | null>> {
  return async (dispatch, getState) => {
    await dispatch(refreshThread(ref));
    const open = getState().threads[openKey(getState(), ref)];
    return open && !open.load && !open.failure ? open.thread : null;
  };
}

/**
 * A failed write is never sent again. The thread is read afresh instead: an
 * unanswered write may have been made, and a refused one was perhaps stale.
 */
export function afterFailure(
  ref: SubjectRef,
  error: unknown,
  isMade: (thread: Thread) => boolean,
): Write {
  return async dispatch => {
    const failure = toFailure(error);
    const reading = dispatch(reread(ref));
    if (!mayHaveLanded(failure)) return failure;
    const thread = await reading;
    if (thread) return isMade(thread) ? null : failure;
    const message = `${failure.message} Refresh to see whether it went through.`;
    return {...failure, message};
  };
}

type Change = {
  isAllowed(thread: Thread): boolean;
  /** Gives the edit that shows the change, where its result is certain. */
  send(github: GitHubClient, thread: Thread): Promise<ThreadEdit | void>;
  isMade(thread: Thread): boolean;
};

/** Makes one change to a thread that is on screen. */
export function changeThread(ref: SubjectRef, change: Change): Write {
  return async (dispatch, getState, {github}) => {
    const thread = selectThread(getState(), ref);
    const refused = dispatch(refusal(!!thread && change.isAllowed(thread)));
    if (refused || !thread) return refused;
    try {
      const edit = await change.send(github, thread);
      if (!edit) return null;
      // This brings the change's event. Begun first, it cannot undo the edit.
      void dispatch(refreshThread(ref));
      dispatch(editThread(ref, edit));
      return null;
    } catch (error) {
      return dispatch(afterFailure(ref, error, change.isMade));
    }
  };
}
