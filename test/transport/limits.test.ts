import {encodeClientFrame} from '../fakes/webSocketWire';
import {checkEcho, startEchoServer, waitForDelivery} from './memoryServer';
import {UPGRADE_REQUEST} from './rawClient';

const advanceTime = jest.advanceTimersByTimeAsync;

let echoServer: Awaited<ReturnType<typeof startEchoServer>>;
let otherClient: Awaited<ReturnType<typeof echoServer.connectChannel>>;

beforeEach(async () => {
  echoServer = await startEchoServer();
  otherClient = await echoServer.connectChannel();
});

async function expectOnlyClosed(client: {isClosed: boolean}) {
  await waitForDelivery();
  expect(client.isClosed).toBe(true);
  expect(await checkEcho(otherClient)).toBe(true);
}

function createHead(byteCount: number): string {
  return 'GET / HTTP/1.1\r\nX: '.padEnd(byteCount - 4, 'x') + '\r\n\r\n';
}

function createEvent(byteCount: number): string {
  return '42["sync","'.padEnd(byteCount - 2, 'x') + '"]';
}

describe('connections', () => {
  async function fillServer() {
    for (let count = 2; count <= 32; count++) {
      await echoServer.connectChannel();
    }
  }

  test('the 33rd is closed', async () => {
    await fillServer();

    const client = await echoServer.connectTcp();

    expect(echoServer.channels).toHaveLength(32);
    await expectOnlyClosed(client);
  });

  test('a closed one frees its slot', async () => {
    await fillServer();

    otherClient.destroy();
    await waitForDelivery();

    expect(await checkEcho(await echoServer.connectChannel())).toBe(true);
  });

  test.each([
    ['nothing', ''],
    ['half a request', 'GET / HT'],
    ['no CONNECT packet', UPGRADE_REQUEST],
  ])('one that sends %s is closed after 5 s', async (_input, data) => {
    const client = await echoServer.connectTcp();
    client.write(data);

    await advanceTime(4980);
    expect(client.isClosed).toBe(false);
    await advanceTime(20);

    await expectOnlyClosed(client);
  });
});

describe('the HTTP head', () => {
  test('may be 8 kB', async () => {
    const client = await echoServer.connectTcp();

    client.write(createHead(8192));
    await waitForDelivery();

    expect(client.head).toMatch(/^HTTP\/1.1 200 /);
  });

  test.each([
    ['one byte more', createHead(8193)],
    ['8 kB with no end', 'x'.repeat(8192)],
    ['a folded line', 'GET / HTTP/1.1\r\nX: a\r\n b\r\n\r\n'],
  ])('is closed unanswered at %s', async (_input, head) => {
    const client = await echoServer.connectTcp();

    client.write(head);

    await expectOnlyClosed(client);
    expect(client.head).toBe('');
  });
});

describe('a message', () => {
  test('may be 16 kB', async () => {
    const client = await echoServer.connectChannel();

    client.send(createEvent(16_384));
    await waitForDelivery();

    expect(client.messages.at(-1)).toHaveLength(16_384);
  });

  test.each([
    ['of 16 kB and one byte', Uint8Array.of(0x81, 0xfe, 0x40, 0x01)],
    ['with a 64-bit length', Uint8Array.of(0x81, 0xff)],
    [
      'whose fragments exceed 16 kB',
      Buffer.concat([
        encodeClientFrame(0x01, createEvent(16_384)),
        Uint8Array.of(0x80, 0x81),
      ]),
    ],
  ])('%s is closed at its header', async (_kind, header) => {
    const client = await echoServer.connectChannel();

    client.write(header);

    await expectOnlyClosed(client);
  });
});

describe('the message rate', () => {
  test('may stay at 100 a second, the heartbeat included', async () => {
    const client = await echoServer.connectChannel();

    for (let second = 0; second < 3; second++) {
      await advanceTime(1000);
      Array.from({length: 99}, () => client.send('42["next"]'));
    }
    await waitForDelivery();

    expect(client.messages.slice(2)).toHaveLength(297);
  });

  test.each([
    ['events', encodeClientFrame(0x81, '42["next"]')],
    ['WebSocket pings', encodeClientFrame(0x89, '')],
  ])('is exceeded by CONNECT and 100 %s', async (_kind, frame) => {
    const client = await echoServer.connectChannel();

    client.write(Buffer.concat(Array(100).fill(frame)));

    await expectOnlyClosed(client);
  });
});

describe('a client that stops reading', () => {
  async function emitToStalledClient(kilobyteCount: number) {
    const client = await echoServer.connectChannel();
    client.wifi.setDroppingPackets(true);
    for (let count = 0; count < kilobyteCount; count++) {
      echoServer.channels[1]?.emit('state', 'x'.repeat(1000));
    }
    await waitForDelivery();
    client.wifi.setDroppingPackets(false);
    return client;
  }

  test('catches up from under 256 kB unsent', async () => {
    const client = await emitToStalledClient(250);

    await waitForDelivery();

    expect(client.messages.slice(2)).toHaveLength(250);
  });

  test('is closed above 256 kB unsent', async () => {
    const client = await emitToStalledClient(260);

    await expectOnlyClosed(client);
  });
});

describe('the heartbeat', () => {
  test('runs each second and keeps an idle client connected', async () => {
    await advanceTime(60_000);

    expect(otherClient).toMatchObject({pingCount: 60, isClosed: false});
  });

  test('closes a client after five unanswered pings', async () => {
    const client = await echoServer.connectChannel();
    client.isResponsive = false;

    await advanceTime(6000);

    expect(client.pingCount).toBe(5);
    await expectOnlyClosed(client);
  });

  test('does not blame a client for stopped timers', async () => {
    echoServer.process.setState('timersStopped');
    await advanceTime(60_000);

    echoServer.process.setState('running');

    expect(await checkEcho(otherClient)).toBe(true);
  });
});

describe('closing', () => {
  test('waits at most 1 s for a client that does not answer', async () => {
    const client = await echoServer.connectChannel();
    client.isResponsive = false;

    echoServer.channels[1]?.emit('refused', 1);
    echoServer.channels[1]?.close();
    await advanceTime(1000);

    expect(client.messages.slice(2)).toEqual(['42["refused",1]', '41']);
    await expectOnlyClosed(client);
  });

  test('ignores the events that follow in the same packet', async () => {
    const listener = jest.fn(() => echoServer.channels[0]?.close());
    echoServer.channels[0]?.onEvent(listener);

    otherClient.send('42["hello"]');
    otherClient.send('42["start"]');
    await waitForDelivery();

    expect(listener.mock.calls).toEqual([['hello', undefined]]);
  });

  test('during a relisten leaves no port, connection or timer', async () => {
    const {server, wifi, process} = echoServer;
    await echoServer.connectTcp();

    const relisten = server.relisten();
    await Promise.resolve();
    await Promise.all([server.close(), relisten]);
    await waitForDelivery();

    expect(wifi.getOpenPorts()).toEqual([]);
    expect([wifi.getConnectionCount(), process.getTimerCount()]).toEqual([
      0, 0,
    ]);
  });
});
