import { and, asc, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';

import type { IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';

import type { Database, Orm } from '../database';
import { buildAmountSum } from '../expressions';
import type { Category, Expense } from '../records';
import { categories, expenses, receiptPhotos, vendors } from '../schema';
import { buildFilterCondition, type ExpenseFilter, type ResolvedExpenseFilter } from './expenseFilter';
import { type JournalSummary, selectJournalSummary } from './journalSummary';
import { selectSpending, type Spending } from './spending';

export type { ExpenseFilter, JournalSummary };

export const JOURNAL_PAGE_SIZE = 50;

/** The position of a row in a journal. */
export type JournalCursor = Pick<Expense, 'date' | 'sequenceNumber'>;

export interface JournalRow extends JournalCursor, Pick<Expense, 'id' | 'amount' | 'description'> {
  category: Category;
  vendorName: string | null;
}

export interface JournalPageRow extends JournalRow {
  hasReceipts: boolean;
  /** The total of all matching expenses on `date`, including those on other pages. */
  dayTotal: number;
}

export interface JournalPage {
  rows: JournalPageRow[];
  nextCursor: JournalCursor | null;
}

export interface JournalExport extends Pick<JournalSummary, 'currency' | 'category' | 'vendor' | 'correctedQuery'> {
  /** Oldest first. */
  rows: JournalRow[];
  spending: Spending;
}

const ROW_COLUMNS = {
  id: expenses.id,
  date: expenses.date,
  sequenceNumber: expenses.sequenceNumber,
  amount: expenses.amount,
  description: expenses.description,
  category: categories,
  vendorName: vendors.name,
};

function isBeforeCursor({ date, sequenceNumber }: JournalCursor): SQL {
  return sql`(${expenses.date}, ${expenses.sequenceNumber}) < (${date}, ${sequenceNumber})`;
}

/** `dates` must lie in the range of `filter`. The range is dropped, so that SQLite seeks to each date. */
function selectDayTotals(
  orm: Orm,
  filter: ResolvedExpenseFilter,
  dates: IsoDate[],
): Promise<{ date: IsoDate; dayTotal: number }[]> {
  return orm
    .select({ date: expenses.date, dayTotal: buildAmountSum(expenses.amount) })
    .from(expenses)
    .where(and(buildFilterCondition({ ...filter, range: null }), inArray(expenses.date, dates)))
    .groupBy(expenses.date)
    .orderBy(desc(expenses.date));
}

/** Resolves `filter`, and counts and totals every expense that it matches. */
export function getJournalSummary(
  database: Database,
  filter: ExpenseFilter,
  language: Language,
): Promise<JournalSummary> {
  return database.read((orm) => selectJournalSummary(orm, filter, language));
}

/** Returns the matching expenses that precede `cursor`, newest first. A null `cursor` gives the first page. */
export function getJournalPage(
  database: Database,
  filter: ResolvedExpenseFilter,
  cursor: JournalCursor | null,
): Promise<JournalPage> {
  return database.read(async (orm) => {
    const receipts = orm.select().from(receiptPhotos).where(eq(receiptPhotos.expenseId, expenses.id));
    const rowsWithLookahead = await orm
      .select({ ...ROW_COLUMNS, hasReceipts: exists(receipts).mapWith(Boolean) })
      .from(expenses)
      .innerJoin(categories, eq(categories.id, expenses.categoryId))
      .leftJoin(vendors, eq(vendors.id, expenses.vendorId))
      .where(and(buildFilterCondition(filter), cursor ? isBeforeCursor(cursor) : undefined))
      .orderBy(desc(expenses.date), desc(expenses.sequenceNumber))
      .limit(JOURNAL_PAGE_SIZE + 1);

    const rows = rowsWithLookahead.slice(0, JOURNAL_PAGE_SIZE);
    const days = await selectDayTotals(orm, filter, [...new Set(rows.map((row) => row.date))]);
    const cursorRow = rowsWithLookahead.length > JOURNAL_PAGE_SIZE ? rows.at(-1) : undefined;
    return {
      rows: days.flatMap((day) => rows.filter((row) => row.date === day.date).map((row) => ({ ...row, ...day }))),
      nextCursor: cursorRow ? { date: cursorRow.date, sequenceNumber: cursorRow.sequenceNumber } : null,
    };
  });
}

/** Returns everything that the expense PDF shows, from one consistent read. */
export function getJournalExport(
  database: Database,
  filter: ExpenseFilter,
  language: Language,
): Promise<JournalExport> {
  return database.read(async (orm) => {
    const summary = await selectJournalSummary(orm, filter, language);
    const { currency, category, vendor, correctedQuery } = summary;
    const condition = buildFilterCondition(summary.resolvedFilter);
    const rows = await orm
      .select(ROW_COLUMNS)
      .from(expenses)
      .innerJoin(categories, eq(categories.id, expenses.categoryId))
      .leftJoin(vendors, eq(vendors.id, expenses.vendorId))
      .where(condition)
      .orderBy(asc(expenses.date), asc(expenses.sequenceNumber));
    return { currency, category, vendor, correctedQuery, rows, spending: await selectSpending(orm, condition) };
  });
}
