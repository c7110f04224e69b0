import type {Clock, Unsubscribe} from '../services';

/** The clock that linked devices share: the device's own, plus an offset. */
export interface SessionClock extends Clock {
  /** `getNowMs` in whole milliseconds, which keeps a session's deadlines exact. */
  getTimestampMs(): number;
  getOffsetMs(): number;
  /** `onApplied` runs on the new offset, before any listener does. */
  setOffsetMs(offsetMs: number, onApplied?: () => void): void;
  /** Calls the listeners, since timers do not count while a device sleeps. */
  restartTimers(): void;
  /** Whoever holds a timer for a session time has to restart it then. */
  subscribeToOffset(listener: () => void): Unsubscribe;
}

/** A smaller correction is not worth restarting timers and signals. */
const MIN_CORRECTION_MS = 1;

export function createSessionClock(deviceClock: Clock): SessionClock {
  const listeners = new Set<() => void>();
  let currentOffsetMs = 0;

  const getNowMs = () => deviceClock.getNowMs() + currentOffsetMs;

  function restartTimers() {
    [...listeners].forEach(listener => listener());
  }

  return {
    getNowMs,
    getTimestampMs: () => Math.floor(getNowMs()),
    startTimer: (delayMs, callback) =>
      deviceClock.startTimer(delayMs, callback),
    getOffsetMs: () => currentOffsetMs,
    restartTimers,
    setOffsetMs(offsetMs, onApplied) {
      if (Math.abs(offsetMs - currentOffsetMs) >= MIN_CORRECTION_MS) {
        currentOffsetMs = offsetMs;
        onApplied?.();
        restartTimers();
      }
    },
    subscribeToOffset(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
