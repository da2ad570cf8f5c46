import {lru} from 'tiny-lru';

import {CELL_CHARACTERS, MAX_CHARACTERS} from '../limits';
import {buildTree} from './buildTree';
import type {SourceElement} from './element';
import {type Definitions, blockTokens} from './markdownIt';

export type ParsedDocument = {
  root: SourceElement;
  definitions: Definitions;
  /** How many characters of the text it covers. */
  length: number;
};

const FIRST_PARSE_LENGTH = 6000;
const GROWTH = 4;
const DEFINITION = /^ {0,3}\[(?!\^)[^\]\n]+\]:\s*.+/gm;
const FOOTNOTE = /^[ >]*\[\^[^\]\s]+\]:/gm;

const recent = lru<ParsedDocument>(8);

function parsePrefix(text: string, wanted: number): ParsedDocument {
  const limit = Math.min(text.length, MAX_CHARACTERS);
  const length = wanted * 2 > limit ? limit : wanted;
  const lineEnd = length < limit ? text.lastIndexOf('\n', length) : -1;
  const prefix = text.slice(0, lineEnd > length / 2 ? lineEnd : length);
  const definitions: Definitions = {};
  // Footnotes, and link definitions such as those of a README's badges, often
  // come after the parsed part.
  const rest = text.slice(prefix.length, limit);
  function defineLater(pattern: RegExp): void {
    const later = rest.includes(']:') && rest.match(pattern);
    if (later) blockTokens(later.join('\n\n'), definitions);
  }
  // A footnote is numbered when its mark is parsed, and a link's first definition wins.
  defineLater(FOOTNOTE);
  const tokens = blockTokens(prefix, definitions);
  defineLater(DEFINITION);
  return {root: buildTree(prefix, tokens, definitions), definitions, length};
}

/**
 * Parses only as much of the text as completes every block that starts before
 * `to`.
 */
export function documentUpTo(text: string, to: number): ParsedDocument {
  const limit = Math.min(text.length, MAX_CHARACTERS);
  let document =
    recent.get(text) ?? parsePrefix(text, Math.max(FIRST_PARSE_LENGTH, 2 * to));
  // A block is complete once another starts after it. The extra cell covers the
  // rows that decide a table's column widths.
  while (document.length < limit && document.root.end < to + CELL_CHARACTERS) {
    document = parsePrefix(text, Math.max(document.length * GROWTH, 2 * to));
  }
  if (to < limit || limit > CELL_CHARACTERS) recent.set(text, document);
  return document;
}

export function wholeDocument(text: string): ParsedDocument {
  return documentUpTo(text, text.length);
}
