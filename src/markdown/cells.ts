import {collapsedRanges} from './collapsedRanges';
import type {Folds} from './folds';
import {CELL_CHARACTERS, CELL_LINES, MAX_CHARACTERS} from './limits';

/**
 * One list row. It draws the blocks that start between `from` and `to` in the
 * text.
 */
export type Cell = {
  key: string;
  id: string;
  text: string;
  from: number;
  to: number;
  first: boolean;
  last: boolean;
  /**
   * A guess, for a list's `getItemType`. A list estimates heights by type, and
   * after a short or empty cell it would mount far too many full ones.
   */
  type: 'only' | 'empty' | 'full';
};

/** The start of a line that is not blank, a definition or a comment. */
const SHOWN_LINE = /^(?! *$|\[[^\]\n]+\]:|<!--.*-->$)/m;

/**
 * A long text of very short lines gets larger cells. Otherwise it could have
 * thousands with nothing to show, and a list mounts all of those at once.
 */
const shortestCell = (text: string): number =>
  Math.min(text.length / 160, CELL_CHARACTERS / 3);

/**
 * The position at which a cell that starts at `from` reaches its limit of lines
 * or characters.
 */
export function cellLimitEnd(text: string, from: number): number {
  const part = text.slice(from, from + CELL_CHARACTERS);
  let end = 0;
  for (let line = 0; line < CELL_LINES || end < shortestCell(text); line++) {
    end = part.indexOf('\n', end) + 1;
    if (end === 0) return from + part.length;
  }
  return from + end;
}

/** With more headings than this allows, they do not each get a cell. */
const CHARACTERS_PER_HEADING = 300;
const FREE_HEADINGS = 100;
/** What is hidden is only a guess, so such a cell must not be too large to draw. */
const HIDDEN_CELL_CHARACTERS = 8000;

/** A cell ends before a heading, so that a link to the heading lands on it. */
function cellEnd(text: string, from: number): number {
  const end = cellLimitEnd(text, from);
  if (from === 0 && end === text.length) return end;
  const heading = text.slice(from, end + 2).indexOf('\n\n#');
  return heading < 0 ? end : from + heading + 2;
}

/** Cuts a body into cells by counting lines, with no parsing. A blank one has none. */
export function markdownCells(id: string, body: string, folds?: Folds): Cell[] {
  if (!/\S/.test(body)) return [];
  const text = body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
  const length = Math.min(text.length, MAX_CHARACTERS);
  const closed = collapsedRanges(text, folds?.get(id));
  const headings = text.match(/\n\n#/g)?.length ?? 0;
  const isCrowded = headings > FREE_HEADINGS + length / CHARACTERS_PER_HEADING;
  const endOf = isCrowded ? cellLimitEnd : cellEnd;
  const cells: Cell[] = [];
  for (let from = 0; from < length;) {
    // Hidden text gets large cells, so that the list mounts few empty rows.
    const hidden = closed.find(part => part.from < from && from < part.to);
    const end = hidden
      ? Math.min(hidden.to, from + HIDDEN_CELL_CHARACTERS)
      : endOf(text, from);
    const to = Math.min(end, length);
    const isEmpty = hidden || !SHOWN_LINE.test(text.slice(from, to));
    // The first cell shares its row, and so its key, with a comment's byline.
    const key = from ? `${id}:${from}` : id;
    cells.push({
      key,
      id,
      text,
      from,
      to,
      first: !from,
      last: to === length,
      type: isEmpty ? 'empty' : 'full',
    });
    from = to;
  }
  // A first cell may be mostly empty, which shows only in the next one.
  cells[0]!.type = cells[1]?.type ?? 'only';
  return cells;
}
