/** The commands of an ordinary end. Each takes effect at `atMs`. */
import type {CommandOfType, Outcome} from './commands';
import {addEmergencyIds, createEmergencyId} from './emergency';
import {createSession, selectScoringEnd, selectUpcomingEnd} from './ends';
import type {Format} from './format';
import {
  addGuard,
  completeLastSecond,
  completePhase,
  enterCollect,
  enterIdle,
  enterPhase,
  isLastSecond,
  pausePhase,
  runPhase,
  runWalkUp,
} from './phases';
import {getSegments, selectSegment} from './segments';
import {getRemainingMs, isEndOver, isRunning} from './session';
import type {Session, Side} from './session';

/** A new session that supersedes `session`, and keeps any emergency. */
export function replaceSession(
  session: Session,
  format: Format,
  atMs: number,
): Session {
  return {
    ...addEmergencyIds(createSession(format, atMs), session, atMs),
    transition: isRunning(session) ? 'halt' : 'silent',
    guardEndsAt: session.guardEndsAt,
    seq: session.seq + 1,
    changedAtMs: Math.max(atMs, session.changedAtMs + 1),
  };
}

export function applyStart(session: Session, atMs: number): Outcome {
  if (session.isAwaitingMakeUp) {
    return 'awaiting make-up';
  }
  if (session.state === 'paused') {
    return runPhase(session, getRemainingMs(session, atMs), atMs);
  }
  if (atMs < session.guardEndsAt) {
    return 'too soon';
  }
  if (isRunning(session)) {
    return 'not applicable';
  }
  // The guard keeps a double tap from also starting the new session's first end.
  return session.state === 'finished'
    ? addGuard(replaceSession(session, session.format, atMs))
    : runWalkUp(selectUpcomingEnd(session), atMs);
}

export function applyNext(session: Session, atMs: number): Outcome {
  if (session.state === 'finished') {
    return 'not applicable';
  }
  if (!isRunning(session)) {
    return applyStart(session, atMs);
  }
  if (atMs < session.guardEndsAt) {
    return 'too soon';
  }
  return isLastSecond(session, atMs)
    ? 'last second'
    : completePhase(session, atMs);
}

export function applyDone(
  session: Session,
  remoteSide: Side | undefined,
  atMs: number,
): Outcome {
  if (session.arenaTurn === null || !isRunning(session)) {
    return 'not applicable';
  }
  if (session.isWalkUp) {
    return 'walk-up';
  }
  if (!remoteSide && atMs < session.guardEndsAt) {
    return 'too soon';
  }
  return completePhase(session, atMs);
}

export function applyPause(session: Session, atMs: number): Outcome {
  if (!isRunning(session)) {
    return 'not applicable';
  }
  return isLastSecond(session, atMs)
    ? 'last second'
    : pausePhase(session, atMs);
}

export function applyStop(session: Session, atMs: number): Outcome {
  const isAtRest =
    session.state === 'finished' ||
    (session.state === 'idle' && session.breakEndsAt === null);
  if (isAtRest) {
    return 'not applicable';
  }
  const transition = isRunning(session) ? 'halt' : 'silent';
  const current = completeLastSecond(session, atMs);
  if (current.state === 'finished') {
    return {...current, transition};
  }
  const stopped = enterIdle(current, transition, atMs);
  // The guard of a phase that was stopped has nothing left to protect.
  return isEndOver(current) ? stopped : {...stopped, guardEndsAt: 0};
}

export function applySkipToEnd(
  session: Session,
  {endIndex, detail}: CommandOfType<'skipToEnd'>,
  atMs: number,
): Outcome {
  if (endIndex === undefined) {
    // The sender of a `detail` expects it to shoot, not three signals.
    return detail || isEndOver(session) || session.breakEndsAt !== null
      ? 'not applicable'
      : enterCollect(session, atMs);
  }
  if (endIndex < 0 || endIndex >= session.format.ends) {
    return 'out of range';
  }
  const target = selectScoringEnd(
    {...session, firstSide: session.openingSide, practiceEndCount: 0},
    endIndex,
  );
  const segmentIndex = detail
    ? getSegments(target).findIndex(segment => segment.detail === detail)
    : 0;
  if (segmentIndex === -1) {
    return 'out of range';
  }
  const transition = isRunning(session) ? 'halt' : 'silent';
  return {
    ...enterPhase(
      selectSegment(target, segmentIndex),
      'idle',
      transition,
      atMs,
    ),
    hasStarted: true,
    isWalkUp: false,
    guardEndsAt: isEndOver(session) ? session.guardEndsAt : 0,
  };
}

export function applyEmergency(
  session: Session,
  command: CommandOfType<'emergency'>,
  atMs: number,
): Outcome {
  const id = command.emergencyId ?? createEmergencyId(session, atMs);
  if ([...session.emergencyIds, ...session.clearedEmergencyIds].includes(id)) {
    return 'not applicable';
  }
  const added = {emergencyIds: [id], clearedEmergencyIds: []};
  return addEmergencyIds(session, added, atMs);
}

export function applyClearEmergency(
  session: Session,
  {emergencyIds = []}: CommandOfType<'clearEmergency'>,
  atMs: number,
): Outcome {
  if (!session.isEmergency) {
    return 'not applicable';
  }
  const clearedEmergencyIds =
    emergencyIds.length > 0 ? emergencyIds : session.emergencyIds;
  const added = {emergencyIds: [], clearedEmergencyIds};
  return addEmergencyIds(session, added, atMs);
}
