import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VendorFormScreen } from '@/src/features/vendors/components/VendorFormScreen';

export default function VendorFormRoute(): ReactNode {
  const { vendorId, requestId, name } = useLocalSearchParams<{
    vendorId?: string;
    requestId?: string;
    name?: string | string[];
  }>();
  const initialName = typeof name === 'string' ? name : '';
  return <VendorFormScreen key={vendorId} vendorId={vendorId} requestId={requestId} initialName={initialName} />;
}
