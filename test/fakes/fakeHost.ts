import type {TcpConnection} from '../../src/services';
import {createEmitter} from './emitter';
import type {FakeProcess} from './fakeProcess';
import type {FakeTcpEndpoint} from './fakeTcp';

export interface Listener {
  process: FakeProcess;
  onConnection(connection: TcpConnection): void;
}

interface WifiOptions {
  /** If false, the device raises no network-change event. Defaults to true. */
  isAnnounced?: boolean;
}

interface Socket {
  endpoint: FakeTcpEndpoint;
  isLoopback: boolean;
  /** Closes both ends. */
  reset(): void;
}

/** One device's network stack, which outlives a restart of the app. */
export function createFakeHost(address: string, onRouteChange: () => void) {
  const networkChanges = createEmitter();
  const sockets = new Set<Socket>();
  const listenersByPort = new Map<number, Listener>();
  let getDelayMs = () => 0;
  let isWifiOn = true;
  let isDroppingPackets = false;
  let isRefusing = false;

  function setWifi(isOn: boolean, {isAnnounced = true}: WifiOptions) {
    isWifiOn = isOn;
    onRouteChange();
    if (isAnnounced) {
      networkChanges.emit();
    }
  }

  const controls = {
    /** Delays traffic to and from this device. Bytes stay in order. */
    setDelay(delayMs: number | (() => number)) {
      getDelayMs = typeof delayMs === 'number' ? () => delayMs : delayMs;
    },
    /** Removes the address and closes the device's connections at both ends. */
    turnOff(options: WifiOptions = {}) {
      sockets.forEach(socket => socket.isLoopback || socket.reset());
      setWifi(false, options);
    },
    turnOn: (options: WifiOptions = {}) => setWifi(true, options),
    /** Holds all traffic, without a close or an event, and delivers it late. */
    setDroppingPackets(isDropping: boolean) {
      isDroppingPackets = isDropping;
      onRouteChange();
    },
    /** Refuses new incoming connections, as a firewall does. */
    setRefusing(isRefusingConnections: boolean) {
      isRefusing = isRefusingConnections;
    },
    raiseChangeEvent: () => networkChanges.emit(),
    getConnectionCount: () => sockets.size,
    getOpenPorts: () => [...listenersByPort.keys()],
  };

  return {
    address,
    controls,
    networkChanges,
    sockets,
    listenersByPort,
    getDelayMs: () => getDelayMs(),
    isWifiOn: () => isWifiOn,
    isReachable: () => isWifiOn && !isDroppingPackets,
    isRefusing: () => isRefusing,
  };
}

export type FakeHost = ReturnType<typeof createFakeHost>;
