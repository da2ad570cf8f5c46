import type {ReactElement, ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {themedStyles} from 'src/theme/useColors';

import type {Node} from '../layout/nodes';
import {Sideways} from './Sideways';

export function Table({
  node,
  children,
}: {
  node: Node<'table'>;
  children: ReactNode[][];
}): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Sideways id={node.id}>
      <View role="table" style={[styles.table, !node.continued && styles.top]}>
        {(node.children as Node<'row'>[]).map((row, index) => (
          <View
            key={row.key}
            role="row"
            style={[styles.row, row.header && styles.header]}>
            {(row.children as Node<'cell'>[]).map(({key, width}, column) => (
              <View
                key={key}
                role={row.header ? 'columnheader' : 'cell'}
                style={[
                  styles.cell,
                  {width: width * fontScale, flexGrow: width},
                ]}>
                {children[index]?.[column]}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sideways>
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
