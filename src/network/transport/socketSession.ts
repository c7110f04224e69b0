import {Buffer} from 'buffer';
import {PacketType, type Packet} from 'socket.io-parser';
import type {Clock, RandomSource} from '../../services';
import type {BoundedConnection} from './boundedConnection';
import type {Channel} from './channel';
import {createChannelEvents} from './channelEvents';
import {startEngineSession} from './engineSession';
import {
  decodeSocketPacket,
  DEFAULT_NAMESPACE,
  encodeEventPacket,
  encodeSocketPacket,
} from './socketPackets';

interface SocketSession {
  receiveBytes(bytes: Uint8Array): void;
  close(): void;
}

interface SocketSessionOptions {
  connection: BoundedConnection;
  clock: Clock;
  random: RandomSource;
  /** Called once the client has joined the default namespace. */
  onConnect(channel: Channel): void;
}

const SESSION_ID_BYTES = 10;

function createSessionId(random: RandomSource): string {
  return Buffer.from(random.getBytes(SESSION_ID_BYTES)).toString('hex');
}

/** Runs Socket.IO v5, without acknowledgements or binary attachments. */
export function startSocketSession({
  connection,
  clock,
  random,
  onConnect,
}: SocketSessionOptions): SocketSession {
  const events = createChannelEvents();
  let isConnected = false;

  const engine = startEngineSession({
    connection,
    clock,
    sessionId: createSessionId(random),
    onMessage: handleMessage,
    onActivity: events.reportActivity,
    onClose: events.reportClose,
  });

  function sendPacket(packet: Packet) {
    engine.send(encodeSocketPacket(packet));
  }

  function close() {
    if (isConnected) {
      // This packet tells a stock client not to reconnect by itself.
      sendPacket({type: PacketType.DISCONNECT, nsp: DEFAULT_NAMESPACE});
    }
    engine.close();
  }

  function connectNamespace() {
    isConnected = true;
    sendPacket({
      type: PacketType.CONNECT,
      nsp: DEFAULT_NAMESPACE,
      data: {sid: createSessionId(random)},
    });
    onConnect({
      ...events.subscriptions,
      emit: (event, payload) => engine.send(encodeEventPacket(event, payload)),
      close,
    });
  }

  function handleMessage(text: string) {
    const packet = decodeSocketPacket(text);
    const isDefaultNamespace = packet?.nsp === DEFAULT_NAMESPACE;
    if (packet?.type === PacketType.CONNECT && !isDefaultNamespace) {
      sendPacket({
        type: PacketType.CONNECT_ERROR,
        nsp: packet.nsp,
        data: {message: 'Invalid namespace'},
      });
    } else if (packet?.type === PacketType.CONNECT && !isConnected) {
      connectNamespace();
    } else if (
      packet?.type === PacketType.EVENT &&
      isDefaultNamespace &&
      isConnected
    ) {
      events.reportEvent(packet.data[0], packet.data[1]);
    } else {
      engine.close();
    }
  }

  return {receiveBytes: engine.receiveBytes, close};
}
