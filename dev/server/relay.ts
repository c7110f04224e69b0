import type {EventEmitter} from 'node:events';
import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import {WebSocketServer, type WebSocket} from 'ws';
import {DISCOVERY_PATH, LOOPBACK_HOST, TCP_RELAY_PATH} from '../relayProtocol';
import {createDiscoveryRelay} from './discoveryRelay';
import {createTcpRelay} from './tcpRelay';

type RelayHandler = (webSocket: WebSocket, query: URLSearchParams) => void;

/** Any website can open a WebSocket to loopback; only Origin identifies it. */
function isOwnOrigin({headers, socket}: IncomingMessage): boolean {
  return [LOOPBACK_HOST, 'localhost'].some(
    host => headers.origin === `http://${host}:${socket.localPort}`,
  );
}

export function attachRelay(
  httpServer: EventEmitter,
  isFixedPortAllowed: boolean,
): void {
  const webSocketServer = new WebSocketServer({noServer: true});
  const handlersByPath = new Map<string, RelayHandler>([
    [TCP_RELAY_PATH, createTcpRelay(isFixedPortAllowed)],
    [DISCOVERY_PATH, createDiscoveryRelay()],
  ]);

  httpServer.on(
    'upgrade',
    (request: IncomingMessage, socket: Duplex, head: Buffer) => {
      const [pathname = '', query] = (request.url ?? '').split('?');
      const handleRelay = handlersByPath.get(pathname);
      if (!handleRelay) {
        // Vite's own listener handles its hot-reload socket.
        return;
      }
      if (!isOwnOrigin(request)) {
        socket.on('error', () => socket.destroy());
        socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
        return;
      }
      webSocketServer.handleUpgrade(request, socket, head, webSocket => {
        webSocket.on('error', () => webSocket.terminate());
        handleRelay(webSocket, new URLSearchParams(query));
      });
    },
  );
}
