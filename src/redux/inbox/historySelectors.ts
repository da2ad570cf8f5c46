import {stillCleared} from 'src/domain/inbox/history';
import {type Notification, subjectOf} from 'src/domain/inbox/notification';
import {type SubjectRef, subjectKey} from 'src/domain/subject';
import type {AccountState} from 'src/redux/store/accountStore';

import {
  derive,
  selectInboxRows,
  selectSnoozed,
  selectUnread,
} from './selectors';

const selectClearings = derive(
  [state => state.history.clearings, state => state.settledHistory.clearings],
  (latest, settled) => [...latest, ...settled],
);

/** What was cleared, less the threads that have come back since. */
export const selectHistory = derive(
  [selectClearings, selectUnread, selectSnoozed],
  (clearings, unread, snoozed) =>
    stillCleared(
      clearings,
      [...unread, ...snoozed].map(row => row.id),
    ),
);

/** The notification about a subject, if it is in the inbox or was cleared lately. */
export function selectRowAbout(
  state: AccountState,
  subject: SubjectRef,
): Notification | undefined {
  const key = subjectKey(subject);
  const cleared = selectClearings(state).flatMap(({rows}) => rows);
  return [...selectInboxRows(state), ...cleared].find(row => {
    const other = subjectOf(row);
    return other && subjectKey(other) === key;
  });
}
