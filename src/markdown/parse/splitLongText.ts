import {cellLimitEnd} from 'src/markdown/cells';
import {LONG_TEXT} from 'src/markdown/limits';

const MARKUP_PAIRS = [
  ['<', '>'],
  ['[', ']'],
  ['](', ')'],
  ['<!--', '-->'],
] as const;

function endsInsideMarkup(text: string): boolean {
  return (
    MARKUP_PAIRS.some(
      ([open, close]) => text.lastIndexOf(open) > text.lastIndexOf(close),
    ) || ['`', '**'].some(mark => text.split(mark).length % 2 === 0)
  );
}

/**
 * Where to split text that has no line break or space, avoiding a surrogate
 * pair.
 */
function forcedEnd(text: string, from: number): number {
  const end = from + LONG_TEXT;
  return /[\uDC00-\uDFFF]/.test(text.charAt(end)) ? end + 1 : end;
}

function proseEnd(text: string, from: number): number {
  const ahead = text.slice(from, from + LONG_TEXT);
  let fallback: number | undefined;
  for (const gap of ['\n', ' ']) {
    let end = cellLimitEnd(text, from) - from - 1;
    for (let tries = 0; tries < 12; tries++) {
      end = ahead.indexOf(gap, end) + 1;
      if (end === 0) break;
      if (!endsInsideMarkup(ahead.slice(0, end))) return from + end;
      fallback ??= from + end;
    }
    // Logs have unpaired backticks, so prefer a line end even if it seems to be
    // inside markup.
    if (fallback) return fallback;
  }
  return forcedEnd(text, from);
}

function codeEnd(text: string, from: number): number {
  const end = text.indexOf('\n', cellLimitEnd(text, from) - 1) + 1;
  return end > 0 && end - from <= LONG_TEXT ? end : forcedEnd(text, from);
}

/**
 * Splits long text into pieces of about one cell. Joined, they are the text.
 */
export function splitLongText(text: string, kind: 'prose' | 'code'): string[] {
  if (text.length <= LONG_TEXT) return [text];
  const endOf = kind === 'code' ? codeEnd : proseEnd;
  const result: string[] = [];
  for (let from = 0; from < text.length;) {
    const end = endOf(text, from);
    result.push(text.slice(from, end));
    from = end;
  }
  return result;
}
