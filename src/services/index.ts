import type {Clock} from './clock';
import type {
  AppState,
  BackgroundExecution,
  DeviceInfo,
  Haptics,
  KeepAwake,
  Permissions,
  QrScanner,
  RandomSource,
} from './device';
import type {Discovery, Network, TcpListener} from './network';
import type {AudioOutput, Speech, Volume} from './sound';
import type {KeyValueStorage} from './storage';
import type {WatchLink} from './watchLink';

export type * from './clock';
export type * from './device';
export type * from './network';
export type * from './sound';
export type * from './storage';
export type * from './subscription';
export type * from './watchLink';

/** Every device capability that the app uses. The entry point supplies it. */
export interface Services {
  appState: AppState;
  audio: AudioOutput;
  background: BackgroundExecution;
  clock: Clock;
  deviceInfo: DeviceInfo;
  discovery: Discovery;
  haptics: Haptics;
  keepAwake: KeepAwake;
  network: Network;
  permissions: Permissions;
  QrScanner: QrScanner;
  random: RandomSource;
  speech: Speech;
  storage: KeyValueStorage;
  tcp: TcpListener;
  volume: Volume;
  watch: WatchLink;
}
