import {type ReactElement, useDeferredValue, useMemo} from 'react';
import type {TextProps} from 'react-native';

import {Text} from 'src/components/labels/Text';

import {TokenSpans} from './TokenSpans';
import {colorLines} from './colorLines';

type Props = TextProps & {code: string; language?: string};

/** One or more lines of code: plain at first paint, and coloured right after. */
export function ColoredCode({code, language, ...rest}: Props): ReactElement {
  const painted = useDeferredValue<string | null>(code, null) === code;
  const content = useMemo(() => {
    if (!painted || !language) return code;
    return colorLines(code, language).flatMap((tokens, line) => [
      line > 0 && '\n',
      <TokenSpans key={line} tokens={tokens} />,
    ]);
  }, [painted, code, language]);
  return (
    <Text variant="code" {...rest}>
      {content}
    </Text>
  );
}
