import {subjectOf} from 'src/domain/inbox/notification';
import {subjectKey} from 'src/domain/subject';
import {pullOf} from 'src/domain/thread/pull';
import type {Thread} from 'src/domain/thread/types';
import {subjectStateSeen} from 'src/redux/inbox/detailsSlice';
import type {AccountThunk} from 'src/redux/store/accountStore';

/**
 * Gives a thread's state to its inbox row. The user's own changes bring no new
 * notification, so the row's details would not be fetched again.
 */
export function updateInboxRow(thread: Thread): AccountThunk {
  return (dispatch, getState) => {
    const key = subjectKey(thread);
    const repo = thread.repo.toLowerCase();
    const row = getState().inbox.rows.find(one => {
      const subject = one.repo.toLowerCase() === repo && subjectOf(one);
      return subject && subjectKey(subject) === key;
    });
    if (!row) return;
    const checks = pullOf(thread)?.checks?.state ?? null;
    dispatch(subjectStateSeen({id: row.id, state: thread.state, checks}));
  };
}
