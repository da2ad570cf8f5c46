import {type Context, Hono} from 'hono';
import {html} from 'hono/html';

import type {Env} from '../call';
import type {World} from '../world';
import {USER_CODE, deviceFlow} from './deviceFlow';
import {images} from './images';

const page = (c: Context, title: string, text: string): Promise<Response> =>
  Promise.resolve(
    c.html(
      html`<!doctype html>
        <html lang="en">
          <meta name="viewport" content="width=device-width" />
          <title>${title}</title>
          <h1>${title}</h1>
          <p>${text}</p>
        </html>`,
    ),
  );

/** What github.com, its image hosts and its status page serve. */
export function web(world: World): Hono<Env> {
  return new Hono<Env>()
    .route('/login', deviceFlow(world))
    .get('/login/device', c =>
      page(
        c,
        'Demo sign-in',
        `The demo approves ${USER_CODE} by itself. Go back to the app.`,
      ),
    )
    .get('/status.json', c =>
      c.json({
        page: {id: 'standin', name: 'GitHub', updated_at: world.clock.now()},
        status: world.status,
      }),
    )
    .route('/', images)
    .get('*', c =>
      page(
        c,
        'Demo page',
        `With a real account, this opens ${c.var.logged.path} on GitHub.`,
      ),
    );
}
