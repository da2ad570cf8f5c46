import {useNavigation} from '@react-navigation/native';
import {
  type StackNavigationOptions,
  createStackNavigator,
} from '@react-navigation/stack';
import {type ReactElement, Suspense} from 'react';

import {IconButton} from 'src/components/buttons/IconButton';
import {Spinner} from 'src/components/indicators/Spinner';
import {CrashGuard} from 'src/components/layout/CrashGuard';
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

export function guardScreen({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <CrashGuard>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </CrashGuard>
  );
}
