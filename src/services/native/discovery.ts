import Zeroconf, {type Service} from 'react-native-zeroconf';
import type {AppState} from '../device';
import type {
  Advertisement,
  DiscoveredDisplay,
  Discovery,
  Network,
} from '../network';
import type {Unsubscribe} from '../subscription';
import {BONJOUR_SERVICE} from './bonjourService';

// A TXT entry holds 255 bytes, and a code point takes up to 4.
const MAX_NAME_CODE_POINTS = 60;
const PUBLISH_RETRY_DELAY_MS = 3000;

interface Dependencies {
  appState: Pick<AppState, 'subscribe'>;
  network: Pick<Network, 'subscribeToChange'>;
}

function createTxtRecord({deviceId, name, code}: Advertisement) {
  return {
    deviceId,
    name: [...name].slice(0, MAX_NAME_CODE_POINTS).join(''),
    ...(code === null ? {} : {code}),
  };
}

/** Later services replace earlier ones that have the same `deviceId`. */
function getDisplays(services: Iterable<Service>): DiscoveredDisplay[] {
  const displays = new Map<string, DiscoveredDisplay>();
  for (const {txt, port, ipv4} of services) {
    const {deviceId, name, code} = txt ?? {};
    if (deviceId && name && ipv4.length > 0) {
      const hosts = ipv4;
      displays.set(deviceId, {deviceId, name, port, hosts, code: code || null});
    }
  }
  return [...displays.values()];
}

function startScan(
  listener: (displays: DiscoveredDisplay[]) => void,
): Unsubscribe {
  const zeroconf = new Zeroconf();
  const services = new Map<string, Service>();
  const notifyListener = () => listener(getDisplays(services.values()));
  zeroconf.on('resolved', service => {
    services.set(service.name, service);
    notifyListener();
  });
  zeroconf.on('remove', serviceName => {
    services.delete(serviceName);
    notifyListener();
  });
  zeroconf.scan(BONJOUR_SERVICE);
  notifyListener();
  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

export function createDiscovery({appState, network}: Dependencies): Discovery {
  const publisher = new Zeroconf();
  let publicationCount = 0;

  function publishService(advertisement: Advertisement) {
    // Peers cache a TXT record by service name, so a reused name could show
    // them an outdated code. They identify a display by `deviceId` instead.
    publicationCount += 1;
    return publisher.publishService({
      ...BONJOUR_SERVICE,
      name: `Linelight ${Date.now().toString(36)}-${publicationCount}`,
      port: advertisement.port,
      txt: createTxtRecord(advertisement),
    });
  }

  function startPublication(advertisement: Advertisement): Unsubscribe {
    let isStopped = false;
    let retryTimerId: ReturnType<typeof setTimeout> | undefined;
    let publication: Promise<{name: string}>;

    // iOS can refuse a publication while its local network prompt is still
    // showing, and raises no event when the user then allows it.
    function attemptPublication() {
      publication = publishService(advertisement);
      publication.catch(() => {
        if (!isStopped) {
          retryTimerId = setTimeout(attemptPublication, PUBLISH_RETRY_DELAY_MS);
        }
      });
    }

    attemptPublication();
    return () => {
      isStopped = true;
      clearTimeout(retryTimerId);
      // The published name differs from the requested one after a conflict.
      publication
        .then(service => publisher.unpublishService(service.name))
        .catch(() => {});
    };
  }

  /** A scan or a publication can end silently on suspension or a new network. */
  function runWithRestarts(startOperation: () => Unsubscribe): Unsubscribe {
    let stopOperation = startOperation();
    const restartOperation = () => {
      stopOperation();
      stopOperation = startOperation();
    };
    const cleanups = [
      appState.subscribe(isForeground => isForeground && restartOperation()),
      network.subscribeToChange(restartOperation),
      () => stopOperation(),
    ];
    return () => cleanups.splice(0).forEach(cleanup => cleanup());
  }

  return {
    publish: advertisement =>
      runWithRestarts(() => startPublication(advertisement)),
    browse: listener => runWithRestarts(() => startScan(listener)),
  };
}
