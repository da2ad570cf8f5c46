import {mapValues} from 'es-toolkit/object';

import {isFinished} from 'src/domain/subject';

import {
  type DetailsById,
  type Notification,
  currentDetails,
} from './notification';
import {isForMe} from './vocabulary';

type Rule = {
  name: string;
  /** Fills "Mark 14 … as read?". */
  noun: string;
  matches(row: Notification, details: DetailsById): boolean;
};

// Unknown or outdated details never put a row where it may be swept unread.
export const FILTERS = {
  all: {name: 'All', noun: '', matches: () => true},
  forMe: {name: 'For me', noun: 'for you', matches: isForMe},
  finished: {
    name: 'Finished',
    noun: 'finished',
    matches(row, details) {
      const state = currentDetails(row, details)?.state;
      return !!state && isFinished(state);
    },
  },
  bots: {
    name: 'Bots',
    noun: 'from bots',
    matches: (row, details) => !!currentDetails(row, details)?.isBotsAlone,
  },
} satisfies Record<string, Rule>;

export type Filter = keyof typeof FILTERS;

export const FILTER_KEYS = Object.keys(FILTERS) as Filter[];

/** The rows that each filter lets through. */
export function sortIntoFilters(
  rows: Notification[],
  details: DetailsById,
): Record<Filter, Set<Notification>> {
  return mapValues(
    FILTERS,
    ({matches}: Rule) => new Set(rows.filter(row => matches(row, details))),
  );
}
