import type {Token} from 'markdown-it';

import {MAX_BACKLINKS} from '../limits';
import {TreeBuilder} from './TreeBuilder';
import type {Attributes, SourceElement} from './element';
import {addHtml, addText} from './html';
import {addFootnoteBacklink, addInline} from './inline';
import {type Definitions, inlineTokens} from './markdownIt';
import {splitLongText} from './splitLongText';

const ALERT = /^\[!(note|tip|important|warning|caution)\][ \t]*(?:\n|$)/i;
const TASK = /^\[([ x])\](?:\s+|$)/i;
const DISPLAY_MATH = /^\$\$([^$]+)\$\$$/;
const SCRIPT_OR_STYLE = /^\s*<(script|style)(?=[\s>])[^]*?(?:<\/\1>|$)/i;
/** A paragraph with one of these may open or close a block around others. */
const BLOCK_TAG =
  /<\/?(?:details|summary|div|center|table|t[rdh]|blockquote|pre|[uo]l|li)\b/i;

function lineStarts(text: string): number[] {
  let next = 0;
  return text
    .split('\n')
    .map(line => (next += line.length + 1) - line.length - 1);
}

/** Takes a marker such as `[x]` off the paragraph that opens a container. */
function takeMarker(
  tokens: Token[],
  index: number,
  marker: RegExp,
): string | undefined {
  const inline = tokens[index + 2];
  if (!inline || tokens[index + 1]?.type !== 'paragraph_open') return undefined;
  const match = marker.exec(inline.content);
  if (!match) return undefined;
  inline.content = inline.content.slice(match[0].length);
  const parsed = inline.children?.[0];
  if (parsed) parsed.content = parsed.content.replace(marker, '');
  return match[1]?.toLowerCase();
}

// Keys that start with a space cannot come from a user's HTML.
function attributesOf(tokens: Token[], index: number): Attributes {
  const token = tokens[index]!;
  switch (token.type) {
    case 'blockquote_open':
      return {' alert': takeMarker(tokens, index, ALERT)};
    case 'list_item_open':
      return {' task': takeMarker(tokens, index, TASK)};
    case 'ordered_list_open':
      return {start: token.attrGet('start') ?? undefined};
    case 'th_open':
    case 'td_open':
      return {align: token.attrGet('style')?.replace('text-align:', '')};
    case 'footnote_open':
      return {id: `fn-${token.meta.id + 1}`};
    default:
      return {};
  }
}

const FOOTNOTE_TAGS: Record<string, string> = {
  footnote_block_open: 'ol',
  footnote_block_close: 'ol',
  footnote_open: 'li',
  footnote_close: 'li',
};

/** Joins the block tokens of a text, and the HTML among them, into one tree. */
export function buildTree(
  text: string,
  tokens: Token[],
  definitions: Definitions,
): SourceElement {
  const tree = new TreeBuilder();
  const starts = lineStarts(text);
  let at = 0;

  function addCode(code: string, lang?: string): void {
    tree.open('pre', {lang});
    addText(tree, code, at);
    tree.close('pre');
  }

  function addProse({content, children}: Token, inParagraph: boolean): void {
    const math = inParagraph && DISPLAY_MATH.exec(content)?.[1];
    if (math) return addCode(math.trim(), 'math');
    if (children?.length) return addInline(tree, children);
    let position = at;
    for (const piece of splitLongText(content, 'prose')) {
      if (position > at) tree.allowCut(position);
      position += piece.length;
      if (inParagraph && BLOCK_TAG.test(piece)) {
        addInline(tree, inlineTokens(piece, definitions));
      } else tree.leaf('#inline', piece);
    }
  }

  tokens.forEach((token, index) => {
    const {type, content} = token;
    const tag = token.tag || (FOOTNOTE_TAGS[type] ?? '');
    if (token.map && type !== 'inline') {
      at = starts[token.map[0]] ?? at;
      tree.allowCut(at);
    }
    if (type === 'footnote_block_open') tree.open('hr');
    if (token.nesting === 1) tree.open(tag, attributesOf(tokens, index));
    else if (token.nesting === -1) tree.close(tag);
    else if (type === 'inline') addProse(token, tokens[index - 1]?.tag === 'p');
    else if (tag === 'code') addCode(content, /[^\s{,]+/.exec(token.info)?.[0]);
    else if (type === 'html_block')
      addHtml(tree, content.replace(SCRIPT_OR_STYLE, ''), at);
    else if (type === 'hr') tree.open('hr');
    else if (type === 'footnote_anchor' && token.meta.subId < MAX_BACKLINKS)
      addFootnoteBacklink(tree, token.meta);
    else if (type === 'too_deep') tree.warnOfDepth();
  });
  return tree.finish();
}
