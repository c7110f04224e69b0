import type {ComponentType} from 'react';
import type {Unsubscribe} from './subscription';

export interface BackgroundStatus {
  title: string;
  text: string;
}

/** Keeps JS timers, sockets and audio running while the screen is locked. */
export interface BackgroundExecution {
  /** Android rejects this unless the app is in the foreground. */
  start(status: BackgroundStatus): Promise<void>;
  /** Updates the lock-screen notification. Has no effect while stopped. */
  update(status: BackgroundStatus): void;
  stop(): Promise<void>;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface AppState {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Shows the system prompt if the user has not answered it yet. */
  requestCamera(): Promise<PermissionStatus>;
  requestLocalNetwork(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onError(): void;
}

/** A camera preview that fills its parent. Mount it only after the grant. */
export type QrScanner = ComponentType<QrScannerProps>;

export type HapticKind = 'press' | 'alert';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface DeviceInfo {
  /** Not unique: iOS reports "iPhone" for every phone. */
  getName(): Promise<string>;
}

export interface RandomSource {
  /** Cryptographically secure. */
  getBytes(byteCount: number): Uint8Array;
}
