import type {ReactElement} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {type Failure, toFailure} from 'src/domain/failure';
import {useIsOnline} from 'src/redux/store/hooks';

/** The part of an RTK Query hook's result that says how the request went. */
export type QueryStatus = {
  isError: boolean;
  error?: unknown;
  refetch: () => unknown;
};

const OFFLINE: Failure = {
  kind: 'unreachable',
  message: 'You are offline. This will load when you reconnect.',
};

/** Shown in place of a query's data while it is loading, offline or failed. */
export function QueryState({
  query,
  pageUrl,
}: {
  query: QueryStatus;
  pageUrl?: string;
}): ReactElement {
  const isOnline = useIsOnline();
  if (!query.isError) return <Spinner />;
  const failure = isOnline ? toFailure(query.error) : OFFLINE;
  return (
    <FailureState failure={failure} onRetry={query.refetch} pageUrl={pageUrl} />
  );
}

/** Shown above data that could not be refreshed. */
export function StaleBanner({
  query,
}: {
  query: QueryStatus;
}): ReactElement | null {
  if (!useIsOnline()) {
    return <Banner message="You are offline. This may be out of date." />;
  }
  return query.isError ? (
    <RetryBanner error={query.error} onRetry={query.refetch} />
  ) : null;
}

export function RetryBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <Banner
      message={toFailure(error).message}
      action={{label: 'Retry', onPress: () => void onRetry()}}
    />
  );
}
