/** The timings of the watchOS and Wear OS apps. */
import type {WatchState} from '../../src/core/watch/messages';

export const REFRESH_INTERVAL_MS = 1000;
/** From the expiry of a state until "Phone unreachable". */
export const UNREACHABLE_DELAY_MS = 2000;
const STATE_TIMEOUT_MS = 3000;
const DEADLINE_GRACE_MS = 500;

/** How long a state may be shown if no newer one arrives. */
export function getStateLifetimeMs({
  isCounting,
  remainingMs,
}: Pick<WatchState, 'isCounting' | 'remainingMs'>): number {
  return isCounting
    ? Math.min(STATE_TIMEOUT_MS, remainingMs + DEADLINE_GRACE_MS)
    : STATE_TIMEOUT_MS;
}
