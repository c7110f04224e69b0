import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {PairingTarget} from '../../network';

export interface KnownDisplay {
  deviceId: string;
  name: string;
  /** Its code holds until that display's app is launched again. */
  target: PairingTarget;
}

export interface RememberedDevice extends KnownDisplay {
  lastSeen: number;
}

const initialState: {remembered: RememberedDevice[]} = {remembered: []};

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    deviceRemembered(state, {payload}: PayloadAction<RememberedDevice>) {
      state.remembered = [
        payload,
        ...state.remembered.filter(
          ({deviceId}) => deviceId !== payload.deviceId,
        ),
      ];
    },
    deviceForgotten(state, {payload}: PayloadAction<string>) {
      state.remembered = state.remembered.filter(
        ({deviceId}) => deviceId !== payload,
      );
    },
  },
});

export const {deviceRemembered, deviceForgotten} = devicesSlice.actions;
