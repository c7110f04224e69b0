import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

/** Both fields are empty only until the first launch has filled them. */
export interface Identity {
  deviceId: string;
  name: string;
}

const initialState: Identity = {deviceId: '', name: ''};

export const identitySlice = createSlice({
  name: 'identity',
  initialState,
  reducers: {
    identityChanged(state, {payload}: PayloadAction<Partial<Identity>>) {
      Object.assign(state, payload);
    },
  },
});

export const {identityChanged} = identitySlice.actions;
