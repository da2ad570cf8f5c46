import {type Context, Hono} from 'hono';
import {randomBytes} from 'node:crypto';

import type {Env} from '../call';
import type {World} from '../world';

export const USER_CODE = 'WDJB-MJHT';
const DEVICE_GRANT = 'urn:ietf:params:oauth:grant-type:device_code';
const CODE_SECONDS = 900;
const REFRESH_SECONDS = 15_897_600;

type FormFields = Record<string, string | undefined>;
type OAuthReply = Record<string, string | number>;
type PendingSignIn = {
  scopes: string[];
  replies: string[];
  interval: number;
  expiresAt: number;
  polledAt: number;
};

const failure = (error: string): OAuthReply => ({
  error,
  error_description: error.replaceAll('_', ' '),
  error_uri: 'https://docs.github.com/apps/oauth-apps',
});

/** Both calls take JSON or a form, and answer a form unless asked for JSON. */
async function exchange(
  c: Context<Env>,
  answer: (fields: FormFields) => OAuthReply,
): Promise<Response> {
  const body =
    c.var.logged.body ??
    Object.fromEntries(new URLSearchParams(await c.req.text()));
  const fields: FormFields = {...c.req.query(), ...body};
  const reply = fields.client_id
    ? answer(fields)
    : failure('incorrect_client_credentials');
  if (c.req.header('Accept')?.includes('json')) return c.json(reply);
  return c.body(
    String(new URLSearchParams(reply as Record<string, string>)),
    200,
    {
      'Content-Type': 'application/x-www-form-urlencoded',
    },
  );
}

export function deviceFlow(world: World): Hono<Env> {
  const signIns = new Map<string, PendingSignIn>();
  let approvals = 0;

  function grant(login: string, scopes: string[]): OAuthReply {
    const {tokenSeconds: expiresIn, fixedTokens} = world.device;
    const value = fixedTokens[login];
    const access_token = world.addToken(login, {
      kind: 'oauth',
      scopes,
      expiresIn,
      ...(value && {value}),
    });
    const refresh_token = world.tokens.get(access_token)?.refreshToken;
    return {
      access_token,
      token_type: 'bearer',
      scope: scopes.join(','),
      ...(refresh_token && {
        expires_in: expiresIn ?? 0,
        refresh_token,
        refresh_token_expires_in: REFRESH_SECONDS,
      }),
    };
  }

  function start({scope = ''}: FormFields, webUrl: string): OAuthReply {
    const device_code = randomBytes(20).toString('hex');
    const {interval, replies} = world.device;
    signIns.set(device_code, {
      scopes: scope.split(/[ ,]+/).filter(Boolean).sort(),
      replies: [...replies],
      interval,
      expiresAt: world.clock.ms() + CODE_SECONDS * 1000,
      polledAt: world.clock.ms(),
    });
    return {
      device_code,
      user_code: USER_CODE,
      verification_uri: `${webUrl}/login/device`,
      expires_in: CODE_SECONDS,
      interval,
    };
  }

  function poll({device_code = ''}: FormFields): OAuthReply {
    const signIn = signIns.get(device_code);
    if (!signIn) return failure('incorrect_device_code');
    const now = world.clock.ms();
    if (now >= signIn.expiresAt) return failure('expired_token');
    const {enforceInterval, logins} = world.device;
    const isEarly = now - signIn.polledAt < signIn.interval * 1000;
    signIn.polledAt = now;
    const error =
      enforceInterval && isEarly ? 'slow_down' : signIn.replies.shift();
    if (error === 'slow_down') {
      signIn.interval += 5;
      return {...failure(error), interval: signIn.interval};
    }
    // Any reply other than pending or slow_down ends the sign-in.
    if (error && error !== 'authorization_pending') signIn.replies = [error];
    if (error) return failure(error);
    signIns.delete(device_code);
    return grant(logins[approvals++ % logins.length] ?? 'demo', signIn.scopes);
  }

  function refresh({refresh_token}: FormFields): OAuthReply {
    const old = [...world.tokens.values()].find(
      token => token.refreshToken === refresh_token,
    );
    if (!old) return failure('bad_refresh_token');
    world.revoke(old.value);
    // Refreshing an expiring token gives another expiring token.
    world.device.tokenSeconds ??= 8 * 3600;
    return grant(old.user.login, old.scopes);
  }

  function token(fields: FormFields): OAuthReply {
    if (fields.grant_type === DEVICE_GRANT) return poll(fields);
    if (fields.grant_type === 'refresh_token') return refresh(fields);
    return failure('unsupported_grant_type');
  }

  return new Hono<Env>()
    .post('/device/code', c =>
      exchange(c, fields => start(fields, c.var.site.webUrl)),
    )
    .post('/oauth/access_token', c => exchange(c, token));
}
