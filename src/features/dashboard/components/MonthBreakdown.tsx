import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import type { MonthSpending } from '@/src/data/repositories/spending';
import { CategoryShareRow } from '@/src/features/categories/components/CategoryShareRow';
import { getMonthRange } from '@/src/shared/lib/calendar';
import { getMonthName } from '@/src/shared/lib/dateNames';
import { addPercentages } from '@/src/shared/lib/percentages';
import { AppText } from '@/src/shared/ui/AppText';
import { Button } from '@/src/shared/ui/Button';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

const COLLAPSED_ROW_COUNT = 6;

/** The categories of the selected month, which are also the chart's legend. */
export function MonthBreakdown({ currency, spending }: { currency: Currency; spending: MonthSpending }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const { month } = spending;
  const categories = addPercentages(spending.categories);
  const visibleCategories = isExpanded ? categories : categories.slice(0, COLLAPSED_ROW_COUNT);

  function openJournal(categoryId: string): void {
    router.navigate({
      pathname: '/journal/[currencyCode]',
      params: { currencyCode: currency.code, ...getMonthRange(month), categoryId },
    });
  }

  if (categories.length === 0) {
    return (
      <AppText color="secondaryText" align="center" style={styles.emptyMessage}>
        {t('dashboard.noSpendingInMonth', { month: getMonthName(month, language) })}
      </AppText>
    );
  }
  return (
    <View>
      {visibleCategories.map(({ category, total, percentage }) => (
        <CategoryShareRow
          key={category.id}
          category={category}
          amount={total}
          percentage={percentage}
          currency={currency}
          onPress={() => openJournal(category.id)}
        />
      ))}
      {categories.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('dashboard.showFewer') : t('dashboard.showAll', { count: categories.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ emptyMessage: { paddingVertical: spacing.md } });
