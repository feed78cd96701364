import type { UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/src/data/database';
import type { Currency } from '@/src/data/records';
import { listCurrencies } from '@/src/data/repositories/currencies';
import { getSpending, type Spending } from '@/src/data/repositories/spending';
import { useLiveQuery } from '@/src/providers/queries';
import { useCurrentMonth } from '@/src/shared/hooks/useDateContext';
import { type CalendarMonth, getMonthRange } from '@/src/shared/lib/calendar';

export interface JournalMonth {
  currency: Currency;
  month: CalendarMonth;
  spending: Spending;
}

async function listJournalMonths(database: Database, month: CalendarMonth): Promise<JournalMonth[]> {
  const currencies = await listCurrencies(database);
  return Promise.all(
    currencies.map(async (currency) => ({
      currency,
      month,
      spending: await getSpending(database, currency.code, getMonthRange(month)),
    })),
  );
}

/** Reads this month's spending in each currency. */
export function useJournalMonths(): UseQueryResult<JournalMonth[]> {
  const month = useCurrentMonth();
  return useLiveQuery(['journalMonths', month], (database) => listJournalMonths(database, month));
}
