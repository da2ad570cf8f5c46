import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  Header,
  type StackNavigationOptions,
  createStackNavigator,
} from '@react-navigation/stack';
import {type ReactElement, Suspense} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Spinner} from 'src/components/indicators/Spinner';
import {Text} from 'src/components/labels/Text';
import {CrashGuard} from 'src/components/layout/CrashGuard';
import {inertIf} from 'src/components/layout/inertIf';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {BAR_TEXT_SCALE} from 'src/theme/type';

import type {Routes} from './routes';

export const Stack = createStackNavigator<Routes>();

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
  );
}

// Cut in the middle, since a number or an extension ends most titles.
function Title({children}: {children: string}): ReactElement {
  return (
    <Text
      role="heading"
      variant="large"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={styles.title}>
      {children}
    </Text>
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
  // A long title gives way to the buttons, and not they to it.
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

function InertWhenCovered(props: ViewProps): ReactElement {
  const isFocused = useIsFocused();
  return <View {...props} {...inertIf(!isFocused)} />;
}

export function guardScreen({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <InertWhenCovered style={styles.screen}>
      <CrashGuard>
        <Suspense fallback={<Spinner />}>{children}</Suspense>
      </CrashGuard>
    </InertWhenCovered>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  title: {fontWeight: '500'},
});
