import type {ReactElement} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {openOutside} from 'src/device/browser';
import {useIsOnline} from 'src/redux/store/hooks';

import type {ShownThread} from '../hooks/useThread';

const BEHIND = 'This saved copy lacks the latest activity, which stays unread.';
const MISSING = {
  failed: 'GitHub failed to send part of this conversation.',
  withheld: 'GitHub left out part of this conversation.',
};

/** Says so when what shows may not be what GitHub holds. */
export function CopyBanner({
  thread,
  failure,
  isBehind,
  refresh,
}: ShownThread): ReactElement | null {
  const isOnline = useIsOnline();
  const missing = thread?.missing;
  const holes = missing ? MISSING[missing] : '';
  if (!isOnline) {
    const copy = isBehind ? BEHIND : 'This is a saved copy.';
    return (
      <Banner
        testID="thread-banner"
        message={`You are offline. ${copy} ${holes}`.trim()}
      />
    );
  }
  if (!failure && !isBehind) {
    if (!missing) return null;
    const action =
      missing === 'failed'
        ? {label: 'Retry', onPress: refresh}
        : {label: 'Open on GitHub', onPress: () => openOutside(thread.url)};
    return <Banner testID="thread-banner" message={holes} action={action} />;
  }
  const why = failure?.message.replace(/\.?$/, '.') ?? 'Updating…';
  return (
    <Banner
      testID="thread-banner"
      message={`${why} ${isBehind ? BEHIND : 'This may be out of date.'}`}
      action={failure ? {label: 'Retry', onPress: refresh} : undefined}
    />
  );
}
