import {openPlayerFixture} from '../../test/audio/playerFixture';
import {BUILT_IN_FORMATS, shiftSession} from '../timer';

const START = {type: 'start'} as const;

function openVoiceFixture(format = BUILT_IN_FORMATS.team) {
  return openPlayerFixture({soundMode: 'voice', format});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('voice mode adds the countdown to the signals', async () => {
  const {audio, sendCommand, getSpokenPhrases} = await openVoiceFixture();

  sendCommand(START);
  jest.advanceTimersByTime(140_000);

  expect(audio.getSignals()).toEqual([2, 1, 3]);
  expect(getSpokenPhrases()).toEqual([
    [1000, 'walk up'],
    [100_000, '30'],
    [120_000, '10'],
    [125_000, '5'],
    [126_000, '4'],
    [127_000, '3'],
    [128_000, '2'],
    [129_000, '1'],
    [130_000, 'stop'],
  ]);
});

test('a change of detail says "stop" and then "walk up"', async () => {
  const {speech, sendCommand} = await openVoiceFixture(
    BUILT_IN_FORMATS.individual_indoor,
  );

  sendCommand(START);
  jest.advanceTimersByTime(135_000);

  expect(speech.getPhrases().slice(-3)).toEqual(['1', 'stop', 'walk up']);
});

test.each(['beep', 'silent'] as const)('%s mode never speaks', async mode => {
  const {speech, sendCommand} = await openPlayerFixture({soundMode: mode});

  sendCommand(START);
  jest.advanceTimersByTime(135_000);
  sendCommand({type: 'emergency'});

  expect(speech.getPhrases()).toEqual([]);
});

test('phrases whose timer was late are dropped', async () => {
  const {process, speech, sendCommand} = await openVoiceFixture();
  sendCommand(START);

  process.setState('timersStopped');
  jest.advanceTimersByTime(127_600);
  process.setState('running');
  jest.advanceTimersByTime(5000);

  expect(speech.getPhrases()).toEqual(['2', '1', 'stop']);
});

test('a pause during the signal cancels its phrase', async () => {
  const {speech, sendCommand} = await openVoiceFixture();
  sendCommand(START);
  jest.advanceTimersByTime(500);

  sendCommand({type: 'pause'});
  jest.advanceTimersByTime(5000);

  expect(speech.getPhrases()).toEqual(['stop']);
});

test('a deadline that moves by 700 ms repeats no number', async () => {
  const {speech, getSession, sendCommand, setSession} =
    await openVoiceFixture();
  sendCommand(START);
  jest.advanceTimersByTime(126_100);

  setSession(shiftSession(getSession(), 700));
  jest.advanceTimersByTime(10_000);

  expect(speech.getPhrases().join(' ')).toBe('walk up 30 10 5 4 3 2 1 stop');
});

test('a device without a voice still sounds the signals', async () => {
  const {audio, player, speech, sendCommand} = await openVoiceFixture();
  speech.setHasVoice(false);
  player.setLanguage('ko-KR');

  sendCommand(START);
  jest.advanceTimersByTime(140_000);

  expect(audio.getSignals()).toEqual([2, 1, 3]);
  expect(speech.getPhrases()).toEqual([]);
});

test.each([
  ['de-DE', 'de-DE', 'an die Schießlinie'],
  ['fr-CA', 'fr-FR', 'au pas de tir'],
  ['es', 'es-ES', 'a la línea de tiro'],
  ['it-IT', 'it-IT', 'sulla linea di tiro'],
  ['nl-NL', 'nl-NL', 'naar de schietlijn'],
  ['ko-KR', 'ko-KR', '사선 입장'],
  ['sv-SE', 'en-GB', 'walk up'],
])('language %s uses a %s voice to say "%s"', async (tag, language, text) => {
  const {player, speech, sendCommand} = await openVoiceFixture();

  player.setLanguage(tag);
  sendCommand(START);
  jest.advanceTimersByTime(2000);

  expect(speech.getUtterances()).toMatchObject([{language, text}]);
});
