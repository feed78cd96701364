import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Vendor } from '@/src/data/records';
import { CardSlice } from '@/src/shared/ui/CardSlice';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useVendorCaption } from '../hooks/useVendorCaption';
import { VendorAvatar } from './VendorAvatar';

interface VendorListRowProps {
  vendor: Vendor;
  isFirst: boolean;
  isLast: boolean;
}

export function VendorListRow({ vendor, isFirst, isLast }: VendorListRowProps): ReactNode {
  const getCaption = useVendorCaption();
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={vendor.name}
        subtitle={getCaption(vendor)}
        leading={<VendorAvatar vendor={vendor} />}
        showChevron
        onPress={() => router.navigate({ pathname: '/vendors/[vendorId]', params: { vendorId: vendor.id } })}
      />
    </CardSlice>
  );
}
