import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';
import {omit, pick} from 'es-toolkit/object';

import {type Failure, isTooHeavy} from 'src/domain/failure';
import type {Versions} from 'src/domain/inbox/queue';
import {type Delay, NO_DELAY, backOff} from 'src/domain/inbox/timing';
import {presenceChanged, refreshRequested} from 'src/redux/inbox/events';

const BATCH = 50;
const SMALL_BATCH = 10;
const MAX_RETRY_DELAY = 120_000;
/** GitHub gives up on a query after this long. */
const SLOWEST_QUERY = 10_000;

type DetailsLoadingState = {
  /** Rows that are on their way, or that GitHub has answered for. */
  asked: Versions;
  /** Since a refresh, a row is asked for even if its details look current. */
  isRereading: boolean;
  /** Asked for after the others, so that one bad row holds up none. */
  failedIds: string[];
  visibleIds: string[];
  runningCount: number;
  batchSize: number;
  /** How long a query of a whole batch is likely to take. */
  expectedMs: number;
  failure: Failure | null;
  failureCount: number;
  delay: Delay;
};

const initialState: DetailsLoadingState = {
  asked: {},
  isRereading: false,
  failedIds: [],
  visibleIds: [],
  runningCount: 0,
  batchSize: BATCH,
  expectedMs: SLOWEST_QUERY,
  failure: null,
  failureCount: 0,
  delay: NO_DELAY,
};

type QueryEnded = {
  size: number;
  startedAt: number;
  now: number;
  unanswered: {ids: string[]; failure: Failure} | null;
};

const askedOf = (state: DetailsLoadingState): Versions =>
  (original(state) ?? state).asked;

function endDelay(state: DetailsLoadingState): void {
  state.delay = NO_DELAY;
}

/** The progress of looking up rows' states. It is not stored. */
export const detailsLoadingSlice = createSlice({
  name: 'detailsLoading',
  initialState,
  reducers: {
    rowsCameIntoView(state, {payload}: PayloadAction<string[]>) {
      state.visibleIds = payload;
    },
    detailsQueryStarted(
      state,
      {payload}: PayloadAction<{rows: Versions; listedIds: string[]}>,
    ) {
      state.asked = {
        ...pick(askedOf(state), payload.listedIds),
        ...payload.rows,
      };
      state.runningCount++;
    },
    detailsQueryEnded(state, {payload}: PayloadAction<QueryEnded>) {
      const {size, startedAt, now, unanswered} = payload;
      const took = Math.max(0, now - startedAt);
      const scaled = Math.min(took * (state.batchSize / size), SLOWEST_QUERY);
      state.expectedMs = Math.max(took, scaled);
      state.runningCount--;
      if (!unanswered) {
        state.failureCount = 0;
        if (!state.failedIds.some(id => !(id in state.asked)))
          state.failure = null;
        return;
      }

      const {ids, failure} = unanswered;
      state.asked = omit(askedOf(state), ids);
      if (isTooHeavy(failure) && size > SMALL_BATCH) {
        state.batchSize = SMALL_BATCH;
        return;
      }
      state.failedIds = [
        ...state.failedIds.filter(id => !ids.includes(id)),
        ...ids,
      ];
      state.failure = failure;
      // Queries that were under way together count as one failure.
      if (startedAt < state.delay.from) return;
      state.delay = backOff(++state.failureCount, now, MAX_RETRY_DELAY);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(refreshRequested, ({runningCount, expectedMs, visibleIds}) => ({
        ...initialState,
        runningCount,
        expectedMs,
        visibleIds,
        isRereading: true,
      }))
      .addCase(presenceChanged, endDelay),
});

export const {rowsCameIntoView, detailsQueryStarted, detailsQueryEnded} =
  detailsLoadingSlice.actions;
