import {StyleSheet} from 'react-native';

import {themedStyles} from 'src/theme/useColors';

export const MARGIN = 12;
export const PADDING = 14;
const RADIUS = 15;

/** A bubble is a stack of rows, of which the first and last draw its corners. */
export const useBubbleStyles = themedStyles(colors => ({
  part: {
    marginHorizontal: MARGIN,
    paddingHorizontal: PADDING,
    backgroundColor: colors.card,
  },
  top: {marginTop: 5, borderTopRightRadius: RADIUS},
  bottom: {
    marginBottom: 5,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  padded: {paddingBottom: 12},
}));
