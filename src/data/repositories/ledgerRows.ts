import { asc, desc, eq, type SQL } from 'drizzle-orm';

import type { Orm } from '../database';
import type { Category, Entry } from '../records';
import { entries, expenses } from '../schema';
import { selectCategories } from './categories';
import { selectTransferCounterparts, type TransferCounterpart } from './transferCounterparts';

/** An entry with what describes it in a ledger or a statement. */
export interface LedgerRow extends Omit<Entry, 'accountId' | 'createdAt' | 'updatedAt'> {
  /** The category of the expense that this withdrawal paid. */
  category: Category | null;
  /** The other side of this transfer. */
  counterpart: TransferCounterpart | null;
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
  transferId: string | null,
  sequenceNumber: number,
  date: string,
  kind: Entry['kind'],
  amount: number,
  note: string,
  expenseId: string | null,
  categoryId: string | null,
];

export async function selectLedgerRows(orm: Orm, { condition, order, limit }: LedgerRowQuery): Promise<LedgerRow[]> {
  // Categories are few, so the rows share them instead of each carrying a copy of their columns.
  const categoriesById = new Map((await selectCategories(orm)).map((category) => [category.id, category]));
  const sortBy = order === 'asc' ? asc : desc;
  const query = orm
    .select({
      id: entries.id,
      transferId: entries.transferId,
      sequenceNumber: entries.sequenceNumber,
      date: entries.date,
      kind: entries.kind,
      amount: entries.amount,
      note: entries.note,
      expenseId: entries.expenseId,
      categoryId: expenses.categoryId,
    })
    .from(entries)
    .leftJoin(expenses, eq(expenses.id, entries.expenseId))
    .where(condition)
    .orderBy(sortBy(entries.date), sortBy(entries.sequenceNumber));

  // Drizzle's generic row mapping costs as much as the query itself, so the rows are built from positional values.
  const rows = (await (limit === undefined ? query : query.limit(limit)).values()) as LedgerValues[];
  const transferEntryIds = rows.flatMap(([id, transferId]) => (transferId === null ? [] : [id]));
  const counterpartsByEntryId = await selectTransferCounterparts(orm, transferEntryIds);
  return rows.map(([id, transferId, sequenceNumber, date, kind, amount, note, expenseId, categoryId]) => {
    const category = categoryId === null ? null : (categoriesById.get(categoryId) ?? null);
    const counterpart = transferId === null ? null : (counterpartsByEntryId.get(id) ?? null);
    return { id, sequenceNumber, date, kind, amount, note, expenseId, transferId, category, counterpart };
  });
}
