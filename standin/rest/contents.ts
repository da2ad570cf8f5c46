import {type Context, Hono} from 'hono';
import {posix} from 'node:path';

import {
  encodePath,
  repoApiUrl,
  repoUrl,
  signature,
  withAddresses,
} from '../addresses';
import {ApiError, orNotFound} from '../apiError';
import type {Env, HostContext} from '../call';
import {htmlOf} from '../graphql/html';
import {type GitEntry, entriesIn, entryAt, hasRef} from '../world/files';
import type {Repo} from '../world/types';
import {repoOf} from './request';

const MAX_BYTES = 1024 * 1024;
const MAX_ENTRIES = 1000;
const README_FOLDERS = ['.github', '', 'docs'];

function entryJson(site: HostContext, entry: GitEntry): object {
  const {repository: repo, kind, name, path, oid} = entry;
  const isBlob = kind === 'file' || kind === 'symlink';
  const place = `${repo.defaultBranch}/${encodePath(path)}`;
  const self = `${repoApiUrl(site, repo)}/contents/${encodePath(path)}?ref=${repo.defaultBranch}`;
  const git = `${repoApiUrl(site, repo)}/git/${isBlob ? 'blobs' : 'trees'}/${oid}`;
  const html = `${repoUrl(site, repo)}/${isBlob ? 'blob' : 'tree'}/${place}`;
  const query = repo.isPrivate ? `?${signature(site)}` : '';
  return {
    // Listings call a submodule a file.
    type: kind === 'submodule' ? 'file' : kind,
    name,
    path,
    sha: oid,
    size: isBlob ? entry.bytes.length : 0,
    url: self,
    git_url: git,
    html_url: html,
    download_url: isBlob ? `${repoUrl(site, repo)}/raw/${place}${query}` : null,
    _links: {self, git, html},
  };
}

function fileReply(c: Context<Env>, entry: GitEntry): Response {
  const {site} = c.var;
  const bytes = entry.bytes.includes('{{web}}')
    ? Buffer.from(withAddresses(site, String(entry.bytes)))
    : entry.bytes;
  if (c.req.header('Accept')?.includes('.raw')) {
    const type = 'application/vnd.github.raw; charset=utf-8';
    return c.body(new Uint8Array(bytes), 200, {'Content-Type': type});
  }
  if (c.req.header('Accept')?.includes('.html')) {
    const type = 'application/vnd.github.html; charset=utf-8';
    return c.body(htmlOf(site, String(bytes)), 200, {'Content-Type': type});
  }
  const isLarge = bytes.length > MAX_BYTES;
  return c.json({
    ...entryJson(site, entry),
    encoding: isLarge ? 'none' : 'base64',
    content: isLarge
      ? ''
      : bytes.toString('base64').replace(/.{1,60}/g, '$&\n'),
  });
}

function entryReply(c: Context<Env>, entry: GitEntry): Response {
  const {site} = c.var;
  const {repository, kind, path, bytes} = entry;
  if (kind === 'file') return fileReply(c, entry);
  if (kind === 'dir') {
    const entries = entriesIn(repository, path).slice(0, MAX_ENTRIES);
    return c.json(entries.map(one => entryJson(site, one)));
  }
  if (kind === 'submodule') {
    const submodule_git_url = String(bytes);
    return c.json({...entryJson(site, entry), type: kind, submodule_git_url});
  }
  const target = String(bytes);
  const linked = entryAt(repository, posix.join(path, '..', target));
  if (linked?.kind === 'file') return fileReply(c, linked);
  return c.json({...entryJson(site, entry), target});
}

function repoAtRef(c: Context<Env>): Repo {
  const repo = repoOf(c);
  const ref = c.req.query('ref') ?? 'HEAD';
  orNotFound(entryAt(repo, ''), 'This repository is empty.');
  if (!hasRef(repo, ref))
    throw new ApiError(404, `No commit found for the ref ${ref}`);
  return repo;
}

export const contents = new Hono<Env>()
  .get('/readme', c => {
    const repo = repoAtRef(c);
    const readme = README_FOLDERS.flatMap(folder =>
      entriesIn(repo, folder),
    ).find(({kind, name}) => kind !== 'dir' && /^readme(\.|$)/i.test(name));
    return entryReply(c, orNotFound(readme));
  })
  .on('GET', ['/contents', '/contents/', '/contents/:path{.+}'], c => {
    const path = c.req.param('path')?.replace(/\/$/, '') ?? '';
    return entryReply(c, orNotFound(entryAt(repoAtRef(c), path)));
  });
