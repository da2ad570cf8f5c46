import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/labels/Text';
import {useDismissKey} from 'src/components/layout/useDismissKey';
import {useToast} from 'src/contexts/ToastHost';
import {openOutside} from 'src/device/browser';
import {copyText} from 'src/device/clipboard';
import type {DeviceReply} from 'src/domain/backendContract';
import {counted} from 'src/domain/wording';
import {componentText} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {Note, SignInPage} from './SignInPage';

type Props = {
  code: DeviceReply;
  isBackendReachable: boolean;
  onCancel: () => void;
};

export function CodeStep({
  code,
  isBackendReachable,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  const toast = useToast();
  const [isCopied, setCopied] = useState(false);
  const {userCode, verificationUrl, expiresIn, isDemo} = code;
  useDismissKey(onCancel);

  async function copy(): Promise<void> {
    if (await copyText(userCode)) setCopied(true);
    else toast('Could not copy. Press and hold the code to select it.');
  }

  async function open(): Promise<void> {
    void copyText(userCode).then(setCopied);
    if (await openOutside(verificationUrl)) return;
    toast(`Open ${verificationUrl} in a browser.`);
  }

  return (
    <SignInPage
      title="Enter this code on GitHub to sign in."
      subtitle={`It expires in ${counted(Math.ceil(expiresIn / 60), 'minute')}.`}
      buttons={
        <>
          <Button label="Open GitHub" onPress={open} />
          <Button kind="outline" label="Cancel" onPress={onCancel} />
        </>
      }>
      <View style={styles.card}>
        <Text selectable allowFontScaling={false} style={styles.code}>
          {userCode}
        </Text>
        <IconButton
          label={isCopied ? 'Copied' : 'Copy code'}
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          color={isCopied ? 'open' : 'secondary'}
          onPress={copy}
        />
      </View>
      <Note role="status">
        {isBackendReachable
          ? 'Waiting for approval…'
          : 'Connection lost. Still trying…'}
      </Note>
      {isDemo && (
        <Note>This is the demo: the code approves itself in a moment.</Note>
      )}
    </SignInPage>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 12,
    maxWidth: '100%',
    paddingVertical: 19,
    paddingLeft: 26,
    paddingRight: 16,
    borderRadius: 15,
    backgroundColor: colors.card,
  },
  code: {...componentText.signInCode, flexShrink: 1},
}));
