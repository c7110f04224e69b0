/** A clock to show. It counts while `endsAt` is set, and is frozen otherwise. */
export interface Countdown {
  style: 'seconds' | 'minutes';
  endsAt: number | null;
  /** The frozen value, or the value with which the count began. */
  initialMs: number;
  /** The value at which the progress bar is full. */
  totalMs: number;
}

export function getCountdownMs(countdown: Countdown, nowMs: number): number {
  const {endsAt, initialMs} = countdown;
  return endsAt === null
    ? initialMs
    : Math.min(initialMs, Math.max(0, endsAt - nowMs));
}

/** Rounded up. A running clock leaves 1 only when the next phase replaces it. */
export function getCountdownSec(countdown: Countdown, nowMs: number): number {
  const seconds = Math.ceil(getCountdownMs(countdown, nowMs) / 1000);
  return countdown.endsAt === null ? seconds : Math.max(1, seconds);
}

export function formatCountdown(countdown: Countdown, seconds: number): string {
  if (countdown.style === 'seconds') {
    return `${seconds}`;
  }
  return `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`;
}

/** From 1 down to 0. */
export function getCountdownFraction(
  countdown: Countdown,
  seconds: number,
): number {
  return Math.min(1, (seconds * 1000) / Math.max(1, countdown.totalMs));
}
