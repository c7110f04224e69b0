import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createNetwork} from './network';
import NativeLinelightDevice from './specs/NativeLinelightDevice';
import {createWifiBinding} from './wifiBinding';

const WIFI_STATE = {
  type: 'wifi',
  isConnected: true,
  details: {ipAddress: '192.168.1.23', strength: 80},
};

// The library's own JS runs, over a stand-in for its native module.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});
jest.mock('./specs/NativeLinelightDevice', () => ({
  getLanAddresses: jest.fn(async () => [
    {address: '172.20.10.1', prefixLength: 28},
  ]),
}));

const fetchMock = jest.fn(() => new Promise<Response>(() => {}));

async function subscribeOnWifi() {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI_STATE);
  const listener = jest.fn();
  createNetwork(createWifiBinding()).subscribeToChange(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

function emitState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
});

test('NetInfo never requests its reachability URL', async () => {
  await subscribeOnWifi();

  emitState(WIFI_STATE);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});

test('the initial state and signal strength are not changes', async () => {
  const listener = await subscribeOnWifi();

  emitState({...WIFI_STATE, details: {...WIFI_STATE.details, strength: 40}});

  expect(listener).not.toHaveBeenCalled();
});

test('losing Wi-Fi and regaining it are changes', async () => {
  const listener = await subscribeOnWifi();

  emitState({type: 'none', isConnected: false, details: null});
  emitState(WIFI_STATE);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a hotspot host has a LAN address', async () => {
  expect(await createNetwork(createWifiBinding()).getLanAddresses()).toEqual([
    {address: '172.20.10.1', prefixLength: 28},
  ]);
});

test('a failed address query gives the previous addresses', async () => {
  const network = createNetwork(createWifiBinding());
  await network.getLanAddresses();
  jest
    .mocked(NativeLinelightDevice.getLanAddresses)
    .mockRejectedValueOnce(new Error('No such device'));

  expect(await network.getLanAddresses()).toEqual([
    {address: '172.20.10.1', prefixLength: 28},
  ]);
});

test('binding to Wi-Fi resolves without the Android module', async () => {
  await expect(
    createNetwork(createWifiBinding()).bindToWifi('192.168.1.5'),
  ).resolves.toBeUndefined();
});
