import type {Phrase} from '../timer';
import type {VoiceLanguageTag} from './languages';

type Words = Record<Exclude<Phrase, number>, string>;

const WORDS: Record<VoiceLanguageTag, Words> = {
  'en-GB': {walk_up: 'walk up', stop: 'stop', hold: 'hold', rest: 'rest'},
  'de-DE': {
    walk_up: 'an die Schießlinie',
    stop: 'stopp',
    hold: 'halten',
    rest: 'Pause',
  },
  'fr-FR': {
    walk_up: 'au pas de tir',
    stop: 'stop',
    hold: 'tenez',
    rest: 'repos',
  },
  'es-ES': {
    walk_up: 'a la línea de tiro',
    stop: 'alto',
    hold: 'mantén',
    rest: 'descanso',
  },
  'it-IT': {
    walk_up: 'sulla linea di tiro',
    stop: 'stop',
    hold: 'tieni',
    rest: 'riposo',
  },
  'nl-NL': {
    walk_up: 'naar de schietlijn',
    stop: 'stop',
    hold: 'vasthouden',
    rest: 'rust',
  },
  'ko-KR': {walk_up: '사선 입장', stop: '정지', hold: '유지', rest: '휴식'},
};

/** Numbers stay digits, which each voice reads in its own language. */
export function getPhraseText(
  phrase: Phrase,
  language: VoiceLanguageTag,
): string {
  return typeof phrase === 'number' ? String(phrase) : WORDS[language][phrase];
}
