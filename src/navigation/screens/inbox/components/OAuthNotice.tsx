import type {ReactElement} from 'react';

import {Banner} from 'src/components/indicators/Banner';
import {openOutside} from 'src/device/browser';
import {config} from 'src/device/config';
import {revokeUrlOf} from 'src/domain/account';
import {oauthNoticeChanged} from 'src/redux/accounts/accountsSlice';
import {useAppSelector, useSession} from 'src/redux/store/hooks';

/** Nothing in GitHub's replies tells that an organisation hides rows from an app. */
export function OAuthNotice(): ReactElement | null {
  const {app, account} = useSession();
  const isDue = useAppSelector(
    state => state.accounts.oauthNoticeId === account().id,
  );
  if (!isDue) return null;
  // The page that revokes the app is also where organisations are granted.
  const open = (): void =>
    void openOutside(revokeUrlOf(account(), config.clientId));
  return (
    <Banner
      message="Organisations may hide their notifications from this app until you grant it access on GitHub."
      action={{label: 'Grant access', onPress: open}}
      onDismiss={() => app.dispatch(oauthNoticeChanged(undefined))}
    />
  );
}
