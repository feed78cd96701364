import type { SqlConnection } from '@/src/services/sqlDriver';

import { runTransaction } from './transaction';

/** The statements that raise the schema version by one. */
export type Migration = readonly string[];

/** The database was written by a later release, whose schema this one must not touch. */
export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${schemaVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/**
 * Applies the pending `migrations`. Each commits together with its `user_version`.
 * Foreign keys must be off, so that rebuilding a table does not cascade.
 */
export async function applyMigrations(connection: SqlConnection, migrations: readonly Migration[]): Promise<void> {
  const [versionRow] = await connection.execute('pragma user_version');
  const schemaVersion = Number(versionRow?.[0]);
  if (schemaVersion > migrations.length) throw new NewerDatabaseError(schemaVersion, migrations.length);

  for (const [index, statements] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement);
      const violations = await connection.execute('pragma foreign_key_check');
      if (violations.length > 0) {
        throw new Error(`migration to user_version=${index + 1} left ${violations.length} foreign key violations`);
      }
      await connection.execute(`pragma user_version = ${index + 1}`);
    });
  }
}
