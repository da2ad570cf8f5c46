import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  type StackNavigationOptions,
  createStackNavigator,
} from '@react-navigation/stack';
import {type ReactElement, type ReactNode, Suspense} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Spinner} from 'src/components/indicators/Spinner';
import {CrashGuard} from 'src/components/layout/CrashGuard';
import {inertIf} from 'src/components/layout/inertIf';
import {textStyles} from 'src/theme/type';

import type {Routes} from './routes';

export const Stack = createStackNavigator<Routes>();

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
  );
}

export const stackOptions: StackNavigationOptions = {
  headerTitleAlign: 'center',
  headerTitleStyle: {fontSize: textStyles.large.fontSize, fontWeight: '500'},
  headerShadowVisible: false,
  headerLeft: () => <BackButton />,
  // In a browser, a detached FlashList mounts every row.
  detachPreviousScreen: false,
  // In a browser, a screen would otherwise outgrow the window.
  cardStyle: {flex: 1},
};

function InertWhenCovered({children}: {children: ReactNode}): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen} {...inertIf(!isFocused)}>
      {children}
    </View>
  );
}

export function guardScreen({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <InertWhenCovered>
      <CrashGuard>
        <Suspense fallback={<Spinner />}>{children}</Suspense>
      </CrashGuard>
    </InertWhenCovered>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
