import type {DiscoveredDisplay} from '../src/services/network';

export const LOOPBACK_HOST = '127.0.0.1';

/** One WebSocket per listening port. The query has `device` and `port`. */
export const TCP_RELAY_PATH = '/relay/tcp';

/** Sent as JSON. Each character of `bytes` is one byte (Latin-1). */
export type TcpRelayEvent =
  | {type: 'listening'; port: number}
  | {type: 'open' | 'written' | 'close'; connectionId: number}
  | {type: 'data'; connectionId: number; bytes: string};

export type TcpRelayRequest =
  | {type: 'write'; connectionId: number; bytes: string}
  | {type: 'destroy'; connectionId: number}
  | {type: 'stopListening'};

/** A device sends all its records, and receives those of every device. */
export const DISCOVERY_PATH = '/relay/discovery';

export type DiscoveryMessage = DiscoveredDisplay[];
