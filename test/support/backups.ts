import type { Database } from '@/src/data/database';
import { getInsertionOrder } from '@/src/data/expressions';
import { setAccountArchived } from '@/src/data/repositories/accounts';
import { setCategoryArchived } from '@/src/data/repositories/categories';
import { createCurrency } from '@/src/data/repositories/currencies';
import { updateReportHeader } from '@/src/data/repositories/settings';
import { setVendorArchived } from '@/src/data/repositories/vendors';
import {
  accounts,
  categories,
  currencies,
  entries,
  expenses,
  receiptPhotos,
  settings,
  vendors,
} from '@/src/data/schema';
import { createBackup } from '@/src/features/backup/lib/createBackup';
import { inspectBackup } from '@/src/features/backup/lib/inspectBackup';
import { restoreBackup } from '@/src/features/backup/lib/restoreBackup';
import { MAX_AMOUNT } from '@/src/shared/lib/money';

import { createTestBooks, type TestBooks } from './books';

type OpenBooks = Pick<TestBooks, 'database' | 'services'>;

/** Holds two of the photos that `addPhotoFile` writes. */
export const SMALL_VOLUME_CAPACITY = 100;

export async function ignoreProgress() {}

/** Returns small books with a row in every table, every kind of link, one vendor photo and three receipts. */
export async function createCompleteBooks(options?: Parameters<typeof createTestBooks>[0]) {
  const books = await createTestBooks(options);
  const { database, addAccount, addCategory, addEntry, addExpense, addPhotoFile, addTransfer, addVendor } = books;
  await updateReportHeader(database, { reportHeaderName: 'خوراکه‌فروشی شمشاد' });
  await createCurrency(database, { code: 'KWD', name: 'Dinar', symbol: 'KD', decimals: 3, presetKey: null });

  const tillId = await addAccount({ openingBalance: 1_000_00 });
  const exchangerId = await addAccount({ name: 'صرافی', type: 'sarafi', currencyCode: 'USD', openingBalance: -50_00 });
  const bankId = await addAccount({ name: 'Old bank', type: 'bank', currencyCode: 'KWD' });
  await addEntry(tillId, 500_00, { note: 'Sales "A\\12" 🍞' });
  await addEntry(bankId, MAX_AMOUNT, { date: '2026-03-21' });
  await addTransfer(tillId, exchangerId, 700_00, { destinationAmount: 10_00 });

  const categoryId = await addCategory('Stock');
  const vendorId = await addVendor('Karim', { whatsapp: '+93701234567', photoPath: (await addPhotoFile()).path });
  const receipts = [await addPhotoFile(), await addPhotoFile(), await addPhotoFile()];
  await addExpense({ amount: 200_00, description: 'برنج', categoryId, vendorId, paymentAccountId: tillId, receipts });
  await addExpense({ amount: 12_50, currencyCode: 'USD' });

  await setAccountArchived(database, bankId, true);
  await setCategoryArchived(database, categoryId, true);
  await setVendorArchived(database, await addVendor('Former baker'), true);
  return books;
}

/** Reads every table in insertion order, without the code under test. */
export function readRecords(database: Database) {
  return database.read(async (orm) => ({
    settings: await orm.select({ reportHeaderName: settings.reportHeaderName }).from(settings),
    currencies: await orm.select().from(currencies).orderBy(getInsertionOrder(currencies)),
    accounts: await orm.select().from(accounts).orderBy(getInsertionOrder(accounts)),
    categories: await orm.select().from(categories).orderBy(getInsertionOrder(categories)),
    vendors: await orm.select().from(vendors).orderBy(getInsertionOrder(vendors)),
    expenses: await orm.select().from(expenses).orderBy(getInsertionOrder(expenses)),
    entries: await orm.select().from(entries).orderBy(getInsertionOrder(entries)),
    receiptPhotos: await orm.select().from(receiptPhotos).orderBy(getInsertionOrder(receiptPhotos)),
  }));
}

/** Reads the records and the photo files. A restore renames photos, so each path is replaced by its file's bytes. */
export async function readBooks({ database, services }: OpenBooks) {
  const records = await readRecords(database);
  const { contents } = services.files.photos;
  const readContent = (path: string | null) => {
    const bytes = path === null ? undefined : contents.get(path);
    return bytes ? Buffer.from(bytes).toString('latin1') : path && 'missing file';
  };
  return {
    ...records,
    vendors: records.vendors.map((vendor) => ({ ...vendor, photoPath: readContent(vendor.photoPath) })),
    receiptPhotos: records.receiptPhotos.map((receipt) => ({ ...receipt, path: readContent(receipt.path) })),
    photoFileCount: contents.size,
  };
}

export async function createBackupBytes({ database, services }: OpenBooks, volumeCapacity?: number) {
  const { fileName } = await createBackup(database, services, ignoreProgress, volumeCapacity);
  return services.files.temporary.read(fileName);
}

export async function restoreBytes({ database, services }: OpenBooks, bytes: Uint8Array) {
  const fileName = 'backup.bin';
  await services.files.temporary.write(fileName, bytes);
  const backup = await inspectBackup(services.files, fileName, ignoreProgress);
  await restoreBackup(database, services, backup, ignoreProgress);
}
