/** The wording and values of the dialogs, in the app and on the served page. */
import type {Command} from './commands';
import {getPendingShooters} from './controls';
import type {Controls} from './controls';
import {getCountdownSec} from './countdown';
import {getArrowSec} from './format';
import {formatCount, getEndNoun, getSessionNoun} from './labels';
import {getFinishEndLabel} from './moreOptions';
import {isRunning} from './session';
import type {Session} from './session';
import {getTimerView} from './view';

export const BREAK_PRESET_MINUTES = [5, 10, 15, 30];
export const BREAK_MESSAGE = 'When it runs out, the line waits for Start.';
export const PRACTICE_MESSAGE =
  'They run like any other end. Scoring starts after the last one.';
export const NO_MAKE_UP_LABEL = 'No make-up: collect';

export interface MainAction {
  label: string;
  caption: string;
  isEnabled: boolean;
  /** The dialog that the button opens. If null, it sends `mainCommand`. */
  dialogName: 'clearEmergency' | 'makeUp' | null;
}

/** Start or Next; or, when the line needs a decision first, that decision. */
export function getMainAction(
  session: Session,
  {mainLabel, mainCaption: caption, isMainEnabled}: Controls,
): MainAction {
  if (session.isEmergency) {
    return {
      label: 'Clear emergency',
      caption: 'When the range is safe',
      isEnabled: true,
      dialogName: 'clearEmergency',
    };
  }
  return session.isAwaitingMakeUp
    ? {label: 'Make-up arrows', caption, isEnabled: true, dialogName: 'makeUp'}
    : {label: mainLabel, caption, isEnabled: isMainEnabled, dialogName: null};
}

/** A question, and the command that its confirming button sends. */
export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  command: Command;
}

/** Clears the emergencies of `session` only, so that a later one stays raised. */
export function getClearEmergencyConfirmation(session: Session): Confirmation {
  return {
    title: 'Clear the emergency?',
    message:
      'Check that the range is safe. The clock stays stopped until you press Start.',
    confirmLabel: 'Clear emergency',
    command: {type: 'clearEmergency', emergencyIds: session.emergencyIds},
  };
}

export function getFinishEndConfirmation(session: Session): Confirmation {
  const shooters = getPendingShooters(session);
  const verb = shooters.length === 1 ? 'has' : 'have';
  const warnings = [
    shooters.length > 0 && `${shooters.join(' and ')} ${verb} still to shoot.`,
    (session.isCollectHeld || session.isAwaitingMakeUp) &&
      'The make-up arrows will not be shot.',
    'Three signals will sound, so be sure that nobody is shooting.',
  ];
  return {
    title: `${getFinishEndLabel(session)}?`,
    message: warnings.filter(Boolean).join(' '),
    confirmLabel: 'Finish and collect',
    command: {type: 'skipToEnd'},
  };
}

export function getFinishEarlyConfirmation({format}: Session): Confirmation {
  return {
    title: `Finish the ${getSessionNoun(format)}?`,
    message: `The remaining ${getEndNoun(format)}s will not be shot. A shoot-off can still follow.`,
    confirmLabel: 'Finish',
    command: {type: 'finish'},
  };
}

export function describeJump(session: Session): string {
  return isRunning(session)
    ? 'The clock stops, and the line waits there for Start.'
    : 'The line waits there for Start.';
}

/** "40 s for each arrow". */
export function describeArrowTime({format}: Session): string {
  return `${getArrowSec(format)} s for each arrow`;
}

export function describeMakeUp(session: Session): string {
  return `A walk-up, then ${describeArrowTime(session)}.`;
}

export function getMakeUpLabel(arrowCount: number): string {
  return `Give ${formatCount(arrowCount, 'arrow')}`;
}

/** The seconds that a paused clock shows. */
export function getFrozenSec(session: Session): number {
  const {countdown} = getTimerView(session);
  return countdown ? getCountdownSec(countdown, session.phaseStartedAt) : 0;
}
