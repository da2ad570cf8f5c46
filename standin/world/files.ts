import {sha} from './state';
import type {ChangedFile, Commit, Content, Repo, ReviewThread} from './types';

export type GitEntry = {
  repository: Repo;
  kind: 'dir' | 'file' | 'symlink' | 'submodule';
  path: string;
  name: string;
  oid: string;
  /** A file's bytes, a link's target or a submodule's address. */
  bytes: Buffer;
};

function unpack(content: Content): [GitEntry['kind'], Buffer] {
  if (typeof content === 'string') return ['file', Buffer.from(content)];
  if ('symlink' in content) return ['symlink', Buffer.from(content.symlink)];
  if ('submodule' in content) {
    return ['submodule', Buffer.from(content.submodule)];
  }
  return ['file', content];
}

function entry(repository: Repo, path: string): GitEntry {
  const {contents} = repository;
  const [kind, bytes] = Object.hasOwn(contents, path)
    ? unpack(contents[path] as Content)
    : (['dir', Buffer.alloc(0)] as const);
  const name = path.slice(path.lastIndexOf('/') + 1);
  const oid = sha(`${repository.id}:${path}`);
  return {repository, kind, path, name, oid, bytes};
}

/** A folder's entries in git's order, which mixes files and folders. */
export function entriesIn(repo: Repo, folder: string): GitEntry[] {
  const prefix = folder && `${folder}/`;
  const names = Object.keys(repo.contents)
    .filter(path => path.startsWith(prefix))
    .map(path => path.slice(prefix.length).split('/')[0]);
  return [...new Set(names)].sort().map(name => entry(repo, prefix + name));
}

export function entryAt(repo: Repo, path: string): GitEntry | null {
  const exists = Object.keys(repo.contents).some(
    known => !path || known === path || known.startsWith(`${path}/`),
  );
  return exists ? entry(repo, path) : null;
}

export const headOid = (repo: Repo): string => sha(repo.id);

export const hasRef = (repo: Repo, ref: string): boolean =>
  [
    'HEAD',
    repo.defaultBranch,
    headOid(repo),
    ...(repo.otherRefs ?? []),
  ].includes(ref.replace('refs/heads/', '')) ||
  // Only one tree is modelled, so a pull request's head shows the default branch.
  [...repo.topics.values()].some(
    topic => 'headRefOid' in topic && topic.headRefOid === ref,
  );

export const lineCounts = ({
  patch = '',
  additions = patch.match(/^\+/gm)?.length ?? 0,
  deletions = patch.match(/^-/gm)?.length ?? 0,
}: ChangedFile): {additions: number; deletions: number} => ({
  additions,
  deletions,
});

/** The line of a review thread, counted from the start of its hunk. */
export const positionOf = ({diffHunk}: ReviewThread): number =>
  diffHunk.split('\n').length - 1;

export const headCommit = (repository: Repo): Commit => ({
  __typename: 'Commit',
  id: `C_${repository.id}`,
  databaseId: repository.databaseId,
  repository,
  oid: headOid(repository),
  message: 'Latest changes',
  user: null,
  committedDate: repository.createdAt,
  pull: null,
  parentOid: null,
  files: [],
  comments: [],
});

/** GitHub lists no more of a pull request's or a commit's files. */
export const MAX_FILES = 3000;
