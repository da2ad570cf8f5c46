import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';

import type {ColorName} from 'src/theme/colors';
import {MOST_SCALE, type TextVariant, textStyles} from 'src/theme/type';
import {useColors} from 'src/theme/useColors';

type Props = TextProps & {variant?: TextVariant; color?: ColorName};

export function Text({
  variant = 'body',
  color = 'ink',
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      style={[textStyles[variant], {color: colors[color]}, style]}
      {...rest}
    />
  );
}
