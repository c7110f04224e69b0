import {AppState} from 'react-native';
import {request} from 'react-native-permissions';
import {permissions} from './permissions';

const mockCheckAccess = jest.fn();
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-zeroconf',
  () =>
    class {
      checkLocalNetworkAccess = mockCheckAccess;
      removeDeviceListeners() {}
    },
);

beforeEach(() => {
  AppState.currentState = 'active';
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('camera result "%s" is "%s"', async (result, expectedStatus) => {
  jest.mocked(request).mockResolvedValue(result);

  expect(await permissions.requestCamera()).toBe(expectedStatus);
  expect(request).toHaveBeenLastCalledWith('ios.permission.CAMERA');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['unknown', 'granted'],
])('local network result "%s" is "%s"', async (result, expectedStatus) => {
  mockCheckAccess.mockResolvedValue(result);

  expect(await permissions.requestLocalNetwork()).toBe(expectedStatus);
});

test('a failed local network probe is "unavailable"', async () => {
  mockCheckAccess.mockRejectedValue(new Error('-65555'));

  expect(await permissions.requestLocalNetwork()).toBe('unavailable');
});

test('a local network prompt that outlasts the probe is awaited', async () => {
  jest.useFakeTimers();
  AppState.currentState = 'inactive';
  mockCheckAccess.mockResolvedValue('denied');
  const status = permissions.requestLocalNetwork();
  await jest.advanceTimersByTimeAsync(0);

  mockCheckAccess.mockResolvedValue('granted');
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(await status).toBe('granted');
});
