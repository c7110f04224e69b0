import type {Clock} from '../clock';
import NativeLinelightDevice from './specs/NativeLinelightDevice';

/**
 * iOS fires JS timers in the background for as long as audio keeps the process
 * running. Android needs the headless task that background.ts starts.
 */
export function createClock(): Clock {
  const bootEpochMs = Date.now() - NativeLinelightDevice.getElapsedMs();
  return {
    getNowMs: () => bootEpochMs + NativeLinelightDevice.getElapsedMs(),
    startTimer(delayMs, callback) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
