import {completePhase, enterIdle, enterPhase} from './phases';
import {isRunning} from './session';
import type {Session} from './session';

function getWarningStartMs(session: Session): number | null {
  const {state, phaseEndsAt, format} = session;
  return state === 'shooting' && phaseEndsAt !== null && format.warnSec > 0
    ? phaseEndsAt - format.warnSec * 1000
    : null;
}

/** When the session next changes without a command; null if it never does. */
export function getNextChangeMs(session: Session): number | null {
  return (
    getWarningStartMs(session) ?? session.phaseEndsAt ?? session.breakEndsAt
  );
}

/** An isolated display waits on red instead of beginning the next phase. */
function completeIsolatedPhase(session: Session, atMs: number): Session {
  const next = completePhase(session, atMs);
  return enterIdle(isRunning(next) ? next : session, 'halt', atMs);
}

function applyTimedChange(session: Session, atMs: number): Session {
  if (getWarningStartMs(session) !== null) {
    return {...session, state: 'warning'};
  }
  if (!isRunning(session)) {
    return enterPhase(session, 'idle', 'silent', atMs);
  }
  return session.isIsolated
    ? completeIsolatedPhase(session, atMs)
    : completePhase(session, atMs);
}

/**
 * The session at `nowMs`, across any number of phases; the same object if
 * nothing has changed. Each phase begins at the previous one's deadline, so a
 * late call causes no drift.
 */
export function advanceSession(session: Session, nowMs: number): Session {
  let current = session;
  let changeMs = getNextChangeMs(current);
  while (changeMs !== null && changeMs <= nowMs) {
    current = applyTimedChange(current, changeMs);
    changeMs = getNextChangeMs(current);
  }
  return current;
}
