import type {Speech} from '../../src/services/sound';

const VOICE_LOAD_TIMEOUT_MS = 1000;

/** Chromium lists no voices until it has raised `voiceschanged`. */
async function loadVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise(resolve => {
      speechSynthesis.onvoiceschanged = resolve;
      setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

function getPrimarySubtag(language: string): string {
  return language.replace(/[-_].*/, '').toLowerCase();
}

/** Uses local voices only: a remote voice sends its text to a server. */
export function createBrowserSpeech(): Speech {
  let selectedVoice: SpeechSynthesisVoice | undefined;

  return {
    async prepare(language) {
      // Many TV browsers have no speech synthesis.
      const voices = 'speechSynthesis' in window ? await loadVoices() : [];
      const candidates = voices.filter(
        voice =>
          voice.localService &&
          getPrimarySubtag(voice.lang) === getPrimarySubtag(language),
      );
      selectedVoice =
        candidates.find(voice => voice.lang === language) ?? candidates[0];
      return selectedVoice !== undefined;
    },
    speak(text) {
      if (selectedVoice) {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.voice = selectedVoice;
        utterance.lang = selectedVoice.lang;
        speechSynthesis.speak(utterance);
      }
    },
    stop() {
      if (selectedVoice) {
        speechSynthesis.cancel();
      }
    },
  };
}
