import type { ReactNode } from 'react';

import { BackupReminder } from '@/src/features/backup/components/BackupReminder';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';

import { type DashboardData, useDashboard } from '../hooks/useDashboard';
import { AccountsSection } from './AccountsSection';
import { CashOnHandCard } from './CashOnHandCard';
import { EmptyDashboard, NoAccountsCard, NoExpensesCard } from './DashboardEmptyStates';
import { DashboardHeader } from './DashboardHeader';
import { DashboardPlaceholder } from './DashboardPlaceholder';
import { MonthTotals } from './MonthTotals';
import { ShortcutRow } from './ShortcutRow';
import { SpendingCard } from './SpendingCard';

export function DashboardScreen(): ReactNode {
  const query = useDashboard();
  return (
    <Screen>
      <DashboardHeader />
      <QueryContent query={query} placeholder={<DashboardPlaceholder />}>
        {(data) => (
          <ScrollContent>
            {data.hasAccounts || data.hasExpenses ? <DashboardSections data={data} /> : <EmptyDashboard />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function DashboardSections({ data }: { data: DashboardData }): ReactNode {
  const { activeAccounts, cashByCurrency, hasExpenses, histories } = data;
  const hasActiveAccounts = activeAccounts.length > 0;
  return (
    <>
      {hasActiveAccounts ? <CashOnHandCard cashByCurrency={cashByCurrency} /> : <NoAccountsCard />}
      <ShortcutRow />
      <BackupReminder />
      {hasExpenses ? <SpendingCard histories={histories} /> : <NoExpensesCard />}
      {hasExpenses && <MonthTotals histories={histories} />}
      {hasActiveAccounts && <AccountsSection accounts={activeAccounts} />}
    </>
  );
}
