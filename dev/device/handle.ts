import type {BackgroundStatus, HapticKind} from '../../src/services/device';
import type {PlayedSound} from '../services/soundRecorder';
import type {DeviceConditions} from './options';

/** What the app has asked of the device. */
export interface DeviceActivity {
  isKeptAwake: boolean;
  /** Null while background execution is stopped. */
  notification: BackgroundStatus | null;
  haptics: HapticKind[];
  phrases: string[];
  connectionUrls: string[];
  listeningPorts: number[];
}

/** `window.linelight`: controls a device from a test or the workbench. */
export interface DeviceHandle {
  setConditions(changes: Partial<DeviceConditions>): void;
  getActivity(): DeviceActivity;
  /** The sounds that have started, in order. Cancelled ones are omitted. */
  getSounds(): PlayedSound[];
  /** Holds a QR code in front of the camera; null takes it away. */
  showToCamera(text: string | null): void;
  /** Decodes the QR code on this device's screen from its pixels. */
  readQrCode(): Promise<string | null>;
}

declare global {
  interface Window {
    linelight: DeviceHandle;
  }
}
