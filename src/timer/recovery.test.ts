import {
  INDOOR,
  runIndoorUntil,
  runTimer,
  START_MS,
} from '../../test/timer/testTimer';
import {isolateSession, restoreSession, shiftSession} from '.';

describe('restoreSession', () => {
  const {session, nowMs} = runTimer(INDOOR, 'start', 160);

  test('pauses if the deadline is still ahead', () => {
    expect(restoreSession(session, nowMs + 40_000)).toMatchObject({
      state: 'paused',
      remainingMsAtPause: 60_000,
    });
  });

  test('waits at the same end and detail once the deadline has passed', () => {
    expect(restoreSession(session, nowMs + 100_000)).toMatchObject({
      state: 'idle',
      endIndex: 0,
      currentDetail: 'CD',
    });
  });

  test('gives no more than the full time if the system time was set back', () => {
    expect(restoreSession(session, nowMs - 3_600_000).remainingMsAtPause).toBe(
      120_000,
    );
  });

  test('is not a command', () => {
    expect(restoreSession(session, nowMs)).toMatchObject({
      seq: 1,
      changedAtMs: session.changedAtMs,
    });
  });

  test('keeps an emergency', () => {
    const timer = runIndoorUntil('shooting').run('emergency');

    expect(restoreSession(timer.session, nowMs).isEmergency).toBe(true);
  });

  test('keeps a break counting', () => {
    const timer = runTimer(INDOOR, {type: 'startBreak', minutes: 10});

    expect(restoreSession(timer.session, nowMs).breakEndsAt).toBe(
      START_MS + 600_000,
    );
  });
});

test('shiftSession moves every time', () => {
  expect(shiftSession(runTimer(INDOOR, 1, 'start').session, 500)).toMatchObject(
    {
      changedAtMs: START_MS + 1500,
      phaseStartedAt: START_MS + 1500,
      guardEndsAt: START_MS + 3500,
      phaseEndsAt: START_MS + 11_500,
    },
  );
});

describe('isolateSession', () => {
  function isolateAfter(seconds: number) {
    const timer = runTimer(INDOOR, 'start', seconds).clearCues();
    timer.session = isolateSession(timer.session, timer.nowMs);
    return timer;
  }

  test('stops a walk-up at once, with the halt tone', () => {
    expect(isolateAfter(3).session).toMatchObject({
      state: 'idle',
      transition: 'halt',
      seq: 1,
    });
  });

  test.each([
    [30, 130],
    [160, 260],
  ])('from %i s counts to 0, then waits on red', (seconds, haltSec) => {
    const timer = isolateAfter(seconds).run(600);

    expect(timer.cueRows.filter(([, signal]) => signal)).toEqual([
      [haltSec, 'halt', 'stop'],
    ]);
    expect(timer.view).toMatchObject({color: 'red', phaseLabel: 'WAIT'});
  });

  test('is overridden by a command', () => {
    expect(isolateAfter(3).run(5, 'start', 10).view.color).toBe('green');
  });

  test('outlasts an emergency, which does not supersede the group', () => {
    expect(isolateAfter(30).run(5, 'emergency').session).toMatchObject({
      isEmergency: true,
      isIsolated: true,
      changedAtMs: START_MS + 1,
    });
  });

  test('outlasts a refused command', () => {
    const timer = isolateAfter(30);

    timer.send('start');

    expect(timer.session.isIsolated).toBe(true);
  });
});
