import {type ReactElement, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Field} from 'src/components/inputs/Field';
import {useDismissKey} from 'src/components/layout/useDismissKey';
import {openOutside} from 'src/device/browser';
import {config} from 'src/device/config';
import {toFailure} from 'src/domain/failure';
import {newTokenUrl} from 'src/domain/token';
import {useCompleteSignIn} from 'src/navigation/screens/signIn/hooks/useCompleteSignIn';
import {tokenGrant} from 'src/redux/accounts/tokenGrant';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {SignInPage} from './SignInPage';

export function TokenStep({onCancel}: {onCancel: () => void}): ReactElement {
  const styles = useStyles();
  const completeSignIn = useCompleteSignIn();
  const [pasted, setPasted] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);
  useDismissKey(onCancel);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function submit(): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    setError(null);
    try {
      const grant = await tokenGrant(config.host, pasted);
      if (isShown.current) await completeSignIn(grant);
    } catch (thrown) {
      setError(toFailure(thrown).message);
    }
    setBusy(false);
  }

  function edit(text: string): void {
    setPasted(text);
    setError(null);
  }

  return (
    <SignInPage
      title="Paste a classic token."
      subtitle="It stays on this device, and goes only to GitHub."
      buttons={
        <>
          <Button label="Continue" busy={isBusy} onPress={submit} />
          <Button kind="outline" label="Cancel" onPress={onCancel} />
        </>
      }>
      <View style={styles.card}>
        <Field
          label="Token"
          placeholder="ghp_…"
          value={pasted}
          error={error}
          onChangeText={edit}
          onSubmitEditing={submit}
          returnKeyType="go"
          secureTextEntry
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button
          compact
          kind="link"
          label="Create one on GitHub"
          onPress={() => openOutside(newTokenUrl(config.host))}
        />
      </View>
    </SignInPage>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 4,
    padding: GUTTER,
    paddingBottom: 4,
    borderRadius: 15,
    backgroundColor: colors.card,
  },
}));
