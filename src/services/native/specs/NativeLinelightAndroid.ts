import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Acquires a partial wake lock and starts the headless JS task
   * "LinelightTimers", which keeps JS timers running on a locked screen.
   */
  startBackgroundTask(): void;
  /** Finishes the task and releases the wake lock. */
  stopBackgroundTask(): void;
  /** Binds the process to Wi-Fi if `host` is on the Wi-Fi subnet. */
  bindToWifi(host: string): Promise<void>;
  unbindFromWifi(): void;
  /** Resolves with "absent", "unreachable" or "connected". */
  getWatchStatus(): Promise<string>;
  /** Sends to nearby Wear OS nodes only, and drops the message otherwise. */
  sendWatchMessage(message: string): void;
  readonly onWatchMessage: CodegenTypes.EventEmitter<string>;
  readonly onWatchStatusChange: CodegenTypes.EventEmitter<string>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('LinelightAndroid');
