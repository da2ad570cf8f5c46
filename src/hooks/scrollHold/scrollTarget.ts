import type {FlashListRef} from '@shopify/flash-list';
import {clamp} from 'es-toolkit/math';

/** What is needed of a FlashList whose rows have keys. */
export type List = Omit<FlashListRef<never>, 'props' | 'scrollToItem'> & {
  props: {data: readonly {key: string}[] | null | undefined};
};

/** A row, `inset` points below the top of the list, or one of the list's ends. */
export type ScrollTarget = {key: string; inset?: number} | 'top' | 'end';

export const BOTTOM_PADDING = 8;

export function indexOf(
  rows: readonly {key: string}[],
  target: ScrollTarget,
): number {
  if (target === 'top') return 0;
  if (target === 'end') return rows.length - 1;
  return rows.findIndex(({key}) => key === target.key);
}

/** Where the target's row begins in the content, by the sizes known so far. */
export function topOf(list: List, target: ScrollTarget): number | undefined {
  const layout = list.getLayout(indexOf(list.props.data ?? [], target));
  return layout && layout.y + list.getFirstItemOffset();
}

/** The offset at which the last row meets the bottom of the list. */
export function endOffset(list: List): number {
  const {height} = list.getChildContainerDimensions();
  return list.getFirstItemOffset() + height - list.getWindowSize().height;
}

/** The space that must follow the rows for `target` to reach the top. */
export function spaceAfter(list: List, target: ScrollTarget): number {
  const top = typeof target === 'object' && topOf(list, target);
  return Math.max(BOTTOM_PADDING, top ? Math.ceil(top - endOffset(list)) : 0);
}

export function offsetOf(
  list: List,
  target: ScrollTarget,
  space: number,
): number | undefined {
  const max = Math.max(0, endOffset(list) + space);
  if (typeof target === 'string') return target === 'top' ? 0 : max;
  const top = topOf(list, target);
  return top && clamp(top - (target.inset ?? 0), 0, max);
}

/** Where the row beside a visible row now is, so that it can be held there. */
export function neighbourOf(
  list: List,
  key: string,
  side: -1 | 1,
): ScrollTarget | null {
  const rows = list.props.data ?? [];
  const at = indexOf(rows, {key});
  const {startIndex, endIndex} = list.computeVisibleIndices();
  const row = rows[at + side];
  const top = row && topOf(list, row);
  if (!row || top === undefined || at < startIndex || at > endIndex)
    return null;
  return {key: row.key, inset: top - list.getAbsoluteLastScrollOffset()};
}
