import { createContext } from 'react';

import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { Language } from '@/src/shared/lib/language';

/** Activates a language that has been saved. If its direction differs, closes the database and reloads the app. */
export type SwitchLanguage = (language: Language) => Promise<void>;

export const LanguageSwitchContext = createContext<SwitchLanguage | null>(null);

export function useSwitchLanguage(): SwitchLanguage {
  return useRequiredContext(LanguageSwitchContext, 'LanguageSwitchContext');
}
