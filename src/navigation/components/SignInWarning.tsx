import {useEffect} from 'react';

import {useToast} from 'src/contexts/ToastHost';
import {warningShown} from 'src/redux/accounts/accountsSlice';
import {useAppSelector, useRuntime, useSession} from 'src/redux/store/hooks';

/** Shows one toast after sign-in if the pasted token lacks a scope. */
export function SignInWarning(): null {
  const {app} = useRuntime();
  const toast = useToast();
  const {id, warning} = useSession().account();
  const isDue = useAppSelector(state => state.accounts.pendingWarningId === id);
  useEffect(() => {
    if (!isDue || !warning) return;
    toast(warning);
    app.dispatch(warningShown());
  }, [isDue, warning, toast, app]);
  return null;
}
