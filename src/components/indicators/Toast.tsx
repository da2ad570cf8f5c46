import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {useAnnouncement} from './useAnnouncement';

type Props = {
  message: string;
  /** Names what the message is about, on one line under it. */
  detail?: string;
  action?: {label: string; onPress: () => void};
};

export function Toast({message, detail, action}: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement([message, detail].filter(Boolean).join(': '));
  return (
    <View role="status" style={[styles.toast, !action && styles.inert]}>
      <View style={[styles.words, !!detail && styles.twoLines]}>
        <Text variant="label" color="onToast" style={styles.message}>
          {message}
        </Text>
        {!!detail && (
          <Text
            variant="caption"
            color="onToast"
            numberOfLines={1}
            ellipsizeMode="middle">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable {...action} style={styles.action}>
          <Text variant="label" color="toastAction" style={styles.bold}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 20,
    borderRadius: 25,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  inert: {pointerEvents: 'none'},
  words: {flexShrink: 1, paddingVertical: 12},
  twoLines: {paddingVertical: 7},
  message: fonts.regular,
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 20,
    marginRight: -20,
  },
  bold: fonts.semibold,
}));
