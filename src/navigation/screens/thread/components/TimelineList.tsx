import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';
import type {SubjectRef} from 'src/domain/subject';
import {anchoredComment} from 'src/domain/thread/landing';
import type {Row} from 'src/domain/thread/rows';
import type {Thread} from 'src/domain/thread/types';
import {usePullToRefresh} from 'src/hooks/usePullToRefresh';
import type {Cell} from 'src/markdown/cells';
import {GapRow} from 'src/navigation/conversation/rows/GapRow';
import {RowContext} from 'src/navigation/conversation/rows/RowContext';
import {RowView} from 'src/navigation/conversation/rows/RowView';
import {useGapAnchor} from 'src/navigation/screens/thread/hooks/useGapAnchor';

import {useRows} from '../hooks/useRows';
import {JumpButton} from './JumpButton';

type Props = {
  subject: SubjectRef;
  thread: Thread;
  lastReadAt: number | null;
  anchor?: string;
  addedId: string | null;
  onRefresh(): Promise<unknown>;
};

const keyOf = ({key}: Row<Cell>): string => key;
const kindOf = ({kind}: Row<Cell>): string => kind;

export function TimelineList(props: Props): ReactElement {
  const {subject, thread, lastReadAt, anchor, addedId, onRefresh} = props;
  const list = useRef<FlashListRef<Row<Cell>>>(null);

  const anchoredId = useMemo(
    () => anchoredComment(thread, anchor)?.id,
    [thread, anchor],
  );
  const {rows, setOpen} = useRows(thread, lastReadAt, addedId ?? anchoredId);
  const dividerAt = rows.findIndex(({kind}) => kind === 'divider');
  const [start] = useState(() =>
    anchoredId ? rows.findIndex(({key}) => key === anchoredId) : dividerAt,
  );

  const jumpTo = useCallback((key: string, viewPosition = 0) => {
    const index = list.current?.props.data?.findIndex(row => row.key === key);
    void list.current?.scrollToIndex({index: index ?? -1, viewPosition});
  }, []);
  useEffect(() => {
    if (addedId) jumpTo(addedId, 0.3);
  }, [addedId, jumpTo]);
  const {repo} = thread;
  const rowContext = useMemo(
    () => ({subject, repo, setOpen, jumpTo}),
    [subject, repo, setOpen, jumpTo],
  );

  const anchorGap = useGapAnchor(list, rows);
  const renderRow = useCallback(
    ({item}: {item: Row<Cell>}) =>
      item.kind === 'gap' ? (
        <GapRow count={item.count} onBeforeFill={anchorGap} />
      ) : (
        <RowView row={item} />
      ),
    [anchorGap],
  );

  const {control} = usePullToRefresh(onRefresh);

  const [isDividerBelow, setDividerBelow] = useState(false);
  function trackDivider(): void {
    const end = list.current?.computeVisibleIndices().endIndex ?? -1;
    setDividerBelow(end >= 0 && dividerAt > end);
  }
  const divider = rows[dividerAt];

  return (
    <RowContext value={rowContext}>
      <View testID="timeline" style={styles.list}>
        <FlashList
          ref={list}
          {...STILL_ON_TAP}
          data={rows}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderRow}
          initialScrollIndex={start > 0 ? start : undefined}
          refreshControl={control}
          onScroll={trackDivider}
          onContentSizeChange={trackDivider}
          contentContainerStyle={styles.content}
        />
        {isDividerBelow && divider?.kind === 'divider' && (
          <JumpButton
            count={divider.count}
            onPress={() => jumpTo(divider.key)}
          />
        )}
      </View>
    </RowContext>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {paddingBottom: 8},
});
