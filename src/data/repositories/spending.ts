import { and, count, eq, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/src/shared/lib/isoDate';
import { sumAmounts } from '@/src/shared/lib/money';

import type { Database, Orm } from '../database';
import { buildAmountSum, isInRange } from '../expressions';
import type { Category } from '../records';
import { expenses } from '../schema';
import { selectCategories } from './categories';

export interface ExpenseTotal {
  total: number;
  expenseCount: number;
}

export interface CategorySpending extends ExpenseTotal {
  category: Category;
}

export interface Spending extends ExpenseTotal {
  /** The categories that have expenses, largest total first. */
  categories: CategorySpending[];
}

/** Totals the expenses that meet `condition`, overall and by category. Archived categories count. */
export async function selectSpending(orm: Orm, condition: SQL | undefined): Promise<Spending> {
  const rows = await orm
    .select({ categoryId: expenses.categoryId, total: buildAmountSum(expenses.amount), expenseCount: count() })
    .from(expenses)
    .where(condition)
    .groupBy(expenses.categoryId);

  const categories = (await selectCategories(orm)).flatMap((category) => {
    const row = rows.find(({ categoryId }) => categoryId === category.id);
    return row ? [{ category, total: row.total, expenseCount: row.expenseCount }] : [];
  });
  return {
    total: sumAmounts(rows.map((row) => row.total)),
    expenseCount: rows.reduce((sum, row) => sum + row.expenseCount, 0),
    categories: categories.sort((left, right) => right.total - left.total),
  };
}

export function getSpending(database: Database, currencyCode: string, range: DateRange | null): Promise<Spending> {
  return database.read((orm) =>
    selectSpending(orm, and(eq(expenses.currencyCode, currencyCode), isInRange(expenses.date, range))),
  );
}
