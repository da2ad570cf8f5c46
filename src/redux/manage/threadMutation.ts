import type {GitHubClient} from 'src/apis/github/client';
import {
  type Failure,
  RequestError,
  mayHaveLanded,
  toFailure,
} from 'src/domain/failure';
import type {SubjectRef} from 'src/domain/subject';
import type {ThreadEdit} from 'src/domain/thread/edits';
import type {Thread} from 'src/domain/thread/types';
import {
  type Request,
  type Tag,
  fromThunk,
  tagsAfterWrite,
} from 'src/redux/api/githubApi';
import type {AccountThunk} from 'src/redux/store/accountStore';
import {editThread} from 'src/redux/thread/editing';
import {refreshThread, selectThread} from 'src/redux/thread/threadApi';

export const NOT_ALLOWED: Failure = {
  kind: 'forbidden',
  message: 'This account cannot do that here.',
};
export const OFFLINE: Failure = {
  kind: 'unreachable',
  message: 'You are offline.',
};

/**
 * Throws a write's failure, unless only its response was lost. A write is never
 * sent twice: the thread is fetched again to see whether it was applied.
 */
export function throwUnlessApplied(
  subject: SubjectRef,
  error: unknown,
  isApplied: (thread: Thread) => boolean,
): AccountThunk<Promise<void>> {
  return async dispatch => {
    const failure = toFailure(error);
    if (!mayHaveLanded(failure)) throw error;
    const thread = await dispatch(refreshThread(subject));
    if (!thread) {
      const message = `${failure.message} Refresh to see whether it went through.`;
      throw new RequestError({...failure, message});
    }
    if (!isApplied(thread)) throw error;
  };
}

const NOT_CHECKED: Failure = {
  kind: 'unreachable',
  message: 'Could not read what GitHub has now, so nothing was changed.',
};

type ThreadWrite<Arg> = {
  /** Gives `send` the thread as GitHub has it now, and not as it was shown. */
  readsFirst?: boolean;
  isAllowed(thread: Thread, arg: Arg): boolean;
  /** Resolves to an edit that shows the change at once, if its result is certain. */
  send(
    github: GitHubClient,
    thread: Thread,
    arg: Arg,
  ): Promise<ThreadEdit | void>;
  /** Whether a thread fetched after a lost response shows the change. */
  isApplied(thread: Thread, arg: Arg): boolean;
  /** For a write that GitHub may ignore in silence: what the fetched thread lacks. */
  verify?(thread: Thread, arg: Arg): Failure | null;
};

/** True if the write has itself fetched the thread again. */
type IsRefetched = boolean;

/** The definition of a mutation that changes a thread on screen. */
export function threadMutation<Arg extends {subject: SubjectRef}>(
  write: ThreadWrite<Arg>,
): {
  query: (arg: Arg) => Request;
  invalidatesTags(isRefetched?: IsRefetched, failure?: Failure): Tag[];
} {
  function run(arg: Arg): AccountThunk<Promise<IsRefetched>> {
    const {subject} = arg;
    return async (dispatch, getState, {github, app}) => {
      const shown = selectThread(getState(), subject);
      if (!shown || !write.isAllowed(shown, arg))
        throw new RequestError(NOT_ALLOWED);
      if (!app.getState().device.isOnline) throw new RequestError(OFFLINE);
      const thread = write.readsFirst
        ? await dispatch(refreshThread(subject))
        : shown;
      if (!thread || (write.readsFirst && thread.missing === 'failed'))
        throw new RequestError(NOT_CHECKED);
      try {
        const edit = await write.send(github, thread, arg);
        if (edit) dispatch(editThread(subject, edit, {willRefetch: true}));
      } catch (error) {
        await dispatch(
          throwUnlessApplied(subject, error, now => write.isApplied(now, arg)),
        );
        return true;
      }
      if (!write.verify) return false;
      const fetched = await dispatch(refreshThread(subject));
      const failure = fetched && write.verify(fetched, arg);
      if (failure) throw new RequestError(failure);
      return true;
    };
  }
  return {
    query: fromThunk(run),
    invalidatesTags: (isRefetched, failure) =>
      isRefetched ? ['SubjectList'] : tagsAfterWrite(isRefetched, failure),
  };
}
