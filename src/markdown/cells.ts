import {closedStretches} from './closedStretches';
import type {Folds} from './folds';
import {CELL_CHARACTERS, CELL_LINES, MAX_CHARACTERS} from './limits';

/** One list row: it draws the blocks that start in its stretch of the text. */
export type Cell = {
  key: string;
  id: string;
  text: string;
  from: number;
  to: number;
  first: boolean;
  last: boolean;
};

/** Where a cell's worth of lines ends. */
export function lineRunEnd(text: string, from: number): number {
  const stretch = text.slice(from, from + CELL_CHARACTERS);
  let end = 0;
  for (let line = 0; line < CELL_LINES; line++) {
    end = stretch.indexOf('\n', end) + 1;
    if (end === 0) return from + stretch.length;
  }
  return from + end;
}

/** A cell ends before a heading, so that a link to the heading lands on it. */
function cellEnd(text: string, from: number): number {
  const end = lineRunEnd(text, from);
  if (from === 0 && end === text.length) return end;
  const heading = text.slice(from, end + 2).indexOf('\n\n#');
  return heading < 0 ? end : from + heading + 2;
}

/** Cuts a body into cells by counting lines, with no parsing. A blank one has none. */
export function markdownCells(id: string, body: string, folds?: Folds): Cell[] {
  if (!/\S/.test(body)) return [];
  const text = body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
  const length = Math.min(text.length, MAX_CHARACTERS);
  const closed = closedStretches(text, folds?.get(id));
  const cells: Cell[] = [];
  for (let from = 0; from < length;) {
    // What a closed fold hides joins one cell, so the list mounts no empty rows.
    const hidden = closed.find(
      stretch => stretch.from < from && from < stretch.to,
    );
    const end = hidden?.to ?? cellEnd(text, from);
    const to = Math.min(end, length);
    const key = `${id}:${from}`;
    cells.push({key, id, text, from, to, first: !from, last: to === length});
    from = to;
  }
  return cells;
}
