import {sumBy} from 'es-toolkit/math';
import {shallowEqual} from 'react-redux';

import type {Failure} from 'src/domain/failure';
import type {ExpectedCount} from 'src/domain/inbox/counting';
import {type Batch, rowCount} from 'src/domain/inbox/queue';
import {laggingClears} from 'src/domain/inbox/records';
import {type PlanInput, planTasks} from 'src/domain/inbox/tasks';
import {
  derive,
  selectReminders,
  selectUnconfirmedRows,
} from 'src/redux/inbox/selectors';
import type {AccountState} from 'src/redux/store/accountStore';

const selectBatches = (state: AccountState): Batch[] => state.queue.batches;

// A swipe only adds a held batch, which changes no plan.
const selectReleased = derive(
  [selectBatches],
  batches => batches.filter(batch => !batch.isHeld),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

function selectPlanInput(state: AccountState): PlanInput {
  const {verifiedAt, isPastLimit, needsSso} = state.inbox;
  return {
    batches: selectReleased(state),
    listed: selectUnconfirmedRows(state),
    isListTrusted: (verifiedAt !== null || isPastLimit) && !needsSso,
    isPastLimit,
    reminders: selectReminders(state),
    startedKeys: state.queue.startedKeys,
    refusedRepos: state.sending.refusedRepos,
  };
}

export const selectTasks = derive([selectPlanInput], planTasks, {
  memoizeOptions: {equalityCheck: shallowEqual},
});

/** What a count of GitHub's unread, requested at `time`, can be. */
export function selectExpectedCount(
  state: AccountState,
  time: number,
  caughtUpTo = 0,
): ExpectedCount {
  const {records, startedKeys} = state.queue;
  const started = selectTasks(state).filter(it => startedKeys.includes(it.key));
  return {
    listed: selectUnconfirmedRows(state).length,
    unconfirmed: sumBy(started, rowCount),
    lagging: laggingClears(records, time).filter(
      it => it.confirmedAt > caughtUpTo,
    ).length,
  };
}

export const selectQueuedCount = derive([selectBatches], batches =>
  sumBy(batches, rowCount),
);

/** What "Undo" would take back. */
export const selectUndoable = (state: AccountState): Batch | undefined =>
  state.queue.batches.filter(batch => batch.isHeld).pop();

/** Why some of the queue is waiting to be tried again. */
export function selectSendingFailure(state: AccountState): Failure | null {
  const {failure, retries} = state.sending;
  return failure && selectTasks(state).some(({key}) => retries[key])
    ? failure
    : null;
}

/** How far the sending of the whole queue has come. */
export const selectProgress = derive(
  [selectBatches, state => state.queue.sentCount],
  (batches, sent) => {
    const left = sumBy(
      batches.filter(batch => !batch.isHeld),
      rowCount,
    );
    return {sent, total: left ? sent + left : 0};
  },
);
