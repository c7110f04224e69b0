import fc from 'fast-check';
import {getPendingTurnsAtCollects} from '../../test/timer/shooterModel';
import {
  scenarioArbitrary,
  traceScenario,
  traceTimedChanges,
} from '../../test/timer/trace';
import type {TraceEvent} from '../../test/timer/trace';
import {
  advanceSession,
  applyCommand,
  getControls,
  getCues,
  getOccasionalCommands,
  getTimerView,
  isolateSession,
  isRunning,
  parseSession,
  restoreSession,
} from '.';
import type {Session} from '.';

const SEED = 20270111;
const HOUR_MS = 3_600_000;

function assertForTraces(
  numRuns: number,
  assertTrace: (events: TraceEvent[]) => void,
) {
  fc.assert(
    fc.property(scenarioArbitrary, scenario =>
      assertTrace(traceScenario(scenario)),
    ),
    {seed: SEED, numRuns},
  );
}

function assertForEvents(
  numRuns: number,
  assertEvent: (event: TraceEvent) => void,
) {
  assertForTraces(numRuns, events => events.forEach(assertEvent));
}

function isShootingShown(session: Session): boolean {
  return ['green', 'amber'].includes(getTimerView(session).color);
}

test('the scenarios get every command accepted', () => {
  const types = fc
    .sample(scenarioArbitrary, {seed: SEED, numRuns: 200})
    .flatMap(traceScenario)
    .flatMap(({command}) => command?.type ?? []);

  expect(new Set(types).size).toBe(19);
});

test('three signals never sound while anyone has still to shoot', () => {
  let collectCount = 0;
  assertForTraces(500, events => {
    const pendingTurns = getPendingTurnsAtCollects(events);
    collectCount += pendingTurns.length;
    expect(pendingTurns.flat()).toEqual([]);
  });
  expect(collectCount).toBeGreaterThan(500);
});

test('a line at rest never starts without a command', () => {
  assertForEvents(100, ({after, nowMs}) => {
    if (!isRunning(after)) {
      const laterEvents = traceTimedChanges(after, Infinity);
      expect(laterEvents.some(event => isRunning(event.after))).toBe(false);
      expect(getCues(after, Infinity).some(cue => cue.atMs > nowMs)).toBe(
        false,
      );
    }
  });
});

test('time alone never moves to another end', () => {
  assertForEvents(100, ({after, nowMs}) => {
    const {endKind, endIndex, extraEndIndex, seq} = after;
    expect(advanceSession(after, nowMs + HOUR_MS)).toMatchObject({
      endKind,
      endIndex,
      extraEndIndex,
      seq,
    });
  });
});

test('only a command that says so starts a clock', () => {
  assertForEvents(200, ({before, after, command}) => {
    if (!isRunning(before) && isRunning(after)) {
      expect(command?.type).toMatch(/^(start|next|makeUp|restart\w+)$/);
    }
  });
});

test('no command but clearEmergency leaves an emergency', () => {
  assertForEvents(200, ({before, after, command}) => {
    if (before.isEmergency && command?.type !== 'clearEmergency') {
      expect(getTimerView(after).phaseLabel).toBe('STOP');
    }
  });
});

test('neither an emergency nor its clearing runs a clock or has a cue', () => {
  assertForEvents(200, ({before, after}) => {
    if (before.isEmergency || after.isEmergency) {
      expect(isRunning(after)).toBe(false);
      expect(getCues(after, Infinity)).toEqual([]);
    }
  });
});

test('advancing in one step equals advancing in many', () => {
  assertForEvents(60, ({after, nowMs}) => {
    const stepped = [1, 999, 2500.5, 10_000, 47_000, 131_000, 400_000].reduce(
      (session, elapsedMs) => advanceSession(session, nowMs + elapsedMs),
      after,
    );
    expect(stepped).toEqual(advanceSession(after, nowMs + 400_000));
  });
});

test('a command has the same result whatever its delay within a phase', () => {
  assertForEvents(100, ({before, nowMs, command}) => {
    const arrivalMs = nowMs + 900;
    if (command && advanceSession(before, arrivalMs) === before) {
      const issued = {...command, issuedAtMs: nowMs};
      const {session} = applyCommand(before, issued, nowMs);
      expect(applyCommand(before, issued, arrivalMs).session).toEqual(
        advanceSession(session, arrivalMs),
      );
    }
  });
});

test('an isolated session never turns green', () => {
  assertForEvents(100, ({after, nowMs}) => {
    const isolated = isolateSession(after, nowMs);
    const laterEvents = traceTimedChanges(isolated, nowMs + HOUR_MS);
    const laterColors = laterEvents.map(
      event => getTimerView(event.after).color,
    );
    expect(laterColors).not.toContain('green');
    expect(isShootingShown(isolated)).toBe(isShootingShown(after));
  });
});

test('an isolated session sounds no signal but the halt tone', () => {
  assertForEvents(100, ({after, nowMs}) => {
    const signals = getCues(isolateSession(after, nowMs), Infinity)
      .filter(cue => cue.atMs > nowMs)
      .flatMap(cue => cue.signal ?? []);
    expect(signals.filter(signal => signal !== 'halt')).toEqual([]);
  });
});

test.each([-HOUR_MS, 0, 4000, HOUR_MS])(
  'a session restored after %i ms is never green and has no cue',
  elapsedMs => {
    assertForEvents(50, ({after, nowMs}) => {
      const restored = restoreSession(after, nowMs + elapsedMs);
      expect(isShootingShown(restored)).toBe(false);
      expect(getCues(restored, Infinity)).toEqual([]);
    });
  },
);

test('every reachable session survives JSON and parseSession', () => {
  assertForEvents(40, ({after, nowMs}) => {
    const sessions = [
      after,
      restoreSession(after, nowMs + 4000),
      advanceSession(isolateSession(after, nowMs), nowMs + 30_000),
    ];
    expect(
      sessions.map(session =>
        parseSession(JSON.parse(JSON.stringify(session))),
      ),
    ).toEqual(sessions);
  });
});

test('every reachable session has a view, controls and cues', () => {
  assertForEvents(100, ({after, nowMs}) => {
    const text = JSON.stringify([
      getTimerView(after),
      getControls(after, nowMs),
      getOccasionalCommands(after),
      getCues(after, nowMs + 60_000),
    ]);
    expect(text).not.toMatch(/undefined|NaN/);
  });
});
