import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VendorScreen } from '@/src/features/vendors/components/VendorScreen';

export default function VendorRoute(): ReactNode {
  const { vendorId } = useLocalSearchParams<{ vendorId: string }>();
  return <VendorScreen key={vendorId} vendorId={vendorId} />;
}
