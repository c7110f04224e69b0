import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {LanAddress, Network} from '../network';
import NativeLinelightDevice from './specs/NativeLinelightDevice';
import type {WifiBinding} from './wifiBinding';

function getConnectionKey({type, isConnected, details}: NetInfoState): string {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : '';
  return `${type} ${isConnected} ${ipAddress}`;
}

export function createNetwork(wifiBinding: WifiBinding): Network {
  // This has to precede every other NetInfo call: by default the library
  // requests a Google URL every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let lanAddresses: LanAddress[] = [];

  return {
    // NetInfo reports no address on a phone that hosts the hotspot.
    async getLanAddresses() {
      // The query fails on Android if an interface disappears during it.
      lanAddresses = await NativeLinelightDevice.getLanAddresses().catch(
        () => lanAddresses,
      );
      return lanAddresses;
    },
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
    bindToWifi: wifiBinding.setPeerHost,
    unbindFromWifi: () => {
      void wifiBinding.setPeerHost(null);
    },
    openWebSocket: url => new WebSocket(url),
  };
}
