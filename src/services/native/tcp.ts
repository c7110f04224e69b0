import TcpSocket from 'react-native-tcp-socket';
import type {TcpConnection, TcpListener, TcpServer} from '../network';

type Server = InstanceType<typeof TcpSocket.Server>;
type Socket = InstanceType<typeof TcpSocket.Socket>;

// Android closes a server on a thread pool and reports no completion. Without
// this delay, listening again on the same port can overtake the close.
const PORT_RELEASE_DELAY_MS = 100;

function wrapSocket(socket: Socket): TcpConnection {
  const closeListeners: (() => void)[] = [];
  let isWritable = true;

  // The library releases the native socket on each of these events. A write
  // after that throws on a native thread, where JS cannot catch it.
  for (const eventName of ['end', 'error', 'close'] as const) {
    socket.on(eventName, () => {
      isWritable = false;
      closeListeners.splice(0).forEach(listener => listener());
    });
  }

  return {
    remoteAddress: socket.remoteAddress ?? '',
    write(bytes, onWritten) {
      if (isWritable) {
        socket.write(bytes, undefined, error => {
          if (!error) {
            onWritten();
          }
        });
      }
    },
    destroy() {
      if (isWritable) {
        isWritable = false;
        socket.destroy();
      }
    },
    onData(listener) {
      // Data is a string only after `setEncoding`, which is never called.
      socket.on('data', data => listener(data as Uint8Array));
    },
    onClose(listener) {
      closeListeners.push(listener);
    },
  };
}

function wrapServer(server: Server, port: number): TcpServer {
  return {
    port,
    async close() {
      // A second close throws natively, and the library closes the server
      // itself after an error. Its callback would wait for every connection.
      if (server.listening) {
        server.close();
        await new Promise<void>(resolve =>
          setTimeout(resolve, PORT_RELEASE_DELAY_MS),
        );
      }
    },
  };
}

export const tcp: TcpListener = {
  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer({noDelay: true}, socket =>
        onConnection(wrapSocket(socket)),
      );
      server.on('error', reject);
      server.listen({port, host: '0.0.0.0', reuseAddress: true}, () =>
        resolve(wrapServer(server, server.address()?.port ?? port)),
      );
    }),
};
