import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {NO_SCROLL_ANCHORING} from 'src/components/layout/noScrollAnchoring';
import {locateDrafts} from 'src/redux/composer/checkDrafts';
import {selectDrafts} from 'src/redux/composer/drafts';
import {
  useAccountDispatch,
  useAccountSelector,
  useIsOnline,
} from 'src/redux/store/hooks';

import {DraftRow} from './DraftRow';

export function DraftsScreen(): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const dispatch = useAccountDispatch();
  const drafts = useAccountSelector(selectDrafts);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void dispatch(locateDrafts());
  }, [dispatch, isOnline]);

  return (
    <FlashList
      testID="drafts"
      data={drafts}
      keyExtractor={({key}) => key}
      renderItem={({item}) => <DraftRow draft={item} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{paddingBottom: bottom}}
      ListEmptyComponent={
        <EmptyState
          picture="create-outline"
          title="No drafts"
          subtitle="What you write and do not send is kept here."
        />
      }
    />
  );
}
