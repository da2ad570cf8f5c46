import {identity, once} from 'es-toolkit';
import MarkdownIt, {
  type PluginSimple,
  type StateBlock,
  type Token,
} from 'markdown-it';
import footnotes from 'markdown-it-footnote';

import {MAX_NESTING} from '../limits';
import {boundedTables} from './boundedTables';
import {githubInline} from './inlineRules';
import {splitLongText} from './splitLongText';

/** What the block pass learns for the inline pass: link targets and footnotes. */
export type Definitions = {footnotes?: unknown};

const MAX_QUOTE_LINES_READ = 100_000;

const parser = once(() => {
  const md = new MarkdownIt({html: true, linkify: true})
    .use(footnotes as unknown as PluginSimple)
    .use(githubInline)
    .use(boundedTables);
  // Addresses are checked when they are drawn, and resolved when they are tapped.
  md.validateLink = () => true;
  md.normalizeLink = identity;
  md.normalizeLinkText = identity;
  md.inline.ruler.disable('footnote_inline');

  // The library drops what lies past its own limit; this keeps it as text.
  const paragraph = md.block.ruler.getRules('').at(-1)!;
  md.block.ruler.before('table', 'too_deep', (state: StateBlock, from, to) => {
    // Each level of a quote reads all of its lines again.
    const linesRead =
      state.parentType === 'blockquote' ? state.level * (to - from) : 0;
    if (state.level < MAX_NESTING && linesRead < MAX_QUOTE_LINES_READ)
      return false;
    state.push('too_deep', '', 0);
    return paragraph(state, from, to, false);
  });

  // Inline text is normally parsed when drawn. Footnotes are numbered in order
  // of use, so text that has them is parsed now.
  md.core.ruler.at('inline', ({tokens, env}) => {
    if (!env.footnotes) return;
    for (const token of tokens) {
      if (token.type !== 'inline' || !token.content.includes('[^')) continue;
      const parts = splitLongText(token.content, 'prose');
      const parsed = parts
        .filter(part => part.includes('[^'))
        .map(part => inlineTokens(part, env));
      // A long paragraph is parsed here only to number its footnotes.
      if (parts.length === 1) token.children = parsed[0]!;
    }
  });
  md.core.ruler.enableOnly(['normalize', 'block', 'inline', 'footnote_tail']);
  return md;
});

export function blockTokens(text: string, definitions: Definitions): Token[] {
  return parser().parse(text, definitions);
}

export function inlineTokens(text: string, definitions: Definitions): Token[] {
  const tokens: Token[] = [];
  parser().inline.parse(text, parser(), definitions, tokens);
  return tokens;
}
