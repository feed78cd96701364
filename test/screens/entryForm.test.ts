import { screen } from '@testing-library/react-native';

import { getAccount } from '@/src/data/repositories/accounts';

import { advanceTimers, fillField, flushUpdates, launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';

async function openNewEntry(kind = 'deposit') {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ openingBalance: 1_000_00, openingDate: '2027-01-05' });
  const app = await launchApp(books.services, `/entry/form?accountId=${accountId}&kind=${kind}`);
  return { ...books, accountId, app };
}

test('saves a deposit typed on the keypad', async () => {
  const { accountId, getBalance } = await openNewEntry();
  await pressDigits('500');
  await pressControl('Save');
  expect(await getBalance(accountId)).toBe(1_500_00);
});

test('confirms a save with a toast and a haptic, and closes', async () => {
  const { services, app } = await openNewEntry();
  await fillField('Amount', '500');
  await pressControl('Save');
  expect(screen.getByText('Deposit saved')).toBeOnTheScreen();
  expect(services.haptics.playedFeedback).toEqual(['success']);
  expect(app.getPathname()).toBe('/');
});

test('shows the result of an expression before saving', async () => {
  await openNewEntry();
  await pressDigits('1800');
  await pressControl('Multiply');
  await pressDigits('4');
  expect(screen.getByText('7,200')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter an amount.'],
  ['0', 'The amount must be more than zero.'],
  ['1.300', 'Too many decimal places: this currency has 2.'],
  ['5k', 'Write the amount in digits, in this currency.'],
])('refuses the amount %j under its field', async (text, expectedMessage) => {
  await openNewEntry();
  await fillField('Amount', text);
  await pressControl('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses a note over the limit and names the limit', async () => {
  await openNewEntry();
  await fillField('Note', 'x'.repeat(201));
  await pressControl('Save');
  expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
});

test('warns about a negative balance and still saves', async () => {
  const { accountId, getBalance } = await openNewEntry('withdrawal');
  await fillField('Amount', '1250');
  expect(screen.getByText(/takes the balance below zero/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(await getBalance(accountId)).toBe(-250_00);
});

test('says that an early date moves the opening date back', async () => {
  const { database, accountId } = await openNewEntry();
  await fillField('Amount', '200');
  await pressControl('Date');
  await pressControl('2 January 2027');
  expect(screen.getByText(/moves its opening date back, and its balance becomes 1,200 AFN/)).toBeOnTheScreen();
  await pressControl('Save');
  expect((await getAccount(database, accountId)).openingDate).toBe('2027-01-02');
});

test('notes a future date', async () => {
  await openNewEntry();
  await pressControl('Date');
  await pressControl('20 January 2027');
  expect(screen.getByText(/This date is in the future/)).toBeOnTheScreen();
});

test('saves once when Save is tapped twice during a slow write', async () => {
  const { services, accountId, getBalance } = await openNewEntry();
  services.sqlDriver.beforeExecute = (sql) =>
    sql === 'commit' ? new Promise((resolve) => setTimeout(resolve, 2000)) : undefined;
  await fillField('Amount', '500');
  await pressControl('Save');
  await pressControl('Save');
  await advanceTimers(5000);
  await flushUpdates();
  expect(await getBalance(accountId)).toBe(1_500_00);
});

test('keeps the input and changes nothing when the write fails', async () => {
  const { services, accountId, getBalance } = await openNewEntry();
  failStatements(services, /^commit/);
  await fillField('Amount', '500');
  await pressControl('Save');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  expect(await getBalance(accountId)).toBe(1_000_00);
});

test.each([
  ['Keep editing', '/entry/form'],
  ['Discard changes', '/'],
])('asks before closing a changed form, and obeys "%s"', async (choice, expectedPathname) => {
  const { app } = await openNewEntry();
  await pressDigits('5');
  await pressControl('Close');
  await pressControl(choice);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('deletes an entry after confirmation', async () => {
  const { services, addAccount, addEntry, getBalance } = await createTestBooks();
  const accountId = await addAccount();
  const entryId = await addEntry(accountId, 500_00);
  await launchApp(services, `/entry/form?accountId=${accountId}&entryId=${entryId}`);
  await pressControl('Delete entry');
  await pressControl('Delete entry');
  expect(await getBalance(accountId)).toBe(0);
});

test('stores an amount typed in Dari digits, and keeps it when saved again unchanged', async () => {
  const { services, addAccount, getBalance } = await createTestBooks({ language: 'fa' });
  const accountId = await addAccount();
  const app = await launchApp(services, `/account/${accountId}`);
  await pressControl('دریافت');
  await pressDigits('۱۲۵۰۰');
  await pressControl('ثبت');
  expect(await getBalance(accountId)).toBe(12_500_00);

  await pressControl('۱۲٬۵۰۰');
  await pressControl('ثبت');
  expect(app.getPathname()).toBe(`/account/${accountId}`);
  expect(await getBalance(accountId)).toBe(12_500_00);
});

test("uses an exchanger's ledger terms in Dari", async () => {
  const { services, addAccount } = await createTestBooks({ language: 'fa' });
  await launchApp(services, `/account/${await addAccount({ type: 'sarafi' })}`);
  await pressControl('رسید');
  expect(screen.getByRole('radio', { name: 'رسید' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'برد' })).not.toBeChecked();
});

test('says so when a withdrawal lowers a balance that is already negative', async () => {
  const { services, addAccount } = await createTestBooks();
  await launchApp(services, `/entry/form?kind=withdrawal&accountId=${await addAccount({ openingBalance: -1_00 })}`);
  await fillField('Amount', '50');
  expect(screen.getByText(/takes Shop till further below zero/)).toBeOnTheScreen();
});
