import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {ViewedFile} from 'src/domain/files/fileChange';

/** A push can undo ticks, so each head of a pull request has its own. */
export type ViewedPull = {id: string; headOid: string};

export type Ticks = {
  /** The paths that GitHub says are viewed. */
  confirmed: string[];
  /** Taps that GitHub has not answered yet, oldest first. */
  pending: ViewedFile[];
};

type State = Record<string, Ticks>;

export const ticksKey = ({id, headOid}: ViewedPull): string =>
  `${id}@${headOid}`;

const ticksOf = (state: State, pull: ViewedPull): Ticks =>
  (state[ticksKey(pull)] ??= {confirmed: [], pending: []});

function applied(paths: string[], files: ViewedFile[]): Set<string> {
  const viewed = new Set(paths);
  for (const {path, isViewed} of files) {
    if (isViewed) viewed.add(path);
    else viewed.delete(path);
  }
  return viewed;
}

/** The paths to draw as viewed. */
export function viewedPaths(ticks: Ticks | undefined): Set<string> {
  return applied(ticks?.confirmed ?? [], ticks?.pending ?? []);
}

export const viewedSlice = createSlice({
  name: 'viewed',
  initialState: {} as State,
  reducers: {
    ticksConfirmed(
      state,
      {payload}: PayloadAction<{pull: ViewedPull; files: ViewedFile[]}>,
    ) {
      const ticks = ticksOf(state, payload.pull);
      const viewed = applied(ticks.confirmed, payload.files);
      const isSame =
        viewed.size === ticks.confirmed.length &&
        ticks.confirmed.every(path => viewed.has(path));
      // A change builds the diff's rows again.
      if (!isSame) ticks.confirmed = [...viewed];
    },
    tickTapped(
      state,
      {payload}: PayloadAction<{pull: ViewedPull; file: ViewedFile}>,
    ) {
      ticksOf(state, payload.pull).pending.push(payload.file);
    },
    /** GitHub took or refused the oldest pending tap. */
    tickSettled(state, {payload}: PayloadAction<ViewedPull>) {
      ticksOf(state, payload).pending.shift();
    },
  },
});
