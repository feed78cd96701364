import type { Database } from '@/src/data/database';
import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { getJournalPage, type JournalPage, type JournalPageRow } from '@/src/data/repositories/journal';
import { getJournalSummary, type JournalSummary } from '@/src/data/repositories/journalSummary';
import { usePagedQuery } from '@/src/providers/queries';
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

/** Each page hands the summary to the next, so the search is resolved and totalled only once. */
async function loadPage(
  database: Database,
  filter: ExpenseFilter,
  language: Language,
  previousPage: LoadedPage | null,
): Promise<LoadedPage> {
  const summary = previousPage?.summary ?? (await getJournalSummary(database, filter, language));
  if (summary.expenseCount === 0) return { summary, rows: [], nextCursor: null };
  return { summary, ...(await getJournalPage(database, summary.resolvedFilter, previousPage?.nextCursor ?? null)) };
}

/** Reads the expenses that match `filter` page by page, and again after each write. */
export function useJournal(filter: ExpenseFilter): JournalQuery {
  const language = useLanguage();
  const { pages = [], ...query } = usePagedQuery<LoadedPage>(
    ['journal', filter, language],
    (database, previousPage) => loadPage(database, filter, language, previousPage),
    { keepPreviousResult: true },
  );
  const shownPages = query.error ? [] : pages;
  return { ...query, summary: shownPages[0]?.summary, rows: shownPages.flatMap((page) => page.rows) };
}
