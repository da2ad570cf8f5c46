import {RESPONSE_ALREADY_SENT} from '@hono/node-server/utils/response';
import type {Context, MiddlewareHandler, Next} from 'hono';

import type {Env} from '../call';
import {hostHeaders} from '../rest/headers';
import type {Fault, Faults} from './faults';
import {replyFor} from './replies';
import type {LoggedRequest, RequestLog} from './requestLog';
import {type Transport, socketTransport} from './transport';

async function toLogEntry(
  c: Context<Env>,
  startedAt: number,
): Promise<LoggedRequest> {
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
    threadsSent: 0,
    startedAt,
  };
}

function addHostHeaders(c: Context<Env>, reply: Response): Response {
  for (const [name, value] of Object.entries(hostHeaders(c))) {
    if (!reply.headers.has(name)) reply.headers.set(name, value);
  }
  return reply;
}

async function respond(
  c: Context<Env>,
  next: Next,
  transport: Transport,
  fault: Fault | undefined,
): Promise<Response> {
  const {site, logged} = c.var;

  async function handle(): Promise<Response> {
    await next();
    logged.handledAt = transport.now();
    const reply = addHostHeaders(c, c.res);
    transport.handled?.(logged);
    return reply;
  }

  switch (fault) {
    case undefined:
      return handle();
    case 'hang':
    case 'drop':
      return transport.abandon(fault === 'drop');
    case 'apply-then-hang':
    case 'apply-then-drop':
      await handle();
      return transport.abandon(fault === 'apply-then-drop');
    case 'cut-off':
      return transport.cutOff(await handle());
    case '502-without-cors':
      return replyFor(502, site, false);
  }
  if (typeof fault === 'object' && 'wait' in fault) {
    const reply = await handle();
    await fault.wait();
    return reply;
  }
  if (typeof fault === 'object' && 'resourceLimit' in fault) {
    c.set('resourceLimit', fault.resourceLimit);
    return handle();
  }
  return addHostHeaders(c, replyFor(fault, site, logged.path === '/graphql'));
}

/** Logs each request, and applies the latency and any fault that matches it. */
export function withFaults(
  faults: Faults,
  requests: RequestLog,
): MiddlewareHandler<Env> {
  return async (c, next) => {
    const transport = 'outgoing' in c.env ? socketTransport(c.env) : c.env;
    const logged = await toLogEntry(c, transport.now());
    c.set('logged', logged);
    const oneWay = logged.side === 'api' ? faults.latency / 2 : 0;
    requests.start(logged);
    try {
      const loss = await transport.receive(logged, oneWay);
      const fault = loss ?? faults.take(logged);
      const reply = await respond(c, next, transport, fault);
      logged.status = reply.status;
      if (reply !== RESPONSE_ALREADY_SENT) await transport.send(oneWay);
      // Hono would copy the first reply's headers on to the second.
      c.res = undefined;
      c.res = reply;
    } finally {
      requests.end(logged, transport.now());
    }
  };
}
