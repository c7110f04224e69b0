/**
 * An independent account of who has still to shoot. It knows the format, the
 * commands, the cues and what the display shows, but not the timer's segments.
 */
import {
  getCues,
  getDrillHolds,
  getRemainingMs,
  getTimerView,
} from '../../src/timer';
import type {Format, Session} from '../../src/timer';
import {getAddedCues} from './testTimer';
import type {TraceEvent} from './trace';

const HELD_COLLECT = 'held collect';
const MAKE_UP = 'make-up';

function listNumberedTurns(name: string, count: number): string[] {
  return Array.from({length: count}, (_, index) => `${name}${index + 1}`);
}

function listTurns(format: Format, isShootOff: boolean): string[] {
  const {kind, arrowsPerEnd} = format;
  const teamSize = kind === 'mixed_team' ? 2 : 3;
  const listSideTurns = (count: number) =>
    ['A', 'B'].flatMap(side => listNumberedTurns(side, count));
  if (kind === 'hold' || kind === 'pyramid') {
    return listNumberedTurns('Hold', getDrillHolds(format).length);
  }
  if (kind === 'match' || kind === 'arena') {
    return listSideTurns(isShootOff ? 1 : arrowsPerEnd);
  }
  if (format.isAlternating) {
    return listSideTurns(
      isShootOff ? teamSize : Math.ceil(arrowsPerEnd / teamSize),
    );
  }
  return format.rotation === 'ab_cd' && !isShootOff ? ['AB', 'CD'] : ['line'];
}

/** The turn that the display invites to shoot; null while it is red or navy. */
function getShownTurn(session: Session): string | null {
  const {color, caption, position, detailLabel, step} = getTimerView(session);
  if (color !== 'green' && color !== 'amber') {
    return null;
  }
  if (caption.includes('MAKE-UP')) {
    return MAKE_UP;
  }
  return position.word === 'Hold'
    ? `Hold${position.number}`
    : `${detailLabel || 'line'}${step?.number ?? ''}`;
}

function getEndKey(session: Session): string {
  const {word, number} = getTimerView(session).position;
  return word === 'Hold' ? session.id : `${session.id} ${word} ${number}`;
}

function listPendingTurnsAtStart(session: Session): string[] {
  const {position} = getTimerView(session);
  return listTurns(session.format, position.word === 'Shoot-off');
}

function removeEndedTurn(turns: string[], event: TraceEvent): string[] {
  const {before, nowMs, command} = event;
  const turn = getShownTurn(before);
  const remainingMs = getRemainingMs(before, nowMs);
  const type = command?.type;
  const isTimeout =
    remainingMs === 0 ||
    (remainingMs <= 1000 && (type === 'stop' || type === 'emergency'));
  if (turn === null || !(isTimeout || type === 'next' || type === 'done')) {
    return turns;
  }
  // A team whose clock runs out loses its other turns too.
  return before.format.isAlternating && isTimeout
    ? turns.filter(pending => pending[0] !== turn[0])
    : turns.filter(pending => pending !== turn);
}

function applyMakeUpCommand(turns: string[], event: TraceEvent): string[] {
  const withoutHold = turns.filter(turn => turn !== HELD_COLLECT);
  switch (event.command?.type) {
    case 'holdCollect':
      return [...turns, HELD_COLLECT];
    case 'makeUp':
      return [...withoutHold, MAKE_UP];
    case 'cancelMakeUp':
      return event.before.state === 'idle'
        ? withoutHold.filter(turn => turn !== MAKE_UP)
        : withoutHold;
    default:
      return turns;
  }
}

function selectTurns(turns: string[], event: TraceEvent): string[] {
  const {before, after, command} = event;
  if (command?.type === 'skipToEnd' && command.endIndex !== undefined) {
    const firstDetail = command.endIndex % 2 === 0 ? 'AB' : 'CD';
    return command.detail && command.detail !== firstDetail
      ? [command.detail]
      : listPendingTurnsAtStart(after);
  }
  return getEndKey(before) !== getEndKey(after) || command?.type === 'practice'
    ? listPendingTurnsAtStart(after)
    : turns;
}

/** For each unskipped collect signal, the turns that were still to be shot. */
export function getPendingTurnsAtCollects(events: TraceEvent[]): string[][] {
  const results: string[][] = [];
  let turns = events[0] ? listPendingTurnsAtStart(events[0].before) : [];
  for (const event of events) {
    const {before, after, nowMs, command} = event;
    turns = applyMakeUpCommand(removeEndedTurn(turns, event), event);
    const cues = command
      ? getAddedCues(before, after, nowMs)
      : getCues(before, nowMs).filter(cue => cue.atMs === nowMs);
    const hasCollect = cues.some(cue => cue.signal === 'collect');
    if (hasCollect && command?.type !== 'skipToEnd') {
      results.push(turns);
    }
    turns = selectTurns(turns, event);
  }
  return results;
}
