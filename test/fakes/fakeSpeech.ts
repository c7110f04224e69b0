import type {Speech} from '../../src/services';
import {getTestTimeMs, type FakeProcess} from './fakeProcess';

interface Utterance {
  text: string;
  language: string;
  /** The onset, on the scale of `getTestTimeMs`. */
  atMs: number;
}

const UTTERANCE_DURATION_MS = 500;

export function createFakeSpeech() {
  let utterances: Utterance[] = [];
  let busyUntilMs = 0;
  let hasVoice = true;
  let preparedLanguage: string | null = null;

  function getUtterances(): Utterance[] {
    return utterances.filter(({atMs}) => atMs <= getTestTimeMs());
  }

  function emptyQueue() {
    utterances = getUtterances();
    busyUntilMs = 0;
  }

  function createService(process: FakeProcess): Speech {
    preparedLanguage = null;
    process.subscribeToState(state => state === 'killed' && emptyQueue());
    return {
      async prepare(language) {
        preparedLanguage = hasVoice ? language : null;
        return hasVoice;
      },
      speak(text) {
        if (preparedLanguage !== null && process.isAlive()) {
          const atMs = Math.max(getTestTimeMs(), busyUntilMs);
          utterances.push({text, language: preparedLanguage, atMs});
          busyUntilMs = atMs + UTTERANCE_DURATION_MS;
        }
      },
      stop: () => process.isAlive() && emptyQueue(),
    };
  }

  return {
    createService,
    controls: {
      /** Every phrase that has begun, in order, across restarts. */
      getUtterances,
      getPhrases: () => getUtterances().map(({text}) => text),
      /** Null until the current process has prepared a voice. */
      getPreparedLanguage: () => preparedLanguage,
      /** Takes effect at the next `prepare`. */
      setHasVoice(hasOfflineVoice: boolean) {
        hasVoice = hasOfflineVoice;
      },
    },
  };
}
