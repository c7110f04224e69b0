import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {DisplayInfo, HostStatus} from '../../network';
import type {Session, Side} from '../../timer';

export type Role = 'simple' | 'display' | 'controller' | 'arena_remote';

export type ServerState =
  | {status: 'off' | 'starting' | 'failed'}
  | {status: 'listening'; port: number; code: string};

interface TimerState extends HostStatus {
  /** Null while no timer is open. It selects the navigator's screens. */
  role: Role | null;
  /** Set whenever `role` is. */
  session: Session | null;
  /** True until a session from before a restart first changes. */
  isRestored: boolean;
  /** The side of an arena remote. */
  ownSide: Side | null;
  /** A controller's displays, or the one display of an arena remote. */
  displays: DisplayInfo[];
  server: ServerState;
  isPairingVisible: boolean;
}

const initialState: TimerState = {
  role: null,
  session: null,
  isRestored: false,
  ownSide: null,
  displays: [],
  server: {status: 'off'},
  isPairingVisible: false,
  clients: [],
  arenaSides: [],
};

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    timerOpened(
      state,
      {
        payload,
      }: PayloadAction<{role: Role; isRestored?: boolean; ownSide?: Side}>,
    ) {
      Object.assign(state, payload);
    },
    timerClosed: () => initialState,
    sessionChanged(state, {payload}: PayloadAction<Session>) {
      state.session = payload;
      state.isRestored = false;
    },
    displaysChanged(state, {payload}: PayloadAction<DisplayInfo[]>) {
      state.displays = payload;
    },
    serverChanged(state, {payload}: PayloadAction<ServerState>) {
      state.server = payload;
    },
    hostStatusChanged(state, {payload}: PayloadAction<HostStatus>) {
      Object.assign(state, payload);
    },
    pairingVisibilityChanged(state, {payload}: PayloadAction<boolean>) {
      state.isPairingVisible = payload;
    },
  },
});

export const {
  timerOpened,
  timerClosed,
  sessionChanged,
  displaysChanged,
  serverChanged,
  hostStatusChanged,
  pairingVisibilityChanged,
} = timerSlice.actions;
