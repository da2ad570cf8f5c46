import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {AlertText} from 'src/components/indicators/AlertText';
import {config} from 'src/device/config';
import type {Account} from 'src/domain/account';
import {AccountList} from 'src/navigation/components/AccountList';
import {BackButton} from 'src/navigation/stack';
import {selectActiveAccount} from 'src/redux/accounts/accountsSlice';
import {useAppSelector} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {Note, SignInPage} from './SignInPage';
import {WelcomePicture} from './WelcomePicture';

function greeting(active?: Account): {title: string; subtitle: string} {
  if (!active) {
    return {
      title: 'Take your GitHub inbox to zero.',
      subtitle: 'Swipe away the noise, and answer what matters.',
    };
  }
  if (active.isSignedOut) {
    return {
      title: `${active.login} was signed out.`,
      subtitle:
        'Its queued changes, drafts and bookmarks wait here until it is back.',
    };
  }
  return {
    title: 'Add another account.',
    subtitle: 'GitHub approves whichever account your browser is using.',
  };
}

type Props = {
  isStarting: boolean;
  error?: string;
  onSignIn: () => void;
  onUseToken: () => void;
};

export function WelcomeStep({
  isStarting,
  error,
  onSignIn,
  onUseToken,
}: Props): ReactElement {
  const styles = useStyles();
  const active = useAppSelector(selectActiveAccount);
  const hasBackend = config.backendUrl !== null;
  return (
    <SignInPage
      {...greeting(active)}
      corner={active && !active.isSignedOut && <BackButton />}
      buttons={
        <>
          {!!error && (
            <View style={[styles.card, styles.error]}>
              <AlertText variant="label" color="danger">
                {error}
              </AlertText>
            </View>
          )}
          {hasBackend && !config.clientId && !error && (
            <Note>
              Signing in opens a demo with invented content. A token opens your
              own inbox.
            </Note>
          )}
          {hasBackend && (
            <Button label="Sign in" busy={isStarting} onPress={onSignIn} />
          )}
          <Button
            kind={hasBackend ? 'outline' : 'filled'}
            label="Use a token"
            onPress={onUseToken}
          />
        </>
      }>
      {active?.isSignedOut ? (
        <View style={styles.card}>
          <AccountList />
        </View>
      ) : (
        <WelcomePicture />
      )}
    </SignInPage>
  );
}

const useStyles = themedStyles(colors => ({
  card: {borderRadius: 15, overflow: 'hidden', backgroundColor: colors.card},
  error: {padding: GUTTER},
}));
