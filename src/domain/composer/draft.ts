import {clamp, pick, sumBy} from 'es-toolkit';

import type {ReviewVerdict} from './review';
import type {ComposerTarget} from './target';

export type Writing = {
  /** Only a new issue has one. */
  title: string;
  body: string;
  /** Only a review has a verdict, and the commit that it is about. */
  verdict?: ReviewVerdict;
  headOid?: string;
};

/** The newest post on the host just before a send, by the host's clock. */
export type Baseline = {id: string | null; createdAt: number};

export type Draft = Writing & {
  /** Missing from what version 0.1.0 stored, until GitHub has been asked. */
  target?: ComposerTarget;
  savedAt?: number;
  /** Set from the start of a send until the host says whether it was made. */
  unconfirmed?: Baseline;
  /** The text is gone, and the entry stays only to remember `unconfirmed`. */
  isDiscarded?: boolean;
};

export const MAX_BODY = 65_536;
const MAX_TITLE = 256;
const COUNTER_ABOVE = 60_000;

// In UTF-16 units. The drafts share one entry, and Android reads 2 MB at most.
const DRAFT_SIZE = {total: 300_000, min: 10_000, max: 150_000};

function withUnixLines(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** GitHub counts code points, so an emoji is one character and not two. */
function characters(text: string): number {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
}

/** The text as it is sent. Leading spaces stay, since they make a code block. */
export function normalizeWriting({title, body, ...review}: Writing): Writing {
  return {
    ...review,
    title: title.replace(/\s*[\r\n]\s*/g, ' ').trim(),
    body: withUnixLines(body).trimEnd(),
  };
}

export function isSameWriting(one: Writing, other: Writing): boolean {
  const [a, b] = [normalizeWriting(one), normalizeWriting(other)];
  return (
    a.title === b.title &&
    a.verdict === b.verdict &&
    a.body.trimStart() === b.body.trimStart()
  );
}

/** Whether a post on GitHub is what a send of `writing` would have made. */
export function isPostOf(post: Writing, writing: Writing): boolean {
  if (!writing.verdict) return isSameWriting(post, writing);
  // A dismissed review has lost its verdict.
  if (post.verdict && post.verdict !== writing.verdict) return false;
  // A pending review's summary may come before the text.
  const {body} = normalizeWriting(writing);
  return !body || `\n\n${normalizeWriting(post).body}`.endsWith(`\n\n${body}`);
}

/** A draft without what is stored beside its writing. */
export function writingOf(draft: Writing): Writing {
  return pick(draft, ['title', 'body', 'verdict', 'headOid']);
}

/** What the composer holds when there is no draft. */
export function initialWriting(target: ComposerTarget): Writing {
  if (target.kind === 'review')
    return {title: '', body: '', verdict: 'commented', headOid: target.headOid};
  const body = target.kind === 'edit' ? withUnixLines(target.body) : '';
  return {title: '', body};
}

export function sizeOf({title, body, target}: Draft): number {
  const original = target?.kind === 'edit' ? target.body : '';
  return title.length + body.length + original.length;
}

/** How large a draft may grow, given the other drafts. */
export function maxDraftSize(others: Draft[]): number {
  return clamp(
    DRAFT_SIZE.total - sumBy(others, sizeOf),
    DRAFT_SIZE.min,
    DRAFT_SIZE.max,
  );
}

export type DraftValidation = {
  canSend: boolean;
  titleError: string | null;
  /** The body's length, once it is near enough to the limit to show. */
  counter: number | null;
};

export function validateDraft(
  target: ComposerTarget,
  writing: Writing,
): DraftValidation {
  const {title, body} = normalizeWriting(writing);
  const length = characters(body);
  const titleLength = characters(title);
  const titleError =
    titleLength > MAX_TITLE
      ? `A title can have ${MAX_TITLE} characters. This one has ${titleLength}.`
      : null;
  // An issue or a pull request has its title, and an approval speaks for itself.
  const isOpening = target.kind === 'edit' && target.post === target.type;
  const needsBody = !isOpening && writing.verdict !== 'approved';
  const isFilled = target.kind === 'issue' ? !!title : !needsBody || !!body;
  const isChanged =
    target.kind !== 'edit' ||
    body !== normalizeWriting(initialWriting(target)).body;
  return {
    canSend: isFilled && isChanged && !titleError && length <= MAX_BODY,
    titleError,
    counter: length > COUNTER_ABOVE ? length : null,
  };
}

/** Adds a quote below what is already written, unless it is there already. */
export function withQuote(body: string, quoted: string): string {
  const lines = withUnixLines(quoted).trimEnd().split('\n');
  const quote = lines.map(line => `> ${line}`.trimEnd()).join('\n');
  if (!quoted.trim() || `\n${body}\n`.includes(`\n${quote}\n`)) return body;
  const before = body.trim() ? `${body.trimEnd()}\n\n` : '';
  return `${before}${quote}\n\n`;
}
