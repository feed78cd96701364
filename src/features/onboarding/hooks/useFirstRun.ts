import { initializeBooks } from '@/src/data/repositories/settings';
import { deleteLockItems } from '@/src/features/lock/lib/passcodeStorage';
import { useSwitchLanguage } from '@/src/providers/LanguageSwitchContext';
import { useServices } from '@/src/providers/ServicesContext';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import type { Language } from '@/src/shared/lib/language';

/** Returns the function that creates the books in the chosen language. */
export function useFirstRun(): (language: Language) => void {
  const { secureStore } = useServices();
  const runWrite = useWriteAction();
  const switchLanguage = useSwitchLanguage();

  return (language) =>
    void runWrite(async (database) => {
      // The iOS keychain still holds the items of an earlier install.
      await deleteLockItems(secureStore);
      await initializeBooks(database, language);
      await switchLanguage(language);
    });
}
