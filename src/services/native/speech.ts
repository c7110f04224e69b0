import Tts, {type Voice} from '@iternio/react-native-tts';
import type {Speech} from '../sound';

/** Some Android speech engines report a language by its ISO 639-2 code. */
const SUBTAGS_BY_ISO_639_2: Record<string, string> = {
  deu: 'de',
  eng: 'en',
  fra: 'fr',
  ita: 'it',
  kor: 'ko',
  nld: 'nl',
  spa: 'es',
};

function getPrimarySubtag(language: string): string {
  const [subtag = ''] = language.split(/[-_]/);
  return SUBTAGS_BY_ISO_639_2[subtag] ?? subtag;
}

async function findOfflineVoice(language: string): Promise<Voice | undefined> {
  await Tts.getInitStatus();
  // A network voice would send the text to its vendor. iOS sets neither flag,
  // and lists installed voices only.
  const voices = (await Tts.voices()).filter(
    voice =>
      !voice.networkConnectionRequired &&
      !voice.notInstalled &&
      getPrimarySubtag(voice.language) === getPrimarySubtag(language),
  );
  // The system default comes first, because iOS also lists novelty voices.
  const defaultId = await Tts.getDefaultVoiceIdentifier(language).catch(
    () => null,
  );
  return (
    voices.find(voice => voice.id === defaultId) ??
    voices.find(voice => voice.language === language) ??
    voices[0]
  );
}

// Speech only adds to the signals, so a failed phrase is dropped.
function ignoreError() {}

/**
 * `setDucking` and `setIgnoreSilentSwitch` are never called: on iOS they change
 * or deactivate the audio session that the signals share.
 */
export function createSpeech(): Speech {
  let requestedLanguage: string | null = null;
  let selectedLanguage: string | null = null;

  return {
    async prepare(language) {
      requestedLanguage = language;
      try {
        const voice = await findOfflineVoice(language);
        if (voice && language === requestedLanguage) {
          await Tts.setDefaultVoice(voice.id);
          selectedLanguage = language;
          // The first utterance loads the voice, which can take a second.
          Tts.speak(' ').catch(ignoreError);
        }
        return voice !== undefined;
      } catch {
        return false;
      }
    },
    speak(text) {
      if (selectedLanguage !== null && selectedLanguage === requestedLanguage) {
        Tts.speak(text).catch(ignoreError);
      }
    },
    stop() {
      Tts.stop().catch(ignoreError);
    },
  };
}
