import isEqual from 'fast-deep-equal';
import type {DisplayInfo, PairingTarget} from '../../network';
import type {Unsubscribe} from '../../services';
import type {CoreContext} from '../context';
import {deviceRemembered} from '../slices/devices.slice';
import type {KnownDisplay} from '../slices/devices.slice';
import type {NearbyDisplay} from '../slices/system.slice';
import {observeStore} from '../store';
import type {RootState} from '../store';
import {combineSubscriptions} from './subscriptions';

interface LinkControls {
  retryLinks(): void;
  reconnectDisplay(deviceId: string, target: PairingTarget): void;
}

export function toKnownDisplays(
  displays: readonly DisplayInfo[],
): KnownDisplay[] {
  return displays
    .filter(display => !display.isHeadless)
    .map(({deviceId, name, target}) => ({deviceId, name, target}));
}

function selectConnectedDisplays({timer}: RootState): KnownDisplay[] {
  return toKnownDisplays(
    timer.displays.filter(display => display.status === 'connected'),
  );
}

/** Where discovery has found `display` again, if an attempt there is worthwhile. */
function findNewTarget(
  display: DisplayInfo,
  nearby: NearbyDisplay,
): PairingTarget | null {
  const {hosts, port} = nearby;
  const code = nearby.code ?? display.target.code;
  const hasMoved =
    port !== display.target.port ||
    !hosts.some(host => display.target.hosts.includes(host));
  const wasRefused = display.failure && display.failure !== 'unreachable';
  const isWorthwhile =
    code !== display.target.code ||
    (!wasRefused && (hasMoved || display.status === 'lost'));
  return isWorthwhile ? {hosts, port, code} : null;
}

/** Brings links back after an outage, and remembers the displays that link. */
export function startLinkEffects(
  {services, store}: CoreContext,
  {retryLinks, reconnectDisplay}: LinkControls,
): Unsubscribe {
  /** A record can outlive its display, so only a new or changed one counts. */
  const previousRecords = new Map<string, NearbyDisplay>();

  function relinkDisplays() {
    const {timer, system} = store.getState();
    for (const display of timer.displays) {
      const {deviceId} = display;
      const nearby = system.nearbyDisplays.find(
        record => record.deviceId === deviceId,
      );
      if (!nearby || display.status === 'connected') {
        previousRecords.delete(deviceId);
        continue;
      }
      const isNewRecord = !isEqual(nearby, previousRecords.get(deviceId));
      previousRecords.set(deviceId, nearby);
      const target = isNewRecord && findNewTarget(display, nearby);
      if (target) {
        reconnectDisplay(deviceId, target);
      }
    }
  }

  function rememberDisplays(
    displays: KnownDisplay[],
    previous: KnownDisplay[] = [],
  ) {
    const lastSeen = Math.round(services.clock.getNowMs());
    displays
      .filter(display => !previous.some(other => isEqual(other, display)))
      .forEach(display =>
        store.dispatch(deviceRemembered({...display, lastSeen})),
      );
  }

  return combineSubscriptions(
    services.network.subscribeToChange(retryLinks),
    services.appState.subscribe(isForeground => isForeground && retryLinks()),
    observeStore(store, selectConnectedDisplays, rememberDisplays),
    observeStore(
      store,
      ({timer, system}) => [timer.displays, system.nearbyDisplays],
      // Deferred, since a link reports its status in the middle of its own work.
      () => Promise.resolve().then(relinkDisplays),
    ),
  );
}
