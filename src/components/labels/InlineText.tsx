import type {ReactElement, ReactNode} from 'react';
import {Text as NativeText} from 'react-native';

import {inlineParts, withEmoji} from 'src/domain/inlineText';
import {componentText} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

function CodeSpan({text}: {text: string}): ReactElement {
  return <NativeText style={useStyles().code}>{text}</NativeText>;
}

/**
 * A title, commit message or preview, with its code spans and emoji. It goes
 * inside a `Text`, and adds no view unless there is a code span.
 */
export function InlineText({text}: {text: string}): ReactNode {
  if (!text.includes('`')) return withEmoji(text);
  return inlineParts(text).map((part, index) =>
    part.isCode ? <CodeSpan key={index} text={part.text} /> : part.text,
  );
}

const useStyles = themedStyles(colors => ({
  code: {...componentText.codeSpan, backgroundColor: colors.code},
}));
