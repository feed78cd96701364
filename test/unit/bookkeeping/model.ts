import type { AccountInput } from '@/src/data/repositories/accounts';
import type { EntryInput } from '@/src/data/repositories/entries';
import type { ExpenseInput } from '@/src/data/repositories/expenses';
import type { TransferInput } from '@/src/data/repositories/transfers';
import type { VendorInput } from '@/src/data/repositories/vendors';

export type BooksModel = ReturnType<typeof createModel>;

/** The books as plain maps from an id to what the user entered. It shares no logic with the repositories. */
export function createModel() {
  return {
    accounts: new Map<string, AccountInput>(),
    entries: new Map<string, EntryInput>(),
    transfers: new Map<string, TransferInput>(),
    expenses: new Map<string, ExpenseInput>(),
    vendors: new Map<string, VendorInput>(),
  };
}

export function getExpectedBalance(model: BooksModel, accountId: string) {
  let balance = model.accounts.get(accountId)!.openingBalance;
  for (const entry of model.entries.values()) {
    if (entry.accountId === accountId) balance += entry.kind === 'deposit' ? entry.amount : -entry.amount;
  }
  for (const transfer of model.transfers.values()) {
    if (transfer.sourceAccountId === accountId) balance -= transfer.sourceAmount;
    if (transfer.destinationAccountId === accountId) balance += transfer.destinationAmount;
  }
  for (const expense of model.expenses.values()) {
    if (expense.paymentAccountId === accountId) balance -= expense.amount;
  }
  return balance;
}

/** Returns the total of each category that has expenses in `currencyCode` from `start` to `end`. */
export function getExpectedSpending(
  model: BooksModel,
  currencyCode: string,
  { start, end }: { start: string; end: string },
) {
  const totals: Record<string, number> = {};
  for (const expense of model.expenses.values()) {
    if (expense.currencyCode === currencyCode && expense.date >= start && expense.date <= end) {
      totals[expense.categoryId] = (totals[expense.categoryId] ?? 0) + expense.amount;
    }
  }
  return totals;
}

export function getExpectedPhotoPaths(model: BooksModel) {
  const receiptPaths = [...model.expenses.values()].flatMap(({ receipts }) => receipts.map(({ path }) => path));
  const vendorPaths = [...model.vendors.values()].flatMap(({ photoPath }) => photoPath ?? []);
  return [...receiptPaths, ...vendorPaths].sort();
}
