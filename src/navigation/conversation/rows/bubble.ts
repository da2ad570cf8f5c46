import {themedStyles} from 'src/theme/useColors';

export const MARGIN = 12;
export const PADDING = 12;
/** The space above a bubble. */
export const GAP = 8;
export const RADIUS = 12;

/** A bubble is a stack of rows, of which the first and last draw its corners. */
export const useBubbleStyles = themedStyles(colors => ({
  part: {
    marginHorizontal: MARGIN,
    paddingHorizontal: PADDING,
    backgroundColor: colors.card,
  },
  /** A nested reply is a bubble of its own, set in under its comment. */
  nested: {marginLeft: 3 * MARGIN},
  top: {marginTop: GAP, borderTopRightRadius: RADIUS},
  bottom: {
    minHeight: RADIUS,
    marginBottom: 2,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
}));
