import {isLastEnd, selectUpcomingEnd} from './ends';
import {
  findNextSegmentIndex,
  getCurrentSegment,
  selectSegment,
} from './segments';
import {getRemainingMs, isRunning} from './session';
import type {Session, SessionState, Transition} from './session';

/** Long enough to absorb a double tap, or a tap just as time runs out. */
const GUARD_MS = 2000;

const LAST_SECOND_MS = 1000;

export function enterPhase(
  session: Session,
  state: SessionState,
  transition: Transition,
  atMs: number,
): Session {
  return {
    ...session,
    state,
    transition,
    phaseStartedAt: atMs,
    phaseEndsAt: null,
    remainingMsAtPause: null,
    breakEndsAt: null,
  };
}

export function addGuard(session: Session): Session {
  return {...session, guardEndsAt: session.phaseStartedAt + GUARD_MS};
}

/** Runs the current walk-up or segment for `durationMs`, with its signal. */
export function runPhase(
  session: Session,
  durationMs: number,
  atMs: number,
): Session {
  const {kind} = getCurrentSegment(session);
  const transition = session.isWalkUp ? 'walk_up' : kind;
  const state = session.isWalkUp || kind === 'rest' ? 'walkup' : 'shooting';
  return {
    ...addGuard(enterPhase(session, state, transition, atMs)),
    hasStarted: true,
    phaseEndsAt: atMs + durationMs,
  };
}

export function runWalkUp(session: Session, atMs: number): Session {
  const durationMs = session.format.walkUpSec * 1000;
  return runPhase({...session, isWalkUp: true}, durationMs, atMs);
}

function runSegment(session: Session, atMs: number): Session {
  const {durationMs} = getCurrentSegment(session);
  return runPhase({...session, isWalkUp: false}, durationMs, atMs);
}

/** The only transition that sounds three signals. */
export function enterCollect(session: Session, atMs: number): Session {
  const state = isLastEnd(session) ? 'finished' : 'end_over';
  return {
    ...addGuard(enterPhase(session, state, 'collect', atMs)),
    hasStarted: true,
    isWalkUp: false,
    isCollectHeld: false,
    isAwaitingMakeUp: false,
    firstSide: session.openingSide,
  };
}

function enterMakeUpWait(session: Session, atMs: number): Session {
  return {
    ...addGuard(enterPhase(session, 'idle', 'make_up_wait', atMs)),
    isCollectHeld: false,
    isAwaitingMakeUp: true,
  };
}

function stopTeamClock(session: Session, atMs: number): Session {
  const {teamClockMs, arenaTurn} = session;
  if (!teamClockMs || !arenaTurn) {
    return session;
  }
  const remainingMs = getRemainingMs(session, atMs);
  return {...session, teamClockMs: {...teamClockMs, [arenaTurn]: remainingMs}};
}

/** Ends the running phase at `atMs`, and begins whatever follows it. */
export function completePhase(session: Session, atMs: number): Session {
  if (session.isWalkUp) {
    return runSegment(session, atMs);
  }
  const completed = stopTeamClock(session, atMs);
  const nextIndex = findNextSegmentIndex(completed);
  if (nextIndex === null) {
    return completed.isCollectHeld
      ? enterMakeUpWait(completed, atMs)
      : enterCollect(completed, atMs);
  }
  const next = selectSegment(completed, nextIndex);
  return getCurrentSegment(next).hasWalkUp
    ? {...runWalkUp(next, atMs), transition: 'detail_change'}
    : runSegment(next, atMs);
}

/** The start of the end's last second; null unless its last phase is running. */
export function getLastSecondStartMs(session: Session): number | null {
  const {phaseEndsAt} = session;
  return phaseEndsAt === null || isRunning(completePhase(session, phaseEndsAt))
    ? null
    : phaseEndsAt - LAST_SECOND_MS;
}

/**
 * A command can take up to a second to arrive. Within this second another
 * display may already have sounded three signals, which cannot be taken back.
 */
export function isLastSecond(session: Session, atMs: number): boolean {
  return atMs >= (getLastSecondStartMs(session) ?? Infinity);
}

/** Counts the end as over if it is in its last second. */
export function completeLastSecond(session: Session, atMs: number): Session {
  if (!isLastSecond(session, atMs)) {
    return session;
  }
  return completePhase({...session, phaseEndsAt: atMs}, atMs);
}

/** Pauses a running phase, with the halt tone. */
export function pausePhase(session: Session, atMs: number): Session {
  if (!isRunning(session)) {
    return session;
  }
  return {
    ...enterPhase(session, 'paused', 'halt', atMs),
    remainingMsAtPause: getRemainingMs(session, atMs),
  };
}

/** Goes to `idle` at the same end and detail; from `end_over`, the next end. */
export function enterIdle(
  session: Session,
  transition: 'halt' | 'silent',
  atMs: number,
): Session {
  const upcoming = selectUpcomingEnd(session);
  const isRest = getCurrentSegment(upcoming).kind === 'rest';
  // A drill continues with the next hold, or repeats its last one.
  const segmentIndex = isRest
    ? (findNextSegmentIndex(upcoming) ?? upcoming.segmentIndex - 1)
    : upcoming.segmentIndex;
  return {
    ...enterPhase(
      selectSegment(upcoming, segmentIndex),
      'idle',
      transition,
      atMs,
    ),
    isWalkUp: false,
    isAwaitingMakeUp:
      upcoming.isAwaitingMakeUp || upcoming.makeUpArrowCount > 0,
  };
}
