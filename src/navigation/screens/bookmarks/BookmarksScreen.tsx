import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {NO_SCROLL_ANCHORING} from 'src/components/layout/noScrollAnchoring';
import {useTabBarInset} from 'src/hooks/useTabBarInset';
import {TabHeader} from 'src/navigation/components/TabHeader';
import {followRenames} from 'src/redux/bookmarks/followRenames';
import {
  useAccountDispatch,
  useAccountSelector,
  useIsOnline,
} from 'src/redux/store/hooks';

import {BookmarkRow} from './components/BookmarkRow';

export function BookmarksScreen(): ReactElement {
  const dispatch = useAccountDispatch();
  const bookmarks = useAccountSelector(state => state.bookmarks.all);
  const isOnline = useIsOnline();
  useFocusEffect(
    useCallback(() => {
      if (isOnline) void dispatch(followRenames());
    }, [dispatch, isOnline]),
  );

  return (
    <View testID="bookmarks" style={styles.screen}>
      <TabHeader title="Bookmarks" />
      <FlashList
        data={bookmarks}
        keyExtractor={({nodeId}) => nodeId}
        renderItem={({item}) => <BookmarkRow bookmark={item} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{paddingBottom: useTabBarInset()}}
        ListEmptyComponent={
          <EmptyState
            picture="bookmark-outline"
            title="No bookmarks yet"
            subtitle="Tap the bookmark icon on any repository, issue or pull request"
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
