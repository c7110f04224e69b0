import Tts, {type Voice} from '@iternio/react-native-tts';
import {createSpeech} from './speech';

jest.mock('@iternio/react-native-tts', () => ({
  getInitStatus: jest.fn(async () => true),
  voices: jest.fn(),
  getDefaultVoiceIdentifier: jest.fn(async () => 'default'),
  setDefaultVoice: jest.fn(async () => true),
  speak: jest.fn(async () => 1),
  stop: jest.fn(async () => true),
}));

const tts = jest.mocked(Tts);

function installVoices(...voices: Partial<Voice>[]) {
  tts.voices.mockResolvedValue(voices as Voice[]);
}

beforeEach(() => jest.clearAllMocks());

test('a prepared voice is warmed up, and then speaks', async () => {
  installVoices({id: 'anna', language: 'de-DE'});
  const speech = createSpeech();

  expect(await speech.prepare('de-DE')).toBe(true);
  speech.speak('Stopp');

  expect(tts.speak.mock.calls).toEqual([[' '], ['Stopp']]);
});

test('the system default is preferred to a novelty voice', async () => {
  installVoices(
    {id: 'bells', language: 'en-GB'},
    {id: 'default', language: 'en-GB'},
  );

  await createSpeech().prepare('en-GB');

  expect(tts.setDefaultVoice).toHaveBeenCalledWith('default');
});

test('an offline voice of another region replaces a network voice', async () => {
  installVoices(
    {id: 'default', language: 'en-GB', networkConnectionRequired: true},
    {id: 'american', language: 'en-US'},
  );

  await createSpeech().prepare('en-GB');

  expect(tts.setDefaultVoice).toHaveBeenCalledWith('american');
});

test.each([{networkConnectionRequired: true}, {notInstalled: true}])(
  'a voice with %j is never used',
  async flags => {
    installVoices({id: 'default', language: 'ko-KR', ...flags});
    const speech = createSpeech();

    expect(await speech.prepare('ko-KR')).toBe(false);
    speech.speak('정지');

    expect(tts.speak).not.toHaveBeenCalled();
  },
);

test('a language without a voice silences the previous voice', async () => {
  installVoices({id: 'anna', language: 'de-DE'});
  const speech = createSpeech();
  await speech.prepare('de-DE');

  await speech.prepare('ko-KR');
  speech.speak('정지');

  expect(tts.speak).not.toHaveBeenCalledWith('정지');
});

test('the later of two overlapping languages is selected', async () => {
  installVoices({id: 'anna', language: 'de-DE'}, {id: 'ana', language: 'es'});
  const speech = createSpeech();

  await Promise.all([speech.prepare('de-DE'), speech.prepare('es-ES')]);

  expect(tts.setDefaultVoice.mock.calls).toEqual([['ana']]);
});

test('a phone without a speech engine has no voice', async () => {
  tts.getInitStatus.mockRejectedValueOnce({code: 'no_engine'});

  expect(await createSpeech().prepare('en-GB')).toBe(false);
});

test.each([
  ['en-GB', 'eng-GBR'],
  ['de-DE', 'deu-DEU'],
  ['fr-FR', 'fra-FRA'],
  ['es-ES', 'spa'],
  ['it-IT', 'ita-ITA'],
  ['nl-NL', 'nld-NLD'],
  ['ko-KR', 'kor-KOR'],
])('%s finds a voice that is reported as %s', async (tag, language) => {
  installVoices({id: 'voice', language});

  expect(await createSpeech().prepare(tag)).toBe(true);
});
