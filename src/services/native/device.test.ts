import {deviceInfo, haptics, keepAwake, volume} from './device';
import NativeLinelightDevice from './specs/NativeLinelightDevice';

let mockIsAwake = false;
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));
jest.mock('react-native-device-info', () => ({
  getDeviceName: async () => 'iPhone',
}));
jest.mock('./specs/NativeLinelightDevice', () => ({
  getOutputVolume: async () => 0.25,
  playHaptic: jest.fn(),
}));

test.each([true, false])('keep-awake can be set to %s', isEnabled => {
  mockIsAwake = !isEnabled;

  keepAwake.setEnabled(isEnabled);

  expect(mockIsAwake).toBe(isEnabled);
});

test('the device name comes from the system', async () => {
  expect(await deviceInfo.getName()).toBe('iPhone');
});

test('the volume comes from the native module', async () => {
  expect(await volume.getLevel()).toBe(0.25);
});

test('a haptic is passed on by kind', () => {
  haptics.play('alert');

  expect(NativeLinelightDevice.playHaptic).toHaveBeenCalledWith('alert');
});
