import type {SubjectRef} from 'src/domain/subject';
import {type ThreadEdit, applyEdit} from 'src/domain/thread/edits';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {selectCacheKey, selectThread, updateThreadEntry} from './threadApi';
import {getThreadCache} from './threadCache';
import {updateInboxRow} from './updateInboxRow';

/**
 * Changes a thread on screen, in the offline cache and in its inbox row. A load
 * under way does not undo the edit. With `willRefetch`, nor does the next one.
 */
export function editThread(
  subject: SubjectRef,
  edit: ThreadEdit,
  {willRefetch = false} = {},
): AccountThunk {
  return (dispatch, getState, {storage}) => {
    const key = selectCacheKey(getState(), subject);
    dispatch(
      updateThreadEntry(
        subject,
        entry =>
          entry && {
            ...entry,
            thread: applyEdit(entry.thread, edit),
            edits: [...entry.edits, edit],
            recentWrites: entry.recentWrites.concat(willRefetch ? edit : []),
            addedId: 'comment' in edit ? edit.comment.id : entry.addedId,
          },
      ),
    );
    void getThreadCache(storage.cache).update(
      key,
      'opened',
      stored => stored && applyEdit(stored, edit),
    );
    const thread = selectThread(getState(), subject);
    const changesState =
      edit.type === 'setChecks' ||
      (edit.type === 'patchHeader' && edit.patch.state);
    if (thread && changesState) dispatch(updateInboxRow(thread));
  };
}
