import {createAdaptorServer} from '@hono/node-server';
import {Hono} from 'hono';
import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

import type {Env} from './call';
import {seedDemo} from './demo';
import {Faults} from './faults/faults';
import {withFaults} from './faults/middleware';
import {RequestLog} from './faults/requestLog';
import {api} from './rest';
import {preflight} from './rest/headers';
import {web} from './web';
import {type World, createWorld} from './world';

type StandInOptions = {
  /** Seeds the demo accounts; otherwise the world is empty. */
  demo?: boolean;
  /** Where `app` is mounted, such as `/demo`. */
  basePath?: string;
};

export type StandIn = {
  app: Hono<Env>;
  world: World;
  faults: Faults;
  requests: RequestLog;
};

export type RunningStandIn = StandIn & {
  host: {apiUrl: string; webUrl: string; statusUrl: string; isDemo: boolean};
  close: () => Promise<void>;
};

export function createStandIn({
  demo,
  basePath = '',
}: StandInOptions = {}): StandIn {
  const world = createWorld();
  const faults = new Faults();
  const requests = new RequestLog();
  if (demo) seedDemo(world);

  const app = new Hono<Env>()
    .options('/api/*', preflight)
    .use((c, next) => {
      const webUrl = new URL(c.req.url).origin + basePath;
      c.set('site', {world, webUrl, apiUrl: `${webUrl}/api`});
      return next();
    })
    .use(withFaults(faults, requests))
    .route('/api', api)
    .route('/', web(world));
  return {app, world, faults, requests};
}

/** Serves a stand-in on 127.0.0.1, on a free port unless given one. */
export async function startStandIn({
  port = 0,
  ...options
}: StandInOptions & {port?: number} = {}): Promise<RunningStandIn> {
  const {basePath = '', demo = false} = options;
  const standIn = createStandIn(options);
  const server = createAdaptorServer({
    fetch: new Hono().route(basePath, standIn.app).fetch,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const webUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}${basePath}`;
  return {
    ...standIn,
    host: {
      apiUrl: `${webUrl}/api`,
      webUrl,
      statusUrl: `${webUrl}/status.json`,
      isDemo: demo,
    },
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
