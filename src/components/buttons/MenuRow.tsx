import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import type {ColorName} from 'src/theme/colors';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {Touchable} from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  /** An icon's name, or something else to draw in its place. */
  icon?: IconName | ReactElement;
  /** Drawn in place of `label`. */
  title?: ReactNode;
  detail?: string;
  color?: ColorName;
  trailing?: ReactNode;
};

/** A full-width row of a menu, a picker or Settings. */
export function MenuRow({
  icon,
  title,
  detail,
  color,
  trailing,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, style]} accessibilityHint={detail} {...rest}>
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
      <View style={styles.words}>
        <Text variant="large" color={color}>
          {title ?? rest.label}
        </Text>
        {!!detail && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 54,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  words: {flex: 1},
}));
