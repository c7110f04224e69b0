import {DeviceEventEmitter, NativeModules} from 'react-native';
import type {TcpConnection} from '../network';
import {tcp} from './tcp';

// The library's own JS runs, over a stand-in for its native module.
jest.mock('react-native-tcp-socket', () => {
  const methodNames =
    'listen close write end destroy setNoDelay addListener removeListeners';
  require('react-native').NativeModules.TcpSockets = Object.fromEntries(
    methodNames.split(' ').map(name => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-tcp-socket');
});

const {TcpSockets} = NativeModules;
const BYTES = Uint8Array.of(1, 2, 3);
let socketId = 0;

function emitServerEvent(eventName: string, body: object) {
  const id = TcpSockets.listen.mock.lastCall[0];
  DeviceEventEmitter.emit(eventName, {id, ...body});
}

function emitSocketEvent(eventName: string, body: object = {}) {
  DeviceEventEmitter.emit(eventName, {id: socketId, ...body});
}

function startServer(onConnection: (connection: TcpConnection) => void) {
  const server = tcp.listen(0, onConnection);
  emitServerEvent('listening', {
    connection: {localAddress: '0.0.0.0', localPort: 51234},
  });
  return server;
}

async function acceptConnection(): Promise<TcpConnection> {
  const onConnection = jest.fn();
  await startServer(onConnection);
  socketId -= 1;
  emitServerEvent('connection', {
    info: {id: socketId, connection: {remoteAddress: '192.168.1.9'}},
  });
  return onConnection.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('port 0 resolves with the port that the system chose', async () => {
  expect((await startServer(jest.fn())).port).toBe(51234);
});

test('a port in use rejects', async () => {
  const server = tcp.listen(8420, jest.fn());

  emitServerEvent('error', {error: 'Address already in use'});

  await expect(server).rejects.toThrow('Address already in use');
});

test('a second close does not reach the native module', async () => {
  const server = await startServer(jest.fn());

  await Promise.all([server.close(), server.close()]);

  expect(TcpSockets.close).toHaveBeenCalledTimes(1);
});

test('a server that failed is not closed a second time', async () => {
  const server = await startServer(jest.fn());
  emitServerEvent('error', {error: 'Socket closed'});

  await server.close();

  expect(TcpSockets.close).toHaveBeenCalledTimes(1);
});

test('a connection has its address and no Nagle delay', async () => {
  const connection = await acceptConnection();

  expect(connection.remoteAddress).toBe('192.168.1.9');
  expect(TcpSockets.setNoDelay).toHaveBeenCalledWith(socketId, true);
});

test('received data arrives as bytes', async () => {
  const listener = jest.fn();
  (await acceptConnection()).onData(listener);

  emitSocketEvent('data', {data: 'AQID'});

  expect([...listener.mock.lastCall[0]]).toEqual([1, 2, 3]);
});

test('onWritten waits for the native write', async () => {
  const onWritten = jest.fn();
  (await acceptConnection()).write(BYTES, onWritten);
  expect(TcpSockets.write).toHaveBeenCalledWith(socketId, 'AQID', 0);
  expect(onWritten).not.toHaveBeenCalled();

  emitSocketEvent('written', {msgId: 0});

  expect(onWritten).toHaveBeenCalledTimes(1);
});

test('a failed write does not call onWritten', async () => {
  const onWritten = jest.fn();
  (await acceptConnection()).write(BYTES, onWritten);

  emitSocketEvent('written', {msgId: 0, err: 'Broken pipe'});

  expect(onWritten).not.toHaveBeenCalled();
});

test.each(['end', 'error', 'close'])(
  'a write after "%s" does not reach the native module',
  async eventName => {
    const connection = await acceptConnection();
    emitSocketEvent(eventName);

    connection.write(BYTES, jest.fn());

    expect(TcpSockets.write).not.toHaveBeenCalled();
  },
);

test('a write after destroy has no effect', async () => {
  const connection = await acceptConnection();
  connection.destroy();

  connection.write(BYTES, jest.fn());

  expect(TcpSockets.destroy).toHaveBeenCalledWith(socketId);
  expect(TcpSockets.write).not.toHaveBeenCalled();
});

test('an error and then a close call onClose once', async () => {
  const listener = jest.fn();
  (await acceptConnection()).onClose(listener);

  emitSocketEvent('error', {error: 'Connection reset'});
  emitSocketEvent('close');

  expect(listener).toHaveBeenCalledTimes(1);
});
