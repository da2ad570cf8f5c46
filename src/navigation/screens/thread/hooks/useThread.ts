import {useCallback, useEffect, useMemo} from 'react';

import {type Failure, toFailure} from 'src/domain/failure';
import {type SubjectRef, refOf} from 'src/domain/subject';
import {isCurrent} from 'src/domain/thread/landing';
import type {Thread} from 'src/domain/thread/types';
import type {Routes} from 'src/navigation/routes';
import {markOpened} from 'src/redux/inbox/actions';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {
  openThread,
  refreshThread,
  useThreadState,
} from 'src/redux/thread/threadApi';

export type ShownThread = {
  subject: SubjectRef;
  thread: Thread | null;
  failure: Failure | null;
  /** What shows is older than the notification that led here. */
  isOutdated: boolean;
  addedId: string | null;
  refresh(): Promise<unknown>;
};

/** Loads a route's thread, and marks its notification once it has been shown. */
export function useThread(params: Routes['Thread']): ShownThread {
  const {origin, anchor} = params;
  const dispatch = useAccountDispatch();
  const subject = useMemo(() => refOf(params), [params]);
  const landing = useMemo(() => ({...origin, anchor}), [origin, anchor]);
  const {currentData, error, isFetching} = useThreadState({subject});
  const {thread = null, addedId = null} = currentData ?? {};
  const failure = error && !isFetching ? toFailure(error) : null;
  const refresh = useCallback(
    () => dispatch(refreshThread(subject, landing)),
    [dispatch, subject, landing],
  );
  useEffect(
    () => dispatch(openThread(subject, landing)),
    [dispatch, subject, landing],
  );

  const isSeen = !!thread && isCurrent(thread, landing);
  useEffect(() => {
    if (isSeen && origin) dispatch(markOpened(origin));
  }, [dispatch, isSeen, origin]);

  // A first page has a `currentAsOf` of 0, and is incomplete but not outdated.
  const isOutdated =
    !!thread?.currentAsOf && thread.currentAsOf < (origin?.updatedAt ?? 0);
  return {subject, thread, failure, isOutdated, addedId, refresh};
}
