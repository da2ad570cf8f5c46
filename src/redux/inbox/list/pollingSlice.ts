import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {type Failure, isUnanswered} from 'src/domain/failure';
import type {LoadedPage, Pass} from 'src/domain/inbox/paging';
import {chargePass} from 'src/domain/inbox/passBudget';
import {type Delay, NO_DELAY, TIMING, backOff} from 'src/domain/inbox/timing';
import {
  checkStarted,
  headLoaded,
  mismatchFound,
  passFinished,
  presenceChanged,
} from 'src/redux/inbox/events';

type Job = {
  isRunning: boolean;
  delay: Delay;
  failure: Failure | null;
  failureCount: number;
};

type PollingState = {
  /** Asks what is new. */
  poll: Job;
  /** Reads every page. Null when none is wanted. */
  pass: (Job & Pass & {id: string}) | null;
  /** As GitHub's X-Poll-Interval header last said. */
  pollSeconds: number;
  /** See `passBudget.ts`. */
  passesSpent: Delay;
  fruitlessPassCount: number;
};

const IDLE: Job = {
  isRunning: false,
  delay: NO_DELAY,
  failure: null,
  failureCount: 0,
};

const initialState: PollingState = {
  poll: IDLE,
  pass: null,
  pollSeconds: 0,
  passesSpent: NO_DELAY,
  fruitlessPassCount: 0,
};

type Failed = PayloadAction<{failure: Failure; now: number}>;

const intervalOf = (state: PollingState): number =>
  Math.max(TIMING.minPoll, state.pollSeconds * 1000);

function fail(job: Job, {failure, now}: Failed['payload'], max: number): void {
  job.isRunning = false;
  job.failure = failure;
  job.delay = backOff(++job.failureCount, now, max);
}

function endDelays({poll, pass}: PollingState): void {
  poll.delay = NO_DELAY;
  if (pass) pass.delay = NO_DELAY;
}

/** The progress of the work that keeps the list right. It is not stored. */
export const pollingSlice = createSlice({
  name: 'polling',
  initialState,
  reducers: {
    pollStarted(state) {
      state.poll.isRunning = true;
    },
    pollSucceeded(state, {payload: now}: PayloadAction<number>) {
      state.poll = {...IDLE, delay: {from: now, ms: intervalOf(state)}};
    },
    pollFailed(state, {payload}: Failed) {
      fail(state.poll, payload, intervalOf(state));
      // GitHub's interval holds whenever it has answered.
      if (!isUnanswered(payload.failure))
        state.poll.delay.ms = intervalOf(state);
    },
    /** Replaces any pass under way. */
    passRequested(
      state,
      {payload}: PayloadAction<Pass & {id: string; isBudgeted: boolean}>,
    ) {
      const {isBudgeted, ...pass} = payload;
      state.pass = {...IDLE, ...pass};
      if (!isBudgeted) return;
      state.passesSpent = chargePass(
        state.passesSpent,
        pass.known.length,
        state.fruitlessPassCount,
        pass.startedAt,
      );
    },
    passResumed({pass}) {
      if (pass) pass.isRunning = true;
    },
    pagesLoaded({pass}, {payload}: PayloadAction<LoadedPage[]>) {
      if (!pass) return;
      pass.pages.push(...payload);
      pass.failureCount = 0;
    },
    passFailed(state, {payload}: Failed) {
      if (state.pass) fail(state.pass, payload, intervalOf(state));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(headLoaded, (state, {payload}) => {
        state.pollSeconds = payload.pollSeconds;
        if (!state.poll.failure) state.poll.delay.ms &&= intervalOf(state);
      })
      .addCase(passFinished, (state, {payload: {didChangeRows}}) => {
        const isLong = (state.pass?.pages.length ?? 0) > 1;
        state.fruitlessPassCount =
          isLong && !didChangeRows ? state.fruitlessPassCount + 1 : 0;
        state.pass = null;
      })
      // A pass that began earlier may not see what was found to be wrong.
      .addCase(mismatchFound, state => {
        state.pass = null;
      })
      .addCase(presenceChanged, endDelays)
      .addCase(checkStarted, endDelays),
});

export const {
  pollStarted,
  pollSucceeded,
  pollFailed,
  passRequested,
  passResumed,
  pagesLoaded,
  passFailed,
} = pollingSlice.actions;
