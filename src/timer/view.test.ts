import {
  ALTERNATING_TEAM,
  INDOOR,
  MATCH,
  PYRAMID,
  runIndoorUntil,
  runTimer,
} from '../../test/timer/testTimer';
import {describeFormat, formatDuration} from '.';

test.each([
  [
    'idle',
    {
      color: 'navy',
      phaseLabel: 'READY',
      countdown: null,
      detailLabel: 'AB',
      isUpcoming: true,
    },
  ],
  [
    'shooting',
    {
      detailLabel: 'AB',
      nextLabel: 'THEN CD',
      progressLabel: 'End 1 of 20',
      isUpcoming: false,
      sides: null,
    },
  ],
  [
    'paused',
    {
      color: 'red',
      phaseLabel: 'PAUSED',
      countdown: {endsAt: null, initialMs: 100_000, totalMs: 120_000},
    },
  ],
  [
    'end_over',
    {
      caption: 'END 1 OVER',
      detailLabel: 'CD',
      nextLabel: 'THEN AB',
      progressLabel: 'End 2 of 20',
      isUpcoming: true,
    },
  ],
  [
    'finished',
    {
      color: 'red',
      phaseLabel: 'COLLECT',
      caption: 'ROUND OVER',
      detailLabel: '',
      isUpcoming: false,
    },
  ],
] as const)('the view in %s', (state, expected) => {
  expect(runIndoorUntil(state).view).toMatchObject(expected);
});

test('a held collect is announced during the last detail', () => {
  expect(runTimer(INDOOR, 'start', 150, 'holdCollect').view.nextLabel).toBe(
    'THEN MAKE-UP',
  );
});

test('a match shows the active side green and the other red', () => {
  expect(runTimer(MATCH, 'start', 75).view).toMatchObject({
    progressLabel: 'Set 1 of 5 · arrow 2',
    sides: [
      {side: 'A', isActive: false, color: 'red'},
      {side: 'B', isActive: true, color: 'green'},
    ],
  });
});

test('a paused match shows both sides red', () => {
  expect(runTimer(MATCH, 'start', 15, 'pause').view.sides).toMatchObject([
    {color: 'red'},
    {color: 'red'},
  ]);
});

test('a waiting team shows its stopped clock', () => {
  expect(
    runTimer(ALTERNATING_TEAM, 'start', 55, 'next').view.sides?.[0]?.countdown,
  ).toMatchObject({endsAt: null, initialMs: 75_000});
});

test.each([
  ['3 arrows · 20 ends · AB/CD', INDOOR],
  ['3 arrows · 5 sets · alternating', MATCH],
  ['5 holds · 10 s rest', PYRAMID],
])('a format is described as "%s"', (expected, format) => {
  expect(describeFormat(format)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [105, '1 min 45 s'],
  [7500, '2 h 5 min'],
])('%i seconds read "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
