import type {
  BackgroundExecution,
  Permissions,
  Services,
} from '../../src/services';
import {browserAppState} from '../../web/services/browserAppState';
import {createBrowserClock} from '../../web/services/browserClock';
import {browserRandom} from '../../web/services/browserRandom';
import type {DeviceActivity, DeviceHandle} from '../device/handle';
import type {DeviceConditions, DeviceOptions} from '../device/options';
import {createObservable} from '../observable';
import type {Device} from './device';
import {createDiscovery} from './discovery';
import {createNetwork} from './network';
import {createQrScanner} from './qrScanner';
import {readQrCode, shareScreen} from './screenQrCode';
import {createAudio, createSpeech, createVolume} from './sound';
import {createSoundRecorder} from './soundRecorder';
import {createStorage} from './storage';
import {createTcpListener} from './tcp';
import {createWatchLink} from './watchLink';

function createDevice(options: DeviceOptions): Device {
  return {
    name: options.device,
    conditions: createObservable<DeviceConditions>(options),
    camera: createObservable<{qrText: string | null}>({qrText: null}),
    activity: createObservable<DeviceActivity>({
      isKeptAwake: false,
      notification: null,
      haptics: [],
      phrases: [],
      connectionUrls: [],
      listeningPorts: [],
    }),
  };
}

function createBackground({activity}: Device): BackgroundExecution {
  return {
    start: async notification => activity.update({notification}),
    update(notification) {
      if (activity.getState().notification) {
        activity.update({notification});
      }
    },
    stop: async () => activity.update({notification: null}),
  };
}

function createPermissions({conditions}: Device): Permissions {
  return {
    requestCamera: async () =>
      conditions.getState().isCameraDenied ? 'denied' : 'granted',
    requestLocalNetwork: async () =>
      conditions.getState().isLocalNetworkDenied ? 'denied' : 'granted',
    // The workbench's switches take the role of the system's settings.
    openSettings: async () => {},
  };
}

export function createStandIns(options: DeviceOptions): {
  services: Services;
  handle: DeviceHandle;
} {
  const device = createDevice(options);
  const {activity} = device;
  const clock = createBrowserClock(options.clockSkewMs);
  const recorder = createSoundRecorder(clock);
  shareScreen(device.name);

  return {
    services: {
      appState: browserAppState,
      audio: createAudio(device, recorder),
      background: createBackground(device),
      clock,
      deviceInfo: {getName: async () => device.name},
      discovery: createDiscovery(device),
      haptics: {
        play: kind =>
          activity.update({haptics: [...activity.getState().haptics, kind]}),
      },
      keepAwake: {setEnabled: isKeptAwake => activity.update({isKeptAwake})},
      network: createNetwork(device),
      permissions: createPermissions(device),
      QrScanner: createQrScanner(device),
      random: browserRandom,
      speech: createSpeech(device),
      storage: createStorage(device),
      tcp: createTcpListener(device),
      volume: createVolume(device),
      watch: createWatchLink(device),
    },
    handle: {
      setConditions: device.conditions.update,
      getActivity: activity.getState,
      getSounds: recorder.getSounds,
      showToCamera: qrText => device.camera.update({qrText}),
      readQrCode,
    },
  };
}
