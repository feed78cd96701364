// SQL fragments that several repositories share.
import { between, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DateRange } from '@/src/shared/lib/isoDate';
import { checkSafeAmount } from '@/src/shared/lib/money';

import type { Orm } from './database';
import { entries } from './schema';
import { buildSignedAmount } from './signedAmount';

export const signedEntryAmount: SQL = buildSignedAmount(entries);

/** Sums `amount` over the rows that meet `condition`. No rows give 0, and an unsafe integer throws. */
export function buildAmountSum(amount: SQLWrapper, condition?: SQL): SQL<number> {
  const filter = condition && sql` filter (where ${condition})`;
  return sql`coalesce(sum(${amount})${filter}, 0)`.mapWith(checkSafeAmount);
}

/** Restricts `column` to `range`. A null range is all time, which is no condition. */
export function isInRange(column: AnySQLiteColumn, range: DateRange | null): SQL | undefined {
  return range ? between(column, range.start, range.end) : undefined;
}

/** Orders the rows of `table` as they were created. */
export function getInsertionOrder(table: SQLiteTable): SQL {
  return sql`${table}.rowid`;
}

export async function hasRows(orm: Orm, table: SQLiteTable, condition: SQL | undefined): Promise<boolean> {
  const rows = await orm
    .select({ exists: sql`1` })
    .from(table)
    .where(condition)
    .limit(1);
  return rows.length > 0;
}
