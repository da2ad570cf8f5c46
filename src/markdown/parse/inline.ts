import type {Token} from 'markdown-it';

import {TreeBuilder} from './TreeBuilder';
import type {SourceElement} from './element';
import {addHtml} from './html';
import {type Definitions, inlineTokens} from './markdownIt';

type FootnoteUse = {id: number; subId: number};

function altText(tokens: Token[] | null): string {
  return (tokens ?? [])
    .map(token => (token.children ? altText(token.children) : token.content))
    .join('');
}

function addWrapped(
  tree: TreeBuilder,
  tag: string,
  text: string,
  attributes?: SourceElement['attributes'],
): void {
  tree.open(tag, attributes);
  tree.leaf('#text', text);
  tree.close(tag);
}

/** Adds a footnote's link back to one of its uses. */
export function addFootnoteBacklink(
  tree: TreeBuilder,
  {id, subId}: FootnoteUse,
): void {
  tree.leaf('#text', ' ');
  addWrapped(tree, 'a', subId ? `↩${subId + 1}` : '↩', {
    href: `#fnref-${id + 1}-${subId}`,
  });
}

export function addInline(tree: TreeBuilder, tokens: Token[]): void {
  let text = '';
  for (const token of tokens) {
    const {type, tag, content} = token;
    if (type === 'text' || type === 'text_special') {
      text += content;
      continue;
    }
    if (text) tree.leaf('#text', text);
    text = '';
    if (token.nesting === 1) {
      tree.open(tag, Object.fromEntries(token.attrs ?? []));
    } else if (token.nesting === -1) tree.close(tag);
    else if (type === 'softbreak') tree.leaf('#softbreak', '\n');
    else if (type === 'hardbreak') tree.open('br');
    else if (type === 'code_inline') addWrapped(tree, 'code', content);
    else if (type === 'math') addWrapped(tree, '#math', content);
    else if (type === 'html_inline') addHtml(tree, content, tree.position);
    else if (type === 'image') {
      const src = token.attrGet('src') ?? '';
      tree.open('img', {src, alt: altText(token.children)});
    } else if (type === 'footnote_ref') {
      const {id, subId}: FootnoteUse = token.meta;
      tree.open('sup', {id: `fnref-${id + 1}-${subId}`});
      addWrapped(tree, 'a', `${id + 1}`, {href: `#fn-${id + 1}`});
      tree.close('sup');
    }
  }
  if (text) tree.leaf('#text', text);
}

/** Parses an `#inline` leaf. */
export function expandInline(
  leaf: SourceElement,
  definitions: Definitions,
): SourceElement {
  const tree = new TreeBuilder(`${leaf.id}.`, leaf.start);
  addInline(tree, inlineTokens(leaf.text, definitions));
  return tree.finish();
}

/** All the text under an element, as a reader would copy it. */
export function textOf(
  element: SourceElement,
  definitions: Definitions,
): string {
  if (element.tag === 'br') return '\n';
  if (element.tag === '#inline') {
    return textOf(expandInline(element, definitions), definitions);
  }
  const inner = element.children.map(child => textOf(child, definitions));
  return element.text + inner.join('') + (element.tag === 'p' ? '\n' : '');
}
