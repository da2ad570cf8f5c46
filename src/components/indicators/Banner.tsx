import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/labels/Text';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {useAnnouncement} from './useAnnouncement';

type Props = {
  message: string;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
  testID?: string;
};

export function Banner({
  message,
  action,
  onDismiss,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View testID={testID} role="status" style={styles.banner}>
      <View style={styles.dot} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button compact kind="link" {...action} />}
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon="close"
          size={18}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.banner,
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.bannerDot,
  },
  message: {flex: 1, paddingVertical: 10, fontWeight: '500'},
}));
