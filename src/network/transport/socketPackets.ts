import {Decoder, Encoder, PacketType, type Packet} from 'socket.io-parser';

export const DEFAULT_NAMESPACE = '/';

const encoder = new Encoder();

/** `packet.data` must be JSON, which always encodes to a single string. */
export function encodeSocketPacket(packet: Packet): string {
  return encoder.encode(packet)[0];
}

export function encodeEventPacket(event: string, payload: unknown): string {
  return encodeSocketPacket({
    type: PacketType.EVENT,
    nsp: DEFAULT_NAMESPACE,
    data: payload === undefined ? [event] : [event, payload],
  });
}

/** Returns null if `text` is malformed or announces binary attachments. */
export function decodeSocketPacket(text: string): Packet | null {
  let packet: Packet | null = null;
  const decoder = new Decoder();
  decoder.on('decoded', decodedPacket => {
    packet = decodedPacket;
  });
  try {
    decoder.add(text);
  } catch {
    return null;
  }
  return packet;
}
