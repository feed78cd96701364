import type { ReactNode } from 'react';

import { DatabaseProvider } from '@/src/providers/DatabaseProvider';
import { LanguageSwitchContext } from '@/src/providers/LanguageSwitchContext';

import { useStartup } from '../hooks/useStartup';
import { BooksGate } from './BooksGate';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Renders nothing, under the splash screen, until the database is open. */
export function AppShell(): ReactNode {
  const { state, retryStartup, switchLanguage } = useStartup();

  if (state.status === 'loading') return null;
  if (state.status === 'failed') return <StartupErrorScreen error={state.error} onRetry={retryStartup} />;
  return (
    <DatabaseProvider database={state.database}>
      <LanguageSwitchContext value={switchLanguage}>
        <BooksGate />
      </LanguageSwitchContext>
    </DatabaseProvider>
  );
}
