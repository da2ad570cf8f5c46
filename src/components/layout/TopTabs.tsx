import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {TabView} from 'react-native-tab-view';

import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

type Props<Key extends string> = {
  tabs: {key: Key; title: string}[];
  active: Key;
  onChange: (key: Key) => void;
  /** Called for a tab once it has been shown; it then stays mounted. */
  renderTab: (key: Key) => ReactNode;
};

export function TopTabs<Key extends string>({
  tabs,
  active,
  onChange,
  renderTab,
}: Props<Key>): ReactElement {
  const styles = useStyles();
  const index = Math.max(
    0,
    tabs.findIndex(({key}) => key === active),
  );
  const bar = (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}>
        {tabs.map(({key, title}) => (
          <Touchable
            key={key}
            role="tab"
            label={title}
            aria-selected={key === active}
            onPress={() => onChange(key)}
            style={[styles.tab, key === active && styles.active]}>
            <Text variant="large" color={key === active ? 'ink' : 'secondary'}>
              {title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
  return (
    <TabView
      lazy
      // Code and tables scroll sideways, and would fight a swipe.
      swipeEnabled={false}
      animationEnabled={false}
      navigationState={{index, routes: tabs}}
      onIndexChange={next => onChange(tabs[next]?.key ?? active)}
      renderTabBar={() => bar}
      renderScene={({route}) => renderTab(route.key)}
    />
  );
}

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.page},
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  active: {borderBottomColor: colors.accent},
}));
