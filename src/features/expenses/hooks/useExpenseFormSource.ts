import type { UseQueryResult } from '@tanstack/react-query';

import type { Category, Vendor } from '@/src/data/records';
import { type AccountWithBalance, listAccounts } from '@/src/data/repositories/accounts';
import { listCategories } from '@/src/data/repositories/categories';
import { listCategoryIdsByUsage } from '@/src/data/repositories/categoryUsage';
import { type ExpenseDetails, getExpense } from '@/src/data/repositories/expenses';
import { listVendors } from '@/src/data/repositories/vendors';
import { useLiveQuery, useSnapshotQuery } from '@/src/providers/queries';

import { sortCategoriesByUsage } from '../lib/categoryChoices';

export interface ExpenseFormSource {
  /** Null for a new expense. */
  expense: ExpenseDetails | null;
  /** Read once, so that the chips stay in place from one expense to the next. */
  categoryIdsByUsage: string[];
}

/** The active records, and the archived ones that the edited expense already has. */
export interface ExpenseChoices {
  accounts: AccountWithBalance[];
  /** The most used first. */
  categories: Category[];
  vendors: Vendor[];
}

export function useExpenseFormSource(expenseId: string | undefined): UseQueryResult<ExpenseFormSource> {
  return useSnapshotQuery(async (database) => ({
    expense: expenseId === undefined ? null : await getExpense(database, expenseId),
    categoryIdsByUsage: await listCategoryIdsByUsage(database),
  }));
}

/** Live, because a category or vendor is created, and balances change, while the form stays open. */
export function useExpenseChoices({ expense, categoryIdsByUsage }: ExpenseFormSource): UseQueryResult<ExpenseChoices> {
  const referencedIds = [expense?.paymentAccountId, expense?.categoryId, expense?.vendorId];
  const isSelectable = ({ id, archived }: { id: string; archived: boolean }): boolean =>
    !archived || referencedIds.includes(id);

  return useLiveQuery(['expenseChoices', referencedIds, categoryIdsByUsage], async (database) => ({
    accounts: (await listAccounts(database)).filter(isSelectable),
    categories: sortCategoriesByUsage((await listCategories(database)).filter(isSelectable), categoryIdsByUsage),
    vendors: (await listVendors(database)).filter(isSelectable),
  }));
}
