import type { DeviceLocale } from '@/src/services/deviceLocale';
import type { Language } from '@/src/shared/lib/language';

/** Persian, Dari and Pashto. */
const DARI_READER_LANGUAGE_CODES = ['fa', 'prs', 'ps'];

/** Returns the language to use while none is saved. A mirrored layout is left over from choosing Dari. */
export function getSuggestedLanguage(locale: DeviceLocale): Language {
  const readsDari = DARI_READER_LANGUAGE_CODES.includes(locale.getLanguageCode() ?? '');
  return readsDari || locale.getLayoutDirection() === 'rtl' ? 'fa' : 'en';
}
