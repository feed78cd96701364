import { getAccount, setAccountArchived, updateAccount } from '@/src/data/repositories/accounts';
import { getPlainEntry, updateEntry } from '@/src/data/repositories/entries';
import { getReport } from '@/src/data/repositories/report';

import { createTestBooks, JANUARY } from '../../support/books';
import { getQueryPlan } from '../../support/queryPlans';

async function createBooksWithAccount() {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ openingBalance: 1_000 });
  return { ...books, accountId, getJanuaryReport: () => getReport(books.database, 'AFN', JANUARY) };
}

test('separates expenses paid from an account from other withdrawals', async () => {
  const { accountId, addEntry, addExpense, getJanuaryReport } = await createBooksWithAccount();
  await addExpense({ amount: 300, paymentAccountId: accountId });
  await addEntry(accountId, -50);
  expect((await getJanuaryReport()).cashFlow).toMatchObject({ paidExpenses: 300, otherWithdrawals: 50 });
});

test('states an expense paid from no account outside the column', async () => {
  const { addExpense, getJanuaryReport } = await createBooksWithAccount();
  await addExpense({ amount: 300 });
  const { cashFlow } = await getJanuaryReport();
  expect(cashFlow).toMatchObject({ unlinkedExpenses: 300, paidExpenses: 0, closingBalance: 1_000 });
});

test('counts a transfer within the currency as neither a deposit nor a withdrawal', async () => {
  const { accountId, addAccount, addTransfer, getJanuaryReport } = await createBooksWithAccount();
  await addTransfer(accountId, await addAccount({ name: 'Bank' }), 400);
  expect((await getJanuaryReport()).cashFlow).toMatchObject({ deposits: 0, otherWithdrawals: 0, netTransfers: 0 });
});

test('shows a transfer to another currency as net transfers', async () => {
  const { accountId, addAccount, addTransfer, getJanuaryReport } = await createBooksWithAccount();
  await addTransfer(accountId, await addAccount({ currencyCode: 'USD' }), 700, { destinationAmount: 10 });
  expect((await getJanuaryReport()).cashFlow).toMatchObject({ netTransfers: -700, closingBalance: 300 });
});

test('counts an archived account, and states its part of the closing balance', async () => {
  const { database, addAccount, getJanuaryReport } = await createBooksWithAccount();
  await setAccountArchived(database, await addAccount({ name: 'Old stall', openingBalance: 250 }), true);
  expect((await getJanuaryReport()).cashFlow).toMatchObject({ closingBalance: 1_250, archivedBalance: 250 });
});

test('leaves out an account that was opened after the period', async () => {
  const { addAccount, getJanuaryReport } = await createBooksWithAccount();
  await addAccount({ name: 'Bank', openingBalance: 250, openingDate: '2027-02-01' });
  expect((await getJanuaryReport()).accounts.map(({ account }) => account.name)).toEqual(['Shop till']);
});

test('leaves an account out again once a mistaken entry date and then its opening date are corrected', async () => {
  const { database, addAccount, addEntry, getJanuaryReport } = await createBooksWithAccount();
  const bankId = await addAccount({ name: 'Bank', openingBalance: 250, openingDate: '2027-02-01' });
  const entryId = await addEntry(bankId, 40, { date: '2027-01-03' });
  await updateEntry(database, entryId, { ...(await getPlainEntry(database, entryId)), date: '2027-02-03' });
  await updateAccount(database, bankId, { ...(await getAccount(database, bankId)), openingDate: '2027-02-01' });
  expect((await getJanuaryReport()).cashFlow.closingBalance).toBe(1_000);
});

test('states the part of the opening balance that a new account brought', async () => {
  const { addAccount, getJanuaryReport } = await createBooksWithAccount();
  await addAccount({ name: 'Bank', openingBalance: 250, openingDate: JANUARY.end });
  expect((await getJanuaryReport()).cashFlow).toMatchObject({ openingBalance: 1_250, newAccountBalance: 250 });
});

test('totals the spending of each vendor in the currency and period, largest first', async () => {
  const { addVendor, addExpense, getJanuaryReport } = await createBooksWithAccount();
  const [bakerId, landlordId] = [await addVendor('Baker'), await addVendor('Landlord')];
  await addExpense({ amount: 10, vendorId: bakerId });
  await addExpense({ amount: 20, vendorId: bakerId });
  await addExpense({ amount: 900, vendorId: bakerId, currencyCode: 'USD' });
  await addExpense({ amount: 900, vendorId: bakerId, date: '2026-12-31' });
  await addExpense({ amount: 500, vendorId: landlordId });
  expect((await getJanuaryReport()).spendingByVendor).toMatchObject([
    { vendor: { name: 'Landlord' }, total: 500 },
    { vendor: { name: 'Baker' }, total: 30 },
  ]);
});

test('totals the spending that has no vendor', async () => {
  const { addVendor, addExpense, getJanuaryReport } = await createBooksWithAccount();
  await addExpense({ amount: 10, vendorId: await addVendor('Baker') });
  await addExpense({ amount: 70 });
  expect((await getJanuaryReport()).spendingByVendor.at(-1)).toEqual({ vendor: null, total: 70, expenseCount: 1 });
});

test.each([JANUARY, null])('neither scans nor sorts entries or expenses for the range %j', async (range) => {
  const { services, database } = await createBooksWithAccount();
  const plan = await getQueryPlan(services, () => getReport(database, 'AFN', range));
  expect(plan).not.toMatch(/SCAN (entries|expenses)|TEMP B-TREE FOR GROUP BY/);
});
