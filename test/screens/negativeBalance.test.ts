import { screen } from '@testing-library/react-native';

import { FormScreen } from '@/src/shared/forms/FormScreen';

import { fillField, launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks, type TestBooks } from '../support/books';

const ANY_WARNING = /You can still save it/;

let books: TestBooks;
let tillId: string;
let bankId: string;

beforeEach(async () => {
  books = await createTestBooks();
  tillId = await books.addAccount({ name: 'Shop till', openingBalance: 100_00 });
  bankId = await books.addAccount({ name: 'Azizi' });
});

async function chooseDate(label: string) {
  await pressControl('Date');
  await pressControl(label);
}

async function choosePaymentAccount(name: string) {
  await pressControl('Paid from');
  await pressControl(name, 'radio');
}

async function openPaidExpense() {
  await launchApp(books.services, '/expense/form');
  await choosePaymentAccount('Shop till');
}

describe.each([
  ['a withdrawal', () => launchApp(books.services, `/entry/form?accountId=${tillId}&kind=withdrawal`)],
  ['a transfer', () => launchApp(books.services, `/transfer/form?sourceAccountId=${tillId}`)],
  ['a paid expense', openPaidExpense],
])('%s', (_name, openForm) => {
  test('names the date of a negative balance when it is dated before a deposit', async () => {
    await books.addEntry(tillId, 900_00);
    await openForm();
    await pressDigits('350');
    await chooseDate('3 January 2027');
    expect(screen.getByText(/takes Shop till down to −250 AFN on 3 January 2027/)).toBeOnTheScreen();
  });

  describe('dated today, before a future deposit', () => {
    beforeEach(async () => {
      await books.addEntry(tillId, 900_00, { date: '2027-01-20' });
      await openForm();
    });

    test('warns without running SQL for a keypad key', async () => {
      const statements: string[] = [];
      books.services.sqlDriver.beforeExecute = (sql) => void statements.push(sql);
      await pressDigits('350');
      expect(screen.getByText(/down to −250 AFN on 8 January 2027/)).toBeOnTheScreen();
      expect(statements).toEqual([]);
    });

    test('does not re-render the form as the warning appears', async () => {
      const { props } = screen.UNSAFE_getByType(FormScreen);
      await pressDigits('350');
      expect(screen.UNSAFE_getByType(FormScreen).props).toBe(props);
    });
  });
});

test('warns when a deposit is moved past the withdrawal that it paid for', async () => {
  const entryId = await books.addEntry(tillId, 900_00, { date: '2027-01-02' });
  await books.addEntry(tillId, -600_00, { date: '2027-01-04' });
  await launchApp(books.services, `/entry/form?accountId=${tillId}&entryId=${entryId}`);
  await chooseDate('6 January 2027');
  expect(screen.getByText(/down to −500 AFN on 4 January 2027/)).toBeOnTheScreen();
});

describe('a saved expense that overdrew its account until a later deposit', () => {
  beforeEach(async () => {
    const expenseId = await books.addExpense({ amount: 300_00, paymentAccountId: tillId });
    await books.addEntry(tillId, 900_00);
    await books.addEntry(bankId, 900_00);
    await launchApp(books.services, `/expense/form?expenseId=${expenseId}`);
  });

  test('opens without a warning', () => {
    expect(screen.queryByText(ANY_WARNING)).toBeNull();
  });

  test('warns when its amount grows', async () => {
    await fillField('Amount', '301');
    expect(screen.getByText(/takes Shop till down to −201 AFN/)).toBeOnTheScreen();
  });

  test('keeps its position in the day when another account pays it', async () => {
    await choosePaymentAccount('Azizi');
    expect(screen.getByText(/takes Azizi down to −300 AFN/)).toBeOnTheScreen();
  });
});

test('counts the previous back-dated expense after "Save, add another"', async () => {
  await books.addEntry(tillId, 900_00);
  await openPaidExpense();
  await chooseDate('3 January 2027');
  await fillField('Amount', '70');
  await pressControl('Save, add another');
  await fillField('Amount', '70');
  expect(screen.getByText(/down to −40 AFN on 3 January 2027/)).toBeOnTheScreen();
});
