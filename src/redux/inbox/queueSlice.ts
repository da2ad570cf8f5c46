import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';
import {omit, pick} from 'es-toolkit/object';

import {type Batch, type Seen, latestSeen} from 'src/domain/inbox/queue';

/** What the user did. One entry, so a row is never between the two fields. */
type QueueState = {
  batches: Batch[];
  nextId: number;
  /** Sent, and remembered so that a stale reply cannot bring a row back. */
  sent: Seen;
};

const initialState: QueueState = {batches: [], nextId: 1, sent: {}};

type Outcome = {
  batchIds: number[];
  ids: string[];
  /** False when the rows return to the inbox. */
  isCleared: boolean;
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    batchQueued(state, {payload}: PayloadAction<Omit<Batch, 'id'>>) {
      state.batches.push({...payload, id: state.nextId++});
    },
    heldReleased(state) {
      for (const batch of state.batches) batch.isHeld = false;
    },
    heldUndone(state) {
      state.batches = state.batches.filter(batch => !batch.isHeld);
    },
    batchNarrowed(
      state,
      {payload}: PayloadAction<Pick<Batch, 'id' | 'reach'>>,
    ) {
      const batch = state.batches.find(({id}) => id === payload.id);
      if (batch) batch.reach = payload.reach;
    },
    rowsSettled(draft, {payload}: PayloadAction<Outcome>) {
      // Plain objects: a mark-all would otherwise draft thousands of keys.
      const state = original(draft) ?? draft;
      const {batchIds, ids, isCleared} = payload;
      const settled = state.batches.filter(({id}) => batchIds.includes(id));
      const cleared = isCleared ? settled.map(({rows}) => pick(rows, ids)) : [];
      return {
        ...state,
        batches: state.batches
          .map(batch =>
            settled.includes(batch)
              ? {...batch, rows: omit(batch.rows, ids)}
              : batch,
          )
          .filter(({rows}) => Object.keys(rows).length),
        sent: Object.fromEntries(latestSeen([state.sent, ...cleared])),
      };
    },
    sentForgotten(state, {payload}: PayloadAction<string[]>) {
      state.sent = omit(original(state.sent) ?? {}, payload);
    },
  },
});

export const {
  batchQueued,
  heldReleased,
  heldUndone,
  batchNarrowed,
  rowsSettled,
  sentForgotten,
} = queueSlice.actions;
