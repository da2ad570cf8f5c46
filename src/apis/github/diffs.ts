import type {Reply} from 'src/apis/http';
import {FAILURES, RequestError} from 'src/domain/failure';
import type {FileChange} from 'src/domain/files/fileChange';
import {
  type DiffPage,
  type DiffSource,
  FILES_PER_PAGE,
} from 'src/domain/files/source';

import {apiPath} from './apiPath';
import type {GitHubClient} from './client';
import {linkedPage} from './links';

type RestFile = Partial<{
  filename: string;
  previous_filename: string;
  status: string;
  additions: number;
  deletions: number;
  patch: string;
  sha: string | null;
}> | null;

function toFileChange(entry: RestFile): FileChange[] {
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

type Comparison = Partial<{
  status: string;
  commits: {parents?: unknown[]}[];
  files: RestFile[];
}> | null;

type Commit = Partial<{commit: {message?: string}; files: RestFile[]}> | null;

function toFiles(entries: RestFile[] | undefined): FileChange[] {
  if (!Array.isArray(entries)) throw new RequestError(FAILURES.garbled);
  return entries.flatMap(toFileChange);
}

/** One page of the files of a pull request, a range or a commit. Pages count from 1. */
export async function fetchDiffPage(
  github: GitHubClient,
  source: DiffSource,
  page: number,
  {isBackground = false} = {},
): Promise<DiffPage> {
  const params = {per_page: FILES_PER_PAGE, page};
  const get = <Body>(path: string): Promise<Reply<Body>> =>
    github.send<Body>({
      path: apiPath`/repos/${source.repo}` + path,
      params,
      isBackground,
    });
  const pageCountOf = (reply: Reply): number =>
    linkedPage(reply, 'last') ?? linkedPage(reply, 'next') ?? page;

  switch (source.kind) {
    case 'pull': {
      const reply = await get<RestFile[]>(
        apiPath`/pulls/${source.number}/files`,
      );
      return {files: toFiles(reply.body), pageCount: pageCountOf(reply)};
    }
    case 'commit': {
      const reply = await get<Commit>(apiPath`/commits/${source.oid}`);
      return {
        files: toFiles(reply.body?.files),
        pageCount: pageCountOf(reply),
        message: reply.body?.commit?.message,
      };
    }
    case 'range': {
      // Only a comparison's commits are paged. Its files all come first.
      const {body} = await get<Comparison>(
        apiPath`/compare/${source.base}...${source.head}`,
      );
      return {
        files: toFiles(body?.files),
        pageCount: 1,
        range: {
          isRewritten: body?.status === 'diverged' || body?.status === 'behind',
          hasMerge: !!body?.commits?.some(({parents = []}) => parents[1]),
        },
      };
    }
  }
}
