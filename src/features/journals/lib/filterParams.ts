import { TEXT_LIMITS } from '@/src/data/fields';
import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { parseRangeParams } from '@/src/shared/lib/rangeParams';

export type FilterParams = {
  currencyCode: string;
  start?: string;
  end?: string;
  categoryId?: string;
  vendorId?: string;
  search?: string;
};

/** A parameter that a deep link repeats arrives as an array, and counts as absent. */
function readParam(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

/** Returns the filter in a route's parameters. An absent or malformed range is all time. */
export function parseFilterParams(params: Partial<FilterParams>): ExpenseFilter {
  return {
    currencyCode: readParam(params.currencyCode) ?? '',
    range: parseRangeParams(params),
    categoryId: readParam(params.categoryId),
    vendorId: readParam(params.vendorId),
    searchQuery: readParam(params.search)?.slice(0, TEXT_LIMITS.note) ?? '',
  };
}

/** Returns `filter` as route parameters, without those that restrict nothing. */
export function buildFilterParams({
  currencyCode,
  range,
  categoryId,
  vendorId,
  searchQuery,
}: ExpenseFilter): FilterParams {
  const params: FilterParams = { currencyCode, ...range };
  if (categoryId !== null) params.categoryId = categoryId;
  if (vendorId !== null) params.vendorId = vendorId;
  if (searchQuery.trim() !== '') params.search = searchQuery.trim();
  return params;
}
