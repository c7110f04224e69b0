import {
  INDOOR,
  runIndoorUntil,
  runTimer,
  START_MS,
} from '../../test/timer/testTimer';

describe('the 2 s guard', () => {
  describe.each([
    ['a walk-up', 0],
    ['a shooting time', 10],
    ['the second walk-up', 130],
    ['end_over', 260],
  ])('after %s begins', (_, seconds) => {
    test.each(['start', 'next'] as const)('refuses %s at 1.999 s', type => {
      expect(runTimer(INDOOR, 'start', seconds, 1.999).send(type)).toBe(
        'too soon',
      );
    });

    test('accepts next at 2 s', () => {
      expect(runTimer(INDOOR, 'start', seconds, 2).send('next')).toBeNull();
    });
  });

  test.each(['pause', 'stop', 'emergency'] as const)(
    'never delays %s',
    type => {
      expect(runTimer(INDOOR, 'start').send(type)).toBeNull();
    },
  );

  test('keeps a double tap on a paused clock from skipping the detail', () => {
    expect(runIndoorUntil('paused').run('next', 0.2).send('next')).toBe(
      'too soon',
    );
  });

  test('outlasts a stop just after three signals', () => {
    expect(runTimer(INDOOR, 'start', 260.5, 'stop').send('start')).toBe(
      'too soon',
    );
  });

  test('keeps a double tap after the round from starting the next one', () => {
    expect(runIndoorUntil('finished').run('start', 0.2).send('start')).toBe(
      'too soon',
    );
  });
});

describe('the last second of an end', () => {
  test.each(['pause', 'next', 'holdCollect'] as const)('refuses %s', type => {
    expect(runTimer(INDOOR, 'start', 259).send(type)).toBe('last second');
  });

  test.each([258.999, 129.5])('does not include %d s after Start', seconds => {
    expect(runTimer(INDOOR, 'start', seconds).send('pause')).toBeNull();
  });

  test('stop counts the end as over, without three signals', () => {
    const timer = runTimer(INDOOR, 'start', 259.5).clearCues().run('stop', 5);

    expect(timer.session).toMatchObject({state: 'idle', endIndex: 1});
    expect(timer.signals).toEqual(['halt']);
  });

  test('an emergency counts the end as over, without three signals', () => {
    const timer = runTimer(INDOOR, 'start', 259.5).clearCues();

    timer.run('emergency', 5, 'clearEmergency');

    expect(timer.session.state).toBe('end_over');
    expect(timer.signals).toEqual([]);
  });
});

describe('seq', () => {
  test('counts commands and not timed changes', () => {
    expect(
      runTimer(INDOOR, 'start', 20, 'pause', 'start', 600).session.seq,
    ).toBe(3);
  });

  test('two presses with the same seq advance once', () => {
    const timer = runIndoorUntil('shooting').run({type: 'next', seq: 2}, 3);

    expect(timer.send({type: 'next', seq: 2})).toBe('stale');
  });

  test('a seq that skips ahead cannot be replayed', () => {
    const timer = runTimer(INDOOR, {type: 'start', seq: 9}, 3);

    expect(timer.send({type: 'next', seq: 9})).toBe('stale');
  });

  test('a refused command leaves the session as it was', () => {
    const timer = runIndoorUntil('shooting');
    const {session} = timer;

    timer.send({type: 'pause', seq: 1});

    expect(timer.session).toBe(session);
  });
});

describe('issuedAtMs', () => {
  test.each([0, 0.08, 1])(
    'gives the same deadline after a delay of %d s',
    seconds => {
      const timer = runTimer(INDOOR, 5, seconds, {
        type: 'start',
        issuedAtMs: START_MS + 5000,
      });

      expect(timer.session).toMatchObject({
        phaseEndsAt: START_MS + 15_000,
        changedAtMs: START_MS + 5000,
      });
    },
  );

  test('a command more than 1 s old is expired', () => {
    expect(
      runTimer(INDOOR, 1.001).send({type: 'start', issuedAtMs: START_MS}),
    ).toBe('expired');
  });

  test.each(['pause', 'stop', 'emergency'] as const)(
    'a late %s takes effect on arrival',
    type => {
      const timer = runIndoorUntil('shooting').run({
        type,
        issuedAtMs: START_MS + 20_000,
      });

      expect(timer.session.phaseStartedAt).toBe(START_MS + 30_000);
    },
  );

  test.each([
    [50, 10.05],
    [60_000, 10],
  ])('a start dated %i ms ahead leaves %d s', (aheadMs, remainingSec) => {
    expect(
      runTimer(INDOOR, {type: 'start', issuedAtMs: START_MS + aheadMs})
        .remainingSec,
    ).toBe(remainingSec);
  });

  test.each([130, 260])(
    'a next that time overtakes at %i s advances nothing',
    seconds => {
      const timer = runTimer(INDOOR, 'start', seconds, 0.3);

      expect(timer.send({type: 'next', issuedAtMs: timer.nowMs - 600})).toBe(
        'too soon',
      );
    },
  );
});
