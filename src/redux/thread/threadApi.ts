import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import {fetchThread} from 'src/apis/github/thread/fetchThread';
import {type SubjectRef, refOf, subjectKey} from 'src/domain/subject';
import {type ThreadEdit, applyEdit} from 'src/domain/thread/edits';
import {
  type Landing,
  includesLanding,
  isCurrent,
  opensAtTop,
  readUpTo,
} from 'src/domain/thread/landing';
import type {Thread} from 'src/domain/thread/types';
import type {LastRead} from 'src/domain/thread/visits';
import {fromThunk, githubApi} from 'src/redux/api/githubApi';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

import {getThreadCache} from './threadCache';
import {updateInboxRow} from './updateInboxRow';

type ThreadRequest = {subject: SubjectRef; landing?: Landing};

/** The cached value of a thread that a screen shows. */
type ThreadEntry = {
  thread: Thread;
  /** Edits since the latest load began. Its response may predate them. */
  edits: ThreadEdit[];
  /** Writes that the next load may not show yet, since GitHub's reads can lag. */
  recentWrites: ThreadEdit[];
  /** The comment that the user added last. */
  addedId?: string;
  /** GitHub has just sent it, so it is neither an offline copy nor a first page. */
  isFetched?: boolean;
};

/** How long to wait for GitHub before showing an outdated offline copy. */
const OUTDATED_COPY_DELAY_MS = 1500;

const threadApi = githubApi.injectEndpoints({
  endpoints: build => ({
    thread: build.query<ThreadEntry, ThreadRequest>({
      query: fromThunk(loadThread),
      serializeQueryArgs: ({queryArgs}) => subjectKey(queryArgs.subject),
      providesTags: ['Thread'],
      // Threads are large, and the offline cache has them.
      keepUnusedDataFor: 0,
    }),
  }),
});

const endpoint = threadApi.endpoints.thread;

/** Reads the state of a thread that `openThread` has subscribed to. */
export const useThreadState = endpoint.useQueryState;

// Rows select their thread at every action, and making a selector is slow.
const selectorOf = weakMapMemoize((subject: SubjectRef) =>
  endpoint.select({subject}),
);

/** A thread of a renamed repository is cached under the name that led to it. */
function findQuery(
  state: AccountState,
  subject: SubjectRef,
): ReturnType<ReturnType<typeof endpoint.select>> | undefined {
  const exact = selectorOf(subject)(state);
  if (!exact.isUninitialized) return exact;
  const key = subjectKey(subject);
  return threadApi.util
    .selectCachedArgsForQuery(state, 'thread')
    .map(request => selectorOf(request.subject)(state))
    .find(({data}) => data && subjectKey(data.thread) === key);
}

/** Null unless a screen shows the thread. */
export function selectThread(
  state: AccountState,
  subject: SubjectRef,
): Thread | null {
  return findQuery(state, subject)?.data?.thread ?? null;
}

const stableLastRead = lruMemoize(
  (lastReadAt: number | null, lastHead: LastRead['lastHead']): LastRead => ({
    lastReadAt,
    lastHead,
  }),
  {maxSize: 8},
);

/** How far an open thread had been read before it was opened. */
export function selectLastRead(
  state: AccountState,
  subject: SubjectRef,
): LastRead {
  const {originalArgs, data} = findQuery(state, subject) ?? {};
  const landing = originalArgs?.landing ?? {};
  const lastReadAt = data ? readUpTo(data.thread, landing) : null;
  return stableLastRead(lastReadAt, landing.lastHead);
}

/** The key under which a thread was opened, and so is stored for offline use. */
export function selectCacheKey(
  state: AccountState,
  subject: SubjectRef,
): string {
  return subjectKey(
    findQuery(state, subject)?.originalArgs?.subject ?? subject,
  );
}

/** Replaces an open thread's cached value, and leaves its request as it is. */
export function updateThreadEntry(
  subject: SubjectRef,
  update: (entry: ThreadEntry | undefined) => ThreadEntry | undefined,
): AccountThunk {
  return (dispatch, getState) => {
    const {originalArgs: arg, data} = findQuery(getState(), subject) ?? {};
    const value = arg && update(data);
    if (!value || value === data) return;
    // Not `updateQueryData`, which clones the thread and so redraws every row.
    dispatch(
      threadApi.util.upsertQueryEntries(
        [{endpointName: 'thread', arg, value}],
        {keepRequestState: true},
      ),
    );
  };
}

/**
 * Reuses each part of `known` that has not changed, so that its rows are not
 * drawn again. A stored copy has lost its undefined fields, so both must.
 */
function withKnownParts(thread: Thread, known: Thread | null): Thread {
  return copyWithStructuralSharing(known, JSON.parse(JSON.stringify(thread)));
}

/** Fetches a thread. Until it arrives, the offline copy or first page shows. */
function loadThread(
  {subject, landing = {}}: ThreadRequest,
  signal: AbortSignal,
): AccountThunk<Promise<ThreadEntry>> {
  return async (dispatch, getState, {github, storage, app}) => {
    const key = subjectKey(subject);
    const cache = getThreadCache(storage.cache);
    function preview(thread: Thread | null): void {
      if (!thread || signal.aborted) return;
      const initial = {thread, edits: [], recentWrites: []};
      dispatch(updateThreadEntry(subject, entry => entry ?? initial));
    }

    dispatch(
      updateThreadEntry(
        subject,
        entry =>
          entry && {...entry, edits: entry.recentWrites, recentWrites: []},
      ),
    );
    const isOnline = (): boolean => app.getState().device.isOnline;
    const wasOnline = isOnline();
    const shown = selectThread(getState(), subject);
    const copy = shown ? null : await cache.read(key);
    if (copy) {
      const isUsable =
        isCurrent(copy, landing) && includesLanding(copy, landing);
      if (isUsable || !wasOnline) preview(copy);
      void cache.markOpened(key);
    }

    const known = shown ?? copy;
    // A thread that opens lower down must wait for the page with that item.
    function previewFirstPage(first: Thread): void {
      if (!known && opensAtTop(first, landing)) preview(first);
    }
    const timer = setTimeout(() => preview(copy), OUTDATED_COPY_DELAY_MS);
    try {
      const fetched = await fetchThread(github, subject, {
        ...landing,
        known: known ?? undefined,
        onFirstPage: previewFirstPage,
      });
      const {
        edits = [],
        recentWrites = [],
        addedId,
      } = findQuery(getState(), subject)?.data ?? {};
      const thread = withKnownParts(edits.reduce(applyEdit, fetched), known);
      if (!signal.aborted) {
        if (thread !== copy) void cache.update(key, 'opened', () => thread);
        dispatch(updateInboxRow(thread));
      }
      return {thread, edits: [], recentWrites, addedId, isFetched: true};
    } catch (error) {
      preview(copy);
      // The refetch on reconnecting skips a query that is still under way.
      if (!wasOnline && isOnline() && !signal.aborted) {
        return await dispatch(loadThread({subject, landing}, signal));
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}

/**
 * Fetches an open thread with a new request, after any that is under way.
 * Resolves to null if that fails.
 */
export function refreshThread(
  subject: SubjectRef,
  landing?: Landing,
): AccountThunk<Promise<Thread | null>> {
  return async (dispatch, getState) => {
    const opened = findQuery(getState(), subject)?.originalArgs;
    if (!opened) return null;
    await dispatch(threadApi.util.getRunningQueryThunk('thread', opened));
    if (!findQuery(getState(), subject)) return null;
    const {data, isError} = await dispatch(
      endpoint.initiate(
        {...opened, landing: landing ?? opened.landing},
        {subscribe: false, forceRefetch: true},
      ),
    );
    return isError ? null : (data?.thread ?? null);
  };
}

/** Loads a thread, and subscribes to it until the returned function is called. */
export function openThread(
  ref: SubjectRef,
  landing: Landing,
): AccountThunk<() => void> {
  return (dispatch, getState) => {
    const request = {subject: refOf(ref), landing};
    const {isLoading} = selectorOf(request.subject)(getState());
    const {unsubscribe} = dispatch(
      endpoint.initiate(request, {forceRefetch: true}),
    );
    // The request under way is another screen's, and may lack this landing.
    if (isLoading) void dispatch(refreshThread(ref, landing));
    return unsubscribe;
  };
}
