import type {ReactElement} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {openOutside} from 'src/device/browser';
import type {ShownThread} from 'src/navigation/screens/thread/hooks/useThread';
import {useIsOnline} from 'src/redux/store/hooks';

const OUTDATED =
  'This saved copy lacks the latest activity, which stays unread.';
const INCOMPLETE =
  'This saved copy lacks some of what is unread, so the thread stays unread.';
const PARTIAL_RESPONSE = {
  failed: 'GitHub failed to send part of this conversation.',
  withheld: 'GitHub left out part of this conversation.',
};

/** Says so when what shows may not be what GitHub holds. */
export function ThreadBanner({
  thread,
  failure,
  isOutdated,
  isIncomplete,
  refresh,
}: ShownThread): ReactElement | null {
  const isOnline = useIsOnline();
  const missing = thread?.missing;
  const partialResponse = missing ? PARTIAL_RESPONSE[missing] : '';
  const lack = isOutdated ? OUTDATED : isIncomplete && INCOMPLETE;
  if (!isOnline) {
    const copy = lack || 'This is a saved copy.';
    return (
      <Banner
        testID="thread-banner"
        message={`You are offline. ${copy} ${partialResponse}`.trim()}
      />
    );
  }
  if (!failure && !isOutdated) {
    if (!missing) return null;
    const action =
      missing === 'failed'
        ? {label: 'Retry', onPress: refresh}
        : {label: 'Open on GitHub', onPress: () => openOutside(thread.url)};
    return (
      <Banner
        testID="thread-banner"
        message={partialResponse}
        action={action}
      />
    );
  }
  const why = failure?.message.replace(/\.?$/, '.') ?? 'Updating…';
  return (
    <Banner
      testID="thread-banner"
      message={`${why} ${lack || 'This may be out of date.'}`}
      action={failure ? {label: 'Retry', onPress: refresh} : undefined}
    />
  );
}
