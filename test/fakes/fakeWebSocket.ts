import type {
  TcpConnection,
  Unsubscribe,
  WebSocketConnection,
} from '../../src/services';
import {
  CLOSE_FRAME,
  createServerOutputReader,
  encodeClientFrame,
  encodeUpgradeRequest,
  TEXT_FRAME,
} from './webSocketWire';

/** Calls `onResult` later, with null on failure, unless it is cancelled. */
export type ConnectTcp = (
  host: string,
  port: number,
  onResult: (connection: TcpConnection | null) => void,
) => Unsubscribe;

interface FakeWebSocket extends WebSocketConnection {
  onopen?(): void;
  onmessage?(event: {data: string}): void;
  onerror?(event: object): void;
  onclose?(event: object): void;
}

// A platform WebSocket waits for the server's answer to its close frame.
const CLOSE_TIMEOUT_MS = 5000;

/** A WebSocket client that exchanges real frames over a fake connection. */
export function openFakeWebSocket(
  url: string,
  connectTcp: ConnectTcp,
): WebSocketConnection {
  const {host, hostname, port, pathname, search} = new URL(url);
  let state: 'connecting' | 'open' | 'closing' | 'closed' = 'connecting';
  let connection: TcpConnection | null = null;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function write(bytes: Uint8Array) {
    connection?.write(bytes, () => undefined);
  }

  function finishClose() {
    if (state === 'closed') {
      return;
    }
    const hasFailed = state !== 'closing';
    state = 'closed';
    cancelConnect();
    clearTimeout(closeTimer);
    connection?.destroy();
    setTimeout(() => {
      if (hasFailed) {
        webSocket.onerror?.({});
      }
      webSocket.onclose?.({});
    }, 0);
  }

  const readOutput = createServerOutputReader({
    onHead(head) {
      if (head.startsWith('HTTP/1.1 101')) {
        state = 'open';
        webSocket.onopen?.();
      } else {
        finishClose();
      }
    },
    onFrame(firstByte, text) {
      if (firstByte === CLOSE_FRAME) {
        webSocket.close();
      } else if (firstByte === TEXT_FRAME && state === 'open') {
        webSocket.onmessage?.({data: text});
      }
    },
  });

  const cancelConnect = connectTcp(hostname, Number(port || 80), result => {
    connection = result;
    if (!connection) {
      finishClose();
      return;
    }
    connection.onData(readOutput);
    connection.onClose(finishClose);
    write(encodeUpgradeRequest(host, pathname + search));
  });

  const webSocket: FakeWebSocket = {
    send(data) {
      if (state === 'connecting') {
        throw new Error('INVALID_STATE_ERR: the WebSocket is still connecting');
      }
      if (state === 'open') {
        write(encodeClientFrame(TEXT_FRAME, data));
      }
    },
    close() {
      if (state === 'connecting') {
        finishClose();
      } else if (state === 'open') {
        state = 'closing';
        write(encodeClientFrame(CLOSE_FRAME, ''));
        closeTimer = setTimeout(finishClose, CLOSE_TIMEOUT_MS);
      }
    },
  };
  return webSocket;
}
