import { getStatement } from '@/src/data/repositories/statement';

import { createTestBooks } from '../../support/books';
import { getQueryPlan } from '../../support/queryPlans';

const FIRST_ROWS = { offset: 0, limit: 100 };
const APRIL = { start: '2026-04-01', end: '2026-04-30' };

test('opens with the balance at the end of the day before the range', async () => {
  const { database, addAccount, addEntry } = await createTestBooks();
  const accountId = await addAccount({ openingBalance: 1_000 });
  await addEntry(accountId, 500, { date: '2026-03-31' });
  await addEntry(accountId, -200, { date: '2026-04-01' });
  expect((await getStatement(database, accountId, APRIL, FIRST_ROWS)).openingBalance).toBe(1_500);
});

test('keeps the entries of one day in the order in which they were saved', async () => {
  const { database, addAccount, addEntry } = await createTestBooks();
  const accountId = await addAccount({ openingBalance: 100 });
  for (const amount of [500, -550, 20]) await addEntry(accountId, amount);
  const { part } = await getStatement(database, accountId, null, FIRST_ROWS);
  expect(part.rows.map((row) => row.balance)).toEqual([600, 50, 70]);
});

test('lists a backdated entry at its date', async () => {
  const { database, addAccount, addEntry } = await createTestBooks();
  const accountId = await addAccount();
  await addEntry(accountId, 2, { date: '2026-04-20' });
  await addEntry(accountId, 1, { date: '2026-04-10' });
  const { part } = await getStatement(database, accountId, APRIL, FIRST_ROWS);
  expect(part.rows.map((row) => row.amount)).toEqual([1, 2]);
});

test('rejects an account that does not exist', async () => {
  const { database } = await createTestBooks();
  await expect(getStatement(database, 'missing', null, FIRST_ROWS)).rejects.toMatchObject({ code: 'record_not_found' });
});

test('neither scans nor sorts the entries', async () => {
  const { services, database, addAccount, addEntry } = await createTestBooks();
  const accountId = await addAccount();
  await addEntry(accountId, 1, { date: APRIL.start });
  const plan = await getQueryPlan(services, () => getStatement(database, accountId, APRIL, FIRST_ROWS));
  expect(plan).not.toMatch(/SCAN entries|TEMP B-TREE/);
});
