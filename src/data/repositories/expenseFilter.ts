import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import { type AmountFormat, parseSingleAmount } from '@/src/shared/lib/amountParser';
import type { DateRange, IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { buildSearchText, getSearchWords } from '@/src/shared/lib/searchText';

import type { Orm } from '../database';
import { isInRange } from '../expressions';
import { expenses } from '../schema';
import { selectCategories } from './categories';
import { selectVendors } from './vendors';

/** What the user chose in a journal. Null and an empty `searchQuery` restrict nothing. */
export interface ExpenseFilter {
  currencyCode: string;
  range: DateRange | null;
  categoryId: string | null;
  vendorId: string | null;
  searchQuery: string;
}

/** One normalized word of a search, with what it matches besides a description. */
interface SearchTerm {
  word: string;
  /** Minor units, or null if `word` is not an amount. */
  amount: number | null;
  categoryIds: string[];
  vendorIds: string[];
}

/** A filter whose search words have been matched against names, so that SQL alone selects its rows. */
export interface ResolvedExpenseFilter extends Omit<ExpenseFilter, 'searchQuery'> {
  searchTerms: SearchTerm[];
  /** Minor units, if the whole search is one amount, such as `12,5` or `500 AFN`. It matches without `searchTerms`. */
  searchAmount: number | null;
  /** Days inside `range`. If present, SQLite seeks to these days instead of reading the whole range. */
  dates?: IsoDate[];
}

interface SearchableName {
  id: string;
  name: string;
  searchText: string;
}

export interface SearchableNames {
  categories: SearchableName[];
  vendors: SearchableName[];
}

function createSearchableName(id: string, name: string): SearchableName {
  return { id, name, searchText: buildSearchText(name) };
}

/** SQL cannot match these names: a built-in category's name depends on `language`, and none is stored normalized. */
export async function selectSearchableNames(orm: Orm, language: Language): Promise<SearchableNames> {
  const categories = await selectCategories(orm);
  const vendors = await selectVendors(orm);
  return {
    categories: categories.map((category) => createSearchableName(category.id, getCategoryName(category, language))),
    vendors: vendors.map((vendor) => createSearchableName(vendor.id, vendor.name)),
  };
}

function findMatchingIds(names: SearchableName[], word: string): string[] {
  return names.filter(({ searchText }) => searchText.includes(` ${word}`)).map(({ id }) => id);
}

function countMatchedNames({ categoryIds, vendorIds }: SearchTerm): number {
  return categoryIds.length + vendorIds.length;
}

/** The term that matches the fewest names comes first, because SQLite stops at the first term that a row fails. */
export function buildSearchTerms(searchQuery: string, names: SearchableNames, format: AmountFormat): SearchTerm[] {
  const searchTerms = [...new Set(getSearchWords(searchQuery))].map((word) => ({
    word,
    amount: parseSingleAmount(word, format),
    categoryIds: findMatchingIds(names.categories, word),
    vendorIds: findMatchingIds(names.vendors, word),
  }));
  return searchTerms.sort((left, right) => countMatchedNames(left) - countMatchedNames(right));
}

/** Matches the expenses whose normalized description contains `substring`. */
export function hasSearchSubstring(substring: string): SQL {
  return sql`instr(${expenses.searchText}, ${substring}) > 0`;
}

function hasAmount(amount: number | null): SQL | undefined {
  return amount === null ? undefined : eq(expenses.amount, amount);
}

function buildTermCondition({ word, amount, categoryIds, vendorIds }: SearchTerm): SQL | undefined {
  return or(
    hasAmount(amount),
    categoryIds.length === 0 ? undefined : inArray(expenses.categoryId, categoryIds),
    vendorIds.length === 0 ? undefined : inArray(expenses.vendorId, vendorIds),
    hasSearchSubstring(` ${word}`),
  );
}

function buildSearchCondition({ searchTerms, searchAmount }: ResolvedExpenseFilter): SQL | undefined {
  return or(hasAmount(searchAmount), and(...searchTerms.map(buildTermCondition)));
}

export function buildFilterCondition(filter: ResolvedExpenseFilter): SQL | undefined {
  return and(
    eq(expenses.currencyCode, filter.currencyCode),
    filter.dates ? inArray(expenses.date, [...new Set(filter.dates)]) : isInRange(expenses.date, filter.range),
    filter.categoryId === null ? undefined : eq(expenses.categoryId, filter.categoryId),
    filter.vendorId === null ? undefined : eq(expenses.vendorId, filter.vendorId),
    buildSearchCondition(filter),
  );
}
