import {createServer} from 'node:http';
import {Duplex} from 'node:stream';
import {Server, type Socket} from 'socket.io';
import type {ServerChannel} from '../../src/network/transport/channel';
import type {SocketServerOptions} from '../../src/network/transport/socketServer';
import type {TcpConnection} from '../../src/services';

function createDuplex(connection: TcpConnection): Duplex {
  const duplex = new Duplex({
    allowHalfOpen: false,
    read: () => undefined,
    write: (bytes, _encoding, onDone) => connection.write(bytes, onDone),
    final(onDone) {
      connection.destroy();
      onDone();
    },
    destroy(error, onDone) {
      connection.destroy();
      onDone(error);
    },
  });
  connection.onData(bytes => duplex.push(bytes));
  connection.onClose(() => duplex.destroy());
  return Object.assign(duplex, {remoteAddress: connection.remoteAddress});
}

function adaptSocket(socket: Socket): ServerChannel {
  return {
    remoteAddress: socket.handshake.address,
    emit: (event, payload) => socket.emit(event, payload),
    close: () => socket.disconnect(true),
    onEvent: listener => socket.onAny(listener),
    onActivity: listener => socket.conn.on('packet', listener),
    onClose: listener => socket.on('disconnect', () => listener()),
  };
}

/** The socket.io package, with the options and the API of the in-app server. */
export async function startStockServer({
  tcp,
  port,
  onChannel,
}: SocketServerOptions) {
  const httpServer = createServer();
  const server = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: 1000,
    pingTimeout: 5000,
    maxHttpBufferSize: 16384,
  });
  server.on('connection', socket => onChannel(adaptSocket(socket)));
  const tcpServer = await tcp.listen(port, connection =>
    httpServer.emit('connection', createDuplex(connection)),
  );
  return {
    port: tcpServer.port,
    async close() {
      await tcpServer.close();
      await server.close();
    },
  };
}
