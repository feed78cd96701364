import { listLowestBalances, type RunningBalance } from '@/src/data/repositories/lowestBalances';
import { useLiveQuery } from '@/src/providers/queries';

import type { LedgerChange } from '../lib/ledgerChange';

/** The query depends on the positions of `change` and not on its amounts, so a keypad key runs no SQL. */
export function useLowestBalances({ account, savedEntry, draftEntry }: LedgerChange): RunningBalance[] {
  const positions = {
    savedPosition: savedEntry && { date: savedEntry.date, sequenceNumber: savedEntry.sequenceNumber },
    draftPosition: draftEntry && { date: draftEntry.date, sequenceNumber: draftEntry.sequenceNumber },
  };
  const query = useLiveQuery(
    ['lowestBalances', account.id, account.balance, positions],
    (database) => listLowestBalances(database, account, positions),
    { keepPreviousResult: true },
  );
  return query.data ?? [];
}
