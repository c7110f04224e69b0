import {INDOOR, runIndoorUntil, runTimer} from '../../test/timer/testTimer';
import {addEmergencyIds, createEmergencyId, getCues, SESSION_STATES} from '.';

test.each(SESSION_STATES)('an emergency in %s shows STOP on red', state => {
  expect(runIndoorUntil(state).run('emergency', 600).view).toMatchObject({
    color: 'red',
    phaseLabel: 'STOP',
    isEmergency: true,
    countdown: null,
  });
});

test.each([
  'start',
  'next',
  'pause',
  'stop',
  'skipToEnd',
  'done',
  'restartDetail',
] as const)('%s is refused during an emergency', type => {
  expect(runIndoorUntil('shooting').run('emergency').send(type)).toBe(
    'emergency',
  );
});

test('a cleared emergency leaves the clock paused at its frozen time', () => {
  const timer = runIndoorUntil('shooting').run(
    'emergency',
    600,
    'clearEmergency',
  );

  expect([timer.view.phaseLabel, timer.remainingSec]).toEqual(['PAUSED', 100]);
});

test('clearing does not bring back three signals that were interrupted', () => {
  const timer = runTimer(
    INDOOR,
    'start',
    260,
    'emergency',
    0.3,
    'clearEmergency',
  );

  expect(getCues(timer.session, Infinity)).toEqual([]);
});

test('an emergency is never stale or expired', () => {
  expect(
    runIndoorUntil('shooting').send({type: 'emergency', seq: 0, issuedAtMs: 0}),
  ).toBeNull();
});

test('a clear leaves an emergency that its sender had not seen', () => {
  const timer = runTimer(
    INDOOR,
    {type: 'emergency', emergencyId: 1},
    {type: 'emergency', emergencyId: 2},
  );

  timer.run({type: 'clearEmergency', emergencyIds: [1]});

  expect(timer.session).toMatchObject({isEmergency: true, emergencyIds: [2]});
});

test('a cleared id that is resent raises nothing', () => {
  const timer = runTimer(
    INDOOR,
    {type: 'emergency', emergencyId: 1},
    'clearEmergency',
  );

  expect(timer.send({type: 'emergency', emergencyId: 1})).toBe(
    'not applicable',
  );
});

test('an emergency in the same millisecond as a cleared one is raised', () => {
  expect(
    runTimer(INDOOR, 'emergency', 'clearEmergency', 'emergency').session
      .isEmergency,
  ).toBe(true);
});

test('merged ids keep the raised and the cleared ones of both sides', () => {
  const {session, nowMs} = runTimer(INDOOR, {
    type: 'emergency',
    emergencyId: 1,
  });

  const merged = addEmergencyIds(
    session,
    {emergencyIds: [2], clearedEmergencyIds: [1]},
    nowMs,
  );

  expect(merged).toMatchObject({emergencyIds: [2], clearedEmergencyIds: [1]});
});

test('a session keeps 50 cleared ids at most', () => {
  const timer = runTimer(INDOOR);

  for (let index = 0; index < 60; index++) {
    timer.run('emergency', 1, 'clearEmergency');
  }

  expect(timer.session.clearedEmergencyIds).toHaveLength(50);
});

test('a new id does not follow one that is at the limit of the protocol', () => {
  const {session} = runTimer(INDOOR, {type: 'emergency', emergencyId: 2 ** 48});

  expect(createEmergencyId(session, 5000)).toBe(5000);
});

test('two emergencies in the same millisecond get different ids', () => {
  const {session} = runTimer(INDOOR, {type: 'emergency', emergencyId: 5000});

  expect(createEmergencyId(session, 5000)).toBe(5001);
});
