import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Vendor } from '@/src/data/records';
import { Card } from '@/src/shared/ui/Card';
import { Divider } from '@/src/shared/ui/Divider';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useVendorCaption } from '../hooks/useVendorCaption';
import { VendorAvatar } from './VendorAvatar';

interface VendorListRowProps {
  vendor: Vendor;
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of a recycling list share no parent, so each draws its own slice of the card. */
export function VendorListRow({ vendor, isFirst, isLast }: VendorListRowProps): ReactNode {
  const getCaption = useVendorCaption();
  return (
    <Card style={[styles.slice, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      <ListRow
        title={vendor.name}
        subtitle={getCaption(vendor)}
        leading={<VendorAvatar vendor={vendor} />}
        showChevron
        onPress={() => router.navigate({ pathname: '/vendors/[vendorId]', params: { vendorId: vendor.id } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  slice: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});
