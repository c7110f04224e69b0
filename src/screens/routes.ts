import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PairRole} from '../core';

export const Routes = {
  HOME: 'Home',
  SETTINGS: 'Settings',
  FORMAT_PICKER: 'FormatPicker',
  FORMAT_EDITOR: 'FormatEditor',
  PAIR: 'Pair',
  SCAN_QR: 'ScanQr',
  ENTER_CODE: 'EnterCode',
  DISPLAY: 'Display',
  CONTROLLER: 'Controller',
  ARENA_REMOTE: 'ArenaRemote',
} as const;

/** No screen navigates to Home or to a timer: the open role selects those. */
export type RouteParams = {
  Home: undefined;
  Settings: undefined;
  /** `change` replaces the format of the open timer, and then goes back. */
  FormatPicker: {purpose: 'simple' | 'display' | 'change'};
  /** Without `formatId` it adds a format. With `isCopy` it duplicates one. */
  FormatEditor: {formatId?: string; isCopy?: boolean};
  Pair: undefined;
  ScanQr: {pairRole: PairRole};
  /** `address` and `name` are set for a display that is already known. */
  EnterCode: {pairRole: PairRole; address?: string; name?: string};
  Display: undefined;
  Controller: undefined;
  ArenaRemote: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
