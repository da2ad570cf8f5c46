import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';

import {DRAW_DISTANCE} from 'src/components/layout/drawDistance';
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
import {indexOf, neighbourOf} from 'src/hooks/scrollHold/scrollTarget';
import {useScrollHold} from 'src/hooks/scrollHold/useScrollHold';
import {usePullToRefresh} from 'src/hooks/usePullToRefresh';
import type {Cell} from 'src/markdown/cells';
import {GapRow} from 'src/navigation/conversation/rows/GapRow';
import {RowContext} from 'src/navigation/conversation/rows/RowContext';
import {RowView} from 'src/navigation/conversation/rows/RowView';

import {useRows} from '../hooks/useRows';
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

const keyOf = ({key}: Row<Cell>): string => key;
const kindOf = (row: Row<Cell>): string =>
  'cell' in row && row.cell ? `${row.kind} ${row.cell.type}` : row.kind;

export function TimelineList(props: Props): ReactElement {
  const {subject, thread, landing, addedId, onRefresh} = props;
  const list = useRef<FlashListRef<Row<Cell>>>(null);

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

  const {hold, heldKey, frameProps, listProps} = useScrollHold(
    list,
    rows,
    target,
    trackDivider,
  );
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

  // The list would keep its top row still, which may be on the gap's other side.
  const holdGap = useCallback(
    (end: GapEnd) => {
      const neighbour =
        list.current &&
        neighbourOf(list.current, 'gap', end === 'oldest' ? -1 : 1);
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
    if (!list.current?.getLayout(0)) return;
    const end = list.current.computeVisibleIndices().endIndex;
    // The list's own idea of what is visible lags behind a hold on the divider.
    setDividerBelow(end >= 0 && dividerAt > end && heldKey() !== 'divider');
  }
  const divider = rows[dividerAt];

  return (
    <RowContext value={rowContext}>
      <View testID="timeline" {...frameProps}>
        <FlashList
          ref={list}
          {...STILL_ON_TAP}
          {...listProps}
          drawDistance={DRAW_DISTANCE}
          data={rows}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderRow}
          refreshControl={control}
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
