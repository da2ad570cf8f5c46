import type {Context} from 'hono';

import {encodePath, repoApiUrl, repoUrl, withAddresses} from '../addresses';
import {orNotFound} from '../apiError';
import type {Env} from '../call';
import {repoOf} from './request';
import {userJson} from './shapes/user';

/** By its id or by its tag. A draft has no tag yet. */
export function release(c: Context<Env>): Response {
  const {call} = c.var;
  const repo = repoOf(c);
  const {id, tag} = c.req.param();
  const found = orNotFound(
    repo.releases.find(one =>
      tag ? one.tagName === tag && !one.isDraft : String(one.databaseId) === id,
    ),
  );
  const url = `${repoApiUrl(call, repo)}/releases/${found.databaseId}`;
  return c.json({
    id: found.databaseId,
    node_id: found.id,
    url,
    html_url: `${repoUrl(call, repo)}/releases/tag/${encodePath(found.tagName)}`,
    assets_url: `${url}/assets`,
    upload_url: `${url}/assets{?name,label}`,
    tarball_url: null,
    zipball_url: null,
    tag_name: found.tagName,
    target_commitish: repo.defaultBranch,
    name: found.name,
    body: withAddresses(call, found.body) || null,
    draft: found.isDraft,
    prerelease: found.isPrerelease,
    created_at: found.createdAt,
    published_at: found.isDraft ? null : found.createdAt,
    author: found.author && userJson(call, found.author),
    assets: [],
  });
}
