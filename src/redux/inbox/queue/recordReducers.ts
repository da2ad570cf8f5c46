import type {PayloadAction} from '@reduxjs/toolkit';
import {mapValues, omit, pickBy} from 'es-toolkit/object';

import type {Notification, Version} from 'src/domain/inbox/notification';
import type {Versions} from 'src/domain/inbox/queue';
import {pruneRecords} from 'src/domain/inbox/records';

import {
  type QueueState,
  type Timed,
  plain,
  setReminder,
  updateRecords,
} from './queueState';

/** The queue's events that change threads' records and no batch. */
export const recordReducers = {
  threadSeen(
    state: QueueState,
    {payload: {id, updatedAt, now}}: Timed<Version>,
  ): void {
    updateRecords(state, {[id]: updatedAt}, (record, version) => ({
      ...record,
      at: now,
      seen: Math.max(version, record?.seen ?? 0),
    }));
  },
  snoozesEnded(
    state: QueueState,
    {payload: {ids, now}}: Timed<{ids: string[]}>,
  ): void {
    for (const id of ids) {
      const {kind, row} = plain(state).records[id]?.reminder ?? {};
      if (row && kind === 'snoozed')
        setReminder(state, {kind: 'backFromSnooze', row}, now);
    }
  },
  /** Only the user has been active in a snoozed thread, which does not wake it. */
  snoozeRenewed(
    state: QueueState,
    {payload: row}: PayloadAction<Notification>,
  ): void {
    const reminder = state.records[row.id]?.reminder;
    if (reminder) reminder.row = row;
  },
  /** GitHub's list no longer holds the rows of any bulk call answered with 202. */
  sweepsFinished(
    state: QueueState,
    {payload}: Timed<{requestedAt: number}>,
  ): void {
    const swept = pickBy(
      plain(state).records,
      it => !!it.isSweeping && (it.confirmedAt ?? 0) < payload.requestedAt,
    );
    if (!Object.keys(swept).length) return;
    const versions = mapValues(swept, record => record?.cleared ?? 0);
    updateRecords(state, versions, record => ({
      at: payload.now,
      ...record,
      confirmedAt: payload.now,
      isSweeping: undefined,
    }));
  },
  listLagNoticed(
    state: QueueState,
    {payload: {rows, now}}: Timed<{rows: Versions}>,
  ): void {
    updateRecords(state, rows, record => ({
      at: now,
      ...record,
      confirmedAt: now,
      isSweeping: undefined,
    }));
  },
  threadsMarkedUnread(
    state: QueueState,
    {payload}: PayloadAction<Versions>,
  ): void {
    for (const [id, version] of Object.entries(payload)) {
      const record = state.records[id];
      if (record?.cleared !== version) continue;
      state.records[id] = {
        ...omit(record, ['cleared', 'confirmedAt', 'isSweeping']),
        restored: version,
      };
    }
  },
  recordsPruned(
    state: QueueState,
    {payload}: Timed<{listedIds: string[]}>,
  ): void {
    const listedIds = new Set(payload.listedIds);
    state.records = pruneRecords(plain(state).records, listedIds, payload.now);
  },
};
