// socket.io-client re-exports the transports, but not in its CommonJS build.
import {WebSocket as WebSocketTransport} from 'engine.io-client';
import {io} from 'socket.io-client';
import type {Network, WebSocketConnection} from '../../services';
import type {Channel} from './channel';
import {createChannelEvents} from './channelEvents';
import {CONNECT_TIMEOUT_MS} from './limits';
import {encodeEventPacket} from './socketPackets';

export interface ChannelOptions {
  /** `http://HOST:PORT` */
  url: string;
  network: Pick<Network, 'openWebSocket'>;
  /** Called once the server has accepted the connection and `emit` works. */
  onOpen(): void;
}

/** Connects once. A connection that fails is reported through `onClose`. */
export function openChannel({url, network, onOpen}: ChannelOptions): Channel {
  const events = createChannelEvents();
  let webSocket: WebSocketConnection | undefined;
  let hasOpened = false;

  class NetworkTransport extends WebSocketTransport {
    override createSocket(uri: string) {
      webSocket = network.openWebSocket(uri);
      return webSocket;
    }

    // The client throws on a malformed handshake, which would crash the app.
    protected override onData(data: unknown) {
      try {
        super.onData(data);
      } catch (error) {
        this.onError('malformed Engine.IO packet', error);
      }
    }
  }

  const socket = io(url, {
    transports: [NetworkTransport],
    upgrade: false,
    forceNew: true,
    reconnection: false,
    timeout: CONNECT_TIMEOUT_MS,
  });
  const {engine} = socket.io;

  function close() {
    events.reportClose();
    socket.off();
    socket.disconnect();
    if (!hasOpened) {
      // The client leaves a WebSocket open while its handshake is pending.
      webSocket?.close();
    }
  }

  engine.on('packet', events.reportActivity);
  socket.onAny(events.reportEvent);
  socket.once('connect', () => {
    hasOpened = true;
    onOpen();
  });
  socket.on('connect_error', close);
  socket.on('disconnect', close);

  return {
    ...events.subscriptions,
    emit(event, payload) {
      // Not socket.emit(): it checks the heartbeat against the system time, and
      // after a change of that time it buffers the event and disconnects.
      if (socket.connected) {
        engine.send(encodeEventPacket(event, payload));
      }
    },
    close,
  };
}
