import {getRequestListener} from '@hono/node-server';
import {join} from 'node:path';

import {createApp} from './app';
import {type RunningServer, listen} from './listen';
import {type Environment, readSettings} from './settings';
import {openDatabase} from './store/database';

// This path works both from server/ and from the bundle in dist/.
const WEB_ROOT = join(__dirname, '../dist/web');

/** Starts the server. A bad setting rejects with a message that names it. */
export async function startServer(
  env: Environment,
  webRoot: string = WEB_ROOT,
): Promise<RunningServer> {
  const settings = readSettings(env);
  const db = await openDatabase(settings.dataDir);
  try {
    const app = createApp(settings, db, webRoot);
    const handler = getRequestListener(
      // Middleware copies requests, which works only on real ones.
      (request, node) => app.fetch(new Request(request.url, request), node),
      {overrideGlobalObjects: false},
    );
    const listener = await listen(handler, settings.port, settings.hostname);
    return {...listener, close: () => listener.close().then(() => db.close())};
  } catch (error) {
    db.close();
    throw error;
  }
}
