/** What each dialog offers for a session. */
import {
  BREAK_MESSAGE,
  BREAK_MINUTES_RANGE,
  BREAK_PRESET_MINUTES,
  describeArrowTime,
  describeJump,
  describeMakeUp,
  formatCount,
  getArrowCount,
  getClearEmergencyConfirmation,
  getDetailOrder,
  getFinishEarlyConfirmation,
  getFinishEndConfirmation,
  getFinishEndLabel,
  getFrozenSec,
  getJumpLabel,
  getMakeUpLabel,
  getMoreOptions,
  getOccasionalCommands,
  getOpponent,
  isFinishEndOffered,
  isJumpOffered,
  NO_MAKE_UP_LABEL,
  PRACTICE_MESSAGE,
  RESTART_STEP_SEC,
  SECONDS_RANGE,
  type Command,
  type Confirmation,
  type MoreOption,
  type Session,
} from '../../src/timer';

/** A button's label, and the command that it sends or the menu that it opens. */
export type Choice = [string, Command | Menu];

/** A number that two buttons change, and the choice that confirms it. */
export interface Stepper {
  initialValue: number;
  min: number;
  max: number;
  step: number;
  unit: string;
  getChoice(value: number): Choice;
}

export interface Menu {
  title: string;
  message: string;
  choices: Choice[];
  stepper?: Stepper;
}

const DEFAULT_BREAK_MINUTES = 20;
const PRACTICE_END_COUNTS = [0, 1, 2, 3, 4, 5];

function listNumbers(count: number): number[] {
  return Array.from({length: count}, (_, index) => index + 1);
}

function createSubmenu(
  title: string,
  message: string,
  choices: Choice[],
  stepper?: Stepper,
): Choice {
  return [title, {title, message, choices, stepper}];
}

function createConfirmationMenu({
  title,
  message,
  confirmLabel,
  command,
}: Confirmation): Menu {
  return {title, message, choices: [[confirmLabel, command]]};
}

function getMakeUpMenu(session: Session): Menu {
  return {
    title: 'Make-up arrows',
    message: describeMakeUp(session),
    choices: [
      ...listNumbers(session.format.arrowsPerEnd).map((arrowCount): Choice => [
        getMakeUpLabel(arrowCount),
        {type: 'makeUp', arrowCount},
      ]),
      [NO_MAKE_UP_LABEL, {type: 'cancelMakeUp'}],
    ],
  };
}

/** The menu that the main button opens when the line needs a decision. */
export function getDecisionMenu(
  session: Session,
  dialogName: 'clearEmergency' | 'makeUp',
): Menu {
  return dialogName === 'makeUp'
    ? getMakeUpMenu(session)
    : createConfirmationMenu(getClearEmergencyConfirmation(session));
}

function getEndChoice(session: Session, endNumber: number): Choice {
  const endIndex = endNumber - 1;
  const details = getDetailOrder(session, endIndex);
  const detailMenu: Menu = {
    title: `Go to end ${endNumber}`,
    message: `Its order is ${details.join(', then ')}.`,
    choices: details.map(detail => [
      `${detail} shoots next`,
      {type: 'skipToEnd', endIndex, detail},
    ]),
  };
  return [
    String(endNumber),
    details.length > 0 ? detailMenu : {type: 'skipToEnd', endIndex},
  ];
}

function getSkipChoices(session: Session): Choice[] {
  const choices: Choice[] = [];
  if (isFinishEndOffered(session)) {
    const menu = createConfirmationMenu(getFinishEndConfirmation(session));
    choices.push([getFinishEndLabel(session), menu]);
  }
  if (isJumpOffered(session)) {
    const endChoices = listNumbers(session.format.ends).map(endNumber =>
      getEndChoice(session, endNumber),
    );
    choices.push(
      createSubmenu(getJumpLabel(session), describeJump(session), endChoices),
    );
  }
  return choices;
}

function getUnshotArrowsChoice(session: Session): Choice {
  return createSubmenu(
    'Restart with unshot arrows',
    `${describeArrowTime(session)}.`,
    listNumbers(getArrowCount(session)).map(arrowCount => [
      formatCount(arrowCount, 'arrow'),
      {type: 'restartWithArrows', arrowCount},
    ]),
  );
}

function getAdjustedTimeChoice(session: Session): Choice {
  const frozenSec = getFrozenSec(session);
  return createSubmenu(
    'Restart with adjusted time',
    `The clock stopped at ${frozenSec} s.`,
    [],
    {
      ...SECONDS_RANGE,
      initialValue: frozenSec,
      step: RESTART_STEP_SEC,
      unit: 's',
      getChoice: remainingSec => [
        `Restart with ${remainingSec} s`,
        {type: 'restartWithTime', remainingSec},
      ],
    },
  );
}

function getRestartChoices(session: Session): Choice[] {
  const commands = getOccasionalCommands(session);
  return [
    ...(commands.includes('restartWithArrows')
      ? [getUnshotArrowsChoice(session)]
      : []),
    ...(commands.includes('restartWithTime')
      ? [getAdjustedTimeChoice(session)]
      : []),
    ['Restart from the walk-up', {type: 'restartDetail'}],
  ];
}

function getPracticeChoice(title: string): Choice {
  return createSubmenu(
    title,
    PRACTICE_MESSAGE,
    PRACTICE_END_COUNTS.map(endCount => [
      formatCount(endCount, 'end'),
      {type: 'practice', endCount},
    ]),
  );
}

function getBreakChoice(title: string): Choice {
  return createSubmenu(
    title,
    BREAK_MESSAGE,
    BREAK_PRESET_MINUTES.map(minutes => [
      `${minutes} min`,
      {type: 'startBreak', minutes},
    ]),
    {
      ...BREAK_MINUTES_RANGE,
      initialValue: DEFAULT_BREAK_MINUTES,
      step: 1,
      unit: 'min',
      getChoice: minutes => [
        `Break for ${minutes} min`,
        {type: 'startBreak', minutes},
      ],
    },
  );
}

function getFirstSideChoices(session: Session): Choice[] {
  const side = getOpponent(session.firstSide);
  return getOccasionalCommands(session).includes('chooseFirstSide')
    ? [[`${side} shoots first`, {type: 'chooseFirstSide', side}]]
    : [];
}

function getOptionChoices(session: Session, option: MoreOption): Choice[] {
  const {title} = option;
  switch (option.name) {
    case 'restart':
      return getRestartChoices(session);
    case 'makeUp':
      return [[title, getMakeUpMenu(session)]];
    case 'practice':
      return [getPracticeChoice(title)];
    case 'break':
      return [getBreakChoice(title)];
    case 'skip':
      return getSkipChoices(session);
    case 'finishEarly':
      return [
        [title, createConfirmationMenu(getFinishEarlyConfirmation(session))],
      ];
    default:
      return [[title, option.command]];
  }
}

export function getMoreMenu(session: Session): Menu {
  const choices = [
    ...getFirstSideChoices(session),
    ...getMoreOptions(session).flatMap(option =>
      getOptionChoices(session, option),
    ),
  ];
  return {title: 'More', message: '', choices};
}
