import {type ReactElement, memo, useState} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {type Failure, mayHaveLanded} from 'src/domain/failure';
import {useOpenLink} from 'src/hooks/useOpenLink';
import {selectIsStorageFull} from 'src/redux/persistence/storageStatusSlice';
import {useAppSelector, useIsOnline} from 'src/redux/store/hooks';

type Props = {
  isOverflowing: boolean;
  failure: Failure | null;
  onRetry?: () => void;
};

/** One at a time, since the keyboard leaves little room. */
export const Notices = memo(function Notices({
  isOverflowing,
  failure,
  onRetry,
}: Props): ReactElement | null {
  const isOnline = useIsOnline();
  const isStorageFull = useAppSelector(selectIsStorageFull);
  const openLink = useOpenLink();
  const [wasOffline, setWasOffline] = useState(false);
  if (!isOnline && !wasOffline) setWasOffline(true);
  if (isOverflowing) {
    return (
      <Banner message="That is more text than a draft can hold, so it was not added." />
    );
  }
  if (isStorageFull && !failure) {
    return <Banner message="Storage is full, so your draft may not be kept." />;
  }
  if (!isOnline) {
    return (
      <Banner message="You are offline. Your draft is kept under Drafts until you send it yourself." />
    );
  }
  if (!failure) {
    return wasOffline && onRetry ? (
      <Banner message="Back online. Your draft has not been sent yet." />
    ) : null;
  }
  const {message, helpUrl} = failure;
  const retry =
    mayHaveLanded(failure) && onRetry
      ? {label: 'Retry', onPress: onRetry}
      : undefined;
  const help = helpUrl && {
    label: 'Open GitHub',
    onPress: () => openLink(helpUrl),
  };
  return <Banner message={message} action={help || retry} />;
});
