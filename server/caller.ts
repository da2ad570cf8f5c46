import {getConnInfo} from '@hono/node-server/conninfo';
import type {Context} from 'hono';

/**
 * The client's IP address and the URL it requested, from the proxy's headers if
 * they are trusted.
 */
export function callerOf(
  c: Context,
  trustProxy: boolean,
): {address: string; url: URL} {
  // Only the last entry is our proxy's; the caller could have written the rest.
  const forwarded = (name: string): string | undefined =>
    trustProxy ? c.req.header(name)?.split(',').at(-1)?.trim() : undefined;

  const url = new URL(c.req.url);
  if (forwarded('X-Forwarded-Proto') === 'https') url.protocol = 'https:';
  return {
    address:
      forwarded('X-Forwarded-For') ?? getConnInfo(c).remote.address ?? '',
    url,
  };
}
