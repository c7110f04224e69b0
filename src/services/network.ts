import type {Unsubscribe} from './subscription';

export interface TcpConnection {
  readonly remoteAddress: string;
  /**
   * Queues `bytes` without limit and calls `onWritten` once the operating
   * system has accepted them. Has no effect after the connection has closed.
   */
  write(bytes: Uint8Array, onWritten: () => void): void;
  /** Closes at once, and discards bytes whose `onWritten` is still pending. */
  destroy(): void;
  onData(listener: (bytes: Uint8Array) => void): void;
  /** A reset or a peer that disappears may never raise this event. */
  onClose(listener: () => void): void;
}

export interface TcpServer {
  readonly port: number;
  /** Stops accepting connections. Calling it again has no effect. */
  close(): Promise<void>;
}

export interface TcpListener {
  /** Rejects if `port` is in use. Port 0 selects any free port. */
  listen(
    port: number,
    onConnection: (connection: TcpConnection) => void,
  ): Promise<TcpServer>;
}

/** A standard WebSocket. The Socket.IO client sets its `on…` handlers. */
export interface WebSocketConnection {
  send(data: string): void;
  close(): void;
}

/** An IPv4 address on a Wi-Fi, hotspot or Ethernet interface. */
export interface LanAddress {
  address: string;
  prefixLength: number;
}

export interface Network {
  /** Empty when the device is on no local network. */
  getLanAddresses(): Promise<LanAddress[]>;
  /** Starting a hotspot on this device may not raise this event. */
  subscribeToChange(listener: () => void): Unsubscribe;
  /**
   * Routes new connections over Wi-Fi if `host` is on the Wi-Fi subnet. With
   * offline Wi-Fi and mobile data on, Android otherwise uses mobile data.
   * Listening sockets are not affected.
   */
  bindToWifi(host: string): Promise<void>;
  unbindFromWifi(): void;
  /** The only way in which the app opens a connection. */
  openWebSocket(url: string): WebSocketConnection;
}

export interface Advertisement {
  deviceId: string;
  name: string;
  port: number;
  /** Null unless the pairing screen is showing. */
  code: string | null;
}

/** Unvalidated: any device on the network can publish such a record. */
export interface DiscoveredDisplay extends Advertisement {
  hosts: string[];
}

export interface Discovery {
  publish(advertisement: Advertisement): Unsubscribe;
  /** Calls `listener` with the whole list on every change. */
  browse(listener: (displays: DiscoveredDisplay[]) => void): Unsubscribe;
}
