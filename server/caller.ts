import {getConnInfo} from '@hono/node-server/conninfo';
import type {Context} from 'hono';

/** Who is asking, and the address as they typed it, seen past a proxy. */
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
