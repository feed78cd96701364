// These files stand for those on users' phones. Every later version must keep opening them.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabase } from '@/src/data/database';
import { listAccounts } from '@/src/data/repositories/accounts';

import { createFakeServices } from '../../fakes/services';
import { readBooks, readRecords, restoreBytes } from '../../support/backups';
import { createTestBooks } from '../../support/books';

const FIXTURES_DIRECTORY = join(__dirname, '../../fixtures/formats');

describe.each(readdirSync(FIXTURES_DIRECTORY))('%s', (versionName) => {
  const readFixture = (fileName: string) => readFileSync(join(FIXTURES_DIRECTORY, versionName, fileName));
  const expectedRecords: Record<string, object[]> = JSON.parse(readFixture('records.json').toString());
  const openFixture = async () => openDatabase(await createFakeServices({ databaseBytes: readFixture('books.db') }));

  test('covers every table', () => {
    expect(Object.keys(expectedRecords).filter((table) => expectedRecords[table]!.length === 0)).toEqual([]);
  });

  test('the database opens with every record', async () => {
    expect(await readRecords(await openFixture())).toMatchObject(expectedRecords);
  });

  test('the database opens with its balances', async () => {
    const accounts = await listAccounts(await openFixture());
    expect(accounts.map((account) => account.balance)).toEqual([600_00, -40_00, 999_999_999_999]);
  });

  test('the backup restores every record and photo', async () => {
    const books = await createTestBooks();
    await restoreBytes(books, readFixture('books.sarjam'));
    // The content of each fixture photo is its original path.
    expect(await readBooks(books)).toMatchObject(expectedRecords);
  });
});
