import {lru} from 'tiny-lru';

import {CELL_CHARACTERS, MAX_CHARACTERS} from '../limits';
import {buildTree} from './buildTree';
import type {Element} from './element';
import {type Definitions, blockTokens} from './markdownIt';

export type Document = {
  root: Element;
  definitions: Definitions;
  /** How many characters of the text it covers. */
  length: number;
};

const FIRST_READ = 6000;
const GROWTH = 4;
const DEFINITION = /^ {0,3}\[[^\]\n]+\]:\s*.+/gm;
const FOOTNOTE = /\[\^[^\]\s]{1,100}\]:/;

const recent = lru<Document>(8);

function parseOpening(text: string, wanted: number): Document {
  const limit = Math.min(text.length, MAX_CHARACTERS);
  // Footnotes move to the end, so a text that has some is read whole.
  const length = wanted * 2 > limit || FOOTNOTE.test(text) ? limit : wanted;
  const lineEnd = length < limit ? text.lastIndexOf('\n', length) : -1;
  const opening = text.slice(0, lineEnd > length / 2 ? lineEnd : length);
  const definitions: Definitions = {};
  const tokens = blockTokens(opening, definitions);
  // Badges at the top often have their addresses at the foot.
  const rest = text.slice(opening.length, limit);
  const later = rest.includes(']:') && rest.match(DEFINITION);
  if (later) blockTokens(later.join('\n\n'), definitions);
  return {root: buildTree(opening, tokens, definitions), definitions, length};
}

/** Parses only as much of a text as settles every block that starts before `to`. */
export function documentUpTo(text: string, to: number): Document {
  const limit = Math.min(text.length, MAX_CHARACTERS);
  let document =
    recent.get(text) ?? parseOpening(text, Math.max(FIRST_READ, 2 * to));
  // A block is settled once another starts after it; the margin settles column widths.
  while (document.length < limit && document.root.end < to + CELL_CHARACTERS) {
    document = parseOpening(text, document.length * GROWTH);
  }
  if (to < limit || limit > CELL_CHARACTERS) recent.set(text, document);
  return document;
}

export function wholeDocument(text: string): Document {
  return documentUpTo(text, text.length);
}
