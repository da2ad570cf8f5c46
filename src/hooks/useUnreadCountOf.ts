import {useEffect, useSyncExternalStore} from 'react';

import {timeLeft} from 'src/domain/inbox/timing';
import {selectUnreadCount} from 'src/redux/inbox/selectors';
import {useRuntime} from 'src/redux/store/hooks';

const NO_SUBSCRIPTION = (): (() => void) => () => {};

/** Any account's unread count, polled for if it is old. Null while unknown. */
export function useUnreadCountOf(accountId: string): number | null {
  const session = useRuntime()
    .allSessions()
    .find(({account}) => account().id === accountId);
  useEffect(() => {
    void session?.persistence.loaded.then(() => {
      const {polling, presence} = session.store.getState();
      const isDue = !timeLeft(polling.poll.delay, Date.now());
      if (isDue && !presence.isOnScreen) void session.inbox.checkOnce();
    });
  }, [session]);
  return useSyncExternalStore(
    session?.store.subscribe ?? NO_SUBSCRIPTION,
    () => {
      const state = session?.store.getState();
      return state?.inbox.hasLoaded ? selectUnreadCount(state) : null;
    },
  );
}
