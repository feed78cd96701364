import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getStatement, type Statement } from '@/src/data/repositories/statement';
import { useLiveQuery } from '@/src/providers/queries';
import type { DateRange } from '@/src/shared/lib/isoDate';

import { getRowWindow } from '../lib/parts';
import { type Period, usePeriod } from './usePeriod';

interface StatementState extends Period {
  query: UseQueryResult<Statement>;
  selectPart(partNumber: number): void;
}

export function useStatement(accountId: string, initialRange: DateRange | null | undefined): StatementState {
  const { range, selectRange } = usePeriod(initialRange);
  const [partNumber, selectPart] = useState(1);
  const query = useLiveQuery(
    ['statement', accountId, range, partNumber],
    (database) => getStatement(database, accountId, range, getRowWindow(partNumber)),
    { keepPreviousResult: true },
  );

  return {
    query,
    range,
    selectPart,
    selectRange(selectedRange) {
      selectRange(selectedRange);
      selectPart(1);
    },
  };
}
