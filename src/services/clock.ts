import type {Unsubscribe} from './subscription';

export interface Clock {
  /**
   * Epoch time at launch plus monotonic elapsed time, including device sleep.
   * A change of the system time does not affect it.
   */
  getNowMs(): number;
  /**
   * Calls `callback` once, after about `delayMs`. The call can be slightly
   * early or, while the app is suspended, arbitrarily late.
   */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}
