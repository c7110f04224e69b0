import {AppState, Linking, Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import Zeroconf from 'react-native-zeroconf';
import type {Permissions} from '../device';
import {BONJOUR_SERVICE} from './bonjourService';

function waitUntilActive(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const permissions: Permissions = {
  async requestCamera() {
    const result = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    return result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE
      ? result
      : 'denied';
  },
  async requestLocalNetwork() {
    const zeroconf = new Zeroconf();
    try {
      // iOS has no API for this permission. The probe answers "unknown" when
      // it times out, as it does without Wi-Fi, so only a denial is certain.
      let result = await zeroconf.checkLocalNetworkAccess(BONJOUR_SERVICE);
      // It also answers "denied" if the prompt is still showing after 5 s.
      if (result === 'denied' && AppState.currentState === 'inactive') {
        await waitUntilActive();
        result = await zeroconf.checkLocalNetworkAccess(BONJOUR_SERVICE);
      }
      return result === 'denied' ? 'denied' : 'granted';
    } catch {
      return 'unavailable';
    } finally {
      zeroconf.removeDeviceListeners();
    }
  },
  openSettings: () => Linking.openSettings(),
};
