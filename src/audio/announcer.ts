import type {Speech} from '../services';
import type {Phrase} from '../timer';
import {isRepeat, MAX_LATENESS_MS, splitAtTime} from './cuePlan';
import type {PlannedPhrase} from './cuePlan';
import {resolveVoiceLanguage, type VoiceLanguageTag} from './languages';
import {getPhraseText} from './phrases';

/** A correction of under a second can bring back the last two phrases. */
const HISTORY_LENGTH = 2;

/** Speaks phrases on time. It is silent until enabled, or without `speech`. */
export function createAnnouncer(speech: Speech | undefined) {
  let language: VoiceLanguageTag = 'en-GB';
  let isEnabled = false;
  let history: PlannedPhrase[] = [];

  function prepareVoice() {
    if (isEnabled) {
      // Without a voice, the signals sound alone.
      speech?.prepare(language).catch(() => {});
    }
  }

  function speakPhrase(phrase: Phrase) {
    if (isEnabled) {
      // A phrase that waited in the queue would be late.
      speech?.stop();
      speech?.speak(getPhraseText(phrase, language));
    }
  }

  return {
    speakPhrase,

    setEnabled(isNowEnabled: boolean) {
      if (isNowEnabled !== isEnabled) {
        isEnabled = isNowEnabled;
        prepareVoice();
        if (!isEnabled) {
          speech?.stop();
        }
      }
    },

    setLanguage(tag: string) {
      const resolvedLanguage = resolveVoiceLanguage(tag);
      if (resolvedLanguage !== language) {
        language = resolvedLanguage;
        prepareVoice();
      }
    },

    /** Speaks the phrase that is due at `nowMs`, unless it is late or spoken. */
    speakDuePhrase(phrases: PlannedPhrase[], nowMs: number) {
      const {due} = splitAtTime(phrases, nowMs);
      if (
        due &&
        nowMs - due.atMs <= MAX_LATENESS_MS &&
        !history.some(spoken => isRepeat(due, spoken))
      ) {
        history = [...history, due].slice(-HISTORY_LENGTH);
        speakPhrase(due.phrase);
      }
    },
  };
}
