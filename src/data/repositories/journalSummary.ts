import { count, eq } from 'drizzle-orm';

import type { Language } from '@/src/shared/lib/language';

import type { Orm } from '../database';
import { buildAmountSum } from '../expressions';
import type { Category, Currency, Vendor } from '../records';
import { requireRow } from '../ruleError';
import { currencies, expenses } from '../schema';
import { selectCategory } from './categories';
import {
  buildFilterCondition,
  type ExpenseFilter,
  type ResolvedExpenseFilter,
  resolveFilter,
  selectSearchableNames,
} from './expenseFilter';
import { correctSearchQuery } from './expenseSearchCorrection';
import type { ExpenseTotal } from './spending';
import { selectVendor } from './vendors';

interface FilterResult extends ExpenseTotal {
  /** Selects exactly the expenses that `total` and `expenseCount` cover. */
  resolvedFilter: ResolvedExpenseFilter;
  /** The search that was run instead of a mistyped one. */
  correctedQuery: string | null;
}

export interface JournalSummary extends FilterResult {
  currency: Currency;
  /** The records that the filter names. */
  category: Category | null;
  vendor: Vendor | null;
}

async function selectTotal(orm: Orm, filter: ResolvedExpenseFilter): Promise<ExpenseTotal> {
  const rows = await orm
    .select({ total: buildAmountSum(expenses.amount), expenseCount: count() })
    .from(expenses)
    .where(buildFilterCondition(filter));
  return requireRow(rows, `currencyCode=${filter.currencyCode}`);
}

/** The search is corrected only if it matches nothing as typed, and something once corrected. */
async function applyFilter(
  orm: Orm,
  filter: ExpenseFilter,
  decimals: number,
  language: Language,
): Promise<FilterResult> {
  const names = await selectSearchableNames(orm, language);
  async function runSearch(correctedQuery: string | null): Promise<FilterResult> {
    const resolvedFilter = resolveFilter(
      { ...filter, searchQuery: correctedQuery ?? filter.searchQuery },
      names,
      decimals,
    );
    return { ...(await selectTotal(orm, resolvedFilter)), resolvedFilter, correctedQuery };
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
  const currencyRows = await orm.select().from(currencies).where(eq(currencies.code, currencyCode));
  const currency = requireRow(currencyRows, `currencyCode=${currencyCode}`);
  return {
    currency,
    category: categoryId === null ? null : await selectCategory(orm, categoryId),
    vendor: vendorId === null ? null : await selectVendor(orm, vendorId),
    ...(await applyFilter(orm, filter, currency.decimals, language)),
  };
}
