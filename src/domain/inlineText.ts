import {emojiByCode} from './emojiByCode';

export type InlinePart = {text: string; isCode: boolean};

/** Text between two equal runs of backticks. */
const CODE_SPAN = /(^|[^`])(`+)([^`]|[^`].*?[^`])\2(?!`)/g;
const EMOJI_CODE = /:([\w+-]{1,60}):/g;

/** Replaces codes such as `:bug:`. It is all the formatting that a label gets. */
export function withEmoji(text: string): string {
  if (!text.includes(':')) return text;
  return text.replace(EMOJI_CODE, (code, name: string) =>
    Object.hasOwn(emojiByCode, name) ? emojiByCode[name]! : code,
  );
}

/** A title or commit message as GitHub formats it: code spans and emoji, and no other Markdown. */
export function inlineParts(text: string): InlinePart[] {
  const parts: InlinePart[] = [];
  let done = 0;
  for (const match of text.matchAll(CODE_SPAN)) {
    const before = text.slice(done, match.index) + match[1]!;
    parts.push(
      {text: withEmoji(before), isCode: false},
      {text: match[3]!.replace(/^ (.+) $/, '$1'), isCode: true},
    );
    done = match.index + match[0].length;
  }
  parts.push({text: withEmoji(text.slice(done)), isCode: false});
  return parts.filter(part => part.text);
}

/** The words of `inlineParts`, for a screen reader or a place that takes only a string. */
export function plainInlineText(text: string): string {
  if (!text.includes('`')) return withEmoji(text);
  return inlineParts(text)
    .map(part => part.text)
    .join('');
}
