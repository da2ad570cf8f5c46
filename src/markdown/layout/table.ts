import {clamp, sum} from 'es-toolkit';

import {CELL_CHARACTERS, MAX_COLUMNS, TOO_WIDE} from '../limits';
import {
  CELL_TAGS,
  type Element,
  type Range,
  SECTION_TAGS,
  childrenIn,
} from '../parse/element';
import {inside} from './look';
import {type Node, node} from './nodes';
import type {Scope} from './scope';

const CHARACTER_WIDTH = 8.2;
/** Padding, and room for a short word of wide letters. */
const CELL_PADDING = 34;
const IMAGE_WIDTH = 130;
const [NARROWEST, WIDEST] = [44, 260];
const MAX_SPAN = 50;
/** More source than this fills the widest column anyway. */
const SAMPLE = 400;

type Slot = {column: number; span: number; cell?: Element};

function partsIn(table: Element, range: Range): Element[] {
  return childrenIn(table, range).flatMap(child =>
    SECTION_TAGS.has(child.tag) ? partsIn(child, range) : [child],
  );
}

const spanOf = (value?: string): number =>
  clamp(Number(value) || 1, 1, MAX_SPAN);

const cellsOf = (row: Element): Element[] =>
  row.children.filter(({tag}) => CELL_TAGS.has(tag));

/** Places each row's cells, leaving blanks under those that span rows. */
function grid(rows: Element[]): Slot[][] {
  const coveredUntil: number[] = [];
  return rows.map((row, index) => {
    const slots: Slot[] = [];
    let column = 0;
    for (const cell of cellsOf(row)) {
      if (column >= MAX_COLUMNS) break;
      while ((coveredUntil[column] ?? 0) > index)
        slots.push({column: column++, span: 1});
      const span = spanOf(cell.attributes.colspan);
      slots.push({column, span, cell});
      for (const end = column + span; column < end; column++) {
        coveredUntil[column] = index + spanOf(cell.attributes.rowspan);
      }
    }
    return slots;
  });
}

/** A guess from the source, since no cell can be measured before it is drawn. */
function contentWidth({tag, text, attributes, children}: Element): number {
  if (tag === 'img') return Number(attributes.width) || IMAGE_WIDTH;
  if (tag === 'pre' || tag === 'table') return WIDEST;
  const images = text.match(/!\[|<img/g)?.length ?? 0;
  const shown = text
    .slice(0, SAMPLE)
    .replace(/!\[[^\]]*\]|\]\([^\s)]*\)?|<[^<>]*>?|[*`[]/g, '')
    .trim();
  // Capitals, East Asian scripts and emoji run wider.
  const wide = shown.match(/[\u2190-\uD7FF]/g)?.length ?? 0;
  const capitals = shown.match(/[A-Z]/g)?.length ?? 0;
  return (
    images * IMAGE_WIDTH +
    (shown.length + wide + capitals / 3) * CHARACTER_WIDTH +
    sum(children.map(contentWidth))
  );
}

/** From the opening rows alone, so that every cell of a long table agrees. */
function columnWidths(table: Element): number[] {
  const opening = partsIn(table, {
    from: table.start,
    to: table.start + CELL_CHARACTERS,
  });
  const widths: number[] = [];
  for (const {column, span, cell} of grid(
    opening.filter(({tag}) => tag === 'tr'),
  ).flat()) {
    const width = cell ? contentWidth(cell) / span + CELL_PADDING : 0;
    for (let at = column; at < column + span; at++) {
      widths[at] = clamp(Math.ceil(width), widths[at] ?? NARROWEST, WIDEST);
    }
  }
  return widths;
}

function cellOf(width: number, content?: Node): Node {
  const [only, ...more] = content?.children ?? [];
  return only?.type === 'paragraph' && more.length === 0
    ? node('cell', {width, look: only.look}, only.children)
    : node('cell', {width}, content && [content]);
}

/** The rows of a table that lie in the cell, after anything else that it holds. */
export function tableOf(
  table: Element,
  scope: Scope,
  contentOf: (element: Element, scope: Scope) => Node,
): Node[] {
  const widths = columnWidths(table);
  const parts = partsIn(table, scope.range);
  const rows = parts.filter(({tag}) => tag === 'tr');
  const plain = {...scope, look: {...scope.look, align: undefined}};
  const drawn = grid(rows).map((slots, index) => {
    const last = slots.at(-1);
    const end = last ? last.column + last.span : 0;
    if (end < widths.length)
      slots.push({column: end, span: widths.length - end});
    const row = inside(rows[index]!, plain);
    return node(
      'row',
      {header: slots.every(({cell}) => cell?.tag !== 'td')},
      slots.map(({column, span, cell}) =>
        cellOf(
          sum(widths.slice(column, column + span)) || IMAGE_WIDTH,
          cell && contentOf(cell, inside(cell, row)),
        ),
      ),
    );
  });
  const strays = parts.flatMap(part =>
    part.tag === 'tr'
      ? part.children.filter(({tag}) => !CELL_TAGS.has(tag))
      : [part],
  );
  const above = contentOf(
    {...table, start: scope.range.from, children: strays},
    scope,
  );
  const continued = table.start < scope.range.from;
  const cut = !continued && rows.some(row => cellsOf(row).length > MAX_COLUMNS);
  if (cut) above.children.push(node('notice', {content: TOO_WIDE}));
  if (drawn.length > 0)
    above.children.push(node('table', {id: table.id, continued}, drawn));
  return above.children;
}
