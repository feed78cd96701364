import { and, asc, desc, eq, exists, type SQL, sql } from 'drizzle-orm';

import type { IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';

import type { Database, Orm } from '../database';
import { buildAmountSum } from '../expressions';
import type { Category, Expense } from '../records';
import { requireRow } from '../ruleError';
import { categories, expenses, receiptPhotos, vendors } from '../schema';
import { buildFilterCondition, type ExpenseFilter, type ResolvedExpenseFilter } from './expenseFilter';
import { type JournalSummary, selectJournalSummary } from './journalSummary';
import { selectPeriodSpending, selectSpending, type Spending } from './spending';
import type { RowWindow } from './statement';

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
  /** The count and the total of the matching expenses that precede `rows`. */
  offset: number;
  precedingTotal: number;
  /** Covers every matching expense, not only `rows`. */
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

const OLDEST_FIRST = [asc(expenses.date), asc(expenses.sequenceNumber)];

function isBeforeCursor({ date, sequenceNumber }: JournalCursor): SQL {
  return sql`(${expenses.date}, ${expenses.sequenceNumber}) < (${date}, ${sequenceNumber})`;
}

function selectDayTotals(orm: Orm, filter: ResolvedExpenseFilter): Promise<{ date: IsoDate; dayTotal: number }[]> {
  return orm
    .select({ date: expenses.date, dayTotal: buildAmountSum(expenses.amount) })
    .from(expenses)
    .where(buildFilterCondition(filter))
    .groupBy(expenses.date)
    .orderBy(desc(expenses.date));
}

/** A filter by dates alone has an index that needs no sort. */
function selectFilteredSpending(orm: Orm, filter: ResolvedExpenseFilter): Promise<Spending> {
  const isRangeOnly = filter.categoryId === null && filter.vendorId === null && filter.searchTerms.length === 0;
  return isRangeOnly
    ? selectPeriodSpending(orm, filter.currencyCode, filter.range)
    : selectSpending(orm, buildFilterCondition(filter));
}

/** Totals the oldest `rowCount` expenses that meet `condition`. */
async function selectOldestTotal(orm: Orm, condition: SQL | undefined, rowCount: number): Promise<number> {
  const oldest = orm
    .select({ amount: expenses.amount })
    .from(expenses)
    .where(condition)
    .orderBy(...OLDEST_FIRST)
    .limit(rowCount)
    .as('oldest');
  return requireRow(await orm.select({ total: buildAmountSum(oldest.amount) }).from(oldest), `rowCount=${rowCount}`)
    .total;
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
    const days = await selectDayTotals(orm, { ...filter, dates: rows.map((row) => row.date) });
    const cursorRow = rowsWithLookahead.length > JOURNAL_PAGE_SIZE ? rows.at(-1) : undefined;
    return {
      rows: days.flatMap((day) => rows.filter((row) => row.date === day.date).map((row) => ({ ...row, ...day }))),
      nextCursor: cursorRow ? { date: cursorRow.date, sequenceNumber: cursorRow.sequenceNumber } : null,
    };
  });
}

/** Returns what one part of the expense PDF shows, from one consistent read. */
export function getJournalExport(
  database: Database,
  filter: ExpenseFilter,
  language: Language,
  { offset, limit }: RowWindow,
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
      .orderBy(...OLDEST_FIRST)
      .limit(limit)
      .offset(offset);
    return {
      currency,
      category,
      vendor,
      correctedQuery,
      rows,
      offset,
      precedingTotal: await selectOldestTotal(orm, condition, offset),
      spending: await selectFilteredSpending(orm, summary.resolvedFilter),
    };
  });
}
