import {
  INDOOR,
  MATCH,
  runIndoorUntil,
  runTimer,
  START_MS,
} from '../../test/timer/testTimer';
import {parseSession} from '.';

const {session} = runIndoorUntil('shooting');

test.each([
  [undefined],
  [null],
  [7],
  ['idle'],
  [[]],
  [{}],
  [JSON.stringify(session)],
])('input %# is not a session', input => {
  expect(parseSession(input)).toBeNull();
});

test.each(Object.keys(session))('%s is required', key => {
  expect(parseSession({...session, [key]: undefined})).toBeNull();
});

test.each([
  {id: 'x'.repeat(65)},
  {state: 'green'},
  {state: {toString: null}},
  {seq: '3'},
  {seq: -1},
  {seq: 1.5},
  {changedAtMs: 1e300},
  {endIndex: 20},
  {segmentIndex: 2},
  {format: {...INDOOR, kind: 'constructor'}},
  {format: {...INDOOR, walkUpSec: 0}},
  {phaseEndsAt: null},
  {phaseEndsAt: START_MS},
  {phaseEndsAt: START_MS + 86_400_000},
  {remainingMsAtPause: 5000},
  {isEmergency: true},
  {isEmergency: true, emergencyIds: [1]},
  {clearedEmergencyIds: Array.from({length: 51}, (_, index) => index)},
  {teamClockMs: {A: 1, B: 1}},
  {breakEndsAt: START_MS},
  {isAwaitingMakeUp: true},
  {transition: 'collect'},
  {state: 'walkup'},
  {isWalkUp: true},
  {currentDetail: 'CD'},
])('a shooting session with %j is refused', fields => {
  expect(parseSession({...session, ...fields})).toBeNull();
});

test('a turn that contradicts the segment is refused', () => {
  expect(
    parseSession({...runTimer(MATCH, 'start', 15).session, arenaTurn: 'B'}),
  ).toBeNull();
});

test('unknown keys are dropped', () => {
  expect(
    parseSession({...session, extra: 1, format: {...INDOOR, extra: 1}}),
  ).toEqual(session);
});

test.each(['__proto__', 'constructor', 'toString'])(
  'the key %s does not reach the session',
  key => {
    const parsed = parseSession({...session, [key]: {isAdmin: true}});

    expect(Object.keys(parsed ?? {})).not.toContain(key);
    expect(parsed ?? {}).not.toHaveProperty('isAdmin');
  },
);
