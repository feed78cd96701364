import { and, count, eq, lt, lte, type SQL, sql } from 'drizzle-orm';

import type { DateRange } from '@/src/shared/lib/isoDate';
import { checkSafeAmount, sumAmounts } from '@/src/shared/lib/money';

import type { Database, Orm } from '../database';
import { buildAmountSum, isInRange, signedEntryAmount } from '../expressions';
import type { EntryKind } from '../fields';
import type { Account, Currency } from '../records';
import { requireRow } from '../ruleError';
import { entries } from '../schema';
import { selectAccount } from './accounts';
import { selectCurrency } from './currencies';
import { getSignedAmount } from './entries';
import { type LedgerRow, selectLedgerRows } from './ledgerRows';

/** Opening balance plus deposits less withdrawals is the closing balance. */
export interface Movement {
  openingBalance: number;
  deposits: number;
  withdrawals: number;
  closingBalance: number;
}

/** A run of consecutive rows, counted from the oldest. */
export interface RowWindow {
  offset: number;
  limit: number;
}

export interface StatementRow extends LedgerRow {
  /** The balance after this entry. */
  balance: number;
}

/** The rows of one window, oldest first, with their own movement. */
export interface StatementPart extends Movement {
  offset: number;
  rows: StatementRow[];
}

/** The movement and `entryCount` cover the whole of `range`. */
export interface Statement extends Movement {
  account: Account;
  currency: Currency;
  range: DateRange | null;
  entryCount: number;
  part: StatementPart;
}

/** Returns the balance at the end of the day before `range` starts. */
export async function selectOpeningBalance(orm: Orm, account: Account, range: DateRange | null): Promise<number> {
  if (range === null) return account.openingBalance;
  const rows = await orm
    .select({ total: buildAmountSum(signedEntryAmount) })
    .from(entries)
    .where(and(eq(entries.accountId, account.id), lt(entries.date, range.start)));
  return sumAmounts([account.openingBalance, requireRow(rows, `accountId=${account.id}`).total]);
}

function isStatementEntry(accountId: string, range: DateRange | null): SQL | undefined {
  return and(eq(entries.accountId, accountId), isInRange(entries.date, range));
}

/** Returns the effect on the balance of the first `entryCount` entries that meet `condition`. */
async function selectLeadingTotal(orm: Orm, condition: SQL | undefined, entryCount: number): Promise<number> {
  const leadingEntries = orm
    .select({ signedAmount: signedEntryAmount.as('signed_amount') })
    .from(entries)
    .where(condition)
    .orderBy(entries.date, entries.sequenceNumber)
    .limit(entryCount)
    .as('leading_entries');
  const rows = await orm.select({ total: buildAmountSum(leadingEntries.signedAmount) }).from(leadingEntries);
  return requireRow(rows, `entryCount=${entryCount}`).total;
}

async function selectWindowRows(
  orm: Orm,
  accountId: string,
  range: DateRange | null,
  { offset, limit }: RowWindow,
): Promise<LedgerRow[]> {
  // The offset is skipped in the index alone, without the joins that describe a row.
  const [firstEntry] = await orm
    .select({ date: entries.date, sequenceNumber: entries.sequenceNumber })
    .from(entries)
    .where(isStatementEntry(accountId, range))
    .orderBy(entries.date, entries.sequenceNumber)
    .limit(1)
    .offset(offset);
  if (!firstEntry) return [];

  const condition = and(
    eq(entries.accountId, accountId),
    sql`(${entries.date}, ${entries.sequenceNumber}) >= (${firstEntry.date}, ${firstEntry.sequenceNumber})`,
    range ? lte(entries.date, range.end) : undefined,
  );
  return selectLedgerRows(orm, { condition, order: 'asc', limit });
}

function buildPart(ledgerRows: LedgerRow[], offset: number, openingBalance: number): StatementPart {
  let balance = openingBalance;
  const rows = ledgerRows.map((row) => {
    balance = checkSafeAmount(balance + getSignedAmount(row));
    return Object.assign(row, { balance });
  });
  const sumKind = (kind: EntryKind): number => sumAmounts(rows.map((row) => (row.kind === kind ? row.amount : 0)));
  return {
    offset,
    rows,
    openingBalance,
    deposits: sumKind('deposit'),
    withdrawals: sumKind('withdrawal'),
    closingBalance: balance,
  };
}

/** Returns the totals of `range` and the rows of `rowWindow`, so that a long statement is never in memory at once. */
export function getStatement(
  database: Database,
  accountId: string,
  range: DateRange | null,
  rowWindow: RowWindow,
): Promise<Statement> {
  return database.read(async (orm) => {
    const account = await selectAccount(orm, accountId);
    const condition = isStatementEntry(accountId, range);
    const totals = await orm
      .select({
        deposits: buildAmountSum(entries.amount, eq(entries.kind, 'deposit')),
        withdrawals: buildAmountSum(entries.amount, eq(entries.kind, 'withdrawal')),
        entryCount: count(),
      })
      .from(entries)
      .where(condition);
    const { deposits, withdrawals, entryCount } = requireRow(totals, `accountId=${accountId}`);
    const openingBalance = await selectOpeningBalance(orm, account, range);
    const partOpeningBalance = sumAmounts([openingBalance, await selectLeadingTotal(orm, condition, rowWindow.offset)]);

    return {
      account,
      currency: await selectCurrency(orm, account.currencyCode),
      range,
      entryCount,
      openingBalance,
      deposits,
      withdrawals,
      closingBalance: sumAmounts([openingBalance, deposits, -withdrawals]),
      part: buildPart(await selectWindowRows(orm, accountId, range, rowWindow), rowWindow.offset, partOpeningBalance),
    };
  });
}
