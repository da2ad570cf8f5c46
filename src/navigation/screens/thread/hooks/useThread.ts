import {useCallback, useEffect, useMemo, useState} from 'react';

import {type Failure, toFailure} from 'src/domain/failure';
import {type SubjectRef, refOf, subjectKey} from 'src/domain/subject';
import {
  type Landing,
  includesAllUnread,
  isCurrent,
} from 'src/domain/thread/landing';
import type {Thread} from 'src/domain/thread/types';
import {visitOf} from 'src/domain/thread/visits';
import type {Routes} from 'src/navigation/routes';
import {markOpened} from 'src/redux/inbox/actions';
import {selectRowAbout} from 'src/redux/inbox/historySelectors';
import {useAccountDispatch, useSession} from 'src/redux/store/hooks';
import {findLastRead} from 'src/redux/thread/lastRead';
import {
  openThread,
  refreshThread,
  useThreadState,
} from 'src/redux/thread/threadApi';
import {threadVisited} from 'src/redux/thread/visitsSlice';

export type ShownThread = {
  subject: SubjectRef;
  thread: Thread | null;
  /** A new object each time that a link leads to this screen. */
  landing: Landing;
  failure: Failure | null;
  /** What shows is older than the notification that led here. */
  isOutdated: boolean;
  /** What shows is an offline copy that lacks some of the unread part. */
  isIncomplete: boolean;
  addedId: string | null;
  refresh(): Promise<unknown>;
};

/** Loads a route's thread, and marks its notification once it has been shown. */
export function useThread(
  params: Routes['Thread'],
  tab: Routes['Thread']['tab'],
): ShownThread {
  const {origin} = params;
  const dispatch = useAccountDispatch();
  const {store} = useSession();
  const [subject] = useState(() => refOf(params));
  // Read once, since this visit is about to replace it.
  const [lastRead] = useState(() => {
    const state = store.getState();
    return findLastRead(
      state,
      subject,
      origin ?? selectRowAbout(state, subject),
    );
  });
  const landing = useMemo(
    (): Landing => ({
      ...lastRead,
      updatedAt: params.origin?.updatedAt,
      anchor: params.anchor,
    }),
    [lastRead, params],
  );
  const {thread, addedId, isIncomplete, error} = useThreadState(
    {subject},
    {
      // A request that finds nothing new changes none of these.
      selectFromResult({currentData: entry, error, isFetching}) {
        return {
          thread: entry?.thread ?? null,
          addedId: entry?.addedId ?? null,
          isIncomplete:
            !!entry?.thread.currentAsOf &&
            !entry.isFetched &&
            !includesAllUnread(entry.thread, landing),
          error: isFetching ? undefined : error,
        };
      },
    },
  );
  const failure = error ? toFailure(error) : null;
  const refresh = useCallback(
    () => dispatch(refreshThread(subject, landing)),
    [dispatch, subject, landing],
  );
  useEffect(
    () => dispatch(openThread(subject, landing)),
    [dispatch, subject, landing],
  );

  // A first page has a `currentAsOf` of 0, and more of it is on its way.
  const isWhole = !!thread?.currentAsOf;
  const isOutdated = isWhole && thread.currentAsOf < (origin?.updatedAt ?? 0);

  const isSeen = isWhole && isCurrent(thread, landing) && !isIncomplete;
  useEffect(() => {
    if (isSeen && origin) dispatch(markOpened(origin));
  }, [dispatch, isSeen, origin]);
  useEffect(() => {
    // What arrives behind the Files tab is still new at the next visit.
    if (!isSeen || tab === 'files') return;
    dispatch(threadVisited({key: subjectKey(subject), ...visitOf(thread)}));
  }, [dispatch, isSeen, subject, tab, thread]);

  return {
    subject,
    thread,
    landing,
    failure,
    isOutdated,
    isIncomplete: isIncomplete && !!origin,
    addedId,
    refresh,
  };
}
