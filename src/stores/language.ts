import { create } from 'zustand';

import { i18n } from '@/src/i18n/i18n';
import type { Language } from '@/src/shared/lib/language';

const useActiveLanguageStore = create<{ language: Language }>(() => ({ language: 'en' }));

export function useLanguage(): Language {
  return useActiveLanguageStore((state) => state.language);
}

/** Switches the strings, digits, calendar and layout. It does not save the setting. */
export function activateLanguage(language: Language): void {
  // The resources are bundled, so the change is synchronous.
  void i18n.changeLanguage(language);
  useActiveLanguageStore.setState({ language });
}
