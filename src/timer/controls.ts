/** Which controls apply, derived by trying each command on the session. */
import {applyCommand} from './applyCommand';
import type {Command, CommandType} from './commands';
import {selectScoringEnd, selectUpcomingEnd} from './ends';
import {isDrill} from './format';
import {getEndNoun, getPositionName, getSessionNoun} from './labels';
import {completePhase, getLastSecondStartMs} from './phases';
import {getCurrentSegment, getSegments} from './segments';
import {isEndOver, isRunning} from './session';
import type {Detail, Session} from './session';

export interface Controls {
  mainCommand: 'start' | 'next';
  mainLabel: 'Start' | 'Next';
  /** What the main button will do: "Call CD to the line". */
  mainCaption: string;
  isMainEnabled: boolean;
  isPauseEnabled: boolean;
  isStopEnabled: boolean;
}

function describeCall(session: Session): string {
  const {detail, side, stepNumber} = getCurrentSegment(session);
  if (isDrill(session.format)) {
    return stepNumber === 1
      ? 'Begin the drill'
      : `Go on with hold ${stepNumber}`;
  }
  if (side) {
    return `${getPositionName(session)}: ${side} shoots first`;
  }
  return `Call ${detail ?? 'the archers'} to the line`;
}

function describeNext(next: Session): string {
  const {kind, side} = getCurrentSegment(next);
  if (next.isAwaitingMakeUp) {
    return 'Wait for make-up arrows';
  }
  if (isEndOver(next)) {
    return isDrill(next.format)
      ? 'Finish the drill'
      : `Finish the ${getEndNoun(next.format)} and collect`;
  }
  if (next.isWalkUp) {
    return describeCall(next);
  }
  if (kind !== 'shoot') {
    return `Begin the ${kind}`;
  }
  return side ? `Give the turn to ${side}` : 'Begin shooting now';
}

function getMainCaption(session: Session, nowMs: number): string {
  if (session.isEmergency) {
    return 'Clear the emergency first';
  }
  if (session.isAwaitingMakeUp) {
    return 'Choose the make-up arrows';
  }
  if (isRunning(session)) {
    return describeNext(completePhase(session, nowMs));
  }
  if (session.state === 'paused') {
    return session.isWalkUp ? 'Resume the walk-up' : 'Resume the clock';
  }
  return session.state === 'finished'
    ? `Set up a new ${getSessionNoun(session.format)}`
    : describeCall(selectUpcomingEnd(session));
}

export function getControls(session: Session, nowMs: number): Controls {
  const isAccepted = (command: Command) =>
    applyCommand(session, command, nowMs).refusal === null;
  const mainCommand = isRunning(session) ? 'next' : 'start';
  return {
    mainCommand,
    mainLabel: mainCommand === 'next' ? 'Next' : 'Start',
    mainCaption: getMainCaption(session, nowMs),
    isMainEnabled: isAccepted({type: mainCommand}),
    isPauseEnabled: isAccepted({type: 'pause'}),
    isStopEnabled: isAccepted({type: 'stop'}),
  };
}

/** When getControls next changes for this same session; null if never. */
export function getNextControlsChangeMs(
  session: Session,
  nowMs: number,
): number | null {
  const changeTimes = [session.guardEndsAt, getLastSecondStartMs(session) ?? 0];
  const futureTimes = changeTimes.filter(timeMs => timeMs > nowMs);
  return futureTimes.length > 0 ? Math.min(...futureTimes) : null;
}

const OCCASIONAL_COMMANDS: readonly Command[] = [
  {type: 'makeUp', arrowCount: 1},
  {type: 'cancelMakeUp'},
  {type: 'restartWithArrows', arrowCount: 1},
  {type: 'restartWithTime', remainingSec: 1},
  {type: 'restartDetail'},
  {type: 'holdCollect'},
  {type: 'chooseFirstSide', side: 'A'},
  {type: 'practice', endCount: 1},
  {type: 'shootOff'},
  {type: 'startBreak', minutes: 1},
  {type: 'skipToEnd'},
  {type: 'finish'},
];

/** The commands of the More and Skip sheets that apply in this phase. */
export function getOccasionalCommands(session: Session): CommandType[] {
  return OCCASIONAL_COMMANDS.filter(command => {
    const {refusal} = applyCommand(session, command, session.phaseStartedAt);
    return [null, 'too soon', 'last second'].includes(refusal);
  }).map(command => command.type);
}

/** Who loses shooting time if the end is skipped: "AB", "CD", "A" or "B". */
export function getPendingShooters(session: Session): string[] {
  if (isEndOver(session) || session.isAwaitingMakeUp) {
    return [];
  }
  const names = getSegments(session)
    .slice(session.segmentIndex)
    .flatMap(({detail, side, durationMs}) =>
      durationMs > 0 ? (detail ?? side ?? []) : [],
    );
  return [...new Set(names)];
}

/** The details of scoring end `endIndex`, in order. Empty without a rotation. */
export function getDetailOrder(session: Session, endIndex: number): Detail[] {
  return selectScoringEnd(session, endIndex).detailOrder;
}

/** How many practice ends are planned and still to shoot. */
export function getPendingPracticeCount(session: Session): number {
  const {endKind, extraEndIndex, practiceEndCount} = selectUpcomingEnd(session);
  return endKind === 'practice' ? practiceEndCount - extraEndIndex : 0;
}
