import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useCallback, useLayoutEffect, useRef} from 'react';

import type {SubjectRef} from 'src/domain/subject';
import type {Row} from 'src/domain/thread/rows';
import type {GapEnd} from 'src/domain/thread/timeline';
import type {Cell} from 'src/markdown/cells';
import {useAccountDispatch} from 'src/redux/store/hooks';
import {loadGap} from 'src/redux/thread/editing';

type List = FlashListRef<Row<Cell>>;

/** Where the row beside one end of the gap is, if the gap is on screen. */
function neighbour(list: List, end: GapEnd): {key: string; y: number} | null {
  const rows = list.props.data ?? [];
  const gapAt = rows.findIndex(({kind}) => kind === 'gap');
  const {startIndex, endIndex} = list.computeVisibleIndices();
  const at = gapAt + (end === 'oldest' ? -1 : 1);
  const row = rows[at];
  const top = list.getLayout(at)?.y;
  if (!row || top === undefined || gapAt < startIndex || gapAt > endIndex) {
    return null;
  }
  return {key: row.key, y: top - list.getAbsoluteLastScrollOffset()};
}

/**
 * Loads one end of the gap, holding still the text that it joins. The list by
 * itself holds its top row, which may be on the gap's other side.
 */
export function useGapLoader(
  list: RefObject<List | null>,
  subject: SubjectRef,
  rows: Row<Cell>[],
): (end: GapEnd) => Promise<void> {
  const dispatch = useAccountDispatch();
  const held = useRef<ReturnType<typeof neighbour>>(null);
  useLayoutEffect(() => {
    if (!held.current) return;
    const {key, y} = held.current;
    held.current = null;
    const index = rows.findIndex(row => row.key === key);
    void list.current?.scrollToIndex({index, viewOffset: -y});
  }, [list, rows]);

  return useCallback(
    end =>
      dispatch(
        loadGap(subject, end, () => {
          held.current = list.current && neighbour(list.current, end);
        }),
      ),
    [dispatch, list, subject],
  );
}
