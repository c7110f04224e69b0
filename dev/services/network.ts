import type {Network, WebSocketConnection} from '../../src/services/network';
import {LOOPBACK_HOST} from '../relayProtocol';
import type {Device} from './device';
import {createPacketStream} from './wifiLink';

interface SimulatedWebSocket extends WebSocketConnection {
  onopen?(event: Event): void;
  onmessage?(event: MessageEvent): void;
  onerror?(event: Event): void;
  onclose?(event: CloseEvent): void;
}

/** A real WebSocket whose traffic passes through the simulated Wi-Fi. */
function openSimulatedWebSocket(
  {conditions}: Device,
  url: string,
): SimulatedWebSocket {
  const receivePacket = createPacketStream(conditions);
  const sendPacket = createPacketStream(conditions);
  let socket: WebSocket | undefined;
  let isClosed = false;

  const connection: SimulatedWebSocket = {
    send: data =>
      sendPacket(() => {
        if (socket?.readyState === WebSocket.OPEN) {
          socket.send(data);
        }
      }),
    close() {
      isClosed = true;
      sendPacket(() => socket?.close());
    },
  };

  function receiveWhileOpen(deliver: () => void): void {
    receivePacket(() => isClosed || deliver());
  }

  sendPacket(() => {
    // The simulated network has one host. Any other address never answers.
    if (isClosed || new URL(url).hostname !== LOOPBACK_HOST) {
      return;
    }
    socket = new WebSocket(url);
    socket.onopen = event => receiveWhileOpen(() => connection.onopen?.(event));
    socket.onmessage = event =>
      receiveWhileOpen(() => connection.onmessage?.(event));
    socket.onerror = event =>
      receiveWhileOpen(() => connection.onerror?.(event));
    socket.onclose = event => receivePacket(() => connection.onclose?.(event));
  });
  return connection;
}

export function createNetwork(device: Device): Network {
  const {activity, conditions} = device;
  return {
    getLanAddresses: async () =>
      conditions.getState().wifi === 'off'
        ? []
        : [{address: LOOPBACK_HOST, prefixLength: 8}],
    subscribeToChange: listener =>
      conditions.subscribe((state, previous) => {
        if ((state.wifi === 'off') !== (previous.wifi === 'off')) {
          listener();
        }
      }),
    // A browser has one route to loopback, so there is nothing to bind.
    bindToWifi: async () => {},
    unbindFromWifi: () => {},
    openWebSocket(url) {
      const {connectionUrls} = activity.getState();
      activity.update({connectionUrls: [...connectionUrls, url]});
      return openSimulatedWebSocket(device, url);
    },
  };
}
