import type {Clock, Unsubscribe} from '../../services';
import {observeStore} from '../store';
import type {AppStore, RootState} from '../store';

export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/**
 * Runs `start` while the selected value is neither null nor false, and stops
 * and starts it again when the value changes.
 */
export function runWhileSelected<Value>(
  store: AppStore,
  select: (state: RootState) => Value | null | false,
  start: (value: Value) => Unsubscribe,
): Unsubscribe {
  let stop: Unsubscribe | null = null;
  const unsubscribe = observeStore(store, select, value => {
    const stopPrevious = stop;
    stop = null;
    stopPrevious?.();
    if (value !== null && value !== false) {
      stop = start(value);
    }
  });
  return combineSubscriptions(unsubscribe, () => stop?.());
}

/** Calls `poll` now and then every `intervalMs`. */
export function startPolling(
  clock: Clock,
  intervalMs: number,
  poll: () => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe;
  function runPoll() {
    cancelTimer = clock.startTimer(intervalMs, runPoll);
    poll();
  }
  runPoll();
  return () => cancelTimer();
}
