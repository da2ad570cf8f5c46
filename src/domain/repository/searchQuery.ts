import {SUBJECT_TYPES} from 'src/domain/subjectTypes';

import type {SubjectFilter} from './types';

/** Qualifiers that can only narrow a search. Any other is taken as words. */
const NARROWING = new Set(
  `assignee author base closed commenter comments created draft head in involves
  label mentions merged milestone no review reviewed-by review-requested
  updated`.split(/\s+/),
);
const TERM = /(-?)(?:([a-z-]+):)?(?:"([^"]*)"?|([^\s"]+))/gi;
const OPERATOR = /^(?:AND|OR|NOT)$/;
const PLAIN_WORD = /^[\p{L}\p{M}\p{N}_]+$/u;
const PLAIN_VALUE = /^[\w@<>=*.,/:-]+$/;

function safeTerm(match: RegExpMatchArray): string {
  const [, minus = '', key = '', phrase, word] = match;
  const value = (phrase ?? word ?? '').trim();
  const qualifier = key.toLowerCase();
  if (!value) return key;
  if (NARROWING.has(qualifier)) {
    return `${minus}${qualifier}:${PLAIN_VALUE.test(value) ? value : `"${value}"`}`;
  }
  const words = key ? `${key} ${value}` : value.replace(/^#(?=\d+$)/, '');
  // "--force" is an option's name, not a word to leave out.
  const sign = words.startsWith('-') ? '' : minus;
  const isPlain = PLAIN_WORD.test(words) && !OPERATOR.test(words);
  return sign + (isPlain ? words : `"${words}"`);
}

/** GitHub's query for a filter. No typed text can take it past the repository. */
export function searchQuery({repo, type, state, text}: SubjectFilter): string {
  const typed = text
    // Phone keyboards curl quotes, and a backslash could escape ours.
    .replace(/[“”„]/g, '"')
    .replace(/[\s\\]+/g, ' ');
  const terms = [...typed.matchAll(TERM)].map(safeTerm).filter(Boolean);
  const scope = [
    `repo:${repo}`,
    `is:${SUBJECT_TYPES[type].shortName}`,
    `is:${state}`,
  ];
  return [...scope, ...terms].join(' ');
}
