import type {ReactElement} from 'react';

import {SheetHost} from 'src/contexts/SheetHost';
import {ToastHost} from 'src/contexts/ToastHost';

import {TabNavigator} from './TabNavigator';
import {SignInWarning} from './components/SignInWarning';
import {lazyScreen} from './lazyScreen';
import {DraftsScreen} from './screens/drafts/DraftsScreen';
import {NoticeScreen} from './screens/inbox/NoticeScreen';
import {QueueToast} from './screens/inbox/components/QueueToast';
import {SignInScreen} from './screens/signIn/SignInScreen';
import {threadOptions} from './screens/thread/threadOptions';
import {Stack, renderScreenLayout, stackOptions} from './stack';
import {backGestureListeners} from './useIsInSight';

const Composer = lazyScreen('ComposerScreen');
const History = lazyScreen('HistoryScreen');
const Diff = lazyScreen('DiffScreen');
const Thread = lazyScreen('ThreadScreen');

const Repository = lazyScreen('RepositoryScreen');
const Code = lazyScreen('CodeScreen');

const NO_HEADER = {headerShown: false};

export function SignedInNavigator(): ReactElement {
  return (
    <ToastHost persistentToast={<QueueToast />}>
      <SignInWarning />
      <SheetHost>
        <Stack.Navigator
          screenOptions={stackOptions}
          screenListeners={backGestureListeners}
          screenLayout={renderScreenLayout}>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={NO_HEADER}
          />
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={NO_HEADER}
          />
          <Stack.Screen
            name="Composer"
            component={Composer}
            options={NO_HEADER}
          />
          <Stack.Screen name="Drafts" component={DraftsScreen} />
          <Stack.Screen
            name="History"
            component={History}
            options={{title: 'Recently cleared'}}
          />
          <Stack.Screen name="Notice" component={NoticeScreen} />
          <Stack.Screen name="Diff" component={Diff} />
          <Stack.Screen
            name="Thread"
            component={Thread}
            options={threadOptions}
          />

          <Stack.Screen name="Repository" component={Repository} />
          <Stack.Screen name="Code" component={Code} />
        </Stack.Navigator>
      </SheetHost>
    </ToastHost>
  );
}
