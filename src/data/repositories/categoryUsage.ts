import { count, desc, max } from 'drizzle-orm';

import type { Database } from '../database';
import { expenses } from '../schema';

/** Counting only the latest expenses follows current habits, and costs the same in books of any size. */
export const USAGE_SAMPLE_SIZE = 300;

/** Returns the ids of the recently used categories, the most used first. A tie goes to the one used last. */
export async function listCategoryIdsByUsage(database: Database): Promise<string[]> {
  const rows = await database.read((orm) => {
    const recentExpenses = orm
      .select({ categoryId: expenses.categoryId, sequenceNumber: expenses.sequenceNumber })
      .from(expenses)
      .orderBy(desc(expenses.sequenceNumber))
      .limit(USAGE_SAMPLE_SIZE)
      .as('recent_expenses');
    return orm
      .select({ categoryId: recentExpenses.categoryId })
      .from(recentExpenses)
      .groupBy(recentExpenses.categoryId)
      .orderBy(desc(count()), desc(max(recentExpenses.sequenceNumber)));
  });
  return rows.map((row) => row.categoryId);
}
