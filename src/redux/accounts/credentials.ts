import {attempt} from 'es-toolkit/util';

import {refreshCredentials} from 'src/apis/backend/accounts';
import {keychain} from 'src/device/keychain';
import type {Account} from 'src/domain/account';
import type {Credentials} from 'src/domain/backendContract';
import {FAILURES, RequestError} from 'src/domain/failure';

export type CredentialStore = {
  token(): Promise<string>;
  renew(refused: string): Promise<boolean>;
  /** Signs out, unless the refused token has been replaced since. */
  refuse(refused: string): void;
  replace(credentials: Credentials): Promise<void>;
  forget(): Promise<void>;
};

/** A damaged entry counts as none, which leads to signing in again. */
function parseCredentials(stored: string | null): Credentials | null {
  const [, parsed] = attempt(() => JSON.parse(stored ?? '') as Credentials);
  return typeof parsed?.token === 'string' ? parsed : null;
}

/** Holds one account's tokens. Concurrent renewals share one request. */
export function createCredentialStore(
  getAccount: () => Account,
  onSignedOut: () => void,
): CredentialStore {
  const {tokenRef} = getAccount();
  let current: Credentials | null = null;
  let renewal: Promise<boolean> | null = null;

  async function load(): Promise<Credentials> {
    if (!current) {
      const stored = await keychain.read(tokenRef);
      current ??= parseCredentials(stored);
    }
    if (current && !getAccount().isSignedOut) return current;
    onSignedOut();
    throw new RequestError(FAILURES.signedOut);
  }

  async function replace(credentials: Credentials): Promise<void> {
    current = credentials;
    await keychain.write(tokenRef, JSON.stringify(credentials));
  }

  async function refresh(refused: string): Promise<boolean> {
    const before = await load();
    if (before.token !== refused) return true;
    const {recordId} = getAccount();
    if (!before.refreshToken || !recordId) return false;
    const renewed = await refreshCredentials(recordId, before.refreshToken);
    // The account may have been removed, or signed in afresh, meanwhile.
    if (current !== before) return current !== null;
    if (renewed) await replace(renewed);
    return renewed !== null;
  }

  return {
    token: async () => (await load()).token,
    renew: refused =>
      (renewal ??= refresh(refused).finally(() => (renewal = null))),
    refuse(refused) {
      if (current?.token === refused) onSignedOut();
    },
    replace,
    async forget() {
      current = null;
      await keychain.remove(tokenRef);
    },
  };
}
