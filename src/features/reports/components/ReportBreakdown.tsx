import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/src/data/repositories/report';
import { MessageState } from '@/src/shared/feedback/MessageState';
import { Button } from '@/src/shared/ui/Button';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';

import { AccountMovements } from './AccountMovements';
import { CategoryShares, VendorShares } from './SpendingShares';

const GROUPINGS = ['category', 'vendor', 'account'] as const;

type Grouping = (typeof GROUPINGS)[number];

export function ReportBreakdown({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState<Grouping>('category');
  return (
    <>
      <SegmentedControl<Grouping>
        label={t('reports.summary.breakdown')}
        options={GROUPINGS.map((value) => ({ value, label: t(`reports.columns.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
      <BreakdownContent report={report} grouping={grouping} />
    </>
  );
}

function BreakdownContent({ report, grouping }: { report: Report; grouping: Grouping }): ReactNode {
  if (grouping === 'account') {
    return report.accounts.length > 0 ? <AccountMovements report={report} /> : <NoAccountsState />;
  }
  if (report.spending.expenseCount === 0) return <NoSpendingState currencyCode={report.currency.code} />;
  return grouping === 'category' ? <CategoryShares report={report} /> : <VendorShares report={report} />;
}

function NoAccountsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      isInline
      icon="wallet-outline"
      title={t('reports.summary.noAccounts')}
      message={t('reports.summary.noAccountsMessage')}
    >
      <Button
        label={t('common.addButton.account.name')}
        icon="plus"
        variant="secondary"
        onPress={() => router.navigate('/account/form')}
      />
    </MessageState>
  );
}

function NoSpendingState({ currencyCode }: { currencyCode: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      isInline
      icon="chart-bar"
      title={t('reports.expenses.noExpenses')}
      message={t('reports.summary.noSpendingMessage')}
    >
      <Button
        label={t('common.addButton.expense.name')}
        icon="plus"
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/expense/form', params: { currencyCode } })}
      />
    </MessageState>
  );
}
