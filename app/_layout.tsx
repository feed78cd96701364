import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/src/features/shell/components/AppShell';
import { FatalErrorScreen } from '@/src/features/shell/components/FatalErrorScreen';

/** Puts the tabs under a deep-linked screen, so that Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FatalErrorScreen cause="crash" onRetry={() => void retry()} />;
}

export default function RootLayout(): ReactNode {
  return <AppShell />;
}
