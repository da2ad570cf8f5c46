import {createGitHubClient} from 'src/apis/github/client';
import {openStorage} from 'src/device/storage';
import type {Account} from 'src/domain/account';
import {
  accountSignedOut,
  selectAccounts,
} from 'src/redux/accounts/accountsSlice';
import {
  type CredentialStore,
  createCredentialStore,
} from 'src/redux/accounts/credentials';
import {
  rateLimitHit,
  reachChanged,
  selectBlockedUntil,
} from 'src/redux/connection/connectionSlice';
import {type InboxSync, createInboxSync} from 'src/redux/inbox/inboxSync';
import {
  type Persistence,
  startPersistence,
} from 'src/redux/persistence/persistence';
import {createStorageListener} from 'src/redux/persistence/storageRecovery';
import {
  type AccountStore,
  createAccountStore,
} from 'src/redux/store/accountStore';
import type {AppStore} from 'src/redux/store/appStore';
import type {Services} from 'src/redux/store/services';

/** A signed-in account's store, HTTP client and storage. */
export type Session = Services & {
  store: AccountStore;
  credentials: CredentialStore;
  persistence: Persistence;
  inbox: InboxSync;
  /** Stops all its work. What it stored stays. */
  close(): void;
};

export function openSession(app: AppStore, opened: Account): Session {
  const {id, host} = opened;
  const account = (): Account =>
    selectAccounts(app.getState()).find(other => other.id === id) ?? opened;
  const credentials = createCredentialStore(account, () =>
    app.dispatch(accountSignedOut(id)),
  );
  const github = createGitHubClient(host, {
    token: credentials.token,
    renew: credentials.renew,
    onSignedOut: credentials.refuse,
    blockedUntil: (resource): number =>
      selectBlockedUntil(store.getState(), resource, Date.now()),
    onRateLimit(resources, until) {
      store.dispatch(rateLimitHit({resources, until}));
    },
    onReach(isReachable) {
      if (store.getState().connection.isReachable === isReachable) return;
      store.dispatch(reachChanged(isReachable));
    },
  });
  const storage = openStorage(
    id,
    createStorageListener(id, () => app),
  );
  const services: Services = {
    account,
    github,
    app,
    storage,
    flushStorage: () => persistence.flush(),
  };
  const store = createAccountStore(services);
  const persistence = startPersistence(store, storage);
  const inbox = createInboxSync(store, services);
  void persistence.loaded.then(inbox.start);

  return {
    ...services,
    store,
    credentials,
    persistence,
    inbox,
    close() {
      inbox.stop();
      persistence.stop();
      github.close();
    },
  };
}
