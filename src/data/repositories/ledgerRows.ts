import { and, asc, desc, eq, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Orm } from '../database';
import type { Category, Entry } from '../records';
import { accounts, entries, expenses } from '../schema';
import { selectCategories } from './categories';

/** An entry with what describes it in a ledger or a statement. */
export interface LedgerRow extends Omit<Entry, 'accountId' | 'createdAt' | 'updatedAt'> {
  /** The category of the expense that this withdrawal paid. */
  category: Category | null;
  /** The name of the account on the other side of this transfer. */
  otherAccountName: string | null;
}

interface LedgerRowQuery {
  /** A condition on the columns of `entries`. */
  condition: SQL | undefined;
  /** The direction of the sort by `(date, sequenceNumber)`. */
  order: 'asc' | 'desc';
  limit?: number;
}

/** The columns that `selectLedgerRows` selects, in order. */
type LedgerValues = [
  id: string,
  sequenceNumber: number,
  date: string,
  kind: Entry['kind'],
  amount: number,
  note: string,
  expenseId: string | null,
  transferId: string | null,
  categoryId: string | null,
  otherAccountName: string | null,
];

const otherEntries = alias(entries, 'other_entries');

export async function selectLedgerRows(orm: Orm, { condition, order, limit }: LedgerRowQuery): Promise<LedgerRow[]> {
  // Categories are few, so the rows share them instead of each carrying a copy of their columns.
  const categoriesById = new Map((await selectCategories(orm)).map((category) => [category.id, category]));
  const sortBy = order === 'asc' ? asc : desc;
  const query = orm
    .select({
      id: entries.id,
      sequenceNumber: entries.sequenceNumber,
      date: entries.date,
      kind: entries.kind,
      amount: entries.amount,
      note: entries.note,
      expenseId: entries.expenseId,
      transferId: entries.transferId,
      categoryId: expenses.categoryId,
      otherAccountName: accounts.name,
    })
    .from(entries)
    .leftJoin(expenses, eq(expenses.id, entries.expenseId))
    .leftJoin(otherEntries, and(eq(otherEntries.transferId, entries.transferId), ne(otherEntries.kind, entries.kind)))
    .leftJoin(accounts, eq(accounts.id, otherEntries.accountId))
    .where(condition)
    .orderBy(sortBy(entries.date), sortBy(entries.sequenceNumber));

  // Drizzle's generic row mapping costs as much as the query itself, so the rows are built from positional values.
  const rows = (await (limit === undefined ? query : query.limit(limit)).values()) as LedgerValues[];
  return rows.map(
    ([id, sequenceNumber, date, kind, amount, note, expenseId, transferId, categoryId, otherAccountName]) => {
      const category = categoryId === null ? null : (categoriesById.get(categoryId) ?? null);
      return { id, sequenceNumber, date, kind, amount, note, expenseId, transferId, category, otherAccountName };
    },
  );
}
