import { openDatabase } from '@/src/data/database';
import { type AccountInput, createAccount, getAccount } from '@/src/data/repositories/accounts';
import { type CategoryInput, createCategory, listCategories } from '@/src/data/repositories/categories';
import { createEntry, type EntryInput } from '@/src/data/repositories/entries';
import { createExpense, type ExpenseInput } from '@/src/data/repositories/expenses';
import { initializeBooks } from '@/src/data/repositories/settings';
import { createTransfer, type TransferInput } from '@/src/data/repositories/transfers';
import { createVendor, type VendorInput } from '@/src/data/repositories/vendors';
import type { Language } from '@/src/shared/lib/language';

import { createFakeServices, type FakeServices } from '../fakes/services';

/** The fake clock's date. */
export const TODAY = '2027-01-08';
export const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

export type TestBooks = Awaited<ReturnType<typeof createTestBooks>>;

/** Returns books as First run leaves them, with shorthands that write through the repositories. */
export async function createTestBooks(options: { language?: Language; services?: FakeServices } = {}) {
  const services = options.services ?? (await createFakeServices());
  const database = await openDatabase(services);
  await initializeBooks(database, options.language ?? 'en');
  const generalCategoryId = (await listCategories(database))[0]!.id;

  const buildExpenseInput = (overrides: Partial<ExpenseInput> = {}): ExpenseInput => ({
    currencyCode: 'AFN',
    amount: 100_00,
    date: TODAY,
    categoryId: generalCategoryId,
    vendorId: null,
    description: '',
    paymentAccountId: null,
    receipts: [],
    ...overrides,
  });

  return {
    services,
    database,
    generalCategoryId,
    buildExpenseInput,
    addAccount: (overrides: Partial<AccountInput> = {}) =>
      createAccount(database, {
        name: 'Shop till',
        type: 'cash',
        currencyCode: 'AFN',
        openingBalance: 0,
        openingDate: '2026-01-01',
        ...overrides,
      }),
    /** A negative `signedAmount` is a withdrawal. */
    addEntry: (accountId: string, signedAmount: number, overrides: Partial<EntryInput> = {}) =>
      createEntry(database, {
        accountId,
        kind: signedAmount < 0 ? 'withdrawal' : 'deposit',
        amount: Math.abs(signedAmount),
        date: TODAY,
        note: '',
        ...overrides,
      }),
    addTransfer: (
      sourceAccountId: string,
      destinationAccountId: string,
      amount: number,
      overrides: Partial<TransferInput> = {},
    ) =>
      createTransfer(database, {
        sourceAccountId,
        destinationAccountId,
        sourceAmount: amount,
        destinationAmount: amount,
        date: TODAY,
        note: '',
        ...overrides,
      }),
    addExpense: (overrides: Partial<ExpenseInput> = {}) => createExpense(database, buildExpenseInput(overrides)),
    addCategory: (name: string, overrides: Partial<CategoryInput> = {}) =>
      createCategory(database, { name, color: '#3B7DDD', icon: 'cart-outline', presetKey: null, ...overrides }),
    addVendor: (name: string, overrides: Partial<VendorInput> = {}) =>
      createVendor(database, { name, whatsapp: '', photoPath: null, ...overrides }),
    /** Writes a photo file with distinct content, which no row names yet. */
    async addPhotoFile() {
      const path = `${services.cryptography.createUuid()}.jpg`;
      await services.files.photos.write(path, new TextEncoder().encode(path));
      return { path, width: 1600, height: 1200 };
    },
    getBalance: async (accountId: string) => (await getAccount(database, accountId)).balance,
  };
}

/** Makes every statement that matches `pattern` fail, until the returned function is called. */
export function failStatements({ sqlDriver }: FakeServices, pattern: RegExp) {
  sqlDriver.beforeExecute = (sql) => {
    if (pattern.test(sql)) throw new Error(`injected failure, sql=${sql}`);
  };
  return () => void (sqlDriver.beforeExecute = undefined);
}
