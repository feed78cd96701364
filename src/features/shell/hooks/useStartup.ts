import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFontsAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { type Database, openDatabase } from '@/src/data/database';
import { getSettings } from '@/src/data/repositories/settings';
import { getSuggestedLanguage } from '@/src/features/onboarding/lib/suggestedLanguage';
import type { SwitchLanguage } from '@/src/providers/LanguageSwitchContext';
import { useServices } from '@/src/providers/ServicesContext';
import { emptyDirectory } from '@/src/services/fileStore';
import type { Services } from '@/src/services/services';
import { deleteExpiredSharedFiles } from '@/src/services/sharedFileRetention';
import { getDirection } from '@/src/shared/lib/direction';
import type { Language } from '@/src/shared/lib/language';
import { activateLanguage } from '@/src/stores/language';
import { FONT_ASSETS } from '@/src/theme/fontAssets';

type StartupState =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; database: Database };

interface Startup {
  state: StartupState;
  retryStartup(): void;
  switchLanguage: SwitchLanguage;
}

async function startApp(services: Services): Promise<StartupState> {
  // An error screen needs a language even when the saved one cannot be read.
  activateLanguage(getSuggestedLanguage(services.locale));
  void Promise.allSettled([emptyDirectory(services.files.temporary), deleteExpiredSharedFiles(services)]);

  let database: Database | undefined;
  try {
    await loadFontsAsync({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
    database = await openDatabase(services);
    const settings = await getSettings(database);
    if (settings) activateLanguage(settings.language);
    return { status: 'ready', database };
  } catch (error) {
    await Promise.allSettled([database?.close()]);
    return { status: 'failed', error };
  }
}

/** Loads the fonts and opens the database, which it owns until the app reloads. */
export function useStartup(): Startup {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    void startApp(services).then(setState);
  }, [services]);

  function retryStartup(): void {
    setState({ status: 'loading' });
    void startApp(services).then(setState);
  }

  async function switchLanguage(language: Language): Promise<void> {
    activateLanguage(language);
    const direction = getDirection(language);
    if (state.status !== 'ready' || direction === services.locale.getLayoutDirection()) return;

    // The screens unmount first, so that none of them queries the closed database.
    setState({ status: 'loading' });
    try {
      await state.database.close();
      await services.locale.reloadWithDirection(direction);
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  return { state, retryStartup, switchLanguage };
}
