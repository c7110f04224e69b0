import {INDOOR, runIndoorUntil, runTimer} from '../../test/timer/testTimer';

describe('make-up arrows', () => {
  const runUntilWaiting = () =>
    runIndoorUntil('shooting').run('holdCollect', 600).clearCues();

  test('the line waits on red with two signals after the last detail', () => {
    const timer = runIndoorUntil('shooting').run('holdCollect', 600);

    expect(timer.signals).toEqual(['walk_up', 'shoot', 'walk_up']);
    expect(timer.view).toMatchObject({
      color: 'red',
      phaseLabel: 'WAIT',
      caption: 'MAKE-UP ARROWS',
    });
  });

  test('2 arrows get a walk-up, 80 s and three signals', () => {
    const timer = runUntilWaiting().run({type: 'makeUp', arrowCount: 2}, 600);

    expect(timer.cueRows.filter(([, signal]) => signal)).toEqual([
      [630, 'walk_up', 'walk_up'],
      [640, 'shoot'],
      [720, 'collect', 'stop'],
    ]);
  });

  test('leave the end number and the rotation alone', () => {
    const timer = runUntilWaiting().run(
      {type: 'makeUp', arrowCount: 1},
      600,
      'start',
      10,
    );

    expect([
      timer.view.progressLabel,
      timer.view.detailLabel,
      timer.remainingSec,
    ]).toEqual(['End 2 of 20', 'CD', 120]);
  });

  test('cancelling while the line waits sounds three signals', () => {
    expect(runUntilWaiting().run('cancelMakeUp').signals).toEqual(['collect']);
  });

  test('cancelling during the end lets it run on', () => {
    expect(
      runIndoorUntil('shooting').run('holdCollect', 'cancelMakeUp', 600)
        .signals,
    ).toEqual(['walk_up', 'shoot', 'collect']);
  });

  test.each(['start', 'next'] as const)('%s cannot bypass them', type => {
    expect(runUntilWaiting().send(type)).toBe('awaiting make-up');
  });

  test.each(['stop', 'emergency'] as const)(
    '%s in the last second still waits for them',
    type => {
      const timer = runTimer(INDOOR, 'start', 'holdCollect', 259.5, type);

      expect(timer.session).toMatchObject({
        endIndex: 0,
        isAwaitingMakeUp: true,
      });
    },
  );

  test('stopping them returns to the choice', () => {
    expect(
      runUntilWaiting().run({type: 'makeUp', arrowCount: 1}, 15, 'stop').session
        .isAwaitingMakeUp,
    ).toBe(true);
  });

  test.each([0, 4])('%i arrows are refused indoors', arrowCount => {
    expect(runUntilWaiting().send({type: 'makeUp', arrowCount})).toBe(
      'out of range',
    );
  });

  test('a round that is finished early holds nothing', () => {
    const timer = runIndoorUntil('end_over').run(
      'start',
      'holdCollect',
      'stop',
      'finish',
    );

    expect(timer.session.isCollectHeld).toBe(false);
  });
});
