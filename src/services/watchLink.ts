import type {Unsubscribe} from './subscription';

/** `absent`: no paired watch has the app. `unreachable`: one has, but is away. */
export type WatchStatus = 'absent' | 'unreachable' | 'connected';

/** Carries JSON strings between the phone and its watch. */
export interface WatchLink {
  /** Drops `message`, and never queues it, if the watch is not reachable. */
  send(message: string): void;
  subscribeToMessages(listener: (message: string) => void): Unsubscribe;
  /** Calls `listener` with the current status, and then on every change. */
  subscribeToStatus(listener: (status: WatchStatus) => void): Unsubscribe;
}
