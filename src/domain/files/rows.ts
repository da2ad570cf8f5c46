import {isNew} from 'src/domain/thread/entries';
import {type Layout, type Row, reviewThreadRows} from 'src/domain/thread/rows';
import type {ReviewThread} from 'src/domain/thread/types';

import {type DiffLine, digitsOf, parsePatch, withThreads} from './diff';
import type {FileChange} from './fileChange';
import {isGenerated} from './generated';
import {isWholeFile, threadsByFile} from './threads';

export type FileHeaderRow = {
  kind: 'file';
  key: string;
  file: FileChange;
  isFolded: boolean;
  isViewed: boolean;
  threadCount: number;
  hasNew: boolean;
};

type LineRow = DiffLine & {path: string; digits: number};

export type ThreadPartRow<Cell> = {
  kind: 'thread';
  key: string;
  /** Null in place of a heading that would only repeat the line above. */
  row: Row<Cell> | null;
  isFirst: boolean;
  isLast: boolean;
};

export type DiffRow<Cell> =
  | FileHeaderRow
  | LineRow
  | {kind: 'noDiff'; key: string; file: FileChange}
  | ThreadPartRow<Cell>;

type DiffLayout<Cell> = Layout<Cell> & {
  threads: ReviewThread[];
  /** The sides on which this diff's line numbers are those of the threads. */
  sides: ReviewThread['side'][];
  viewed: ReadonlySet<string>;
  /** A file to show even if it would start folded. */
  focusPath?: string;
};

export const fileKey = (path: string): string => `file ${path}`;

// Rows are built again at each fold, and each patch is parsed only once.
const parsed = new WeakMap<FileChange, LineRow[]>();

function lineRows(file: FileChange): LineRow[] {
  const known = parsed.get(file);
  if (known) return known;
  const {path, patch} = file;
  // The first hunk's header separates nothing.
  const lines = patch ? parsePatch(patch).slice(1) : [];
  const digits = digitsOf(lines);
  const rows = lines.map(line =>
    Object.assign(line, {key: `${line.key} ${path}`, path, digits}),
  );
  parsed.set(file, rows);
  return rows;
}

function threadPartRows<Cell extends {key: string}>(
  thread: ReviewThread,
  isAtLine: boolean,
  layout: Layout<Cell>,
): ThreadPartRow<Cell>[] {
  const rows = reviewThreadRows(
    isAtLine ? {...thread, hunk: []} : thread,
    layout,
  );
  const isOneLine = (thread.start?.line ?? thread.line) === thread.line;
  const [head] = rows;
  const hidesHead =
    head?.kind === 'threadHead' &&
    head.isFolded === undefined &&
    ((isAtLine && isOneLine) || isWholeFile(thread));
  return rows.map((row, index) => ({
    kind: 'thread',
    key: row.key,
    row: hidesHead && row === head ? null : row,
    isFirst: index === (hidesHead ? 1 : 0),
    isLast: index === rows.length - 1,
  }));
}

/** Flattens files and their review threads into the rows of one list. */
export function diffRows<Cell extends {key: string}>(
  files: FileChange[],
  layout: DiffLayout<Cell>,
): DiffRow<Cell>[] {
  const byFile = threadsByFile(files, layout.threads);
  return files.flatMap((file): DiffRow<Cell>[] => {
    const key = fileKey(file.path);
    const threads = byFile.get(file.path) ?? [];
    const isViewed = layout.viewed.has(file.path);
    const startsOpen =
      file.path === layout.focusPath || !(isViewed || isGenerated(file.path));
    const isOpen = layout.opened.get(key) ?? startsOpen;
    const header: FileHeaderRow = {
      kind: 'file',
      key,
      file,
      isFolded: !isOpen,
      isViewed,
      threadCount: threads.length,
      hasNew: threads.some(({comments}) =>
        comments.some(comment => isNew(comment, layout)),
      ),
    };
    if (!isOpen) {
      // A remark on a lock file would otherwise start hidden with its lines.
      const remarks = isViewed ? [] : threads.filter(isWholeFile);
      return [
        header,
        ...remarks.flatMap(thread => threadPartRows(thread, false, layout)),
      ];
    }
    const body = withThreads(
      lineRows(file),
      threads,
      layout.sides,
      (thread, isAtLine) => threadPartRows(thread, isAtLine, layout),
    );
    const rows: DiffRow<Cell>[] = [header, ...body];
    if (!file.patch) rows.push({kind: 'noDiff', key: `why ${key}`, file});
    return rows;
  });
}
