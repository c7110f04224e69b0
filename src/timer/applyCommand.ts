import {advanceSession} from './advance';
import type {IssuedCommand, Outcome, Refusal} from './commands';
import * as line from './lineCommands';
import {isRunning} from './session';
import type {Session} from './session';
import * as tournament from './tournamentCommands';

/** A command that takes longer than this to arrive is expired. */
export const COMMAND_EXPIRY_MS = 1000;

/** The error of a clock offset can put `issuedAtMs` slightly in the future. */
const CLOCK_TOLERANCE_MS = 100;

export interface CommandResult {
  /** The session at the time of the call, whether or not it was refused. */
  session: Session;
  refusal: Refusal | null;
}

function dispatchCommand(
  session: Session,
  command: IssuedCommand,
  atMs: number,
): Outcome {
  switch (command.type) {
    case 'start':
      return line.applyStart(session, atMs);
    case 'next':
      return line.applyNext(session, atMs);
    case 'done':
      return line.applyDone(session, command.remoteSide, atMs);
    case 'pause':
      return line.applyPause(session, atMs);
    case 'stop':
      return line.applyStop(session, atMs);
    case 'skipToEnd':
      return line.applySkipToEnd(session, command, atMs);
    case 'emergency':
      return line.applyEmergency(session, command, atMs);
    case 'clearEmergency':
      return line.applyClearEmergency(session, command, atMs);
    case 'chooseFirstSide':
      return tournament.applyChooseFirstSide(session, command.side);
    case 'finish':
      return tournament.applyFinish(session, atMs);
    case 'practice':
      return tournament.applyPractice(session, command.endCount);
    case 'holdCollect':
      return tournament.applyHoldCollect(session, atMs);
    case 'makeUp':
      return tournament.applyMakeUp(session, command.arrowCount, atMs);
    case 'cancelMakeUp':
      return tournament.applyCancelMakeUp(session, atMs);
    case 'restartWithArrows':
      return tournament.applyRestartWithArrows(
        session,
        command.arrowCount,
        atMs,
      );
    case 'restartWithTime':
      return tournament.applyRestartWithTime(
        session,
        command.remainingSec,
        atMs,
      );
    case 'restartDetail':
      return tournament.applyRestartDetail(session, atMs);
    case 'shootOff':
      return tournament.applyShootOff(session, atMs);
    case 'startBreak':
      return tournament.applyStartBreak(session, command.minutes, atMs);
  }
}

/** Also true for a Done that was pressed before the side's turn had begun. */
function isOutOfTurn(session: Session, command: IssuedCommand): boolean {
  const {type, remoteSide, issuedAtMs = Infinity} = command;
  return (
    type === 'done' &&
    remoteSide !== undefined &&
    isRunning(session) &&
    !session.isWalkUp &&
    (remoteSide !== session.arenaTurn || issuedAtMs < session.phaseStartedAt)
  );
}

function checkAdmission(
  session: Session,
  command: IssuedCommand,
  isLate: boolean,
): Refusal | null {
  const {type, seq = Infinity} = command;
  if (type === 'emergency') {
    return null;
  }
  if (session.isEmergency && type !== 'clearEmergency') {
    return 'emergency';
  }
  if (isOutOfTurn(session, command)) {
    return 'not your turn';
  }
  if (seq <= session.seq) {
    return 'stale';
  }
  return isLate && type !== 'pause' && type !== 'stop' ? 'expired' : null;
}

/**
 * The one path of every command, from a tap, a remote or a watch. A command
 * takes effect at its `issuedAtMs`, so that every display computes the same
 * deadline, but never before the current phase began.
 */
export function applyCommand(
  session: Session,
  command: IssuedCommand,
  nowMs: number,
): CommandResult {
  const {issuedAtMs = nowMs, seq = 0} = command;
  const isLate = nowMs - issuedAtMs > COMMAND_EXPIRY_MS;
  const requestedMs =
    isLate || issuedAtMs > nowMs + CLOCK_TOLERANCE_MS ? nowMs : issuedAtMs;
  const current = advanceSession(session, Math.max(nowMs, requestedMs));
  const atMs = Math.max(requestedMs, current.phaseStartedAt);

  const outcome =
    checkAdmission(current, command, isLate) ??
    dispatchCommand(current, command, atMs);
  if (typeof outcome === 'string') {
    return {session: advanceSession(session, nowMs), refusal: outcome};
  }
  // A held session may be out of date. An emergency merges by its id, so it does
  // not have to supersede the group's session, which would rewind the line.
  const isHeld = current.isIsolated && command.type === 'emergency';
  const applied: Session = {
    ...outcome,
    isIsolated: isHeld,
    seq: Math.max(current.seq + 1, seq),
    changedAtMs: isHeld
      ? current.changedAtMs
      : Math.max(requestedMs, current.changedAtMs + 1),
  };
  return {session: advanceSession(applied, nowMs), refusal: null};
}
