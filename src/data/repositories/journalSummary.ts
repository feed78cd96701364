import { count, lte, sql } from 'drizzle-orm';

import { type AmountFormat, parseSingleAmount } from '@/src/shared/lib/amountParser';
import type { Language } from '@/src/shared/lib/language';
import { getAmountFormat } from '@/src/shared/lib/recordNames';

import type { Database, Orm } from '../database';
import { buildAmountSum } from '../expressions';
import type { Category, Currency, Vendor } from '../records';
import { requireRow } from '../ruleError';
import { expenses } from '../schema';
import { selectCategory } from './categories';
import { selectCurrency } from './currencies';
import {
  buildFilterCondition,
  buildSearchTerms,
  type ExpenseFilter,
  type ResolvedExpenseFilter,
  selectSearchableNames,
} from './expenseFilter';
import { correctSearchQuery } from './expenseSearchCorrection';
import type { ExpenseTotal } from './spending';
import { selectVendor } from './vendors';

/** Up to this many matches, a search remembers their days, so that its pages do not read the journal again. */
export const MAX_REMEMBERED_MATCH_COUNT = 500;

const TOTAL_COLUMNS = { total: buildAmountSum(expenses.amount), expenseCount: count() };

interface FilterResult extends ExpenseTotal {
  /** Selects exactly the expenses that `total` and `expenseCount` cover. */
  resolvedFilter: ResolvedExpenseFilter;
  /** The search that was run instead of a mistyped one. */
  correctedQuery: string | null;
}

export interface JournalSummary extends FilterResult {
  /** As requested, before any correction. */
  filter: ExpenseFilter;
  currency: Currency;
  /** The records that the filter names. */
  category: Category | null;
  vendor: Vendor | null;
}

async function selectTotal(orm: Orm, filter: ResolvedExpenseFilter): Promise<ExpenseTotal> {
  const rows = await orm.select(TOTAL_COLUMNS).from(expenses).where(buildFilterCondition(filter));
  return requireRow(rows, `currencyCode=${filter.currencyCode}`);
}

async function selectSearchResult(
  orm: Orm,
  filter: ResolvedExpenseFilter,
): Promise<Omit<FilterResult, 'correctedQuery'>> {
  const hasFewMatches = lte(count(), MAX_REMEMBERED_MATCH_COUNT);
  const dateListColumn = sql<string | null>`iif(${hasFewMatches}, group_concat(${expenses.date}), null)`;
  const rows = await orm
    .select({ ...TOTAL_COLUMNS, dateList: dateListColumn })
    .from(expenses)
    .where(buildFilterCondition(filter));
  const { total, expenseCount, dateList } = requireRow(rows, `currencyCode=${filter.currencyCode}`);
  return { total, expenseCount, resolvedFilter: { ...filter, dates: dateList?.split(',') } };
}

/** The search is corrected only if it matches nothing as typed, and something once corrected. */
async function applyFilter(
  orm: Orm,
  filter: ExpenseFilter,
  amountFormat: AmountFormat,
  language: Language,
): Promise<FilterResult> {
  const { searchQuery, ...restrictions } = filter;
  if (searchQuery === '') {
    const resolvedFilter = { ...restrictions, searchTerms: [], searchAmount: null };
    return { ...(await selectTotal(orm, resolvedFilter)), resolvedFilter, correctedQuery: null };
  }

  const names = await selectSearchableNames(orm, language);
  const searchAmount = parseSingleAmount(searchQuery, amountFormat);
  async function runSearch(correctedQuery: string | null): Promise<FilterResult> {
    const searchTerms = buildSearchTerms(correctedQuery ?? searchQuery, names, amountFormat);
    return { ...(await selectSearchResult(orm, { ...restrictions, searchTerms, searchAmount })), correctedQuery };
  }

  const typedResult = await runSearch(null);
  if (typedResult.expenseCount > 0) return typedResult;
  const correctedQuery = await correctSearchQuery(orm, filter, names);
  if (correctedQuery === null) return typedResult;
  const correctedResult = await runSearch(correctedQuery);
  return correctedResult.expenseCount > 0 ? correctedResult : typedResult;
}

/** Throws `record_not_found` if `filter` names a currency, category or vendor that does not exist. */
export async function selectJournalSummary(
  orm: Orm,
  filter: ExpenseFilter,
  language: Language,
): Promise<JournalSummary> {
  const { currencyCode, categoryId, vendorId } = filter;
  const currency = await selectCurrency(orm, currencyCode);
  return {
    filter,
    currency,
    category: categoryId === null ? null : await selectCategory(orm, categoryId),
    vendor: vendorId === null ? null : await selectVendor(orm, vendorId),
    ...(await applyFilter(orm, filter, getAmountFormat(currency), language)),
  };
}

/** Resolves `filter`, and counts and totals every expense that it matches. */
export function getJournalSummary(
  database: Database,
  filter: ExpenseFilter,
  language: Language,
): Promise<JournalSummary> {
  return database.read((orm) => selectJournalSummary(orm, filter, language));
}

/** Counts the expenses that only the range of `filter` excludes. */
export async function countExpensesOutsideRange(
  database: Database,
  filter: ExpenseFilter,
  language: Language,
): Promise<number> {
  if (filter.range === null) return 0;
  return database.read(async (orm) => {
    const allTime = await selectJournalSummary(orm, { ...filter, range: null }, language);
    const inRange = await selectTotal(orm, { ...allTime.resolvedFilter, range: filter.range, dates: undefined });
    return allTime.expenseCount - inRange.expenseCount;
  });
}
