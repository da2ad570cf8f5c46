import {setTimeout as sleep} from 'node:timers/promises';

import type {SignIns} from 'server/store/signIns';
import type {
  DeviceReply,
  PollReply,
  RefreshReply,
} from 'src/domain/backendContract';

import {exchange, oauthError, requestCode} from './oauth';
import type {OAuthProvider} from './provider';

/** A poll's result, before we know whose token it is. */
export type PollResult = Exclude<PollReply, {status: 'granted'}> | RefreshReply;

const SLOW_DOWN_SECONDS = 5;
// A poll up to this early waits until it is due; an earlier one gets "pending"
// at once.
const HOLD_MS = 1000;

export async function beginSignIn(
  provider: OAuthProvider,
  signIns: SignIns,
): Promise<DeviceReply> {
  const code = await requestCode(provider);
  await signIns.save(code.device_code, {
    interval: code.interval,
    polledAt: Date.now(),
    expiresAt: Date.now() + code.expires_in * 1000,
  });
  return {
    signInId: code.device_code,
    userCode: code.user_code,
    verificationUrl: code.verification_uri,
    expiresIn: code.expires_in,
    interval: code.interval,
    isDemo: provider.host.isDemo,
  };
}

/** Asks GitHub no more often than it allows, however often the app asks. */
export async function pollSignIn(
  provider: OAuthProvider,
  signIns: SignIns,
  deviceCode: string,
): Promise<PollResult> {
  const signIn = await signIns.find(deviceCode);
  if (!signIn) return {status: 'expired'};

  const wait = signIn.polledAt + signIn.interval * 1000 - Date.now();
  if (wait > HOLD_MS) return {status: 'pending', interval: signIn.interval};
  if (wait > 0) await sleep(wait);

  const pending = async (interval: number): Promise<PollResult> => {
    await signIns.save(deviceCode, {...signIn, interval, polledAt: Date.now()});
    return {status: 'pending', interval};
  };
  const reply = await exchange(provider, {
    grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
    device_code: deviceCode,
  });
  if ('token' in reply) return {status: 'granted', credentials: reply};

  switch (reply.error) {
    case 'authorization_pending':
      return pending(signIn.interval);
    case 'slow_down':
      return pending(reply.interval ?? signIn.interval + SLOW_DOWN_SECONDS);
    case 'access_denied':
      return {status: 'denied'};
    case 'expired_token':
    case 'token_expired':
    // GitHub also sends this for a code already used. In each case the user
    // needs a new code.
    case 'incorrect_device_code':
      return {status: 'expired'};
    default:
      throw oauthError(reply.error);
  }
}

export async function refreshTokens(
  provider: OAuthProvider,
  refreshToken: string,
): Promise<RefreshReply> {
  const reply = await exchange(provider, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  if ('token' in reply) return {status: 'granted', credentials: reply};
  if (reply.error === 'bad_refresh_token') return {status: 'denied'};
  throw oauthError(reply.error);
}
