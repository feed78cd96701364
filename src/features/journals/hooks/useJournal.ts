import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/src/data/database';
import {
  type ExpenseFilter,
  getJournalPage,
  type JournalPage,
  type JournalPageRow,
} from '@/src/data/repositories/journal';
import { getJournalSummary, type JournalSummary } from '@/src/data/repositories/journalSummary';
import { useDatabase } from '@/src/providers/DatabaseProvider';
import type { QueryStatus } from '@/src/shared/feedback/QueryErrorState';
import type { Language } from '@/src/shared/lib/language';
import { useLanguage } from '@/src/stores/language';

export interface JournalQuery extends QueryStatus {
  /** Undefined while loading and after an error. It always describes `rows`, also while a new filter loads. */
  summary: JournalSummary | undefined;
  rows: JournalPageRow[];
  hasNextPage: boolean;
  loadNextPage(): void;
}

type LoadedPage = JournalPage & { summary: JournalSummary };

type PageRequest = Omit<LoadedPage, 'rows'>;

async function loadFirstPage(database: Database, filter: ExpenseFilter, language: Language): Promise<LoadedPage> {
  const summary = await getJournalSummary(database, filter, language);
  if (summary.expenseCount === 0) return { summary, rows: [], nextCursor: null };
  return loadPage(database, { summary, nextCursor: null });
}

/** Each page hands the summary to the next, so the search is resolved and totalled only once. */
async function loadPage(database: Database, { summary, nextCursor }: PageRequest): Promise<LoadedPage> {
  return { summary, ...(await getJournalPage(database, summary.resolvedFilter, nextCursor)) };
}

/** Reads the expenses that match `filter` page by page, and again after each write. */
export function useJournal(filter: ExpenseFilter): JournalQuery {
  const database = useDatabase();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const { data, error, isStale, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['journal', filter, language],
    queryFn: ({ pageParam }: { pageParam: PageRequest | null }) =>
      pageParam ? loadPage(database, pageParam) : loadFirstPage(database, filter, language),
    initialPageParam: null,
    getNextPageParam: ({ summary, nextCursor }) => (nextCursor ? { summary, nextCursor } : null),
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });
  const pages = error ? [] : (data?.pages ?? []);

  return {
    summary: pages[0]?.summary,
    rows: pages.flatMap((page) => page.rows),
    error,
    refetch,
    hasNextPage,
    loadNextPage() {
      // A page added between a write and its refetch would mark the outdated pages as fresh.
      if (hasNextPage && isFocused && !isStale && !error) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
