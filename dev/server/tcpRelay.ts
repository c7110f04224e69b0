import net from 'node:net';
import type {WebSocket} from 'ws';
import {
  LOOPBACK_HOST,
  type TcpRelayEvent,
  type TcpRelayRequest,
} from '../relayProtocol';

/** Resolves with the bound port, and rejects if `port` is in use. */
function bindPort(server: net.Server, port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    server.once('error', reject);
    server.listen(port, LOOPBACK_HOST, () =>
      resolve((server.address() as net.AddressInfo).port),
    );
  });
}

function sendEvent(webSocket: WebSocket, event: TcpRelayEvent): void {
  webSocket.send(JSON.stringify(event));
}

function createRelayedServer(webSocket: WebSocket): net.Server {
  const sockets = new Map<number, net.Socket>();
  let nextConnectionId = 1;
  let isStopped = false;

  function closeIfUnused(): void {
    if (isStopped && sockets.size === 0) {
      webSocket.close();
    }
  }

  const server = net.createServer({noDelay: true}, socket => {
    const connectionId = nextConnectionId++;
    sockets.set(connectionId, socket);
    sendEvent(webSocket, {type: 'open', connectionId});
    socket.on('data', chunk => {
      const bytes = chunk.toString('latin1');
      sendEvent(webSocket, {type: 'data', connectionId, bytes});
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(connectionId);
      sendEvent(webSocket, {type: 'close', connectionId});
      closeIfUnused();
    });
  });

  webSocket.on('message', message => {
    const request: TcpRelayRequest = JSON.parse(String(message));
    if (request.type === 'stopListening') {
      isStopped = true;
      server.close();
      closeIfUnused();
      return;
    }
    const {connectionId} = request;
    const socket = sockets.get(connectionId);
    if (request.type === 'destroy') {
      socket?.destroy();
    } else {
      socket?.write(request.bytes, 'latin1', () =>
        sendEvent(webSocket, {type: 'written', connectionId}),
      );
    }
  });
  webSocket.on('close', () => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return server;
}

/**
 * Listens on a loopback port for each WebSocket, and relays its connections.
 * Without `isFixedPortAllowed` every request gets an ephemeral port, so that
 * previews running in parallel never reach each other's devices.
 */
export function createTcpRelay(isFixedPortAllowed: boolean) {
  // A phone has the same port after a restart, so an ephemeral port is reused.
  const ephemeralPorts = new Map<string, number>();

  async function bindEphemeralPort(server: net.Server, deviceName: string) {
    const port = await bindPort(
      server,
      ephemeralPorts.get(deviceName) ?? 0,
    ).catch(() => bindPort(server, 0));
    ephemeralPorts.set(deviceName, port);
    return port;
  }

  return async (webSocket: WebSocket, query: URLSearchParams) => {
    const server = createRelayedServer(webSocket);
    const requestedPort = Number(query.get('port'));
    try {
      const port =
        isFixedPortAllowed && requestedPort !== 0
          ? await bindPort(server, requestedPort)
          : await bindEphemeralPort(server, query.get('device') ?? '');
      sendEvent(webSocket, {type: 'listening', port});
    } catch {
      // The device reports a close before `listening` as a failed bind.
      webSocket.close();
    }
  };
}
