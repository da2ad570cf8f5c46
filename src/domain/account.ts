import type {Credentials} from './backendContract';
import type {Host} from './config';

export type Profile = {userId: number; login: string; avatarUrl: string};

export type Account = Profile & {
  id: string;
  host: Host;
  /** The key of its credentials in secure storage. */
  tokenRef: string;
  /** Its record on the backend; null when signed in with a pasted token. */
  recordId: string | null;
  /** The host refused its token. Its data waits for the next sign-in. */
  isSignedOut: boolean;
  /** What its token cannot do, for want of a scope. */
  warning?: string;
  addedAt: string;
};

/** The outcome of a sign-in, by either way. */
export type Grant = Pick<Account, 'host' | 'recordId' | 'warning'> & {
  profile: Profile;
  credentials: Credentials;
};

/**
 * The same for one user on one host however they sign in, and made only of
 * characters that secure storage allows in a key.
 */
export function accountIdOf(host: Host, userId: number): string {
  const place = host.apiUrl.replace(
    /[^a-z0-9.]/gi,
    character => `_${character.charCodeAt(0).toString(16)}_`,
  );
  return `${userId}-${place}`;
}

/** Only GitHub's own page can revoke a token: the app holds no secret. */
export function revokeUrlOf(account: Account, clientId: string | null): string {
  const settings = `${account.host.webUrl}/settings`;
  if (!account.recordId) return `${settings}/tokens`;
  return clientId
    ? `${settings}/connections/applications/${clientId}`
    : `${settings}/applications`;
}
