import {
  INDOOR,
  runIndoorUntil,
  runTimer,
  START_MS,
  TEAM,
} from '../../test/timer/testTimer';
import {advanceSession, BUILT_IN_FORMATS, getNextChangeMs} from '.';

test.each([
  [0, 'walkup', 'red', 'WALK UP', 'AB'],
  [9.999, 'walkup', 'red', 'WALK UP', 'AB'],
  [10, 'shooting', 'green', 'SHOOT', 'AB'],
  [99.999, 'shooting', 'green', 'SHOOT', 'AB'],
  [100, 'warning', 'amber', 'SHOOT', 'AB'],
  [130, 'walkup', 'red', 'WALK UP', 'CD'],
  [140, 'shooting', 'green', 'SHOOT', 'CD'],
  [259.999, 'warning', 'amber', 'SHOOT', 'CD'],
  [260, 'end_over', 'red', 'COLLECT', 'CD'],
])(
  '%d s after Start an indoor end is in %s',
  (seconds, state, color, phaseLabel, currentDetail) => {
    const timer = runTimer(INDOOR, 'start', seconds);

    expect(timer.session).toMatchObject({state, currentDetail});
    expect(timer.view).toMatchObject({color, phaseLabel});
  },
);

test.each([
  ['individual_indoor', 260, 20],
  ['individual_outdoor', 500, 12],
  ['team', 130, 4],
  ['mixed_team', 90, 4],
  ['match', 130, 5],
  ['arena', 130, 5],
] as const)('%s has ends of %i s, %i in all', (id, seconds, endCount) => {
  const timer = runTimer(BUILT_IN_FORMATS[id], 'start', 1000);

  expect(timer.session.phaseStartedAt).toBe(START_MS + seconds * 1000);
  expect(timer.view.position.total).toBe(endCount);
});

test.each([
  [0, ['AB', 'CD']],
  [1, ['CD', 'AB']],
  [2, ['AB', 'CD']],
])('after %i ends the order is %j', (endCount, detailOrder) => {
  const timer = runTimer(INDOOR);
  for (let index = 0; index < endCount; index++) {
    timer.run('start', 265);
  }

  timer.run('start');

  expect(timer.session).toMatchObject({
    detailOrder,
    currentDetail: detailOrder[0],
  });
});

test('a format without rotation has no detail', () => {
  expect(runTimer(TEAM, 'start').session).toMatchObject({
    currentDetail: 'none',
    detailOrder: [],
  });
});

test('the last end leads to finished, with three signals', () => {
  const timer = runTimer(TEAM, {type: 'skipToEnd', endIndex: 3}, 'start', 130);

  expect(timer.session.state).toBe('finished');
  expect(timer.signals).toEqual(['walk_up', 'shoot', 'collect']);
});

test('nothing is scheduled after an end', () => {
  expect(getNextChangeMs(runIndoorUntil('end_over').session)).toBeNull();
});

test('advancing within a phase returns the same object', () => {
  const {session, nowMs} = runIndoorUntil('shooting');

  expect(advanceSession(session, nowMs + 1000)).toBe(session);
});

test('a 20-end round has 0 ms of drift on a timer that fires late', () => {
  const timer = runTimer(INDOOR);

  for (let endIndex = 0; endIndex < 20; endIndex++) {
    timer.run('start', 10.037, 90.411, 29.999, 10.25, 119.803, 39.5);
  }

  expect(timer.session).toMatchObject({
    state: 'finished',
    phaseStartedAt: START_MS + 5_960_000,
  });
});
