import * as fc from 'fast-check';

import { deleteAccount } from '@/src/data/repositories/accounts';
import { findFirstEntryDate, getPlainEntry, updateEntry } from '@/src/data/repositories/entries';
import { getAccountSummary, getLedgerPage, LEDGER_PAGE_SIZE } from '@/src/data/repositories/ledger';
import { addDays } from '@/src/shared/lib/isoDate';

import { createTestBooks, JANUARY, type TestBooks, TODAY } from '../support/books';
import { getQueryPlan } from '../support/queryPlans';

async function listPages({ database }: TestBooks, accountId: string) {
  let page = await getLedgerPage(database, accountId, null);
  const pages = [page];
  while (page.nextCursor) {
    page = await getLedgerPage(database, accountId, page.nextCursor);
    pages.push(page);
  }
  return pages;
}

async function listRows(books: TestBooks, accountId: string) {
  return (await listPages(books, accountId)).flatMap((page) => page.rows);
}

async function createAccountWithDeposits(entryCount: number) {
  const books = await createTestBooks();
  const accountId = await books.addAccount();
  for (let index = 0; index < entryCount; index++) await books.addEntry(accountId, 1_00);
  return { ...books, accountId };
}

describe('entries of one date and one timestamp', () => {
  async function createSameDayEntries() {
    const books = await createTestBooks();
    const accountId = await books.addAccount({ openingBalance: 100_00 });
    const firstEntryId = await books.addEntry(accountId, 500_00);
    await books.addEntry(accountId, -550_00);
    await books.addEntry(accountId, 20_00);
    const listRunningBalances = async () => (await listRows(books, accountId)).map((row) => row.runningBalance);
    return { database: books.database, firstEntryId, listRunningBalances };
  }

  test('run in insertion order', async () => {
    const { listRunningBalances } = await createSameDayEntries();
    expect(await listRunningBalances()).toEqual([70_00, 50_00, 600_00]);
  });

  test('keep their order after a note is edited', async () => {
    const { database, firstEntryId, listRunningBalances } = await createSameDayEntries();
    await updateEntry(database, firstEntryId, { ...(await getPlainEntry(database, firstEntryId)), note: 'Sales' });
    expect(await listRunningBalances()).toEqual([70_00, 50_00, 600_00]);
  });
});

describe('paging', () => {
  test.each([
    [0, [0]],
    [50, [50]],
    [51, [50, 1]],
    [100, [50, 50]],
  ])('splits %i entries into pages of %j', async (entryCount, expectedRowCounts) => {
    const books = await createAccountWithDeposits(entryCount);
    expect((await listPages(books, books.accountId)).map((page) => page.rows.length)).toEqual(expectedRowCounts);
  });

  test('totals the whole day on a page that holds part of it', async () => {
    const { database, accountId } = await createAccountWithDeposits(70);
    expect((await getLedgerPage(database, accountId, null)).rows[0]!.dayTotal).toBe(70_00);
  });

  test('agrees with an in-memory model on order, running balances and day totals', async () => {
    const entryArbitrary = fc.record({
      date: fc.integer({ min: -12, max: 3 }).map((dayOffset) => addDays(TODAY, dayOffset)),
      signedAmount: fc.integer({ min: -1_000_000, max: 1_000_000 }).filter((amount) => amount !== 0),
    });
    const sumEntries = (entries: { signedAmount: number }[]) =>
      entries.reduce((total, entry) => total + entry.signedAmount, 0);

    const property = fc.asyncProperty(
      fc.integer(),
      fc.array(entryArbitrary, { maxLength: 160, size: 'max' }),
      async (openingBalance, inputs) => {
        const books = await createTestBooks();
        const accountId = await books.addAccount({ openingBalance });
        await books.addEntry(await books.addAccount({ name: 'Other account' }), 77_00);
        const entries = [];
        for (const { date, signedAmount } of inputs) {
          entries.push({ id: await books.addEntry(accountId, signedAmount, { date }), date, signedAmount });
        }

        const sortedEntries = entries.sort((left, right) => left.date.localeCompare(right.date));
        const expectedRows = sortedEntries.map(({ id, date }, index) => ({
          id,
          runningBalance: openingBalance + sumEntries(sortedEntries.slice(0, index + 1)),
          dayTotal: sumEntries(sortedEntries.filter((entry) => entry.date === date)),
        }));
        expect(await listRows(books, accountId)).toMatchObject(expectedRows.reverse());
      },
    );
    await fc.assert(property, { seed: 1405, numRuns: 15 });
  });
});

describe('linked rows', () => {
  test('a payment carries the category of its expense', async () => {
    const books = await createAccountWithDeposits(0);
    const categoryId = await books.addCategory('Meals');
    const expenseId = await books.addExpense({ categoryId, paymentAccountId: books.accountId });
    expect(await listRows(books, books.accountId)).toMatchObject([{ expenseId, category: { name: 'Meals' } }]);
  });

  test('each side of a transfer names the other account', async () => {
    const books = await createAccountWithDeposits(0);
    const bankId = await books.addAccount({ name: 'Azizi Bank' });
    await books.addTransfer(books.accountId, bankId, 40_00);
    expect(await listRows(books, books.accountId)).toMatchObject([
      { counterpart: { accountName: 'Azizi Bank', isExchange: false } },
    ]);
    expect(await listRows(books, bankId)).toMatchObject([
      { counterpart: { accountName: 'Shop till', isExchange: false } },
    ]);
  });

  test('a transfer from a deleted account is a plain entry', async () => {
    const books = await createAccountWithDeposits(0);
    const bankId = await books.addAccount({ name: 'Azizi Bank' });
    await books.addTransfer(books.accountId, bankId, 40_00);
    await deleteAccount(books.database, books.accountId);
    expect(await listRows(books, bankId)).toMatchObject([
      { transferId: null, category: null, counterpart: null, note: 'Shop till', runningBalance: 40_00 },
    ]);
  });
});

test('the summary totals the month with both boundary days', async () => {
  const { database, accountId, addEntry } = await createAccountWithDeposits(0);
  await addEntry(accountId, 1_00, { date: '2026-12-31' });
  await addEntry(accountId, 20_00, { date: '2027-01-01' });
  await addEntry(accountId, -300_00, { date: '2027-01-31' });
  await addEntry(accountId, -4_000_00, { date: '2027-02-01' });
  expect(await getAccountSummary(database, accountId, JANUARY)).toMatchObject({
    monthDeposits: 20_00,
    monthWithdrawals: 300_00,
  });
});

test('the summary counts the entries of all time', async () => {
  const { database, accountId, addEntry } = await createAccountWithDeposits(0);
  for (const date of ['2026-12-31', '2027-01-01']) await addEntry(accountId, 1_00, { date });
  for (const date of ['2027-01-31', '2027-02-01']) await addEntry(accountId, -1_00, { date });
  expect((await getAccountSummary(database, accountId, JANUARY)).entryCount).toBe(4);
});

describe('query plans', () => {
  const cursor = { date: TODAY, sequenceNumber: 1, runningBalance: 1_00 };
  type Read = (database: TestBooks['database'], accountId: string) => Promise<unknown>;

  async function explainRead(read: Read) {
    const { services, database, accountId } = await createAccountWithDeposits(LEDGER_PAGE_SIZE + 1);
    return getQueryPlan(services, () => read(database, accountId));
  }

  test.each<[string, Read]>([
    ['the first page', (database, accountId) => getLedgerPage(database, accountId, null)],
    ['a later page', (database, accountId) => getLedgerPage(database, accountId, cursor)],
    ['the summary', (database, accountId) => getAccountSummary(database, accountId, JANUARY)],
    ['the first entry date', findFirstEntryDate],
  ])('%s uses entries_by_account, with no table scan and no sort', async (_name, read) => {
    const plan = await explainRead(read);
    expect(plan).toContain('INDEX entries_by_account');
    expect(plan).not.toMatch(/SCAN (entries|own_entries|expenses)|TEMP B-TREE|AUTOMATIC/);
  });

  test('every search of a later page is bounded by date', async () => {
    const plan = await explainRead((database, accountId) => getLedgerPage(database, accountId, cursor));
    const searches = plan.split('\n').filter((step) => step.includes('entries_by_account'));
    expect(searches).toEqual([expect.stringMatching(/date.*</), expect.stringMatching(/date>.*date</)]);
  });
});
