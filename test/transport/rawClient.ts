import type {TcpConnection} from '../../src/services';
import {
  CLOSE_FRAME,
  createServerOutputReader,
  encodeClientFrame,
  encodeUpgradeRequest,
  TEXT_FRAME,
} from '../fakes/webSocketWire';

const SOCKET_TARGET = '/socket.io/?EIO=4&transport=websocket';
export const UPGRADE_REQUEST = encodeUpgradeRequest('127.0.0.1', SOCKET_TARGET);

const ENGINE_PING = '2';
const ENGINE_PONG = '3';

/** A client that sends whatever a test gives it, and records the answer. */
export function createRawClient(connection: TcpConnection) {
  const client = {
    head: '',
    /** Every text message but the heartbeat. */
    messages: [] as string[],
    controlFrames: [] as Array<{firstByte: number; text: string}>,
    pingCount: 0,
    /** If false, it answers neither the heartbeat nor a close frame. */
    isResponsive: true,
    isClosed: false,
    write(data: string | Uint8Array) {
      connection.write(Buffer.from(data), () => undefined);
    },
    send(text: string) {
      client.write(encodeClientFrame(TEXT_FRAME, text));
    },
    destroy: connection.destroy,
  };

  function handleFrame(firstByte: number, text: string) {
    if (firstByte !== TEXT_FRAME) {
      client.controlFrames.push({firstByte, text});
      if (firstByte === CLOSE_FRAME && client.isResponsive) {
        client.write(encodeClientFrame(CLOSE_FRAME, ''));
      }
    } else if (text === ENGINE_PING) {
      client.pingCount += 1;
      if (client.isResponsive) {
        client.send(ENGINE_PONG);
      }
    } else {
      client.messages.push(text);
    }
  }

  connection.onData(
    createServerOutputReader({
      onHead(head) {
        client.head = head;
      },
      onFrame: handleFrame,
    }),
  );
  connection.onClose(() => {
    client.isClosed = true;
  });
  return client;
}

export type RawClient = ReturnType<typeof createRawClient>;
