import type {Client} from '@libsql/client';
import {type Context, Hono} from 'hono';
import {HTTPException} from 'hono/http-exception';
import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {type OAuthProvider, ProviderRefusal} from './auth/provider';
import {authRoutes} from './auth/routes';
import {mountDemo} from './demo';
import type {Settings} from './settings';
import {securityHeaders} from './web/headers';
import {webRoutes} from './web/routes';

/** The backend, the demo if there is no OAuth app, and the web app if built. */
export function createApp(
  settings: Settings,
  db: Client,
  webRoot: string,
): Hono {
  const {host, clientId} = settings.app;
  const app = new Hono();
  app.use(securityHeaders(host));

  const providerFor: (c: Context) => OAuthProvider = clientId
    ? () => ({issuer: host.webUrl, host, clientId, send: fetch})
    : mountDemo(app, settings.trustProxy);
  app.route('/', authRoutes(db, providerFor, settings.trustProxy));
  if (existsSync(join(webRoot, 'index.html'))) {
    app.route('/', webRoutes(webRoot, settings.app));
  }

  app.notFound(c => c.json({message: 'Not found.'}, 404));
  app.onError((error, c) => {
    if (error instanceof HTTPException) {
      const isFinal = error instanceof ProviderRefusal || undefined;
      return c.json({message: error.message, isFinal}, error.status);
    }
    // The stack alone: an error's other fields may hold a request's secrets.
    console.error(error.stack);
    return c.json({message: 'The sign-in server failed. Try again.'}, 500);
  });
  return app;
}
