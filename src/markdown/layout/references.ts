import {withoutTrailingPunctuation} from '../parse/inlineRules';
import type {LayoutOptions} from './scope';
import {SHORT_HASH} from './siteLinks';

/**
 * `length` is the length of the source text, where it differs from that of
 * `text`.
 */
type TextSegment = {text: string; href?: string; length?: number};

type AutolinkRule = {
  pattern: string;
  /** GitHub links references in conversations, and not in files. */
  commentsOnly?: boolean;
  read: (text: string, options: LayoutOptions) => TextSegment | undefined;
};

const LOGIN = '[a-z\\d][\\w-]{0,38}';
const REPOSITORY = `${LOGIN}/[\\w.-]{1,100}`;
const HASH = '[\\da-f]{7,40}(?![\\w-])';

/**
 * `#123456` is a colour only where no such issue can exist. The margin covers
 * discussions, and issues opened since the thread was fetched.
 */
function isColor(text: string, newestNumber = Infinity): boolean {
  return (
    /^#\d{6}(?:\d\d)?$/.test(text) && Number(text.slice(1)) > 2 * newestNumber
  );
}

const RULES: AutolinkRule[] = [
  {
    pattern: 'www\\.[\\w-]+[^\\s<]*',
    read(match) {
      const text = withoutTrailingPunctuation(match);
      return {text, href: `http://${text}`};
    },
  },
  {
    pattern: `(?:${REPOSITORY}#|#|GH-)[1-9]\\d{0,8}(?!\\w)`,
    commentsOnly: true,
    read(text, {webUrl, repository, newestNumber}) {
      if (isColor(text, newestNumber)) return undefined;
      const [named, number] = text.replace(/^GH-/i, '#').split('#');
      return {text, href: `${webUrl}/${named || repository}/issues/${number}`};
    },
  },
  {
    pattern: '[\\w.+-]{1,64}@[\\w-]+(?:\\.[\\w-]+)*\\.[a-z]{2,}(?![\\w-])',
    read: text => ({text, href: `mailto:${text}`}),
  },
  {
    pattern: `(?:${REPOSITORY}@)?${HASH}`,
    commentsOnly: true,
    read(match, {webUrl, repository}) {
      const hash = match.slice(match.indexOf('@') + 1);
      const named = match.slice(0, -hash.length);
      // Only GitHub knows which commits exist, so plain numbers and words are left alone.
      if (!named && !(/\d/.test(hash) && /[a-f]/.test(hash))) return undefined;
      const href = `${webUrl}/${named.slice(0, -1) || repository}/commit/${hash}`;
      return {
        text: named + hash.slice(0, SHORT_HASH),
        href,
        length: match.length,
      };
    },
  },
  {
    pattern: `@${LOGIN}(?:/[\\w-]+)?(?![\\w/@])`,
    commentsOnly: true,
    read(text, {webUrl}) {
      const [login, team] = text.slice(1).split('/');
      return {
        text,
        href: `${webUrl}/${team ? `orgs/${login}/teams/${team}` : login}`,
      };
    },
  },
];

// A match starts at a word boundary, never in the middle of a path, an id or a colour.
const LINKABLE = new RegExp(
  `(^|[^\\w/@&#-])(?:${RULES.map(rule => `(${rule.pattern})`).join('|')})`,
  'gi',
);
const MAY_LINK = /[@#]|www\.|gh-|[\da-f]{7}/i;

/** Splits plain text at its mentions, references, hashes and bare addresses. */
export function splitAtLinks(
  text: string,
  options: LayoutOptions,
): TextSegment[] {
  if (!MAY_LINK.test(text)) return [{text}];
  const result: TextSegment[] = [];
  let done = 0;
  for (const match of text.matchAll(LINKABLE)) {
    const index = RULES.findIndex((_, group) => match[group + 2]);
    const rule = RULES[index]!;
    if (rule.commentsOnly && options.mode !== 'comment') continue;
    const link = rule.read(match[index + 2]!, options);
    if (!link) continue;
    const start = match.index + match[1]!.length;
    result.push({text: text.slice(done, start)}, link);
    done = start + (link.length ?? link.text.length);
  }
  return [...result, {text: text.slice(done)}];
}
