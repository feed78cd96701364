import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Services } from '@/src/services/services';
import type { SqlConnection } from '@/src/services/sqlDriver';
import { createSerialQueue } from '@/src/shared/lib/serialQueue';

import { applyMigrations } from './migrate';
import migrations from './migrations/statements.json';
import { runTransaction } from './transaction';

export type Orm = SqliteRemoteDatabase;

export type DatabaseServices = Pick<Services, 'sqlDriver' | 'clock' | 'cryptography' | 'files'>;

export interface Transaction {
  orm: Orm;
  /** The ISO instant at which the transaction started. */
  timestamp: string;
  createId(): string;
  /** Deletes these photo files once the transaction has committed. A rollback keeps them. */
  deletePhotosAfterCommit(paths: string[]): void;
}

/**
 * One connection behind one queue, so a statement never runs inside another caller's transaction.
 * An operation must pass its handle to what it calls: a nested `read` or `write` deadlocks.
 */
export interface Database {
  read<Result>(operation: (orm: Orm) => Promise<Result>): Promise<Result>;
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed write. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  await connection.execute('pragma journal_mode = wal');
  await connection.execute('pragma synchronous = full');
  await connection.execute('pragma foreign_keys = off');
  await applyMigrations(connection, migrations);
  await connection.execute('pragma foreign_keys = on');
}

/** Opens and migrates the database. On failure the file is left as it was. */
export async function openDatabase({ sqlDriver, clock, cryptography, files }: DatabaseServices): Promise<Database> {
  const connection = await sqlDriver.open();
  try {
    await prepareConnection(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createSerialQueue();
  const listeners = new Set<() => void>();
  const orm = drizzle(async (sql, parameters) => ({ rows: await connection.execute(sql, parameters) }));

  async function write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const obsoletePhotoPaths: string[][] = [];
    const result = await enqueue(() =>
      runTransaction(connection, () =>
        operation({
          orm,
          timestamp: clock.getCurrentTime().toISOString(),
          createId: cryptography.createUuid,
          deletePhotosAfterCommit: (paths) => obsoletePhotoPaths.push(paths),
        }),
      ),
    );
    listeners.forEach((listener) => listener());
    // The write has committed, so a failed deletion must not fail it. Start-up removes orphan files.
    await Promise.allSettled(obsoletePhotoPaths.flat().map((path) => files.photos.delete(path)));
    return result;
  }

  return {
    read: (operation) => enqueue(() => operation(orm)),
    write,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
