import {
  ALTERNATING_TEAM,
  ARENA,
  MATCH,
  runTimer,
} from '../../test/timer/testTimer';
import type {TestTimer} from '../../test/timer/testTimer';
import {BUILT_IN_FORMATS} from '.';

/** Passes each turn after 5 s, and lists each side with its starting time. */
function listTurns(timer: TestTimer): string[] {
  const turns = [];
  while (timer.session.phaseEndsAt !== null) {
    turns.push(`${timer.session.arenaTurn} ${timer.remainingSec}`);
    timer.run(5, 'next');
  }
  return turns;
}

describe('a match', () => {
  test('alternates 3 arrows each at 20 s', () => {
    expect(listTurns(runTimer(MATCH, 'start', 10))).toEqual([
      'A 20',
      'B 20',
      'A 20',
      'B 20',
      'A 20',
      'B 20',
    ]);
  });

  test('has one walk-up a set, one signal a turn and then three', () => {
    expect(runTimer(MATCH, 'start', 600).signals).toEqual([
      'walk_up',
      'shoot',
      'shoot',
      'shoot',
      'shoot',
      'shoot',
      'shoot',
      'collect',
    ]);
  });

  test('has no warning phase', () => {
    expect(runTimer(MATCH, 'start', 29.9).view.color).toBe('green');
  });

  test('done passes the turn', () => {
    expect(runTimer(MATCH, 'start', 15, 'done').session.arenaTurn).toBe('B');
  });

  test('done is refused during the walk-up', () => {
    expect(runTimer(MATCH, 'start', 5).send('done')).toBe('walk-up');
  });

  test('a done just after its own timeout leaves the opponent the turn', () => {
    expect(runTimer(MATCH, 'start', 30.2).send('done')).toBe('too soon');
  });

  test('the chosen side shoots first', () => {
    const timer = runTimer(
      MATCH,
      'start',
      135,
      {type: 'chooseFirstSide', side: 'B'},
      'start',
    );

    expect(timer.session).toMatchObject({endIndex: 1, arenaTurn: 'B'});
  });

  test('each set defaults to the side that began the match', () => {
    const timer = runTimer(
      MATCH,
      {type: 'chooseFirstSide', side: 'B'},
      'start',
      135,
    );

    timer.run({type: 'chooseFirstSide', side: 'A'}, 'start', 135, 'start');

    expect(timer.session.arenaTurn).toBe('B');
  });

  test('the first side cannot change within a set', () => {
    expect(
      runTimer(MATCH, 'start', 35, 'stop').send({
        type: 'chooseFirstSide',
        side: 'B',
      }),
    ).toBe('not applicable');
  });

  test('finishes early without further signals', () => {
    const timer = runTimer(MATCH, 'start', 135).clearCues().run('finish');

    expect([timer.view.caption, timer.signals]).toEqual(['MATCH OVER', []]);
  });
});

describe('an arena', () => {
  test('refuses done from the inactive side', () => {
    expect(
      runTimer(ARENA, 'start', 15).send({type: 'done', remoteSide: 'B'}),
    ).toBe('not your turn');
  });

  test('done from the active side starts the other clock, even in the guard', () => {
    const timer = runTimer(ARENA, 'start', 10.5, {
      type: 'done',
      remoteSide: 'A',
    });

    expect([timer.session.arenaTurn, timer.remainingSec]).toEqual(['B', 20]);
  });

  test.each([
    ['A', 'just after its own timeout'],
    ['B', 'that was pressed before its turn began'],
  ] as const)('refuses a done from %s %s', (remoteSide, _) => {
    const timer = runTimer(ARENA, 'start', 30.2);

    expect(
      timer.send({type: 'done', remoteSide, issuedAtMs: timer.nowMs - 400}),
    ).toBe('not your turn');
  });

  test('a done just after the last timeout starts nothing', () => {
    expect(
      runTimer(ARENA, 'start', 130.2).send({type: 'done', remoteSide: 'B'}),
    ).toBe('not applicable');
  });
});

describe('alternating teams', () => {
  const MIXED = BUILT_IN_FORMATS.mixed_team_alternating;

  test.each([
    ['team', ALTERNATING_TEAM, ['A 120', 'B 120', 'A 115', 'B 115']],
    ['mixed team', MIXED, ['A 80', 'B 80', 'A 75', 'B 75']],
  ])('each clock of a %s stops and continues', (_, format, expected) => {
    expect(listTurns(runTimer(format, 'start', 10))).toEqual(expected);
  });

  test.each([
    [
      'team',
      ALTERNATING_TEAM,
      ['A 60', 'B 60', 'A 55', 'B 55', 'A 50', 'B 50'],
    ],
    ['mixed team', MIXED, ['A 40', 'B 40', 'A 35', 'B 35']],
  ])('a %s shoot-off passes after every arrow', (_, format, expected) => {
    const timer = runTimer(
      format,
      'start',
      600,
      'finish',
      'shootOff',
      'start',
      10,
    );

    expect(listTurns(timer)).toEqual(expected);
  });

  test('a team that runs out of time loses its turns, and the other keeps its own', () => {
    expect(listTurns(runTimer(ALTERNATING_TEAM, 'start', 130))).toEqual([
      'B 120',
      'B 115',
    ]);
  });

  test('both clocks are full again in the next set', () => {
    expect(
      runTimer(ALTERNATING_TEAM, 'start', 600, 'start').session.teamClockMs,
    ).toEqual({A: 120_000, B: 120_000});
  });
});
