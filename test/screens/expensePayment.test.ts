import { screen } from '@testing-library/react-native';

import { setAccountArchived } from '@/src/data/repositories/accounts';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks, type TestBooks } from '../support/books';
import { getSelectField } from '../support/expenses';

const NEGATIVE_WARNING = /takes the balance below zero/;

let books: TestBooks;
let tillId: string;

beforeEach(async () => {
  books = await createTestBooks();
  tillId = await books.addAccount({ name: 'Shop till', openingBalance: 1_000_00, openingDate: '2027-01-05' });
});

const openForm = (params = '') => launchApp(books.services, `/expense/form${params}`);

/** Pays 100 from the till first, which leaves 900. */
async function openFormWithRememberedTill() {
  await books.addExpense({ paymentAccountId: tillId });
  await openForm();
}

async function chooseAccount(name: string) {
  await pressControl('Paid from');
  await pressControl(name, 'radio');
}

async function chooseDateBeforeOpening() {
  await pressControl('Date');
  await pressControl('2 January 2027');
}

test('starts as "No account"', async () => {
  await openForm();
  expect(getSelectField('Paid from')).toHaveTextContent(/No account/);
});

test('offers only the active accounts in the currency of the expense', async () => {
  await books.addAccount({ name: 'Home safe', currencyCode: 'USD' });
  await setAccountArchived(books.database, await books.addAccount({ name: 'Old stall' }), true);
  await openForm();
  await pressControl('Paid from');
  expect(screen.getByText('Shop till')).toBeOnTheScreen();
  expect(screen.queryByText(/Home safe|Old stall/)).toBeNull();
});

test('withdraws the amount from the chosen account', async () => {
  await openForm();
  await fillField('Amount', '300');
  await chooseAccount('Shop till');
  await pressControl('Save');
  expect(await books.getBalance(tillId)).toBe(700_00);
});

test('withdraws from the remembered account without a tap', async () => {
  await openFormWithRememberedTill();
  await fillField('Amount', '300');
  await pressControl('Save');
  expect(await books.getBalance(tillId)).toBe(600_00);
});

test('resets the account when the currency changes', async () => {
  await openForm();
  await chooseAccount('Shop till');
  await pressControl('USD', 'radio');
  expect(getSelectField('Paid from')).toHaveTextContent(/No account/);
});

test('returns to its own account when an edited expense returns to its currency', async () => {
  const expenseId = await books.addExpense({ paymentAccountId: tillId });
  await books.addExpense({ paymentAccountId: await books.addAccount({ name: 'Bank' }) });
  await openForm(`?expenseId=${expenseId}`);
  await pressControl('USD', 'radio');
  await pressControl('AFN', 'radio');
  expect(getSelectField('Paid from')).toHaveTextContent(/Shop till/);
});

test('drops the remembered account for a date before its opening date, and says so', async () => {
  await openFormWithRememberedTill();
  await fillField('Amount', '300');
  await chooseDateBeforeOpening();
  expect(screen.getByText(/Shop till was opened after this date/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(await books.getBalance(tillId)).toBe(900_00);
});

test('keeps a chosen account for a date before its opening date, and states the result', async () => {
  await openForm();
  await fillField('Amount', '300');
  await chooseAccount('Shop till');
  await chooseDateBeforeOpening();
  expect(screen.getByText(/moves its opening date back, and its balance becomes 700 AFN/)).toBeOnTheScreen();
});

test('warns while the amount takes the balance below zero', async () => {
  await openFormWithRememberedTill();
  await fillField('Amount', '901');
  expect(screen.getByText(NEGATIVE_WARNING)).toBeOnTheScreen();
});

test('does not count an edited expense twice in the warning', async () => {
  await openForm(`?expenseId=${await books.addExpense({ amount: 800_00, paymentAccountId: tillId })}`);
  await fillField('Amount', '1000');
  expect(screen.queryByText(NEGATIVE_WARNING)).toBeNull();
});

test('counts the previous expense in the warning after "Save, add another"', async () => {
  await openFormWithRememberedTill();
  await fillField('Amount', '500');
  await pressControl('Save, add another');
  await fillField('Amount', '500');
  expect(screen.getByText(NEGATIVE_WARNING)).toBeOnTheScreen();
});

test('drops the account for an earlier date after "Save, add another" too', async () => {
  await openForm();
  await chooseAccount('Shop till');
  await fillField('Amount', '100');
  await pressControl('Save, add another');
  await fillField('Amount', '900');
  await chooseDateBeforeOpening();
  await pressControl('Save');
  expect(await books.getBalance(tillId)).toBe(900_00);
});
