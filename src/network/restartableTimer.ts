import type {Clock, Unsubscribe} from '../services';

export interface RestartableTimer {
  /** Replaces the pending call, if there is one. */
  start(delayMs: number, callback: () => void): void;
  cancel(): void;
}

export function createRestartableTimer(clock: Clock): RestartableTimer {
  let cancelPending: Unsubscribe | null = null;
  return {
    start(delayMs, callback) {
      cancelPending?.();
      cancelPending = clock.startTimer(
        Math.max(0, Math.ceil(delayMs)),
        callback,
      );
    },
    cancel() {
      cancelPending?.();
    },
  };
}
