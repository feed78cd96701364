import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StatusBar } from 'react-native';

import { getAccount } from '@/src/data/repositories/accounts';

import { fillField, flushUpdates, launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';

async function createTill(openingBalance = 1_000_00) {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ openingBalance });
  return {
    ...books,
    accountId,
    openDetail: () => launchApp(books.services, `/account/${accountId}`),
    isArchived: async () => (await getAccount(books.database, accountId)).archived,
  };
}

function getRow(title: string) {
  return screen.getByRole('button', { name: title });
}

async function pressMenuItem(name: string) {
  await pressControl('More options');
  await pressControl(name);
}

describe('the ledger', () => {
  test('shows the amount and the running balance of each entry', async () => {
    const { accountId, addEntry, openDetail } = await createTill();
    await addEntry(accountId, 500_00, { note: 'Sales' });
    await addEntry(accountId, -200_00, { note: 'Draw' });
    await openDetail();
    expect(getRow('Sales')).toHaveTextContent(/\+5001,500$/);
    expect(getRow('Draw')).toHaveTextContent(/−2001,300$/);
  });

  test('shows the opening balance and the empty state of an account without entries', async () => {
    await (await createTill()).openDetail();
    expect(getRow('Opening balance')).toHaveTextContent(/1 January 20261,000$/);
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  test('ends with the opening balance only once the last page has loaded', async () => {
    const { accountId, addEntry, openDetail } = await createTill();
    for (let index = 0; index < 60; index++) await addEntry(accountId, 1_00);
    await openDetail();
    expect(screen.queryByText('Opening balance')).toBeNull();
    fireEvent(screen.getByText('Today'), 'endReached');
    await flushUpdates();
    expect(screen.getByText('Opening balance')).toBeOnTheScreen();
  });

  test('updates later running balances after an earlier entry is edited', async () => {
    const { accountId, addEntry, openDetail } = await createTill();
    await addEntry(accountId, 500_00, { note: 'Sales' });
    await addEntry(accountId, -200_00, { note: 'Draw' });
    await openDetail();
    await pressControl('Sales');
    await fillField('Amount', '600');
    await pressControl('Save');
    expect(getRow('Draw')).toHaveTextContent(/−2001,400$/);
  });

  test('opens the expense of a payment', async () => {
    const { accountId, addExpense, openDetail } = await createTill();
    const expenseId = await addExpense({ description: 'Lunch', paymentAccountId: accountId });
    const app = await openDetail();
    await pressControl('Lunch');
    expect(app.getPathnameWithParams()).toBe(`/expense/form?expenseId=${expenseId}`);
  });
});

test("shows this month's deposits and withdrawals", async () => {
  const { accountId, addEntry, openDetail } = await createTill();
  await addEntry(accountId, 9_000_00, { date: '2026-12-31' });
  for (const amount of [500_00, 40_00, -200_00, -30_00]) await addEntry(accountId, amount);
  await openDetail();
  expect(screen.getByText('+540')).toBeOnTheScreen();
  expect(screen.getByText('−230')).toBeOnTheScreen();
});

test("opens the account's statement", async () => {
  const { accountId, openDetail } = await createTill();
  const app = await openDetail();
  await pressControl('Statement');
  expect(app.getPathnameWithParams()).toBe(`/statement?accountId=${accountId}`);
});

test('keeps the status bar light only while it is focused', async () => {
  const listBarStyles = () => screen.UNSAFE_getAllByType(StatusBar).map((statusBar) => statusBar.props.barStyle);
  await (await createTill()).openDetail();
  expect(listBarStyles().at(-1)).toBe('light-content');
  await pressControl('Deposit');
  expect(listBarStyles()).not.toContain('light-content');
});

test('recovers from a failed read with "Try again"', async () => {
  const { services, openDetail } = await createTill();
  const stopFailing = failStatements(services, /left join "expenses"/);
  await openDetail();
  stopFailing();
  await pressControl('Try again');
  expect(screen.getByText('Opening balance')).toBeOnTheScreen();
});

describe('archiving', () => {
  test('needs no confirmation at a zero balance', async () => {
    const { openDetail, isArchived } = await createTill(0);
    await openDetail();
    await pressMenuItem('Archive');
    expect(await isArchived()).toBe(true);
  });

  test('first says that a non-zero balance will be excluded from cash on hand', async () => {
    const { openDetail, isArchived } = await createTill();
    await openDetail();
    await pressMenuItem('Archive');
    expect(screen.getByText(/1,000 AFN will no longer count in cash on hand/)).toBeOnTheScreen();
    expect(await isArchived()).toBe(false);
  });

  test('hides Deposit until the account is unarchived', async () => {
    await (await createTill(0)).openDetail();
    await pressMenuItem('Archive');
    expect(screen.queryByRole('button', { name: 'Deposit' })).toBeNull();
    await pressControl('Unarchive');
    expect(screen.getByRole('button', { name: 'Deposit' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('offers to archive instead', async () => {
    const { openDetail, isArchived } = await createTill();
    await openDetail();
    await pressMenuItem('Delete');
    await pressControl('Archive instead');
    await pressControl('Archive account');
    expect(await isArchived()).toBe(true);
  });

  test('keeps the account when cancelled', async () => {
    const { accountId, openDetail, getBalance } = await createTill();
    await openDetail();
    await pressMenuItem('Delete');
    await pressControl('Cancel');
    expect(await getBalance(accountId)).toBe(1_000_00);
  });

  test('stays on the account with an error when the write fails', async () => {
    const { services, accountId, openDetail } = await createTill();
    const app = await openDetail();
    failStatements(services, /^commit/);
    await pressMenuItem('Delete');
    await pressControl('Delete account');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/account/${accountId}`);
  });

  test('does not show the not-found state before the screen has closed', async () => {
    await (await createTill()).openDetail();
    // Holds the screen open, as a closing transition does.
    const back = jest.spyOn(router, 'back').mockImplementation(() => {});
    await pressMenuItem('Delete');
    await pressControl('Delete account');
    back.mockRestore();
    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(screen.getByText('Opening balance')).toBeOnTheScreen();
  });
});
