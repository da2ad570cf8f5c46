import {useEffect, useState} from 'react';

import {colorNextLines} from './colorFile';
import type {CodeToken} from './colorLines';

const NONE: CodeToken[][] = [];

/**
 * The tokens of a file's first lines. It colours from the top, since a comment
 * may start anywhere above, in short steps and only as far as `lastLine`.
 */
export function useFileColors(
  lines: string[],
  language: string | undefined,
  lastLine: number,
): CodeToken[][] {
  const [done, setDone] = useState({lines, tokens: NONE});
  const tokens = done.lines === lines ? done.tokens : NONE;
  const isBehind = tokens.length < Math.min(lastLine, lines.length);
  useEffect(() => {
    if (!language || !isBehind) return undefined;
    const timer = setTimeout(() => {
      const more = colorNextLines(lines, tokens.length, language);
      setDone({lines, tokens: tokens.concat(more)});
    });
    return () => clearTimeout(timer);
  }, [isBehind, language, lines, tokens]);
  return tokens;
}
