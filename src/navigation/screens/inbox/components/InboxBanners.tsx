import {type ReactElement, useEffect, useState} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {FAILURES, type Failure, rateLimited} from 'src/domain/failure';
import {INBOX_LIMITS} from 'src/domain/inbox/notification';
import {counted} from 'src/domain/wording';
import {StorageBanners} from 'src/navigation/components/StorageBanners';
import {selectQueuedCount} from 'src/redux/inbox/selectors';
import {
  useAccountSelector,
  useIsOnline,
  useSession,
} from 'src/redux/store/hooks';

function useRateLimit(): Failure | null {
  const until = useAccountSelector(({connection: {blockedUntil}}) =>
    Math.max(blockedUntil.core, blockedUntil.graphql),
  );
  const [checkedAt, setCheckedAt] = useState(Date.now);
  useEffect(() => {
    if (until <= checkedAt) return;
    const timer = setTimeout(() => setCheckedAt(until), until - Date.now());
    return () => clearTimeout(timer);
  }, [until, checkedAt]);
  return until > checkedAt ? rateLimited(until) : null;
}

/** One banner for whatever stands between the inbox and the host. */
function ConnectionBanner(): ReactElement | null {
  const {inbox} = useSession();
  const isOnline = useIsOnline();
  const limit = useRateLimit();
  const isReachable = useAccountSelector(state => state.connection.isReachable);
  // With no list to stand over, a failure fills the screen instead.
  const failure = useAccountSelector(({inbox}) =>
    inbox.hasLoaded ? inbox.failure : null,
  );
  const queued = useAccountSelector(selectQueuedCount);
  const retry = {label: 'Retry', onPress: () => void inbox.refresh()};
  const waiting = (when: string): string =>
    queued ? ` ${counted(queued, 'change')} will be sent ${when}.` : '';

  if (!isOnline || !isReachable) {
    const isPortal =
      isOnline && failure?.message === FAILURES.intercepted.message;
    const cause = isPortal ? failure.message : 'You are offline.';
    return (
      <Banner
        testID="offline-banner"
        message={cause + waiting('when you reconnect')}
        action={isOnline ? retry : undefined}
      />
    );
  }
  if (limit)
    return (
      <Banner
        message={`${limit.message}${queued ? '.' : ''}${waiting('then')}`}
      />
    );
  if (!failure || failure.kind === 'rateLimit') return null;
  return <Banner message={failure.message} action={retry} />;
}

export function InboxBanners(): ReactElement {
  const {isDemo} = useSession().account().host;
  const isPastLimit = useAccountSelector(state => state.inbox.isPastLimit);
  const needsSso = useAccountSelector(state => state.inbox.needsSso);
  return (
    <>
      <ConnectionBanner />
      <StorageBanners />
      {isPastLimit && (
        <Banner
          message={`Showing the newest ${INBOX_LIMITS.listed} notifications. Older ones follow as you clear these.`}
        />
      )}
      {needsSso && (
        <Banner message="Some organisations are missing until you authorise single sign-on (SSO) for them on GitHub." />
      )}
      {isDemo && (
        <Banner message="Demo account. All of its content is invented." />
      )}
    </>
  );
}
