import type {Format} from './format';

export const SESSION_STATES = [
  'idle',
  'walkup',
  'shooting',
  'warning',
  'paused',
  'end_over',
  'finished',
] as const;

export const DETAILS = ['AB', 'CD'] as const;
export const SIDES = ['A', 'B'] as const;
export const END_KINDS = ['scoring', 'practice', 'shoot_off'] as const;

/** The ways in which a phase can begin. cues.ts gives each its sound. */
export const TRANSITIONS = [
  'walk_up',
  'detail_change',
  'shoot',
  'hold',
  'rest',
  'collect',
  'make_up_wait',
  'halt',
  'silent',
] as const;

export type SessionState = (typeof SESSION_STATES)[number];
export type Detail = (typeof DETAILS)[number];
export type Side = (typeof SIDES)[number];
export type EndKind = (typeof END_KINDS)[number];
export type Transition = (typeof TRANSITIONS)[number];

/** A plain value. All times are on the clock that linked devices share. */
export interface Session {
  id: string;
  formatId: string;
  /** A copy, so that editing or deleting the format has no effect here. */
  format: Format;
  /** A drill's hold is `shooting`, and its rest is `walkup`. */
  state: SessionState;
  /** False until the first walk-up. */
  hasStarted: boolean;
  /** Counts applied commands. Timed transitions do not change it. */
  seq: number;
  /** The time of the last command. Of two sessions, the later one wins. */
  changedAtMs: number;

  endKind: EndKind;
  /** The scoring end, from 0. In `end_over`, the end that has been shot. */
  endIndex: number;
  /** Which practice end or shoot-off this is, from 0. */
  extraEndIndex: number;
  /** Practice ends shot and planned. */
  practiceEndCount: number;

  /** Index into getSegments(session). */
  segmentIndex: number;
  /** True during the walk-up before that segment, even while paused. */
  isWalkUp: boolean;
  detailOrder: Detail[];
  currentDetail: Detail | 'none';
  arenaTurn: Side | null;
  /** The side that began the match, which is the default for each set. */
  openingSide: Side;
  /** The side that shoots first in the current or coming set. */
  firstSide: Side;
  /** Alternating teams: each clock's value when its last turn ended. */
  teamClockMs: Record<Side, number> | null;

  transition: Transition;
  /** When the current phase began or resumed. */
  phaseStartedAt: number;
  /** Null unless a phase is running. */
  phaseEndsAt: number | null;
  remainingMsAtPause: number | null;
  /** Commands that advance the line are refused before this time. */
  guardEndsAt: number;
  /** Only in `idle`. */
  breakEndsAt: number | null;

  /** The end will wait for make-up arrows instead of sounding three signals. */
  isCollectHeld: boolean;
  /** Only in `idle`: the director has to give or cancel make-up arrows. */
  isAwaitingMakeUp: boolean;
  /** Non-zero while make-up arrows replace the end's segments. */
  makeUpArrowCount: number;

  isEmergency: boolean;
  /** Raised and not cleared, in ascending order. */
  emergencyIds: number[];
  clearedEmergencyIds: number[];

  /** Set on a display that is cut off from its group; see isolateSession. */
  isIsolated: boolean;
}

/** True while a walk-up, shooting time, hold or rest is counting down. */
export function isRunning(session: Session): boolean {
  return session.phaseEndsAt !== null;
}

export function isEndOver({state}: Session): boolean {
  return state === 'end_over' || state === 'finished';
}

/** Of the running or paused phase; otherwise 0. */
export function getRemainingMs(session: Session, nowMs: number): number {
  return session.phaseEndsAt === null
    ? (session.remainingMsAtPause ?? 0)
    : Math.max(0, session.phaseEndsAt - nowMs);
}

export function getOpponent(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}
