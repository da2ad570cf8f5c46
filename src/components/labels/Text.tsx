import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';

import type {ColorName} from 'src/theme/colors';
import {MAX_FONT_SCALES, type TextVariant, textStyles} from 'src/theme/type';
import {useTextColors} from 'src/theme/useColors';

type Props = TextProps & {variant?: TextVariant; color?: ColorName};

export function Text({
  variant = 'body',
  color = 'ink',
  style,
  ...rest
}: Props): ReactElement {
  const colors = useTextColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], colors[color], style]}
      {...rest}
    />
  );
}
