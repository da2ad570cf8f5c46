import {clamp, sum} from 'es-toolkit';

import {withEmoji} from 'src/domain/inlineText';

import {CELL_CHARACTERS, MAX_COLUMNS, TOO_WIDE} from '../limits';
import {
  CELL_TAGS,
  SECTION_TAGS,
  type SourceElement,
  type SourceRange,
  childrenIn,
} from '../parse/element';
import {childScope} from './childScope';
import {type LayoutNode, node} from './nodes';
import type {LayoutOptions, LayoutScope} from './scope';
import {linkLabel} from './siteLinks';

const CHARACTER_WIDTH = 8.2;
/** Padding, and room for a short word of wide letters. */
const CELL_PADDING = 34;
const IMAGE_WIDTH = 130;
const [MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH] = [44, 260];
const MAX_SPAN = 50;
/**
 * Only this many characters are measured, since they already fill the widest
 * column.
 */
const SAMPLE_LENGTH = 400;
const SAMPLE_CHILDREN = 20;

const knownWidths = new WeakMap<SourceElement, number[]>();

type Slot = {column: number; span: number; cell?: SourceElement};

function partsIn(table: SourceElement, range: SourceRange): SourceElement[] {
  return childrenIn(table, range).flatMap(child =>
    SECTION_TAGS.has(child.tag) ? partsIn(child, range) : [child],
  );
}

const spanOf = (value?: string): number =>
  clamp(Number(value) || 1, 1, MAX_SPAN);

const cellsOf = (row: SourceElement): SourceElement[] =>
  row.children.filter(({tag}) => CELL_TAGS.has(tag));

/** Places each row's cells, leaving blanks under those that span rows. */
function grid(rows: SourceElement[]): Slot[][] {
  const coveredUntil: number[] = [];
  return rows.map((row, index) => {
    const slots: Slot[] = [];
    let column = 0;
    for (const cell of cellsOf(row)) {
      while ((coveredUntil[column] ?? 0) > index)
        slots.push({column: column++, span: 1});
      if (column >= MAX_COLUMNS) break;
      const span = Math.min(
        spanOf(cell.attributes.colspan),
        MAX_COLUMNS - column,
      );
      slots.push({column, span, cell});
      for (const end = column + span; column < end; column++) {
        coveredUntil[column] = index + spanOf(cell.attributes.rowspan);
      }
    }
    return slots;
  });
}

/** A guess from the source, since no cell can be measured before it is drawn. */
function contentWidth(
  {tag, text, attributes, children}: SourceElement,
  options: LayoutOptions,
): number {
  if (tag === 'img') return Number(attributes.width) || IMAGE_WIDTH;
  if (tag === 'pre' || tag === 'table') return MAX_COLUMN_WIDTH;
  const images = text.match(/!\[|<img/g)?.length ?? 0;
  const shown = withEmoji(text.slice(0, SAMPLE_LENGTH))
    .replace(/!\[[^\]]*\]|\]\([^\s)]*\)?|<[^<>]*>?|[*`[]/g, '')
    .replace(/https?:\/\/\S+/g, url => linkLabel(url, url, options))
    .trim();
  // Capitals, East Asian scripts and emoji run wider.
  const wide = shown.match(/[\u2190-\uD7FF]/g)?.length ?? 0;
  const capitals = shown.match(/[A-Z]/g)?.length ?? 0;
  return (
    images * IMAGE_WIDTH +
    (shown.length + wide + capitals / 3) * CHARACTER_WIDTH +
    sum(
      children
        .slice(0, SAMPLE_CHILDREN)
        .map(child => contentWidth(child, options)),
    )
  );
}

/**
 * Measured from the first rows only, so that all parts of a long table get the
 * same widths.
 */
function columnWidths(table: SourceElement, options: LayoutOptions): number[] {
  const opening = partsIn(table, {
    from: table.start,
    to: table.start + CELL_CHARACTERS,
  });
  const widths: number[] = [];
  for (const {column, span, cell} of grid(
    opening.filter(({tag}) => tag === 'tr'),
  ).flat()) {
    const width = cell ? contentWidth(cell, options) / span + CELL_PADDING : 0;
    for (let at = column; at < column + span; at++) {
      widths[at] = clamp(
        Math.ceil(width),
        widths[at] ?? MIN_COLUMN_WIDTH,
        MAX_COLUMN_WIDTH,
      );
    }
  }
  return widths;
}

const isEmpty = ({type, children}: LayoutNode): boolean =>
  ['row', 'cell', 'stack'].includes(type) && children.every(isEmpty);

function cellOf(width: number, content?: LayoutNode): LayoutNode {
  const [only, ...more] = content?.children ?? [];
  return only?.type === 'paragraph' && more.length === 0
    ? node('cell', {width, format: only.format}, only.children)
    : node('cell', {width}, content && [content]);
}

/**
 * The table's rows that fall in this list cell, preceded by any content outside
 * its rows.
 */
export function tableOf(
  table: SourceElement,
  scope: LayoutScope,
  contentOf: (element: SourceElement, scope: LayoutScope) => LayoutNode,
): LayoutNode[] {
  const widths = knownWidths.get(table) ?? columnWidths(table, scope.options);
  knownWidths.set(table, widths);
  const parts = partsIn(table, scope.range);
  const rows = parts.filter(({tag}) => tag === 'tr');
  const plain = {...scope, format: {...scope.format, align: undefined}};
  const laidOut = grid(rows).map((slots, index) => {
    const last = slots.at(-1);
    const end = last ? last.column + last.span : 0;
    if (end < widths.length)
      slots.push({column: end, span: widths.length - end});
    const row = childScope(rows[index]!, plain);
    return node(
      'row',
      {header: slots.every(({cell}) => cell?.tag !== 'td')},
      slots.map(({column, span, cell}) =>
        cellOf(
          sum(widths.slice(column, column + span)) || IMAGE_WIDTH,
          cell && contentOf(cell, childScope(cell, row)),
        ),
      ),
    );
  });
  // The rest of a split row has nothing to show if it lies in a closed `details`.
  const drawn = laidOut.filter(
    (row, index) => rows[index]!.start >= scope.range.from || !isEmpty(row),
  );
  const nonCellElements = parts.flatMap(part =>
    part.tag === 'tr'
      ? part.children.filter(({tag}) => !CELL_TAGS.has(tag))
      : [part],
  );
  const above = contentOf(
    {...table, start: scope.range.from, children: nonCellElements},
    scope,
  );
  const continued = table.start < scope.range.from;
  const cut = !continued && rows.some(row => cellsOf(row).length > MAX_COLUMNS);
  if (cut) above.children.push(node('notice', {content: TOO_WIDE}));
  if (drawn.length > 0)
    above.children.push(node('table', {id: table.id, continued}, drawn));
  return above.children;
}
