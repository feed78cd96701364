import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { getJournalExport } from '@/src/data/repositories/journal';
import { useLiveQuery } from '@/src/providers/queries';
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
    async (database) => ({ ...(await getJournalExport(database, filter, language, getRowWindow(partNumber))), filter }),
    { keepPreviousResult: true },
  );
  return { query, selectPart };
}
