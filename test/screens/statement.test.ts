import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';
import { createRowLabels, insertEntries, parseTableRows } from '../support/reports';

async function openStatement(periodQuery = '') {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ openingBalance: 1_000_00 });
  await books.addEntry(accountId, -200_00, { date: '2026-12-20', note: 'Partner' });
  await books.addEntry(accountId, 500_00, { date: '2027-01-05', note: 'Daily sales' });
  await launchApp(books.services, `/statement?accountId=${accountId}${periodQuery}`);
  return books.services;
}

async function openLongStatement() {
  const books = await createTestBooks();
  const accountId = await books.addAccount();
  await insertEntries(books, accountId, createRowLabels(1002));
  await books.addEntry(accountId, 500_00, { note: 'Daily sales' });
  await launchApp(books.services, `/statement?accountId=${accountId}&period=all`);
  await pressControl('Part 1 of 2');
  await pressControl('Part 2 of 2', 'radio');
  return books.services;
}

test('acceptance: a statement has the opening balance, the deposit in its range and the closing balance', async () => {
  const { printer } = await openStatement();
  await pressControl('Share PDF');
  expect(parseTableRows(printer.createdPdfs[0]!.html)).toEqual([
    ['Opening balance', '800'],
    ['5 Jan 2027', 'Daily sales', '500', '1,300'],
    ['Closing balance', '500', '0', '1,300'],
  ]);
});

test('previews the balances and the entries of the range', async () => {
  await openStatement();
  expect(screen.root).toHaveTextContent(
    /Opening balance800Deposits\+500Withdrawals0Closing balance1,300AFN.*Daily sales/,
  );
  expect(screen.queryByText('Partner')).toBeNull();
});

test.each([
  ['', 'January 2027'],
  ['&start=2026-12-01&end=2026-12-31', 'December 2026'],
  ['&period=all', 'All time'],
  ['&start=2026-12-31&end=2026-12-01', 'January 2027'],
  ['&start=yesterday&end=2026-02-30', 'January 2027'],
])('opens the link %j on %s', async (periodQuery, expectedPeriod) => {
  await openStatement(periodQuery);
  expect(screen.getByRole('button', { name: expectedPeriod })).toBeOnTheScreen();
});

test('changes the range with a preset', async () => {
  await openStatement();
  await pressControl('January 2027');
  await pressControl('Last month', 'radio');
  expect(screen.getByText('Partner')).toBeOnTheScreen();
});

test('says "No entries" for an empty range', async () => {
  await openStatement('&start=2026-06-01&end=2026-06-30');
  expect(screen.getByText('No entries')).toBeOnTheScreen();
});

test.each(['', '?accountId=missing', '?accountId=a&accountId=b'])('shows not found for the link %j', async (query) => {
  const { services } = await createTestBooks();
  await launchApp(services, `/statement${query}`);
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('exports the chosen part of a statement of more than 1,000 entries', async () => {
  const { sharing } = await openLongStatement();
  await pressControl('Share PDF');
  expect(sharing.sharedFiles).toMatchObject([{ fileName: 'Statement-Shop-till-All-time-Part-2-of-2.pdf' }]);
});

test('returns to the first part when the range changes', async () => {
  await openLongStatement();
  await pressControl('All time');
  await pressControl('This month', 'radio');
  expect(screen.getByText('Daily sales')).toBeOnTheScreen();
});
