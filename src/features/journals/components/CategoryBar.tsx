import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Spending } from '@/src/data/repositories/spending';
import { sumAmounts } from '@/src/shared/lib/money';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { AppText } from '@/src/shared/ui/AppText';
import { useLanguage } from '@/src/stores/language';
import { radii, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

const MAX_SEGMENT_COUNT = 5;

/** Each category's share of a positive total, with a legend. The smallest categories share the last segment. */
export function CategoryBar({ spending: { categories, total } }: { spending: Spending }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const namedCount = categories.length > MAX_SEGMENT_COUNT ? MAX_SEGMENT_COUNT - 1 : categories.length;
  const remainder = categories.slice(namedCount);

  const segments = categories.slice(0, namedCount).map(({ category, total: amount }) => ({
    name: getCategoryName(category, language),
    color: category.color,
    amount,
  }));
  if (remainder.length > 0) {
    segments.push({
      name: t('journals.moreCategories', { categoryCount: remainder.length }),
      color: colors.secondaryText,
      amount: sumAmounts(remainder.map((categorySpending) => categorySpending.total)),
    });
  }

  return (
    <>
      <View style={styles.bar}>
        {segments.map(({ color, amount }, index) => (
          <View key={index} style={[styles.segment, { flexGrow: (100 * amount) / total, backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ name, color }, index) => (
          <View key={index} style={styles.legendItem}>
            <View style={[styles.segment, { backgroundColor: color }]} />
            <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.legendName}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { width: 8, height: 8, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendName: { flexShrink: 1 },
});
