import {openChannel} from '../../network';
import type {AddFailure, ConnectChannel, PairingTarget} from '../../network';
import type {Network} from '../../services';
import type {Command, Format} from '../../timer';
import type {Hosting} from './hosting';

/** The device's part in a session. A role omits what it cannot do. */
export interface ActiveRole {
  send(command: Command): void;
  close(): void;
  changeFormat?(format: Format): void;
  /** Starts the device's own server if need be. */
  openHosting?(): Hosting;
  addDisplay?(target: PairingTarget): Promise<AddFailure | null>;
  cancelPairing?(): void;
  removeDisplay?(deviceId: string): void;
  reconnect?(deviceId: string, target?: PairingTarget): void;
  retryNow?(): void;
}

export function createSocketConnector(network: Network): ConnectChannel {
  return (url, onOpen) => openChannel({url, network, onOpen});
}
