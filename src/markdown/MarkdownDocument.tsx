import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';
import {GUTTER} from 'src/theme/metrics';

import {MarkdownCell} from './MarkdownCell';
import {type Cell, markdownCells} from './cells';
import {useFolds} from './folds';
import type {MarkdownOptions} from './options';
import {anchorIndex} from './parse/find';

type Props = Pick<
  FlashListProps<Cell>,
  'contentContainerStyle' | 'refreshControl' | 'ListEmptyComponent' | 'testID'
> & {
  id: string;
  body: string;
  options: MarkdownOptions;
  header?: ReactElement;
  /** The heading to open at. */
  anchor?: string;
};

/** A whole text as a virtualised list that fills its parent. */
export function MarkdownDocument({
  id,
  body,
  options,
  header,
  anchor,
  ...rest
}: Props): ReactElement {
  const list = useRef<FlashListRef<Cell>>(null);

  const folds = useFolds();
  const cells = useMemo(
    () => markdownCells(id, body, folds),
    [id, body, folds],
  );
  const [start] = useState(() =>
    anchor ? anchorIndex(cells, `#${anchor}`) : 0,
  );
  const withJump = useMemo(
    (): MarkdownOptions => ({
      ...options,
      onJump: key => {
        const index = cells.findIndex(cell => cell.key === key);
        void list.current?.scrollToIndex({index, animated: false});
      },
    }),
    [options, cells],
  );
  return (
    <FlashList
      ref={list}
      {...STILL_ON_TAP}
      data={cells}
      initialScrollIndex={start > 0 ? start : undefined}
      extraData={withJump}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      ListHeaderComponent={header}
      ListFooterComponent={<SafeAreaView edges={['bottom']} />}
      renderItem={({item}) => (
        <View
          style={[
            styles.cell,
            item.first && styles.first,
            item.last && styles.last,
          ]}>
          <MarkdownCell cell={item} options={withJump} />
        </View>
      )}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  cell: {paddingHorizontal: GUTTER},
  first: {paddingTop: GUTTER},
  last: {paddingBottom: 2 * GUTTER},
});
