// The rules that span records. Each is one that the repositories keep, so no backup that the app wrote breaks it.
import { MAX_RECEIPT_COUNT } from '@/src/data/fields';
import type { Account, Currency, Entry, Expense, ReceiptPhoto, Vendor } from '@/src/data/records';
import type { RecordCounts } from '@/src/data/repositories/backups';
import type { BooksRecords } from '@/src/data/repositories/snapshot';

import { assertIntact } from './backupError';

interface ExpenseSummary extends Pick<Expense, 'currencyCode' | 'amount' | 'date'> {
  isPaid: boolean;
  receiptCount: number;
}

function addUniqueKey(keys: Set<string>, key: string): void {
  assertIntact(!keys.has(key), `key=${key} must be unique`);
  keys.add(key);
}

function addUniqueRecord<Value>(map: Map<string, Value>, key: string, value: Value): void {
  assertIntact(!map.has(key), `key=${key} must be unique`);
  map.set(key, value);
}

function resolveReference<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  assertIntact(value !== undefined, `reference=${key} must name a preceding record`);
  return value;
}

/** Checks the batches of a backup in file order. It keeps of each record only what later records are compared with. */
export class BooksValidator {
  private readonly currencies = new Map<string, Currency>();
  private readonly accounts = new Map<string, Account>();
  private readonly categories = new Map<string, { archived: boolean }>();
  private readonly vendors = new Map<string, Vendor>();
  private readonly expenses = new Map<string, ExpenseSummary>();
  private readonly entryIds = new Set<string>();
  private readonly receiptIds = new Set<string>();
  private readonly photoPaths = new Set<string>();
  private readonly transferEntries = new Map<string, Entry[]>();
  private readonly lastSequenceNumbers = { expenses: 0, entries: 0 };

  addRecords({ currencies, accounts, categories, vendors, expenses, entries, receiptPhotos }: BooksRecords): void {
    for (const currency of currencies) addUniqueRecord(this.currencies, currency.code, currency);
    for (const account of accounts) this.addAccount(account);
    for (const category of categories) addUniqueRecord(this.categories, category.id, category);
    for (const vendor of vendors) this.addVendor(vendor);
    for (const expense of expenses) this.addExpense(expense);
    for (const entry of entries) this.addEntry(entry);
    for (const receipt of receiptPhotos) this.addReceipt(receipt);
  }

  /** Checks the rules that need every record. `archivedPaths` are the names of the photo files in the archive. */
  completeValidation(archivedPaths: string[]): RecordCounts {
    const { currencies, accounts, categories, expenses, entryIds, photoPaths } = this;
    assertIntact(currencies.size > 0, 'expected at least one currency');
    const hasActiveCategory = [...categories.values()].some((category) => !category.archived);
    assertIntact(hasActiveCategory, 'expected at least one active category');

    for (const { code, lastPaymentAccountId } of currencies.values()) {
      assertIntact(
        lastPaymentAccountId === null || accounts.get(lastPaymentAccountId)?.currencyCode === code,
        `lastPaymentAccountId=${lastPaymentAccountId} must name an account with currencyCode=${code}`,
      );
    }
    for (const [transferId, entries] of this.transferEntries) this.checkTransfer(transferId, entries);

    const foundCount = new Set(archivedPaths.filter((path) => photoPaths.has(path))).size;
    assertIntact(
      foundCount === photoPaths.size && foundCount === archivedPaths.length,
      `expected ${photoPaths.size} referenced photos, found ${foundCount} among ${archivedPaths.length} files`,
    );
    return { accounts: accounts.size, entries: entryIds.size, expenses: expenses.size, photos: photoPaths.size };
  }

  private addAccount(account: Account): void {
    resolveReference(this.currencies, account.currencyCode);
    addUniqueRecord(this.accounts, account.id, account);
  }

  private addVendor(vendor: Vendor): void {
    addUniqueRecord(this.vendors, vendor.id, vendor);
    if (vendor.photoPath !== null) addUniqueKey(this.photoPaths, vendor.photoPath);
  }

  private addExpense({ sequenceNumber, id, currencyCode, amount, date, categoryId, vendorId }: Expense): void {
    this.checkSequenceNumber('expenses', sequenceNumber);
    resolveReference(this.currencies, currencyCode);
    resolveReference(this.categories, categoryId);
    if (vendorId !== null) resolveReference(this.vendors, vendorId);
    addUniqueRecord(this.expenses, id, { currencyCode, amount, date, isPaid: false, receiptCount: 0 });
  }

  private addEntry(entry: Entry): void {
    const { id, kind, amount, date, expenseId, transferId } = entry;
    this.checkSequenceNumber('entries', entry.sequenceNumber);
    addUniqueKey(this.entryIds, id);
    const { currencyCode, openingDate } = resolveReference(this.accounts, entry.accountId);
    assertIntact(date >= openingDate, `date of entryId=${id} must not precede openingDate=${openingDate}`);

    if (transferId !== null) {
      this.transferEntries.set(transferId, [...(this.transferEntries.get(transferId) ?? []), entry]);
    }
    if (expenseId !== null) {
      const expense = resolveReference(this.expenses, expenseId);
      const isOnlyPayment = kind === 'withdrawal' && transferId === null && !expense.isPaid;
      const isEqual = amount === expense.amount && date === expense.date && currencyCode === expense.currencyCode;
      assertIntact(isOnlyPayment && isEqual, `entryId=${id} must be the one withdrawal of expenseId=${expenseId}`);
      expense.isPaid = true;
    }
  }

  private addReceipt({ id, expenseId, path }: ReceiptPhoto): void {
    addUniqueKey(this.receiptIds, id);
    addUniqueKey(this.photoPaths, path);
    const expense = resolveReference(this.expenses, expenseId);
    expense.receiptCount++;
    assertIntact(
      expense.receiptCount <= MAX_RECEIPT_COUNT,
      `expenseId=${expenseId} must have at most ${MAX_RECEIPT_COUNT} receipts`,
    );
  }

  private checkSequenceNumber(table: 'expenses' | 'entries', sequenceNumber: number): void {
    const isAscending = sequenceNumber > this.lastSequenceNumbers[table];
    assertIntact(isAscending, `sequenceNumber=${sequenceNumber} of ${table} must exceed the preceding one`);
    this.lastSequenceNumbers[table] = sequenceNumber;
  }

  private checkTransfer(transferId: string, [first, second, ...otherEntries]: Entry[]): void {
    assertIntact(first && second && otherEntries.length === 0, `transferId=${transferId} must have two entries`);
    const getCurrencyCode = (entry: Entry): string => resolveReference(this.accounts, entry.accountId).currencyCode;
    const isPair = first.kind !== second.kind && first.accountId !== second.accountId && first.date === second.date;
    const isBalanced = first.amount === second.amount || getCurrencyCode(first) !== getCurrencyCode(second);
    assertIntact(isPair && isBalanced, `entries of transferId=${transferId} must be a matching withdrawal and deposit`);
  }
}
