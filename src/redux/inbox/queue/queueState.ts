import {type PayloadAction, original} from '@reduxjs/toolkit';
import {mapValues} from 'es-toolkit/object';

import type {Batch, Versions} from 'src/domain/inbox/queue';
import type {ThreadRecord, ThreadRecords} from 'src/domain/inbox/records';
import type {Reminder} from 'src/domain/inbox/reminders';

/** What the user did. One entry, so that a row is never between two fields. */
export type QueueState = {
  batches: Batch[];
  nextId: number;
  records: ThreadRecords;
  /** The tasks that have begun. After a crash, their writes may have landed. */
  startedKeys: string[];
  /** Why rows came back. It stays until the user has had time to read it. */
  notice: {message: string} | null;
  /** Rows settled since the queue was last empty. */
  sentCount: number;
};

export type Timed<Payload> = PayloadAction<Payload & {now: number}>;

// Reducers read plain objects, since drafting thousands of keys is slow.
export const plain = (state: QueueState): QueueState =>
  original(state) ?? state;

export function updateRecords(
  state: QueueState,
  versions: Versions,
  update: (
    record: ThreadRecord | undefined,
    version: number,
    id: string,
  ) => ThreadRecord,
): void {
  const {records} = plain(state);
  const changed = mapValues(versions, (version, id) =>
    update(records[id], version, id),
  );
  state.records = {...records, ...changed};
}

export function markRestored(
  state: QueueState,
  rows: Versions,
  now: number,
): void {
  updateRecords(state, rows, (record, restored) => ({
    ...record,
    at: now,
    restored,
  }));
}

export function setReminder(
  state: QueueState,
  reminder: Reminder,
  now: number,
): void {
  const {id} = reminder.row;
  state.records[id] = {...state.records[id], at: now, reminder};
}
