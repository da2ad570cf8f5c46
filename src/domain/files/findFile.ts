import {range} from 'es-toolkit';

import type {FileChange} from './fileChange';

/** The file that is at `path`, or else the one that was renamed from it. */
export function findFile(
  files: FileChange[],
  path: string,
): FileChange | undefined {
  return (
    files.find(file => file.path === path) ??
    files.find(file => file.status === 'renamed' && file.previousPath === path)
  );
}

/**
 * The next page on which to look for a file, given the last path of each page
 * that lacked it. GitHub lists files in path order, so the search halves the
 * pages. A renamed file is out of that order, so the rest are then tried too.
 */
export function nextPageToSearch(
  path: string,
  lastPaths: ReadonlyMap<number, string>,
  pageCount: number,
): number | undefined {
  const unread = range(1, pageCount + 1).filter(page => !lastPaths.has(page));
  const likely = unread.filter(page =>
    [...lastPaths].every(([read, last]) =>
      last < path ? page > read : page < read,
    ),
  );
  return likely[Math.floor(likely.length / 2)] ?? unread[0];
}
