import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type ExpenseFilter, getJournalExport } from '@/src/data/repositories/journal';
import { useLiveQuery } from '@/src/providers/queries';
import { sumAmounts } from '@/src/shared/lib/money';
import { useLanguage } from '@/src/stores/language';

import type { ExpenseReport } from '../lib/expenseDocument';
import { getRowWindow } from '../lib/parts';

interface ExpenseReportState {
  query: UseQueryResult<ExpenseReport>;
  selectPart(partNumber: number): void;
}

export function useExpenseReport(filter: ExpenseFilter): ExpenseReportState {
  const language = useLanguage();
  const [partNumber, selectPart] = useState(1);
  const query = useLiveQuery(
    ['expenseReport', filter, language, partNumber],
    async (database) => {
      const { offset, limit } = getRowWindow(partNumber);
      const { rows, ...journal } = await getJournalExport(database, filter, language);
      const precedingTotal = sumAmounts(rows.slice(0, offset).map((row) => row.amount));
      return { ...journal, filter, offset, precedingTotal, rows: rows.slice(offset, offset + limit) };
    },
    { keepPreviousResult: true },
  );
  return { query, selectPart };
}
