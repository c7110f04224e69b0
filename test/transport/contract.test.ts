import {startSocketServer} from '../../src/network/transport/socketServer';
import type {TcpListener} from '../../src/services';
import {nodeTcp} from '../fakes/nodeServices';
import {encodeClientFrame, encodeUpgradeRequest} from '../fakes/webSocketWire';
import {startLoopbackServer, waitUntil} from './loopback';
import {UPGRADE_REQUEST} from './rawClient';
import {startStockServer} from './stockServer';

const bytewiseTcp: TcpListener = {
  listen: (port, onConnection) =>
    nodeTcp.listen(port, connection =>
      onConnection({
        ...connection,
        onData: listener =>
          connection.onData(bytes =>
            bytes.forEach(byte => listener(Uint8Array.of(byte))),
          ),
      }),
    ),
};

describe.each([
  ['the in-app server', startSocketServer, nodeTcp],
  [
    'the in-app server, input split at every byte',
    startSocketServer,
    bytewiseTcp,
  ],
  ['socket.io', startStockServer, nodeTcp],
  ['socket.io, input split at every byte', startStockServer, bytewiseTcp],
])('%s', (_name, startImplementation, tcp) => {
  function startServer() {
    return startLoopbackServer(startImplementation, {tcp});
  }

  async function openLink() {
    return (await startServer()).openLink();
  }

  async function openWebSocket() {
    const {openRawClient, serverEnds} = await startServer();
    const client = openRawClient();
    client.write(UPGRADE_REQUEST);
    await waitUntil(() => client.messages[0]);
    return {client, serverEnds};
  }

  async function joinNamespace() {
    const {client, serverEnds} = await openWebSocket();
    client.send('40');
    await waitUntil(() => client.messages[1]);
    return {client, serverEnd: await waitUntil(() => serverEnds[0])};
  }

  describe('with openChannel', () => {
    test("reports the client's address", async () => {
      const {serverEnd} = await openLink();

      expect(serverEnd.channel.remoteAddress).toBe('127.0.0.1');
    });

    test.each([
      ['an object', {seq: 1, ids: ['a'], side: null}],
      ['text in any script', 'Bögen 양궁 🏹 \u2028 </script>'],
      ['text with a 16-bit length', 'x'.repeat(1000)],
    ])('carries %s in both directions', async (_kind, payload) => {
      const {clientEnd, serverEnd} = await openLink();

      clientEnd.channel.emit('sync', payload);
      serverEnd.channel.emit('state', payload);
      await waitUntil(() => serverEnd.events[0] && clientEnd.events[0]);

      expect(serverEnd.events).toEqual([['sync', payload]]);
      expect(clientEnd.events).toEqual([['state', payload]]);
    });

    test('sends text with a 64-bit length', async () => {
      const {clientEnd, serverEnd} = await openLink();

      serverEnd.channel.emit('state', 'x'.repeat(70_000));

      const [, payload] = await waitUntil(() => clientEnd.events[0]);
      expect(payload).toHaveLength(70_000);
    });

    test.each([
      ['serverEnd', 'clientEnd'],
      ['clientEnd', 'serverEnd'],
    ] as const)('%s flushes its events before it closes', async (from, to) => {
      const link = await openLink();

      link[from].channel.emit('first', 1);
      link[from].channel.emit('second', 2);
      link[from].channel.close();
      await waitUntil(() => link[to].closeCount);

      expect(link[to].events).toEqual([
        ['first', 1],
        ['second', 2],
      ]);
      expect([link[from].closeCount, link[to].closeCount]).toEqual([1, 1]);
    });

    test('the heartbeat alone is activity at both ends', async () => {
      const {clientEnd, serverEnd} = await openLink();
      clientEnd.activityCount = 0;
      serverEnd.activityCount = 0;

      await waitUntil(() => clientEnd.activityCount && serverEnd.activityCount);

      expect([...clientEnd.events, ...serverEnd.events]).toEqual([]);
    });

    test('drops an event that is emitted before the channel opens', async () => {
      const {openClient, serverEnds} = await startServer();
      const {channel, onOpen} = openClient();
      onOpen.mockImplementation(() => channel.emit('hello', 2));

      channel.emit('start', 1);

      expect(await waitUntil(() => serverEnds[0]?.events[0])).toEqual([
        'hello',
        2,
      ]);
    });

    test('gives each channel a connection of its own', async () => {
      const server = await startServer();
      const first = await server.openLink();
      const second = await server.openLink();

      first.clientEnd.channel.close();
      await waitUntil(() => first.serverEnd.closeCount);
      second.clientEnd.channel.emit('next', 1);

      expect(await waitUntil(() => second.serverEnd.events[0])).toEqual([
        'next',
        1,
      ]);
    });
  });

  describe('on the wire', () => {
    test('accepts the sample key of RFC 6455', async () => {
      const {client} = await openWebSocket();

      expect(client.head).toContain(
        'Sec-WebSocket-Accept: s3pPLMBiTxaQ9kYGzzhZRbK+xOo=\r\n',
      );
    });

    test('opens with the Engine.IO handshake', async () => {
      const {client} = await openWebSocket();

      expect(client.messages[0]).toMatch(
        /^0{"sid":"[\w-]{20}","upgrades":\[],"pingInterval":1000,"pingTimeout":5000,"maxPayload":16384}$/,
      );
    });

    test.each([
      '/socket.io/?transport=websocket',
      '/socket.io/?EIO=3&transport=websocket',
      '/socket.io/?EIO=4&transport=polling',
      '/socket.io/?EIO=4&transport=websocket&sid=unknown',
    ])('closes without a handshake at %s', async target => {
      const client = (await startServer()).openRawClient();

      client.write(encodeUpgradeRequest('127.0.0.1', target));
      await waitUntil(() => client.isClosed);

      expect(client.messages).toEqual([]);
    });

    test('answers CONNECT with a session id', async () => {
      const {client} = await joinNamespace();

      expect(client.messages[1]).toMatch(/^40{"sid":"[\w-]{20}"}$/);
    });

    test('refuses another namespace', async () => {
      const {client} = await openWebSocket();

      client.send('40/admin,');

      expect(await waitUntil(() => client.messages[1])).toBe(
        '44/admin,{"message":"Invalid namespace"}',
      );
    });

    test('closes on an event before CONNECT', async () => {
      const {client, serverEnds} = await openWebSocket();

      client.send('42["start",{}]');
      await waitUntil(() => client.isClosed);

      expect(serverEnds).toEqual([]);
    });

    test('joins fragments across a ping and within a character', async () => {
      const {client, serverEnd} = await joinNamespace();
      const message = Buffer.from('42["hello","🏹"]');

      client.write(encodeClientFrame(0x01, message.subarray(0, 14)));
      client.write(encodeClientFrame(0x89, 'probe'));
      client.write(encodeClientFrame(0x80, message.subarray(14)));
      await waitUntil(() => serverEnd.events[0] && client.controlFrames[0]);

      expect(serverEnd.events).toEqual([['hello', '🏹']]);
      expect(client.controlFrames).toEqual([{firstByte: 0x8a, text: 'probe'}]);
    });

    test.each([
      ['a close frame', encodeClientFrame(0x88, '')],
      ['an unmasked frame', Uint8Array.of(0x81, 0x01, 0x33)],
      ['a reserved bit', encodeClientFrame(0xc1, '3')],
      ['an unknown opcode', encodeClientFrame(0x83, '3')],
      ['a continuation of nothing', encodeClientFrame(0x80, '3')],
      ['a fragmented ping', encodeClientFrame(0x09, '')],
      ['a ping of 126 bytes', encodeClientFrame(0x89, 'x'.repeat(126))],
      ['a message over 16 kB', encodeClientFrame(0x81, 'x'.repeat(16_385))],
      ['an unknown Engine.IO packet', encodeClientFrame(0x81, 'x')],
      ['an unknown Socket.IO packet', encodeClientFrame(0x81, '49')],
      ['an event that is no array', encodeClientFrame(0x81, '42{}')],
      ['an event that is no JSON', encodeClientFrame(0x81, '42["a"')],
      ['a second CONNECT', encodeClientFrame(0x81, '40')],
      ['DISCONNECT', encodeClientFrame(0x81, '41')],
    ])('closes the channel on %s', async (_input, bytes) => {
      const {client, serverEnd} = await joinNamespace();

      client.write(bytes);
      await waitUntil(() => serverEnd.closeCount);

      expect(serverEnd).toMatchObject({events: [], closeCount: 1});
    });
  });
});
