import type {Fold} from './folds';
import {LONG_TEXT} from './limits';
import type {SourceRange} from './parse/element';

const DETAILS_TAG = /<(\/?)details\b([^<>`]*)>(?!`)/gi;
/** An element's position can lie a little before its tag, at the start of its line or list item. */
const POSITION_TOLERANCE = 300;

/**
 * The long `details` elements that are closed, outermost first. It is a guess
 * made without parsing: a wrong one changes only how large the cells are.
 */
export function collapsedRanges(
  text: string,
  toggled: Fold[] = [],
): SourceRange[] {
  if (text.length <= LONG_TEXT || !text.includes('<details')) return [];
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
    if (!opened && tag.index - from > LONG_TEXT)
      closed.push({from, to: tag.index});
  }
  return closed.reverse();
}
