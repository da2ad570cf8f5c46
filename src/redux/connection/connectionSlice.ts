import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Resource} from 'src/apis/github/client';

type ConnectionState = {
  /** False from a call that found no host until one that does. */
  isReachable: boolean;
  blockedUntil: Record<Resource, number>;
};

const initialState: ConnectionState = {
  isReachable: true,
  blockedUntil: {core: 0, graphql: 0},
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachChanged(state, {payload}: PayloadAction<boolean>) {
      state.isReachable = payload;
    },
    rateLimitHit(
      state,
      {payload}: PayloadAction<{resources: Resource[]; until: number}>,
    ) {
      for (const resource of payload.resources) {
        const known = state.blockedUntil[resource];
        state.blockedUntil[resource] = Math.max(known, payload.until);
      }
    },
  },
});

export const {reachChanged, rateLimitHit} = connectionSlice.actions;

/** No rate limit lasts over an hour, so a later end means that the clock was set back. */
const LONGEST_BLOCK = 3_660_000;

export function selectBlockedUntil(
  {connection}: {connection: ConnectionState},
  resource: Resource,
  now: number,
): number {
  const until = connection.blockedUntil[resource];
  return until - now > LONGEST_BLOCK ? 0 : until;
}
