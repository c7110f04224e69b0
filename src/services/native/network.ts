import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {Network} from '../network';
import NativeLinelightAndroid from './specs/NativeLinelightAndroid';
import NativeLinelightDevice from './specs/NativeLinelightDevice';

function getConnectionKey({type, isConnected, details}: NetInfoState): string {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : '';
  return `${type} ${isConnected} ${ipAddress}`;
}

export function createNetwork(): Network {
  // This has to precede every other NetInfo call: by default the library
  // requests a Google URL every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // NetInfo reports no address on a phone that hosts the hotspot.
    getLanAddresses: () => NativeLinelightDevice.getLanAddresses(),
    subscribeToChange(listener) {
      // NetInfo also reports the initial state and each change of Wi-Fi signal
      // strength. Neither is a change of network.
      let previousKey: string | null = null;
      return NetInfo.addEventListener(state => {
        const key = getConnectionKey(state);
        const hasChanged = previousKey !== null && key !== previousKey;
        previousKey = key;
        if (hasChanged) {
          listener();
        }
      });
    },
    bindToWifi: async host => NativeLinelightAndroid?.bindToWifi(host),
    unbindFromWifi: () => NativeLinelightAndroid?.unbindFromWifi(),
    openWebSocket: url => new WebSocket(url),
  };
}
