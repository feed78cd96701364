// Reads and replaces the books as a whole. Rows cross the driver as one JSON text a batch, which avoids a native
// conversion for each value and bounds the memory in use.
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { buildSearchText } from '@/src/shared/lib/searchText';

import type { Database, Orm } from '../database';
import type { Account, Category, Currency, Entry, Expense, ReceiptPhoto, Vendor } from '../records';
import { accounts, categories, currencies, entries, expenses, receiptPhotos, settings, vendors } from '../schema';
import { selectPhotoPaths } from './photos';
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

export interface RowBatch {
  table: TableName;
  /** The record's field names, in the order of each row's values. */
  columns: string[];
  /** A JSON array that holds one array of values for each row. */
  rowsJson: string;
  rowCount: number;
}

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
/** Small enough that a phone parses and validates one batch between two progress updates. */
const SCAN_BATCH_SIZE = 1_000;
/** Each statement journals every index page that it touches, so fewer statements are faster. */
const INSERT_BATCH_SIZE = 10_000;

/** Passes every row of every table to `handleBatch`, in insertion order. */
export async function scanBooks(orm: Orm, handleBatch: (batch: RowBatch) => Promise<void>): Promise<void> {
  for (const table of TABLE_NAMES) {
    const fields = Object.entries(getTableColumns(TABLES[table])).filter(
      ([, column]) => column !== expenses.searchText,
    );
    const columns = fields.map(([fieldName]) => fieldName);
    const values = fields.map(([, { name, dataType }]) =>
      dataType === 'boolean' ? sql`json(iif(${sql.identifier(name)}, 'true', 'false'))` : sql.identifier(name),
    );

    let cursor = 0;
    for (;;) {
      const [batch] = await orm.values<[string, number, number]>(sql`
        select json_group_array(json_array${values}), count(*), max(row_id)
        from (select rowid as row_id, * from ${TABLES[table]} where rowid > ${cursor} order by rowid limit ${SCAN_BATCH_SIZE})
        having count(*) > 0`);
      if (!batch) break;
      const [rowsJson, rowCount, lastRowId] = batch;
      await handleBatch({ table, columns, rowsJson, rowCount });
      cursor = lastRowId;
    }
  }
}

async function insertRows(orm: Orm, table: SQLiteTable, records: Record<string, unknown>[]): Promise<void> {
  const fields = Object.entries(getTableColumns(table));
  const names = fields.map(([, column]) => sql.identifier(column.name));
  const values = sql.raw(fields.map((_, index) => `record ->> ${index}`).join(', '));
  for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
    const rows = records.slice(start, start + INSERT_BATCH_SIZE).map((record) => fields.map(([key]) => record[key]));
    // Without `materialized`, SQLite would serialize and parse each record again for every column.
    await orm.run(sql`
      with batch as materialized (select jsonb(value) as record from json_each(${JSON.stringify(rows)}))
      insert into ${table} ${names} select ${values} from batch`);
  }
}

async function insertRecords(orm: Orm, records: BooksRecords): Promise<void> {
  const rows = {
    ...records,
    expenses: records.expenses.map((expense) => ({ ...expense, searchText: buildSearchText(expense.description) })),
  };
  for (const table of TABLE_NAMES) await insertRows(orm, TABLES[table], rows[table]);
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
    deletePhotosAfterCommit(await selectPhotoPaths(orm));
    // Currencies and accounts reference each other. SQLite resets this pragma when the transaction ends.
    await orm.run(sql`pragma defer_foreign_keys = on`);
    for (const table of TABLE_NAMES.toReversed()) await orm.delete(TABLES[table]);
    await source((records) => insertRecords(orm, records));
    // A saved draft names records and photos of the previous books.
    await orm.update(settings).set({ ...settingsChanges, formDraft: null });
  });
}
