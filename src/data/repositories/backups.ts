import { sql } from 'drizzle-orm';

import type { Database, Orm } from '../database';
import { requireRow } from '../ruleError';
import { accounts, entries, expenses, receiptPhotos, settings, vendors } from '../schema';
import { selectPhotoPaths } from './photos';
import { type RowBatch, scanBooks } from './snapshot';

export interface RecordCounts {
  accounts: number;
  entries: number;
  expenses: number;
  photos: number;
}

export interface BooksSnapshot {
  reportHeaderName: string;
  /** Changes with every write on this connection. */
  revision: number;
  photoPaths: string[];
  scanRows(handleBatch: (batch: RowBatch) => Promise<void>): Promise<void>;
}

const currentRevision = sql<number>`total_changes()`;

export async function countRecords(database: Database): Promise<RecordCounts> {
  const rows = await database.read((orm) =>
    orm
      .select({
        accounts: orm.$count(accounts),
        entries: orm.$count(entries),
        expenses: orm.$count(expenses),
        photos: sql<number>`${orm.$count(receiptPhotos)} + (select count(${vendors.photoPath}) from ${vendors})`,
      })
      .from(settings),
  );
  return requireRow(rows, 'table=settings');
}

async function selectSnapshot(orm: Orm): Promise<BooksSnapshot> {
  const rows = await orm
    .select({ reportHeaderName: settings.reportHeaderName, revision: currentRevision })
    .from(settings);
  return {
    ...requireRow(rows, 'table=settings'),
    photoPaths: await selectPhotoPaths(orm),
    scanRows: (handleBatch) => scanBooks(orm, handleBatch),
  };
}

/** Runs `operation` on the books as they are at one instant: no write starts until it has finished. */
export function readSnapshot<Result>(
  database: Database,
  operation: (snapshot: BooksSnapshot) => Promise<Result>,
): Promise<Result> {
  return database.read(async (orm) => operation(await selectSnapshot(orm)));
}

/** Records that a backup was saved or sent. If anything was written after its snapshot, it is already outdated. */
export async function recordBackup(database: Database, backup: { createdAt: string; revision: number }): Promise<void> {
  await database.write(({ orm }) =>
    orm.update(settings).set({
      lastBackupAt: backup.createdAt,
      backupOutdatedAt: sql`iif(${currentRevision} = ${backup.revision}, null, ${backup.createdAt})`,
    }),
  );
}
