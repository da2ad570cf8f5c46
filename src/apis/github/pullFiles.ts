import {FAILURES, RequestError} from 'src/domain/failure';
import type {FileChange} from 'src/domain/files/fileChange';
import type {Page} from 'src/domain/page';
import type {PullRef} from 'src/domain/subject';

import {apiPath} from './apiPath';
import type {GitHubClient} from './client';
import {linkedPage} from './links';

export type Entry = Partial<{
  filename: string;
  previous_filename: string;
  status: string;
  additions: number;
  deletions: number;
  patch: string;
  sha: string | null;
}> | null;

export function toFileChange(entry: Entry): FileChange[] {
  if (!entry?.filename) return [];
  return [
    {
      path: entry.filename,
      previousPath: entry.previous_filename ?? null,
      status: entry.status ?? 'modified',
      additions: entry.additions ?? 0,
      deletions: entry.deletions ?? 0,
      patch: entry.patch || null,
      sha: entry.sha ?? null,
    },
  ];
}

export async function fetchPullFiles(
  github: GitHubClient,
  {repo, number}: PullRef,
  page: string | null,
): Promise<Page<FileChange>> {
  const reply = await github.send<Entry[]>({
    path: apiPath`/repos/${repo}/pulls/${number}/files`,
    params: {per_page: 100, page: page ?? 1},
  });
  if (!Array.isArray(reply.body)) throw new RequestError(FAILURES.garbled);
  const next = linkedPage(reply, 'next');
  return {
    items: reply.body.flatMap(toFileChange),
    next: next ? String(next) : null,
  };
}
