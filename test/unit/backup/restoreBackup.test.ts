import { openDatabase } from '@/src/data/database';
import { removeOrphanPhotos } from '@/src/data/repositories/photos';
import { inspectBackup } from '@/src/features/backup/lib/inspectBackup';
import { restoreBackup } from '@/src/features/backup/lib/restoreBackup';

import { createFakeServices, type FakeServices } from '../../fakes/services';
import {
  createBackupBytes,
  createCompleteBooks,
  ignoreProgress,
  readBooks,
  restoreBytes,
  SMALL_VOLUME_CAPACITY,
} from '../../support/backups';
import { createFaultInjector, FAULTS } from './faultInjection';

let backupBytes: Uint8Array;
let newBooks: Awaited<ReturnType<typeof readBooks>>;

beforeAll(async () => {
  const source = await createCompleteBooks();
  backupBytes = await createBackupBytes(source, SMALL_VOLUME_CAPACITY);
  newBooks = await readBooks(source);
});

/** Opens the database file and the photo directory as a new process does. */
async function restartApp({ sqlDriver, files }: FakeServices) {
  // SQLite discards the open transaction of a killed process. Without one, ROLLBACK fails.
  await Promise.allSettled([(await sqlDriver.open()).execute('rollback')]);
  const services = { ...(await createFakeServices({ databaseBytes: sqlDriver.exportBytes() })), files };
  const database = await openDatabase(services);
  await removeOrphanPhotos(database, files);
  return { database, services };
}

test.each(FAULTS)('a %s at any file or database step leaves the old books or the new, whole', async (fault) => {
  const outcomes = [];
  for (let stepIndex = 0; ; stepIndex++) {
    const { services, runWithFault } = createFaultInjector(await createFakeServices());
    const books = await createCompleteBooks({ services });
    const oldBooks = await readBooks(books);
    const { hasSucceeded, isFaultReached } = await runWithFault(fault, stepIndex, () =>
      restoreBytes(books, backupBytes),
    );
    if (!isFaultReached) break;

    const actualBooks = await readBooks(await restartApp(services));
    const isReplaced = hasSucceeded || actualBooks.accounts[0]?.id === newBooks.accounts[0]?.id;
    expect(actualBooks).toEqual(isReplaced ? newBooks : oldBooks);
    outcomes.push(isReplaced ? 'new' : 'old');
  }
  expect(outcomes.join(' ')).toMatch(/^old( old)+( new)+$/);
});

test('cancelling at the last progress report keeps the old books', async () => {
  const books = await createCompleteBooks();
  const { database, services } = books;
  const oldBooks = await readBooks(books);
  await services.files.temporary.write('backup.bin', backupBytes);
  const backup = await inspectBackup(services.files, 'backup.bin', ignoreProgress);

  const restoring = restoreBackup(database, services, backup, async (fraction) => {
    if (fraction === 1) throw new Error('cancelled');
  });
  await expect(restoring).rejects.toThrow('cancelled');
  expect(await readBooks(books)).toEqual(oldBooks);
});

test('refuses to start without enough free space', async () => {
  const books = await createCompleteBooks();
  const oldBooks = await readBooks(books);
  books.services.files.getFreeSpace = async () => 1_000;
  await expect(restoreBytes(books, backupBytes)).rejects.toMatchObject({ code: 'not_enough_space' });
  expect(await readBooks(books)).toEqual(oldBooks);
});
