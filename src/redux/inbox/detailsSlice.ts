import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';
import {pick} from 'es-toolkit/object';

import {
  type DetailsById,
  INBOX_LIMITS,
  type RowDetails,
} from 'src/domain/inbox/notification';

type DetailsState = {byId: DetailsById};

type SubjectStateSeen = {id: string} & Pick<RowDetails, 'state' | 'checks'>;

const initialState: DetailsState = {byId: {}};

export const detailsSlice = createSlice({
  name: 'details',
  initialState,
  reducers: {
    detailsArrived: (state, {payload}: PayloadAction<DetailsById>) => ({
      byId: {...original(state)?.byId, ...payload},
    }),
    subjectStateSeen({byId}, {payload}: PayloadAction<SubjectStateSeen>) {
      const details = byId[payload.id];
      if (!details) return;
      details.state = payload.state;
      details.checks = payload.checks;
    },
    detailsNarrowed: (state, {payload}: PayloadAction<string[]>) => ({
      byId: pick(original(state)?.byId ?? {}, payload),
    }),
  },
});

export const {detailsArrived, detailsNarrowed, subjectStateSeen} =
  detailsSlice.actions;

export function trimDetails(entry: DetailsState): DetailsState {
  const ids = Object.keys(entry.byId);
  if (ids.length <= INBOX_LIMITS.stored) return entry;
  return {...entry, byId: pick(entry.byId, ids.slice(-INBOX_LIMITS.stored))};
}
