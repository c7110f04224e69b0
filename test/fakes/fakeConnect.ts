import type {TcpConnection} from '../../src/services';
import type {FakeHost, Listener} from './fakeHost';
import type {FakeProcess} from './fakeProcess';
import {createTcpPair, type FakeTcpEndpoint, type Route} from './fakeTcp';
import type {ConnectTcp} from './fakeWebSocket';

interface Peer {
  host: FakeHost;
  process: FakeProcess;
}

const LOOPBACK_ADDRESS = '127.0.0.1';
const BASE_DELAY_MS = 1;
// An unanswered SYN is sent again after 1, 2, 4, … seconds.
const FIRST_SYN_RETRY_MS = 1000;
const LAST_SYN_RETRY_MS = 32_000;

function isRouteOpen(source: FakeHost, target: FakeHost): boolean {
  return source === target || (source.isReachable() && target.isReachable());
}

function getRouteDelayMs(source: FakeHost, target: FakeHost): number {
  const addedMs =
    source === target ? 0 : source.getDelayMs() + target.getDelayMs();
  return Math.max(BASE_DELAY_MS, addedMs);
}

function createRoute(source: Peer, target: Peer): Route {
  return {
    sourceAddress: source.host.address,
    getDelayMs: () => getRouteDelayMs(source.host, target.host),
    isPassing: () =>
      isRouteOpen(source.host, target.host) &&
      target.process.getState() !== 'suspended',
  };
}

function establishConnection(
  source: Peer,
  targetHost: FakeHost,
  listener: Listener,
): TcpConnection {
  const target = {host: targetHost, process: listener.process};
  const {client, server} = createTcpPair(
    createRoute(source, target),
    createRoute(target, source),
  );

  function registerSocket(host: FakeHost, endpoint: FakeTcpEndpoint) {
    const socket = {
      endpoint,
      isLoopback: source.host === targetHost,
      reset() {
        client.destroy();
        server.destroy();
      },
    };
    host.sockets.add(socket);
    endpoint.onClose(() => host.sockets.delete(socket));
  }

  registerSocket(source.host, client);
  registerSocket(targetHost, server);
  listener.onConnection(server);
  return client;
}

/** Returns the function with which `source` opens TCP connections. */
export function createConnectTcp(
  source: Peer,
  hostsByAddress: ReadonlyMap<string, FakeHost>,
): ConnectTcp {
  return (address, port, onResult) => {
    const target =
      address === LOOPBACK_ADDRESS ? source.host : hostsByAddress.get(address);
    const roundTripMs = target ? 2 * getRouteDelayMs(source.host, target) : 0;
    let timer = setTimeout(sendSyn, roundTripMs, FIRST_SYN_RETRY_MS);

    function sendSyn(retryMs: number) {
      if (!source.process.isAlive()) {
        return;
      }
      if (target && isRouteOpen(source.host, target)) {
        const listener = target.listenersByPort.get(port);
        const isAccepted = listener && !target.isRefusing();
        onResult(
          isAccepted ? establishConnection(source, target, listener) : null,
        );
      } else if (source.host.isWifiOn() && retryMs <= LAST_SYN_RETRY_MS) {
        timer = setTimeout(sendSyn, retryMs, retryMs * 2);
      } else {
        onResult(null);
      }
    }

    return () => clearTimeout(timer);
  };
}
