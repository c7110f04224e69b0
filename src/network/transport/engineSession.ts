import {decodePacket, encodePacket, type Packet} from 'engine.io-parser';
import type {Clock} from '../../services';
import type {BoundedConnection} from './boundedConnection';
import {MAX_MESSAGE_BYTES} from './limits';
import {
  createWebSocketSession,
  type WebSocketSession,
} from './webSocketSession';

interface EngineSessionOptions {
  connection: BoundedConnection;
  clock: Clock;
  sessionId: string;
  onMessage(text: string): void;
  onActivity(): void;
  onClose(): void;
}

// A link counts as interrupted after 2.5 s of silence, and a client may send
// nothing but its answers to these pings.
const PING_INTERVAL_MS = 1000;
// Counted in pings, not by the clock: the time that this app spends suspended
// says nothing about the client.
const MAX_UNANSWERED_PING_COUNT = 5;

/** Runs Engine.IO v4 on a connection that has been upgraded to a WebSocket. */
export function startEngineSession({
  connection,
  clock,
  sessionId,
  onMessage,
  onActivity,
  onClose,
}: EngineSessionOptions): WebSocketSession {
  let unansweredPingCount = 0;
  let cancelHeartbeat = clock.startTimer(PING_INTERVAL_MS, runHeartbeat);

  const webSocket = createWebSocketSession({
    connection,
    clock,
    onMessage: text => handlePacket(decodePacket(text)),
    onClose() {
      cancelHeartbeat();
      onClose();
    },
  });

  function sendPacket(packet: Packet) {
    encodePacket(packet, false, webSocket.send);
  }

  function runHeartbeat() {
    if (unansweredPingCount === MAX_UNANSWERED_PING_COUNT) {
      connection.destroy();
      return;
    }
    unansweredPingCount += 1;
    cancelHeartbeat = clock.startTimer(PING_INTERVAL_MS, runHeartbeat);
    sendPacket({type: 'ping'});
  }

  function handlePacket({type, data}: Packet) {
    const isTextMessage = type === 'message' && typeof data === 'string';
    if (!isTextMessage && type !== 'pong') {
      webSocket.close();
      return;
    }
    unansweredPingCount = 0;
    onActivity();
    if (isTextMessage) {
      onMessage(data);
    }
  }

  sendPacket({
    type: 'open',
    data: JSON.stringify({
      sid: sessionId,
      upgrades: [],
      pingInterval: PING_INTERVAL_MS,
      pingTimeout: PING_INTERVAL_MS * MAX_UNANSWERED_PING_COUNT,
      maxPayload: MAX_MESSAGE_BYTES,
    }),
  });

  return {...webSocket, send: data => sendPacket({type: 'message', data})};
}
