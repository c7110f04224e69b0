import {INDOOR, runTimer} from '../../test/timer/testTimer';
import {isCommandType, parseCommand, parseSession} from '.';

test.each([
  ['skipToEnd', true],
  ['hello', false],
  ['constructor', false],
])('isCommandType("%s") is %s', (event, expected) => {
  expect(isCommandType(event)).toBe(expected);
});

test('seq alone is enough', () => {
  expect(parseCommand('start', {seq: 1})).toEqual({type: 'start', seq: 1});
});

test.each([[undefined], [null], [{}]])(
  'an emergency needs no fields: %j',
  payload => {
    expect(parseCommand('emergency', payload)).toEqual({type: 'emergency'});
  },
);

test('a payload cannot set its own type or side', () => {
  expect(
    parseCommand('done', {seq: 1, type: 'start', remoteSide: 'A'}),
  ).toEqual({type: 'done', seq: 1});
});

test.each([
  [undefined],
  [null],
  [1],
  ['{"seq":1}'],
  [[]],
  [{}],
  [{seq: '1'}],
  [{seq: -1}],
  [{seq: 1.5}],
  [{seq: 2 ** 48 + 1}],
  [{seq: 1, issuedAtMs: 'now'}],
  [{seq: 1, issuedAtMs: 1e300}],
])('the payload %j is refused', payload => {
  expect(parseCommand('start', payload)).toBeNull();
});

test.each([
  ['skipToEnd', {endIndex: null}],
  ['skipToEnd', {endIndex: '3'}],
  ['skipToEnd', {endIndex: 1, detail: 'EF'}],
  ['chooseFirstSide', {side: 'C'}],
  ['makeUp', {}],
  ['emergency', {emergencyId: 2 ** 50}],
  ['clearEmergency', {emergencyIds: [2 ** 50]}],
  ['clearEmergency', {emergencyIds: 'all'}],
] as const)('%s with %j is refused', (type, fields) => {
  expect(parseCommand(type, {seq: 1, ...fields})).toBeNull();
});

test.each([
  ['practice', 'endCount', 0, 20],
  ['makeUp', 'arrowCount', 1, 12],
  ['restartWithArrows', 'arrowCount', 1, 12],
  ['restartWithTime', 'remainingSec', 1, 600],
  ['startBreak', 'minutes', 1, 60],
] as const)('%s takes %s from %i to %i', (type, field, min, max) => {
  const results = [min - 1, min, max, max + 1].map(
    value => parseCommand(type, {seq: 1, [field]: value}) !== null,
  );

  expect(results).toEqual([false, true, true, false]);
});

test('the largest seq and emergencyId leave the session storable', () => {
  const timer = runTimer(
    INDOOR,
    {type: 'emergency', seq: 2 ** 48, emergencyId: 2 ** 48},
    'emergency',
  );

  expect(parseSession(timer.session)).toEqual(timer.session);
});
