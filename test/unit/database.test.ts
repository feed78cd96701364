import { readMigrationFiles } from 'drizzle-orm/migrator';

import { openDatabase } from '@/src/data/database';
import { applyMigrations, NewerDatabaseError } from '@/src/data/migrate';
import migrations from '@/src/data/migrations/statements.json';
import { entries } from '@/src/data/schema';
import { MAX_AMOUNT } from '@/src/shared/lib/money';

import { createTestBooks, failStatements } from '../support/books';

async function createBooksWithEntry() {
  const books = await createTestBooks();
  const accountId = await books.addAccount();
  await books.addEntry(accountId, 1_300_00);
  return { ...books, accountId, connection: await books.services.sqlDriver.open() };
}

describe('transactions', () => {
  test('a rollback does not lose a concurrent write', async () => {
    const { database, accountId, addEntry, getBalance } = await createBooksWithEntry();
    const failingWrite = database.write(async ({ orm }) => {
      await orm.delete(entries);
      throw new Error('injected failure');
    });
    await Promise.allSettled([failingWrite, addEntry(accountId, 200_00)]);
    expect(await getBalance(accountId)).toBe(1_500_00);
  });

  test('a read does not see an uncommitted write', async () => {
    const { database, accountId, getBalance } = await createBooksWithEntry();
    let concurrentRead: Promise<number> | undefined;
    const failingWrite = database.write(async ({ orm }) => {
      await orm.delete(entries);
      concurrentRead = getBalance(accountId);
      await new Promise((resolve) => setImmediate(resolve));
      throw new Error('injected failure');
    });
    await Promise.allSettled([failingWrite]);
    expect(await concurrentRead).toBe(1_300_00);
  });

  test('listeners hear committed writes only', async () => {
    const { services, database, accountId, addEntry } = await createBooksWithEntry();
    const listener = jest.fn();
    database.subscribe(listener);
    await addEntry(accountId, 1);
    failStatements(services, /^commit/);
    await Promise.allSettled([addEntry(accountId, 1)]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('closing waits for a queued write', async () => {
    const { database, connection, accountId, addEntry } = await createBooksWithEntry();
    await Promise.all([addEntry(accountId, 1), database.close()]);
    expect(await connection.execute('select count(*) from entries')).toEqual([[2]]);
  });
});

describe('migrations', () => {
  test('the bundled statements match the generated SQL files', () => {
    const migrationFiles = readMigrationFiles({ migrationsFolder: 'src/data/migrations' });
    expect(migrations).toEqual(migrationFiles.map((file) => file.sql));
  });

  test.each([
    ['throws midway', ['delete from entries', 'select * from missing_table']],
    ['breaks a foreign key', ['delete from accounts']],
  ])('a migration that %s changes neither the version nor the balance', async (_, statements) => {
    const { connection, accountId, getBalance } = await createBooksWithEntry();
    await connection.execute('pragma foreign_keys = off');
    await expect(applyMigrations(connection, [...migrations, statements])).rejects.toThrow();
    expect(await connection.execute('pragma user_version')).toEqual([[migrations.length]]);
    expect(await getBalance(accountId)).toBe(1_300_00);
  });

  test('only pending migrations run', async () => {
    const { connection } = await createBooksWithEntry();
    await applyMigrations(connection, [...migrations, ['create table budgets (id text)']]);
    expect(await connection.execute('pragma user_version')).toEqual([[migrations.length + 1]]);
  });

  test('a database from a later release is refused', async () => {
    const { services, connection } = await createBooksWithEntry();
    await connection.execute(`pragma user_version = ${migrations.length + 1}`);
    await expect(openDatabase(services)).rejects.toThrow(NewerDatabaseError);
  });
});

test.each([
  'update entries set amount = 0',
  'update entries set amount = 1.5',
  `update entries set amount = ${MAX_AMOUNT + 1}`,
  "update entries set kind = 'refund'",
  "update entries set date = '2027-02-30'",
  "update entries set date = '08/01/2027'",
  "update entries set account_id = 'missing'",
  "update accounts set name = ''",
  "update categories set color = 'red'",
  'update currencies set decimals = 4',
  "delete from currencies where code = 'AFN'",
  "insert into settings (id, language) values (2, 'en')",
])('a constraint refuses: %s', async (sql) => {
  const { connection } = await createBooksWithEntry();
  await expect(connection.execute(sql)).rejects.toThrow(/constraint failed/);
});

test('a balance beyond the safe integers is an error, not a rounded figure', async () => {
  const { connection, accountId, getBalance } = await createBooksWithEntry();
  await connection.execute(
    `with recursive numbers(value) as (select 1 union all select value + 1 from numbers limit 9100)
     insert into entries (id, account_id, kind, amount, date, note, created_at, updated_at)
     select value, ?, 'deposit', ${MAX_AMOUNT}, '2027-01-01', '', '', '' from numbers`,
    [accountId],
  );
  await expect(getBalance(accountId)).rejects.toThrow(RangeError);
});
