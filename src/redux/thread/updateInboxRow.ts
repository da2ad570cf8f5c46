import {toBookmarkable} from 'src/domain/bookmark';
import {isIssueOrPull} from 'src/domain/subject';
import {pullOf} from 'src/domain/thread/pull';
import type {Thread} from 'src/domain/thread/types';
import {bookmarksLocated} from 'src/redux/bookmarks/bookmarksSlice';
import {subjectStateSeen} from 'src/redux/inbox/detailsSlice';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {findInboxRow} from './lastRead';

/**
 * Gives a thread's state to its inbox row and bookmark. The user's own changes
 * bring no new notification, so the row's details would not be fetched again.
 */
export function updateInboxRow(thread: Thread): AccountThunk {
  return (dispatch, getState) => {
    if (isIssueOrPull(thread))
      dispatch(bookmarksLocated([toBookmarkable(thread)]));
    const row = findInboxRow(getState(), thread);
    if (!row) return;
    const checks = pullOf(thread)?.checks?.state ?? null;
    dispatch(subjectStateSeen({id: row.id, state: thread.state, checks}));
  };
}
