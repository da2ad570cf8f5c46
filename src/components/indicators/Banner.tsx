import type {ReactElement} from 'react';
import {PixelRatio, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/labels/Text';
import {GUTTER} from 'src/theme/metrics';
import {fonts} from 'src/theme/type';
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
      <View style={styles.content}>
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && <Button compact kind="link" {...action} />}
      </View>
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
  // The action moves below the words before it squeezes them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * PixelRatio.getFontScale(),
    paddingVertical: 10,
    ...fonts.medium,
  },
}));
