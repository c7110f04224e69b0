import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {getDeviceName} from 'react-native-device-info';
import type {DeviceInfo, Haptics, KeepAwake} from '../device';
import type {Volume} from '../sound';
import NativeLinelightDevice from './specs/NativeLinelightDevice';

export const deviceInfo: DeviceInfo = {getName: () => getDeviceName()};

export const haptics: Haptics = {
  play: kind => NativeLinelightDevice.playHaptic(kind),
};

export const keepAwake: KeepAwake = {
  setEnabled: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};

export const volume: Volume = {
  getLevel: () => NativeLinelightDevice.getOutputVolume(),
};
