import {Hono, type MiddlewareHandler} from 'hono';

import type {Env} from '../call';
import {commits} from './commits';
import {contents} from './contents';
import {pulls} from './pulls';
import {release} from './releases';
import {repoOf} from './request';
import {fullRepoJson} from './shapes/repo';

/** Redirects a call that uses a repository's former name to its id. */
export const redirectRenamed: MiddlewareHandler<Env> = async (c, next) => {
  const {databaseId, nameWithOwner} = repoOf(c);
  const asked = `${c.req.param('owner')}/${c.req.param('repo')}`;
  if (asked.toLowerCase() === nameWithOwner.toLowerCase()) return next();
  const rest = c.var.logged.path.slice(`/repos/${asked}`.length);
  const {search} = new URL(c.req.url);
  const url = `${c.var.site.apiUrl}/repositories/${databaseId}${rest}${search}`;
  const status = c.req.method === 'GET' ? 301 : 307;
  return c.json({message: 'Moved Permanently', url}, status, {Location: url});
};

/** The calls under one repository. */
export const repos = new Hono<Env>()
  .get('/', c => c.json(fullRepoJson(c.var.call, repoOf(c))))
  .delete('/subscription', c => {
    repoOf(c).unwatchedBy.push(c.var.call.viewer.login);
    return c.body(null, 204);
  })
  .get('/releases/:id', release)
  .get('/releases/tags/:tag{.+}', release)
  .get('/rules/branches/*', c => c.json([]))
  .route('/', commits)
  .route('/', contents)
  .route('/', pulls);
