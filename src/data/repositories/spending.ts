import { and, count, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { type CalendarMonth, getMonthRange } from '@/src/shared/lib/calendar';
import type { DateRange } from '@/src/shared/lib/isoDate';
import { sumAmounts } from '@/src/shared/lib/money';

import type { Database, Orm } from '../database';
import { buildAmountSum, hasRows, isInRange } from '../expressions';
import type { Category } from '../records';
import { categories, expenses } from '../schema';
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

export interface MonthSpending extends Spending {
  month: CalendarMonth;
}

interface CategoryTotalRow extends ExpenseTotal {
  categoryId: string;
}

const categoryTotalColumns = {
  categoryId: expenses.categoryId,
  total: buildAmountSum(expenses.amount),
  expenseCount: count(),
};

function buildSpending(rows: CategoryTotalRow[], allCategories: Category[]): Spending {
  const categoryTotals = allCategories.flatMap((category) => {
    const row = rows.find(({ categoryId }) => categoryId === category.id);
    return row ? [{ category, total: row.total, expenseCount: row.expenseCount }] : [];
  });
  return {
    total: sumAmounts(rows.map((row) => row.total)),
    expenseCount: rows.reduce((sum, row) => sum + row.expenseCount, 0),
    categories: categoryTotals.sort((left, right) => right.total - left.total),
  };
}

function buildPeriodCondition(orm: Orm, currencyCode: string, range: DateRange | null): SQL | undefined {
  // Always true. It makes SQLite read `expenses_by_category` one category at a time, which needs no sort.
  const isInAnyCategory = inArray(expenses.categoryId, orm.select({ id: categories.id }).from(categories));
  return and(isInAnyCategory, eq(expenses.currencyCode, currencyCode), isInRange(expenses.date, range));
}

/** Totals the expenses that meet `condition`, overall and by category. Archived categories count. */
export async function selectSpending(orm: Orm, condition: SQL | undefined): Promise<Spending> {
  const rows = await orm.select(categoryTotalColumns).from(expenses).where(condition).groupBy(expenses.categoryId);
  return buildSpending(rows, await selectCategories(orm));
}

/** Totals one currency's expenses in `range`. For this condition it is several times faster than `selectSpending`. */
export function selectPeriodSpending(orm: Orm, currencyCode: string, range: DateRange | null): Promise<Spending> {
  return selectSpending(orm, buildPeriodCondition(orm, currencyCode, range));
}

export function getSpending(database: Database, currencyCode: string, range: DateRange | null): Promise<Spending> {
  return database.read((orm) => selectPeriodSpending(orm, currencyCode, range));
}

/** Returns one result for each of `months`, in the same order. `months` must not be empty. */
export function getMonthlySpending(
  database: Database,
  currencyCode: string,
  months: CalendarMonth[],
): Promise<MonthSpending[]> {
  return database.read(async (orm) => {
    const monthQueries = months.map((month, monthIndex) =>
      orm
        .select({ ...categoryTotalColumns, monthIndex: sql<number>`${monthIndex}` })
        .from(expenses)
        .where(buildPeriodCondition(orm, currencyCode, getMonthRange(month)))
        .groupBy(expenses.categoryId)
        .$dynamic(),
    );
    const rows = await monthQueries.reduce((union, monthQuery) => union.unionAll(monthQuery));
    const allCategories = await selectCategories(orm);

    return months.map((month, monthIndex) => {
      const monthRows = rows.filter((row) => row.monthIndex === monthIndex);
      return { month, ...buildSpending(monthRows, allCategories) };
    });
  });
}

export function hasExpenses(database: Database): Promise<boolean> {
  return database.read((orm) => hasRows(orm, expenses, undefined));
}
