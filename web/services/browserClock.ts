import type {Clock} from '../../src/services/clock';

/** `skewMs` is added to every reading. */
export function createBrowserClock(skewMs = 0): Clock {
  const originMs = Date.now() - performance.now() + skewMs;
  return {
    getNowMs: () => originMs + performance.now(),
    startTimer(delayMs, callback) {
      // setTimeout truncates a fractional delay, which would fire it early.
      const timerId = setTimeout(callback, Math.ceil(delayMs));
      return () => clearTimeout(timerId);
    },
  };
}
