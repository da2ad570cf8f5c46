import {delay} from 'es-toolkit/promise';

import type {Grant} from 'src/domain/account';
import {
  type DeviceReply,
  type PollReply,
  deviceReply,
  pollReply,
} from 'src/domain/backendContract';
import {RequestError, toFailure} from 'src/domain/failure';

import {callBackend} from './client';

const FAILURE_MESSAGES = {
  expired: 'The code expired before it was entered.',
  denied: 'Access was denied on GitHub.',
};

export function requestCode(): Promise<DeviceReply> {
  return callBackend('POST', '/auth/device', deviceReply);
}

/**
 * Polls until the code is approved, or throws why it never will be. A poll
 * that fails is tried again: phones cut connections while the browser is up.
 */
export async function awaitApproval(
  code: DeviceReply,
  signal: AbortSignal,
  onPolled: (isBackendReachable: boolean) => void,
): Promise<Grant> {
  const {signInId} = code;
  const expiresAt = Date.now() + code.expiresIn * 1000;
  let {interval} = code;

  async function poll(): Promise<PollReply | null> {
    try {
      return await callBackend('POST', '/auth/poll', pollReply, {signInId});
    } catch (error) {
      const {kind, status} = toFailure(error);
      if (kind === 'rejected' && status !== 429) throw error;
      return null;
    }
  }

  for (;;) {
    await delay(interval * 1000, {signal});
    const reply = await poll();
    if (reply?.status === 'granted') {
      const {id, host, userId, login, avatarUrl} = reply.account;
      const profile = {userId, login, avatarUrl};
      return {host, profile, credentials: reply.credentials, recordId: id};
    }
    if (reply && reply.status !== 'pending') throw signInError(reply.status);
    if (Date.now() >= expiresAt) throw signInError('expired');
    interval = reply?.interval ?? interval;
    onPolled(reply !== null);
  }
}

function signInError(reason: keyof typeof FAILURE_MESSAGES): RequestError {
  return new RequestError({
    kind: 'rejected',
    message: FAILURE_MESSAGES[reason],
  });
}
