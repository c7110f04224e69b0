import isEqual from 'fast-deep-equal';
import {
  deviceIdSchema,
  isValidPort,
  MAX_HOST_COUNT,
  parseTypedCode,
  selectLocalHosts,
} from '../../network';
import type {DiscoveredDisplay, LanAddress, Unsubscribe} from '../../services';
import {nameSchema, parseWithSchema} from '../../timer';
import type {CoreContext} from '../context';
import {systemChanged} from '../slices/system.slice';
import type {NearbyDisplay} from '../slices/system.slice';
import type {RootState} from '../store';
import {
  combineSubscriptions,
  runWhileSelected,
  startPolling,
} from './subscriptions';

/** Starting a hotspot raises no network event. */
const ADDRESS_POLL_INTERVAL_MS = 2000;
const MAX_NEARBY_COUNT = 50;

function parseRecord(
  record: DiscoveredDisplay,
  lanAddresses: readonly LanAddress[],
): NearbyDisplay[] {
  const deviceId = parseWithSchema(deviceIdSchema, record.deviceId);
  const name = parseWithSchema(nameSchema, record.name);
  const hosts = selectLocalHosts(record.hosts, lanAddresses).slice(
    0,
    MAX_HOST_COUNT,
  );
  const code = parseTypedCode(record.code ?? '');
  return deviceId && name && hosts.length > 0 && isValidPort(record.port)
    ? [{deviceId, name, hosts, port: record.port, code}]
    : [];
}

function selectIsBrowsing({timer, system}: RootState): boolean {
  return (
    system.isSearching ||
    timer.displays.some(display => display.status !== 'connected')
  );
}

function selectAdvertisement({timer, identity, system}: RootState) {
  const {server, isPairingVisible} = timer;
  if (server.status !== 'listening') {
    return null;
  }
  const {deviceId, name} = identity;
  const code = isPairingVisible ? server.code : null;
  // The addresses are selected so that a new network gets a new announcement.
  return {
    advertisement: {deviceId, name, port: server.port, code},
    lanAddresses: system.lanAddresses,
  };
}

/** Publishes this device, finds others, and keeps the LAN addresses current. */
export function startDiscoveryEffects({
  services,
  store,
}: CoreContext): Unsubscribe {
  const {discovery, network, clock} = services;

  async function refreshAddresses() {
    const lanAddresses = await network.getLanAddresses();
    if (!isEqual(lanAddresses, store.getState().system.lanAddresses)) {
      store.dispatch(systemChanged({lanAddresses}));
    }
  }

  function browseDisplays(lanAddresses: LanAddress[]): Unsubscribe {
    const ownId = store.getState().identity.deviceId;
    const stopBrowsing = discovery.browse(records => {
      const nearbyDisplays = records
        .slice(0, MAX_NEARBY_COUNT)
        .flatMap(record => parseRecord(record, lanAddresses))
        .filter(display => display.deviceId !== ownId);
      store.dispatch(systemChanged({nearbyDisplays}));
    });
    return combineSubscriptions(stopBrowsing, () =>
      store.dispatch(systemChanged({nearbyDisplays: []})),
    );
  }

  return combineSubscriptions(
    network.subscribeToChange(refreshAddresses),
    runWhileSelected(
      store,
      state => selectIsBrowsing(state) || state.timer.isPairingVisible,
      () => startPolling(clock, ADDRESS_POLL_INTERVAL_MS, refreshAddresses),
    ),
    runWhileSelected(
      store,
      state => selectIsBrowsing(state) && state.system.lanAddresses,
      browseDisplays,
    ),
    runWhileSelected(store, selectAdvertisement, ({advertisement}) =>
      discovery.publish(advertisement),
    ),
  );
}
