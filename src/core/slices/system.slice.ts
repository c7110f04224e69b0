import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {LanAddress, WatchStatus} from '../../services';

/** A display that discovery has found at a local address. */
export interface NearbyDisplay {
  deviceId: string;
  name: string;
  hosts: string[];
  port: number;
  /** Null unless its pairing screen is showing. */
  code: string | null;
}

/** What the device reports about itself and its surroundings. */
interface SystemState {
  /** Null until first read. Empty without Wi-Fi or a hotspot. */
  lanAddresses: LanAddress[] | null;
  nearbyDisplays: NearbyDisplay[];
  /** True while the Pair screen is open. */
  isSearching: boolean;
  watchStatus: WatchStatus;
  /** True if the watch app has been open lately, and not merely nearby. */
  isWatchInUse: boolean;
  /** True while the open timer should be heard but the volume is at zero. */
  isMuted: boolean;
}

const initialState: SystemState = {
  lanAddresses: null,
  nearbyDisplays: [],
  isSearching: false,
  watchStatus: 'absent',
  isWatchInUse: false,
  isMuted: false,
};

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    systemChanged(state, {payload}: PayloadAction<Partial<SystemState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {systemChanged} = systemSlice.actions;
