import {
  HOLD,
  INDOOR,
  MATCH,
  runIndoorUntil,
  runTimer,
  START_MS,
} from '../../test/timer/testTimer';
import {
  getDetailOrder,
  getNextControlsChangeMs,
  getOccasionalCommands,
  getPendingShooters,
} from '.';

test.each([
  ['idle', 'Start', 'Call AB to the line', false, false],
  ['walkup', 'Next', 'Begin shooting now', true, true],
  ['shooting', 'Next', 'Call CD to the line', true, true],
  ['paused', 'Start', 'Resume the clock', false, true],
  ['end_over', 'Start', 'Call CD to the line', false, true],
  ['finished', 'Start', 'Set up a new round', false, false],
] as const)(
  'in %s the main button is %s: "%s"',
  (state, mainLabel, mainCaption, isPauseEnabled, isStopEnabled) => {
    expect(runIndoorUntil(state).controls).toMatchObject({
      mainLabel,
      mainCaption,
      isMainEnabled: true,
      isPauseEnabled,
      isStopEnabled,
    });
  },
);

test.each([
  ['Finish the end and collect', runTimer(INDOOR, 'start', 150)],
  ['Wait for make-up arrows', runTimer(INDOOR, 'start', 150, 'holdCollect')],
  ['Clear the emergency first', runTimer(INDOOR, 'emergency')],
  ['Set 1: A shoots first', runTimer(MATCH)],
  ['Give the turn to B', runTimer(MATCH, 'start', 15)],
  ['Begin the drill', runTimer(HOLD)],
  ['Go on with hold 2', runTimer(HOLD, 'start', 25, 'stop')],
])('the caption can be "%s"', (expected, timer) => {
  expect(timer.controls.mainCaption).toBe(expected);
});

test.each([
  ['the guard', 11, true],
  ['the last second', 259.5, false],
])('the main button is disabled in %s', (_, seconds, isPauseEnabled) => {
  expect(runTimer(INDOOR, 'start', seconds).controls).toMatchObject({
    isMainEnabled: false,
    isPauseEnabled,
    isStopEnabled: true,
  });
});

test.each([
  [141, START_MS + 142_000],
  [142, START_MS + 259_000],
  [259, null],
])('at %i s the controls next change at %s', (seconds, expectedMs) => {
  const {session, nowMs} = runTimer(INDOOR, 'start', seconds);

  expect(getNextControlsChangeMs(session, nowMs)).toBe(expectedMs);
});

test.each([
  ['idle', ['practice', 'startBreak', 'skipToEnd']],
  ['shooting', ['holdCollect', 'skipToEnd']],
  [
    'paused',
    [
      'restartWithArrows',
      'restartWithTime',
      'restartDetail',
      'holdCollect',
      'skipToEnd',
    ],
  ],
  ['end_over', ['startBreak', 'finish']],
  ['finished', ['shootOff']],
] as const)('the sheets offer only what applies in %s', (state, expected) => {
  expect(getOccasionalCommands(runIndoorUntil(state).session)).toEqual(
    expected,
  );
});

test.each([
  [30, ['AB', 'CD']],
  [135, ['CD']],
  [260, []],
])('a skip at %i s names %j', (seconds, expected) => {
  expect(
    getPendingShooters(runTimer(INDOOR, 'start', seconds).session),
  ).toEqual(expected);
});

test.each([
  [INDOOR, 2, ['AB', 'CD']],
  [INDOOR, 3, ['CD', 'AB']],
  [MATCH, 3, []],
])('getDetailOrder follows the rotation (%#)', (format, endIndex, expected) => {
  expect(getDetailOrder(runTimer(format).session, endIndex)).toEqual(expected);
});
