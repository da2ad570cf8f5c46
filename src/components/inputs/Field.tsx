import type {ComponentType, ReactElement, ReactNode} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {AlertText} from 'src/components/indicators/AlertText';
import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {componentText} from 'src/theme/type';
import {themedStyles, useColors} from 'src/theme/useColors';

export type FieldProps = TextInputProps & {
  label: string;
  /** For a field that its icon and placeholder explain. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `SheetInput` inside a sheet, so that the sheet clears the keyboard. */
  input?: ComponentType<TextInputProps>;
};

export function Field({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  input: Input = TextInput,
  style,
  ...rest
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View style={[styles.box, !!trailing && styles.open]}>
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.secondary}
          style={[styles.input, style]}
          {...rest}
        />
        {trailing}
      </View>
      {!!error && (
        <AlertText variant="small" color="danger">
          {error}
        </AlertText>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 16,
    backgroundColor: colors.field,
  },
  open: {paddingRight: 0},
  input: {
    flex: 1,
    paddingVertical: 6,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    ...componentText.field,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
