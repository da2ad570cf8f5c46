import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useCallback, useLayoutEffect, useRef} from 'react';

import type {Row} from 'src/domain/thread/rows';
import type {GapEnd} from 'src/domain/thread/timeline';
import type {Cell} from 'src/markdown/cells';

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
 * Returns a function to call before one end of the gap is filled. It keeps the row
 * beside that end still; the list would keep its top row, perhaps on the other side.
 */
export function useGapAnchor(
  listRef: RefObject<List | null>,
  rows: Row<Cell>[],
): (end: GapEnd) => void {
  const anchor = useRef<ReturnType<typeof neighbour>>(null);
  useLayoutEffect(() => {
    if (!anchor.current) return;
    const {key, y} = anchor.current;
    anchor.current = null;
    const index = rows.findIndex(row => row.key === key);
    void listRef.current?.scrollToIndex({index, viewOffset: -y});
  }, [listRef, rows]);

  return useCallback(
    end => {
      anchor.current = listRef.current && neighbour(listRef.current, end);
    },
    [listRef],
  );
}
