import {type CodeToken, MAX_COLORED_LINE, colorLines} from './colorLines';

/** Few enough to colour within a frame or two. */
const STEP_CHARACTERS = 8000;

function startsWithCode(tokens: CodeToken[]): boolean {
  // A line that is too long to colour could be inside anything.
  const first = tokens.find(({text}) => text.trim());
  if (first && first.text.length > MAX_COLORED_LINE) return false;
  return (
    !!first && first.color !== 'syntaxComment' && first.color !== 'syntaxString'
  );
}

/**
 * Colours some of a file's lines, from `start` on. It stops before a line that
 * is outside any comment or string, so the next call can start afresh there.
 */
export function colorNextLines(
  lines: string[],
  start: number,
  language: string,
): CodeToken[][] {
  for (let limit = STEP_CHARACTERS; ; limit *= 2) {
    let end = start;
    for (let size = 0; size < limit && end < lines.length; end++)
      size += lines[end]!.length + 1;
    const colored = colorLines(lines.slice(start, end).join('\n'), language);
    if (end === lines.length) return colored;
    const restart = colored.findLastIndex(startsWithCode);
    if (restart > 0) return colored.slice(0, restart);
  }
}

/** The tokens of the characters from `start` to `end` of a line. */
export function sliceTokens(
  tokens: CodeToken[],
  start: number,
  end: number,
): CodeToken[] {
  let next = 0;
  return tokens.flatMap(({text, color}) => {
    const at = next;
    next += text.length;
    if (next <= start || at >= end) return [];
    return {text: text.slice(Math.max(start - at, 0), end - at), color};
  });
}
