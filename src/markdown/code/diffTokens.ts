import type {Span} from 'src/domain/files/changedWords';

import type {CodeToken} from './colorLines';

export type DiffToken = CodeToken & {isChanged?: boolean};

/** A line's tokens from the offset `from` on, with each changed span as one token. */
export function diffTokens(
  tokens: CodeToken[],
  changed: Span[],
  from: number,
): DiffToken[] {
  const line = tokens.map(({text}) => text).join('');
  const result: DiffToken[] = [];
  function addUnchanged(start: number, end: number): void {
    let offset = 0;
    for (const {text, color} of tokens) {
      const part = text.slice(
        Math.max(start - offset, 0),
        Math.max(end - offset, 0),
      );
      if (part) result.push({text: part, color});
      offset += text.length;
    }
  }
  let at = from;
  for (const {start, end} of changed.filter(span => span.end > from)) {
    addUnchanged(at, start);
    result.push({text: line.slice(Math.max(start, at), end), isChanged: true});
    at = end;
  }
  addUnchanged(at, line.length);
  return result;
}
