/** What each dialog offers for a session. */
import {
  BREAK_MINUTES_RANGE,
  formatCount,
  getArrowCount,
  getArrowSec,
  getDetailOrder,
  getEndNoun,
  getOccasionalCommands,
  getPendingShooters,
  getSessionNoun,
  isDrill,
  RESTART_STEP_SEC,
  SECONDS_RANGE,
  SIDES,
  type Command,
  type CommandType,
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

const BREAK_MINUTES = [5, 10, 15, 30];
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

export function getClearEmergencyMenu({emergencyIds}: Session): Menu {
  return {
    title: 'Clear the emergency?',
    message:
      'Check that the range is safe. The clock stays stopped until you press Start.',
    choices: [['Clear emergency', {type: 'clearEmergency', emergencyIds}]],
  };
}

export function getMakeUpMenu({format}: Session): Menu {
  return {
    title: 'Make-up arrows',
    message: `A walk-up, then ${getArrowSec(format)} s for each arrow.`,
    choices: [
      ...listNumbers(format.arrowsPerEnd).map((arrowCount): Choice => [
        `Give ${formatCount(arrowCount, 'arrow')}`,
        {type: 'makeUp', arrowCount},
      ]),
      ['No make-up: collect', {type: 'cancelMakeUp'}],
    ],
  };
}

function getFinishEndChoice(session: Session): Choice {
  const {format} = session;
  const shooters = getPendingShooters(session).join(' and ');
  const hasMakeUp = session.isCollectHeld || session.isAwaitingMakeUp;
  const warnings = [
    shooters && `Still to shoot: ${shooters}.`,
    hasMakeUp && 'The make-up arrows will not be shot.',
    'Three signals will sound, so be sure that nobody is shooting.',
  ];
  return createSubmenu(
    `Finish this ${isDrill(format) ? 'drill' : getEndNoun(format)}`,
    warnings.filter(Boolean).join(' '),
    [['Finish and collect', {type: 'skipToEnd'}]],
  );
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

function getJumpChoice(session: Session): Choice {
  const {format} = session;
  return createSubmenu(
    `Go to another ${getEndNoun(format)}`,
    'The clock stops, and the line waits for Start.',
    listNumbers(format.ends).map(number => getEndChoice(session, number)),
  );
}

function getAdjustedTimeChoice({remainingMsAtPause}: Session): Choice {
  const frozenSec = Math.ceil(Math.round(remainingMsAtPause ?? 0) / 1000);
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

function getBreakChoice(): Choice {
  return createSubmenu(
    'Break',
    'When it runs out, the line waits for Start.',
    BREAK_MINUTES.map(minutes => [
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

function getChoicesByCommand(
  session: Session,
): Partial<Record<CommandType, Choice[]>> {
  const {format} = session;
  return {
    chooseFirstSide: SIDES.filter(side => side !== session.firstSide).map(
      side => [`${side} shoots first`, {type: 'chooseFirstSide', side}],
    ),
    restartWithArrows: [
      createSubmenu(
        'Restart with unshot arrows',
        `${getArrowSec(format)} s for each arrow.`,
        listNumbers(getArrowCount(session)).map(arrowCount => [
          formatCount(arrowCount, 'arrow'),
          {type: 'restartWithArrows', arrowCount},
        ]),
      ),
    ],
    restartWithTime: [getAdjustedTimeChoice(session)],
    restartDetail: [['Restart from the walk-up', {type: 'restartDetail'}]],
    holdCollect: [['Hold for make-up arrows', {type: 'holdCollect'}]],
    cancelMakeUp: session.isAwaitingMakeUp
      ? [['Make-up arrows', getMakeUpMenu(session)]]
      : [['Cancel make-up arrows', {type: 'cancelMakeUp'}]],
    practice: [
      createSubmenu(
        'Practice ends',
        'Scoring starts after the last one.',
        PRACTICE_END_COUNTS.map(endCount => [
          formatCount(endCount, 'end'),
          {type: 'practice', endCount},
        ]),
      ),
    ],
    shootOff: [['Shoot-off', {type: 'shootOff'}]],
    startBreak: [
      session.breakEndsAt === null
        ? getBreakChoice()
        : ['End the break', {type: 'stop'}],
    ],
    skipToEnd: [getFinishEndChoice(session)],
    finish: [
      createSubmenu(
        `Finish the ${getSessionNoun(format)} early`,
        `The remaining ${getEndNoun(format)}s will not be shot.`,
        [['Finish', {type: 'finish'}]],
      ),
    ],
  };
}

export function getMoreMenu(session: Session): Menu {
  const choicesByCommand = getChoicesByCommand(session);
  const choices = getOccasionalCommands(session).flatMap(
    type => choicesByCommand[type] ?? [],
  );
  if (!session.isEmergency && !isDrill(session.format)) {
    choices.push(getJumpChoice(session));
  }
  return {title: 'More', message: '', choices};
}
