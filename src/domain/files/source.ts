import type {PullThread, Thread} from 'src/domain/thread/types';

import type {FileChange} from './fileChange';

/** What a diff compares. `repo` is "owner/name", and `baseRef` a branch; the rest are commit hashes. */
export type DiffSource = {repo: string} & (
  | {kind: 'pull'; number: number; baseRef: string; headOid: string}
  | {kind: 'range'; base: string; head: string}
  | {kind: 'commit'; oid: string}
);

export type RangeSource = Extract<DiffSource, {kind: 'range'}>;

export const FILES_PER_PAGE = 100;

/** A comparison has one page, and GitHub lists no more files than this on it. */
export const MAX_RANGE_FILES = 300;

export type DiffPage = {
  files: FileChange[];
  pageCount: number;
  /** Only a range has it. */
  range?: {
    /** The head does not descend from the base, as after a force-push. */
    isRewritten: boolean;
    hasMerge: boolean;
  };
  /** Only a commit has it. */
  message?: string;
};

function revisionOf(source: DiffSource): string {
  switch (source.kind) {
    case 'pull':
      return `#${source.number}@${source.baseRef}...${source.headOid}`;
    case 'range':
      return `@${source.base}...${source.head}`;
    case 'commit':
      return `@${source.oid}`;
  }
}

/** A push or a new base branch makes a new key. Pages count from 1. */
export function diffPageKey(source: DiffSource, page: number): string {
  return `${source.repo.toLowerCase()}${revisionOf(source)}/${page}`;
}

/** All the changes of a pull request. */
export function pullSource({repo, number, pull}: PullThread): DiffSource {
  return {
    kind: 'pull',
    repo,
    number,
    baseRef: pull.baseRef,
    headOid: pull.headOid,
  };
}

/** The newest commit whose changes the diff shows. */
export function lastCommitOf(source: DiffSource): string {
  if (source.kind === 'pull') return source.headOid;
  return source.kind === 'range' ? source.head : source.oid;
}

/** A subject's own changes. GitHub may not have counted a large commit's files. */
export type SubjectDiff = {source: DiffSource; changedFiles: number | null};

export function diffOf(thread: Thread): SubjectDiff | null {
  if (thread.type === 'PullRequest')
    return {source: pullSource(thread), changedFiles: thread.pull.changedFiles};
  if (thread.type !== 'Commit') return null;
  const {repo, oid, changedFiles} = thread;
  return {source: {kind: 'commit', repo, oid}, changedFiles};
}

export function isSameSource(a: DiffSource, b: DiffSource): boolean {
  return diffPageKey(a, 1) === diffPageKey(b, 1);
}

/** The path of the diff's page on GitHub. */
export function diffPagePath(source: DiffSource): string {
  switch (source.kind) {
    case 'pull':
      return `/${source.repo}/pull/${source.number}/files`;
    case 'range':
      return `/${source.repo}/compare/${source.base}...${source.head}`;
    case 'commit':
      return `/${source.repo}/commit/${source.oid}`;
  }
}
