import type { UseQueryResult } from '@tanstack/react-query';

import { type AccountWithBalance, listAccounts } from '@/src/data/repositories/accounts';
import { useLiveQuery } from '@/src/providers/queries';

export function useAccounts(): UseQueryResult<AccountWithBalance[]> {
  return useLiveQuery(['accounts'], listAccounts);
}
