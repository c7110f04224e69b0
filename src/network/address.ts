import type {LanAddress} from '../services';
import {normalizeTypedText} from '../timer';
import {DEFAULT_PORT} from './protocol';

const MAX_PORT = 65535;

/** Private, link-local and loopback. */
const LOCAL_RANGES: readonly LanAddress[] = [
  {address: '10.0.0.0', prefixLength: 8},
  {address: '172.16.0.0', prefixLength: 12},
  {address: '192.168.0.0', prefixLength: 16},
  {address: '169.254.0.0', prefixLength: 16},
  {address: '127.0.0.0', prefixLength: 8},
];

/** A wider "own subnet" than this would admit much of the internet. */
const MIN_SUBNET_PREFIX_LENGTH = 16;

/** Null unless `text` is four decimal octets. Leading zeros are dropped. */
export function parseIpv4(text: string): string | null {
  const octets = text.split('.');
  const isValid =
    octets.length === 4 &&
    octets.every(octet => /^\d{1,3}$/.test(octet) && Number(octet) <= 255);
  return isValid ? octets.map(Number).join('.') : null;
}

export function isValidPort(port: number): boolean {
  return Number.isInteger(port) && port >= 1 && port <= MAX_PORT;
}

function isInSubnet(host: string, {address, prefixLength}: LanAddress) {
  const getPrefix = (ipv4: string) =>
    Math.floor(
      ipv4.split('.').reduce((value, octet) => value * 256 + Number(octet), 0) /
        2 ** (32 - prefixLength),
    );
  return getPrefix(host) === getPrefix(address);
}

/**
 * The hosts that the app may connect to, with those on one of the device's own
 * subnets first. A name is never resolved, and so is never allowed.
 */
export function selectLocalHosts(
  hosts: readonly string[],
  lanAddresses: readonly LanAddress[],
): string[] {
  const addresses = hosts.flatMap(host => parseIpv4(host) ?? []);
  const selectWithin = (subnets: readonly LanAddress[]) =>
    addresses.filter(host => subnets.some(subnet => isInSubnet(host, subnet)));
  const ownSubnets = lanAddresses.filter(
    subnet => subnet.prefixLength >= MIN_SUBNET_PREFIX_LENGTH,
  );
  return [
    ...new Set([...selectWithin(ownSubnets), ...selectWithin(LOCAL_RANGES)]),
  ];
}

export const NOT_LOCAL_MESSAGE =
  'That address is outside the local network. Linelight connects only to devices on your Wi-Fi or hotspot.';

export type ParsedAddress = {host: string; port: number} | {error: string};

/** Reads an address as people type it. `error` is for the user. */
export function parseTypedAddress(
  text: string,
  lanAddresses: readonly LanAddress[],
): ParsedAddress {
  const cleanText = normalizeTypedText(text)
    .replace(/[,。]/g, '.')
    // A space between two digits stays: "1.2 3" must not become "1.23".
    .split(/([.:/])/)
    .map(part => part.trim())
    .join('')
    .replace(/^https?:\/\//i, '')
    .replace(/[/#].*$/, '');
  if (cleanText === '') {
    return {error: 'Enter the address shown on the display'};
  }
  const [hostText = '', portText = `${DEFAULT_PORT}`, ...rest] =
    cleanText.split(':');
  const host = parseIpv4(hostText);
  if (!host || rest.length > 0) {
    return {error: 'An address is four numbers up to 255, like 192.168.1.23'};
  }
  if (!/^\d+$/.test(portText) || !isValidPort(Number(portText))) {
    return {
      error: `The port after the colon is a number from 1 to ${MAX_PORT}`,
    };
  }
  return selectLocalHosts([host], lanAddresses).length > 0
    ? {host, port: Number(portText)}
    : {error: NOT_LOCAL_MESSAGE};
}

/** `host:port`, with the first of `hosts`. */
export function formatAddress(target: {hosts: string[]; port: number}): string {
  return `${target.hosts[0]}:${target.port}`;
}
