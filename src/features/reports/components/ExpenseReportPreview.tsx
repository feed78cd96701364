import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurrencyTile } from '@/src/features/currencies/components/CurrencyTile';
import { getExpenseDescription } from '@/src/features/journals/lib/expenseDescription';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { useDateLabelContext } from '@/src/shared/hooks/useDateContext';
import { formatRangeLabel } from '@/src/shared/lib/dateFormat';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { getCategoryName, getCurrencyName } from '@/src/shared/lib/recordNames';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DayGroupedList } from '@/src/shared/ui/DayGroupedList';
import { Divider } from '@/src/shared/ui/Divider';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Money } from '@/src/shared/ui/Money';
import { contentColumn, spacing } from '@/src/theme/tokens';

import { describeFilters, type ExpenseReport } from '../lib/expenseDocument';
import { getPartPosition } from '../lib/parts';
import { AmountRow } from './AmountRow';
import { PartSelector } from './PartSelector';
import { PreviewHeading } from './PreviewHeading';
import { TotalRow } from './TotalRow';

interface ExpenseReportPreviewProps {
  report: ExpenseReport;
  onSelectPart(partNumber: number): void;
}

export function ExpenseReportPreview({ report, onSelectPart }: ExpenseReportPreviewProps): ReactNode {
  const { t, language } = useDateLabelContext();
  const { currency, rows, offset, spending } = report;

  return (
    <DayGroupedList
      rows={rows}
      renderRow={(row) => (
        <ListRow
          {...getExpenseDescription(row, language)}
          trailing={<Money amount={row.amount} currency={currency} showUnit={false} />}
        />
      )}
      header={
        <View style={styles.header}>
          <PartSelector position={getPartPosition(offset, spending.expenseCount)} onSelect={onSelectPart} />
          <CategoryTotalsCard report={report} />
        </View>
      }
      footer={
        rows.length === 0 ? (
          <MessageState
            isInline
            icon="magnify"
            title={t('reports.expenses.noExpenses')}
            message={t('reports.expenses.noMatchMessage')}
          >
            <Button label={t('reports.expenses.changeFilters')} variant="secondary" onPress={router.back} />
          </MessageState>
        ) : undefined
      }
    />
  );
}

function CategoryTotalsCard({ report }: { report: ExpenseReport }): ReactNode {
  const context = useDateLabelContext();
  const { t, language } = context;
  const { currency, filter, spending } = report;
  const scope = [formatRangeLabel(filter.range, context), t('common.expenseCount', { count: spending.expenseCount })];

  return (
    <Card style={styles.card}>
      <PreviewHeading
        leading={<CurrencyTile code={currency.code} />}
        title={t('journals.journalTitle', { currency: getCurrencyName(currency, language) })}
        captions={[joinCaptionParts(scope, language), ...describeFilters(report, context)]}
      />
      {spending.categories.length > 0 && <Divider />}
      {spending.categories.map(({ category, total }) => (
        <AmountRow key={category.id} label={getCategoryName(category, language)}>
          <Money amount={total} currency={currency} showUnit={false} />
        </AmountRow>
      ))}
      <TotalRow label={t('reports.figures.grandTotal')} amount={spending.total} currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, gap: spacing.md, paddingTop: spacing.xs },
  card: { gap: spacing.sm },
});
