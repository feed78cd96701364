import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  type AccountSummary,
  getAccountSummary,
  getLedgerPage,
  type LedgerCursor,
  type LedgerPageRow,
} from '@/src/data/repositories/ledger';
import { useDatabase } from '@/src/providers/DatabaseProvider';
import { useLiveQuery } from '@/src/providers/queries';
import type { QueryStatus } from '@/src/shared/feedback/QueryErrorState';
import { useCurrentMonth } from '@/src/shared/hooks/useDateContext';
import { getMonthRange } from '@/src/shared/lib/calendar';

export interface AccountDetail extends AccountSummary {
  /** The rows of the loaded pages, newest first. */
  rows: LedgerPageRow[];
  hasNextPage: boolean;
}

interface AccountDetailQuery extends QueryStatus {
  /** Undefined until both the summary and the first page have loaded. */
  data: AccountDetail | undefined;
  loadNextPage(): void;
}

export function useAccountDetail(accountId: string): AccountDetailQuery {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const monthRange = getMonthRange(useCurrentMonth());
  const summaryQuery = useLiveQuery(['accountSummary', accountId, monthRange], () =>
    getAccountSummary(database, accountId, monthRange),
  );
  const ledgerQuery = useInfiniteQuery({
    queryKey: ['ledger', accountId],
    queryFn: ({ pageParam }) => getLedgerPage(database, accountId, pageParam),
    initialPageParam: null as LedgerCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isFocused,
  });
  const { hasNextPage, isFetching, fetchNextPage } = ledgerQuery;
  const rows = ledgerQuery.data?.pages.flatMap((page) => page.rows);

  return {
    data: summaryQuery.data && rows && { ...summaryQuery.data, rows, hasNextPage },
    error: summaryQuery.error ?? ledgerQuery.error,
    refetch: () => Promise.all([summaryQuery.refetch(), ledgerQuery.refetch()]),
    loadNextPage() {
      // A page appended before a pending refetch has run would mark the outdated pages as fresh.
      if (hasNextPage && isFocused && !isFetching) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
