import isEqual from 'fast-deep-equal';
import {
  addEmergencyIds,
  advanceSession,
  COMMAND_EXPIRY_MS,
  completeLastSecond,
  isEndOver,
  isRunning,
  pausePhase,
} from '../timer';
import type {Session} from '../timer';
import {MAX_CLOCK_CORRECTION_MS} from './protocol';

export interface MergeOptions {
  own: Session;
  incoming: Session;
  /**
   * `own` and `incoming` win outright. Otherwise the later `changedAtMs` wins,
   * and the value says which session wins a tie.
   */
  priority: 'own' | 'incoming' | 'own on tie' | 'incoming on tie';
  /** True on a controller with several displays. */
  isGroup: boolean;
  nowMs: number;
}

/** Stops the line now, with the halt tone, and supersedes `session` everywhere. */
export function haltSession(session: Session, nowMs: number): Session {
  return {
    ...pausePhase(completeLastSecond(session, nowMs), nowMs),
    transition: 'halt',
    phaseStartedAt: nowMs,
    changedAtMs: Math.max(nowMs, session.changedAtMs + 1),
  };
}

function isHolding(session: Session): boolean {
  return session.isIsolated && session.state === 'idle';
}

function selectOnTie({own, incoming, priority}: MergeOptions): Session {
  // Three signals have sounded somewhere, so a display's hold cannot undo them.
  if (isEndOver(own) && isHolding(incoming)) {
    return own;
  }
  return priority === 'own on tie' ? own : incoming;
}

/** True if `running` has a later command that was given without knowing of `halted`. */
function isRacingHalt(
  halted: Session,
  running: Session,
  nowMs: number,
): boolean {
  const isRecentHalt =
    halted.transition === 'halt' &&
    !halted.isIsolated &&
    nowMs - halted.phaseStartedAt <= COMMAND_EXPIRY_MS;
  const isUnaware =
    running.seq <= halted.seq || running.phaseStartedAt < halted.phaseStartedAt;
  return (
    isRecentHalt &&
    isRunning(running) &&
    isUnaware &&
    running.changedAtMs >= halted.changedAtMs
  );
}

function selectWinner(options: MergeOptions): Session {
  const {own, incoming, priority, isGroup, nowMs} = options;
  if (priority === 'own' || priority === 'incoming') {
    return options[priority];
  }
  // A pause or stop must not be undone by a press that merely came a moment later.
  if (isRacingHalt(own, incoming, nowMs)) {
    return {...own, changedAtMs: incoming.changedAtMs + 1};
  }
  if (isRacingHalt(incoming, own, nowMs)) {
    return {...incoming, changedAtMs: own.changedAtMs + 1};
  }
  if (incoming.changedAtMs === own.changedAtMs) {
    return selectOnTie(options);
  }
  if (incoming.changedAtMs < own.changedAtMs) {
    return own;
  }
  const isLate = nowMs - incoming.changedAtMs > COMMAND_EXPIRY_MS;
  if (!isGroup || !isLate) {
    return incoming;
  }
  // The other displays have had no signal for that change.
  return isRunning(incoming) || isRunning(own)
    ? haltSession(incoming, nowMs)
    : {...incoming, transition: 'silent'};
}

/** One session from two. It keeps the raised and cleared emergencies of both. */
export function mergeSessions(options: MergeOptions): Session {
  const {nowMs} = options;
  const own = advanceSession(options.own, nowMs);
  const incoming = advanceSession(options.incoming, nowMs);
  const winner = selectWinner({...options, own, incoming});

  const ids = {
    emergencyIds: [...own.emergencyIds, ...incoming.emergencyIds],
    clearedEmergencyIds: [
      ...own.clearedEmergencyIds,
      ...incoming.clearedEmergencyIds,
    ],
  };
  return {
    ...addEmergencyIds(winner, ids, nowMs),
    seq: Math.max(own.seq, incoming.seq),
  };
}

/** Looks ahead, since one device may already have passed a deadline. */
export function isSameSession(
  left: Session,
  right: Session,
  nowMs: number,
): boolean {
  const horizonMs = nowMs + MAX_CLOCK_CORRECTION_MS;
  return isEqual(
    advanceSession(left, horizonMs),
    advanceSession(right, horizonMs),
  );
}
