import {on, once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {WebSocket} from 'ws';
import {attachRelay} from './relay';

let httpServer: http.Server;
let httpPort: number;
let webSockets: WebSocket[];

function openRelay(path: string, origin = `http://127.0.0.1:${httpPort}`) {
  const webSocket = new WebSocket(`ws://127.0.0.1:${httpPort}${path}`, {
    origin,
  });
  webSockets.push(webSocket);
  const messages = on(webSocket, 'message');
  return {
    webSocket,
    sendMessage: (message: object) => webSocket.send(JSON.stringify(message)),
    readMessage: async () => JSON.parse((await messages.next()).value[0]),
  };
}

async function openRelayedConnection() {
  const relay = openRelay('/relay/tcp?device=A&port=0');
  const {port} = await relay.readMessage();
  const socket = net.connect(port, '127.0.0.1');
  await relay.readMessage();
  return {relay, socket};
}

beforeEach(async () => {
  webSockets = [];
  httpServer = http.createServer().listen(0, '127.0.0.1');
  attachRelay(httpServer, true);
  await once(httpServer, 'listening');
  httpPort = (httpServer.address() as net.AddressInfo).port;
});

afterEach(async () => {
  webSockets.forEach(webSocket => webSocket.terminate());
  await once(httpServer.close(), 'close');
});

test.each(['/relay/tcp?port=0', '/relay/discovery'])(
  '%s refuses another origin',
  async path => {
    const relay = openRelay(path, 'http://other.test');

    await expect(relay.readMessage()).rejects.toThrow('403');
  },
);

test('binary data passes unchanged in both directions', async () => {
  const {relay, socket} = await openRelayedConnection();

  socket.write(Uint8Array.of(0x00, 0x81, 0xff));
  const {bytes, connectionId} = await relay.readMessage();
  relay.sendMessage({type: 'write', connectionId, bytes});

  const [echo] = await once(socket, 'data');
  expect([...echo]).toEqual([0x00, 0x81, 0xff]);
});

test('closing the device closes its connections', async () => {
  const {relay, socket} = await openRelayedConnection();

  relay.webSocket.close();

  await expect(once(socket.resume(), 'close')).resolves.toEqual([false]);
});

test('a port that is in use closes the relay', async () => {
  const relay = openRelay(`/relay/tcp?device=A&port=${httpPort}`);

  await once(relay.webSocket, 'close');

  expect(relay.webSocket.readyState).toBe(WebSocket.CLOSED);
});

test('the records of a device disappear when it closes', async () => {
  const publisher = openRelay('/relay/discovery');
  await once(publisher.webSocket, 'open');
  publisher.sendMessage([{name: 'Left'}]);
  await publisher.readMessage();
  const browser = openRelay('/relay/discovery');
  await once(browser.webSocket, 'open');
  browser.sendMessage([]);
  expect(await browser.readMessage()).toEqual([{name: 'Left'}]);

  publisher.webSocket.close();

  expect(await browser.readMessage()).toEqual([]);
});
