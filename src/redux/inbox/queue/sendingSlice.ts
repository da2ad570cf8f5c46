import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import {mapValues, pick} from 'es-toolkit/object';

import type {Failure} from 'src/domain/failure';
import {type ErrorRun, extendErrorRun} from 'src/domain/inbox/failedTask';
import {MAX_WRITES_PER_MINUTE, type Pace} from 'src/domain/inbox/pacing';
import type {Pass} from 'src/domain/inbox/paging';
import {NO_DELAY, backOff} from 'src/domain/inbox/timing';
import {checkStarted, presenceChanged} from 'src/redux/inbox/events';

import {taskEnded, taskStarted} from './queueSlice';

type SendingState = Pace & {
  /** The latest failure of a task that is to be tried again. */
  failure: Failure | null;
  /** By batch id. */
  serverErrors: Record<number, ErrorRun | undefined>;
  refusedRepos: string[];
  /** Asking whose activity has moved a snoozed thread. */
  isCheckingSnoozes: boolean;
  /** By task key: a long list that a failed attempt has read, whole or in part. */
  passes: Record<string, Pass | undefined>;
  /** When the inbox's counts by age all matched our list, or 0. */
  agesMatchedAt: number;
};

const initialState: SendingState = {
  runningKeys: [],
  retries: {},
  lastStartAt: 0,
  writeTimes: [],
  failureCount: 0,
  failure: null,
  serverErrors: {},
  refusedRepos: [],
  isCheckingSnoozes: false,
  passes: {},
  agesMatchedAt: 0,
};

const MAX_RETRY_DELAY = 15_000;

function stop(state: SendingState, key: string): void {
  state.runningKeys = state.runningKeys.filter(other => other !== key);
}

function postpone(state: SendingState, key: string, now: number): void {
  const failureCount = (state.retries[key]?.failureCount ?? 0) + 1;
  const delay = backOff(failureCount, now, MAX_RETRY_DELAY);
  state.retries[key] = {failureCount, delay};
  stop(state, key);
}

function endDelays(state: SendingState): void {
  state.retries = mapValues(
    state.retries,
    it => it && {...it, delay: NO_DELAY},
  );
  state.failureCount = 0;
}

type ForTask<Payload = object> = PayloadAction<{key: string} & Payload>;

/** The progress of sending the queue. It is not stored. */
export const sendingSlice = createSlice({
  name: 'sending',
  initialState,
  reducers: {
    writeStarted(state, {payload: now}: PayloadAction<number>) {
      state.writeTimes = [...state.writeTimes, now].slice(
        -MAX_WRITES_PER_MINUTE,
      );
    },
    /** Nothing failed, but the task has to begin again with a new check. */
    taskInterrupted(state, {payload}: ForTask) {
      stop(state, payload.key);
    },
    /** Its check could not tell yet whether the write is safe. */
    taskPostponed(state, {payload}: ForTask<{now: number}>) {
      postpone(state, payload.key, payload.now);
    },
    taskFailed(
      state,
      {payload}: ForTask<{batchId: number; failure: Failure; now: number}>,
    ) {
      const {key, batchId, failure, now} = payload;
      postpone(state, key, now);
      state.failureCount++;
      state.failure = failure;
      state.serverErrors[batchId] =
        failure.kind === 'server'
          ? extendErrorRun(state.serverErrors[batchId], now)
          : undefined;
    },
    snoozeCheckChanged(state, {payload}: PayloadAction<boolean>) {
      state.isCheckingSnoozes = payload;
    },
    agesCounted(state, {payload: matchedAt}: PayloadAction<number>) {
      state.agesMatchedAt = matchedAt;
    },
    repositoryRefused(state, {payload}: PayloadAction<string>) {
      state.refusedRepos.push(payload);
    },
    repositoryPassChanged(state, {payload}: ForTask<{pass?: Pass}>) {
      state.passes[payload.key] = payload.pass;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(taskStarted, (state, {payload: {key, plannedKeys, now}}) => {
        state.runningKeys.push(key);
        state.lastStartAt = now;
        state.retries = pick(state.retries, plannedKeys);
        state.passes = pick(state.passes, plannedKeys);
      })
      .addCase(taskEnded, (state, {payload: {key, batchId}}) => {
        stop(state, key);
        delete state.retries[key];
        delete state.passes[key];
        delete state.serverErrors[batchId];
        state.failureCount = 0;
        if (!Object.keys(state.retries).length) state.failure = null;
      })
      .addCase(checkStarted, endDelays)
      .addCase(presenceChanged, state => {
        endDelays(state);
        // Time spent suspended or offline was not spent meeting errors.
        state.serverErrors = {};
      }),
});

export const {
  writeStarted,
  taskInterrupted,
  taskPostponed,
  taskFailed,
  agesCounted,
  repositoryRefused,
  snoozeCheckChanged,
  repositoryPassChanged,
} = sendingSlice.actions;
