import {INDOOR, runTimer, START_MS} from '../../test/timer/testTimer';
import {isolateSession} from '../timer';
import type {Session} from '../timer';
import {isSameSession, mergeSessions} from './mergeSessions';
import type {MergeOptions} from './mergeSessions';

const getSession = (
  ...steps: Parameters<typeof runTimer> extends [unknown, ...infer Steps]
    ? Steps
    : never
) => runTimer(INDOOR, ...steps).session;

function mergeAt(
  seconds: number,
  own: Session,
  incoming: Session,
  options: Partial<MergeOptions> = {},
) {
  const nowMs = START_MS + seconds * 1000;
  return mergeSessions({
    own,
    incoming,
    nowMs,
    priority: 'own on tie',
    isGroup: true,
    ...options,
  });
}

const idle = getSession();
const started = getSession(5, 'start');
const paused = getSession(5, 'start', 20, 'pause');

describe('order', () => {
  test('the later change wins, on either side', () => {
    expect(mergeAt(25, started, paused).state).toBe('paused');
    expect(mergeAt(25, paused, started).state).toBe('paused');
  });

  test('seq does not order, and becomes the higher of the two', () => {
    expect(mergeAt(25, {...started, seq: 9}, paused)).toMatchObject({
      state: 'paused',
      seq: 9,
    });
  });

  test.each([
    ['own on tie', 'shooting'],
    ['incoming on tie', 'idle'],
  ] as const)('priority "%s" settles a tie', (priority, expectedState) => {
    const held = isolateSession(started, START_MS + 6000);

    expect(mergeAt(20, started, held, {priority}).state).toBe(expectedState);
  });

  test('an outright priority beats a later change', () => {
    expect(mergeAt(25, idle, paused, {priority: 'own'}).state).toBe('idle');
    expect(mergeAt(25, paused, idle, {priority: 'incoming'}).state).toBe(
      'idle',
    );
  });

  test('a hold does not undo three signals', () => {
    const held = isolateSession(started, START_MS + 200_000);

    const merged = mergeAt(300, started, held, {priority: 'incoming on tie'});

    expect(merged.state).toBe('end_over');
  });
});

describe('a change that is learned late', () => {
  test('runs if it is at most 1 s old', () => {
    expect(mergeAt(6, idle, started).state).toBe('walkup');
  });

  test('merges as paused after that, and supersedes its source', () => {
    expect(mergeAt(7, idle, started)).toMatchObject({
      state: 'paused',
      remainingMsAtPause: 8000,
      changedAtMs: START_MS + 7000,
    });
  });

  test('runs on a sole display', () => {
    expect(mergeAt(7, idle, started, {isGroup: false}).state).toBe('walkup');
  });

  test('stops a running line with the halt tone', () => {
    expect(mergeAt(40, started, paused)).toMatchObject({
      transition: 'halt',
      phaseStartedAt: START_MS + 40_000,
    });
  });

  test('sounds no three signals for an end that one display ran alone', () => {
    expect(mergeAt(265.1, idle, started)).toMatchObject({
      state: 'end_over',
      transition: 'silent',
    });
  });
});

describe('emergencies', () => {
  const raiseEmergency = (emergencyId: number) =>
    getSession(1, {type: 'emergency', emergencyId});

  test("the loser's emergency freezes the winner", () => {
    expect(mergeAt(5.5, raiseEmergency(1), started)).toMatchObject({
      state: 'paused',
      emergencyIds: [1],
    });
  });

  test('the ids of both sides are kept', () => {
    expect(
      mergeAt(2, raiseEmergency(2), raiseEmergency(1)).emergencyIds,
    ).toEqual([1, 2]);
  });

  test("the loser's clear removes the winner's emergency", () => {
    const cleared = {...idle, clearedEmergencyIds: [1]};

    expect(mergeAt(2, raiseEmergency(1), cleared).isEmergency).toBe(false);
  });

  test('a cleared emergency does not freeze the winner', () => {
    const resumed = {...started, clearedEmergencyIds: [1]};

    expect(mergeAt(6, resumed, raiseEmergency(1)).state).toBe('walkup');
  });
});

test('two copies on either side of a deadline are the same session', () => {
  const shooting = getSession(5, 'start', 10);

  expect(isSameSession(started, shooting, START_MS + 14_990)).toBe(true);
});
