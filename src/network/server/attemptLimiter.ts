import type {Clock} from '../../services';

const MAX_FAILURE_COUNT = 5;
const WINDOW_MS = 60_000;

/** Counts wrong codes per address, so that a code cannot be found by trying. */
export function createAttemptLimiter(clock: Clock) {
  const windows = new Map<string, {endsAtMs: number; failureCount: number}>();

  function getWindow(address: string) {
    windows.forEach(({endsAtMs}, key) => {
      if (endsAtMs <= clock.getNowMs()) {
        windows.delete(key);
      }
    });
    return windows.get(address);
  }

  return {
    isBlocked(address: string): boolean {
      return (getWindow(address)?.failureCount ?? 0) >= MAX_FAILURE_COUNT;
    },
    recordFailure(address: string) {
      const {endsAtMs = clock.getNowMs() + WINDOW_MS, failureCount = 0} =
        getWindow(address) ?? {};
      windows.set(address, {endsAtMs, failureCount: failureCount + 1});
    },
  };
}
