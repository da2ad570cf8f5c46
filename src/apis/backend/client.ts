import {getRandomValues} from 'expo-crypto';
import {fromUint8Array} from 'js-base64';
import * as v from 'valibot';

import {createHttp, exchange} from 'src/apis/http';
import {config} from 'src/device/config';
import {keychain} from 'src/device/keychain';
import {FAILURES, RequestError} from 'src/domain/failure';

const SECRET_KEY = 'install-secret';
const NO_BACKEND = 'This build has no sign-in server. Use a token instead.';

let secret: Promise<string> | undefined;

async function loadSecret(): Promise<string> {
  const stored = await keychain.read(SECRET_KEY);
  if (stored) return stored;
  const made = fromUint8Array(getRandomValues(new Uint8Array(32)), true);
  await keychain.write(SECRET_KEY, made);
  return made;
}

/** Calls the accounts backend as this install. It never gets an access token. */
export async function callBackend<T>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  replyShape: v.GenericSchema<unknown, T>,
  data?: object,
): Promise<T> {
  if (config.backendUrl === null) {
    throw new RequestError({kind: 'rejected', message: NO_BACKEND});
  }
  secret ??= loadSecret().catch((error: unknown) => {
    secret = undefined;
    throw error;
  });
  const {status, body} = await exchange(createHttp(config.backendUrl), {
    method,
    url: path,
    data,
    headers: {Authorization: `Bearer ${await secret}`},
  });
  if (status >= 300) {
    const {message, isFinal} = Object(body) as {
      message?: string;
      isFinal?: boolean;
    };
    throw new RequestError({
      kind: status >= 500 && !isFinal ? 'server' : 'rejected',
      message: message ?? `The sign-in server failed (error ${status}).`,
      status,
    });
  }
  const reply = v.safeParse(replyShape, body);
  if (!reply.success) throw new RequestError(FAILURES.garbled);
  return reply.output;
}
