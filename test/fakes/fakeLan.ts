import type {Network, Services, TcpListener} from '../../src/services';
import {createConnectTcp} from './fakeConnect';
import {createFakeDirectory} from './fakeDiscovery';
import {createFakeHost, type FakeHost} from './fakeHost';
import type {FakeProcess} from './fakeProcess';
import {openFakeWebSocket, type ConnectTcp} from './fakeWebSocket';

type LanServices = Pick<Services, 'discovery' | 'network' | 'tcp'>;

const SUBNET = '192.168.1';
const FIRST_HOST_NUMBER = 11;
const FIRST_EPHEMERAL_PORT = 49152;

/**
 * A local network in memory, for Jest's fake timers. It carries bytes, so the
 * real server and the real Socket.IO client run on it. Advance time with
 * `jest.advanceTimersByTimeAsync`.
 */
export function createFakeLan() {
  const hostsByAddress = new Map<string, FakeHost>();
  const directory = createFakeDirectory();
  const connectionAttempts: Array<{from: string; host: string; port: number}> =
    [];
  const openedPorts: Array<{address: string; port: number}> = [];
  let nextEphemeralPort = FIRST_EPHEMERAL_PORT;

  function handleRouteChange() {
    directory.notifyBrowsers();
    hostsByAddress.forEach(({sockets}) =>
      sockets.forEach(({endpoint}) => endpoint.resume()),
    );
  }

  function addHost(): FakeHost {
    const address = `${SUBNET}.${FIRST_HOST_NUMBER + hostsByAddress.size}`;
    const host = createFakeHost(address, handleRouteChange);
    hostsByAddress.set(address, host);
    return host;
  }

  function createTcp(host: FakeHost, process: FakeProcess): TcpListener {
    return {
      async listen(requestedPort, onConnection) {
        const port = requestedPort || nextEphemeralPort++;
        if (host.listenersByPort.has(port)) {
          throw new Error(`Port ${port} of ${host.address} is already in use`);
        }
        const listener = {process, onConnection};
        if (process.isAlive()) {
          host.listenersByPort.set(port, listener);
          openedPorts.push({address: host.address, port});
        }
        return {
          port,
          async close() {
            if (host.listenersByPort.get(port) === listener) {
              host.listenersByPort.delete(port);
            }
          },
        };
      },
    };
  }

  function createNetwork(host: FakeHost, process: FakeProcess): Network {
    const connectTcp = createConnectTcp({host, process}, hostsByAddress);
    const recordAndConnect: ConnectTcp = (address, port, onResult) => {
      if (process.isAlive()) {
        connectionAttempts.push({from: host.address, host: address, port});
      }
      return connectTcp(address, port, onResult);
    };
    return {
      getLanAddresses: async () =>
        host.isWifiOn() ? [{address: host.address, prefixLength: 24}] : [],
      subscribeToChange: listener =>
        process.listen(host.networkChanges, listener),
      bindToWifi: async () => undefined,
      unbindFromWifi: () => undefined,
      openWebSocket: url => openFakeWebSocket(url, recordAndConnect),
    };
  }

  /** Gives one launch of the app its access to the network of `host`. */
  function createServices(host: FakeHost, process: FakeProcess): LanServices {
    process.subscribeToState(state => {
      // iOS reclaims the listening sockets of a suspended app, without an event.
      if (state === 'killed' || state === 'suspended') {
        host.listenersByPort.clear();
      }
      if (state === 'killed') {
        host.sockets.forEach(({endpoint}) => endpoint.destroy());
      }
      handleRouteChange();
    });
    return {
      discovery: directory.createDiscovery(host, process),
      network: createNetwork(host, process),
      tcp: createTcp(host, process),
    };
  }

  return {
    addHost,
    createServices,
    getHostCount: () => hostsByAddress.size,
    discovery: directory.controls,
    /** Every connection that any device attempted, in order. */
    connectionAttempts,
    /** Every port that any device opened, in order, closed ones included. */
    openedPorts,
  };
}

export type FakeLan = ReturnType<typeof createFakeLan>;
