import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

import {Touchable} from './Touchable';

const LABEL_COLORS = {
  filled: 'onButton',
  outline: 'ink',
  danger: 'onState',
  link: 'accentInk',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_COLORS;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  kind = 'filled',
  compact = false,
  disabled = false,
  busy = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], compact && styles.compact, style]}>
      {busy && (
        <ActivityIndicator aria-hidden color={colors[LABEL_COLORS[kind]]} />
      )}
      <Text
        variant="label"
        maxFontSizeMultiplier={compact ? BAR_MAX_FONT_SCALE : undefined}
        color={LABEL_COLORS[kind]}
        style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingVertical: 4,
    paddingHorizontal: 15,
    borderRadius: 15,
  },
  compact: {minHeight: TOUCH_TARGET, paddingHorizontal: 14},
  filled: {backgroundColor: colors.button},
  outline: {borderWidth: 1, borderColor: colors.button},
  danger: {backgroundColor: colors.danger},
  link: {},
  text: {flexShrink: 1, textAlign: 'center'},
}));
