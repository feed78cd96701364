import { initializeBooks } from '@/src/data/repositories/settings';
import { useSwitchLanguage } from '@/src/providers/LanguageSwitchContext';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import type { Language } from '@/src/shared/lib/language';

/** Returns the function that creates the books in the chosen language. */
export function useFirstRun(): (language: Language) => void {
  const runWrite = useWriteAction();
  const switchLanguage = useSwitchLanguage();

  return (language) =>
    void runWrite(async (database) => {
      await initializeBooks(database, language);
      await switchLanguage(language);
    });
}
