import type {ReactElement} from 'react';

import {Button} from 'src/components/buttons/Button';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {openOutside} from 'src/device/browser';
import {FAILURES} from 'src/domain/failure';
import {FILTERS} from 'src/domain/inbox/filters';
import {
  selectIsArriving,
  selectListFailure,
  selectUnreadCount,
} from 'src/redux/inbox/selectors';
import {filterChosen} from 'src/redux/inbox/viewSlice';
import {
  useAccountDispatch,
  useAccountSelector,
  useIsOnline,
  useSession,
} from 'src/redux/store/hooks';

import {InboxZeroPicture} from './InboxZeroPicture';

const NEVER_USED =
  'This account has had no notifications here. They arrive only when "On GitHub" (web notifications) is ticked in your notification settings. An organisation that restricts apps hides its private ones until an owner approves this app, or you use a token.';

export function EmptyInbox(): ReactElement {
  const dispatch = useAccountDispatch();
  const {inbox, github} = useSession();
  const isOnline = useIsOnline();
  const {hasLoaded, hasHadAny, isComplete} = useAccountSelector(
    state => state.inbox,
  );
  const failure = useAccountSelector(selectListFailure);
  const isArriving = useAccountSelector(selectIsArriving);
  const filter = useAccountSelector(state => state.inboxView.filter);
  const unread = useAccountSelector(selectUnreadCount);

  if (!hasLoaded) {
    const cause = failure ?? (isOnline ? null : FAILURES.unreachable);
    return cause ? (
      <FailureState failure={cause} onRetry={inbox.refresh} />
    ) : (
      <Spinner />
    );
  }
  if (unread) {
    return (
      <EmptyState
        picture="checkmark-done"
        title={`Nothing under ${FILTERS[filter].name}`}>
        <Button
          compact
          label={`Show the other ${unread}`}
          onPress={() => dispatch(filterChosen('all'))}
        />
      </EmptyState>
    );
  }
  if (isArriving) return <Spinner />;
  if (!isComplete) {
    return (
      <EmptyState
        picture="cloud-offline-outline"
        title="More to load"
        subtitle="You have cleared all that has loaded. GitHub has more unread notifications."
      />
    );
  }
  const isNew = hasHadAny === false;
  return (
    <EmptyState
      picture={<InboxZeroPicture />}
      title="Inbox zero"
      subtitle={isNew ? NEVER_USED : 'You are all caught up.'}>
      {isNew && (
        <Button
          compact
          kind="outline"
          label="Open notification settings"
          onPress={() =>
            void openOutside(`${github.host.webUrl}/settings/notifications`)
          }
        />
      )}
    </EmptyState>
  );
}
