import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentMonth } from '@/src/shared/hooks/useDateContext';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { getMonthRange } from '@/src/shared/lib/calendar';
import { AppText } from '@/src/shared/ui/AppText';
import { Card } from '@/src/shared/ui/Card';
import { Money } from '@/src/shared/ui/Money';
import { Touchable } from '@/src/shared/ui/Touchable';
import { spacing } from '@/src/theme/tokens';

import type { SpendingHistory } from '../hooks/useDashboard';

/** This month's spending in each currency. */
export function MonthTotals({ histories }: { histories: SpendingHistory[] }): ReactNode {
  const { t } = useTranslation();
  const range = getMonthRange(useCurrentMonth());
  return (
    <>
      <SectionHeader title={t('dashboard.spentThisMonth')} />
      <View role="group" aria-label={t('dashboard.spentThisMonth')} style={styles.grid}>
        {histories.map(({ currency, months, currentMonthExpenseCount }) => (
          <Touchable
            key={currency.code}
            style={styles.cell}
            onPress={() =>
              router.navigate({
                pathname: '/journal/[currencyCode]',
                params: { currencyCode: currency.code, ...range },
              })
            }
          >
            <Card>
              <Money amount={months.at(-1)?.total ?? 0} currency={currency} variant="heading" />
              <AppText variant="caption" color="secondaryText">
                {t('common.expenseCount', { count: currentMonthExpenseCount })}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Two cells share a row, unless a long amount needs all of it.
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
