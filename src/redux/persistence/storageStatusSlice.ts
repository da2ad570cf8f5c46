import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

type UnreadableEntry = {owner: string; name: string};

type StorageStatus = {
  /** Owners ("app" or an account's id) with changes that the device refused. */
  unsavedOwners: string[];
  unreadableEntries: UnreadableEntry[];
  /** The device failed a read, and loading waits for `readRetried`. */
  hasReadFailed: boolean;
};

const initialState: StorageStatus = {
  unsavedOwners: [],
  unreadableEntries: [],
  hasReadFailed: false,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    saveFailed(state, {payload}: PayloadAction<string>) {
      state.unsavedOwners.push(payload);
    },
    saveRecovered(state, {payload}: PayloadAction<string>) {
      state.unsavedOwners = state.unsavedOwners.filter(id => id !== payload);
    },
    unreadableEntryFound(state, {payload}: PayloadAction<UnreadableEntry>) {
      state.unreadableEntries.push(payload);
    },
    unreadableEntriesDismissed(state, {payload}: PayloadAction<string[]>) {
      state.unreadableEntries = state.unreadableEntries.filter(
        ({owner}) => !payload.includes(owner),
      );
    },
    readFailed(state) {
      state.hasReadFailed = true;
    },
    readRetried(state) {
      state.hasReadFailed = false;
    },
  },
  selectors: {
    selectIsStorageFull: state => state.unsavedOwners.length > 0,
  },
});

export const {
  saveFailed,
  saveRecovered,
  unreadableEntryFound,
  unreadableEntriesDismissed,
  readFailed,
  readRetried,
} = storageStatusSlice.actions;
export const {selectIsStorageFull} = storageStatusSlice.selectors;
