import {
  INDOOR,
  MATCH,
  runIndoorUntil,
  runTimer,
  TEAM,
} from '../../test/timer/testTimer';
import {EMERGENCY_SOUND, getCues} from '.';

test('an indoor end sounds 2, 1, 2, 1, 3 with its phrases', () => {
  const rows = runTimer(INDOOR, 'start', 600).cueRows;

  expect(rows.filter(([, signal]) => signal !== null)).toEqual([
    [0, 'walk_up', 'walk_up'],
    [10, 'shoot'],
    [130, 'walk_up', 'stop', 'walk_up'],
    [140, 'shoot'],
    [260, 'collect', 'stop'],
  ]);
});

test('the voice says 30, 10 and 5 to 1 at those times', () => {
  const rows = runTimer(TEAM, 'start', 600).cueRows;

  expect(rows.filter(([, signal]) => signal === null)).toEqual([
    [100, null, 30],
    [120, null, 10],
    [125, null, 5],
    [126, null, 4],
    [127, null, 3],
    [128, null, 2],
    [129, null, 1],
  ]);
});

test.each([
  [31, 30],
  [30, 10],
  [10, 5],
  [5, 4],
])('a phase of %i s is first counted at %i', (perArrowSec, expectedPhrase) => {
  const rows = runTimer({...MATCH, perArrowSec}, 'start', 60).cueRows;

  expect(rows[2]?.[2]).toBe(expectedPhrase);
});

test.each(['pause', 'stop'] as const)('%s sounds the halt tone', type => {
  const timer = runIndoorUntil('shooting').run(type, 600);

  expect(timer.cueRows).toEqual([[30, 'halt', 'stop']]);
});

test('a resumed phase does not repeat the times already spoken', () => {
  const timer = runTimer(TEAM, 'start', 128, 'pause', 10).clearCues();

  timer.run('start', 5);

  expect(timer.cueRows).toEqual([
    [138, 'shoot'],
    [139, null, 1],
    [140, 'collect', 'stop'],
  ]);
});

test('no cue lies beyond untilMs', () => {
  const {session, nowMs} = runTimer(INDOOR, 'start');

  expect(getCues(session, nowMs + 9999)).toHaveLength(1);
});

test('an emergency has its own signal and says stop', () => {
  expect(EMERGENCY_SOUND).toEqual({signal: 'emergency', phrases: ['stop']});
});
