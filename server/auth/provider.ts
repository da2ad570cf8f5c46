import {HTTPException} from 'hono/http-exception';
import * as v from 'valibot';

import type {Host} from 'src/domain/config';

/** The OAuth server: GitHub, or the demo, which has the same protocol. */
export type OAuthProvider = {
  /**
   * Identifies the provider in stored records. It does not vary with the
   * request's address.
   */
  issuer: string;
  host: Host;
  clientId: string;
  send: (request: Request) => Response | Promise<Response>;
};

// Shorter than the app's 15 s timeout, so that the app shows this server's
// message.
const TIMEOUT_MS = 10_000;

/** A refusal that asking again will not change. The app stops polling at it. */
export class ProviderRefusal extends HTTPException {
  constructor(message: string) {
    super(502, {message});
  }
}

/** Calls the provider; any failure becomes a 502 whose text suits a user. */
export async function callProvider<Reply>(
  provider: OAuthProvider,
  url: string,
  init: {method?: string; body?: URLSearchParams; headers?: object},
  schema: v.GenericSchema<unknown, Reply>,
): Promise<Reply> {
  let response: Response;
  try {
    response = await provider.send(
      new Request(url, {
        ...init,
        headers: {
          Accept: 'application/json',
          'User-Agent': 'github-notifications-client',
          ...init.headers,
        },
        // A redirect would carry a token to an address that nobody configured.
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }),
    );
  } catch {
    throw new HTTPException(502, {
      message: 'The sign-in server cannot reach GitHub. Try again.',
    });
  }
  const reply = v.safeParse(schema, await response.json().catch(() => null));
  if (!reply.success) {
    if ([400, 401, 403, 404, 422].includes(response.status)) {
      throw new ProviderRefusal(
        `GitHub refused sign-in (${response.status}). Try again, or use a token.`,
      );
    }
    throw new HTTPException(502, {
      message:
        response.status === 429
          ? 'GitHub is limiting sign-ins. Try again later, or use a token.'
          : `GitHub gave an unexpected reply (${response.status}). Try again.`,
    });
  }
  return reply.output;
}
