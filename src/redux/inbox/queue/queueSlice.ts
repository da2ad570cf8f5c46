import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';
import {mapValues, pickBy} from 'es-toolkit/object';

import type {Version} from 'src/domain/inbox/notification';
import {type Batch, type Versions, withoutRows} from 'src/domain/inbox/queue';
import {
  type ThreadRecord,
  type ThreadRecords,
  pruneRecords,
} from 'src/domain/inbox/records';
import {rowsVanished} from 'src/redux/inbox/events';

/** What the user did. One entry, so that a row is never between two fields. */
export type QueueState = {
  batches: Batch[];
  nextId: number;
  records: ThreadRecords;
  /** The tasks that have begun. After a crash, their writes may have landed. */
  startedKeys: string[];
  /** Why rows came back. It stays until the user has had time to read it. */
  notice: {message: string} | null;
};

const initialState: QueueState = {
  batches: [],
  nextId: 1,
  records: {},
  startedKeys: [],
  notice: null,
};

// Reducers read plain objects, since drafting thousands of keys is slow.
const plain = (state: QueueState): QueueState => original(state) ?? state;

function updateRecords(
  state: QueueState,
  versions: Versions,
  update: (record: ThreadRecord | undefined, version: number) => ThreadRecord,
): void {
  const {records} = plain(state);
  const changed = mapValues(versions, (version, id) =>
    update(records[id], version),
  );
  state.records = {...records, ...changed};
}

/** Moves rows from the queue to their records. */
function settle(
  state: QueueState,
  rows: Versions,
  now: number,
  confirmation: Pick<ThreadRecord, 'confirmedAt' | 'isSweeping'>,
): void {
  state.batches = withoutRows(plain(state).batches, rows);
  updateRecords(state, rows, (record, version) => ({
    at: now,
    seen: record?.seen,
    cleared: Math.max(version, record?.cleared ?? 0),
    ...confirmation,
  }));
}

type Timed<Payload> = PayloadAction<Payload & {now: number}>;

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    threadSeen(state, {payload: {id, updatedAt, now}}: Timed<Version>) {
      updateRecords(state, {[id]: updatedAt}, (record, version) => ({
        ...record,
        at: now,
        seen: Math.max(version, record?.seen ?? 0),
      }));
    },
    batchQueued(state, {payload}: PayloadAction<Omit<Batch, 'id'>>) {
      state.batches.push({...payload, id: state.nextId++});
    },
    batchesReleased(state, {payload}: PayloadAction<number[]>) {
      for (const batch of state.batches) {
        if (payload.includes(batch.id)) batch.isHeld = false;
      }
    },
    batchUndone(state, {payload}: PayloadAction<number>) {
      state.batches = plain(state).batches.filter(
        ({id, isHeld}) => id !== payload || !isHeld,
      );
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
      {payload}: Timed<{rows: Versions; isSweeping?: boolean}>,
    ) {
      const {rows, now, isSweeping} = payload;
      settle(state, rows, now, {
        confirmedAt: now,
        isSweeping: isSweeping || undefined,
      });
    },
    /** Someone else has been active in these threads, so they stay unread. */
    clearsOvertaken(state, {payload: {rows, now}}: Timed<{rows: Versions}>) {
      settle(state, rows, now, {});
    },
    /** The user's own activity made this version, so their clear covers it. */
    ownActivityFound(state, {payload}: PayloadAction<Version>) {
      for (const {rows} of state.batches) {
        if (payload.id in rows) rows[payload.id] = payload.updatedAt;
      }
    },
    clearsRefused(
      state,
      {payload}: PayloadAction<{rows: Versions; message: string}>,
    ) {
      state.batches = withoutRows(plain(state).batches, payload.rows);
      state.notice = {message: payload.message};
    },
    noticeSeen(state) {
      state.notice = null;
    },
    /** GitHub's list no longer holds the rows of any bulk call answered with 202. */
    sweepsFinished(state, {payload}: Timed<{requestedAt: number}>) {
      const swept = pickBy(
        plain(state).records,
        it => !!it.isSweeping && (it.confirmedAt ?? 0) < payload.requestedAt,
      );
      if (!Object.keys(swept).length) return;
      const versions = mapValues(swept, record => record?.cleared ?? 0);
      settle(state, versions, payload.now, {confirmedAt: payload.now});
    },
    listLagNoticed(state, {payload: {rows, now}}: Timed<{rows: Versions}>) {
      updateRecords(state, rows, record => ({
        at: now,
        ...record,
        confirmedAt: now,
      }));
    },
    threadsMarkedUnread(state, {payload}: PayloadAction<Versions>) {
      for (const [id, version] of Object.entries(payload)) {
        const {at = 0, seen, cleared} = state.records[id] ?? {};
        if (cleared === version) state.records[id] = {at, seen};
      }
    },
    recordsPruned(state, {payload}: Timed<{listedIds: string[]}>) {
      const listedIds = new Set(payload.listedIds);
      state.records = pruneRecords(
        plain(state).records,
        listedIds,
        payload.now,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(
      rowsVanished,
      (state, {payload: {rows, areKnownRead, now}}) => {
        // A thread that is read already needs no call to mark it read.
        const reads = plain(state).batches.filter(it => it.action === 'read');
        const queued = pickBy(rows, (_, id) => reads.some(it => id in it.rows));
        if (!areKnownRead || !Object.keys(queued).length) return;
        settle(state, queued as Versions, now, {confirmedAt: now});
      },
    ),
});

export const {
  threadSeen,
  batchQueued,
  batchesReleased,
  batchUndone,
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
