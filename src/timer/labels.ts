import {getDrillHolds} from './drills';
import {isDrill, isHeadToHead, isMatch} from './format';
import type {Format} from './format';
import {getCurrentSegment, getSegments} from './segments';
import type {Session} from './session';

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "45 s", "1 min 45 s" or "2 h 5 min". */
export function formatDuration(totalSec: number): string {
  const parts = [
    [Math.floor(totalSec / 3600), 'h'],
    [Math.floor(totalSec / 60) % 60, 'min'],
    [totalSec % 60, 's'],
  ];
  return parts
    .filter(([value]) => value !== 0)
    .map(part => part.join(' '))
    .join(' ');
}

/** What this format calls an end. */
export function getEndNoun(format: Format): 'end' | 'set' {
  return isHeadToHead(format) ? 'set' : 'end';
}

/** What this format calls a whole session. */
export function getSessionNoun(format: Format): 'round' | 'match' | 'drill' {
  if (isDrill(format)) {
    return 'drill';
  }
  return isHeadToHead(format) ? 'match' : 'round';
}

/** "3 arrows · 20 ends · AB/CD". */
export function describeFormat(format: Format): string {
  if (isDrill(format)) {
    const holdCount = getDrillHolds(format).length;
    return `${formatCount(holdCount, 'hold')} · ${format.restSec} s rest`;
  }
  return [
    formatCount(format.arrowsPerEnd, 'arrow'),
    formatCount(format.ends, getEndNoun(format)),
    ...(format.rotation === 'ab_cd' ? ['AB/CD'] : []),
    ...(isMatch(format) || format.isAlternating ? ['alternating'] : []),
  ].join(' · ');
}

export interface Position {
  /** "End", "Set", "Practice", "Shoot-off" or "Hold". */
  word: string;
  number: number;
  /** Null where there is no fixed total. */
  total: number | null;
}

export function getPosition(session: Session): Position {
  const {format, endKind} = session;
  if (isDrill(format)) {
    const {stepNumber} = getCurrentSegment(session);
    const total = getSegments(session).length / 2;
    return {word: 'Hold', number: stepNumber, total};
  }
  if (endKind === 'scoring') {
    const word = isHeadToHead(format) ? 'Set' : 'End';
    return {word, number: session.endIndex + 1, total: format.ends};
  }
  const word = endKind === 'practice' ? 'Practice' : 'Shoot-off';
  return {word, number: session.extraEndIndex + 1, total: null};
}

/** "End 3" or "Practice 1". */
export function getPositionName(session: Session): string {
  const {word, number} = getPosition(session);
  return `${word} ${number}`;
}

/** "End 3 of 20" or "Practice 1". */
export function describePosition(session: Session): string {
  const {total} = getPosition(session);
  const name = getPositionName(session);
  return total === null ? name : `${name} of ${total}`;
}
