import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Grant} from 'src/domain/account';
import {useRuntime} from 'src/redux/store/hooks';

/** Returns the last step of a sign-in: store the account, show its inbox. */
export function useCompleteSignIn(): (grant: Grant) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useNavigation();
  return useCallback(
    async grant => {
      const before = runtime.activeSession();
      await runtime.signIn(grant);
      // Switching to another account remounts the navigator, which opens the
      // inbox.
      if (runtime.activeSession() !== before) return;
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Inbox'}));
    },
    [runtime, navigation],
  );
}
