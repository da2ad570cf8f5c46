import type MarkdownIt from 'markdown-it';
import type {StateInline} from 'markdown-it';

const INLINE_MATH =
  /\$(?:`[^`\n]+`|[^\s$`](?:[^$`\n]{0,300}[^\s$`\\])?)\$(?![\w{(])/y;
/** Delimiters pair by marker, so one tilde and two get a marker each. */
const TILDE_MARKERS = [-1, -2];

function math(state: StateInline, silent: boolean): boolean {
  if (state.src[state.pos] !== '$') return false;
  if (/[^\s(]/.test(state.src.charAt(state.pos - 1))) return false;
  INLINE_MATH.lastIndex = state.pos;
  const source = INLINE_MATH.exec(state.src)?.[0];
  if (!source || state.pos + source.length > state.posMax) return false;
  if (!silent) state.push('math', '', 0).content = source;
  state.pos += source.length;
  return true;
}

function tildes(state: StateInline, silent: boolean): boolean {
  if (silent || state.src[state.pos] !== '~') return false;
  const {
    length,
    can_open: open,
    can_close: close,
  } = state.scanDelims(state.pos, true);
  state.push('text', '', 0).content = '~'.repeat(length);
  const marker = TILDE_MARKERS[length - 1];
  if (marker) {
    state.delimiters.push({
      marker,
      length: 0,
      token: state.tokens.length - 1,
      end: -1,
      open,
      close,
    });
  }
  state.pos += length;
  return true;
}

function strikePairs({tokens, tokens_meta, delimiters}: StateInline): boolean {
  for (const level of [
    delimiters,
    ...tokens_meta.map(meta => meta?.delimiters),
  ]) {
    for (const {marker, token, end} of level ?? []) {
      if (end < 0 || !TILDE_MARKERS.includes(marker)) continue;
      Object.assign(tokens[token]!, {type: 's_open', tag: 's', nesting: 1});
      Object.assign(tokens[level![end]!.token]!, {
        type: 's_close',
        tag: 's',
        nesting: -1,
      });
    }
  }
  return true;
}

/** Where GFM ends a bare address: before closing punctuation and unmatched brackets. */
export function withoutTrailingPunctuation(address: string): string {
  let end = address.length;
  let unmatched = address.split(')').length - address.split('(').length;
  while (
    /[?!.,:;*_~'"]/.test(address.charAt(end - 1)) ||
    (address[end - 1] === ')' && unmatched-- > 0)
  )
    end--;
  return address.slice(0, end);
}

/** Where GitHub differs from markdown-it: maths, one-tilde strikethrough and address ends. */
export function githubInline(md: MarkdownIt): void {
  md.inline.ruler.before('escape', 'math', math);
  md.inline.ruler.at('strikethrough', tildes);
  md.inline.ruler2.at('strikethrough', strikePairs);
  const matchAtStart = md.linkify.matchAtStart.bind(md.linkify);
  md.linkify.matchAtStart = text => {
    const match = matchAtStart(text);
    if (match) match.url = withoutTrailingPunctuation(match.url);
    return match;
  };
}
