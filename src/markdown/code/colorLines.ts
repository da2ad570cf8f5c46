import {type TokenType, parse} from 'sugar-high/core';
import {lang, languages} from 'sugar-high/lang';

import type {ColorName} from 'src/theme/colors';

export type CodeToken = {text: string; color?: ColorName};

/**
 * Longer lines are minified code or data, and would need hundreds of `Text`
 * views.
 */
export const MAX_COLORED_LINE = 1000;

/** After this many changes of colour, the rest of a line is plain. */
const MAX_LINE_TOKENS = 120;

const COLORS: Partial<Record<TokenType, ColorName>> = {
  keyword: 'syntaxKeyword',
  string: 'syntaxString',
  class: 'syntaxConstant',
  property: 'syntaxProperty',
  entity: 'syntaxTag',
  comment: 'syntaxComment',
};

/** File extensions and fence labels that the library does not know. */
const LANGUAGE_ALIASES = new Map(
  Object.entries({
    javascript: 'mjs cjs',
    typescript: 'mts cts',
    c: 'h m objc',
    cpp: 'hpp hh mm',
    css: 'less',
    html: 'svg plist',
    json: 'json5',
    python: 'pyi',
    java: 'gradle groovy',
    ruby: 'gemfile podfile gemspec',
    shell: 'console',
  }).flatMap(([language, names]) =>
    names.split(' ').map(name => [name, language] as const),
  ),
);

const DIFF_COLORS: Record<string, ColorName> = {
  '+': 'syntaxTag',
  '-': 'danger',
  '@': 'syntaxProperty',
};

/** The language for a fence's label or a file's path; undefined for plain text. */
export function languageOf(labelOrPath: string): string | undefined {
  const name = labelOrPath.slice(labelOrPath.lastIndexOf('/') + 1);
  const extension = name.slice(name.lastIndexOf('.') + 1).toLowerCase();
  const language = lang(extension) ?? LANGUAGE_ALIASES.get(extension);
  return language === 'plaintext' ? undefined : language;
}

/** The coloured tokens of each line. Joined, their text is the line. */
export function colorLines(code: string, language?: string): CodeToken[][] {
  const config = languages.find(({id}) => id === language)?.config;
  const lines = code.split('\n');
  if (language === 'diff') {
    return lines.map(text => [{text, color: DIFF_COLORS[text.charAt(0)]}]);
  }
  const short = lines.map(line => (line.length > MAX_COLORED_LINE ? '' : line));
  const parsed = config ? parse(short.join('\n'), config).lines : [];
  return lines.map((line, index) => {
    const runs: CodeToken[] = [];
    for (const {type, value} of parsed[index]?.tokens ?? []) {
      const previous = runs.at(-1);
      const color = runs.length < MAX_LINE_TOKENS ? COLORS[type] : undefined;
      if (previous && (previous.color === color || type === 'space')) {
        previous.text += value;
      } else runs.push({text: value, color});
    }
    return runs.map(run => run.text).join('') === line ? runs : [{text: line}];
  });
}
