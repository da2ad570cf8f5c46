/** The foot of GitHub's notification mail, which a reply quotes. */
const FOOTER =
  /Reply to this email directly|You are receiving this because|\/notifications\/unsubscribe(?:-auth)?\//;
/** "On Monday, Ana wrote:" in any language. GitHub masks the address with stars. */
const ATTRIBUTION = /wrote:\s*$|(?:@|\d:\d\d).*[:：]\s*$/;
/** How mail clients that do not quote with ">" begin the original message. */
const SEPARATOR =
  /^(?:_{10,}|-{3,}[^-|]+-{3,}|\**From:.*[@<].*|On .*@.*wrote:)\s*$/;
const SENDER = /\S@.*wrote:/;
const FENCE = /^ {0,3}(?:```|~~~)/;
const MAX_HEADER_LENGTH = 300;

const isQuoted = (line: string): boolean => line.startsWith('>');
const isBlank = (line: string): boolean => !line.trim();
const matches = (pattern: RegExp, line = ''): boolean =>
  line.length < MAX_HEADER_LENGTH && pattern.test(line);

/** Extends the start of a quote to its attribution, which may wrap onto two lines. */
function withAttribution(lines: string[], start: number): number {
  const above = lines.slice(0, start).findLastIndex(line => !isBlank(line));
  const [before = '', last = ''] = [lines[above - 1], lines[above]];
  const isWrapped = !/\d/.test(last) && /\d:\d\d|^On .*\d/.test(before);
  if (!matches(ATTRIBUTION, isWrapped ? before + last : last)) return start;
  return isWrapped ? above - 1 : above;
}

/** The lines of the original message, as the arguments of `slice`. */
function quotedRange(lines: string[]): [number, number] | undefined {
  const footer = lines.findLastIndex(line => FOOTER.test(line));
  const at = footer < 0 ? lines.findLastIndex(line => !isBlank(line)) : footer;
  const isOwn = (line: string): boolean => !isQuoted(line) && !isBlank(line);
  if (!isQuoted(lines[at]!)) {
    if (footer < 0) return undefined;
    const start = lines.findIndex(line => matches(SEPARATOR, line));
    return start >= 0 && start <= footer ? [start, lines.length] : undefined;
  }
  const own = lines.slice(0, at).findLastIndex(isOwn);
  const quote = lines.findIndex((line, index) => index > own && isQuoted(line));
  const start = withAttribution(lines, quote);
  // With neither a footer nor a sender, it is an ordinary quote.
  if (footer < 0 && !matches(SENDER, lines.slice(start, quote).join('')))
    return undefined;
  const end = lines.findIndex((line, index) => index > at && isOwn(line));
  return [start, end < 0 ? lines.length : end];
}

/**
 * Puts the message that an e-mailed reply quotes inside a closed `details`.
 * What the author wrote above, between or below the quotes stays in view.
 */
export function foldQuotedEmail(body: string): string {
  if (!FOOTER.test(body) && !body.includes('wrote:')) return body;
  const lines = body.split(/\r?\n/);
  const [start, end] = quotedRange(lines) ?? [];
  if (start === undefined) return body;
  const above = lines.slice(0, start);
  const isInCode = above.filter(line => FENCE.test(line)).length % 2 === 1;
  if (isInCode) return body;
  return [
    ...above,
    '\n<details><summary>Quoted e-mail</summary>\n',
    ...lines.slice(start, end),
    '\n</details>\n',
    ...lines.slice(end),
  ].join('\n');
}
