import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  Header,
  type StackNavigationOptions,
  createStackNavigator,
} from '@react-navigation/stack';
import {type ReactElement, Suspense, memo} from 'react';
import {Platform, StyleSheet, View, type ViewProps} from 'react-native';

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

export const stackOptions: StackNavigationOptions = {
  headerTitleAlign: 'center',
  header: props => (
    <InertWhenCovered>
      <Header {...props} />
    </InertWhenCovered>
  ),
  headerTitle: ({children}) => <Title>{children}</Title>,
  // A long title shrinks, and the buttons keep their size.
  headerTitleContainerStyle: {flexShrink: 1, marginHorizontal: 4},
  headerLeftContainerStyle: {minWidth: TOUCH_TARGET},
  headerRightContainerStyle: {minWidth: TOUCH_TARGET},
  headerShadowVisible: false,
  headerLeft: () => <BackButton />,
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
  // A browser has no transitions, and would paint every screen in the stack.
  covered: Platform.OS === 'web' ? ({visibility: 'hidden'} as object) : {},
  title: fonts.medium,
});
