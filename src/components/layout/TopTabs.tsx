import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {TabView} from 'react-native-tab-view';

import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {inertIf} from './inertIf';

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
        keyboardShouldPersistTaps="handled"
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
            <Text
              variant="large"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              color={key === active ? 'ink' : 'secondary'}>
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
      // Code and tables scroll sideways, which conflicts with swiping between
      // tabs.
      swipeEnabled={false}
      animationEnabled={false}
      navigationState={{index, routes: tabs}}
      onIndexChange={next => onChange(tabs[next]?.key ?? active)}
      renderTabBar={() => bar}
      renderScene={({route}) => (
        <View style={styles.scene} {...inertIf(route.key !== active)}>
          {renderTab(route.key)}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.page},
  scene: {flex: 1},
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  active: {borderBottomColor: colors.accent},
}));
