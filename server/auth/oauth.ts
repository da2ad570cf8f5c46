import {HTTPException} from 'hono/http-exception';
import * as v from 'valibot';

import type {Credentials} from 'src/domain/backendContract';
import {SCOPES} from 'src/domain/config';

import {type OAuthProvider, ProviderRefusal, callProvider} from './provider';

// GitHub reports an OAuth failure in the body, mostly with status 200.
const failure = v.object({error: v.string(), interval: v.optional(v.number())});

const deviceCode = v.object({
  device_code: v.string(),
  user_code: v.string(),
  verification_uri: v.string(),
  expires_in: v.number(),
  interval: v.optional(v.number(), 5),
});

const tokens = v.object({
  access_token: v.string(),
  refresh_token: v.nullish(v.string()),
});

const user = v.object({
  id: v.number(),
  login: v.string(),
  avatar_url: v.string(),
});

const UNKNOWN_APP = "GitHub does not know this server's GITHUB_CLIENT_ID.";
const EXPLANATIONS = new Map([
  ['device_flow_disabled', "Device flow is off in this server's OAuth app."],
  ['incorrect_client_credentials', UNKNOWN_APP],
  ['Not Found', UNKNOWN_APP],
]);

/** The error for an OAuth code that the user can do nothing about. */
export function oauthError(code: string): HTTPException {
  if (code === 'server_error' || code === 'temporarily_unavailable')
    return new HTTPException(502, {message: 'GitHub has trouble. Try again.'});
  const cause = EXPLANATIONS.get(code) ?? `GitHub refused sign-in (${code}).`;
  return new ProviderRefusal(`${cause} Use a token instead.`);
}

function post<Reply>(
  provider: OAuthProvider,
  path: string,
  fields: Record<string, string>,
  schema: v.GenericSchema<unknown, Reply>,
): Promise<Reply | v.InferOutput<typeof failure>> {
  const body = new URLSearchParams({client_id: provider.clientId, ...fields});
  return callProvider(
    provider,
    `${provider.host.webUrl}/login/${path}`,
    {method: 'POST', body},
    v.union([schema, failure]),
  );
}

export async function requestCode(
  provider: OAuthProvider,
): Promise<v.InferOutput<typeof deviceCode>> {
  const fields = {scope: SCOPES.join(' ')};
  const reply = await post(provider, 'device/code', fields, deviceCode);
  if ('error' in reply) throw oauthError(reply.error);
  return reply;
}

/** Trades a device code or a refresh token for credentials. */
export async function exchange(
  provider: OAuthProvider,
  grant: Record<string, string>,
): Promise<Credentials | v.InferOutput<typeof failure>> {
  const reply = await post(provider, 'oauth/access_token', grant, tokens);
  if ('error' in reply) return reply;
  return {token: reply.access_token, refreshToken: reply.refresh_token || null};
}

export function readUser(
  provider: OAuthProvider,
  token: string,
): Promise<v.InferOutput<typeof user>> {
  const headers = {Authorization: `Bearer ${token}`};
  return callProvider(
    provider,
    `${provider.host.apiUrl}/user`,
    {headers},
    user,
  );
}
