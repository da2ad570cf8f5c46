import type MarkdownIt from 'markdown-it';
import type {StateBlock} from 'markdown-it';

/** A table that writes out its cells takes at least this much source for each. */
const CHARACTERS_PER_CELL = 1.5;
const SPARE_CELLS = 100;

function hasEnoughSource(state: StateBlock, from: number, to: number): boolean {
  const delimiters = state.src.slice(
    state.bMarks[from + 1],
    state.eMarks[from + 1],
  );
  const columns = delimiters.match(/-+/g)?.length ?? 0;
  for (let line = from + 2; line < to && !state.isEmpty(line); line++) {
    const written =
      (state.eMarks[line]! - state.bMarks[from]!) / CHARACTERS_PER_CELL;
    if (columns * (line - from) > written + SPARE_CELLS) return false;
  }
  return true;
}

/**
 * Short rows are padded to the header's width, so a few kilobytes could ask for
 * a million cells. Such a table is left as text.
 */
export function boundedTables(md: MarkdownIt): void {
  const table = md.block.ruler.getRules('')[0]!;
  md.block.ruler.at(
    'table',
    (state: StateBlock, from, to, silent) =>
      table(state, from, to, true) &&
      hasEnoughSource(state, from, to) &&
      table(state, from, to, silent),
    {alt: ['paragraph', 'reference']},
  );
}
