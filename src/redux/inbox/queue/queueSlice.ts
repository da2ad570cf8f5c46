import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import {sumBy} from 'es-toolkit/math';
import {omit, pickBy} from 'es-toolkit/object';

import type {Clearing} from 'src/domain/inbox/history';
import type {Notification, Version} from 'src/domain/inbox/notification';
import {
  type Batch,
  type ClearAction,
  type Versions,
  rowCount,
  withoutBatch,
  withoutRows,
} from 'src/domain/inbox/queue';
import type {ThreadRecord} from 'src/domain/inbox/records';
import {rowsVanished} from 'src/redux/inbox/events';

import {
  type QueueState,
  type Timed,
  markRestored,
  plain,
  setReminder,
  updateRecords,
} from './queueState';
import {recordReducers} from './recordReducers';

const initialState: QueueState = {
  batches: [],
  nextId: 1,
  records: {},
  startedKeys: [],
  notice: null,
  sentCount: 0,
};

/** Moves rows from the queue to their records. */
function settle(
  state: QueueState,
  {rows, action, now}: {rows: Versions; action?: ClearAction; now: number},
  confirmation: Pick<ThreadRecord, 'confirmedAt' | 'isSweeping'>,
): void {
  const before = plain(state).batches;
  const after = withoutRows(before, rows, action);
  state.batches = after;
  state.sentCount += sumBy(before, rowCount) - sumBy(after, rowCount);
  updateRecords(state, rows, (record, version, id) => ({
    ...omit(record ?? {at: now}, ['confirmedAt', 'isSweeping']),
    at: now,
    cleared: Math.max(version, record?.cleared ?? 0),
    // A row that was put back while its write was in flight keeps its reminder.
    reminder: before.some(batch => id in batch.rows)
      ? undefined
      : record?.reminder,
    ...confirmation,
  }));
}

function dequeue(state: QueueState, {id}: Version): void {
  const others = plain(state).batches.filter(it => it.snooze?.row.id !== id);
  state.batches = withoutRows(others, {[id]: Infinity});
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    ...recordReducers,
    /** `cleared` is for the history. */
    batchQueued(
      state,
      {
        payload: {batch},
      }: PayloadAction<{
        batch: Batch;
        cleared?: Pick<Clearing, 'cause' | 'rows'>;
      }>,
    ) {
      if (batch.snooze) dequeue(state, batch.snooze.row);
      if (!state.batches.length) state.sentCount = 0;
      state.batches.push(batch);
      state.nextId = batch.id + 1;
    },
    batchesReleased(state, {payload}: PayloadAction<number[]>) {
      state.batches = plain(state).batches.flatMap(batch => {
        if (!payload.includes(batch.id)) return batch;
        if (!batch.snooze) return {...batch, isHeld: false};
        setReminder(state, batch.snooze, batch.at);
        return [];
      });
    },
    batchUndone(state, {payload: batch}: PayloadAction<Batch>) {
      state.batches = withoutBatch(plain(state).batches, batch);
      markRestored(state, batch.rows, batch.at);
    },
    rowPutBack(state, {payload: {row, now}}: Timed<{row: Notification}>) {
      dequeue(state, row);
      setReminder(state, {kind: 'putBack', row}, now);
    },
    /** The whole-inbox call is made, or is not safe. The rest go by repository. */
    inboxCallClosed(state, {payload: lastId}: PayloadAction<number>) {
      for (const batch of state.batches) {
        if (batch.scope === 'inbox' && batch.id <= lastId)
          batch.scope = 'repository';
      }
    },
    taskStarted(state, {payload}: Timed<{key: string; plannedKeys: string[]}>) {
      const {key, plannedKeys} = payload;
      const live = state.startedKeys.filter(it => plannedKeys.includes(it));
      state.startedKeys = [...new Set([...live, key])];
    },
    taskEnded(state, {payload}: PayloadAction<{key: string; batchId: number}>) {
      state.startedKeys = state.startedKeys.filter(key => key !== payload.key);
    },
    threadMuted(state, {payload}: PayloadAction<number>) {
      const batch = state.batches.find(({id}) => id === payload);
      if (batch) Object.assign(batch, {action: 'read', isMuted: true});
    },
    clearsConfirmed(
      state,
      {
        payload,
      }: Timed<{rows: Versions; action: ClearAction; isSweeping?: boolean}>,
    ) {
      const {now, isSweeping} = payload;
      settle(state, payload, {
        confirmedAt: now,
        isSweeping: isSweeping || undefined,
      });
    },
    /** Someone else has been active in these threads, so they stay unread. */
    clearsOvertaken(state, {payload}: Timed<{rows: Versions}>) {
      settle(state, payload, {});
    },
    /** The user's own activity made this version, so their clear covers it. */
    ownActivityFound(state, {payload}: PayloadAction<Version>) {
      for (const {rows} of state.batches) {
        if (payload.id in rows) rows[payload.id] = payload.updatedAt;
      }
    },
    clearsRefused(state, {payload}: Timed<{rows: Versions; message: string}>) {
      state.batches = withoutRows(plain(state).batches, payload.rows);
      markRestored(state, payload.rows, payload.now);
      state.notice = {message: payload.message};
    },
    noticeSeen(state) {
      state.notice = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(
      rowsVanished,
      (state, {payload: {rows, areKnownRead, now}}) => {
        // A thread that is read already needs no call to mark it read.
        const reads = plain(state).batches.filter(it => it.action === 'read');
        // One that was put back or snoozed stays queued, so that "Undo" can return it.
        const queued = pickBy(
          rows,
          (_, id) =>
            reads.some(it => id in it.rows) &&
            !plain(state).records[id]?.reminder,
        );
        if (!areKnownRead || !Object.keys(queued).length) return;
        settle(
          state,
          {rows: queued as Versions, action: 'read', now},
          {confirmedAt: now},
        );
      },
    ),
});

export const {
  threadSeen,
  batchQueued,
  batchesReleased,
  batchUndone,
  rowPutBack,
  snoozesEnded,
  snoozeRenewed,
  inboxCallClosed,
  taskStarted,
  taskEnded,
  threadMuted,
  clearsConfirmed,
  clearsOvertaken,
  ownActivityFound,
  clearsRefused,
  noticeSeen,
  sweepsFinished,
  listLagNoticed,
  threadsMarkedUnread,
  recordsPruned,
} = queueSlice.actions;
