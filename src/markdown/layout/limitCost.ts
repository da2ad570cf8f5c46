import {sumBy} from 'es-toolkit';

import {MAX_CELL_COST, TOO_DENSE} from '../limits';
import {type LayoutNode, type NodeType, isPlain, node} from './nodes';

/** Roughly what each takes to draw, where a span of text is 1. */
const COSTS: Partial<Record<NodeType, number>> = {
  item: 3,
  quote: 3,
  details: 8,
  image: 5,
  table: 30,
  code: 20,
  snippet: 20,
};

const MANY_BLOCKS = 50;
/** In points. A block that shows anything is far higher. */
const MIN_BLOCK_HEIGHT = 2;

const SEPARATORS: Partial<Record<NodeType, string>> = {
  paragraph: '',
  flow: '',
  cell: '',
  row: ' ',
};

function costOf(block: LayoutNode): number {
  if (block.type === 'text' && isPlain(block.format)) return 0;
  return (COSTS[block.type] ?? 1) + sumBy(block.children, costOf);
}

/** An empty block keeps its line, so that the cell keeps about its height. */
function plainText(block: LayoutNode): string {
  if ('content' in block) return block.content;
  if (block.type === 'image') return block.image.alt;
  if (block.type === 'snippet') return block.href;
  return block.children.map(plainText).join(SEPARATORS[block.type] ?? '\n');
}

/** A cell that would hold up the screen keeps its words and loses its formatting. */
export function limitCost(content: LayoutNode): LayoutNode {
  if (costOf(content) <= MAX_CELL_COST) return content;
  const text = node('text', {content: plainText(content), format: {}});
  return node('stack', {spaced: false, tight: true}, [
    node('notice', {content: TOO_DENSE}),
    node('paragraph', {format: {}}, [text]),
  ]);
}

/**
 * A list fills the screen in one go. If cells of many empty blocks had no
 * height, it would parse and mount all of them at once.
 */
export function withMinHeight(content: LayoutNode, blocks: number): LayoutNode {
  return content.type === 'stack' && blocks > MANY_BLOCKS
    ? {...content, minHeight: blocks * MIN_BLOCK_HEIGHT}
    : content;
}
