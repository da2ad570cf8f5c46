import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  type ReactElement,
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {ListCell} from 'src/components/layout/ListCell';
import {DRAW_DISTANCE} from 'src/components/layout/drawDistance';
import {NO_SCROLL_ANCHORING} from 'src/components/layout/noScrollAnchoring';
import type {Card} from 'src/domain/inbox/cards';
import type {Notification} from 'src/domain/inbox/notification';
import {usePullToRefresh} from 'src/hooks/usePullToRefresh';
import {useTabBarInset} from 'src/hooks/useTabBarInset';
import {loadDetailsFirst} from 'src/redux/inbox/details/loadDetails';
import {cardsUnpinned} from 'src/redux/inbox/viewSlice';
import {
  useAccountDispatch,
  useAccountSelector,
  useSession,
} from 'src/redux/store/hooks';

import {type DrawnCards, useDrawnCards} from '../hooks/useDrawnCards';
import {useRowActions} from '../hooks/useRowActions';
import {useRowSettings} from '../hooks/useRowSettings';
import {useSteadyRows} from '../hooks/useSteadyRows';
import {CardHeader} from './CardHeader';
import {EmptyInbox} from './EmptyInbox';
import {InboxRow} from './InboxRow';

/** A card's last row is wrapped, so that it redraws when it becomes the last. */
type Item = Card | Notification | {last: Notification};

const isCard = (item: Item): item is Card => 'rows' in item;
const rowOf = (item: Exclude<Item, Card>): Notification =>
  'last' in item ? item.last : item;
const keyOf = (item: Item): string =>
  isCard(item) ? item.key : rowOf(item).id;
const typeOf = (item: Item): string => (isCard(item) ? 'card' : 'row');

function itemsOf(
  cards: Card[],
  foldedRepos: string[],
  limit: number,
): {items: Item[]; headerIndices: number[]} {
  const items: Item[] = [];
  const headerIndices: number[] = [];
  for (const card of cards) {
    if (items.length >= limit) break;
    headerIndices.push(items.length);
    items.push(card);
    if (foldedRepos.includes(card.repo)) continue;
    items.push(...card.rows.slice(0, limit));
    items.push({last: items.pop() as Notification});
  }
  return {items, headerIndices};
}

/** More than any screen holds. FlashList lays out every item that it is given. */
const FIRST_ITEMS = 40;
/** By default it fills the window two items at a time, with a layout for each. */
const FIRST_BATCH = {initialDrawBatchSize: 8};

export function InboxList(): ReactElement {
  return <Cards {...useDrawnCards()} />;
}

const Cards = memo(function Cards({cards, filter}: DrawnCards): ReactElement {
  const dispatch = useAccountDispatch();
  const {inbox} = useSession();
  const list = useRef<FlashListRef<Item>>(null);
  const actions = useRowActions();
  const settings = useRowSettings();
  const {touches, onScroll} = useSteadyRows();
  useScrollToTop(list);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const {control, isRefreshing, refresh} = usePullToRefresh(async () => {
    await inbox.refresh();
    dispatch(cardsUnpinned());
  });

  const footer = useMemo(
    () => <RefreshButton isBusy={isRefreshing} onPress={refresh} />,
    [isRefreshing, refresh],
  );

  const foldedRepos = useAccountSelector(state => state.inboxView.foldedRepos);
  const limit = settings.isLaunching ? FIRST_ITEMS : Infinity;
  const {items, headerIndices} = useMemo(
    () => itemsOf(cards, foldedRepos, limit),
    [cards, foldedRepos, limit],
  );
  const renderItem = useCallback(
    ({item, index, target}: ListRenderItemInfo<Item>) =>
      isCard(item) ? (
        <CardHeader
          card={item}
          isFolded={foldedRepos.includes(item.repo)}
          // The list would otherwise stay scrolled past the cards that move up.
          onCollapse={
            target === 'StickyHeader'
              ? () => void list.current?.scrollToIndex({index, animated: false})
              : undefined
          }
        />
      ) : (
        <InboxRow
          row={rowOf(item)}
          isLast={'last' in item}
          actions={actions}
          settings={settings}
        />
      ),
    [actions, settings, foldedRepos],
  );

  const onViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: {key: string}[]}) =>
      dispatch(loadDetailsFirst(viewableItems.map(({key}) => key))),
    [dispatch],
  );

  return (
    <View testID="inbox-list" style={styles.list} {...touches}>
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_BATCH}
        stickyHeaderIndices={headerIndices}
        // With no gap, the first header would stick, and so show twice, at rest.
        ListHeaderComponent={Gap}
        // Rows are held still by pinning their order, not by moving the scroll.
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onScroll={onScroll}
        onViewableItemsChanged={onViewableItemsChanged}
        // Room for the last row to scroll clear of the toast.
        contentContainerStyle={{paddingBottom: useTabBarInset() + 72}}
        refreshControl={control}
        ListEmptyComponent={EmptyInbox}
        ListFooterComponent={footer}
      />
    </View>
  );
});

const Gap = (): ReactElement => <View style={styles.gap} />;

/** For those who cannot pull: a screen reader's user, or a browser's. */
function RefreshButton({
  isBusy,
  onPress,
}: {
  isBusy: boolean;
  onPress: () => void;
}): ReactElement | null {
  const hasLoaded = useAccountSelector(state => state.inbox.hasLoaded);
  return hasLoaded ? (
    <Button kind="link" label="Refresh" busy={isBusy} onPress={onPress} />
  ) : null;
}

const styles = StyleSheet.create({
  list: {flex: 1, overflow: 'hidden'},
  gap: {height: 8},
});
