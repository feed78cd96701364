import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@/src/data/repositories/report';
import { CategoryShareRow } from '@/src/features/categories/components/CategoryShareRow';
import { VendorAvatar } from '@/src/features/vendors/components/VendorAvatar';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { addPercentages, formatShare } from '@/src/shared/lib/percentages';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Money } from '@/src/shared/ui/Money';
import { ShareRow } from '@/src/shared/ui/ShareRow';
import { useLanguage } from '@/src/stores/language';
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
      {addPercentages(spending.categories).map(({ category, total, percentage }) => (
        <CategoryShareRow
          key={category.id}
          category={category}
          amount={total}
          percentage={percentage}
          currency={currency}
          onPress={() => openJournal(report, { categoryId: category.id })}
        />
      ))}
    </Card>
  );
}

export function VendorShares({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const { currency } = report;
  const shares = addPercentages(report.spendingByVendor);
  const vendors = shares.filter((share) => share.vendor !== null);
  const shareWithoutVendor = shares.find((share) => share.vendor === null);
  const visibleVendors = isExpanded ? vendors : vendors.slice(0, INITIAL_VENDOR_COUNT);
  return (
    <Card style={styles.card}>
      {visibleVendors.map(({ vendor, total, percentage }) => (
        <ShareRow
          key={vendor.id}
          name={vendor.name}
          leading={<VendorAvatar vendor={vendor} />}
          amount={total}
          percentage={percentage}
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
      {shareWithoutVendor && (
        <View style={styles.remainder}>
          <AmountRow
            label={joinCaptionParts(
              [t('reports.summary.withoutVendor'), formatShare(shareWithoutVendor.percentage, language, t)],
              language,
            )}
          >
            <Money amount={shareWithoutVendor.total} currency={currency} showUnit={false} />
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
