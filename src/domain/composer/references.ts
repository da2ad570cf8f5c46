import {range, uniqBy} from 'es-toolkit';

import type {IssueOrPullRef, SubjectState} from 'src/domain/subject';

import {type Editing, replaced} from './shortcuts';

/** An issue or pull request that "#" can point to. */
export type Reference = {
  number: number;
  title: string;
  state: SubjectState;
  type: IssueOrPullRef['type'];
};

export const MAX_MATCHES = 10;
const LONGEST_TERM = 60;
const MAX_WORDS = 6;
/** The largest number that GraphQL's `Int` holds. */
const MAX_NUMBER = 2 ** 31 - 1;

// Not a heading, a link's fragment, an entity or another repository's issue.
const TYPED = /(?:^|[^\w&/#])#([^\s#][^\n#]*)$/;

/** What has been typed between a "#" and the cursor. */
export function termAt({text, start, end}: Editing): string | null {
  if (start !== end) return null;
  const term = text
    .slice(Math.max(0, end - LONGEST_TERM - 2), end)
    .match(TYPED)?.[1];
  if (!term || term.length > LONGEST_TERM) return null;
  // A space or punctuation after a number ends the reference.
  if (/^\d+[.,;:!?)]*(\s|[.,;:!?)]$)/.test(folded(term))) return null;
  const words = term.trim().split(/\s+/);
  return words.length > MAX_WORDS ? null : words.join(' ');
}

/**
 * Puts `choice` in place of what was typed from its sign on. The word after the
 * cursor goes too only if it continues that, and is a part of `name`.
 */
export function withChoice(
  {text, end}: Editing,
  choice: string,
  name: string,
): Editing {
  const start = text.lastIndexOf(choice[0]!, end - 1);
  const typed = text.slice(start + 1, end);
  const word = /^[\w-]*/.exec(text.slice(end))![0];
  const isContinued = !!typed && folded(name).includes(folded(typed + word));
  const wordEnd = isContinued ? end + word.length : end;
  const space = Number(text[wordEnd] === ' ');
  return replaced({text, start, end: wordEnd + space}, `${choice} `);
}

export function withReference(
  editing: Editing,
  {number, title}: Reference,
): Editing {
  return withChoice(editing, `#${number}`, `${number} ${title}`);
}

/** Without case, and with full-width digits and letters as plain ones. */
export function folded(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** For "1": 1, then 10 to 19. Null when the term is not a number. */
export function numbersFor(term: string): number[] | null {
  if (!/^\d+$/.test(folded(term))) return null;
  const typed = Number(folded(term));
  return [typed, ...range(10).map(digit => typed * 10 + digit)].filter(
    number => typed > 0 && number <= MAX_NUMBER,
  );
}

/** `searched` holds GitHub's results for this term, which may match only a word's stem. */
export function matchReferences(
  term: string,
  recent: Reference[],
  searched: Reference[],
): Reference[] {
  const wanted = folded(term);
  const matches = numbersFor(term)
    ? [...recent, ...searched]
        .filter(({number}) => String(number).startsWith(wanted))
        .sort((a, b) => a.number - b.number)
    : [
        ...recent.filter(({title}) =>
          wanted.split(' ').every(word => folded(title).includes(word)),
        ),
        ...searched,
      ];
  return uniqBy(matches, ({number}) => number).slice(0, MAX_MATCHES);
}
