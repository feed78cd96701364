import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import type { MonthSpending } from '@/src/data/repositories/spending';
import { AmountsHiddenContext, useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { formatMonth } from '@/src/shared/lib/dateFormat';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import { getAxisTicks } from '../lib/chartAxis';
import { buildBarLayouts } from '../lib/chartBars';
import { AxisLabels, GridLines, TickLabel } from './ChartAxis';
import { ChartBar } from './ChartBar';

/** In a narrower window the columns need the axis's width, so only the top grid line has a label, above it. */
const MIN_AXIS_WINDOW_WIDTH = 390;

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
  const hasAxisSpace = useWindowDimensions().width >= MIN_AXIS_WINDOW_WIDTH;

  const maxTotal = Math.max(...months.map((month) => month.total));
  const ticks = getAxisTicks(maxTotal, currency.decimals);
  const maxTick = Math.max(...ticks);
  const bars = buildBarLayouts(months, maxTick);
  const showScale = maxTotal > 0 && !areAmountsHidden;
  const showAxis = showScale && hasAxisSpace;

  function describeMonth(spending: MonthSpending): string {
    const month = formatMonth(spending.month, language);
    return areAmountsHidden ? month : t('dashboard.chart.bar', { month, total: formatMoney(spending.total, currency) });
  }

  return (
    <View style={showAxis && styles.chartWithAxis}>
      {showAxis && <AxisLabels ticks={ticks} decimals={currency.decimals} />}
      {showScale && !showAxis && <TickLabel tick={maxTick} decimals={currency.decimals} />}
      <View style={showAxis && styles.plotBesideAxis}>
        <GridLines lineCount={ticks.length} />
        <View
          role="radiogroup"
          aria-label={t('dashboard.chart.title')}
          style={[styles.columns, !showAxis && styles.fullWidthColumns]}
        >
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
    </View>
  );
}

const styles = StyleSheet.create({
  chartWithAxis: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.md },
  plotBesideAxis: { flex: 1 },
  // The columns are touch targets, so they extend into the card's padding.
  columns: { flexDirection: 'row', marginEnd: -spacing.md },
  fullWidthColumns: { marginStart: -spacing.md },
});
