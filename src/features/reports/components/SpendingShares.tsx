import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@/src/data/repositories/report';
import { CategoryShareRow } from '@/src/features/categories/components/CategoryShareRow';
import { VendorAvatar } from '@/src/features/vendors/components/VendorAvatar';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Money } from '@/src/shared/ui/Money';
import { ShareRow } from '@/src/shared/ui/ShareRow';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';
import { spacing } from '@/src/theme/tokens';

import { AmountRow } from './AmountRow';

/** A shop can have hundreds of vendors, each with a photo to decode. */
const INITIAL_VENDOR_COUNT = 20;

function openJournal({ currency, range }: Report, filter: { categoryId: string } | { vendorId: string }): void {
  router.navigate({
    pathname: '/journal/[currencyCode]',
    params: { currencyCode: currency.code, ...range, ...filter },
  });
}

export function CategoryShares({ report }: { report: Report }): ReactNode {
  const { spending, currency } = report;
  return (
    <Card style={styles.card}>
      {spending.categories.map(({ category, total }) => (
        <CategoryShareRow
          key={category.id}
          category={category}
          amount={total}
          total={spending.total}
          currency={currency}
          onPress={() => openJournal(report, { categoryId: category.id })}
        />
      ))}
    </Card>
  );
}

export function VendorShares({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { vendors, spendingWithoutVendor, spending, currency } = report;
  const visibleVendors = isExpanded ? vendors : vendors.slice(0, INITIAL_VENDOR_COUNT);
  return (
    <Card style={styles.card}>
      {visibleVendors.map(({ vendor, total }) => (
        <ShareRow
          key={vendor.id}
          name={vendor.name}
          leading={<VendorAvatar vendor={vendor} />}
          amount={total}
          total={spending.total}
          currency={currency}
          hexColor={CATEGORY_COLORS.green}
          onPress={() => openJournal(report, { vendorId: vendor.id })}
        />
      ))}
      {visibleVendors.length < vendors.length && (
        <Button
          label={t('reports.summary.showAllVendors', { count: vendors.length })}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {spendingWithoutVendor && (
        <View style={styles.remainder}>
          <AmountRow label={t('reports.summary.withoutVendor')}>
            <Money amount={spendingWithoutVendor.total} currency={currency} showUnit={false} />
          </AmountRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  remainder: { paddingVertical: spacing.sm },
});
