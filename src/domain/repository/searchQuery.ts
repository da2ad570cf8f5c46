import {SUBJECT_TYPES} from 'src/domain/subjectTypes';

import type {SubjectFilter} from './types';

/** Qualifiers that can only narrow a search. Any other is taken as words. */
const NARROWING = new Set(
  `assignee author base closed commenter comments created draft head in involves
  label linked mentions merged milestone no reason review reviewed-by
  review-requested sort status updated`.split(/\s+/),
);
/** The values of `is:` that narrow a search without naming a list. */
const TRAITS = new Set(['merged', 'unmerged', 'draft', 'locked', 'unlocked']);
// A phone's keyboard may put a space after the colon.
const LIST_QUALIFIER =
  /^(-?)(?:is|state|type): ?(open|closed|issue|pr|pull-request)$/;
const TOKEN =
  /"[^"]*"?|-?(?:is|state|type): (?:open|closed|issue|pr)(?!\S)|[^\s"]+/gi;
const TERM = /(-?)(?:([a-z-]+):)?(?:"([^"]*)"?|([^\s"]+))/gi;
const OPERATOR = /^(?:AND|OR|NOT)$/;
const PLAIN_WORD = /^[\p{L}\p{M}\p{N}_]+$/u;
const PLAIN_VALUE = /^[\w@<>=*.,/:-]+$/;

function safeTerm(match: RegExpMatchArray): string {
  const [, minus = '', key = '', phrase, word] = match;
  const value = (phrase ?? word ?? '').trim();
  const qualifier = key.toLowerCase();
  if (!value) return key;
  if (qualifier === 'is' && TRAITS.has(value.toLowerCase())) {
    return `${minus}is:${value.toLowerCase()}`;
  }
  if (NARROWING.has(qualifier)) {
    return `${minus}${qualifier}:${PLAIN_VALUE.test(value) ? value : `"${value}"`}`;
  }
  const words = key ? `${key} ${value}` : value.replace(/^#(?=\d+$)/, '');
  // "--force" is an option's name, not a word to leave out.
  const sign = words.startsWith('-') ? '' : minus;
  const isPlain = PLAIN_WORD.test(words) && !OPERATOR.test(words);
  return sign + (isPlain ? words : `"${words}"`);
}

type TypedFilter = Partial<Pick<SubjectFilter, 'type' | 'state'>> & {
  /** The text without the qualifiers that name a list. */
  rest: string;
};

/** Reads `is:closed`, `state:open`, `is:pr` and the like. The last one wins. */
export function parseSearch(text: string): TypedFilter {
  const list: Omit<TypedFilter, 'rest'> = {};
  const rest = text
    // Phone keyboards curl quotes, and a backslash could escape ours.
    .replace(/[“”„]/g, '"')
    .replace(/[\s\\]+/g, ' ')
    .replace(TOKEN, token => {
      const [, minus, value] = LIST_QUALIFIER.exec(token.toLowerCase()) ?? [];
      if (value === 'open' || value === 'closed')
        list.state = (value === 'open') === !minus ? 'open' : 'closed';
      else if (value)
        list.type = (value === 'issue') === !minus ? 'Issue' : 'PullRequest';
      else if (token.toLowerCase() === 'is:merged') list.state = 'closed';
      return value ? '' : token;
    });
  return {...list, rest: rest.trim()};
}

/** Drops what `parseSearch` reads as a state, so that a chip can set it. */
export function withoutState(text: string): string {
  const {state, rest} = parseSearch(text);
  return state ? rest.replace(/(^| )is:merged(?!\S)/gi, '').trim() : text;
}

/** GitHub's query for a filter. No typed text can take it past the repository. */
export function searchQuery(filter: SubjectFilter): string {
  const {repo, type, state, rest} = {...filter, ...parseSearch(filter.text)};
  const place = `repo:${repo}`;
  const terms = [...rest.matchAll(TERM)]
    .filter(([term]) => term.toLowerCase() !== place.toLowerCase())
    .map(safeTerm)
    .filter(Boolean);
  const scope = [place, `is:${SUBJECT_TYPES[type].shortName}`, `is:${state}`];
  return [...scope, ...terms].join(' ');
}
