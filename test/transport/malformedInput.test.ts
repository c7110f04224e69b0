import fc from 'fast-check';
import {encodeClientFrame, TEXT_FRAME} from '../fakes/webSocketWire';
import {checkEcho, startEchoServer} from './memoryServer';
import {UPGRADE_REQUEST} from './rawClient';

const CONNECT_FRAME = encodeClientFrame(TEXT_FRAME, '40');
const EVENT_FRAME = encodeClientFrame(TEXT_FRAME, '42["next",{"seq":1}]');
const VALID_SESSION = Buffer.concat([
  UPGRADE_REQUEST,
  CONNECT_FRAME,
  EVENT_FRAME,
]);

function appendToSession(frames: Uint8Array[]): Uint8Array {
  return Buffer.concat([VALID_SESSION, ...frames]);
}

const byte = fc.integer({min: 0, max: 255});

const corruptedSession = fc
  .array(fc.tuple(fc.nat(VALID_SESSION.length - 1), byte), {minLength: 1})
  .map(changes => {
    const bytes = Uint8Array.from(VALID_SESSION);
    changes.forEach(([index, value]) => bytes.set([value], index));
    return bytes;
  });

const randomHead = fc
  .array(fc.oneof(fc.string(), fc.constantFrom('GET / HTTP/1.1', 'Host:')))
  .map(lines => Buffer.from(`${lines.join('\r\n')}\r\n\r\n`));

const randomFrame = fc
  .tuple(
    fc.oneof(byte, fc.constantFrom(0, 1, 0x80, 0x88, 0x89)),
    fc.uint8Array(),
  )
  .map(([firstByte, payload]) => encodeClientFrame(firstByte, payload));

const randomPacket = fc
  .tuple(
    fc.constantFrom(
      '',
      'b',
      '4',
      '40',
      '42',
      '42/a,',
      '421',
      '43',
      '44',
      '451-',
    ),
    fc.oneof(
      fc.string(),
      fc.json(),
      fc.json().map(json => `[${json}]`),
      fc.json().map(json => `["__proto__",${json}]`),
    ),
  )
  .map(parts => encodeClientFrame(TEXT_FRAME, parts.join('')));

test.each<[string, fc.Arbitrary<Uint8Array>]>([
  ['bytes', fc.uint8Array({size: 'large'})],
  ['HTTP heads', randomHead],
  ['changes to a valid session', corruptedSession],
  ['frames', fc.array(randomFrame).map(appendToSession)],
  ['packets', fc.array(randomPacket, {maxLength: 3}).map(appendToSession)],
])(
  'random %s leave another client served and leak nothing',
  async (_kind, input) => {
    const {connectTcp, connectChannel, wifi, process} = await startEchoServer();
    const otherClient = await connectChannel();

    await fc.assert(
      fc.asyncProperty(input, async bytes => {
        const client = await connectTcp();
        client.isResponsive = false;
        client.write(bytes);
        await jest.advanceTimersByTimeAsync(6100);

        expect(await checkEcho(otherClient)).toBe(true);
        expect(wifi.getConnectionCount()).toBe(1);
        expect(process.getTimerCount()).toBe(1);
      }),
      {seed: 8420, numRuns: 150},
    );
  },
);
