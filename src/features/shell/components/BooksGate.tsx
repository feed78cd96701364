import type { ReactNode } from 'react';

import { listCurrencies } from '@/src/data/repositories/currencies';
import { getSettings } from '@/src/data/repositories/settings';
import { FirstRunScreen } from '@/src/features/onboarding/components/FirstRunScreen';
import { AppearanceProvider } from '@/src/providers/AppearanceProvider';
import { CurrenciesContext, SettingsContext } from '@/src/providers/BooksContext';
import { useLiveQuery } from '@/src/providers/queries';
import { TodayProvider } from '@/src/providers/TodayProvider';
import { OverlayHost } from '@/src/shared/feedback/OverlayHost';

import { useSplashScreenHidden } from '../hooks/useSplashScreenHidden';
import { RootNavigator } from './RootNavigator';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Shows First run until the books exist, and the navigator from then on. */
export function BooksGate(): ReactNode {
  const { data, error, isPending, refetch } = useLiveQuery(['books'], async (database) => ({
    settings: await getSettings(database),
    currencies: await listCurrencies(database),
  }));
  useSplashScreenHidden(!isPending);

  if (isPending) return null;
  if (!data) return <StartupErrorScreen error={error} onRetry={() => void refetch()} />;
  if (!data.settings) {
    return (
      <AppearanceProvider theme="system">
        <OverlayHost>
          <FirstRunScreen />
        </OverlayHost>
      </AppearanceProvider>
    );
  }
  return (
    <AppearanceProvider theme={data.settings.theme}>
      <SettingsContext value={data.settings}>
        <CurrenciesContext value={data.currencies}>
          <TodayProvider>
            <RootNavigator />
          </TodayProvider>
        </CurrenciesContext>
      </SettingsContext>
    </AppearanceProvider>
  );
}
