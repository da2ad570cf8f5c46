import {FlashList} from '@shopify/flash-list';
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
import {
  type Landing,
  anchoredComment,
  landingTarget,
} from 'src/domain/thread/landing';
import type {Row} from 'src/domain/thread/rows';
import type {GapEnd} from 'src/domain/thread/timeline';
import type {Thread} from 'src/domain/thread/types';
import {usePullToRefresh} from 'src/hooks/usePullToRefresh';
import type {Cell} from 'src/markdown/cells';
import {GapRow} from 'src/navigation/conversation/rows/GapRow';
import {RowContext} from 'src/navigation/conversation/rows/RowContext';
import {RowView} from 'src/navigation/conversation/rows/RowView';

import {type List, gapNeighbour, indexOf} from '../hooks/scrollTarget';
import {useRows} from '../hooks/useRows';
import {useScrollHold} from '../hooks/useScrollHold';
import {JumpButton} from './JumpButton';

type Props = {
  subject: SubjectRef;
  thread: Thread;
  landing: Landing;
  addedId: string | null;
  onRefresh(): Promise<unknown>;
};

/** How far down the list a comment that the user has added is shown. */
const ADDED_INSET = 160;
/** A phone's own anchoring would add its correction to that of the hold. */
const NO_NATIVE_ANCHORING = {maintainVisibleContentPosition: undefined};

const keyOf = ({key}: Row<Cell>): string => key;
const kindOf = ({kind}: Row<Cell>): string => kind;

export function TimelineList(props: Props): ReactElement {
  const {subject, thread, landing, addedId, onRefresh} = props;
  const list = useRef<List>(null);

  const anchoredId = useMemo(
    () => anchoredComment(thread, landing.anchor)?.id,
    [thread, landing.anchor],
  );
  // What is unfolded is the linked comment or the added one, whichever came last.
  const [link, setLink] = useState({landing, addedId});
  if (link.landing !== landing) setLink({landing, addedId});
  const focusId = addedId && addedId !== link.addedId ? addedId : anchoredId;
  const {rows, setOpen} = useRows(thread, landing, focusId);
  const dividerAt = indexOf(rows, {key: 'divider'});
  const target = useMemo(
    () => landingTarget(thread, rows, landing),
    [thread, rows, landing],
  );

  const scroll = useScrollHold(list, target);
  const {hold} = scroll;
  const jumpTo = useCallback((key: string) => hold({key}), [hold]);
  useEffect(() => hold('landing'), [hold, landing]);
  useEffect(() => {
    if (addedId) hold({key: addedId, inset: ADDED_INSET});
  }, [addedId, hold]);
  const {repo} = thread;
  const rowContext = useMemo(
    () => ({subject, repo, setOpen, jumpTo}),
    [subject, repo, setOpen, jumpTo],
  );

  const holdGap = useCallback(
    (end: GapEnd) => {
      const neighbour = list.current && gapNeighbour(list.current, end);
      if (neighbour) hold(neighbour);
    },
    [hold],
  );
  const renderRow = useCallback(
    ({item}: {item: Row<Cell>}) =>
      item.kind === 'gap' ? (
        <GapRow count={item.count} onBeforeFill={holdGap} />
      ) : (
        <RowView row={item} />
      ),
    [holdGap],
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
      <View
        testID="timeline"
        style={[styles.list, !scroll.hasLanded && styles.hidden]}
        onStartShouldSetResponderCapture={() => {
          scroll.release();
          return false;
        }}>
        <FlashList
          ref={list}
          {...STILL_ON_TAP}
          data={rows}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderRow}
          // Left in place, it would go on scrolling there by outdated heights.
          initialScrollIndex={
            scroll.hasLayout ? undefined : indexOf(rows, target) || undefined
          }
          overrideProps={scroll.isHeld ? NO_NATIVE_ANCHORING : undefined}
          refreshControl={control}
          onCommitLayoutEffect={scroll.onLayout}
          onScrollBeginDrag={scroll.release}
          onScroll={({nativeEvent}) => {
            scroll.onScroll(nativeEvent);
            trackDivider();
          }}
          onContentSizeChange={() => {
            scroll.onLayout();
            trackDivider();
          }}
          contentContainerStyle={{paddingBottom: scroll.space}}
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
  hidden: {opacity: 0},
});
