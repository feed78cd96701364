import { eq, min } from 'drizzle-orm';
import type { z } from 'zod/v3';

import type { IsoDate } from '@/src/shared/lib/isoDate';

import type { Database, Orm, Transaction } from '../database';
import { acceptTypedText, noteField } from '../fields';
import { type Entry, entrySchema } from '../records';
import { requireRow, RuleError } from '../ruleError';
import { accounts, entries } from '../schema';
import { writeBooks } from '../writeBooks';
import { selectAccount } from './accounts';

export const entryInputSchema = entrySchema
  .pick({ accountId: true, kind: true, amount: true, date: true })
  .extend({ note: acceptTypedText(noteField) });

export type EntryInput = z.infer<typeof entryInputSchema>;

type EntryValues = EntryInput & Partial<Pick<Entry, 'expenseId' | 'transferId'>>;

/** Returns the effect of an entry on its account's balance. */
export function getSignedAmount({ kind, amount }: Pick<Entry, 'kind' | 'amount'>): number {
  return kind === 'deposit' ? amount : -amount;
}

/**
 * Inserts an entry, or updates `existingEntry`, and returns its id. Plain entries, transfers and expense payments
 * all pass through here: an archived account takes no new entry, and an early date moves the opening date back.
 */
export async function upsertEntry(
  { orm, createId, timestamp }: Transaction,
  values: EntryValues,
  existingEntry?: Entry,
): Promise<string> {
  const account = await selectAccount(orm, values.accountId);
  if (account.archived && existingEntry?.accountId !== account.id) {
    throw new RuleError('account_archived', `accountId=${account.id}`);
  }
  if (values.date < account.openingDate) {
    await orm
      .update(accounts)
      .set({ openingDate: values.date, updatedAt: timestamp })
      .where(eq(accounts.id, account.id));
  }

  if (existingEntry) {
    await orm
      .update(entries)
      .set({ ...values, updatedAt: timestamp })
      .where(eq(entries.id, existingEntry.id));
    return existingEntry.id;
  }
  const id = createId();
  await orm.insert(entries).values({ ...values, id, createdAt: timestamp, updatedAt: timestamp });
  return id;
}

/** A linked entry changes only through its expense or transfer, which keeps both sides in agreement. */
async function selectPlainEntry(orm: Orm, entryId: string): Promise<Entry> {
  const entry = requireRow(await orm.select().from(entries).where(eq(entries.id, entryId)), `entryId=${entryId}`);
  if (entry.expenseId !== null || entry.transferId !== null) throw new RuleError('entry_linked', `entryId=${entryId}`);
  return entry;
}

/** Returns an entry that belongs to no expense or transfer. */
export function getPlainEntry(database: Database, entryId: string): Promise<Entry> {
  return database.read((orm) => selectPlainEntry(orm, entryId));
}

/** Returns null for an account without entries. */
export async function findFirstEntryDate(database: Database, accountId: string): Promise<IsoDate | null> {
  const [row] = await database.read((orm) =>
    orm
      .select({ date: min(entries.date) })
      .from(entries)
      .where(eq(entries.accountId, accountId)),
  );
  return row?.date ?? null;
}

export function createEntry(database: Database, input: EntryInput): Promise<string> {
  return writeBooks(database, (transaction) => upsertEntry(transaction, entryInputSchema.parse(input)));
}

export function updateEntry(database: Database, entryId: string, input: EntryInput): Promise<void> {
  return writeBooks(database, async (transaction) => {
    await upsertEntry(transaction, entryInputSchema.parse(input), await selectPlainEntry(transaction.orm, entryId));
  });
}

export function deleteEntry(database: Database, entryId: string): Promise<void> {
  return writeBooks(database, async ({ orm }) => {
    await selectPlainEntry(orm, entryId);
    await orm.delete(entries).where(eq(entries.id, entryId));
  });
}
