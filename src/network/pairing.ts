import type {RandomSource} from '../services';
import {normalizeTypedText} from '../timer';
import {isValidPort, parseIpv4} from './address';

/** What a client needs to link to a display. */
export interface PairingTarget {
  /** Tried in turn, since a device can be on Wi-Fi and host a hotspot at once. */
  hosts: string[];
  port: number;
  code: string;
}

export const MAX_HOST_COUNT = 4;

export const INVALID_CODE_MESSAGE = 'The code has four digits';

export function createPairCode(random: RandomSource): string {
  // With 32 bits, the bias of the remainder is about one in 400,000.
  const value = random.getBytes(4).reduce((sum, byte) => sum * 256 + byte, 0);
  return `${value % 10_000}`.padStart(4, '0');
}

/** Null unless `text` is four digits, with any spaces. */
export function parseTypedCode(text: string): string | null {
  const code = normalizeTypedText(text).replace(/\s/g, '');
  return /^\d{4}$/.test(code) ? code : null;
}

/** `http://HOST:PORT/#CODE`, with any further hosts after commas. */
export function formatPairingUrl({hosts, port, code}: PairingTarget): string {
  const [host, ...otherHosts] = hosts.slice(0, MAX_HOST_COUNT);
  return `http://${host}:${port}/#${[code, ...otherHosts].join(',')}`;
}

/** Null if `text` is not a Linelight pairing URL. */
export function parsePairingUrl(text: string): PairingTarget | null {
  const match = /^http:\/\/([\d.]+):(\d+)\/#(\d{4})((?:,[\d.]+)*)$/.exec(
    text.trim(),
  );
  const [, host = '', portText, code = '', otherHosts = ''] = match ?? [];
  const port = Number(portText);
  if (!parseIpv4(host) || !isValidPort(port)) {
    return null;
  }
  const hosts = `${host}${otherHosts}`.split(',').slice(0, MAX_HOST_COUNT);
  return {hosts, port, code};
}
