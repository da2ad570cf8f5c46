import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ThreadPartRow} from 'src/domain/files/rows';
import type {Cell} from 'src/markdown/cells';
import {RowView} from 'src/navigation/conversation/rows/RowView';
import {GAP, MARGIN, RADIUS} from 'src/navigation/conversation/rows/bubble';
import {themedStyles} from 'src/theme/useColors';

/** One row of a review thread, with its share of the outline around the thread. */
export function ThreadPart({part}: {part: ThreadPartRow<Cell>}): ReactElement {
  const {row, isFirst, isLast} = part;
  const styles = useStyles();
  if (!row) return <View style={[styles.part, styles.gap]} />;
  return (
    <View style={[styles.part, isLast && styles.gap]}>
      <RowView row={row} />
      <View
        style={[
          styles.outline,
          isFirst && styles.top,
          row.kind === 'threadHead' && styles.belowGap,
          isLast && styles.bottom,
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  part: {backgroundColor: colors.card},
  gap: {paddingBottom: GAP},
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARGIN,
    right: MARGIN,
    pointerEvents: 'none',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  belowGap: {top: GAP},
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  bottom: {
    bottom: GAP,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
}));
