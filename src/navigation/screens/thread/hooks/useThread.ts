import {useCallback, useEffect, useMemo, useRef} from 'react';

import type {Failure} from 'src/domain/failure';
import type {SubjectRef} from 'src/domain/subject';
import {isCurrent} from 'src/domain/thread/landing';
import type {Thread} from 'src/domain/thread/types';
import type {Routes} from 'src/navigation/routes';
import {markOpened} from 'src/redux/inbox/actions';
import {
  useAccountDispatch,
  useAccountSelector,
  useIsOnline,
} from 'src/redux/store/hooks';
import {openThread, refreshThread} from 'src/redux/thread/loading';
import {threadKey} from 'src/redux/thread/threadApi';

export type ShownThread = {
  subject: SubjectRef;
  thread: Thread | null;
  failure: Failure | null;
  /** What shows is older than the notification that led here. */
  isOutdated: boolean;
  addedId: string | null;
  refresh(): Promise<void>;
};

/** Loads a route's thread, and marks its notification once it has been shown. */
export function useThread(params: Routes['Thread']): ShownThread {
  const {repo, number, origin, anchor} = params;
  const dispatch = useAccountDispatch();
  const subject = useMemo(() => ({repo, number}), [repo, number]);
  const landing = useMemo(() => ({...origin, anchor}), [origin, anchor]);
  const open = useAccountSelector(state => state.threads[threadKey(subject)]);
  const {thread = null, failure = null, addedId = null} = open ?? {};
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

  const isOnline = useIsOnline();
  const wasOnline = useRef(isOnline);
  useEffect(() => {
    if (isOnline && !wasOnline.current) void refresh();
    wasOnline.current = isOnline;
  }, [isOnline, refresh]);

  // A first page is dated 0: it is not old, only not yet whole.
  const isOutdated =
    !!thread?.currentAsOf && thread.currentAsOf < (origin?.updatedAt ?? 0);
  return {subject, thread, failure, isOutdated, addedId, refresh};
}
