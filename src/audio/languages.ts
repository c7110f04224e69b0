/** `tag` is a BCP 47 tag, and `name` is the language's name for itself. */
export const VOICE_LANGUAGES = [
  {tag: 'en-GB', name: 'English'},
  {tag: 'de-DE', name: 'Deutsch'},
  {tag: 'fr-FR', name: 'Français'},
  {tag: 'es-ES', name: 'Español'},
  {tag: 'it-IT', name: 'Italiano'},
  {tag: 'nl-NL', name: 'Nederlands'},
  {tag: 'ko-KR', name: '한국어'},
] as const;

export type VoiceLanguageTag = (typeof VOICE_LANGUAGES)[number]['tag'];

/** Matches on the primary subtag, so "de-AT" is German. Defaults to English. */
export function resolveVoiceLanguage(language: string): VoiceLanguageTag {
  const prefix = `${language.toLowerCase().split('-')[0]}-`;
  return (
    VOICE_LANGUAGES.find(({tag}) => tag.startsWith(prefix))?.tag ?? 'en-GB'
  );
}
