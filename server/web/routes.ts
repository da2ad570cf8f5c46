import {serveStatic} from '@hono/node-server/serve-static';
import {type Context, Hono} from 'hono';
import {etag} from 'hono/etag';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {type AppConfig, CONFIG_ELEMENT_ID} from 'src/domain/config';

// The export puts a hash of the content in the name of each file here.
const HASHED = /^\/(_expo\/static|assets)\//;

function pageWith(template: string, config: AppConfig): string {
  // With no "<" left, no setting can close the element.
  const json = JSON.stringify(config).replaceAll('<', '\\u003c');
  const element = `<script id="${CONFIG_ELEMENT_ID}" type="application/json">${json}</script>`;
  return template.replace('</head>', () => `${element}</head>`);
}

/** Serves the web export in `root`, with this server's settings in its page. */
export function webRoutes(root: string, config: AppConfig): Hono {
  const app = new Hono();
  const page = pageWith(readFileSync(join(root, 'index.html'), 'utf8'), config);
  const sendPage = (c: Context): Response => c.html(page);
  const revalidate = etag();

  app.get('*', async (c, next) => {
    const isHashed = HASHED.test(c.req.path);
    await (isHashed ? next() : revalidate(c, next));
    const isImmutable = isHashed && c.res.ok;
    c.header(
      'Cache-Control',
      isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
  app.on('GET', ['/', '/index.html'], sendPage);
  app.get('*', serveStatic({root, precompressed: true}));
  // Any other address that a browser opens is a screen of the app.
  app.get('*', c =>
    c.req.header('Accept')?.includes('text/html') && !HASHED.test(c.req.path)
      ? sendPage(c)
      : c.notFound(),
  );
  return app;
}
