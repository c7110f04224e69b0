import {createHash} from 'node:crypto';
import type {
  HapticKind,
  PermissionStatus,
  RandomSource,
  Services,
} from '../../src/services';
import {createFakeAudio} from './fakeAudio';
import {createFakeCamera} from './fakeCamera';
import type {FakeLan} from './fakeLan';
import {createFakeLifecycle, type Platform} from './fakeLifecycle';
import {createFakeProcess} from './fakeProcess';
import {createFakeSpeech} from './fakeSpeech';
import {createFakeStorage} from './fakeStorage';
import {createFakeWatch} from './fakeWatch';

export interface FakeDeviceOptions {
  /** Defaults to "Phone 1", "Phone 2" and so on. */
  name?: string;
  /** Defaults to `android`. */
  platform?: Platform;
  /** By default the clocks of a LAN's devices are several seconds apart. */
  clockOffsetMs?: number;
  storedItems?: Record<string, string>;
}

/** What the user has set in the system. Assign a field to change it. */
interface SystemSettings {
  cameraPermission: PermissionStatus;
  localNetworkPermission: PermissionStatus;
  volumeLevel: number;
}

const CLOCK_OFFSET_STEP_MS = 7321;

/** The same `seed` gives the same bytes in every run. */
function createSeededRandom(seed: string): RandomSource {
  let callCount = 0;
  return {
    getBytes: byteCount =>
      new Uint8Array(
        createHash('shake256', {outputLength: byteCount})
          .update(`${seed} ${callCount++}`)
          .digest(),
      ),
  };
}

/** A phone on `lan`: its `Services`, and controls and recordings for a test. */
export function createFakeDevice(
  lan: FakeLan,
  options: FakeDeviceOptions = {},
) {
  const deviceIndex = lan.getHostCount();
  const {
    name = `Phone ${deviceIndex + 1}`,
    platform = 'android',
    clockOffsetMs = deviceIndex * CLOCK_OFFSET_STEP_MS,
    storedItems = {},
  } = options;
  const system: SystemSettings = {
    cameraPermission: 'granted',
    localNetworkPermission: 'granted',
    volumeLevel: 0.8,
  };
  const host = lan.addHost();
  const audio = createFakeAudio(() => lifecycle.updateProcessState());
  const lifecycle = createFakeLifecycle(platform, audio.isRunning);
  const camera = createFakeCamera(() => system.cameraPermission === 'granted');
  const random = createSeededRandom(host.address);
  const speech = createFakeSpeech();
  const storage = createFakeStorage(storedItems);
  const watch = createFakeWatch();
  const haptics: HapticKind[] = [];
  let settingsOpenCount = 0;

  function launchApp() {
    const process = createFakeProcess(clockOffsetMs);
    const services: Services = {
      ...lan.createServices(host, process),
      ...lifecycle.createServices(process),
      audio: audio.createService(process),
      clock: process.clock,
      deviceInfo: {getName: async () => name},
      haptics: {play: kind => process.isAlive() && haptics.push(kind)},
      permissions: {
        requestCamera: async () => system.cameraPermission,
        requestLocalNetwork: async () => system.localNetworkPermission,
        async openSettings() {
          settingsOpenCount += 1;
        },
      },
      QrScanner: camera.QrScanner,
      random,
      speech: speech.createService(process),
      storage: storage.createService(process),
      volume: {getLevel: async () => system.volumeLevel},
      watch: watch.createService(process),
    };
    return {process, services};
  }

  let launch = launchApp();

  /** Ends the app without notice: its timers, sockets and sound all stop. */
  function kill() {
    launch.process.setState('killed');
  }

  return {
    /** Those of the current launch. `restart` replaces them. */
    get services() {
      return launch.services;
    },
    address: host.address,
    system,
    wifi: host.controls,
    audio: audio.controls,
    camera: camera.controls,
    speech: speech.controls,
    storage: storage.controls,
    watch: watch.controls,
    /** Every haptic played, in order. */
    haptics,
    ...lifecycle.controls,
    getSettingsOpenCount: () => settingsOpenCount,
    getTimerCount: () => launch.process.getTimerCount(),
    kill,
    /** Kills the app and launches it again. Storage and recordings remain. */
    restart() {
      kill();
      launch = launchApp();
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
