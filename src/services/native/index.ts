import type {Services} from '..';
import {appState} from './appState';
import {createAudioOutput} from './audio';
import {createBackgroundExecution} from './background';
import {createClock} from './clock';
import {deviceInfo, haptics, keepAwake, volume} from './device';
import {createDiscovery} from './discovery';
import {createNetwork} from './network';
import {permissions} from './permissions';
import {CameraQrScanner} from './QrScanner';
import {random} from './random';
import {createSpeech} from './speech';
import {storage} from './storage';
import {tcp} from './tcp';
import {watch} from './watch';
import {createWifiBinding} from './wifiBinding';

export function createNativeServices(): Services {
  const wifiBinding = createWifiBinding();
  const network = createNetwork(wifiBinding);
  return {
    appState,
    audio: createAudioOutput(),
    background: createBackgroundExecution(),
    clock: createClock(),
    deviceInfo,
    discovery: createDiscovery({appState, network}),
    haptics,
    keepAwake,
    network,
    permissions,
    QrScanner: CameraQrScanner,
    random,
    speech: createSpeech(),
    storage,
    tcp: {
      listen: (port, onConnection) =>
        wifiBinding.runUnbound(() => tcp.listen(port, onConnection)),
    },
    volume,
    watch,
  };
}
