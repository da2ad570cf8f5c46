import type {ReactNode} from 'react';
import {Text as NativeText} from 'react-native';

import {useColors} from 'src/theme/useColors';

import type {CodeToken} from './colorLines';

/** The coloured tokens of one line, for use inside a `Text`. */
export function TokenSpans({tokens}: {tokens: CodeToken[]}): ReactNode {
  const colors = useColors();
  return tokens.map(({text, color}, index) =>
    color ? (
      <NativeText key={index} style={{color: colors[color]}}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}
