import type {ReactElement, ReactNode} from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {fonts, markdownText} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import type {TextFormat} from '../layout/nodes';
import {useCell} from './CellContext';

type Props = {format: TextFormat; children: ReactNode};

export function Span({format, children}: Props): ReactElement {
  const styles = useStyles();
  const {openHref} = useCell();
  const {href} = format;
  return (
    <NativeText
      role={href ? 'link' : undefined}
      onPress={href ? () => openHref(href) : undefined}
      style={[
        format.bold && styles.bold,
        format.italic && styles.italic,
        format.code && styles.code,
        format.code && !format.heading && styles.codeSize,
        format.key && styles.key,
        format.script && styles.script,
        format.script === 'sup' && (href ? styles.footnote : styles.raised),
        (format.underline || !!href) && styles.underline,
        !!href && styles.link,
        format.strike && styles.strike,
      ]}>
      {children}
    </NativeText>
  );
}

export function Paragraph({
  format,
  children,
  role,
  style,
}: Props & Pick<TextProps, 'role' | 'style'>): ReactElement {
  const {heading, align, muted, isRtl} = format;
  const {isSelectable = true} = useCell().options;
  return (
    <Text
      selectable={isSelectable}
      role={role ?? (heading ? 'heading' : undefined)}
      aria-level={role ? undefined : heading}
      color={muted || heading === 6 ? 'secondary' : 'ink'}
      style={[
        sizes.body,
        !!heading && HEADINGS[Math.min(heading, 4) - 1],
        isRtl && sizes.rtl,
        align && sizes[align],
        style,
      ]}>
      {children}
    </Text>
  );
}

const sizes = StyleSheet.create({
  body: {...markdownText.body, maxWidth: '100%'},
  h1: {...markdownText.h1, paddingTop: 4},
  h2: {...markdownText.h2, paddingTop: 4},
  h3: {...markdownText.h3, paddingTop: 2},
  h4: fonts.semibold,
  rtl: {writingDirection: 'rtl', textAlign: 'right'},
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
const HEADINGS = [sizes.h1, sizes.h2, sizes.h3, sizes.h4];

// Only a browser can draw superscript and subscript.
const RAISED: TextStyle = Platform.OS === 'web' ? markdownText.raised : {};

const useStyles = themedStyles(colors => ({
  bold: fonts.semibold,
  italic: fonts.italic,
  strike: fonts.strike,
  underline: fonts.underline,
  link: {color: colors.accentInk},
  code: {...fonts.monospace, backgroundColor: colors.code},
  codeSize: markdownText.code,
  key: {...fonts.semibold, backgroundColor: colors.field},
  script: markdownText.script,
  raised: RAISED,
  footnote: {...RAISED, ...fonts.semibold, backgroundColor: colors.accentWash},
}));
