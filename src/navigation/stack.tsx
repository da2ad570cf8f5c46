import {getDefaultHeaderHeight} from '@react-navigation/elements';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  type StackHeaderProps,
  type StackNavigationOptions,
  createStackNavigator,
} from '@react-navigation/stack';
import {type ReactElement, Suspense, memo} from 'react';
import {Platform, StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'src/components/buttons/IconButton';
import {Spinner} from 'src/components/indicators/Spinner';
import {ShortenedText, splitEnding} from 'src/components/labels/ShortenedText';
import {AppErrorBoundary} from 'src/components/layout/AppErrorBoundary';
import {inertIf} from 'src/components/layout/inertIf';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_MAX_FONT_SCALE, fonts} from 'src/theme/type';

import type {Routes} from './routes';

export const Stack = createStackNavigator<Routes>();

export const BackButton = memo(function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
  );
});

export function Title({children}: {children: string}): ReactElement {
  return (
    <ShortenedText
      role="heading"
      variant="large"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.title}
      {...splitEnding(children)}
    />
  );
}

/** The library's header has twice the views, for animations that are not used. */
function Header({options, route, layout}: StackHeaderProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const {headerTitle, headerRight, title = route.name} = options;
  const height = getDefaultHeaderHeight(layout, false, top);
  return (
    <InertWhenCovered style={[styles.header, {height, paddingTop: top}]}>
      <View style={styles.side}>
        <BackButton />
      </View>
      <View
        style={[
          styles.middle,
          options.headerTitleContainerStyle as ViewProps['style'],
        ]}>
        {typeof headerTitle === 'function' ? (
          headerTitle({children: title})
        ) : (
          <Title>{title}</Title>
        )}
      </View>
      <View style={[styles.side, styles.end]}>
        {headerRight?.({canGoBack: true})}
      </View>
    </InertWhenCovered>
  );
}

export const stackOptions: StackNavigationOptions = {
  header: props => <Header {...props} />,
  // In a browser, a detached FlashList mounts every row.
  detachPreviousScreen: false,
  // In a browser, a screen would otherwise outgrow the window.
  cardStyle: {flex: 1},
};

function InertWhenCovered({style, ...props}: ViewProps): ReactElement {
  const isCovered = !useIsFocused();
  return (
    <View
      {...props}
      {...inertIf(isCovered)}
      style={[style, isCovered && styles.covered]}
    />
  );
}

export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <InertWhenCovered style={styles.screen}>
      <AppErrorBoundary>
        <Suspense fallback={<Spinner />}>{children}</Suspense>
      </AppErrorBoundary>
    </InertWhenCovered>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  // A browser has no transitions, and would style and paint the whole stack.
  covered:
    Platform.OS === 'web' ? ({contentVisibility: 'hidden'} as object) : {},
  header: {flexDirection: 'row', alignItems: 'center'},
  // A long title shrinks, and the buttons keep their size.
  middle: {flexShrink: 1, marginHorizontal: 4},
  side: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH_TARGET,
  },
  end: {justifyContent: 'flex-end'},
  title: fonts.medium,
});
