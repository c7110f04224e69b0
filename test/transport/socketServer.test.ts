import {startSocketServer} from '../../src/network/transport/socketServer';
import {startLoopbackServer, waitUntil} from './loopback';

function startServer(options?: Parameters<typeof startLoopbackServer>[1]) {
  return startLoopbackServer(startSocketServer, options);
}

describe('the page', () => {
  test('arrives whole', async () => {
    const pageHtml = `<p>${'🏹'.repeat(37_000)}</p>`;
    const {url} = await startServer({pageHtml});

    const response = await fetch(`${url}/?from=camera`);

    expect(response.headers.get('content-type')).toBe(
      'text/html; charset=utf-8',
    );
    expect(await response.text()).toBe(pageHtml);
  });

  test('may load only inline content and its own WebSocket', async () => {
    const {url, server} = await startServer();

    const response = await fetch(url);

    expect(
      response.headers.get('content-security-policy')?.split('; '),
    ).toEqual([
      "default-src 'none'",
      "script-src 'unsafe-inline'",
      "style-src 'unsafe-inline'",
      'font-src data:',
      'img-src data:',
      `connect-src ws://127.0.0.1:${server.port}`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ]);
  });

  test('keeps a malformed Host header out of its policy', async () => {
    const client = (await startServer()).openRawClient();

    client.write('GET / HTTP/1.1\r\nHost: a *; img-src *\r\n\r\n');

    expect(await waitUntil(() => client.head)).toContain(
      "; connect-src 'self'; base-uri",
    );
  });

  test.each([
    ['GET', '/favicon.ico'],
    ['POST', '/'],
  ])('is not found by %s %s', async (method, path) => {
    const {url} = await startServer();

    const response = await fetch(url + path, {method});

    expect(response.status).toBe(404);
  });
});

test('uses another port if the preferred one is taken', async () => {
  const first = await startServer();

  const second = await startServer({port: first.server.port});
  await second.openLink();

  expect(second.server.port).not.toBe(first.server.port);
});

test('relisten keeps the port and the open channels', async () => {
  const {server, openLink} = await startServer();
  const {clientEnd, serverEnd} = await openLink();

  await server.relisten();
  await openLink();
  clientEnd.channel.emit('next', 1);

  expect(await waitUntil(() => serverEnd.events[0])).toEqual(['next', 1]);
});

test('close delivers pending events and closes every channel', async () => {
  const {server, openLink} = await startServer();
  const {clientEnd, serverEnd} = await openLink();

  serverEnd.channel.emit('state', 1);
  await server.close();
  await waitUntil(() => clientEnd.closeCount);

  expect(clientEnd.events).toEqual([['state', 1]]);
  expect(serverEnd.closeCount).toBe(1);
});
