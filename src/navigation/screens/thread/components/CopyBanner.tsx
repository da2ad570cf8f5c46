import type {ReactElement} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {useIsOnline} from 'src/redux/hooks';

import type {ShownThread} from '../hooks/useThread';

const BEHIND = 'This saved copy lacks the latest activity, which stays unread.';

/** Says so when what shows may not be what GitHub holds. */
export function CopyBanner({
  failure,
  isBehind,
  refresh,
}: ShownThread): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) {
    const copy = isBehind ? BEHIND : 'This is a saved copy.';
    return (
      <Banner testID="thread-banner" message={`You are offline. ${copy}`} />
    );
  }
  if (!failure && !isBehind) return null;
  const why = failure?.message.replace(/\.?$/, '.') ?? 'Updating…';
  return (
    <Banner
      testID="thread-banner"
      message={`${why} ${isBehind ? BEHIND : 'This may be out of date.'}`}
      action={failure ? {label: 'Retry', onPress: refresh} : undefined}
    />
  );
}
