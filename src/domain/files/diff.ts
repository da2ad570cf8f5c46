import type {ReviewThread} from 'src/domain/thread/types';

export type DiffLine = {
  kind: 'line';
  key: string;
  change: 'added' | 'removed' | 'context' | 'hunk' | 'note';
  text: string;
  /** Both are null on a header, and on the later pieces of a long line. */
  left: number | null;
  right: number | null;
  /** The text of the line that this one replaces, or that replaces it. */
  counterpart?: string;
};

const HUNK = /^@@ -(\d+)(?:,\d+)? \+(\d+)/;
const CHANGES: Record<string, DiffLine['change'] | undefined> = {
  '+': 'added',
  '-': 'removed',
  '\\': 'note',
};
// A minified line is cut into rows, so that it is virtualised too.
const PIECE = /[^]{1,600}/gu;
const LONG_LINE = 600;

/** Pairs the removed lines of each change with its added lines, in order. */
function pairLines(lines: DiffLine[]): void {
  let removed: DiffLine[] = [];
  let addedCount = 0;
  for (const line of lines) {
    if (line.left === null && line.right === null && line.change !== 'hunk') {
      continue;
    }
    if (line.change === 'added') {
      const old = removed[addedCount++];
      if (old) [old.counterpart, line.counterpart] = [line.text, old.text];
      continue;
    }
    if (addedCount || line.change !== 'removed')
      [removed, addedCount] = [[], 0];
    if (line.change === 'removed') removed.push(line);
  }
}

/** Numbers the lines of a unified patch. */
export function parsePatch(patch: string): DiffLine[] {
  const lines: DiffLine[] = [];
  let [left, right] = [0, 0];
  for (const line of patch.replace(/\n$/, '').split(/\r?\n/)) {
    const hunk = line[0] === '@' ? HUNK.exec(line) : null;
    if (hunk) [left, right] = [Number(hunk[1]), Number(hunk[2])];
    const change = hunk ? 'hunk' : (CHANGES[line[0] ?? ''] ?? 'context');
    const numbers = {
      left: change === 'context' || change === 'removed' ? left++ : null,
      right: change === 'context' || change === 'added' ? right++ : null,
    };
    const text = hunk ? line : line.slice(1);
    const pieces = text.length > LONG_LINE ? (text.match(PIECE) ?? []) : [text];
    pieces.forEach((piece, index) =>
      lines.push({
        kind: 'line',
        key: `line ${lines.length}`,
        change,
        text: piece,
        left: index ? null : numbers.left,
        right: index ? null : numbers.right,
      }),
    );
  }
  pairLines(lines);
  return lines;
}

/** The diff that replaces some lines with others, such as a suggestion. */
export function replacementLines(
  removed: string[],
  added: string[],
  firstLine: number,
): DiffLine[] {
  const patch = [
    `@@ -${firstLine} +${firstLine} @@`,
    ...removed.map(text => `-${text}`),
    ...added.map(text => `+${text}`),
  ];
  return parsePatch(patch.join('\n')).slice(1);
}

/** The width of the widest line number. */
export function digitsOf(lines: DiffLine[]): number {
  const highest = lines.reduce(
    (most, {left, right}) => Math.max(most, left ?? 0, right ?? 0),
    0,
  );
  return String(highest).length;
}

/**
 * Puts each review thread's rows under its line. Those with no line in this
 * diff, such as outdated ones, come first.
 */
export function withThreads<Line extends DiffLine, Row>(
  lines: Line[],
  threads: ReviewThread[],
  sides: ReviewThread['side'][],
  rowsOf: (thread: ReviewThread, isAtLine: boolean) => Row[],
): (Line | Row)[] {
  if (!threads.length) return lines;
  const waiting = new Set(threads);
  const byPlace = new Map<string, ReviewThread[]>();
  for (const thread of threads.filter(({side}) => sides.includes(side))) {
    const place = `${thread.side} ${thread.isOutdated ? null : thread.line}`;
    byPlace.set(place, [...(byPlace.get(place) ?? []), thread]);
  }

  const rows: (Line | Row)[] = [];
  let due: ReviewThread[] = [];
  function placeDue(): void {
    for (const thread of due) {
      waiting.delete(thread);
      rows.push(...rowsOf(thread, true));
    }
    due = [];
  }
  for (const line of lines) {
    const isNumbered = line.left !== null || line.right !== null;
    if (due.length && (isNumbered || line.change === 'hunk')) placeDue();
    rows.push(line);
    if (line.left) due.push(...(byPlace.get(`LEFT ${line.left}`) ?? []));
    if (line.right) due.push(...(byPlace.get(`RIGHT ${line.right}`) ?? []));
  }
  placeDue();
  return [...waiting]
    .flatMap((thread): (Line | Row)[] => rowsOf(thread, false))
    .concat(rows);
}
