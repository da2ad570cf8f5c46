import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {BlurView} from 'expo-blur';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/labels/Icon';
import {TAB_BAR_HEIGHT} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import type {TabRoutes} from './routes';

const ICONS = {
  Inbox: 'file-tray',
  Search: 'search',
  Bookmarks: 'bookmark',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, string>;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {Platform.OS === 'ios' && (
        <BlurView
          tint="systemChromeMaterial"
          intensity={100}
          style={StyleSheet.absoluteFill}
        />
      )}
      {state.routes.map(({key, name}, index) => {
        const isActive = index === state.index;
        const icon = ICONS[name as keyof TabRoutes];
        function select(): void {
          navigation.emit({
            type: 'tabPress',
            target: key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        }
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isActive}
            onPress={select}
            style={styles.tab}>
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={28}
              color={isActive ? 'accent' : 'ink'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: Platform.OS === 'ios' ? undefined : colors.page,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
