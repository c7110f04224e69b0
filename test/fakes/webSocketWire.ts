/* eslint-disable no-bitwise -- RFC 6455, section 5.2, defines frames in bits. */

// The client's side of the wire format, independent of the server's code.

export const TEXT_FRAME = 0x81;
export const CLOSE_FRAME = 0x88;

const MASK = [0x37, 0xfa, 0x21, 0x3d];

export function encodeUpgradeRequest(host: string, target: string): Buffer {
  return Buffer.from(
    `GET ${target} HTTP/1.1\r\n` +
      `Host: ${host}\r\n` +
      'Upgrade: websocket\r\n' +
      'Connection: Upgrade\r\n' +
      'Sec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==\r\n' +
      'Sec-WebSocket-Version: 13\r\n\r\n',
  );
}

/** `firstByte` holds the final bit and the opcode. `data` is under 64 kB. */
export function encodeClientFrame(
  firstByte: number,
  data: string | Uint8Array,
): Buffer {
  const payload = Buffer.from(data);
  const lengthBytes =
    payload.length < 126
      ? [0x80 | payload.length]
      : [0x80 | 126, payload.length >> 8, payload.length & 0xff];
  return Buffer.concat([
    Buffer.from([firstByte, ...lengthBytes, ...MASK]),
    payload.map((byte, index) => byte ^ (MASK[index % 4] ?? 0)),
  ]);
}

function locatePayload(input: Buffer): {start: number; end: number} | null {
  const lengthCode = input[1] ?? 0;
  const start = {126: 4, 127: 10}[lengthCode] ?? 2;
  if (input.length < start) {
    return null;
  }
  const length = input
    .subarray(start === 2 ? 1 : 2, start)
    .reduce((sum, byte) => sum * 256 + byte, 0);
  return input.length < start + length ? null : {start, end: start + length};
}

/** Returns a data listener that splits a server's output into its parts. */
export function createServerOutputReader(handlers: {
  onHead(head: string): void;
  onFrame(firstByte: number, text: string): void;
}): (bytes: Uint8Array) => void {
  let input = Buffer.alloc(0);
  let head: string | undefined;

  return bytes => {
    input = Buffer.concat([input, bytes]);
    if (head === undefined && input.includes('\r\n\r\n')) {
      const headLength = input.indexOf('\r\n\r\n') + 4;
      head = input.toString('latin1', 0, headLength);
      input = input.subarray(headLength);
      handlers.onHead(head);
    }
    let range;
    while (head?.startsWith('HTTP/1.1 101') && (range = locatePayload(input))) {
      const frame = input;
      input = input.subarray(range.end);
      const text = frame.toString('utf8', range.start, range.end);
      handlers.onFrame(frame.readUInt8(0), text);
    }
  };
}
