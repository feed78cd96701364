import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import type { MonthSpending } from '@/src/data/repositories/spending';
import { AmountsHiddenContext, useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { formatMonth } from '@/src/shared/lib/dateFormat';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import { getAxisTicks } from '../lib/chartAxis';
import { buildBarLayouts } from '../lib/chartBars';
import { AxisLabels, GridLines } from './ChartAxis';
import { ChartBar } from './ChartBar';

interface SpendingChartProps {
  currency: Currency;
  months: MonthSpending[];
  /** One of `months`. */
  selectedMonth: MonthSpending;
  onSelectMonth(monthIndex: number): void;
}

/** SVG coordinates never mirror, so each bar is its own drawing in a row, and the row mirrors with the layout. */
export function SpendingChart({ currency, months, selectedMonth, onSelectMonth }: SpendingChartProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useMoneyFormatter();
  const areAmountsHidden = use(AmountsHiddenContext);

  const maxTotal = Math.max(...months.map((month) => month.total));
  const ticks = getAxisTicks(maxTotal, currency.decimals);
  const bars = buildBarLayouts(months, Math.max(...ticks));

  function describeMonth(spending: MonthSpending): string {
    const month = formatMonth(spending.month, language);
    return areAmountsHidden ? month : t('dashboard.chart.bar', { month, total: formatMoney(spending.total, currency) });
  }

  return (
    <View style={styles.chart}>
      {maxTotal > 0 && !areAmountsHidden && <AxisLabels ticks={ticks} decimals={currency.decimals} />}
      <View role="radiogroup" aria-label={t('dashboard.chart.title')} style={styles.plot}>
        <GridLines lineCount={ticks.length} />
        {bars.map((bar, monthIndex) => (
          <ChartBar
            key={monthIndex}
            bar={bar}
            label={describeMonth(bar.spending)}
            isSelected={bar.spending === selectedMonth}
            onPress={() => onSelectMonth(monthIndex)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.md },
  plot: { flex: 1, flexDirection: 'row' },
});
