import {type ReactElement} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {INBOX_LIMITS} from 'src/domain/inbox/notification';
import {StorageBanners} from 'src/navigation/components/StorageBanners';
import {useAccountSelector, useSession} from 'src/redux/store/hooks';

import {OAuthNotice} from './OAuthNotice';
import {SyncBanner} from './SyncBanner';

export function InboxBanners(): ReactElement {
  const {isDemo} = useSession().account().host;
  const isPastLimit = useAccountSelector(state => state.inbox.isPastLimit);
  const needsSso = useAccountSelector(state => state.inbox.needsSso);
  return (
    <>
      <SyncBanner />
      <OAuthNotice />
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
