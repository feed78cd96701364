import {
  type AccountSummary,
  getAccountSummary,
  getLedgerPage,
  type LedgerPage,
  type LedgerPageRow,
} from '@/src/data/repositories/ledger';
import { useLiveQuery, usePagedQuery } from '@/src/providers/queries';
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
  const monthRange = getMonthRange(useCurrentMonth());
  const summaryQuery = useLiveQuery(['accountSummary', accountId, monthRange], (database) =>
    getAccountSummary(database, accountId, monthRange),
  );
  const ledgerQuery = usePagedQuery<LedgerPage>(['ledger', accountId], (database, previousPage) =>
    getLedgerPage(database, accountId, previousPage?.nextCursor ?? null),
  );
  const rows = ledgerQuery.pages?.flatMap((page) => page.rows);

  return {
    data: summaryQuery.data && rows && { ...summaryQuery.data, rows, hasNextPage: ledgerQuery.hasNextPage },
    error: summaryQuery.error ?? ledgerQuery.error,
    refetch: () => Promise.all([summaryQuery.refetch(), ledgerQuery.refetch()]),
    loadNextPage: ledgerQuery.loadNextPage,
  };
}
