import type {GitHubClient} from 'src/apis/github/client';
import {
  markReadUpTo,
  markThread,
  muteThread,
} from 'src/apis/github/inbox/notifications';
import {type Failure, isUnanswered, toFailure} from 'src/domain/failure';
import {type Write, planWrite} from 'src/domain/inbox/planWrite';
import type {Batch} from 'src/domain/inbox/queue';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {batchNarrowed, rowsSettled} from './queueSlice';
import {noticeChanged} from './viewSlice';

const VERBS = {read: 'mark as read', done: 'mark as done', mute: 'mute'};

async function send(github: GitHubClient, write: Write): Promise<void> {
  const {action} = write.batch;
  if (write.kind === 'inbox') await markReadUpTo(github, write.cutoff);
  if (write.kind === 'repository')
    await markReadUpTo(github, write.cutoff, write.repo);
  if (write.kind !== 'thread') return;
  if (action === 'mute') await muteThread(github, write.id);
  if (write.hasMovedOn) return;
  await markThread(github, write.id, action === 'done' ? 'done' : 'read');
}

function canWait(failure: Failure): boolean {
  return (
    isUnanswered(failure) ||
    failure.kind === 'rateLimit' ||
    failure.kind === 'signedOut'
  );
}

/** Makes the queue's next call. False when it has to stay queued for now. */
export const sendNextWrite =
  (released: [Batch, ...Batch[]]): AccountThunk<Promise<boolean>> =>
  async (dispatch, getState, {github}) => {
    const {queue, inbox} = getState();
    const write = planWrite(released, inbox.rows, queue.sent);
    const {batch} = write;
    const alike = released.filter(({action}) => action === batch.action);
    const outcome = {batchIds: alike.map(({id}) => id), ids: write.ids};
    try {
      await send(github, write);
      dispatch(rowsSettled({...outcome, isCleared: write.kind !== 'none'}));
      if (write.kind === 'inbox')
        dispatch(batchNarrowed({id: batch.id, reach: 'thread'}));
    } catch (error) {
      const failure = toFailure(error);
      if (canWait(failure)) return false;
      if (write.kind === 'repository' && failure.kind !== 'server') {
        // The repository may have been renamed; its threads keep their ids.
        dispatch(batchNarrowed({id: batch.id, reach: 'thread'}));
        return true;
      }
      const ids = write.kind === 'inbox' ? Object.keys(batch.rows) : write.ids;
      dispatch(rowsSettled({...outcome, ids, isCleared: false}));
      dispatch(
        noticeChanged(`Could not ${VERBS[batch.action]}. ${failure.message}`),
      );
    }
    return true;
  };
