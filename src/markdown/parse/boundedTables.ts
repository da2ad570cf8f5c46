import type MarkdownIt from 'markdown-it';
import type {StateBlock} from 'markdown-it';

import {MAX_COLUMNS} from '../limits';

/** A table that writes out its cells takes at least this much source for each. */
const CHARACTERS_PER_CELL = 1.5;
const FREE_CELLS = 100;

/** The length of a row up to one cell past the limit, which shows that there are more. */
function shownLength(row: string): number {
  let cells = 0;
  for (let at = row.indexOf('|', 1); at > 0; at = row.indexOf('|', at + 1)) {
    if (row[at - 1] !== '\\' && ++cells > MAX_COLUMNS) return at + 1;
  }
  return row.length;
}

/**
 * Two bounds on the cells that a table asks for. Columns that will not be shown
 * are not parsed. And since short rows are padded to the header's width, a
 * table whose rows leave out most of their cells stays text.
 */
export function boundedTables(md: MarkdownIt): void {
  const table = md.block.ruler.getRules('')[0]!;

  function boundedTable(
    state: StateBlock,
    from: number,
    to: number,
    silent: boolean,
  ): boolean {
    if (!table(state, from, to, true)) return false;
    const {src, bMarks, eMarks, tShift} = state;
    const startOf = (line: number): number => bMarks[line]! + tShift[line]!;
    const rowAt = (line: number): string =>
      src.slice(startOf(line), eMarks[line]);
    const columns = rowAt(from + 1).match(/-+/g)!.length;
    const startsBlock = (line: number): boolean =>
      md.block.ruler
        .getRules('blockquote')
        .some(rule => rule(state, line, to, true));
    let end = from + 2;
    for (; end < to && !state.isEmpty(end) && !startsBlock(end); end++) {
      const written = (eMarks[end]! - startOf(from)) / CHARACTERS_PER_CELL;
      if (columns * (end - from) > written + FREE_CELLS) return false;
    }
    if (silent || columns <= MAX_COLUMNS) return table(state, from, to, silent);

    const lineEnds = eMarks.slice(from, end);
    for (let line = from; line < end; line++)
      eMarks[line] = startOf(line) + shownLength(rowAt(line));
    const isTable = table(state, from, to, false);
    lineEnds.forEach((lineEnd, index) => (eMarks[from + index] = lineEnd));
    return isTable;
  }

  md.block.ruler.at('table', boundedTable, {alt: ['paragraph', 'reference']});
}
