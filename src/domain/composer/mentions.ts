import {uniqBy} from 'es-toolkit';

import type {Actor} from 'src/domain/subject';
import {pullOf} from 'src/domain/thread/pull';
import {commentsOf} from 'src/domain/thread/timeline';
import type {Thread} from 'src/domain/thread/types';

import {MAX_MATCHES, folded, withChoice} from './references';
import type {Editing} from './shortcuts';

// Not an e-mail address, a part of a link or the start of inline code.
const TYPED = /(?:^|[^\w`/@])@([\w-]{0,39})$/;

/** What has been typed between an "@" and the cursor, which may be nothing. */
export function mentionAt({text, start, end}: Editing): string | null {
  if (start !== end) return null;
  return TYPED.exec(text.slice(Math.max(0, end - 41), end))?.[1] ?? null;
}

export function withMention(editing: Editing, login: string): Editing {
  return withChoice(editing, `@${login}`, login);
}

/** Those who wrote last come first. Bots and deleted users cannot be mentioned. */
export function peopleIn(thread: Thread): Actor[] {
  return [
    ...commentsOf(thread)
      .sort((a, b) => a.createdAt - b.createdAt)
      .reverse()
      .map(({author}) => author),
    ...thread.assignees,
    ...(pullOf(thread)?.reviewers ?? []),
  ].filter(({isBot, login}) => !isBot && login !== 'ghost');
}

/** `searched` holds GitHub's results for this term, which also match names. */
export function matchPeople(
  term: string,
  inThread: Actor[],
  searched: Actor[],
  viewer: string,
): Actor[] {
  const matches = [
    ...inThread.filter(({login}) => folded(login).includes(folded(term))),
    ...searched,
  ].filter(({login}) => login !== viewer);
  return uniqBy(matches, ({login}) => login).slice(0, MAX_MATCHES);
}
