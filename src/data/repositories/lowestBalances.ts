import { and, eq, type SQL, sql } from 'drizzle-orm';

import { sumAmounts } from '@/src/shared/lib/money';

import type { Database, Orm } from '../database';
import { buildAmountSum, signedEntryAmount } from '../expressions';
import type { Entry } from '../records';
import { requireRow } from '../ruleError';
import { entries } from '../schema';
import type { AccountWithBalance } from './accounts';

/** The sort key of a ledger. No entry need exist at a position. */
export type LedgerPosition = Pick<Entry, 'date' | 'sequenceNumber'>;

export interface RunningBalance extends LedgerPosition {
  /** The account's balance after every entry at or before the position. */
  balance: number;
}

type AccountBalance = Pick<AccountWithBalance, 'id' | 'balance'>;

/** Orders positions oldest first. */
export function comparePositions(left: LedgerPosition, right: LedgerPosition): number {
  if (left.date === right.date) return left.sequenceNumber - right.sequenceNumber;
  return left.date < right.date ? -1 : 1;
}

/** Both bounds are exclusive. Without `end`, every later entry matches. */
function isEntryBetween(accountId: string, start: LedgerPosition, end?: LedgerPosition): SQL | undefined {
  const position = sql`(${entries.date}, ${entries.sequenceNumber})`;
  return and(
    eq(entries.accountId, accountId),
    sql`${position} > (${start.date}, ${start.sequenceNumber})`,
    end && sql`${position} < (${end.date}, ${end.sequenceNumber})`,
  );
}

/** Subtracts the later entries from the final balance, because a form's date is usually recent. */
async function selectRunningBalance(
  orm: Orm,
  account: AccountBalance,
  position: LedgerPosition,
): Promise<RunningBalance> {
  const rows = await orm
    .select({ laterTotal: buildAmountSum(signedEntryAmount) })
    .from(entries)
    .where(isEntryBetween(account.id, position));
  const { laterTotal } = requireRow(rows, `accountId=${account.id}`);
  return { ...position, balance: sumAmounts([account.balance, -laterTotal]) };
}

/** Returns the entry between `start` and `end` that has the lowest running balance, or null if there is no entry. */
async function findLowestBalance(
  orm: Orm,
  accountId: string,
  start: RunningBalance,
  end: LedgerPosition | undefined,
): Promise<RunningBalance | null> {
  const { date, sequenceNumber } = entries;
  const runningTotal = sql`sum(${signedEntryAmount}) over (order by ${date}, ${sequenceNumber} rows unbounded preceding)`;
  const interval = orm
    .select({ date, sequenceNumber, runningTotal: runningTotal.as('running_total') })
    .from(entries)
    .where(isEntryBetween(accountId, start, end))
    .as('interval');
  // Beside min(), SQLite takes the other columns from the row that has the minimum.
  const rows = await orm
    .select({
      date: interval.date,
      sequenceNumber: interval.sequenceNumber,
      lowestTotal: sql<number | null>`min(${interval.runningTotal})`,
    })
    .from(interval);
  const { lowestTotal, ...position } = requireRow(rows, `accountId=${accountId}`);
  return lowestTotal === null ? null : { ...position, balance: sumAmounts([start.balance, lowestTotal]) };
}

/**
 * Returns the only running balances that can be the lowest once an entry is removed from `savedPosition` and one is
 * written at `draftPosition`, whatever their amounts. Such a change shifts all rows between the two positions equally,
 * and all rows after both, so the result is the lowest row of each interval and the balance at `draftPosition`.
 */
export function listLowestBalances(
  database: Database,
  account: AccountBalance,
  { savedPosition, draftPosition }: Record<'savedPosition' | 'draftPosition', LedgerPosition | null>,
): Promise<RunningBalance[]> {
  const positions = [savedPosition, draftPosition].filter((position) => position !== null).sort(comparePositions);
  return database.read(async (orm) => {
    const balances: RunningBalance[] = [];
    for (const [index, position] of positions.entries()) {
      const start = await selectRunningBalance(orm, account, position);
      if (position === draftPosition) balances.push(start);
      const lowestBalance = await findLowestBalance(orm, account.id, start, positions[index + 1]);
      if (lowestBalance) balances.push(lowestBalance);
    }
    return balances;
  });
}
