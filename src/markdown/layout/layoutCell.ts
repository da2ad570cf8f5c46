import type {Cell} from '../cells';
import type {Fold} from '../folds';
import {MAX_CHARACTERS, TOO_LONG} from '../limits';
import {documentUpTo} from '../parse/document';
import {contentOf} from './blocks';
import {limitCost, withMinHeight} from './limitCost';
import {type LayoutNode, assignKeys, node} from './nodes';
import type {LayoutOptions} from './scope';

/** The nodes that one cell draws. Only its own inline text is parsed. */
export function layoutCell(
  {text, from, to}: Pick<Cell, 'text' | 'from' | 'to'>,
  options: LayoutOptions,
  toggled: Fold[] = [],
): LayoutNode {
  const {root, definitions} = documentUpTo(text, to);
  const last = to >= Math.min(text.length, MAX_CHARACTERS);
  const range = {from, to: last ? Infinity : to};
  let blocks = 0;
  const content = limitCost(
    contentOf(root, {
      range,
      options,
      definitions,
      toggled,
      format: {},
      depth: 0,
      onBlock: () => blocks++,
    }),
  );
  if (last && text.length > MAX_CHARACTERS) {
    content.children.push(node('notice', {content: TOO_LONG}));
  }
  return assignKeys(withMinHeight(content, blocks));
}
