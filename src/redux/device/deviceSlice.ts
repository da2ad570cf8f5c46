import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

type DeviceState = {
  isOnline: boolean;
  isForeground: boolean;
  isBadgeDenied: boolean;
};

const initialState: DeviceState = {
  isOnline: true,
  isForeground: false,
  isBadgeDenied: false,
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
