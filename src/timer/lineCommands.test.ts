import {
  INDOOR,
  runIndoorUntil,
  runTimer,
  TEAM,
} from '../../test/timer/testTimer';
import type {CommandInput} from '../../test/timer/testTimer';
import {replaceSession, SESSION_STATES} from '.';

const REFUSED = 'not applicable';

// Columns: idle, walkup, shooting, warning, paused, end_over, finished.
// prettier-ignore
const OUTCOMES: [CommandInput, string[]][] = [
  ['start', ['walkup', REFUSED, REFUSED, REFUSED, 'shooting', 'walkup', 'idle']],
  ['next', ['walkup', 'shooting', 'walkup', 'walkup', 'shooting', 'walkup', REFUSED]],
  ['pause', [REFUSED, 'paused', 'paused', 'paused', REFUSED, REFUSED, REFUSED]],
  ['stop', [REFUSED, 'idle', 'idle', 'idle', 'idle', 'idle', REFUSED]],
  ['skipToEnd', ['end_over', 'end_over', 'end_over', 'end_over', 'end_over', REFUSED, REFUSED]],
  [{type: 'skipToEnd', endIndex: 4}, ['idle', 'idle', 'idle', 'idle', 'idle', 'idle', 'idle']],
  ['emergency', ['idle', 'paused', 'paused', 'paused', 'paused', 'end_over', 'finished']],
  ['clearEmergency', [REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED]],
  ['done', [REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED]],
  ['finish', [REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, 'finished', REFUSED]],
  [{type: 'chooseFirstSide', side: 'B'}, [REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED]],
  [{type: 'practice', endCount: 1}, ['idle', REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED]],
  ['holdCollect', [REFUSED, 'walkup', 'shooting', 'warning', 'paused', REFUSED, REFUSED]],
  [{type: 'makeUp', arrowCount: 1}, [REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED]],
  ['cancelMakeUp', [REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED]],
  [{type: 'restartWithArrows', arrowCount: 1}, [REFUSED, REFUSED, REFUSED, REFUSED, 'shooting', REFUSED, REFUSED]],
  [{type: 'restartWithTime', remainingSec: 5}, [REFUSED, REFUSED, REFUSED, REFUSED, 'warning', REFUSED, REFUSED]],
  ['restartDetail', [REFUSED, REFUSED, REFUSED, REFUSED, 'walkup', REFUSED, REFUSED]],
  ['shootOff', [REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, REFUSED, 'idle']],
  [{type: 'startBreak', minutes: 5}, ['idle', REFUSED, REFUSED, REFUSED, REFUSED, 'idle', REFUSED]],
];

test.each(OUTCOMES)(
  '%j has its outcome in every state',
  (command, expected) => {
    const outcomes = SESSION_STATES.map(state => {
      const timer = runIndoorUntil(state);
      return timer.send(command) ?? timer.session.state;
    });

    expect(outcomes).toEqual(expected);
  },
);

describe('start and next', () => {
  test.each([
    [3, 'walkup', 7, 'walk_up'],
    [30, 'shooting', 100, 'shoot'],
    [110, 'warning', 20, 'shoot'],
  ])(
    'a pause at %i s resumes as %s, with that signal',
    (seconds, state, remainingSec, signal) => {
      const timer = runTimer(
        INDOOR,
        'start',
        seconds,
        'pause',
        500,
      ).clearCues();

      timer.run('start');

      expect([timer.session.state, timer.remainingSec, timer.signals]).toEqual([
        state,
        remainingSec,
        [signal],
      ]);
    },
  );

  test('start after the round sets up a new session of the same format', () => {
    const timer = runIndoorUntil('finished');
    const finishedId = timer.session.id;

    timer.run('start');

    expect(timer.session).toMatchObject({
      formatId: 'individual_indoor',
      endIndex: 0,
      seq: 3,
    });
    expect(timer.session.id).not.toBe(finishedId);
  });

  test('next sounds the same signals as time running out', () => {
    const timer = runTimer(
      INDOOR,
      'start',
      2,
      'next',
      2,
      'next',
      2,
      'next',
      2,
      'next',
    );

    expect(timer.signals).toEqual([
      'walk_up',
      'shoot',
      'walk_up',
      'shoot',
      'collect',
    ]);
  });
});

describe('stop', () => {
  test('returns to the same end and detail, on red', () => {
    const timer = runTimer(INDOOR, 'start', 150, 'stop');

    expect(timer.view).toMatchObject({
      color: 'red',
      phaseLabel: 'WAIT',
      detailLabel: 'CD',
      progressLabel: 'End 1 of 20',
    });
  });

  test('is followed by a walk-up and the full time', () => {
    expect(
      runTimer(INDOOR, 'start', 150, 'stop', 5, 'start', 10).remainingSec,
    ).toBe(120);
  });

  test('after an end goes to the next end', () => {
    expect(runIndoorUntil('end_over').run('stop').session).toMatchObject({
      endIndex: 1,
      currentDetail: 'CD',
    });
  });

  test.each(['paused', 'end_over'] as const)('is silent in %s', state => {
    expect(runIndoorUntil(state).run('stop').signals).toEqual([]);
  });
});

describe('skipToEnd', () => {
  test('without endIndex sounds three signals', () => {
    expect(runIndoorUntil('shooting').run('skipToEnd').signals).toEqual([
      'collect',
    ]);
  });

  test('with endIndex and detail waits there', () => {
    const timer = runIndoorUntil('shooting').run(
      {type: 'skipToEnd', endIndex: 13, detail: 'AB'},
      600,
    );

    expect(timer.session).toMatchObject({
      state: 'idle',
      endIndex: 13,
      currentDetail: 'AB',
    });
    expect(timer.signals).toEqual(['halt']);
  });

  test('with a detail but no endIndex does not sound three signals', () => {
    expect(
      runIndoorUntil('shooting').send({type: 'skipToEnd', detail: 'CD'}),
    ).toBe(REFUSED);
  });

  test.each([
    {endIndex: -1},
    {endIndex: 4},
    {endIndex: 1, detail: 'AB' as const},
  ])('refuses %j for a team', fields => {
    expect(runTimer(TEAM).send({type: 'skipToEnd', ...fields})).toBe(
      'out of range',
    );
  });
});

describe('replaceSession', () => {
  test('halts a running clock', () => {
    const {session, nowMs} = runIndoorUntil('shooting');

    expect(replaceSession(session, TEAM, nowMs)).toMatchObject({
      formatId: 'team',
      state: 'idle',
      transition: 'halt',
      seq: 2,
    });
  });

  test('keeps an emergency', () => {
    const {session, nowMs} = runIndoorUntil('shooting').run('emergency');

    expect(replaceSession(session, TEAM, nowMs).isEmergency).toBe(true);
  });
});
