import type { SqlConnection } from '@/src/services/sqlDriver';

/** Commits what `operation` wrote, or rolls it back and rethrows. The caller must have exclusive use of `connection`. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await operation();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    // `error` is the cause in both cases.
    await Promise.allSettled([connection.execute('rollback')]);
    throw error;
  }
}
