/** What the More menu offers, in the app and on the served page. */
import type {Command} from './commands';
import {getOccasionalCommands, getPendingPracticeCount} from './controls';
import {isDrill} from './format';
import {formatCount, getEndNoun, getSessionNoun} from './labels';
import type {Session} from './session';

/** An option that sends its command without a further question. */
interface CommandOption {
  name: 'holdCollect' | 'cancelMakeUp' | 'shootOff' | 'endBreak' | 'startOver';
  command: Command;
}

/** An option that opens the dialog `name`. */
interface DialogOption {
  name: 'restart' | 'makeUp' | 'practice' | 'break' | 'skip' | 'finishEarly';
}

export type MoreOption = (CommandOption | DialogOption) & {
  title: string;
  subtitle: string;
};

export function isFinishEndOffered(session: Session): boolean {
  return getOccasionalCommands(session).includes('skipToEnd');
}

export function isJumpOffered(session: Session): boolean {
  return !session.isEmergency && !isDrill(session.format);
}

export function isSkipOffered(session: Session): boolean {
  return isFinishEndOffered(session) || isJumpOffered(session);
}

/** Start continues a stopped or paused drill at the hold that it had reached. */
function isStartOverOffered(session: Session): boolean {
  const {format, state, segmentIndex, isEmergency} = session;
  const isInterrupted =
    state === 'paused' || (state === 'idle' && segmentIndex > 0);
  return isDrill(format) && isInterrupted && !isEmergency;
}

export function getFinishEndLabel({format}: Session): string {
  return `Finish this ${isDrill(format) ? 'drill' : getEndNoun(format)}`;
}

export function getJumpLabel({format}: Session): string {
  return `Go to another ${getEndNoun(format)}`;
}

function describeSkip(session: Session): string {
  if (!isFinishEndOffered(session)) {
    return getJumpLabel(session);
  }
  const finishLabel = getFinishEndLabel(session);
  return isJumpOffered(session)
    ? `${finishLabel}, or go to another`
    : finishLabel;
}

/** The options that apply in this phase, in the order shown. */
export function getMoreOptions(session: Session): MoreOption[] {
  const {format} = session;
  const commands = getOccasionalCommands(session);
  const practiceCount = getPendingPracticeCount(session);
  const isOnBreak = session.breakEndsAt !== null;
  const options: (MoreOption | false)[] = [
    commands.includes('restartDetail') && {
      name: 'restart',
      title: 'Restart',
      subtitle: 'Choose the time to go on with',
    },
    isStartOverOffered(session) && {
      name: 'startOver',
      title: 'Start over',
      subtitle: 'Go back to hold 1, and wait for Start',
      command: {type: 'skipToEnd', endIndex: 0},
    },
    commands.includes('holdCollect') && {
      name: 'holdCollect',
      title: 'Hold for make-up arrows',
      subtitle: 'The line waits on red instead of collecting',
      command: {type: 'holdCollect'},
    },
    commands.includes('makeUp') && {
      name: 'makeUp',
      title: 'Make-up arrows',
      subtitle: 'Give them, or go on to collect',
    },
    commands.includes('cancelMakeUp') &&
      !commands.includes('makeUp') && {
        name: 'cancelMakeUp',
        title: 'Cancel make-up arrows',
        subtitle: 'Collect as usual after this end',
        command: {type: 'cancelMakeUp'},
      },
    commands.includes('practice') && {
      name: 'practice',
      title: 'Practice ends',
      subtitle:
        practiceCount > 0
          ? `${formatCount(practiceCount, 'end')} still to shoot`
          : 'Shoot some before scoring starts',
    },
    commands.includes('shootOff') && {
      name: 'shootOff',
      title: 'Shoot-off',
      subtitle: 'Set one up to break a tie',
      command: {type: 'shootOff'},
    },
    commands.includes('startBreak') &&
      !isOnBreak && {
        name: 'break',
        title: 'Break',
        subtitle: 'Count down until shooting goes on',
      },
    commands.includes('startBreak') &&
      isOnBreak && {
        name: 'endBreak',
        title: 'End the break',
        subtitle: 'The line waits for Start',
        command: {type: 'stop'},
      },
    isSkipOffered(session) && {
      name: 'skip',
      title: 'Skip to end',
      subtitle: describeSkip(session),
    },
    commands.includes('finish') && {
      name: 'finishEarly',
      title: `Finish the ${getSessionNoun(format)} early`,
      subtitle: `Leave out the remaining ${getEndNoun(format)}s`,
    },
  ];
  return options.filter(option => option !== false);
}
