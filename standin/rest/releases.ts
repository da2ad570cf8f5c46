import type {Context} from 'hono';

import {repoApiUrl, repoUrl} from '../addresses';
import {orNotFound} from '../apiError';
import type {Env} from '../call';
import {repoOf} from './request';
import {userJson} from './shapes/user';

/** Releases exist only as notifications. The tag is the title's first word. */
export function release(c: Context<Env>): Response {
  const {call} = c.var;
  const repo = repoOf(c);
  const id = Number(c.req.param('id'));
  const {title, path, updatedAt} = orNotFound(
    [...call.world.notifications.values()].find(
      thread => thread.repository === repo && thread.path === `releases/${id}`,
    ),
  );
  const tag = title.split(/[\s:]/)[0] ?? title;
  const url = `${repoApiUrl(call, repo)}/${path}`;
  return c.json({
    id,
    node_id: `RE_${id}`,
    url,
    html_url: `${repoUrl(call, repo)}/releases/tag/${encodeURIComponent(tag)}`,
    assets_url: `${url}/assets`,
    upload_url: `${url}/assets{?name,label}`,
    tarball_url: null,
    zipball_url: null,
    tag_name: tag,
    target_commitish: repo.defaultBranch,
    name: title,
    draft: false,
    prerelease: false,
    created_at: updatedAt,
    published_at: updatedAt,
    author: userJson(call, repo.owner),
    assets: [],
  });
}
