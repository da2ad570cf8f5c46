import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {TabBar} from './TabBar';
import type {TabRoutes} from './routes';
import {BookmarksScreen} from './screens/bookmarks/BookmarksScreen';
import {InboxScreen} from './screens/inbox/InboxScreen';
import {SearchScreen} from './screens/search/SearchScreen';
import {SettingsScreen} from './screens/settings/SettingsScreen';
import {renderScreenLayout} from './stack';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      // In a browser, a detached FlashList mounts every row.
      detachInactiveScreens={false}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Bookmarks" component={BookmarksScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
