import * as fc from 'fast-check';

import { generateBooks } from '@/dev/samples/generatedBooks';
import { listAccounts } from '@/src/data/repositories/accounts';
import { getJournalExport } from '@/src/data/repositories/journal';
import { getLedgerPage } from '@/src/data/repositories/ledger';
import { getSettings, updateSettings } from '@/src/data/repositories/settings';
import { replaceBooks } from '@/src/data/repositories/snapshot';
import { getRowWindow } from '@/src/features/reports/lib/parts';

import { createFakeServices } from '../../fakes/services';
import {
  createBackupBytes,
  createCompleteBooks,
  readBooks,
  readRecords,
  restoreBytes,
  SMALL_VOLUME_CAPACITY,
} from '../../support/backups';
import { createTestBooks, type TestBooks, TODAY } from '../../support/books';
import { runSteps, stepSequences } from '../bookkeeping/operations';

const PROPERTY_OPTIONS = { seed: 1405, numRuns: 20 };

async function restoreOnNewPhone(source: TestBooks, volumeCapacity?: number) {
  const destination = await createTestBooks({ services: await createFakeServices({ containerUri: 'file:///other' }) });
  await restoreBytes(destination, await createBackupBytes(source, volumeCapacity));
  return destination;
}

/** Reads what the screens derive from the records: balances, running balances and search results. */
async function readViews({ database }: TestBooks, searchQueries: string[]) {
  const accounts = await listAccounts(database);
  const filter = { currencyCode: 'AFN', range: null, categoryId: null, vendorId: null };
  const searchJournal = async (searchQuery: string) =>
    (await getJournalExport(database, { ...filter, searchQuery }, 'en', getRowWindow(1))).rows;
  return {
    accounts,
    ledgers: await Promise.all(accounts.map((account) => getLedgerPage(database, account.id, null))),
    searchResults: await Promise.all(searchQueries.map(searchJournal)),
  };
}

describe.each([
  ['one volume', undefined],
  ['several volumes', SMALL_VOLUME_CAPACITY],
])('with %s', (_, volumeCapacity) => {
  test('restores identical records, order, balances, search results and photo bytes', () => {
    const descriptions = fc.string({ unit: 'binary', maxLength: 60 });
    const photos = fc.uint8Array({ maxLength: 40_000, size: 'max' });
    const property = fc.asyncProperty(stepSequences, descriptions, photos, async (steps, description, photoBytes) => {
      const source = await runSteps(steps);
      const receipt = await source.addPhotoFile();
      await source.services.files.photos.write(receipt.path, photoBytes);
      await source.addExpense({ description, receipts: [receipt] });

      const destination = await restoreOnNewPhone(source, volumeCapacity);
      const searchQueries = ['ren', 'نان', 'vendor', description];
      expect(await readBooks(destination)).toEqual(await readBooks(source));
      expect(await readViews(destination, searchQueries)).toEqual(await readViews(source, searchQueries));
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('restores everything else when photo files have gone missing', () => {
    const property = fc.asyncProperty(fc.subarray([0, 1, 2, 3], { minLength: 1 }), async (missingIndexes) => {
      const source = await createCompleteBooks();
      const paths = await source.services.files.photos.listFileNames();
      for (const index of missingIndexes) await source.services.files.photos.delete(paths[index]!);

      const { vendors, receiptPhotos, ...otherRecords } = await readBooks(source);
      expect(await readBooks(await restoreOnNewPhone(source, volumeCapacity))).toEqual({
        ...otherRecords,
        vendors: vendors.map((vendor) =>
          vendor.photoPath === 'missing file' ? { ...vendor, photoPath: null } : vendor,
        ),
        receiptPhotos: receiptPhotos.filter((receipt) => receipt.path !== 'missing file'),
      });
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('restores tables that span several batches', async () => {
  const source = await createTestBooks();
  const records = generateBooks({ rowCount: 2_001, photoCount: 0, seed: 1, lastDate: TODAY });
  await replaceBooks(source.database, (insertRecords) => insertRecords(records));
  expect(await readRecords((await restoreOnNewPhone(source)).database)).toMatchObject(records);
});

test('keeps the order of entries that share a date and a timestamp', async () => {
  const source = await createTestBooks();
  const accountId = await source.addAccount({ openingBalance: 100_00 });
  for (const amount of [500_00, -550_00, 20_00]) await source.addEntry(accountId, amount);
  const { rows } = await getLedgerPage((await restoreOnNewPhone(source)).database, accountId, null);
  expect(rows.map((row) => row.runningBalance).reverse()).toEqual([600_00, 50_00, 70_00]);
});

test('restores a vendor photo and three receipts under another document directory', async () => {
  const source = await createCompleteBooks();
  expect(await readBooks(await restoreOnNewPhone(source))).toEqual({ ...(await readBooks(source)), photoFileCount: 4 });
});

test('restores a photo that spans several write buffers', async () => {
  const source = await createTestBooks();
  const receipt = await source.addPhotoFile();
  const photoBytes = Buffer.alloc(2_500_000, 'receipt');
  await source.services.files.photos.write(receipt.path, photoBytes);
  await source.addExpense({ receipts: [receipt] });
  const [restoredBytes] = (await restoreOnNewPhone(source)).services.files.photos.contents.values();
  expect(photoBytes.equals(restoredBytes!)).toBe(true);
});

test('keeps every photo when a backup is restored over the books that it came from', async () => {
  const books = await createCompleteBooks();
  const expectedBooks = await readBooks(books);
  await restoreBytes(books, await createBackupBytes(books));
  expect(await readBooks(books)).toEqual(expectedBooks);
});

test("keeps the phone's lock, language and theme", async () => {
  const destination = await createTestBooks();
  const deviceSettings = { language: 'fa', theme: 'dark', lockEnabled: true, biometricEnabled: true } as const;
  await updateSettings(destination.database, deviceSettings);
  await restoreBytes(destination, await createBackupBytes(await createCompleteBooks()));
  expect(await getSettings(destination.database)).toMatchObject(deviceSettings);
});

test('clears the saved form draft', async () => {
  const books = await createTestBooks();
  await updateSettings(books.database, { formDraft: '{}' });
  await restoreBytes(books, await createBackupBytes(books));
  expect(await getSettings(books.database)).toMatchObject({ formDraft: null });
});

test('counts the restored file as the last backup', async () => {
  const source = await createCompleteBooks();
  const lastBackupAt = '2026-12-01T08:00:00.000Z';
  source.services.clock.setTime(lastBackupAt);
  const destination = await createCompleteBooks();
  await restoreBytes(destination, await createBackupBytes(source));
  expect(await getSettings(destination.database)).toMatchObject({ lastBackupAt, backupOutdatedAt: null });
});
