/**
 * One Socket.IO connection, from either side. A channel never reconnects.
 * Register listeners in the same task that obtains the channel.
 */
export interface Channel {
  /** Sends JSON `payload` now. Dropped, never queued, unless the channel is open. */
  emit(event: string, payload: unknown): void;
  /**
   * Flushes what was emitted, then closes, with a timeout. No event or activity
   * is reported afterwards. Calling it again has no effect.
   */
  close(): void;
  /** `payload` is unvalidated, and undefined if the peer sent none. */
  onEvent(listener: (event: string, payload: unknown) => void): void;
  /** Called for any packet received, the Engine.IO heartbeat included. */
  onActivity(listener: () => void): void;
  /**
   * Called once, whichever side closed, also after `close()`. It runs in a
   * microtask, never from within `emit` or `close`.
   */
  onClose(listener: () => void): void;
}

export interface ServerChannel extends Channel {
  remoteAddress: string;
}
