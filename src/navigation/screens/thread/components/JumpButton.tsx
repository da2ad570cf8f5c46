import type {ReactElement} from 'react';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

type Props = {count: number; onPress: () => void};

/** Leads back to the unread part, after a look at what came before it. */
export function JumpButton({count, onPress}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      label={`Jump to ${count} new`}
      onPress={onPress}
      style={styles.button}>
      <Icon name="arrow-down" size={16} color="onAccent" />
      <Text variant="label" color="onAccent">
        Jump to {count} new
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    borderRadius: 999,
    backgroundColor: colors.accentInk,
  },
}));
