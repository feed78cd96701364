import type { ReactNode } from 'react';

import { NewerDatabaseError } from '@/src/data/migrate';

import { FatalErrorScreen } from './FatalErrorScreen';

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return (
    <FatalErrorScreen cause={error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed'} onRetry={onRetry} />
  );
}
