import {Buffer} from 'buffer';
import type {
  Clock,
  RandomSource,
  TcpConnection,
  TcpListener,
} from '../../services';
import {
  createBoundedConnection,
  type BoundedConnection,
} from './boundedConnection';
import type {ServerChannel} from './channel';
import {readHttpRequest} from './httpRequest';
import {createHttpResponse} from './httpResponse';
import {CONNECT_TIMEOUT_MS, MAX_CONNECTION_COUNT} from './limits';
import {startSocketSession} from './socketSession';

export interface SocketServerOptions {
  tcp: TcpListener;
  clock: Clock;
  random: RandomSource;
  /** The preferred port. Any free port is used if this one is taken. */
  port: number;
  /** The document served at `GET /`. */
  pageHtml: string;
  onChannel(channel: ServerChannel): void;
}

export interface SocketServer {
  readonly port: number;
  /** Closes every channel, and resolves once the port is released. */
  close(): Promise<void>;
  /**
   * Listens again on the same port, since iOS reclaims the listening socket of
   * a suspended app. Connections are untouched. If it rejects, the port stays
   * closed until a later call succeeds.
   */
  relisten(): Promise<void>;
}

const ANY_FREE_PORT = 0;
// Long enough to send the whole page over weak Wi-Fi.
const RESPONSE_TIMEOUT_MS = 10_000;

/** Serves the page, and Socket.IO over WebSocket, on one port. */
export async function startSocketServer({
  tcp,
  clock,
  random,
  port: preferredPort,
  pageHtml,
  onChannel,
}: SocketServerOptions): Promise<SocketServer> {
  const page = Buffer.from(pageHtml);
  const closersByConnection = new Map<BoundedConnection, () => void>();
  let isClosed = false;

  function upgradeConnection(
    connection: BoundedConnection,
    remoteAddress: string,
    bytesAfterHead: Uint8Array,
  ) {
    const session = startSocketSession({
      connection,
      clock,
      random,
      onConnect(channel) {
        connection.clearDeadline();
        onChannel({...channel, remoteAddress});
      },
    });
    closersByConnection.set(connection, session.close);
    connection.setDataListener(session.receiveBytes);
    session.receiveBytes(bytesAfterHead);
  }

  function acceptConnection(tcpConnection: TcpConnection) {
    if (isClosed || closersByConnection.size >= MAX_CONNECTION_COUNT) {
      tcpConnection.destroy();
      return;
    }
    const connection = createBoundedConnection(tcpConnection, clock);
    closersByConnection.set(connection, connection.destroy);
    connection.onClose(() => closersByConnection.delete(connection));
    connection.setDeadline(CONNECT_TIMEOUT_MS);

    readHttpRequest(connection, (request, bytesAfterHead) => {
      const response = createHttpResponse(request, page);
      connection.write(response.bytes);
      if (response.isUpgrade) {
        const {remoteAddress} = tcpConnection;
        upgradeConnection(connection, remoteAddress, bytesAfterHead);
      } else {
        connection.setDeadline(RESPONSE_TIMEOUT_MS);
        connection.end();
      }
    });
  }

  let tcpServer = await tcp
    .listen(preferredPort, acceptConnection)
    .catch(() => tcp.listen(ANY_FREE_PORT, acceptConnection));
  const {port} = tcpServer;

  // Runs one at a time, so that a close during a relisten leaves no port open.
  let lastRebind = Promise.resolve();
  function rebindPort(): Promise<void> {
    const rebind = lastRebind.then(async () => {
      await tcpServer.close();
      if (!isClosed) {
        tcpServer = await tcp.listen(port, acceptConnection);
      }
    });
    lastRebind = rebind.catch(() => undefined);
    return rebind;
  }

  return {
    port,
    close() {
      isClosed = true;
      closersByConnection.forEach(closeConnection => closeConnection());
      return rebindPort();
    },
    relisten: rebindPort,
  };
}
