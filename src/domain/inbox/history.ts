import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';

import {withEmoji} from 'src/domain/inlineText';
import {linkTarget} from 'src/domain/links';
import {type SubjectState, subjectLabel} from 'src/domain/subject';

import type {Notification} from './notification';
import {versionsOf} from './queue';
import {placeOf, titleOf} from './rowWords';

/** What cleared some rows. `name` is a filter's, a repository's or a rule's. */
export type Cause =
  | {kind: 'opened' | 'read' | 'done' | 'mute'}
  | {kind: 'sweep' | 'rule'; name: string};

export type ClearedRow = Notification & {state?: SubjectState};

/** One action and the rows that it cleared. Its id is that of its batch. */
export type Clearing = {
  id: number;
  at: number;
  cause: Cause;
  rows: ClearedRow[];
};

const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;
/** A week of 400 a day, and well within what Android stores in one entry. */
export const MAX_HISTORY_ROWS = 3000;
/** Actions of one kind that follow this closely are shown as one group. */
const SITTING = 10 * MINUTE;

function filterRows(
  clearings: Clearing[],
  keep: (row: ClearedRow) => boolean,
): Clearing[] {
  return clearings.flatMap(clearing => {
    const rows = clearing.rows.filter(keep);
    if (rows.length === clearing.rows.length) return clearing;
    return rows.length ? {...clearing, rows} : [];
  });
}

/** Each thread once, under the last action that cleared it, unless it is back. */
export function stillCleared(
  clearings: Clearing[],
  returnedIds: string[],
): Clearing[] {
  const skipped = new Set(returnedIds);
  return filterRows(clearings, ({id}) => !skipped.has(id) && !!skipped.add(id));
}

export function withoutLastClears(
  clearings: Clearing[],
  ids: string[],
): Clearing[] {
  const left = new Set(ids);
  return filterRows(clearings, row => !left.delete(row.id));
}

export function withoutOld(clearings: Clearing[], now: number): Clearing[] {
  const recent = clearings.filter(({at}) => now - at < WEEK);
  return recent.length < clearings.length ? recent : clearings;
}

/**
 * Newest first. An earlier clear of the same version is kept, since it still
 * stands if this one is undone or refused.
 */
export function addClearing(
  clearings: Clearing[],
  added: Clearing,
): Clearing[] {
  const versions = versionsOf(added.rows);
  let room = MAX_HISTORY_ROWS;
  return filterRows(
    [added, ...clearings],
    ({id, updatedAt}) => updatedAt >= (versions[id] ?? 0) && room-- > 0,
  );
}

/** Joins clears that can no longer be undone or refused, so only a thread's last counts. */
export function joinSettled(newer: Clearing[], older: Clearing[]): Clearing[] {
  let room = MAX_HISTORY_ROWS;
  return filterRows(stillCleared([...newer, ...older], []), () => room-- > 0);
}

/** Accents, invisible characters, and the quotes that a phone's keyboard curls. */
const IGNORED = /[\u0300-\u036f]|[\u200b-\u200f\ufe0f]|[`'"‘’“”„]/g;

const normalise = (text: string): string =>
  withEmoji(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[–—]/g, '-');

/** A pasted address stands for its thread or repository. */
function searchTextOf(query: string, webUrl: string): string {
  const target = linkTarget(query, webUrl);
  if (!target) return query;
  return target.repo + (target.kind === 'thread' ? subjectLabel(target) : '');
}

/** Keeps the rows whose title, repository and number, as shown, hold every word. */
export function searchHistory(
  clearings: Clearing[],
  query: string,
  webUrl: string,
): Clearing[] {
  const words = normalise(searchTextOf(query, webUrl)).match(/\S+/g);
  if (!words) return clearings;
  return filterRows(clearings, row => {
    const text = normalise(`${titleOf(row)} ${placeOf(row, row.repo)}`);
    return words.every(word => text.includes(word));
  });
}

const nameOf = (cause: Cause): string => ('name' in cause ? cause.name : '');

/** Joins a run of swipes, or a day's work of one rule, into one group. */
export function groupHistory(clearings: Clearing[]): Clearing[] {
  const groups: Clearing[] = [];
  let lastAt = 0;
  for (const clearing of clearings) {
    const {at, cause, rows} = clearing;
    const isAlike = (group: Clearing): boolean =>
      group.cause.kind === cause.kind && nameOf(group.cause) === nameOf(cause);
    const group =
      cause.kind === 'rule'
        ? groups.find(other => isAlike(other) && isSameDay(other.at, at))
        : groups
            .slice(-1)
            .find(other => isAlike(other) && lastAt - at < SITTING);
    if (group && cause.kind !== 'sweep') group.rows.push(...rows);
    else groups.push({...clearing, rows: [...rows]});
    lastAt = at;
  }
  return groups;
}

const DEEDS = {
  opened: (it: string): string => `you opened ${it}`,
  read: (it: string): string => `you marked ${it} read`,
  done: (it: string): string => `you marked ${it} done`,
  mute: (it: string): string => `you muted ${it}`,
};

/** "9:02 · Everything else, 291". */
export function headingOf({at, cause, rows}: Clearing, now: number): string {
  const time = format(at, isSameDay(at, now) ? 'H:mm' : 'EEE H:mm');
  const when = now - at < MINUTE ? 'Just now' : time;
  const isOne = rows.length === 1;
  const what =
    'name' in cause
      ? `${cause.kind === 'rule' ? 'rule: ' : ''}${cause.name}`
      : DEEDS[cause.kind](isOne ? 'it' : 'them');
  return `${when} · ${what}${isOne ? '' : `, ${rows.length}`}`;
}
