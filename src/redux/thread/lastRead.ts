import {type Notification, subjectOf} from 'src/domain/inbox/notification';
import {type SubjectRef, subjectKey} from 'src/domain/subject';
import {type LastRead, lastReadOf} from 'src/domain/thread/visits';
import type {AccountState} from 'src/redux/store/accountStore';

export function findInboxRow(
  state: AccountState,
  subject: SubjectRef,
): Notification | undefined {
  const key = subjectKey(subject);
  const repo = subject.repo.toLowerCase();
  return state.inbox.rows.find(row => {
    const other = row.repo.toLowerCase() === repo && subjectOf(row);
    return other && subjectKey(other) === key;
  });
}

/** Where reading would resume if the thread were opened now. */
export function findLastRead(
  state: AccountState,
  subject: SubjectRef,
  row: Pick<Notification, 'id' | 'lastReadAt'> | undefined,
): LastRead {
  return lastReadOf(state.visits.byKey[subjectKey(subject)], [
    row?.lastReadAt,
    row && state.queue.records[row.id]?.seen,
  ]);
}
