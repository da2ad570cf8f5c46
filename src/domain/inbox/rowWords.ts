import {format} from 'date-fns/format';

import {isFinished, splitRepo, subjectLabel} from 'src/domain/subject';
import {describeType} from 'src/domain/subjectTypes';

import {ciRunOf} from './ciTitle';
import {type Notification, type RowDetails, subjectOf} from './notification';
import type {Reminder} from './reminders';
import {plainName} from './vocabulary';

export function titleOf(row: Notification): string {
  const run = ciRunOf(row);
  return run ? `${run.workflow} ${run.result} on ${run.branch}` : row.title;
}

/** "engine#482", or just "engine" for a row that has no number. */
export function placeOf(
  row: Notification,
  repo = splitRepo(row.repo).name,
): string {
  const subject = subjectOf(row);
  return repo + (subject ? subjectLabel(subject) : '');
}

export const snoozeTimeOf = (until: number): string =>
  format(until, 'EEE H:mm');

/** Why the row is here, in the fewest words that are still true. */
export function noteOf(
  row: Notification,
  details?: RowDetails,
  reminder?: Reminder,
): string {
  if (reminder?.kind === 'snoozed')
    return `Until ${snoozeTimeOf(reminder.until)}`;
  if (reminder)
    return reminder.kind === 'putBack' ? 'Put back' : 'Back from snooze';

  const {name, group} = describeType(row.type);
  const {reason} = row;
  // For these the type says it all, unless the user is asked for something.
  const isAsked = reason === 'mention' || reason === 'approval_requested';
  if (group && !isAsked) return group === 'ci' ? 'CI' : name;
  if (details && isFinished(details.state) && reason === 'review_requested') {
    return details.state === 'merged' ? 'Merged' : 'Closed';
  }
  return [!subjectOf(row) && !group && name, plainName(reason)]
    .filter(Boolean)
    .join(' · ');
}

const bare = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[`*_.…]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** The latest words in a thread, unless they only repeat its title. */
export function previewOf({title}: Notification, {line}: RowDetails): string {
  if (bare(line) === bare(`Pushed ${title}`)) return 'Pushed a commit';
  return bare(line) === bare(title) ? '' : line;
}
