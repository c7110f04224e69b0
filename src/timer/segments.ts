import {getDrillHolds} from './drills';
import {getArrowSec, isDrill, isMatch, isTeam} from './format';
import type {Format} from './format';
import {getOpponent} from './session';
import type {Detail, Session, Side} from './session';

/** One timed part of an end. Formats differ only in their list of these. */
export interface Segment {
  kind: 'shoot' | 'hold' | 'rest';
  durationMs: number;
  /** A walk-up precedes it. A start from `idle` always has one. */
  hasWalkUp: boolean;
  detail: Detail | null;
  side: Side | null;
  /** From 1: the arrow of a match, the turn of a team or the hold of a drill. */
  stepNumber: number;
}

const TEAM_SHOOT_OFF_SEC_PER_ARROW = 20;

function createSegment(durationSec: number, fields: Partial<Segment>): Segment {
  return {
    kind: 'shoot',
    durationMs: durationSec * 1000,
    hasWalkUp: false,
    detail: null,
    side: null,
    stepNumber: 1,
    ...fields,
  };
}

function getTeamSize(format: Format): number {
  return format.kind === 'mixed_team' ? 2 : 3;
}

/** The arrows that one archer or team shoots in the current end. */
export function getArrowCount(session: Session): number {
  const {format} = session;
  if (session.makeUpArrowCount > 0) {
    return session.makeUpArrowCount;
  }
  if (session.endKind === 'shoot_off') {
    return isTeam(format) ? getTeamSize(format) : 1;
  }
  return format.arrowsPerEnd;
}

/** The time for those arrows, in a format that is not a match or a drill. */
export function getShootingSec(session: Session): number {
  const {format} = session;
  if (session.makeUpArrowCount > 0) {
    return session.makeUpArrowCount * getArrowSec(format);
  }
  if (session.endKind !== 'shoot_off') {
    return format.shootSec;
  }
  return isTeam(format)
    ? getTeamSize(format) * TEAM_SHOOT_OFF_SEC_PER_ARROW
    : getArrowSec(format);
}

function getLineSegments(session: Session): Segment[] {
  const {format, endKind} = session;
  const durationSec = getShootingSec(session);
  if (
    format.rotation === 'none' ||
    endKind === 'shoot_off' ||
    session.makeUpArrowCount > 0
  ) {
    return [createSegment(durationSec, {})];
  }
  const rotationIndex =
    endKind === 'practice' ? session.extraEndIndex : session.endIndex;
  const details: Detail[] =
    rotationIndex % 2 === 0 ? ['AB', 'CD'] : ['CD', 'AB'];
  return details.map(detail =>
    createSegment(durationSec, {detail, hasWalkUp: true}),
  );
}

function getTurnCount(session: Session): number {
  const arrowCount = getArrowCount(session);
  return isMatch(session.format) || session.endKind === 'shoot_off'
    ? arrowCount
    : Math.ceil(arrowCount / getTeamSize(session.format));
}

function getAlternatingSegments(session: Session): Segment[] {
  const {format, firstSide, teamClockMs} = session;
  return Array.from({length: getTurnCount(session) * 2}, (_, index) => {
    const side = index % 2 === 0 ? firstSide : getOpponent(firstSide);
    return createSegment(getArrowSec(format), {
      side,
      stepNumber: Math.floor(index / 2) + 1,
      ...(teamClockMs && {durationMs: teamClockMs[side]}),
    });
  });
}

// The largest pyramid has 2,398 segments, and each transition reads the list.
const drillSegmentCache = new WeakMap<Format, Segment[]>();

function getDrillSegments(format: Format): Segment[] {
  const segments =
    drillSegmentCache.get(format) ??
    getDrillHolds(format).flatMap((holdSec, index) => [
      createSegment(holdSec, {kind: 'hold', stepNumber: index + 1}),
      createSegment(format.restSec ?? 0, {kind: 'rest', stepNumber: index + 1}),
    ]);
  drillSegmentCache.set(format, segments);
  return segments;
}

export function getSegments(session: Session): readonly Segment[] {
  const {format} = session;
  if (isDrill(format)) {
    return getDrillSegments(format);
  }
  return isMatch(format) || format.isAlternating
    ? getAlternatingSegments(session)
    : getLineSegments(session);
}

export function getCurrentSegment(session: Session): Segment {
  const segment = getSegments(session)[session.segmentIndex];
  if (!segment) {
    throw new RangeError(
      `segmentIndex ${session.segmentIndex} is out of range`,
    );
  }
  return segment;
}

/** Null after the last one. A team whose clock has run out has no more turns. */
export function findNextSegmentIndex(session: Session): number | null {
  const nextIndex = getSegments(session).findIndex(
    (segment, index) => index > session.segmentIndex && segment.durationMs > 0,
  );
  return nextIndex === -1 ? null : nextIndex;
}

/** Sets `segmentIndex` and the fields that follow from it. */
export function selectSegment(session: Session, segmentIndex: number): Session {
  const {detail, side} = getCurrentSegment({...session, segmentIndex});
  return {
    ...session,
    segmentIndex,
    detailOrder: detail
      ? getSegments(session).flatMap(segment => segment.detail ?? [])
      : [],
    currentDetail: detail ?? 'none',
    arenaTurn: side,
  };
}
