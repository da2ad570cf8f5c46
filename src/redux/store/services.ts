import type {GitHubClient} from 'src/apis/github/client';
import type {Storage} from 'src/device/storage';
import type {Account} from 'src/domain/account';

import type {AppStore} from './appStore';

/** What one account's thunks and queries work with. */
export type Services = {
  account(): Account;
  github: GitHubClient;
  storage: Storage;
  app: AppStore;
  /** Resolves once every change to the store so far has been written. */
  flushStorage(): Promise<void>;
};
