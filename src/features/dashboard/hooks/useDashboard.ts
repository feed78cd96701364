import type { UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/src/data/database';
import type { Currency } from '@/src/data/records';
import { type AccountWithBalance, listAccounts } from '@/src/data/repositories/accounts';
import { listCurrencies } from '@/src/data/repositories/currencies';
import { countExpenses, getMonthlySpending, hasExpenses, type MonthSpending } from '@/src/data/repositories/spending';
import { useLiveQuery } from '@/src/providers/queries';
import { useCurrentMonth } from '@/src/shared/hooks/useDateContext';
import { addMonths, type CalendarMonth, getMonthRange } from '@/src/shared/lib/calendar';

import { type CashOnHand, getCashOnHand } from '../lib/cashOnHand';

const CHART_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

export interface SpendingHistory {
  currency: Currency;
  /** Oldest first, ending with the current month. */
  months: MonthSpending[];
  currentMonthExpenseCount: number;
}

export interface DashboardData {
  /** Archived accounts count. */
  hasAccounts: boolean;
  hasExpenses: boolean;
  activeAccounts: AccountWithBalance[];
  cashByCurrency: CashOnHand[];
  histories: SpendingHistory[];
}

async function readSpendingHistory(
  database: Database,
  currency: Currency,
  currentMonth: CalendarMonth,
): Promise<SpendingHistory> {
  const chartMonths = CHART_MONTH_OFFSETS.map((offset) => addMonths(currentMonth, offset));
  return {
    currency,
    months: await getMonthlySpending(database, currency.code, chartMonths),
    currentMonthExpenseCount: await countExpenses(database, currency.code, getMonthRange(currentMonth)),
  };
}

async function readDashboard(database: Database, currentMonth: CalendarMonth): Promise<DashboardData> {
  const [currencies, accounts] = await Promise.all([listCurrencies(database), listAccounts(database)]);
  return {
    hasAccounts: accounts.length > 0,
    hasExpenses: await hasExpenses(database),
    activeAccounts: accounts.filter((account) => !account.archived),
    cashByCurrency: currencies.map((currency) => getCashOnHand(accounts, currency)),
    histories: await Promise.all(currencies.map((currency) => readSpendingHistory(database, currency, currentMonth))),
  };
}

/** Reads every currency at once, so that switching the currency or the month needs no query. */
export function useDashboard(): UseQueryResult<DashboardData> {
  const currentMonth = useCurrentMonth();
  return useLiveQuery(['dashboard', currentMonth], (database) => readDashboard(database, currentMonth), {
    keepPreviousResult: true,
  });
}
