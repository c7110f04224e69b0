import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Format} from '../../timer';

const initialState: {customFormats: Format[]} = {customFormats: []};

export const formatsSlice = createSlice({
  name: 'formats',
  initialState,
  reducers: {
    customFormatsChanged(state, {payload}: PayloadAction<Format[]>) {
      state.customFormats = payload;
    },
  },
});

export const {customFormatsChanged} = formatsSlice.actions;
