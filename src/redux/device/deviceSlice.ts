import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

type DeviceState = {
  isOnline: boolean;
  isForeground: boolean;
  /** The screen has yet to show what is stored. Fetching waits until it has. */
  isLaunching: boolean;
  isBadgeDenied: boolean;
  /** Many Android launchers show no count. Null until one has been written. */
  canShowBadge: boolean | null;
};

const initialState: DeviceState = {
  isOnline: true,
  isForeground: false,
  isLaunching: false,
  isBadgeDenied: false,
  canShowBadge: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, {payload}: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {deviceChanged} = deviceSlice.actions;
