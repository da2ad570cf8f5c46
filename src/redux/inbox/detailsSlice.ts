import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';
import {mapValues, pick} from 'es-toolkit/object';

import {
  type DetailsById,
  INBOX_LIMITS,
  type RowDetails,
} from 'src/domain/inbox/notification';

type DetailsState = {byId: DetailsById};

type SubjectStateSeen = {id: string} & Pick<RowDetails, 'state' | 'checks'>;

type RowChecks = {id: string} & Pick<RowDetails, 'asOf' | 'checks'>;

const initialState: DetailsState = {byId: {}};

export const detailsSlice = createSlice({
  name: 'details',
  initialState,
  reducers: {
    detailsArrived(state, {payload}: PayloadAction<DetailsById>) {
      const before = original(state)?.byId ?? {};
      // A row that is reread keeps its checks until their own query answers.
      const arrived = mapValues(payload, (details, id) =>
        details?.uncheckedPullId && before[id]?.asOf === details.asOf
          ? {...details, checks: before[id].checks}
          : details,
      );
      return {byId: {...before, ...arrived}};
    },
    subjectStateSeen({byId}, {payload}: PayloadAction<SubjectStateSeen>) {
      const details = byId[payload.id];
      if (!details) return;
      details.state = payload.state;
      details.checks = payload.checks;
      delete details.uncheckedPullId;
    },
    checksArrived({byId}, {payload}: PayloadAction<RowChecks[]>) {
      for (const {id, asOf, checks} of payload) {
        const details = byId[id];
        if (details?.asOf !== asOf || !details.uncheckedPullId) continue;
        details.checks = checks;
        delete details.uncheckedPullId;
      }
    },
    detailsNarrowed: (state, {payload}: PayloadAction<string[]>) => ({
      byId: pick(original(state)?.byId ?? {}, payload),
    }),
  },
});

export const {
  checksArrived,
  detailsArrived,
  detailsNarrowed,
  subjectStateSeen,
} = detailsSlice.actions;

export function trimDetails(entry: DetailsState): DetailsState {
  const ids = Object.keys(entry.byId);
  if (ids.length <= INBOX_LIMITS.stored) return entry;
  return {...entry, byId: pick(entry.byId, ids.slice(-INBOX_LIMITS.stored))};
}
