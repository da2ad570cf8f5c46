import * as v from 'valibot';

import {type Credentials, refreshReply} from 'src/domain/backendContract';

import {callBackend} from './client';

/**
 * Null when the refresh token is no longer valid, or the backend has no such
 * record.
 */
export async function refreshCredentials(
  accountId: string,
  refreshToken: string,
): Promise<Credentials | null> {
  const reply = await callBackend('POST', '/auth/refresh', refreshReply, {
    accountId,
    refreshToken,
  });
  return reply.status === 'granted' ? reply.credentials : null;
}

export async function deleteAccountRecord(id: string): Promise<void> {
  await callBackend('DELETE', `/accounts/${encodeURIComponent(id)}`, v.any());
}
