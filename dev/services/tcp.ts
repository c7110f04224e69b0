import {Buffer} from 'buffer';
import type {
  TcpConnection,
  TcpListener,
  TcpServer,
} from '../../src/services/network';
import {
  LOOPBACK_HOST,
  TCP_RELAY_PATH,
  type TcpRelayEvent,
  type TcpRelayRequest,
} from '../relayProtocol';
import type {Device} from './device';
import {createPacketStream} from './wifiLink';

type SendRequest = (request: TcpRelayRequest) => void;
type EventHandler = (event: TcpRelayEvent) => void;

/** Returns the handler of the relay's events for `connectionId`. */
function createConnection(
  {conditions}: Device,
  connectionId: number,
  sendRequest: SendRequest,
  onConnection: (connection: TcpConnection) => void,
): EventHandler {
  const receivePacket = createPacketStream(conditions);
  const sendPacket = createPacketStream(conditions);
  const dataListeners: ((bytes: Uint8Array) => void)[] = [];
  const closeListeners: (() => void)[] = [];
  const writeCallbacks: (() => void)[] = [];
  let isClosed = false;

  function markClosed(): void {
    isClosed = true;
    queueMicrotask(() => closeListeners.splice(0).forEach(notify => notify()));
  }

  const connection: TcpConnection = {
    remoteAddress: LOOPBACK_HOST,
    write(data, onWritten) {
      if (!isClosed) {
        const bytes = Buffer.from(data).toString('latin1');
        writeCallbacks.push(onWritten);
        sendPacket(() => sendRequest({type: 'write', connectionId, bytes}));
      }
    },
    destroy() {
      markClosed();
      sendPacket(() => sendRequest({type: 'destroy', connectionId}));
    },
    onData: listener => dataListeners.push(listener),
    onClose: listener => closeListeners.push(listener),
  };

  function handleEvent(event: TcpRelayEvent): void {
    if (isClosed) {
      return;
    }
    if (event.type === 'open') {
      onConnection(connection);
    } else if (event.type === 'data') {
      const bytes = new Uint8Array(Buffer.from(event.bytes, 'latin1'));
      dataListeners.forEach(listener => listener(bytes));
    } else if (event.type === 'written') {
      writeCallbacks.shift()?.();
    } else {
      markClosed();
    }
  }

  // `written` is reported by the local system, so it is not a packet.
  return event =>
    event.type === 'written'
      ? handleEvent(event)
      : receivePacket(() => handleEvent(event));
}

function registerServer(
  {activity}: Device,
  port: number,
  sendRequest: SendRequest,
): TcpServer {
  const getOtherPorts = () =>
    activity.getState().listeningPorts.filter(other => other !== port);
  let isListening = true;

  activity.update({listeningPorts: [...getOtherPorts(), port]});
  return {
    port,
    async close() {
      if (isListening) {
        isListening = false;
        sendRequest({type: 'stopListening'});
        activity.update({listeningPorts: getOtherPorts()});
      }
    },
  };
}

/** A tab cannot listen, so the preview's server does and relays the bytes. */
export function createTcpListener(device: Device): TcpListener {
  return {
    listen: (port, onConnection) =>
      new Promise((resolve, reject) => {
        const query = new URLSearchParams({
          device: device.name,
          port: String(port),
        });
        const relay = new WebSocket(
          `ws://${location.host}${TCP_RELAY_PATH}?${query}`,
        );
        const handlers = new Map<number, EventHandler>();
        const sendRequest: SendRequest = request => {
          if (relay.readyState === WebSocket.OPEN) {
            relay.send(JSON.stringify(request));
          }
        };

        relay.onclose = () => reject(new Error(`Port ${port} is in use`));
        relay.onmessage = message => {
          const event: TcpRelayEvent = JSON.parse(message.data);
          if (event.type === 'listening') {
            resolve(registerServer(device, event.port, sendRequest));
            return;
          }
          const {connectionId} = event;
          if (event.type === 'open') {
            handlers.set(
              connectionId,
              createConnection(device, connectionId, sendRequest, onConnection),
            );
          }
          handlers.get(connectionId)?.(event);
          if (event.type === 'close') {
            handlers.delete(connectionId);
          }
        };
      }),
  };
}
