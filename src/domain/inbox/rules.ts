import {FILTERS, type NoiseFilter, filtersOf} from './filters';
import {
  type Notification,
  type RowDetails,
  issueOrPullOf,
} from './notification';
import type {Reminder} from './reminders';

/** Clears what arrives under a filter, everywhere or in one repository. */
export type Rule = {filter: NoiseFilter; repo?: string};

export const ruleKey = ({filter, repo = ''}: Rule): string =>
  `${filter} ${repo.toLowerCase()}`;

const WHAT: Record<NoiseFilter, string> = {
  everythingElse: 'everything that is not for you',
  finished: 'finished threads',
  bots: 'threads from bots',
  ci: 'CI results',
  releases: 'releases',
};

const where = ({repo}: Rule): string => (repo ? ` in ${repo}` : '');

/** "CI in lantern/docs". */
export const ruleName = (rule: Rule): string =>
  FILTERS[rule.filter].name + where(rule);

/** "Clear CI results in lantern/docs". */
export const ruleSentence = (rule: Rule): string =>
  `Clear ${WHAT[rule.filter]}${where(rule)}`;

/** The first rule that may clear an unread row without the user seeing it. */
export function ruleFor(
  rules: Rule[],
  row: Notification,
  details: RowDetails | undefined,
  reminder: Reminder | undefined,
): Rule | undefined {
  if (!details && issueOrPullOf(row)) return undefined;
  const filters = filtersOf(row, details, reminder);
  return rules.find(
    ({filter, repo}) =>
      filters.includes(filter) &&
      (!repo || repo.toLowerCase() === row.repo.toLowerCase()),
  );
}
