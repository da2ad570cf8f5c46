import {Platform, type TextStyle} from 'react-native';

export const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, "DejaVu Sans Mono", monospace',
});

export const textStyles = {
  title: {fontSize: 24, lineHeight: 29, fontWeight: '600'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  large: {fontSize: 16, lineHeight: 22},
  body: {fontSize: 15, lineHeight: 21},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  small: {fontSize: 13, lineHeight: 18},
  caption: {fontSize: 12, lineHeight: 17},
  code: {fontSize: 12.5, lineHeight: 19, fontFamily: monospace},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/**
 * The largest font scale in a fixed bar, so that the content keeps its room.
 */
export const BAR_MAX_FONT_SCALE = 1.4;

/** Large styles grow less than body text, as in the phones' own apps. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.5,
  heading: 1.75,
};
