import {openStorage} from 'src/device/storage';
import {type Account, type Grant, accountIdOf} from 'src/domain/account';
import {
  accountRemoved,
  accountSignedIn,
  oauthNoticeChanged,
  selectAccounts,
  selectActiveAccount,
} from 'src/redux/accounts/accountsSlice';
import {deleteRemovedRecords} from 'src/redux/accounts/deleteRemovedRecords';
import {githubApi} from 'src/redux/api/githubApi';
import {startPersistence} from 'src/redux/persistence/persistence';
import {
  createStorageListener,
  retryStorageFailures,
} from 'src/redux/persistence/storageRecovery';
import {APP_OWNER} from 'src/redux/persistence/storedEntries';
import {type AppStore, createAppStore} from 'src/redux/store/appStore';

import {type Session, openSession} from './session';

/** Everything that outlives a screen. The background task shares it. */
export type Runtime = {
  app: AppStore;
  loaded: Promise<void>;
  /** The active account's session; null if none is signed in. */
  activeSession(): Session | null;
  /** The session of every account that is signed in. */
  allSessions(): Session[];
  /** Adds the account, or renews it, and makes it the active one. */
  signIn(grant: Grant): Promise<void>;
  /** Forgets the account's token and wipes its data. */
  removeAccount(account: Account): Promise<void>;
  /** Resolves once every change so far is stored. */
  flush(): Promise<void>;
  close(): void;
};

export function createRuntime(): Runtime {
  const storage = openStorage(
    APP_OWNER,
    createStorageListener(APP_OWNER, () => app),
  );
  const app: AppStore = createAppStore(storage);
  const persistence = startPersistence(app, storage);
  // Kept across switches, so that each stored entry has a single writer.
  const sessions = new Map<string, Session>();

  function sessionOf(account: Account): Session {
    const session = sessions.get(account.id) ?? openSession(app, account);
    sessions.set(account.id, session);
    return session;
  }

  function activeSession(): Session | null {
    const account = selectActiveAccount(app.getState());
    return account && !account.isSignedOut ? sessionOf(account) : null;
  }

  const allSessions = (): Session[] =>
    selectAccounts(app.getState())
      .filter(account => !account.isSignedOut)
      .map(sessionOf);

  // An account that is not on screen may have clears to send. It loads second.
  let isClosed = false;
  void persistence.loaded
    .then(() => activeSession()?.persistence.loaded)
    .then(() => {
      if (isClosed) return;
      allSessions();
      void deleteRemovedRecords(app);
    });

  async function flush(): Promise<void> {
    const all = [...sessions.values()].map(session => session.persistence);
    await Promise.all([persistence, ...all].map(each => each.flush()));
  }
  const stopRetries = retryStorageFailures(app, flush);

  /** Waits for writes, since a reset would forget that they are under way. */
  async function clearQueries({store}: Session): Promise<void> {
    await Promise.all(
      store.dispatch(githubApi.util.getRunningMutationsThunk()),
    );
    if (active?.store !== store) store.dispatch(githubApi.util.resetApiState());
  }

  let active: Session | null = null;
  let device = app.getState().device;
  app.subscribe(() => {
    const [previous, before] = [active, device];
    active = activeSession();
    device = app.getState().device;
    if (previous && previous !== active) void clearQueries(previous);
    const hasReconnected = device.isOnline && !before.isOnline;
    if (hasReconnected) {
      active?.store.dispatch(githubApi.internalActions.onOnline());
    }
    if (hasReconnected || (device.isForeground && !before.isForeground)) {
      void deleteRemovedRecords(app);
    }
  });

  return {
    app,
    loaded: persistence.loaded,
    activeSession,
    allSessions,
    async signIn({host, profile, credentials, recordId, warning}) {
      const id = accountIdOf(host, profile.userId);
      const known = app.getState().accounts.list.find(each => each.id === id);
      const account: Account = {
        ...profile,
        id,
        host,
        tokenRef: `token.${id}`,
        recordId: recordId ?? known?.recordId ?? null,
        isSignedOut: false,
        warning,
        addedAt: new Date().toISOString(),
      };
      await sessionOf(account).credentials.replace(credentials);
      app.dispatch(accountSignedIn(account));
      if (recordId && !host.isDemo) app.dispatch(oauthNoticeChanged(id));
    },
    async removeAccount(account) {
      const session = sessionOf(account);
      session.close();
      app.dispatch(accountRemoved(account.id));
      sessions.delete(account.id);
      // The record holds no secret, so a backend that is down blocks nothing.
      void deleteRemovedRecords(app);
      await Promise.all([session.credentials.forget(), session.storage.wipe()]);
    },
    flush,
    close() {
      isClosed = true;
      stopRetries();
      persistence.stop();
      sessions.forEach(session => session.close());
      // Ends the timers that would drop unused queries.
      active?.store.dispatch(githubApi.util.resetApiState());
    },
  };
}
