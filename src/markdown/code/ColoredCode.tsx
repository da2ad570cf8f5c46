import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {useColors} from 'src/theme/useColors';

import {colorLines} from './colorLines';

type Props = TextProps & {code: string; language?: string};

/** One or more lines of code: plain at first paint, and coloured right after. */
export function ColoredCode({code, language, ...rest}: Props): ReactElement {
  const colors = useColors();
  const painted = useDeferredValue<string | null>(code, null) === code;
  const content = useMemo(() => {
    if (!painted || !language) return code;
    return colorLines(code, language).flatMap((tokens, line) => [
      line > 0 && '\n',
      ...tokens.map(({text, color}, index) =>
        color ? (
          <NativeText key={`${line}:${index}`} style={{color: colors[color]}}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      ),
    ]);
  }, [painted, code, language, colors]);
  return (
    <Text variant="code" {...rest}>
      {content}
    </Text>
  );
}
