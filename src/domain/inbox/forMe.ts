import {isFinished} from 'src/domain/subject';
import {describeType} from 'src/domain/subjectTypes';

import type {Notification, RowDetails} from './notification';
import type {Reminder} from './reminders';

/** These call on the user whatever has become of the thread. */
const ALWAYS = new Set([
  'mention',
  'security_alert',
  'security_advisory_credit',
  'invitation',
  'approval_requested',
]);

/** These make a thread the user's own, which matters while it is alive. */
const INVOLVED = new Set([
  'review_requested',
  'assign',
  'team_mention',
  'author',
  'comment',
]);

/** `details` is undefined while they are unknown or out of date. */
export function isForMe(
  row: Notification,
  details?: RowDetails,
  reminder?: Reminder,
): boolean {
  // The user asked to see it again, so the next sweep must not take it.
  if (reminder) return true;
  const {group} = describeType(row.type);
  if (ALWAYS.has(row.reason) || group === 'security' || group === 'invitation')
    return true;
  if (!INVOLVED.has(row.reason)) return false;
  if (!details) return true;
  return isFinished(details.state)
    ? details.hasWordsAfterEnd
    : !details.isBotsAlone;
}
