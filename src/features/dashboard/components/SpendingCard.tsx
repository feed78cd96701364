import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrencySwitch } from '@/src/features/currencies/components/CurrencySwitch';
import { getMonthName } from '@/src/shared/lib/dateNames';
import { AppText } from '@/src/shared/ui/AppText';
import { Card } from '@/src/shared/ui/Card';
import { Money } from '@/src/shared/ui/Money';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import type { SpendingHistory } from '../hooks/useDashboard';
import { MonthBreakdown } from './MonthBreakdown';
import { SpendingChart } from './SpendingChart';

const CURRENT_MONTH_INDEX = -1;

/** Opens on this month, in the first currency that has something to chart. */
export function SpendingCard({ histories }: { histories: SpendingHistory[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedCode, setSelectedCode] = useState<string>();
  const [selectedMonthIndex, setSelectedMonthIndex] = useState(CURRENT_MONTH_INDEX);

  const history =
    histories.find(({ currency }) => currency.code === selectedCode) ??
    histories.find(({ months }) => months.some((month) => month.total > 0)) ??
    histories[0];
  const selectedMonth = history?.months.at(selectedMonthIndex);
  if (!history || !selectedMonth) throw new RangeError(`histories has no month at index ${selectedMonthIndex}`);
  const { currency, months } = history;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible role="heading" aria-live="polite" style={styles.total}>
          <AppText variant="label" color="secondaryText">
            {t('dashboard.spentInMonth', { month: getMonthName(selectedMonth.month, language) })}
          </AppText>
          <Money amount={selectedMonth.total} currency={currency} variant="title" />
        </View>
        <CurrencySwitch currency={currency} onChange={setSelectedCode} />
      </View>
      {/* The key makes the bars grow again for each currency. */}
      <SpendingChart
        key={currency.code}
        currency={currency}
        months={months}
        selectedMonth={selectedMonth}
        onSelectMonth={setSelectedMonthIndex}
      />
      <MonthBreakdown currency={currency} spending={selectedMonth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  total: { flexGrow: 1, maxWidth: '100%' },
});
