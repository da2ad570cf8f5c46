import type {FlashListProps} from '@shopify/flash-list';
import {
  type RefObject,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ViewProps,
} from 'react-native';

import {ListCell} from 'src/components/layout/ListCell';

import {
  BOTTOM_PADDING,
  type List,
  type ScrollTarget,
  endOffset,
  indexOf,
  offsetOf,
  spaceAfter,
  topOf,
} from './scrollTarget';

/** What the list is held at. 'landing' follows the landing as the thread changes. */
type Hold = ScrollTarget | 'landing';

type ScrollHold = {
  /** Keeps a target in place from now until the user scrolls or touches the list. */
  hold(target: Hold): void;
  /** The key of the row that is held, if any. */
  heldKey(): string | undefined;
  /** For a view around the list, which is clear until the list rests on its landing. */
  frameProps: Pick<
    ViewProps,
    'style' | 'onStartShouldSetResponderCapture' | 'onTouchEnd'
  >;
  listProps: Pick<
    FlashListProps<unknown>,
    | 'initialScrollIndex'
    | 'overrideProps'
    | 'CellRendererComponent'
    | 'contentContainerStyle'
    | 'onCommitLayoutEffect'
    | 'onContentSizeChange'
    | 'onScrollBeginDrag'
    | 'onScroll'
  >;
};

/** FlashList would draw its first screenful two rows at a time. */
const FREE = {initialDrawBatchSize: 16};
/** A phone's own anchoring would add its correction to that of the hold. */
const HELD = {...FREE, maintainVisibleContentPosition: undefined};

/** One frame, which is also later than the scrolls that FlashList defers. */
const CHECK_DELAY_MS = 16;

/**
 * A phone also reports FlashList's own scrolls, some time after ours has replaced
 * them. There the user's finger is known from touch events in any case.
 */
const ECHO_MS = Platform.OS === 'web' ? 0 : 1000;

const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= 1.5;

/**
 * FlashList scrolls to a row once, by estimated heights, and the row then drifts
 * as others are measured, pictures load and rows arrive. This scrolls to the
 * target again after every layout, before it is painted.
 */
export function useScrollHold(
  listRef: RefObject<List | null>,
  rows: readonly {key: string}[],
  landing: ScrollTarget,
  /** Called after each scroll and layout, when other rows may be in view. */
  onMove: () => void,
): ScrollHold {
  const [isHeld, setHeld] = useState(true);
  const [hasLayout, setHasLayout] = useState(false);
  const [hasLanded, setLanded] = useState(landing === 'top');
  const [space, setSpace] = useState(BOTTOM_PADDING);
  // Events can come between renders, so these cannot wait for state.
  const held = useRef<Hold | null>('landing');
  const latestLanding = useRef(landing);
  /** Scroll events arrive late. One at any other offset is the user's. */
  const ownOffsets = useRef(new Set<number>());
  const lastScroll = useRef({offset: 0, at: 0});
  const check = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Scrolls to what is held, if anything, and says where that is. */
  const scrollToTarget = useCallback(() => {
    const list = listRef.current;
    const target =
      held.current === 'landing' ? latestLanding.current : held.current;
    const top = list && target ? topOf(list, target) : undefined;
    if (!list || !target || top === undefined) return null;
    const room = spaceAfter(list, latestLanding.current);
    const offset = offsetOf(list, target, room) ?? top;
    // FlashList's own scrolls go to the row's top, or stop at the last row.
    ownOffsets.current.add(offset).add(top);
    ownOffsets.current.add(Math.min(offset, endOffset(list)));
    lastScroll.current = {offset, at: performance.now()};
    list.scrollToOffset({offset, animated: false});
    return {list, target, top, offset};
  }, [listRef]);

  const keepTarget = useCallback(() => {
    scrollToTarget();
    clearTimeout(check.current);
    check.current = setTimeout(function confirm() {
      const found = scrollToTarget();
      if (
        !found ||
        isNear(found.list.getAbsoluteLastScrollOffset(), found.offset)
      ) {
        setLanded(true);
        return;
      }
      // FlashList missed the scroll event, and is drawing rows from elsewhere.
      const {list, target, top, offset} = found;
      const index = indexOf(list.props.data ?? [], target);
      void list.scrollToIndex({
        index,
        viewOffset: offset - top,
        animated: false,
      });
      scrollToTarget();
      check.current = setTimeout(confirm, CHECK_DELAY_MS);
    }, CHECK_DELAY_MS);
  }, [scrollToTarget]);
  useEffect(() => () => clearTimeout(check.current), []);

  // The list lays out again after each render, and so finds a new landing.
  useLayoutEffect(() => {
    latestLanding.current = landing;
  });

  const hold = useCallback(
    (target: Hold) => {
      if (!held.current) ownOffsets.current.clear();
      held.current = target;
      setHeld(true);
      keepTarget();
    },
    [keepTarget],
  );

  function release(): void {
    held.current = null;
    setHeld(false);
  }

  function onLayout(): void {
    const list = listRef.current;
    if (!list?.getLayout(0)) return;
    setHasLayout(true);
    setSpace(spaceAfter(list, latestLanding.current));
    if (held.current) keepTarget();
  }

  function onScroll({
    nativeEvent: event,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!held.current) return setHeld(false);
    const {y} = event.contentOffset;
    const limit = event.contentSize.height - event.layoutMeasurement.height;
    // The scroll view itself stops short while its content is still growing.
    const isOwn = [
      ...ownOffsets.current,
      Math.min(lastScroll.current.offset, limit),
    ].some(own => isNear(own, y));
    const mayBeEcho = performance.now() - lastScroll.current.at < ECHO_MS;
    if (isOwn) return;
    if (hasLanded && !mayBeEcho) release();
    else keepTarget();
  }

  // Left in place, it would make FlashList scroll there again by outdated heights.
  const startIndex = hasLayout ? 0 : indexOf(rows, landing);
  return {
    hold,
    heldKey() {
      const target = held.current === 'landing' ? landing : held.current;
      return typeof target === 'string' ? undefined : target?.key;
    },
    frameProps: {
      style: {flex: 1, opacity: hasLanded ? 1 : 0},
      onStartShouldSetResponderCapture() {
        held.current = null;
        return false;
      },
      // Turning anchoring on moves the rows to a new native parent, which could
      // cancel a tap that is under way.
      onTouchEnd: () => setHeld(!!held.current),
    },
    listProps: {
      initialScrollIndex: startIndex > 0 ? startIndex : undefined,
      overrideProps: isHeld ? HELD : FREE,
      CellRendererComponent: ListCell,
      contentContainerStyle: {paddingBottom: space},
      onCommitLayoutEffect() {
        onLayout();
        onMove();
      },
      onContentSizeChange: onLayout,
      onScrollBeginDrag: release,
      onScroll(event) {
        onScroll(event);
        onMove();
      },
    },
  };
}
