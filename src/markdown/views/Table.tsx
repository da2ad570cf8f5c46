import {type ReactElement, useDeferredValue} from 'react';
import {PixelRatio, View} from 'react-native';

import {themedStyles} from 'src/theme/useColors';

import type {NodeProps} from './NodeProps';
import {SyncedScrollView} from './SyncedScrollView';
import {Paragraph} from './text';

/** More than a screen shows. The rest are drawn after the first paint. */
const FIRST_COLUMNS = 12;

export function Table({node, children}: NodeProps<'table'>): ReactElement {
  const styles = useStyles();
  return (
    <SyncedScrollView id={node.id}>
      <View role="table" style={[styles.table, !node.continued && styles.top]}>
        {children}
      </View>
    </SyncedScrollView>
  );
}

export function Row({node, children}: NodeProps<'row'>): ReactElement {
  const styles = useStyles();
  const isWhole = useDeferredValue(true, children.length <= FIRST_COLUMNS);
  return (
    <View role="row" style={[styles.row, node.header && styles.header]}>
      {isWhole ? children : children.slice(0, FIRST_COLUMNS)}
    </View>
  );
}

export function TableCell({
  node: {width, format},
  children,
}: NodeProps<'cell'>): ReactElement {
  const style = [
    useStyles().cell,
    {width: width * PixelRatio.getFontScale(), flexGrow: width},
  ];
  return format ? (
    <Paragraph role="cell" format={format} style={style}>
      {children}
    </Paragraph>
  ) : (
    <View role="cell" style={style}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  table: {flexGrow: 1, borderLeftWidth: 1, borderColor: colors.border},
  top: {borderTopWidth: 1},
  row: {flexDirection: 'row'},
  header: {backgroundColor: colors.strip},
  cell: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
