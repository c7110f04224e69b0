/* eslint-disable no-bitwise -- RFC 6455, section 5.2, defines frames in bits. */
import {Buffer} from 'buffer';

export const Opcode = {
  continuation: 0x0,
  text: 0x1,
  close: 0x8,
  ping: 0x9,
  pong: 0xa,
} as const;

export interface Frame {
  opcode: number;
  isFinal: boolean;
  payload: Uint8Array;
  /** The size of the whole frame, header included. */
  byteCount: number;
}

const FINAL_BIT = 0x80;
const RESERVED_BITS = 0x70;
const OPCODE_BITS = 0x0f;
const MASK_BIT = 0x80;
const LENGTH_BITS = 0x7f;
const MAX_SHORT_LENGTH = 125;
const LENGTH_IS_16_BIT = 126;
const LENGTH_IS_64_BIT = 127;
const MASK_BYTES = 4;

function encodeLength(length: number): Buffer {
  if (length <= MAX_SHORT_LENGTH) {
    return Buffer.from([length]);
  }
  if (length <= 0xffff) {
    return Buffer.from([LENGTH_IS_16_BIT, length >> 8, length & 0xff]);
  }
  const bytes = Buffer.alloc(9);
  bytes.writeUInt8(LENGTH_IS_64_BIT, 0);
  bytes.writeUInt32BE(length, 5);
  return bytes;
}

/** Encodes a final, unmasked frame, as a server sends it. */
export function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
  return Buffer.concat([
    Buffer.from([FINAL_BIT | opcode]),
    encodeLength(payload.length),
    payload,
  ]);
}

/**
 * Decodes the client frame at `offset`. A data frame above `maxPayloadBytes`,
 * which must be less than 64 kB, is invalid as soon as its header has arrived.
 */
export function decodeFrame(
  bytes: Buffer,
  offset: number,
  maxPayloadBytes: number,
): Frame | 'incomplete' | 'invalid' {
  if (bytes.length < offset + 2) {
    return 'incomplete';
  }
  const firstByte = bytes.readUInt8(offset);
  const secondByte = bytes.readUInt8(offset + 1);
  const opcode = firstByte & OPCODE_BITS;
  const isFinal = (firstByte & FINAL_BIT) !== 0;
  const isControl = opcode >= Opcode.close;
  const lengthCode = secondByte & LENGTH_BITS;
  if (
    (firstByte & RESERVED_BITS) !== 0 ||
    (secondByte & MASK_BIT) === 0 ||
    lengthCode === LENGTH_IS_64_BIT ||
    (isControl && (!isFinal || lengthCode > MAX_SHORT_LENGTH))
  ) {
    return 'invalid';
  }

  const hasExtendedLength = lengthCode === LENGTH_IS_16_BIT;
  const maskOffset = offset + (hasExtendedLength ? 4 : 2);
  if (bytes.length < maskOffset) {
    return 'incomplete';
  }
  const length = hasExtendedLength
    ? bytes.readUInt16BE(offset + 2)
    : lengthCode;
  if (!isControl && length > maxPayloadBytes) {
    return 'invalid';
  }

  const payloadOffset = maskOffset + MASK_BYTES;
  const endOffset = payloadOffset + length;
  if (bytes.length < endOffset) {
    return 'incomplete';
  }
  const payload = new Uint8Array(bytes.subarray(payloadOffset, endOffset)).map(
    (byte, index) => byte ^ bytes.readUInt8(maskOffset + (index % MASK_BYTES)),
  );
  return {opcode, isFinal, payload, byteCount: endOffset - offset};
}
