import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';

import type {Failure} from 'src/domain/failure';
import type {SubjectRef} from 'src/domain/subject';
import {type ThreadEdit, applyEdit} from 'src/domain/thread/edits';
import type {Thread} from 'src/domain/thread/types';

type OpenThread = {
  /** How many screens show it. With none, it leaves memory. */
  screens: number;
  thread: Thread | null;
  /** The load under way, and the edits that its reply may not know of. */
  load: {id: string; edits: ThreadEdit[]} | null;
  failure: Failure | null;
  /** The comment that the user added last. */
  addedId: string | null;
};

type State = Record<string, OpenThread | undefined>;
type For<Rest = object> = PayloadAction<{key: string} & Rest>;

/** GitHub ignores case in names. */
export function threadKey({repo, number}: SubjectRef): string {
  return `${repo.toLowerCase()}#${number}`;
}

export const threadSlice = createSlice({
  name: 'threads',
  initialState: {} as State,
  reducers: {
    screenOpened(state, {payload: {key}}: For) {
      const open = (state[key] ??= {
        screens: 0,
        thread: null,
        load: null,
        failure: null,
        addedId: null,
      });
      open.screens++;
    },
    screenClosed(state, {payload: {key}}: For) {
      const open = state[key];
      if (open && --open.screens === 0) delete state[key];
    },
    loadBegan(state, {payload: {key, id}}: For<{id: string}>) {
      const open = state[key];
      if (!open) return;
      open.load = {id, edits: []};
      open.failure = null;
    },
    /** Something to read until the load ends: a stored copy, or a first page. */
    previewed(state, {payload: {key, thread}}: For<{thread: Thread}>) {
      const open = state[key];
      if (open) open.thread ??= thread;
    },
    loadEnded(
      state,
      {payload}: For<{id: string} & ({thread: Thread} | {failure: Failure})>,
    ) {
      const open = state[payload.key];
      if (open?.load?.id !== payload.id) return;
      const {edits} = original(open.load)!;
      open.load = null;
      if ('failure' in payload) open.failure = payload.failure;
      else open.thread = edits.reduce(applyEdit, payload.thread);
    },
    edited(state, {payload: {key, edit}}: For<{edit: ThreadEdit}>) {
      const open = state[key];
      if (!open) return;
      open.load?.edits.push(edit);
      if (open.thread) open.thread = applyEdit(original(open.thread)!, edit);
      if ('comment' in edit) open.addedId = edit.comment.id;
    },
  },
});

/** A thread of a renamed repository is open under the name that led to it. */
export function openKey({threads}: {threads: State}, ref: SubjectRef): string {
  const key = threadKey(ref);
  if (threads[key]) return key;
  const renamed = Object.entries(threads).find(
    ([, open]) => open?.thread && threadKey(open.thread) === key,
  );
  return renamed?.[0] ?? key;
}

/** Null unless a screen shows the thread. */
export function selectThread(
  state: {threads: State},
  ref: SubjectRef,
): Thread | null {
  return state.threads[openKey(state, ref)]?.thread ?? null;
}
