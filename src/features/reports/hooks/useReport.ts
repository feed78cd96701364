import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Currency } from '@/src/data/records';
import { getReport, type Report } from '@/src/data/repositories/report';
import { useSelectedCurrency } from '@/src/providers/BooksContext';
import { useLiveQuery } from '@/src/providers/queries';
import type { DateRange } from '@/src/shared/lib/isoDate';

import { type Period, usePeriod } from './usePeriod';

interface ReportState extends Period {
  query: UseQueryResult<Report>;
  currency: Currency;
  selectCurrency(currencyCode: string): void;
}

export function useReport(
  initialCurrencyCode: string | undefined,
  initialRange: DateRange | null | undefined,
): ReportState {
  const { range, selectRange } = usePeriod(initialRange);
  const [currencyCode, selectCurrency] = useState(initialCurrencyCode);
  const currency = useSelectedCurrency(currencyCode);
  const query = useLiveQuery(
    ['report', currency.code, range],
    (database) => getReport(database, currency.code, range),
    {
      keepPreviousResult: true,
    },
  );
  return { query, currency, selectCurrency, range, selectRange };
}
