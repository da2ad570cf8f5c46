import {type ReactElement, useEffect, useState} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {FAILURES, type Failure, rateLimited} from 'src/domain/failure';
import {counted} from 'src/domain/wording';
import {selectBlockedUntil} from 'src/redux/connection/connectionSlice';
import {selectDetailsFailure} from 'src/redux/inbox/details/selectors';
import {
  selectQueuedCount,
  selectSendingFailure,
} from 'src/redux/inbox/queue/selectors';
import {selectIsArriving, selectListFailure} from 'src/redux/inbox/selectors';
import {
  useAccountSelector,
  useIsOnline,
  useSession,
} from 'src/redux/store/hooks';

function useRateLimit(): Failure | null {
  const until = useAccountSelector(state =>
    Math.max(
      selectBlockedUntil(state, 'core', Date.now()),
      selectBlockedUntil(state, 'graphql', Date.now()),
    ),
  );
  const [checkedAt, setCheckedAt] = useState(Date.now);
  useEffect(() => {
    if (until <= checkedAt) return;
    const timer = setTimeout(() => setCheckedAt(until), until - Date.now());
    return () => clearTimeout(timer);
  }, [until, checkedAt]);
  return until > checkedAt ? rateLimited(until) : null;
}

const INCOMPLETE = 'The list is incomplete.';
const NO_DETAILS =
  'The details of some rows could not be loaded, so the filters may be missing rows.';

/** One banner for whatever stands between the inbox and GitHub. */
export function SyncBanner(): ReactElement | null {
  const {inbox} = useSession();
  const isOnline = useIsOnline();
  const limit = useRateLimit();
  const isReachable = useAccountSelector(state => state.connection.isReachable);
  // With no list to stand over, a failure fills the screen instead.
  const listFailure = useAccountSelector(state =>
    state.inbox.hasLoaded ? selectListFailure(state) : null,
  );
  const isIncomplete = useAccountSelector(
    state =>
      state.inbox.hasLoaded &&
      !state.inbox.isComplete &&
      !selectIsArriving(state),
  );
  const sendingFailure = useAccountSelector(selectSendingFailure);
  const detailsFailure = useAccountSelector(selectDetailsFailure);
  const queued = useAccountSelector(selectQueuedCount);

  const changes = counted(queued, 'change');
  const retry = {label: 'Retry', onPress: () => void inbox.checkOnce()};
  const refresh = {label: 'Retry', onPress: () => void inbox.refresh()};
  const say = (...sentences: (string | false | 0)[]): string =>
    [...sentences, isIncomplete && INCOMPLETE].filter(Boolean).join(' ');

  if (!isOnline || !isReachable) {
    const isPortal =
      isOnline && listFailure?.message === FAILURES.intercepted.message;
    const cause = isPortal ? listFailure.message : 'You are offline.';
    return (
      <Banner
        testID="offline-banner"
        message={say(
          cause,
          queued && `${changes} will be sent when you reconnect.`,
        )}
        action={isOnline ? retry : undefined}
      />
    );
  }
  if (limit) {
    const message =
      queued || isIncomplete
        ? say(`${limit.message}.`, queued && `${changes} will be sent then.`)
        : limit.message;
    return <Banner message={message} />;
  }
  if (sendingFailure && sendingFailure.kind !== 'rateLimit') {
    const cause =
      sendingFailure.kind === 'server'
        ? 'GitHub is having trouble.'
        : sendingFailure.message;
    return (
      <Banner
        message={say(cause, `${changes} will be retried.`)}
        action={retry}
      />
    );
  }
  if (listFailure && listFailure.kind !== 'rateLimit') {
    return <Banner message={say(listFailure.message)} action={retry} />;
  }
  if (isIncomplete) return <Banner message={INCOMPLETE} action={refresh} />;
  return detailsFailure && <Banner message={NO_DETAILS} action={refresh} />;
}
