import {difference} from 'es-toolkit';
import {type Context, Hono} from 'hono';

import {ApiError, orNotFound} from '../apiError';
import type {Env} from '../call';
import {MAX_FILES, headOid} from '../world/files';
import {pageOf, repoOf} from './request';
import {commitJson, comparisonJson} from './shapes/commit';
import {fileJson} from './shapes/pull';

const MAX_COMPARED_FILES = 300;

function commit(c: Context<Env>): Response {
  const {call} = c.var;
  const repo = repoOf(c);
  const ref = c.req.param('ref')!;
  const found = call.world.findCommit(repo, ref);
  if (!found) throw new ApiError(422, `No commit found for SHA: ${ref}`);
  const files = pageOf(c, found.files.slice(0, MAX_FILES), {
    defaultSize: 300,
  });
  return c.json({
    ...commitJson(call, found),
    files: files.map(file => fileJson(call, repo, found.oid, file)),
  });
}

/** Compares the head with the last commit that it shares with the base. */
function compare(c: Context<Env>): Response {
  const {call} = c.var;
  const {world} = call;
  const repo = repoOf(c);
  const range = c.req.param('range')!;
  const [base, head] = range.split('...');
  const historyOf = (ref = ''): ReturnType<typeof world.historyOf> =>
    world.historyOf(repo, orNotFound(world.resolveCommit(repo, ref)));
  const [before, after] = [historyOf(base), historyOf(head)];
  const ahead = difference(after, before);
  const oid = after.at(-1)?.oid ?? headOid(repo);
  // The commits are paged. The files are not, and come only on the first page.
  const isFirstPage = Number(c.req.query('page') ?? 1) === 1;
  return c.json({
    ...comparisonJson(call, repo, range, before, after),
    commits: pageOf(c, ahead, {defaultSize: 250}).map(one =>
      commitJson(call, one),
    ),
    files: (isFirstPage ? world.changesIn(ahead) : [])
      .slice(0, MAX_COMPARED_FILES)
      .map(file => fileJson(call, repo, oid, file)),
  });
}

export const commits = new Hono<Env>()
  .get('/commits/:ref', commit)
  .get('/compare/:range', compare);
