import {HOLD, PYRAMID, runTimer} from '../../test/timer/testTimer';
import {getDrillHolds, getDrillTotalSec} from '.';

test.each([
  [5, 5, 15, [5, 10, 15, 10, 5]],
  [5, 4, 15, [5, 9, 13, 15, 13, 9, 5]],
  [5, 600, 6, [5, 6, 5]],
  [7, 1, 7, [7]],
])(
  'start %i, step %i, peak %i gives %j',
  (pyramidStart, pyramidStep, pyramidPeak, expected) => {
    expect(
      getDrillHolds({...PYRAMID, pyramidStart, pyramidStep, pyramidPeak}),
    ).toEqual(expected);
  },
);

test('the total is the walk-up and each hold with its rest', () => {
  expect(getDrillTotalSec(PYRAMID)).toBe(105);
});

test('a hold drill runs to its finish, with a count-in before each hold', () => {
  const timer = runTimer({...HOLD, reps: 2}, 'start', 600);

  const cues = timer.cueRows
    .filter(([, signal]) => signal)
    .map(([seconds, signal]) => `${seconds} ${signal}`);

  expect(cues).toEqual([
    '0 walk_up',
    '7 count_in',
    '8 count_in',
    '9 count_in',
    '10 hold',
    '20 rest',
    '37 count_in',
    '38 count_in',
    '39 count_in',
    '40 hold',
    '50 rest',
    '70 collect',
  ]);
});

test.each([
  [0, 'red', 'WALK UP', 'Hold 1 of 5', 'NEXT 5 s'],
  [10, 'green', 'HOLD', 'Hold 1 of 5', 'NEXT 10 s'],
  [15, 'red', 'REST', 'Hold 1 of 5', 'NEXT 10 s'],
  [45, 'green', 'HOLD', 'Hold 3 of 5', 'NEXT 10 s'],
  [95, 'red', 'REST', 'Hold 5 of 5', ''],
  [105, 'red', 'DONE', 'Hold 5 of 5', ''],
])(
  '%i s into the pyramid the display is %s with %s',
  (seconds, color, phaseLabel, progressLabel, nextLabel) => {
    expect(runTimer(PYRAMID, 'start', seconds).view).toMatchObject({
      color,
      phaseLabel,
      progressLabel,
      nextLabel,
    });
  },
);

test('a drill stopped in a rest continues with the next hold', () => {
  const timer = runTimer(PYRAMID, 'start', 18, 'stop', 'start', 10);

  expect([timer.view.phaseLabel, timer.remainingSec]).toEqual(['HOLD', 10]);
});

test('a paused rest resumes on red', () => {
  expect(runTimer(PYRAMID, 'start', 18, 'pause', 'start').view).toMatchObject({
    color: 'red',
    phaseLabel: 'REST',
  });
});
