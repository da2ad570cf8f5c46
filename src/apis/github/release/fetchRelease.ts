import {FAILURES, RequestError} from 'src/domain/failure';
import type {Actor, RefOf} from 'src/domain/subject';
import type {Thread} from 'src/domain/thread/types';

import {apiPath} from '../apiPath';
import type {GitHubClient} from '../client';
import {toActor} from '../subjects';
import {OPENING_DEFAULTS, THREAD_DEFAULTS} from '../thread/defaults';
import type {FetchThreadOptions} from '../thread/fetchIssueOrPull';
import {trackParts} from '../thread/parts';

type Release = {
  id: number;
  node_id: string;
  html_url: string;
  tag_name: string;
  name: string | null;
  body?: string | null;
  draft: boolean;
  prerelease: boolean;
  created_at: string;
  published_at: string | null;
  author: {login: string; avatar_url: string; type: string} | null;
};

function statusOf({draft, prerelease}: Release): Thread['status'] {
  if (draft) return {name: 'Draft', color: 'secondary'};
  return prerelease
    ? {name: 'Pre-release', color: 'secondary'}
    : {name: 'Release', color: 'open'};
}

function authorOf({author}: Release): Actor {
  if (!author) return toActor(null);
  const login = author.login.replace(/\[bot]$/, '');
  return {login, avatarUrl: author.avatar_url, isBot: author.type === 'Bot'};
}

/** By REST, since GraphQL cannot find a release by the id in its notification. */
export async function fetchRelease(
  github: GitHubClient,
  {type, repo, release}: RefOf<'Release'>,
  wanted: FetchThreadOptions,
): Promise<Thread> {
  const {body} = await github.send<Release | undefined>({
    path: apiPath`/repos/${repo}/releases/${release.replace(/^tag\//, 'tags/')}`,
    isBackground: wanted.isBackground,
  });
  if (!body?.node_id) throw new RequestError(FAILURES.garbled);
  const {node_id: id, html_url: url, tag_name: tag} = body;
  const createdAt = Date.parse(body.published_at ?? body.created_at);
  return trackParts(wanted).finish({
    ...THREAD_DEFAULTS,
    type,
    repo,
    release: String(body.id),
    id,
    url,
    title: body.name?.trim() || tag,
    status: statusOf(body),
    facts: {Tag: tag},
    updatedAt: createdAt,
    opening: {
      ...OPENING_DEFAULTS,
      id,
      url,
      author: authorOf(body),
      body: body.body ?? '',
      createdAt,
    },
  });
}
