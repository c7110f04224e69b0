/** Safe states for a device that does not know what the line is doing. */
import {advanceSession} from './advance';
import {enterIdle, pausePhase} from './phases';
import type {Session} from './session';

/**
 * The session to show after a restart: paused if its deadline is still ahead,
 * otherwise idle at the same end and detail. It is never green and has no cue.
 * It is not a command, so it does not supersede a linked device's session.
 */
export function restoreSession(session: Session, nowMs: number): Session {
  // The system time may have been set back while the app was not running.
  const shiftMs = Math.min(0, nowMs - session.phaseStartedAt);
  const shifted = shiftSession(session, shiftMs);
  const {phaseEndsAt} = shifted;
  const restored =
    phaseEndsAt !== null && phaseEndsAt <= nowMs
      ? enterIdle(shifted, 'silent', nowMs)
      : advanceSession(pausePhase(shifted, nowMs), nowMs);
  return {...restored, transition: 'silent', guardEndsAt: 0, isIsolated: false};
}

/** Moves every time of `session` onto a clock that reads `shiftMs` more. */
export function shiftSession(session: Session, shiftMs: number): Session {
  const {phaseEndsAt, breakEndsAt} = session;
  return {
    ...session,
    changedAtMs: session.changedAtMs + shiftMs,
    phaseStartedAt: session.phaseStartedAt + shiftMs,
    guardEndsAt: session.guardEndsAt + shiftMs,
    phaseEndsAt: phaseEndsAt === null ? null : phaseEndsAt + shiftMs,
    breakEndsAt: breakEndsAt === null ? null : breakEndsAt + shiftMs,
  };
}

/**
 * For a display that is cut off from its group. A walk-up stops at once and a
 * shooting time counts to 0; it then waits on red, with the halt tone. It never
 * turns green or sounds three signals until a command clears `isIsolated`.
 */
export function isolateSession(session: Session, nowMs: number): Session {
  const current = {...advanceSession(session, nowMs), isIsolated: true};
  return current.state === 'walkup'
    ? enterIdle(current, 'halt', nowMs)
    : current;
}
