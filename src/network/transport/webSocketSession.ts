import {Buffer} from 'buffer';
import type {Clock} from '../../services';
import type {BoundedConnection} from './boundedConnection';
import {MAX_MESSAGE_BYTES, MAX_MESSAGES_PER_SECOND} from './limits';
import {decodeFrame, encodeFrame, Opcode, type Frame} from './webSocketFrames';

export interface WebSocketSession {
  receiveBytes(bytes: Uint8Array): void;
  send(text: string): void;
  close(): void;
}

interface WebSocketSessionOptions {
  connection: BoundedConnection;
  clock: Clock;
  onMessage(text: string): void;
  /** Called once, when no further message can be sent or received. */
  onClose(): void;
}

const CLOSE_TIMEOUT_MS = 1000;
const NORMAL_CLOSURE_STATUS = Uint8Array.of(0x03, 0xe8);

/** The server's side of a WebSocket that carries text messages only. */
export function createWebSocketSession({
  connection,
  clock,
  onMessage,
  onClose,
}: WebSocketSessionOptions): WebSocketSession {
  let state: 'open' | 'closing' | 'closed' = 'open';
  let undecodedBytes = Buffer.alloc(0);
  let partialMessage: Uint8Array | null = null;
  const recentFrameTimesMs: number[] = [];

  function setState(nextState: 'closing' | 'closed') {
    const wasOpen = state === 'open';
    state = nextState;
    if (wasOpen) {
      onClose();
    }
  }

  // The TCP connection stays open until the client answers: closing it with
  // input unread sends a reset, which can discard the last messages sent.
  function close() {
    if (state === 'open') {
      setState('closing');
      connection.setDeadline(CLOSE_TIMEOUT_MS);
      connection.write(encodeFrame(Opcode.close, NORMAL_CLOSURE_STATUS));
    }
  }

  // Every frame counts, so that pings and empty fragments cannot flood either.
  function admitFrame(): boolean {
    const nowMs = clock.getNowMs();
    recentFrameTimesMs.push(nowMs);
    if (recentFrameTimesMs.length <= MAX_MESSAGES_PER_SECOND) {
      return true;
    }
    return nowMs - (recentFrameTimesMs.shift() ?? nowMs) >= 1000;
  }

  function handleDataFrame({opcode, isFinal, payload}: Frame) {
    if (opcode !== (partialMessage ? Opcode.continuation : Opcode.text)) {
      connection.destroy();
      return;
    }
    const message = Buffer.concat([partialMessage ?? Buffer.alloc(0), payload]);
    partialMessage = isFinal ? null : message;
    if (isFinal && state === 'open') {
      onMessage(message.toString('utf8'));
    }
  }

  function handleFrame(frame: Frame) {
    switch (frame.opcode) {
      case Opcode.close:
        close();
        setState('closed');
        connection.end();
        break;
      case Opcode.ping:
        connection.write(encodeFrame(Opcode.pong, frame.payload));
        break;
      case Opcode.pong:
        break;
      default:
        handleDataFrame(frame);
    }
  }

  function receiveBytes(bytes: Uint8Array) {
    const input = Buffer.concat([undecodedBytes, bytes]);
    let offset = 0;
    while (state !== 'closed') {
      const maxPayloadBytes = MAX_MESSAGE_BYTES - (partialMessage?.length ?? 0);
      const frame = decodeFrame(input, offset, maxPayloadBytes);
      if (frame === 'incomplete') {
        undecodedBytes = Buffer.from(input.subarray(offset));
        return;
      }
      if (frame === 'invalid' || !admitFrame()) {
        connection.destroy();
        return;
      }
      offset += frame.byteCount;
      handleFrame(frame);
    }
  }

  connection.onClose(() => setState('closed'));

  return {
    receiveBytes,
    send(text) {
      if (state === 'open') {
        connection.write(encodeFrame(Opcode.text, Buffer.from(text)));
      }
    },
    close,
  };
}
