import { updateExpense } from '@/src/data/repositories/expenses';
import { saveFormDrafts, takeFormDrafts } from '@/src/data/repositories/formDrafts';
import { removeOrphanPhotos } from '@/src/data/repositories/photos';
import { updateSettings } from '@/src/data/repositories/settings';
import * as tables from '@/src/data/schema';

import { createTestBooks, failStatements, type TestBooks } from '../support/books';

let books: TestBooks;

beforeEach(async () => {
  books = await createTestBooks();
});

const listPhotoFiles = () => books.services.files.photos.listFileNames();

describe('orphan removal', () => {
  const removeOrphans = () => removeOrphanPhotos(books.database, books.services.files);

  test('keeps exactly the files that receipts and vendors name', async () => {
    const [receipt, vendorPhoto] = [await books.addPhotoFile(), await books.addPhotoFile()];
    await books.addPhotoFile();
    await books.addExpense({ receipts: [receipt] });
    await books.addVendor('Karim', { photoPath: vendorPhoto.path });
    await removeOrphans();
    expect(await listPhotoFiles()).toEqual([receipt.path, vendorPhoto.path]);
  });

  test('keeps the photo of a saved draft', async () => {
    const { path } = await books.addPhotoFile();
    const values = { name: '', whatsapp: '', photoPath: path };
    await saveFormDrafts(books.database, { vendor: { isPickerOpen: true, values } });
    await removeOrphans();
    expect(await listPhotoFiles()).toEqual([path]);
  });

  test('keeps a file that is written while it runs', async () => {
    const removal = removeOrphans();
    const { path } = await books.addPhotoFile();
    await removal;
    expect(await listPhotoFiles()).toEqual([path]);
  });

  test('deletes nothing when the rows cannot be read', async () => {
    await books.addExpense({ receipts: [await books.addPhotoFile()] });
    failStatements(books.services, /receipt_photos/);
    await expect(removeOrphans()).rejects.toThrow();
    expect(await listPhotoFiles()).toHaveLength(1);
  });
});

test.each(['{', 'null', '{"expense":{"values":1}}'])('ignores the unreadable draft %s', async (formDraft) => {
  await updateSettings(books.database, { formDraft });
  expect(await takeFormDrafts(books.database)).toEqual({});
});

describe('a failure injected at each statement', () => {
  async function readRowsAndFiles() {
    const rows = await books.database.read((orm) =>
      Promise.all(Object.values(tables).map((table) => orm.select().from(table))),
    );
    return { rows, files: await listPhotoFiles() };
  }

  /** Fails the first statement of `write`, then the second, and so on until it succeeds. */
  async function collectFailures(write: () => Promise<unknown>) {
    const { sqlDriver } = books.services;
    const failures: { sql: string | undefined; state: unknown }[] = [];
    for (;;) {
      const statements: string[] = [];
      sqlDriver.beforeExecute = (sql) => {
        statements.push(sql);
        if (statements.length === failures.length + 1) throw new Error(`injected failure, sql=${sql}`);
      };
      const [result] = await Promise.allSettled([write()]);
      sqlDriver.beforeExecute = undefined;
      if (result.status === 'fulfilled') return failures;
      failures.push({ sql: statements[failures.length], state: await readRowsAndFiles() });
    }
  }

  test('of a new paid expense with three photos changes nothing', async () => {
    const paymentAccountId = await books.addAccount();
    const receipts = [await books.addPhotoFile(), await books.addPhotoFile(), await books.addPhotoFile()];
    const initialState = await readRowsAndFiles();

    const failures = await collectFailures(() => books.addExpense({ date: '2025-12-31', paymentAccountId, receipts }));
    expect(failures.at(-1)?.sql).toBe('commit');
    for (const { state } of failures) expect(state).toEqual(initialState);
  });

  test('of an edit that replaces a photo changes nothing', async () => {
    const paymentAccountId = await books.addAccount();
    const expenseId = await books.addExpense({ paymentAccountId, receipts: [await books.addPhotoFile()] });
    const input = books.buildExpenseInput({ amount: 5_00, paymentAccountId, receipts: [await books.addPhotoFile()] });
    const initialState = await readRowsAndFiles();

    const failures = await collectFailures(() => updateExpense(books.database, expenseId, input));
    expect(failures.at(-1)?.sql).toBe('commit');
    for (const { state } of failures) expect(state).toEqual(initialState);
  });
});
