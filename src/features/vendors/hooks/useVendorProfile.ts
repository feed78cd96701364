import type { UseQueryResult } from '@tanstack/react-query';

import { getVendorProfile, type VendorProfile } from '@/src/data/repositories/vendorTotals';
import { useLiveQuery } from '@/src/providers/queries';

export function useVendorProfile(vendorId: string): UseQueryResult<VendorProfile> {
  return useLiveQuery(['vendorProfile', vendorId], (database) => getVendorProfile(database, vendorId));
}
