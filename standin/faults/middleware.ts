import {RESPONSE_ALREADY_SENT} from '@hono/node-server/utils/response';
import type {Context, MiddlewareHandler, Next} from 'hono';
import {setTimeout as sleep} from 'node:timers/promises';

import type {Env} from '../call';
import {hostHeaders} from '../rest/headers';
import type {Fault, Faults} from './faults';
import {replyFor} from './replies';
import type {LoggedRequest, RequestLog} from './requestLog';

async function describe(c: Context<Env>): Promise<LoggedRequest> {
  const startedAt = performance.now();
  const {world, webUrl} = c.var.site;
  const base = new URL(webUrl).pathname.replace(/\/$/, '');
  const {pathname} = new URL(c.req.url);
  const path = pathname.startsWith(base)
    ? pathname.slice(base.length)
    : pathname;
  const isApi = /^\/api(\/|$)/.test(path);
  const token = c.req.header('Authorization')?.replace(/^(bearer|token) /i, '');
  const body = await c.req
    .text()
    .then(JSON.parse)
    .catch(() => undefined);
  const named = /^\s*(?:query|mutation)\s+(\w+)/m.exec(body?.query);
  return {
    side: isApi ? 'api' : 'web',
    method: c.req.method,
    path: isApi ? path.slice('/api'.length) : path,
    query: c.req.query(),
    headers: c.req.header(),
    body,
    operation: body?.operationName ?? named?.[1],
    variables: body?.variables,
    token,
    login: world.tokens.get(token ?? '')?.user.login,
    points: 0,
    startedAt,
  };
}

/** Waits until the connection is gone; `drop` sees to that itself. */
async function abandon(c: Context<Env>, drop: boolean): Promise<Response> {
  const {outgoing} = c.env;
  if (drop) outgoing.destroy();
  if (!outgoing.destroyed) {
    await new Promise(resolve => outgoing.once('close', resolve));
  }
  return RESPONSE_ALREADY_SENT;
}

async function cutOff(c: Context<Env>): Promise<Response> {
  const body = Buffer.from(await c.res.arrayBuffer());
  c.env.outgoing.writeHead(c.res.status, {
    ...Object.fromEntries(c.res.headers),
    ...hostHeaders(c),
    'content-length': body.length,
  });
  await new Promise(resolve =>
    c.env.outgoing.write(body.subarray(0, body.length / 2), resolve),
  );
  return abandon(c, true);
}

async function answer(
  c: Context<Env>,
  next: Next,
  fault: Fault | undefined,
): Promise<Response> {
  switch (fault) {
    case undefined:
      await next();
      return c.res;
    case 'hang':
    case 'drop':
      return abandon(c, fault === 'drop');
    case 'apply-then-hang':
    case 'apply-then-drop':
      await next();
      return abandon(c, fault === 'apply-then-drop');
    case 'cut-off':
      await next();
      return cutOff(c);
  }
  if (typeof fault !== 'object' || !('wait' in fault)) {
    return replyFor(fault, c.var.site, c.var.logged.path === '/graphql');
  }
  await next();
  // A held reply keeps the date on which it was computed.
  c.header('Date', hostHeaders(c).Date);
  await fault.wait();
  return c.res;
}

/** Logs each request, and plays the latency and the fault that it is due. */
export function withFaults(
  faults: Faults,
  requests: RequestLog,
): MiddlewareHandler<Env> {
  return async (c, next) => {
    const logged = await describe(c);
    c.set('logged', logged);
    const oneWay = logged.side === 'api' ? faults.latency / 2 : 0;
    const reply = await requests.during(logged, async () => {
      const fault = faults.take(logged);
      if (oneWay) await sleep(oneWay);
      const response = await answer(c, next, fault);
      if (response === RESPONSE_ALREADY_SENT) return response;
      for (const [name, value] of Object.entries(hostHeaders(c))) {
        if (!response.headers.has(name)) response.headers.set(name, value);
      }
      if (oneWay) await sleep(oneWay);
      return response;
    });
    // Hono would copy the first reply's headers on to the second.
    c.res = undefined;
    c.res = reply;
  };
}
