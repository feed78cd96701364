// Reads and replaces the books as a whole. Rows cross the driver as one JSON text a batch, which is several times
// faster than converting each value, and bounds the memory in use.
import { getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { buildSearchText } from '@/src/shared/lib/searchText';

import type { Database, Orm } from '../database';
import type { Account, Category, Currency, Entry, Expense, ReceiptPhoto, Vendor } from '../records';
import { accounts, categories, currencies, entries, expenses, receiptPhotos, settings, vendors } from '../schema';
import type { Settings } from './settings';

/** Each array is in insertion order. */
export interface BooksRecords {
  currencies: Currency[];
  accounts: Account[];
  categories: Category[];
  vendors: Vendor[];
  expenses: Expense[];
  entries: Entry[];
  receiptPhotos: ReceiptPhoto[];
}

export type TableName = keyof BooksRecords;

/** Calls `insertRecords` once with all records, or once for each batch. */
export type RecordSource = (insertRecords: (records: BooksRecords) => Promise<void>) => Promise<unknown>;

/** A table follows the tables that it references, except that a currency may name its last payment account. */
const TABLES: Record<TableName, SQLiteTable> = {
  currencies,
  accounts,
  categories,
  vendors,
  expenses,
  entries,
  receiptPhotos,
};

const TABLE_NAMES = Object.keys(TABLES) as TableName[];
const BATCH_SIZE = 1000;

async function insertRows(orm: Orm, table: SQLiteTable, rows: object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => sql.identifier(column.name));
  const values = columns.map(([key]) => sql`value ->> ${`$.${key}`}`);
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const json = JSON.stringify(rows.slice(start, start + BATCH_SIZE));
    await orm.run(sql`insert into ${table} ${names} select ${sql.join(values, sql`, `)} from json_each(${json})`);
  }
}

async function insertRecords(orm: Orm, records: BooksRecords): Promise<void> {
  const rows = {
    ...records,
    expenses: records.expenses.map((expense) => ({ ...expense, searchText: buildSearchText(expense.description) })),
  };
  for (const tableName of TABLE_NAMES) await insertRows(orm, TABLES[tableName], rows[tableName]);
}

/**
 * Replaces every record with those of `source` in one transaction, then deletes the previous photo files.
 * The new photo files must already exist, under names that the previous books do not use.
 */
export function replaceBooks(
  database: Database,
  source: RecordSource,
  settingsChanges: Partial<Settings> = {},
): Promise<void> {
  return database.write(async ({ orm, deletePhotosAfterCommit }) => {
    const photos = await orm
      .select({ path: sql<string>`${vendors.photoPath}` })
      .from(vendors)
      .where(isNotNull(vendors.photoPath))
      .unionAll(orm.select({ path: receiptPhotos.path }).from(receiptPhotos));
    deletePhotosAfterCommit(photos.map((photo) => photo.path));

    // Currencies and accounts reference each other. SQLite resets this pragma when the transaction ends.
    await orm.run(sql`pragma defer_foreign_keys = on`);
    for (const tableName of TABLE_NAMES.toReversed()) await orm.delete(TABLES[tableName]);
    await source((records) => insertRecords(orm, records));
    // A saved draft names records and photos of the previous books.
    await orm.update(settings).set({ ...settingsChanges, formDraft: null });
  });
}
