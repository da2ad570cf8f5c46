import {dropRight, isEqual} from 'es-toolkit';

import {
  type DiffLine,
  parsePatch,
  replacementLines,
} from 'src/domain/files/diff';

import type {ReviewThread} from './types';

type Side = ReviewThread['side'];

/** The lines that a suggestion replaces. */
export type SuggestionBase = {path: string; firstLine: number; lines: string[]};

/** GitHub shows this many lines for a remark on one. */
const CONTEXT_LINES = 4;
const MAX_WIDTH = 300;
const COLUMNS = {LEFT: 'left', RIGHT: 'right'} as const;

/** Cuts GitHub's `diffHunk`, which ends at a remark's last line, down to its lines. */
export function cutHunk(
  diffHunk: string,
  start: ReviewThread['start'],
): string[] {
  const all = diffHunk
    .split(/\r?\n/)
    .map(line =>
      line.length > MAX_WIDTH ? `${line.slice(0, MAX_WIDTH)}…` : line,
    );
  const isCode = (line: string): boolean => /^[-+ ]/.test(line);
  if (!start) return all.filter(isCode).slice(-CONTEXT_LINES);
  const first = parsePatch(all.join('\n')).findIndex(
    line => (line[COLUMNS[start.side]] ?? 0) >= start.line,
  );
  return all.slice(Math.max(first, 0)).filter(isCode);
}

export function lineRangeLabel(first: number, last: number): string {
  return first < last ? `lines ${first}–${last}` : `line ${last}`;
}

/** Names a thread's lines. Empty for a remark on the whole file. */
export function linesLabel(thread: ReviewThread): string {
  const {start, side} = thread;
  const last = thread.line ?? thread.originalLine;
  if (!last) return '';
  const version = (of: Side): string => (of === 'LEFT' ? 'old' : 'new');
  if (start && start.side !== side) {
    return `${version(start.side)} line ${start.line} to ${version(side)} line ${last}`;
  }
  const range = lineRangeLabel(start?.line ?? last, last);
  return side === 'LEFT' ? `old ${range}` : range;
}

/**
 * A thread's excerpt. It is numbered back from the last line, since later
 * commits may have moved it. A side that the remark is not on has no numbers.
 */
export function excerptLines(thread: ReviewThread): DiffLine[] {
  const {hunk, side, start} = thread;
  const last = thread.line ?? thread.originalLine;
  if (!last || !hunk.length) return [];
  const lines = parsePatch(['@@ -1 +1 @@', ...hunk].join('\n')).slice(1);
  const count = lines.filter(line => line[COLUMNS[side]]).length;
  function renumber(line: DiffLine, of: Side): number | null {
    const number = line[COLUMNS[of]];
    if (number && of === side) return number + last! - count;
    return number && of === start?.side ? number + start.line - 1 : null;
  }
  return lines.map(line => ({
    ...line,
    left: renumber(line, 'LEFT'),
    right: renumber(line, 'RIGHT'),
  }));
}

/** Undefined when it is not known which lines the remark is on. */
export function suggestionBase(
  thread: ReviewThread,
): SuggestionBase | undefined {
  if (thread.start === undefined) return undefined;
  const column = COLUMNS[thread.side];
  const onSide = excerptLines(thread).filter(line => line[column]);
  const lines = thread.start ? onSide : onSide.slice(-1);
  const firstLine = lines[0]?.[column];
  return firstLine
    ? {path: thread.path, firstLine, lines: lines.map(({text}) => text)}
    : undefined;
}

function countSameAtStart(a: string[], b: string[]): number {
  const differsAt = a.findIndex((one, index) => one !== b[index]);
  return differsAt < 0 ? a.length : differsAt;
}

/** A suggestion as a diff, without the lines at either end that it keeps. */
export function suggestionLines(
  {firstLine, lines}: SuggestionBase,
  suggested: string[],
): DiffLine[] {
  if (isEqual(lines, suggested))
    return replacementLines(lines, suggested, firstLine);
  const head = countSameAtStart(lines, suggested);
  const [removed, added] = [lines.slice(head), suggested.slice(head)];
  const tail = countSameAtStart([...removed].reverse(), [...added].reverse());
  return replacementLines(
    dropRight(removed, tail),
    dropRight(added, tail),
    firstLine + head,
  );
}

/** Removes the indent that all lines share, so that fewer of them wrap. */
export function withoutSharedIndent(lines: DiffLine[]): DiffLine[] {
  const indents = lines
    .filter(({text}) => text.trim())
    .map(({text}) => [.../^[ \t]*/.exec(text)![0]]);
  const width = indents.reduce(
    (least, indent) => Math.min(least, countSameAtStart(indent, indents[0]!)),
    indents[0]?.length ?? 0,
  );
  return lines.map(line => ({
    ...line,
    text: line.text.slice(width),
    counterpart: line.counterpart?.slice(width),
  }));
}
