import { and, between, count, eq, sql } from 'drizzle-orm';

import type { DateRange, IsoDate } from '@/src/shared/lib/isoDate';
import { sumAmounts } from '@/src/shared/lib/money';

import type { Database, Orm } from '../database';
import { buildAmountSum, isInRange, signedEntryAmount } from '../expressions';
import { requireRow } from '../ruleError';
import { entries } from '../schema';
import { type AccountWithBalance, selectAccountWithBalance } from './accounts';
import { getSignedAmount } from './entries';
import { type LedgerRow, selectLedgerRows } from './ledgerRows';

export const LEDGER_PAGE_SIZE = 50;

export interface AccountSummary {
  account: AccountWithBalance;
  entryCount: number;
  monthDeposits: number;
  monthWithdrawals: number;
}

/** The first row of a page. It carries its running balance, so that a later page sums no earlier page. */
export type LedgerCursor = Pick<LedgerPageRow, 'date' | 'sequenceNumber' | 'runningBalance'>;

export interface LedgerPageRow extends LedgerRow {
  /** The account's balance after this entry. */
  runningBalance: number;
  /** The net change of the row's whole day, which may span pages. */
  dayTotal: number;
}

export interface LedgerPage {
  /** Newest first. */
  rows: LedgerPageRow[];
  nextCursor: LedgerCursor | null;
}

export function getAccountSummary(
  database: Database,
  accountId: string,
  monthRange: DateRange,
): Promise<AccountSummary> {
  return database.read(async (orm) => {
    const account = await selectAccountWithBalance(orm, accountId);
    const isAccountEntry = eq(entries.accountId, accountId);
    const entryCount = orm.select({ count: count() }).from(entries).where(isAccountEntry);
    const totals = await orm
      .select({
        entryCount: sql<number>`${entryCount}`,
        monthDeposits: buildAmountSum(entries.amount, eq(entries.kind, 'deposit')),
        monthWithdrawals: buildAmountSum(entries.amount, eq(entries.kind, 'withdrawal')),
      })
      .from(entries)
      .where(and(isAccountEntry, isInRange(entries.date, monthRange)));
    return { account, ...requireRow(totals, `accountId=${accountId}`) };
  });
}

/** Returns the net change of each day that `rows`, ordered newest first, span. */
async function selectDayTotals(orm: Orm, accountId: string, rows: LedgerRow[]): Promise<Map<IsoDate, number>> {
  const newestRow = rows.at(0);
  const oldestRow = rows.at(-1);
  if (!newestRow || !oldestRow) return new Map();
  const days = await orm
    .select({ date: entries.date, total: buildAmountSum(signedEntryAmount) })
    .from(entries)
    .where(and(eq(entries.accountId, accountId), between(entries.date, oldestRow.date, newestRow.date)))
    .groupBy(entries.date);
  return new Map(days.map(({ date, total }) => [date, total]));
}

/** Returns the page that starts at `cursor`, or the newest page for a null `cursor`. */
export function getLedgerPage(database: Database, accountId: string, cursor: LedgerCursor | null): Promise<LedgerPage> {
  return database.read(async (orm) => {
    const isAtOrBeforeCursor = cursor
      ? sql`(${entries.date}, ${entries.sequenceNumber}) <= (${cursor.date}, ${cursor.sequenceNumber})`
      : undefined;
    // The one surplus row becomes the next cursor.
    const ledgerRows = await selectLedgerRows(orm, {
      condition: and(eq(entries.accountId, accountId), isAtOrBeforeCursor),
      order: 'desc',
      limit: LEDGER_PAGE_SIZE + 1,
    });
    const dayTotals = await selectDayTotals(orm, accountId, ledgerRows);

    const rows: LedgerPageRow[] = [];
    let runningBalance = cursor?.runningBalance ?? (await selectAccountWithBalance(orm, accountId)).balance;
    for (const row of ledgerRows.slice(0, LEDGER_PAGE_SIZE)) {
      rows.push({ ...row, runningBalance, dayTotal: dayTotals.get(row.date) ?? 0 });
      runningBalance = sumAmounts([runningBalance, -getSignedAmount(row)]);
    }

    const nextRow = ledgerRows[LEDGER_PAGE_SIZE];
    const nextCursor = nextRow ? { date: nextRow.date, sequenceNumber: nextRow.sequenceNumber, runningBalance } : null;
    return { rows, nextCursor };
  });
}
