import type {Context} from 'hono';

import {orNotFound} from '../apiError';
import type {Env} from '../call';
import {canSee} from '../permissions';
import type {Repo} from '../world/types';

/** One page of `items` by offset, with GitHub's Link header. */
export function pageOf<T>(
  c: Context<Env>,
  items: T[],
  {
    defaultSize = 30,
    maxSize = 100,
  }: {defaultSize?: number; maxSize?: number} = {},
): T[] {
  const size = Math.min(
    Number(c.req.query('per_page')) || defaultSize,
    maxSize,
  );
  const page = Math.max(Number(c.req.query('page')) || 1, 1);
  const last = Math.ceil(items.length / size);
  const links = Object.entries({
    ...(page > 1 && {prev: page - 1}),
    ...(page < last && {next: page + 1, last}),
    ...(page > 1 && {first: 1}),
  }).map(([rel, number]) => {
    const query = new URLSearchParams({...c.req.query(), page: `${number}`});
    return `<${c.var.site.apiUrl}${c.var.logged.path}?${query}>; rel="${rel}"`;
  });
  if (links.length) c.header('Link', links.join(', '));
  return items.slice((page - 1) * size, page * size);
}

/** The JSON body, unchecked; empty when there is none. */
export const bodyOf = <T>(c: Context<Env>): Partial<T> =>
  c.var.logged.body ?? {};

export const REPO_PATHS = [
  '/repos/:owner/:repo',
  '/repositories/:repoId',
] as const;

/** The repository that the path names, if the caller may see it. */
export function repoOf(c: Context<Env>): Repo {
  const {call} = c.var;
  const {owner, repo: name, repoId} = c.req.param();
  const repo = repoId
    ? [...call.world.repos.values()].find(one => one.databaseId === +repoId)
    : call.world.findRepo(`${owner}/${name}`);
  return orNotFound(repo && canSee(call, repo) && repo);
}
