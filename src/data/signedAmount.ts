import { type SQL, sql } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

/** The effect of an entry on its account's balance. A query must repeat it exactly to read it from the index. */
export function buildSignedAmount({ kind, amount }: Record<'kind' | 'amount', AnySQLiteColumn>): SQL {
  return sql`case ${kind} when 'deposit' then ${amount} else -${amount} end`;
}
