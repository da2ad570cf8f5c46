import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {nextMonday} from 'date-fns/nextMonday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';

import type {Notification} from './notification';

/**
 * Keeps a row in the app until the user clears it, whatever GitHub lists.
 * GitHub cannot mark a thread unread, so the row is stored here.
 */
export type Reminder = {row: Notification} & (
  | {kind: 'putBack'}
  /** `until` is by the phone's clock. */
  | {kind: 'snoozed'; until: number}
  | {kind: 'backFromSnooze'}
);

export type Reminders = Record<string, Reminder | undefined>;

const MORNING_HOUR = 9;
const morningOf = (day: Date): number =>
  +setHours(startOfDay(day), MORNING_HOUR);

export const SNOOZE_TIMES = {
  laterToday: {
    name: 'Later today',
    from: (now: number): number => +addHours(now, 3),
  },
  tomorrow: {
    name: 'Tomorrow',
    from: (now: number): number => morningOf(addDays(now, 1)),
  },
  nextWeek: {
    name: 'Next week',
    from: (now: number): number => morningOf(nextMonday(now)),
  },
};

export type SnoozeTime = keyof typeof SNOOZE_TIMES;

/** GitHub's unread rows, plus those that only a reminder keeps, newest first. */
export function withReminders(
  listed: Notification[],
  reminders: Reminders,
): Notification[] {
  const local = new Map(Object.entries(reminders));
  if (local.size) listed.forEach(row => local.delete(row.id));
  if (!local.size) return listed;
  const rows = [...local.values()].flatMap(reminder => reminder?.row ?? []);
  return [...listed, ...rows].sort((a, b) => b.updatedAt - a.updatedAt);
}
