import {
  INDOOR,
  MATCH,
  runIndoorUntil,
  runTimer,
  TEAM,
} from '../../test/timer/testTimer';
import {BUILT_IN_FORMATS, getPendingPracticeCount} from '.';

describe('practice ends', () => {
  test('are numbered apart, and scoring then starts at end 1 with AB', () => {
    const timer = runTimer(INDOOR, {type: 'practice', endCount: 3});

    const labels = [1, 2, 3, 4].map(() => {
      const {progressLabel, detailLabel} = timer.run('start').view;
      timer.run(265);
      return `${progressLabel} ${detailLabel}`;
    });

    expect(labels).toEqual([
      'Practice 1 AB',
      'Practice 2 CD',
      'Practice 3 AB',
      'End 1 of 20 AB',
    ]);
  });

  test.each([
    [0, 'End 1 of 20'],
    [4, 'Practice 2'],
  ])('asking for %i more after the first leads to %s', (endCount, expected) => {
    const timer = runTimer(
      INDOOR,
      {type: 'practice', endCount: 2},
      'start',
      265,
      {type: 'practice', endCount},
    );

    expect(timer.view.progressLabel).toBe(expected);
    expect(getPendingPracticeCount(timer.session)).toBe(endCount);
  });

  test('do not finish a round of one end', () => {
    expect(
      runTimer(
        {...TEAM, ends: 1},
        {type: 'practice', endCount: 1},
        'start',
        135,
      ).session.state,
    ).toBe('end_over');
  });

  test.each([-1, 21])('a count of %i is refused', endCount => {
    expect(runTimer(INDOOR).send({type: 'practice', endCount})).toBe(
      'out of range',
    );
  });
});

describe('a restart', () => {
  test.each([
    ['start', 100],
    [{type: 'restartWithArrows', arrowCount: 2}, 80],
    [{type: 'restartWithTime', remainingSec: 105}, 105],
  ] as const)(
    'by %j after an emergency gives %i s, with one signal',
    (command, expectedSec) => {
      const timer = runIndoorUntil('shooting').run(
        'emergency',
        60,
        'clearEmergency',
        command,
      );

      expect([timer.remainingSec, timer.signals]).toEqual([
        expectedSec,
        ['shoot'],
      ]);
    },
  );

  test('of the whole detail gives it a walk-up and the full time', () => {
    const timer = runTimer(INDOOR, 'start', 200, 'pause', 'restartDetail', 10);

    expect([timer.view.detailLabel, timer.remainingSec]).toEqual(['CD', 120]);
  });

  test.each([
    {type: 'restartWithTime', remainingSec: 0},
    {type: 'restartWithTime', remainingSec: NaN},
    {type: 'restartWithTime', remainingSec: 601},
    {type: 'restartWithArrows', arrowCount: 0},
    {type: 'restartWithArrows', arrowCount: 4},
  ] as const)('by %j is refused', command => {
    expect(runIndoorUntil('paused').send(command)).toBe('out of range');
  });

  test('cannot turn a paused walk-up green', () => {
    expect(
      runIndoorUntil('walkup')
        .run('pause')
        .send({type: 'restartWithTime', remainingSec: 60}),
    ).toBe('not applicable');
  });
});

describe('a shoot-off', () => {
  test.each([
    ['individual_indoor', 40, ['walk_up', 'shoot', 'collect']],
    ['individual_outdoor', 40, ['walk_up', 'shoot', 'collect']],
    ['team', 60, ['walk_up', 'shoot', 'collect']],
    ['mixed_team', 40, ['walk_up', 'shoot', 'collect']],
    ['match', 20, ['walk_up', 'shoot', 'shoot', 'collect']],
    ['arena', 20, ['walk_up', 'shoot', 'shoot', 'collect']],
  ] as const)('in %s gives %i s', (id, expectedSec, signals) => {
    const timer = runTimer(
      BUILT_IN_FORMATS[id],
      'start',
      600,
      'finish',
    ).clearCues();

    expect(timer.run('shootOff', 'start', 10).remainingSec).toBe(expectedSec);
    expect(timer.run(600).signals).toEqual(signals);
  });

  test('can be repeated', () => {
    expect(
      runTimer(
        MATCH,
        'start',
        600,
        'finish',
        'shootOff',
        'start',
        600,
        'shootOff',
      ).view.progressLabel,
    ).toBe('Shoot-off 2');
  });
});

describe('a break', () => {
  const startBreak = () =>
    runIndoorUntil('end_over').run({type: 'startBreak', minutes: 15});

  test('counts minutes on navy and shows what comes next', () => {
    expect(startBreak().view).toMatchObject({
      color: 'navy',
      phaseLabel: 'BREAK',
      countdown: {style: 'minutes', initialMs: 900_000},
      progressLabel: 'End 2 of 20',
      detailLabel: 'CD',
    });
  });

  test('ends in silence and starts nothing', () => {
    const timer = startBreak().run(900);

    expect([timer.view.phaseLabel, timer.signals]).toEqual(['WAIT', []]);
  });

  test.each([
    ['stop', 'WAIT'],
    ['start', 'WALK UP'],
  ] as const)('is ended early by %s', (type, expectedLabel) => {
    expect(startBreak().run(60, type).view.phaseLabel).toBe(expectedLabel);
  });

  test('is refused between two details', () => {
    expect(
      runTimer(INDOOR, 'start', 135, 'stop').send({
        type: 'startBreak',
        minutes: 5,
      }),
    ).toBe('not applicable');
  });

  test.each([0, 61])('of %i minutes is refused', minutes => {
    expect(runTimer(INDOOR).send({type: 'startBreak', minutes})).toBe(
      'out of range',
    );
  });
});
