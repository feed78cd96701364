/** `fa` is Dari. The language also selects the calendar, the digits and the layout direction. */
export const LANGUAGES = ['fa', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language that is not `language`. */
export function getOtherLanguage(language: Language): Language {
  return language === 'fa' ? 'en' : 'fa';
}
