import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Spinner} from 'src/components/indicators/Spinner';
import {NO_SCROLL_ANCHORING} from 'src/components/layout/noScrollAnchoring';
import type {Page} from 'src/domain/page';
import {usePullToRefresh} from 'src/hooks/usePullToRefresh';

import {
  QueryState,
  type QueryStatus,
  RetryBanner,
  StaleBanner,
} from './QueryState';

/** What a query hook returns, for an array or for pages of items. */
type ListQuery<Item> = QueryStatus & {
  // Not `data`, which keeps the previous argument's result while loading.
  currentData?: readonly Item[] | {pages: Page<Item>[]};
  originalArgs?: unknown;
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
};

type Props<Item> = Omit<FlashListProps<Item>, 'data' | 'keyExtractor'> & {
  query: ListQuery<Item>;
  keyExtractor: (item: Item) => string;
  /** Shown when the list has loaded and is empty. */
  empty: ReactElement;
  /** Filters, sorts or adds to the loaded items. */
  arrange?: (items: Item[]) => Item[];
};

/**
 * A list backed by a query, with its loading, empty, offline and error states.
 */
export function QueryList<Item>({
  query,
  keyExtractor,
  empty,
  arrange,
  testID,
  ...rest
}: Props<Item>): ReactElement {
  const {currentData: data, isFetchNextPageError: hasPageFailed} = query;
  const items = useMemo(() => {
    if (!data) return [];
    const all = 'pages' in data ? data.pages.flatMap(page => page.items) : data;
    // An item that moved while paging comes on two pages.
    const byKey = new Map(all.map(item => [keyExtractor(item), item]));
    const loaded = [...byKey.values()];
    return arrange?.(loaded) ?? loaded;
  }, [data, arrange, keyExtractor]);

  const {bottom} = useSafeAreaInsets();
  const {control} = usePullToRefresh(query.refetch);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  const footer = hasPageFailed ? (
    <RetryBanner error={query.error} onRetry={loadMore} />
  ) : (
    query.hasNextPage && <Spinner />
  );
  const placeholder = data ? empty : <QueryState query={query} />;
  return (
    <View testID={testID} style={styles.list}>
      {data && !hasPageFailed && <StaleBanner query={query} />}
      <FlashList
        // New query arguments remount the list, which scrolls it to the top.
        key={JSON.stringify(query.originalArgs)}
        data={items}
        keyExtractor={keyExtractor}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: bottom}}
        onEndReached={hasPageFailed ? undefined : loadMore}
        onEndReachedThreshold={1}
        // Always there: on Android, adding it later would remount the list.
        refreshControl={control}
        ListEmptyComponent={query.hasNextPage ? null : placeholder}
        ListFooterComponent={footer || null}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({list: {flex: 1}});
