export {VOICE_LANGUAGES} from './languages';
