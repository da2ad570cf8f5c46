import {type TokenType, parse} from 'sugar-high/core';
import {lang, languages} from 'sugar-high/lang';

import type {ColorName} from 'src/theme/colors';

export type CodeToken = {text: string; color?: ColorName};

/** Longer lines are minified or data, and would take hundreds of text runs. */
const MAX_COLORED_LINE = 1000;

const COLORS: Partial<Record<TokenType, ColorName>> = {
  keyword: 'syntaxKeyword',
  string: 'syntaxString',
  class: 'syntaxConstant',
  property: 'syntaxProperty',
  entity: 'syntaxTag',
  comment: 'syntaxComment',
};

/** The language for a fence's label or a file's path; undefined for plain text. */
export function languageOf(labelOrPath: string): string | undefined {
  const name = labelOrPath.slice(labelOrPath.lastIndexOf('/') + 1);
  const language = lang(name.slice(name.lastIndexOf('.') + 1));
  return language === 'plaintext' ? undefined : language;
}

/** Each line's runs of colour. Their text joins up to the line again. */
export function colorLines(code: string, language?: string): CodeToken[][] {
  const config = languages.find(({id}) => id === language)?.config;
  const lines = code.split('\n');
  const short = lines.map(line => (line.length > MAX_COLORED_LINE ? '' : line));
  const parsed = config ? parse(short.join('\n'), config).lines : [];
  return lines.map((line, index) => {
    const runs: CodeToken[] = [];
    for (const {type, value} of parsed[index]?.tokens ?? []) {
      const previous = runs.at(-1);
      const color = COLORS[type];
      if (previous && (previous.color === color || type === 'space')) {
        previous.text += value;
      } else runs.push({text: value, color});
    }
    return runs.map(run => run.text).join('') === line ? runs : [{text: line}];
  });
}
