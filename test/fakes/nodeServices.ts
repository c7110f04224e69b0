import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import {WebSocket} from 'ws';
import type {
  Clock,
  Network,
  RandomSource,
  TcpConnection,
  TcpListener,
} from '../../src/services';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export const nodeClock: Clock = {
  getNowMs: () => performance.timeOrigin + performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export const nodeRandom: RandomSource = {getBytes: randomBytes};

export function adaptSocket(socket: Socket): TcpConnection {
  // Node follows every error with a close event.
  socket.on('error', () => undefined);
  return {
    remoteAddress: socket.remoteAddress ?? '',
    write(bytes, onWritten) {
      socket.write(bytes, error => {
        if (!error) {
          onWritten();
        }
      });
    },
    destroy: () => socket.destroy(),
    onData: listener => socket.on('data', listener),
    onClose: listener => socket.on('close', listener),
  };
}

/** Listens on loopback only. */
export const nodeTcp: TcpListener = {
  async listen(port, onConnection) {
    const server = createServer({noDelay: true}, socket =>
      onConnection(adaptSocket(socket)),
    );
    await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
    return {
      port: (server.address() as AddressInfo).port,
      // The port is released at once. The callback would wait for connections.
      async close() {
        server.close();
      },
    };
  },
};

export const nodeNetwork: Network = {
  getLanAddresses: async () => [{address: LOOPBACK_ADDRESS, prefixLength: 8}],
  subscribeToChange: () => () => undefined,
  bindToWifi: async () => undefined,
  unbindFromWifi: () => undefined,
  openWebSocket: url => new WebSocket(url),
};
