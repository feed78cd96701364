import { and, count, eq, inArray, isNotNull, lte } from 'drizzle-orm';

import type { DateRange } from '@/src/shared/lib/isoDate';
import { sumAmounts } from '@/src/shared/lib/money';
import { sortByName } from '@/src/shared/lib/nameOrder';

import type { Database, Orm } from '../database';
import { buildAmountSum, getInsertionOrder, isInRange } from '../expressions';
import type { Account, Currency, Vendor } from '../records';
import { requireRow } from '../ruleError';
import { accounts, entries, expenses, vendors } from '../schema';
import { selectCurrency } from './currencies';
import { type ExpenseTotal, selectPeriodSpending, type Spending } from './spending';
import { type Movement, selectOpeningBalance } from './statement';
import { selectVendors } from './vendors';

/** The movement is that of the account's statement, so it includes the three amounts below. */
export interface AccountMovement extends Movement {
  account: Account;
  paidExpenses: number;
  transfersIn: number;
  transfersOut: number;
}

/** `openingBalance + deposits - paidExpenses - otherWithdrawals + netTransfers` equals `closingBalance`. */
export interface CashFlow {
  openingBalance: number;
  /** Without transfers. */
  deposits: number;
  paidExpenses: number;
  otherWithdrawals: number;
  /** Transfers within the currency cancel out, which leaves the exchanges with other currencies. */
  netTransfers: number;
  closingBalance: number;
  /** The part of `closingBalance` that is in archived accounts. */
  archivedBalance: number;
  /** The part of `openingBalance` that accounts opened during the range started with. */
  newAccountBalance: number;
  /** Expenses paid from no account. They change no balance. */
  unlinkedExpenses: number;
}

export interface VendorSpending extends ExpenseTotal {
  vendor: Vendor;
}

interface SpendingWithoutVendor extends ExpenseTotal {
  vendor: null;
}

export interface Report {
  currency: Currency;
  range: DateRange | null;
  cashFlow: CashFlow;
  spending: Spending;
  /** The vendors that have expenses, largest total first, and then any expenses without one. */
  spendingByVendor: (VendorSpending | SpendingWithoutVendor)[];
  /** Every account opened by the end of `range`, with the archived ones last. */
  accounts: AccountMovement[];
}

async function selectAccountMovement(orm: Orm, account: Account, range: DateRange | null): Promise<AccountMovement> {
  const isDeposit = eq(entries.kind, 'deposit');
  const isWithdrawal = eq(entries.kind, 'withdrawal');
  const isTransfer = isNotNull(entries.transferId);
  const rows = await orm
    .select({
      deposits: buildAmountSum(entries.amount, isDeposit),
      withdrawals: buildAmountSum(entries.amount, isWithdrawal),
      paidExpenses: buildAmountSum(entries.amount, isNotNull(entries.expenseId)),
      transfersIn: buildAmountSum(entries.amount, and(isTransfer, isDeposit)),
      transfersOut: buildAmountSum(entries.amount, and(isTransfer, isWithdrawal)),
    })
    .from(entries)
    .where(and(eq(entries.accountId, account.id), isInRange(entries.date, range)));
  const totals = requireRow(rows, `accountId=${account.id}`);
  const openingBalance = await selectOpeningBalance(orm, account, range);
  const closingBalance = sumAmounts([openingBalance, totals.deposits, -totals.withdrawals]);
  return { account, ...totals, openingBalance, closingBalance };
}

async function selectVendorSpending(
  orm: Orm,
  currencyCode: string,
  range: DateRange | null,
): Promise<VendorSpending[]> {
  // Listing the ids makes SQLite read `expenses_by_vendor` one vendor at a time, which needs no sort.
  const vendorIds = orm.select({ id: vendors.id }).from(vendors);
  const rows = await orm
    .select({ vendorId: expenses.vendorId, total: buildAmountSum(expenses.amount), expenseCount: count() })
    .from(expenses)
    .where(
      and(
        inArray(expenses.vendorId, vendorIds),
        eq(expenses.currencyCode, currencyCode),
        isInRange(expenses.date, range),
      ),
    )
    .groupBy(expenses.vendorId);
  const totalsByVendorId = new Map(rows.map(({ vendorId, ...totals }) => [vendorId, totals]));

  return sortByName(await selectVendors(orm))
    .flatMap((vendor) => {
      const totals = totalsByVendorId.get(vendor.id);
      return totals ? [{ vendor, ...totals }] : [];
    })
    .sort((left, right) => right.total - left.total);
}

function appendSpendingWithoutVendor(vendorSpending: VendorSpending[], spending: Spending): Report['spendingByVendor'] {
  const total = vendorSpending.reduce((remainder, row) => remainder - row.total, spending.total);
  const expenseCount = vendorSpending.reduce((remainder, row) => remainder - row.expenseCount, spending.expenseCount);
  return expenseCount > 0 ? [...vendorSpending, { vendor: null, total, expenseCount }] : vendorSpending;
}

function buildCashFlow(movements: AccountMovement[], spending: Spending, range: DateRange | null): CashFlow {
  const sumBy = (getAmount: (movement: AccountMovement) => number): number => sumAmounts(movements.map(getAmount));
  const isOpenedInRange = (account: Account): boolean => range !== null && account.openingDate >= range.start;
  const paidExpenses = sumBy((movement) => movement.paidExpenses);
  return {
    openingBalance: sumBy((movement) => movement.openingBalance),
    deposits: sumBy((movement) => movement.deposits - movement.transfersIn),
    paidExpenses,
    otherWithdrawals: sumBy((movement) => movement.withdrawals - movement.paidExpenses - movement.transfersOut),
    netTransfers: sumBy((movement) => movement.transfersIn - movement.transfersOut),
    closingBalance: sumBy((movement) => movement.closingBalance),
    archivedBalance: sumBy(({ account, closingBalance }) => (account.archived ? closingBalance : 0)),
    newAccountBalance: sumBy(({ account }) => (isOpenedInRange(account) ? account.openingBalance : 0)),
    // A payment has the amount, date and currency of its expense.
    unlinkedExpenses: spending.total - paidExpenses,
  };
}

export function getReport(database: Database, currencyCode: string, range: DateRange | null): Promise<Report> {
  return database.read(async (orm) => {
    const openedAccounts = await orm
      .select()
      .from(accounts)
      .where(and(eq(accounts.currencyCode, currencyCode), range ? lte(accounts.openingDate, range.end) : undefined))
      .orderBy(accounts.archived, getInsertionOrder(accounts));
    const movements: AccountMovement[] = [];
    for (const account of openedAccounts) movements.push(await selectAccountMovement(orm, account, range));

    const spending = await selectPeriodSpending(orm, currencyCode, range);
    const vendorSpending = await selectVendorSpending(orm, currencyCode, range);
    return {
      currency: await selectCurrency(orm, currencyCode),
      range,
      cashFlow: buildCashFlow(movements, spending, range),
      spending,
      spendingByVendor: appendSpendingWithoutVendor(vendorSpending, spending),
      accounts: movements,
    };
  });
}
