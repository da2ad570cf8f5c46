import type {Context} from 'hono';
import {bodyLimit} from 'hono/body-limit';
import {createMiddleware} from 'hono/factory';
import {HTTPException} from 'hono/http-exception';
import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import * as v from 'valibot';

import {hashSecret} from 'server/store/hashSecret';

export type InstallEnv = {Variables: {install: string}};

const BODY_BYTES = 4096;

/**
 * Identifies the caller by the hash of its install secret. The secret is never
 * stored.
 */
export const identifyInstall = createMiddleware<InstallEnv>(async (c, next) => {
  const header = c.req.header('Authorization') ?? '';
  const secret = /^Bearer +(\S{32,512})$/i.exec(header)?.[1];
  if (!secret) {
    throw new HTTPException(401, {
      message: "Send the install's secret (32 to 512 characters) as a Bearer.",
    });
  }
  c.set('install', hashSecret(secret));
  c.header('Cache-Control', 'no-store');
  await next();
});

export const limitBody = bodyLimit({
  maxSize: BODY_BYTES,
  onError: c => c.json({message: `The body is over ${BODY_BYTES} bytes.`}, 413),
});

export async function readBody<Body>(
  c: Context,
  schema: v.GenericSchema<unknown, Body>,
): Promise<Body> {
  const json: unknown = await c.req.json().catch(() => null);
  const body = v.safeParse(schema, json);
  if (body.success) return body.output;
  const field = !Array.isArray(json) && v.getDotPath(body.issues[0]);
  throw new HTTPException(400, {
    message: field
      ? `The body's "${field}" is missing or not valid.`
      : 'The body must be a JSON object.',
  });
}

/** Returns a check that throws a 429 once a key has used up its sign-ins. */
export function createSignInLimiter(
  points: number,
  minutes: number,
): (c: Context, key: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({points, duration: minutes * 60});
  return (c, key) =>
    limiter.consume(key).catch(({msBeforeNext}: RateLimiterRes) => {
      const seconds = Math.ceil(msBeforeNext / 1000);
      c.header('Retry-After', String(seconds));
      throw new HTTPException(429, {
        message: `Too many sign-ins. Try again in ${Math.ceil(seconds / 60)} min.`,
      });
    });
}
