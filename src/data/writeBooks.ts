import { isNull } from 'drizzle-orm';

import type { Database, Transaction } from './database';
import { settings } from './schema';

/** Runs a write that changes what a backup holds, and records that the last backup is outdated. */
export function writeBooks<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    const result = await operation(transaction);
    await transaction.orm
      .update(settings)
      .set({ backupOutdatedAt: transaction.timestamp })
      .where(isNull(settings.backupOutdatedAt));
    return result;
  });
}
