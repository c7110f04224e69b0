/** What each dialog offers for a session. */
import {
  formatCount,
  getArrowCount,
  getArrowSec,
  getEndNoun,
  getOccasionalCommands,
  getPendingShooters,
  getSessionNoun,
  isDrill,
  SIDES,
  type Command,
  type CommandType,
  type Session,
} from '../../src/timer';

/** A button's label, and the command that it sends or the menu that it opens. */
type Choice = [string, Command | Menu];

export interface Menu {
  title: string;
  message: string;
  choices: Choice[];
}

const BREAK_MINUTES = [1, 2, 5, 10, 15, 20, 30, 45, 60];
const PRACTICE_END_COUNTS = [0, 1, 2, 3, 4, 5];

function listNumbers(count: number): number[] {
  return Array.from({length: count}, (_, index) => index + 1);
}

function createSubmenu(
  title: string,
  message: string,
  choices: Choice[],
): Choice {
  return [title, {title, message, choices}];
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

function getJumpChoice({format}: Session): Choice {
  return createSubmenu(
    `Go to another ${getEndNoun(format)}`,
    'The clock stops, and the line waits for Start.',
    listNumbers(format.ends).map(number => [
      String(number),
      {type: 'skipToEnd', endIndex: number - 1},
    ]),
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
        ? createSubmenu(
            'Break',
            'When it runs out, the line waits for Start.',
            BREAK_MINUTES.map(minutes => [
              `${minutes} min`,
              {type: 'startBreak', minutes},
            ]),
          )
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
