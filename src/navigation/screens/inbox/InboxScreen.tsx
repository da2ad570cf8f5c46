import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {loadLazyScreens} from 'src/navigation/lazyScreen';
import {DraftsLink} from 'src/navigation/screens/drafts/DraftsLink';
import {useAccountSelector} from 'src/redux/store/hooks';

import {FilterBar} from './components/FilterBar';
import {InboxBanners} from './components/InboxBanners';
import {InboxHeader} from './components/InboxHeader';
import {InboxList} from './components/InboxList';
import {SendingProgress} from './components/SendingProgress';

const AFTER_FIRST_ROWS_MS = 300;

export function InboxScreen(): ReactElement {
  const hasLoaded = useAccountSelector(state => state.inbox.hasLoaded);
  useEffect(() => {
    if (!hasLoaded) return;
    const load = (): void => void loadLazyScreens().catch(() => {});
    const timer = setTimeout(load, AFTER_FIRST_ROWS_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded]);

  return (
    <View style={styles.screen}>
      <InboxHeader />
      <InboxBanners />
      <DraftsLink />
      <FilterBar />
      <SendingProgress />
      <InboxList />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
