import {type Context, Hono} from 'hono';
import {getMimeType} from 'hono/utils/mime';

import type {Env} from '../call';
import {entryAt} from '../world/files';
import type {AnyPost} from '../world/types';
import {avatar, badge, picture} from './pictures';

const PNG = {'Content-Type': 'image/png', 'Cache-Control': 'max-age=300'};
const SVG = {'Content-Type': 'image/svg+xml'};

const notFound = (c: Context): Response => c.text('Not Found', 404);

const generatedPicture = (c: Context): Response =>
  c.body(picture(c.req.path), 200, PNG);

const isSigned = (c: Context<Env>): boolean =>
  Number(c.req.query('jwt')) > c.var.site.world.clock.ms();

/** An attachment in a private repository opens only by its signed address. */
function attachment(c: Context<Env>): Response {
  const isPrivate = [...c.var.site.world.nodes.values()].some(node => {
    const {body, repository} = node as Partial<AnyPost>;
    return repository?.isPrivate && body?.includes(c.var.logged.path);
  });
  return isPrivate ? notFound(c) : generatedPicture(c);
}

function rawFile(c: Context<Env>): Response {
  const {owner, repo: name, path = ''} = c.req.param();
  const repo = c.var.site.world.findRepo(`${owner}/${name}`);
  const entry = repo && (!repo.isPrivate || isSigned(c)) && entryAt(repo, path);
  if (!entry) return notFound(c);
  const type = getMimeType(path);
  return c.body(new Uint8Array(entry.bytes), 200, {
    'Content-Type': type?.startsWith('image/') ? type : 'text/plain',
  });
}

export const images = new Hono<Env>()
  .get('/avatars/:login', c => c.body(avatar(c.req.param('login')), 200, PNG))
  .get('/badges/:label{\\w+}/:file{[\\w.]+\\.svg}', c => {
    const {label, file} = c.req.param();
    return c.body(badge(label, file.slice(0, -'.svg'.length)), 200, SVG);
  })
  .get('/images/*', generatedPicture)
  .get('/camo/*', generatedPicture)
  .get('/user-attachments/assets/*', attachment)
  .get('/private-user-images/*', c =>
    isSigned(c) ? generatedPicture(c) : notFound(c),
  )
  .get('/:owner/:repo/raw/:ref/:path{.+}', rawFile);
