// Photo files are not synced to storage, so a power cut can leave a row whose file is empty or truncated.
import { createBackup } from '@/src/features/backup/lib/createBackup';

import { createBackupBytes, ignoreProgress, readBooks, restoreBytes } from '../../support/backups';
import { createTestBooks } from '../../support/books';
import { editBackup } from '../../support/editedBackups';

const TRUNCATED_JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

async function createBooksWithReceipt(bytes: Uint8Array) {
  const books = await createTestBooks();
  const receipt = await books.addPhotoFile();
  await books.addExpense({ description: 'Flour', receipts: [receipt] });
  await books.services.files.photos.write(receipt.path, bytes);
  return { ...books, receipt };
}

async function readRestoredBooks(backupBytes: Uint8Array) {
  const destination = await createTestBooks();
  await restoreBytes(destination, backupBytes);
  return readBooks(destination);
}

test('a backup counts an empty photo as missing', async () => {
  const { database, services } = await createBooksWithReceipt(new Uint8Array());
  expect(await createBackup(database, services, ignoreProgress)).toMatchObject({ missingPhotoCount: 1 });
});

test('restores the expense of an empty photo without the photo', async () => {
  const source = await createBooksWithReceipt(new Uint8Array());
  expect(await readRestoredBooks(await createBackupBytes(source))).toMatchObject({
    expenses: [{ description: 'Flour' }],
    receiptPhotos: [],
  });
});

test('restores a truncated photo as it is', async () => {
  const source = await createBooksWithReceipt(TRUNCATED_JPEG);
  expect(await readRestoredBooks(await createBackupBytes(source))).toEqual(await readBooks(source));
});

test('restores a backup that holds an empty photo entry', async () => {
  const source = await createBooksWithReceipt(TRUNCATED_JPEG);
  const bytes = await editBackup(await createBackupBytes(source), ({ zip }) =>
    zip.file(`photos/${source.receipt.path}`, ''),
  );
  expect(await readRestoredBooks(bytes)).toMatchObject({ expenses: [{ description: 'Flour' }], photoFileCount: 1 });
});
