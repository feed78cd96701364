import type { UseQueryResult } from '@tanstack/react-query';

import type { Vendor } from '@/src/data/records';
import { listVendors } from '@/src/data/repositories/vendors';
import { useLiveQuery } from '@/src/providers/queries';

export function useVendors(): UseQueryResult<Vendor[]> {
  return useLiveQuery(['vendors'], listVendors);
}
