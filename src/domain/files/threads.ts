import {sortBy} from 'es-toolkit';

import {type Reading, isNew} from 'src/domain/thread/entries';
import type {PullThread, ReviewThread} from 'src/domain/thread/types';

import type {FileChange} from './fileChange';
import {findFile} from './findFile';
import type {DiffSource} from './source';

export function isWholeFile({line, originalLine}: ReviewThread): boolean {
  return line === null && originalLine === null;
}

/** Each file's threads by its current path, from the top of the file down. */
export function threadsByFile(
  files: FileChange[],
  threads: ReviewThread[],
): Map<string, ReviewThread[]> {
  const byFile = new Map<string, ReviewThread[]>();
  const inOrder = sortBy(threads, [
    thread => (isWholeFile(thread) ? -1 : (thread.line ?? 0)),
  ]);
  for (const thread of inOrder) {
    const path = findFile(files, thread.path)?.path;
    if (path) byFile.set(path, [...(byFile.get(path) ?? []), thread]);
  }
  return byFile;
}

/**
 * The sides of a diff whose line numbers match those of the review threads,
 * which GitHub numbers by the pull request's base and its current head.
 */
export function matchingSides(
  source: DiffSource,
  {pull}: PullThread,
): ReviewThread['side'][] {
  switch (source.kind) {
    case 'pull':
      return source.headOid === pull.headOid && source.baseRef === pull.baseRef
        ? ['LEFT', 'RIGHT']
        : [];
    case 'range':
      return source.head === pull.headOid ? ['RIGHT'] : [];
    case 'commit':
      return source.oid === pull.headOid ? ['RIGHT'] : [];
  }
}

/** A review thread, with the current path of its file. */
export type ThreadPosition = {
  threadId: string;
  path: string;
  /** Its file comes after those that are loaded. */
  isAhead?: boolean;
};

type Loaded = {files: FileChange[]; hasPrevious: boolean; hasNext: boolean};

/**
 * The threads that "Next thread" visits, in order: those that are open or have
 * new replies, including those in files that are not loaded yet.
 */
export function threadsToVisit(
  {files, hasPrevious, hasNext}: Loaded,
  threads: ReviewThread[],
  reading: Reading,
): ThreadPosition[] {
  const wanted = threads.filter(
    ({isResolved, isOutdated, comments}) =>
      !(isResolved || isOutdated) || comments.some(one => isNew(one, reading)),
  );
  const byFile = threadsByFile(files, wanted);
  const loaded = files.flatMap(({path}) =>
    (byFile.get(path) ?? []).map(({id}) => ({threadId: id, path})),
  );
  const others = sortBy(
    wanted.filter(({id}) => !loaded.some(({threadId}) => threadId === id)),
    ['path', ({line}) => line ?? 0],
  ).map(({id, path}) => ({threadId: id, path}));
  const [first = '', last = ''] = [files[0]?.path, files.at(-1)?.path];
  return [
    ...others.filter(({path}) => hasPrevious && path < first),
    ...loaded,
    ...others
      .filter(({path}) => hasNext && path > last)
      .map(place => ({...place, isAhead: true})),
  ];
}

/** The first thread below the row at `index`; after the last, the first again. */
export function nextThread(
  places: ThreadPosition[],
  rows: {key: string; kind: string; file?: FileChange}[],
  index: number,
): ThreadPosition | undefined {
  const below = rows.slice(index + 1);
  const keys = new Set(below.map(({key}) => key));
  const paths = new Set(
    below.map(({kind, file}) => kind === 'file' && file?.path),
  );
  return (
    places.find(
      ({threadId, path, isAhead}) =>
        keys.has(threadId) || paths.has(path) || isAhead,
    ) ?? places[0]
  );
}
