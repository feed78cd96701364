import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import type { Database } from '@/src/data/database';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';

const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

function createQueryClient(): QueryClient {
  // Only a write makes a result stale. A closed screen's results are dropped, so it never reopens on old figures.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
}

async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // A read that began before the write would otherwise finish afterwards and count as fresh.
  await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries();
}

/** Provides the database, and invalidates every query after each committed write. This makes balances live. */
export function DatabaseProvider({ database, children }: PropsWithChildren<{ database: Database }>): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => database.subscribe(() => void refreshQueries(queryClient)), [database, queryClient]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
