import {type Failure, toFailure} from 'src/domain/failure';
import {
  extendErrorRun,
  remedyFor,
  restoreMessage,
} from 'src/domain/inbox/failedTask';
import type {Task} from 'src/domain/inbox/tasks';
import type {AccountThunk} from 'src/redux/store/accountStore';

import type {Outcome, Paced} from './attempt';
import {clearInBulk} from './clearInBulk';
import {clearThread} from './clearThread';
import {clearsRefused, taskEnded, taskStarted} from './queueSlice';
import {selectTasks} from './selectors';
import {
  repositoryRefused,
  taskFailed,
  taskInterrupted,
  taskPostponed,
} from './sendingSlice';

const handleFailure =
  (task: Task, failure: Failure): AccountThunk =>
  (dispatch, getState) => {
    const {key, batch} = task;
    const now = Date.now();
    const run = extendErrorRun(getState().sending.serverErrors[batch.id], now);
    const remedy = remedyFor(task.kind, failure, run.ms);
    if (remedy === 'retry') {
      dispatch(taskFailed({key, batchId: batch.id, failure, now}));
      return;
    }
    if (remedy === 'goByThread' && task.kind === 'repository') {
      dispatch(repositoryRefused(task.repo));
    } else {
      const rows = {...(remedy === 'restoreBatch' && batch.rows), ...task.rows};
      dispatch(
        clearsRefused({rows, now, message: restoreMessage(batch, failure)}),
      );
    }
    dispatch(taskEnded({key, batchId: batch.id}));
  };

export const runTask =
  (task: Task, paced: Paced): AccountThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {key, batch} = task;
    const plannedKeys = selectTasks(getState()).map(other => other.key);
    dispatch(taskStarted({key, plannedKeys, now: Date.now()}));
    try {
      const outcome: Outcome = await dispatch(
        task.kind === 'thread'
          ? clearThread(task, paced)
          : clearInBulk(task, paced),
      );
      if (outcome === 'ended') dispatch(taskEnded({key, batchId: batch.id}));
      if (outcome === 'interrupted') dispatch(taskInterrupted({key}));
      if (outcome === 'postponed')
        dispatch(taskPostponed({key, now: Date.now()}));
    } catch (error) {
      dispatch(handleFailure(task, toFailure(error)));
    }
  };
