import {completeLastSecond, pausePhase} from './phases';
import type {Session} from './session';

/** Bounds each list, and so the size of a `state` message. */
export const MAX_EMERGENCY_IDS = 50;

/** An id further ahead than this is not a time, and new ids do not follow it. */
const MAX_ID_LEAD_MS = 365 * 24 * 3_600_000;

function sortUniqueIds(ids: readonly number[]): number[] {
  return [...new Set(ids)].sort((left, right) => left - right);
}

/**
 * An id is a time in milliseconds that `session` does not know yet. It is above
 * the known ids, since the lowest are dropped from a full list.
 */
export function createEmergencyId(session: Session, nowMs: number): number {
  const knownIds = [...session.emergencyIds, ...session.clearedEmergencyIds];
  const plausibleIds = knownIds.filter(id => id < nowMs + MAX_ID_LEAD_MS);
  let newId = Math.max(Math.round(nowMs), ...plausibleIds);
  while (knownIds.includes(newId)) {
    newId += 1;
  }
  return newId;
}

/**
 * Freezes the clock and drops the phase's cue. The emergency sounds instead,
 * and clearing it must not bring back a signal that it interrupted.
 */
function freezeForEmergency(session: Session, atMs: number): Session {
  const frozen = pausePhase(completeLastSecond(session, atMs), atMs);
  return {...frozen, transition: 'silent'};
}

/**
 * Adds raised and cleared ids to those of `session`, and freezes its clock at
 * `atMs` if an emergency then holds. A cleared id is never raised again.
 */
export function addEmergencyIds(
  session: Session,
  added: Pick<Session, 'emergencyIds' | 'clearedEmergencyIds'>,
  atMs: number,
): Session {
  const clearedIds = [
    ...session.clearedEmergencyIds,
    ...added.clearedEmergencyIds,
  ];
  const emergencyIds = sortUniqueIds([
    ...session.emergencyIds,
    ...added.emergencyIds,
  ])
    .filter(id => !clearedIds.includes(id))
    .slice(-MAX_EMERGENCY_IDS);
  const isEmergency = emergencyIds.length > 0;
  return {
    ...(isEmergency ? freezeForEmergency(session, atMs) : session),
    isEmergency,
    emergencyIds,
    clearedEmergencyIds: sortUniqueIds(clearedIds).slice(-MAX_EMERGENCY_IDS),
  };
}
