import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';

/** Returns the filter that matches every expense of one journal. */
export function createEmptyFilter(currencyCode: string): ExpenseFilter {
  return { currencyCode, range: null, categoryId: null, vendorId: null, searchQuery: '' };
}

export function isFilterEmpty({ range, categoryId, vendorId, searchQuery }: ExpenseFilter): boolean {
  return range === null && categoryId === null && vendorId === null && searchQuery.trim() === '';
}
