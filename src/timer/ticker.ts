import {getCountdownSec} from './countdown';
import type {Countdown} from './countdown';

/** A deadline that moves by less than this is a correction, not a new phase. */
const MAX_CORRECTION_MS = 1000;

export interface TickerClock {
  getNowMs(): number;
  startTimer(delayMs: number, callback: () => void): () => void;
}

export interface Ticker {
  /** The seconds to show for `countdown` now. A correction never raises them. */
  getSeconds(countdown: Countdown): number;
  /**
   * Calls `onTick` at each moment when those seconds change, until cancelled.
   * Restart it when the clock's offset changes.
   */
  start(countdown: Countdown, onTick: (seconds: number) => void): () => void;
}

/** One ticker serves one clock on screen, across its successive countdowns. */
export function createTicker(clock: TickerClock): Ticker {
  let shown: {endsAt: number; seconds: number} | null = null;

  function getSeconds(countdown: Countdown): number {
    const {endsAt} = countdown;
    let seconds = getCountdownSec(countdown, clock.getNowMs());
    if (
      shown !== null &&
      endsAt !== null &&
      Math.abs(endsAt - shown.endsAt) < MAX_CORRECTION_MS
    ) {
      seconds = Math.min(seconds, shown.seconds);
    }
    shown = endsAt === null ? null : {endsAt, seconds};
    return seconds;
  }

  function start(countdown: Countdown, onTick: (seconds: number) => void) {
    let cancelTimer = () => {};
    function scheduleTick(seconds: number) {
      if (countdown.endsAt === null || seconds <= 1) {
        return;
      }
      const tickAtMs = countdown.endsAt - (seconds - 1) * 1000;
      cancelTimer = clock.startTimer(
        Math.ceil(tickAtMs - clock.getNowMs()),
        () => {
          const nextSeconds = getSeconds(countdown);
          scheduleTick(nextSeconds);
          if (nextSeconds !== seconds) {
            onTick(nextSeconds);
          }
        },
      );
    }
    scheduleTick(getSeconds(countdown));
    return () => cancelTimer();
  }

  return {getSeconds, start};
}
