import {isFinished} from 'src/domain/subject';
import {describeType} from 'src/domain/subjectTypes';

import {isForMe} from './forMe';
import {
  type DetailsById,
  type Notification,
  type RowDetails,
  currentDetails,
} from './notification';
import type {Reminder, Reminders} from './reminders';

type FilterDefinition = {
  name: string;
  /** Fills "Mark 14 … as read?". */
  noun?: string;
  /** Its chip shows only while it has rows. */
  isOptional?: boolean;
};

/** In the order of their chips. */
export const FILTERS = {
  all: {name: 'All'},
  forMe: {name: 'For me', noun: 'for you'},
  everythingElse: {name: 'Everything else'},
  finished: {name: 'Finished', noun: 'finished'},
  bots: {name: 'Bots', noun: 'from bots'},
  ci: {name: 'CI', noun: 'from CI', isOptional: true},
  releases: {name: 'Releases', noun: 'about releases', isOptional: true},
  snoozed: {name: 'Snoozed', isOptional: true},
} satisfies Record<string, FilterDefinition>;

export type Filter = keyof typeof FILTERS;

/** "Everything else" and its parts. None of them holds a row that is For me. */
export type NoiseFilter = Exclude<Filter, 'all' | 'forMe' | 'snoozed'>;

export const FILTER_KEYS = Object.keys(FILTERS) as Filter[];

export const describeFilter = (filter: Filter): FilterDefinition =>
  FILTERS[filter];

export function isNoiseFilter(filter: Filter): filter is NoiseFilter {
  return filter !== 'all' && filter !== 'forMe' && filter !== 'snoozed';
}

// Most rows share one of these lists, since making thousands slows the launch.
const SNOOZED: Filter[] = ['snoozed'];
const FOR_ME: Filter[] = ['all', 'forMe'];
const EVERYTHING_ELSE: Filter[] = ['all', 'everythingElse'];

/** Every filter that shows a row. */
export function filtersOf(
  row: Notification,
  details?: RowDetails,
  reminder?: Reminder,
): Filter[] {
  if (reminder?.kind === 'snoozed') return SNOOZED;
  if (isForMe(row, details, reminder)) return FOR_ME;
  const {group} = describeType(row.type);
  let filters = EVERYTHING_ELSE;
  if (details && isFinished(details.state))
    filters = filters.concat('finished');
  if (details?.isBotsAlone) filters = filters.concat('bots');
  if (group === 'ci' || group === 'releases') filters = filters.concat(group);
  return filters;
}

/** Every filter that shows each row, by the row's id. */
export function filtersById(
  rows: Notification[],
  details: DetailsById,
  reminders: Reminders,
): Map<string, Filter[]> {
  const filters = new Map<string, Filter[]>();
  for (const row of rows) {
    filters.set(
      row.id,
      filtersOf(row, currentDetails(row, details), reminders[row.id]),
    );
  }
  return filters;
}
