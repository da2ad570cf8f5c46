import type {Fold} from './folds';
import {CELL_CHARACTERS, LONG_TEXT} from './limits';
import type {SourceRange} from './parse/element';

const DETAILS_TAG = /<(\/?)details\b([^<>`]*)>(?!`)/gi;
/** An element's position can lie a little before its tag, at the start of its line or list item. */
const POSITION_TOLERANCE = 300;

/**
 * A comment or a run of definitions that starts a line, such as a bot's state or a
 * picture's data. An unclosed comment is matched too, so the text is read once.
 */
const UNSEEN = /^<!--[^]*?(?:-->|(?![^]))|(?:^\[[^\]\n]+\]: *\S+$\n?)+/gm;

function isUnseen({0: found, index, input}: RegExpExecArray): boolean {
  if (found.length <= CELL_CHARACTERS) return false;
  if (found.startsWith('<!--')) return found.endsWith('-->');
  // Footnotes move to the end, so those that are there already do show.
  return !found.includes('[^') || /\S/.test(input.slice(index + found.length));
}

function unseenRanges(text: string): SourceRange[] {
  return [...text.matchAll(UNSEEN)]
    .filter(isUnseen)
    .map(({0: found, index}) => ({from: index, to: index + found.length}));
}

/**
 * The long `details` elements that are closed, outermost first, and other long
 * parts that show nothing. It is a guess made without parsing: a wrong one
 * changes only how large the cells are.
 */
export function collapsedRanges(
  text: string,
  toggled: Fold[] = [],
): SourceRange[] {
  if (text.length <= LONG_TEXT) return [];
  const opening: RegExpExecArray[] = [];
  const closed: SourceRange[] = [];
  for (const tag of text.matchAll(DETAILS_TAG)) {
    if (!tag[1]) {
      opening.push(tag);
      continue;
    }
    const opener = opening.pop();
    if (!opener || opener[2]!.includes('open')) continue;
    const from = opener.index;
    const opened = toggled.some(
      ({start}) => start <= from && from - start < POSITION_TOLERANCE,
    );
    if (!opened && tag.index - from > CELL_CHARACTERS)
      closed.push({from, to: tag.index});
  }
  return [...closed.reverse(), ...unseenRanges(text)];
}
