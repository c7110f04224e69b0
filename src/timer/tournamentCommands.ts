/** The commands of the More sheet. Each takes effect at `atMs`. */
import {BREAK_MINUTES_RANGE, PRACTICE_ENDS_RANGE} from './commands';
import type {Outcome} from './commands';
import {
  isBetweenEnds,
  selectEnd,
  selectPracticeEnd,
  selectUpcomingEnd,
} from './ends';
import {getArrowSec, isDrill, isHeadToHead, isMatch} from './format';
import {SECONDS_RANGE} from './formatSchema';
import {
  enterCollect,
  enterIdle,
  enterPhase,
  isLastSecond,
  runPhase,
  runWalkUp,
} from './phases';
import {getArrowCount, getCurrentSegment, selectSegment} from './segments';
import {isEndOver} from './session';
import type {Session, Side} from './session';

/** A local command has passed no schema, and 0 s would sound three signals. */
function isInRange(value: number, range: {min: number; max: number}): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

function isBeforeScoring(session: Session): boolean {
  const {endKind, endIndex} = selectUpcomingEnd(session);
  return isBetweenEnds(session) && endKind !== 'shoot_off' && endIndex === 0;
}

export function applyChooseFirstSide(session: Session, side: Side): Outcome {
  if (!isHeadToHead(session.format) || !isBetweenEnds(session)) {
    return 'not applicable';
  }
  const openingSide = isBeforeScoring(session) ? side : session.openingSide;
  return selectSegment({...session, firstSide: side, openingSide}, 0);
}

export function applyFinish(session: Session, atMs: number): Outcome {
  if (!isBetweenEnds(session) || isBeforeScoring(session)) {
    return 'not applicable';
  }
  // From `end_over` the three signals that may still be sounding continue.
  return session.state === 'end_over'
    ? {...session, state: 'finished'}
    : {
        ...enterPhase(session, 'finished', 'silent', atMs),
        isCollectHeld: false,
      };
}

export function applyPractice(session: Session, endCount: number): Outcome {
  if (isDrill(session.format) || !isBeforeScoring(session)) {
    return 'not applicable';
  }
  if (!isInRange(endCount, PRACTICE_ENDS_RANGE)) {
    return 'out of range';
  }
  if (session.state === 'end_over') {
    return {...session, practiceEndCount: session.extraEndIndex + 1 + endCount};
  }
  const shotCount =
    session.endKind === 'practice'
      ? session.extraEndIndex
      : session.practiceEndCount;
  const planned = {...session, practiceEndCount: shotCount + endCount};
  return selectPracticeEnd(planned, shotCount);
}

export function applyHoldCollect(session: Session, atMs: number): Outcome {
  const {format} = session;
  if (
    isDrill(format) ||
    isHeadToHead(format) ||
    isBetweenEnds(session) ||
    isEndOver(session) ||
    session.isCollectHeld ||
    session.isAwaitingMakeUp
  ) {
    return 'not applicable';
  }
  return isLastSecond(session, atMs)
    ? 'last second'
    : {...session, isCollectHeld: true};
}

export function applyMakeUp(
  session: Session,
  arrowCount: number,
  atMs: number,
): Outcome {
  if (!session.isAwaitingMakeUp) {
    return 'not applicable';
  }
  if (!isInRange(arrowCount, {min: 1, max: session.format.arrowsPerEnd})) {
    return 'out of range';
  }
  if (atMs < session.guardEndsAt) {
    return 'too soon';
  }
  const makeUp = {
    ...session,
    isAwaitingMakeUp: false,
    isCollectHeld: false,
    makeUpArrowCount: arrowCount,
  };
  return runWalkUp(selectSegment(makeUp, 0), atMs);
}

export function applyCancelMakeUp(session: Session, atMs: number): Outcome {
  if (session.isAwaitingMakeUp) {
    return atMs < session.guardEndsAt
      ? 'too soon'
      : enterCollect(session, atMs);
  }
  if (!session.isCollectHeld) {
    return 'not applicable';
  }
  return isLastSecond(session, atMs)
    ? 'last second'
    : {...session, isCollectHeld: false};
}

function isShootingPaused({state, isWalkUp, format}: Session): boolean {
  return state === 'paused' && !isWalkUp && !isDrill(format);
}

export function applyRestartWithTime(
  session: Session,
  remainingSec: number,
  atMs: number,
): Outcome {
  if (!isShootingPaused(session)) {
    return 'not applicable';
  }
  return isInRange(remainingSec, SECONDS_RANGE)
    ? runPhase(session, remainingSec * 1000, atMs)
    : 'out of range';
}

export function applyRestartWithArrows(
  session: Session,
  arrowCount: number,
  atMs: number,
): Outcome {
  const {format} = session;
  if (!isShootingPaused(session) || isMatch(format)) {
    return 'not applicable';
  }
  return isInRange(arrowCount, {min: 1, max: getArrowCount(session)})
    ? runPhase(session, arrowCount * getArrowSec(format) * 1000, atMs)
    : 'out of range';
}

export function applyRestartDetail(session: Session, atMs: number): Outcome {
  return session.state === 'paused' &&
    getCurrentSegment(session).kind === 'shoot'
    ? runWalkUp(session, atMs)
    : 'not applicable';
}

export function applyShootOff(session: Session, atMs: number): Outcome {
  if (session.state !== 'finished' || isDrill(session.format)) {
    return 'not applicable';
  }
  const shootOff = selectEnd(
    {...session, firstSide: session.openingSide},
    {
      endKind: 'shoot_off',
      endIndex: session.endIndex,
      extraEndIndex:
        session.endKind === 'shoot_off' ? session.extraEndIndex + 1 : 0,
    },
  );
  return enterPhase(shootOff, 'idle', 'silent', atMs);
}

export function applyStartBreak(
  session: Session,
  minutes: number,
  atMs: number,
): Outcome {
  if (isDrill(session.format) || !isBetweenEnds(session)) {
    return 'not applicable';
  }
  if (!isInRange(minutes, BREAK_MINUTES_RANGE)) {
    return 'out of range';
  }
  const breakEndsAt = atMs + minutes * 60_000;
  return {...enterIdle(session, 'silent', atMs), breakEndsAt};
}
