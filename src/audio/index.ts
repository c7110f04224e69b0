export {createCuePlayer, type CuePlayer, type SoundMode} from './cuePlayer';
export {VOICE_LANGUAGES} from './languages';
