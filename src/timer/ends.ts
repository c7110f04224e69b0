import type {Format} from './format';
import {getShootingSec, selectSegment} from './segments';
import type {Session} from './session';

type EndPosition = Pick<Session, 'endKind' | 'endIndex' | 'extraEndIndex'>;

/** Moves to the first segment of an end, and leaves the phase as it is. */
export function selectEnd(session: Session, position: EndPosition): Session {
  const moved: Session = {
    ...session,
    ...position,
    isCollectHeld: false,
    isAwaitingMakeUp: false,
    makeUpArrowCount: 0,
  };
  if (!session.format.isAlternating) {
    return selectSegment(moved, 0);
  }
  const clockMs = getShootingSec(moved) * 1000;
  return selectSegment({...moved, teamClockMs: {A: clockMs, B: clockMs}}, 0);
}

export function selectScoringEnd(session: Session, endIndex: number): Session {
  return selectEnd(session, {endKind: 'scoring', endIndex, extraEndIndex: 0});
}

/** Practice end `extraEndIndex` if it is planned, otherwise scoring end 1. */
export function selectPracticeEnd(
  session: Session,
  extraEndIndex: number,
): Session {
  return extraEndIndex < session.practiceEndCount
    ? selectEnd(session, {endKind: 'practice', endIndex: 0, extraEndIndex})
    : selectScoringEnd(session, 0);
}

export function isLastEnd({endKind, endIndex, format}: Session): boolean {
  return (
    endKind === 'shoot_off' ||
    (endKind === 'scoring' && endIndex === format.ends - 1)
  );
}

/** In `end_over`, moves to the next end. In any other state, stays. */
export function selectUpcomingEnd(session: Session): Session {
  if (session.state !== 'end_over') {
    return session;
  }
  return session.endKind === 'practice'
    ? selectPracticeEnd(session, session.extraEndIndex + 1)
    : selectScoringEnd(session, session.endIndex + 1);
}

/** True if the next start begins an end from its first segment. */
export function isBetweenEnds(session: Session): boolean {
  return (
    session.state === 'end_over' ||
    (session.state === 'idle' &&
      session.segmentIndex === 0 &&
      !session.isAwaitingMakeUp)
  );
}

export function createSession(format: Format, nowMs: number): Session {
  const session: Session = {
    id: `${format.kind}-${Math.round(nowMs).toString(36)}`,
    formatId: format.id,
    format,
    state: 'idle',
    hasStarted: false,
    seq: 0,
    changedAtMs: nowMs,
    endKind: 'scoring',
    endIndex: 0,
    extraEndIndex: 0,
    practiceEndCount: 0,
    segmentIndex: 0,
    isWalkUp: false,
    detailOrder: [],
    currentDetail: 'none',
    arenaTurn: null,
    openingSide: 'A',
    firstSide: 'A',
    teamClockMs: null,
    transition: 'silent',
    phaseStartedAt: nowMs,
    phaseEndsAt: null,
    remainingMsAtPause: null,
    guardEndsAt: 0,
    breakEndsAt: null,
    isCollectHeld: false,
    isAwaitingMakeUp: false,
    makeUpArrowCount: 0,
    isEmergency: false,
    emergencyIds: [],
    clearedEmergencyIds: [],
    isIsolated: false,
  };
  return selectScoringEnd(session, 0);
}
