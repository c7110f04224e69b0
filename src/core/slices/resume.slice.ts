import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Session} from '../../timer';
import type {KnownDisplay} from './devices.slice';

/** What a restart needs to continue. Leaving the timer deletes it. */
export interface SavedTimer {
  role: 'simple' | 'display' | 'controller';
  session: Session;
  /** The session clock minus the device clock. */
  clockOffsetMs: number;
  displays: KnownDisplay[];
  /** True if a controller was serving pages itself. */
  isServingPages: boolean;
}

const initialState: {saved: SavedTimer | null} = {saved: null};

export const resumeSlice = createSlice({
  name: 'resume',
  initialState,
  reducers: {
    savedTimerChanged(state, {payload}: PayloadAction<SavedTimer | null>) {
      state.saved = payload;
    },
  },
});

export const {savedTimerChanged} = resumeSlice.actions;
