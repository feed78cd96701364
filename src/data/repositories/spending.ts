import { and, count, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { type CalendarMonth, getMonthRange } from '@/src/shared/lib/calendar';
import type { DateRange } from '@/src/shared/lib/isoDate';
import { checkSafeAmount, sumAmounts } from '@/src/shared/lib/money';

import type { Database, Orm } from '../database';
import { buildAmountSum, getInsertionOrder, hasRows, isInRange } from '../expressions';
import type { Category } from '../records';
import { requireRow } from '../ruleError';
import { categories, expenses } from '../schema';
import { selectCategories } from './categories';

export interface ExpenseTotal {
  total: number;
  expenseCount: number;
}

interface CategoryTotal {
  category: Category;
  total: number;
}

export type CategorySpending = CategoryTotal & ExpenseTotal;

export interface Spending extends ExpenseTotal {
  /** The categories that have expenses, largest total first. */
  categories: CategorySpending[];
}

export interface MonthSpending {
  month: CalendarMonth;
  total: number;
  /** The categories that have expenses, largest total first. */
  categories: CategoryTotal[];
}

function rankByTotal<Row extends CategoryTotal>(rows: Row[]): Row[] {
  return rows.filter((row) => row.total > 0).sort((left, right) => right.total - left.total);
}

/** Totals the expenses that meet `condition`, overall and by category. Archived categories count. */
export async function selectSpending(orm: Orm, condition: SQL | undefined): Promise<Spending> {
  const rows = await orm
    .select({ categoryId: expenses.categoryId, total: buildAmountSum(expenses.amount), expenseCount: count() })
    .from(expenses)
    .where(condition)
    .groupBy(expenses.categoryId);

  const categoryTotals = (await selectCategories(orm)).flatMap((category) => {
    const row = rows.find(({ categoryId }) => categoryId === category.id);
    return row ? [{ category, total: row.total, expenseCount: row.expenseCount }] : [];
  });
  return {
    total: sumAmounts(rows.map((row) => row.total)),
    expenseCount: rows.reduce((sum, row) => sum + row.expenseCount, 0),
    categories: rankByTotal(categoryTotals),
  };
}

function isInPeriod(currencyCode: string, range: DateRange | null): SQL | undefined {
  return and(eq(expenses.currencyCode, currencyCode), isInRange(expenses.date, range));
}

/** Totals one currency's expenses in `range`, overall and by category. */
export function selectPeriodSpending(orm: Orm, currencyCode: string, range: DateRange | null): Promise<Spending> {
  // Always true. It makes SQLite read `expenses_by_category` one category at a time, which needs no sort.
  const isInAnyCategory = inArray(expenses.categoryId, orm.select({ id: categories.id }).from(categories));
  return selectSpending(orm, and(isInAnyCategory, isInPeriod(currencyCode, range)));
}

export function getSpending(database: Database, currencyCode: string, range: DateRange | null): Promise<Spending> {
  return database.read((orm) => selectPeriodSpending(orm, currencyCode, range));
}

/** A subquery for one row of `categories`. It reads one contiguous range of `expenses_by_category`. */
function buildCategoryMonthTotal(orm: Orm, currencyCode: string, month: CalendarMonth): SQL<number> {
  const subquery = orm
    .select({ total: buildAmountSum(expenses.amount) })
    .from(expenses)
    .where(and(eq(expenses.categoryId, categories.id), isInPeriod(currencyCode, getMonthRange(month))));
  return sql`${subquery}`.mapWith(checkSafeAmount);
}

/** Returns one result for each of `months`, in the same order. Archived categories count. */
export async function getMonthlySpending(
  database: Database,
  currencyCode: string,
  months: CalendarMonth[],
): Promise<MonthSpending[]> {
  const rows = await database.read((orm) => {
    const totalColumns = months.map((month) => buildCategoryMonthTotal(orm, currencyCode, month));
    return orm
      .select({ category: categories, totalsByMonthIndex: Object.fromEntries(totalColumns.entries()) })
      .from(categories)
      .orderBy(getInsertionOrder(categories));
  });

  return months.map((month, monthIndex) => {
    const categoryTotals = rows.map((row) => ({
      category: row.category,
      total: row.totalsByMonthIndex[monthIndex] ?? 0,
    }));
    return {
      month,
      total: sumAmounts(categoryTotals.map((row) => row.total)),
      categories: rankByTotal(categoryTotals),
    };
  });
}

export async function countExpenses(database: Database, currencyCode: string, range: DateRange): Promise<number> {
  const rows = await database.read((orm) =>
    orm.select({ expenseCount: count() }).from(expenses).where(isInPeriod(currencyCode, range)),
  );
  return requireRow(rows, `currencyCode=${currencyCode}`).expenseCount;
}

export function hasExpenses(database: Database): Promise<boolean> {
  return database.read((orm) => hasRows(orm, expenses, undefined));
}
