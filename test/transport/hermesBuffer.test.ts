import {checkEcho, startEchoServer, waitForDelivery} from './memoryServer';

// A phone uses the buffer package, not Node's module. On Hermes its subarray
// is a plain Uint8Array, without the methods of Buffer.
jest.mock('buffer', () => {
  const bufferPackage = jest.requireActual('buffer/');
  bufferPackage.Buffer.prototype.subarray = function (
    this: Uint8Array,
    start: number,
    end: number,
  ) {
    const view = new Uint8Array(this.buffer, this.byteOffset, this.length);
    return view.subarray(start, end);
  };
  return bufferPackage;
});

test('events are echoed with the Buffer of Hermes', async () => {
  const {connectChannel} = await startEchoServer();

  const client = await connectChannel();

  expect(client.head).toContain('s3pPLMBiTxaQ9kYGzzhZRbK+xOo=');
  expect(await checkEcho(client)).toBe(true);
});

test('the page is served with the Buffer of Hermes', async () => {
  const client = await (await startEchoServer()).connectTcp();

  client.write('GET / HTTP/1.1\r\n\r\n');
  await waitForDelivery();

  expect(client.head).toMatch(/^HTTP\/1.1 200 .*Content-Length: 4\r/s);
});
