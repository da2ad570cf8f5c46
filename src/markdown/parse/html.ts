import {noop} from 'es-toolkit';
import {Tokenizer} from 'htmlparser2';

import type {TreeBuilder} from './TreeBuilder';
import {type Attributes, BLOCK_TAGS} from './element';
import {splitLongText} from './splitLongText';

/** GFM shows these tags as text, since each would swallow what follows it. */
const FILTERED_TAG =
  /<(?=\/?(?:title|textarea|style|xmp|iframe|noembed|noframes|script|plaintext)(?:[\s/>]|$))/gi;

/** Adds text, in pieces that may go to different cells if it is long. */
export function addText(tree: TreeBuilder, text: string, at: number): void {
  const parts = splitLongText(text, tree.isInside('pre') ? 'code' : 'prose');
  let position = at;
  for (const part of parts) {
    if (parts.length > 1) tree.allowCut(position);
    tree.leaf('#text', part);
    position += part.length;
  }
}

/** Adds a fragment of HTML. Its tags may be closed by a later fragment. */
export function addHtml(tree: TreeBuilder, source: string, at: number): void {
  const html = source.replace(FILTERED_TAG, '&lt;');
  const nameAt = (start: number, end: number): string =>
    html.slice(start, end).toLowerCase();
  let text = '';
  let textStart = 0;
  let tag = '';
  let attributes: Attributes = {};
  let name = '';
  let value = '';

  function flushText(next: number): void {
    if (text) addText(tree, text, at + textStart);
    text = '';
    textStart = next;
  }

  const tokenizer = new Tokenizer(
    {},
    {
      ontext: (start, end) => (text += html.slice(start, end)),
      ontextentity: code => (text += String.fromCodePoint(code)),
      onopentagname(start, end) {
        flushText(end);
        tag = nameAt(start, end);
        attributes = {};
        if (BLOCK_TAGS.has(tag)) tree.allowCut(at + start - 1);
        else tree.allowCutInLongText(at + start - 1);
      },
      onattribname: (start, end) => (name = nameAt(start, end)),
      onattribdata: (start, end) => (value += html.slice(start, end)),
      onattribentity: code => (value += String.fromCodePoint(code)),
      onattribend() {
        attributes[name] ??= value;
        value = '';
      },
      onopentagend: () => tree.open(tag, attributes),
      onselfclosingtag() {
        tree.open(tag, attributes);
        if (!BLOCK_TAGS.has(tag)) tree.close(tag);
      },
      onclosetag(start, end) {
        flushText(end);
        const closed = nameAt(start, end);
        // People write </br>, and browsers take it as a break.
        if (closed === 'br') tree.open(closed);
        else tree.close(closed);
      },
      onend: () => flushText(html.length),
      oncdata: noop,
      oncomment: noop,
      ondeclaration: noop,
      onprocessinginstruction: noop,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
}
