import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {SoundMode} from '../../audio';

export interface Settings {
  soundMode: SoundMode;
  /** A tag of VOICE_LANGUAGES. */
  voiceLang: string;
  keepAwake: boolean;
  isAwakeBetweenRounds: boolean;
  /** Off by default, so that the controller does not echo the displays. */
  isControllerSoundOn: boolean;
  lastFormatId: string | null;
}

const initialState: Settings = {
  soundMode: 'beep',
  voiceLang: 'en-GB',
  keepAwake: true,
  isAwakeBetweenRounds: false,
  isControllerSoundOn: false,
  lastFormatId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
