import {Platform, StyleSheet, type TextStyle} from 'react-native';

const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, "DejaVu Sans Mono", monospace',
});

export const textStyles = StyleSheet.create({
  title: {fontSize: 24, lineHeight: 29, fontWeight: '600'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  large: {fontSize: 16, lineHeight: 22},
  body: {fontSize: 15, lineHeight: 21},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  small: {fontSize: 13, lineHeight: 18},
  caption: {fontSize: 12, lineHeight: 17},
  code: {fontSize: 12.5, lineHeight: 19, fontFamily: monospace},
});

export type TextVariant = keyof typeof textStyles;

/** Each changes one thing about a text style, and keeps its size. */
export const fonts = StyleSheet.create({
  regular: {fontWeight: '400'},
  medium: {fontWeight: '500'},
  semibold: {fontWeight: '600'},
  italic: {fontStyle: 'italic'},
  strike: {textDecorationLine: 'line-through'},
  underline: {textDecorationLine: 'underline'},
  monospace: {fontFamily: monospace},
  tabular: {fontVariant: ['tabular-nums']},
});

/** Laid over a text style by the one component that each is named for. */
export const componentText = StyleSheet.create({
  field: {fontSize: textStyles.large.fontSize},
  emoji: {fontSize: 22, lineHeight: 28},
  // In a browser, a second font would make its line a pixel taller.
  codeSpan: {fontFamily: monospace, ...Platform.select({web: {lineHeight: 0}})},
  lineNumber: {fontSize: 11},
  signInCode: {
    fontFamily: monospace,
    fontSize: 30,
    lineHeight: 38,
    fontWeight: '700',
    letterSpacing: 2,
  },
});

/** Laid over the body style in Markdown. */
export const markdownText = StyleSheet.create({
  body: {lineHeight: 22},
  h1: {fontSize: 23, lineHeight: 29, fontWeight: '600'},
  h2: {fontSize: 19, lineHeight: 25, fontWeight: '600'},
  h3: {fontSize: 17, lineHeight: 23, fontWeight: '600'},
  code: {fontSize: 13},
  script: {fontSize: 12},
  raised: {verticalAlign: 'top', lineHeight: 14},
});

/** The letter that fills an avatar of this size. */
export function avatarText(size: number): TextStyle {
  return {fontSize: size / 2, lineHeight: size};
}

/** An icon's glyph. It has no family until its font has loaded. */
export function iconText(
  fontFamily: string | undefined,
  size: number,
): TextStyle {
  return {fontFamily, fontSize: size};
}

/**
 * The largest font scale in a fixed bar, so that the content keeps its room.
 */
export const BAR_MAX_FONT_SCALE = 1.4;

/** Large styles grow less than body text, as in the phones' own apps. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.5,
  heading: 1.75,
};
