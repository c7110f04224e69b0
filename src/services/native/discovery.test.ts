import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createDiscovery} from './discovery';

// The library's own JS runs, over a stand-in for its native module.
jest.mock('react-native-zeroconf', () => {
  require('react-native').NativeModules.RNZeroconf = {
    scan: jest.fn(),
    stop: jest.fn(),
    registerService: jest.fn(),
    unregisterService: jest.fn(),
  };
  return jest.requireActual('react-native-zeroconf');
});

const {RNZeroconf} = NativeModules;
const ADVERTISEMENT = {deviceId: 'd1', name: 'Hall', port: 8420, code: '0042'};
const SERVICE = {
  name: 'Linelight 1',
  port: 8420,
  addresses: ['fe80::1', '192.168.1.23'],
  txt: {deviceId: 'd1', name: 'Hall', code: '0042'},
};

function createFixture() {
  const subscribe = jest.fn().mockReturnValue(jest.fn());
  const subscribeToChange = jest.fn().mockReturnValue(jest.fn());
  return {
    discovery: createDiscovery({
      appState: {subscribe},
      network: {subscribeToChange},
    }),
    enterForeground: () => subscribe.mock.lastCall[0](true),
    changeNetwork: () => subscribeToChange.mock.lastCall[0](),
  };
}

function browseServices(...services: object[]) {
  const listener = jest.fn();
  createFixture().discovery.browse(listener);
  services.forEach(service =>
    DeviceEventEmitter.emit('RNZeroconfResolved', service),
  );
  return () => listener.mock.lastCall[0];
}

function getPublishedTxt() {
  return Object.fromEntries(RNZeroconf.registerService.mock.lastCall[5]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  RNZeroconf.registerService.mockResolvedValue({name: 'Renamed (2)'});
});

test('the code is published only when there is one', () => {
  const {discovery} = createFixture();

  discovery.publish(ADVERTISEMENT);
  expect(getPublishedTxt()).toEqual(SERVICE.txt);

  discovery.publish({...ADVERTISEMENT, code: null});
  expect(getPublishedTxt()).toEqual({deviceId: 'd1', name: 'Hall'});
});

test('a long name is shortened to fit a TXT entry', () => {
  createFixture().discovery.publish({...ADVERTISEMENT, name: '🏹'.repeat(80)});

  expect(getPublishedTxt().name).toBe('🏹'.repeat(60));
});

test('a pending publication is withdrawn once, by its final name', async () => {
  const unpublish = createFixture().discovery.publish(ADVERTISEMENT);

  unpublish();
  unpublish();
  await jest.advanceTimersByTimeAsync(0);

  expect(RNZeroconf.unregisterService.mock.calls).toEqual([['Renamed (2)']]);
});

test('a failed publication is tried again on a new network', async () => {
  RNZeroconf.registerService.mockRejectedValueOnce(new Error('No network'));
  const {discovery, changeNetwork} = createFixture();
  discovery.publish(ADVERTISEMENT);

  changeNetwork();
  await jest.advanceTimersByTimeAsync(0);

  expect(RNZeroconf.registerService).toHaveBeenCalledTimes(2);
  expect(RNZeroconf.unregisterService).not.toHaveBeenCalled();
});

test('a refused publication is tried again until it is withdrawn', async () => {
  RNZeroconf.registerService.mockRejectedValue(new Error('Access denied'));
  const unpublish = createFixture().discovery.publish(ADVERTISEMENT);

  await jest.advanceTimersByTimeAsync(3000);
  unpublish();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(RNZeroconf.registerService).toHaveBeenCalledTimes(2);
});

test('foregrounding replaces the publication', async () => {
  const {discovery, enterForeground} = createFixture();
  discovery.publish(ADVERTISEMENT);

  enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(RNZeroconf.registerService).toHaveBeenCalledTimes(2);
  expect(RNZeroconf.unregisterService).toHaveBeenCalledTimes(1);
});

test('a resolved service is listed with its IPv4 addresses', () => {
  const getDisplays = browseServices(SERVICE);

  expect(getDisplays()).toEqual([{...ADVERTISEMENT, hosts: ['192.168.1.23']}]);
});

test('a display that published twice is listed once, as last seen', () => {
  const txt = {deviceId: 'd1', name: 'Hall'};
  const getDisplays = browseServices(SERVICE, {...SERVICE, name: 'New', txt});

  expect(getDisplays()).toMatchObject([{deviceId: 'd1', code: null}]);
});

test('a removed service leaves the list', () => {
  const getDisplays = browseServices(SERVICE);

  DeviceEventEmitter.emit('RNZeroconfRemove', {name: 'Linelight 1'});

  expect(getDisplays()).toEqual([]);
});

test.each([{txt: undefined}, {txt: {}}, {addresses: ['fe80::1']}])(
  'a service with %j is not listed',
  fields => {
    expect(browseServices({...SERVICE, ...fields})()).toEqual([]);
  },
);

test('unsubscribing stops the scan and its events', () => {
  const listener = jest.fn();
  const stopBrowsing = createFixture().discovery.browse(listener);

  stopBrowsing();
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE);

  expect(RNZeroconf.stop).toHaveBeenCalledTimes(1);
  expect(listener.mock.calls).toEqual([[[]]]);
});
