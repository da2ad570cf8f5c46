import {createContext, useContext} from 'react';
import {
  type ReactReduxContextValue,
  createSelectorHook,
  useDispatch,
  useSelector,
} from 'react-redux';

import type {Runtime} from 'src/redux/runtime/runtime';
import type {Session} from 'src/redux/runtime/session';

import type {AccountState, AccountStore} from './accountStore';
import type {AppState} from './appStore';

export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const AppStoreContext = createContext<ReactReduxContextValue | null>(
  null,
);

/** Accounts, settings and the device. Dispatch with `useRuntime().app`. */
export const useAppSelector =
  createSelectorHook(AppStoreContext).withTypes<AppState>();

/** The active account's store. */
export const useAccountSelector = useSelector.withTypes<AccountState>();
export const useAccountDispatch =
  useDispatch.withTypes<AccountStore['dispatch']>();

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext');
  return runtime;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in account');
  return session;
}

/** Writes are disabled while this is false. */
export function useIsOnline(): boolean {
  return useAppSelector(state => state.device.isOnline);
}
