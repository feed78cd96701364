import { screen, within } from '@testing-library/react-native';

import { setAccountArchived } from '@/src/data/repositories/accounts';
import { setCategoryArchived } from '@/src/data/repositories/categories';
import { createCurrency } from '@/src/data/repositories/currencies';
import { setVendorArchived } from '@/src/data/repositories/vendors';
import { FormScreen } from '@/src/shared/forms/FormScreen';

import { fillField, launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks, type TestBooks, TODAY } from '../support/books';
import { getSelectField, listSavedExpenses } from '../support/expenses';

let books: TestBooks;

beforeEach(async () => {
  books = await createTestBooks();
});

const openForm = (params = '') => launchApp(books.services, `/expense/form${params}`);

describe('a new expense', () => {
  test('takes three taps besides the digits', async () => {
    const categoryId = await books.addCategory('Flour');
    await launchApp(books.services);
    await pressControl('Add expense');
    await pressDigits('350');
    await pressControl('Flour', 'radio');
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([
      { amount: 350_00, currencyCode: 'AFN', date: TODAY, categoryId },
    ]);
  });

  test.each([
    ['USD', 'USD'],
    ['NOPE', 'AFN'],
  ])('opened with the currency %s is saved in %s', async (param, currencyCode) => {
    await openForm(`?currencyCode=${param}`);
    await fillField('Amount', '12.50');
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([{ amount: 12_50, currencyCode }]);
  });

  test('takes its amount in the decimals of the chosen currency', async () => {
    await createCurrency(books.database, { code: 'PKR', name: 'Kaldar', symbol: '', decimals: 0, presetKey: null });
    await openForm();
    await fillField('Amount', '500');
    await pressControl('AFN');
    await pressControl('Kaldar', 'radio');
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([{ amount: 500, currencyCode: 'PKR' }]);
  });

  test('does not re-render the form for a keypad key', async () => {
    await openForm();
    const { props } = screen.UNSAFE_getByType(FormScreen);
    await pressDigits('350');
    expect(screen.UNSAFE_getByType(FormScreen).props).toBe(props);
  });

  test('needs an amount', async () => {
    await openForm();
    await pressControl('Save');
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  });

  test('starts with the vendor that opened it', async () => {
    await openForm(`?vendorId=${await books.addVendor('Karim')}`);
    expect(getSelectField('Vendor')).toHaveTextContent(/Karim/);
  });

  test('ignores a vendor that does not exist', async () => {
    await openForm('?vendorId=missing');
    await fillField('Amount', '5');
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([{ vendorId: null }]);
  });
});

describe('"Save, add another"', () => {
  test('keeps the category and date, and clears the amount and description', async () => {
    const categoryId = await books.addCategory('Flour');
    await openForm();
    await pressControl('Flour', 'radio');
    await pressControl('Date');
    await pressControl('2 January 2027');
    await fillField('Description', 'Four sacks');
    await pressDigits('7');
    await pressControl('Save, add another');
    await pressDigits('8');
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([
      { amount: 7_00, categoryId, date: '2027-01-02', description: 'Four sacks' },
      { amount: 8_00, categoryId, date: '2027-01-02', description: '' },
    ]);
  });

  test('leaves a form that closes without a question', async () => {
    const app = await openForm();
    await pressDigits('7');
    await pressControl('Save, add another');
    await pressControl('Close');
    expect(app.getPathname()).toBe('/');
  });
});

describe('categories', () => {
  test('are offered in order of use', async () => {
    const teaId = await books.addCategory('Tea');
    const flourId = await books.addCategory('Flour');
    for (const categoryId of [flourId, flourId, teaId]) await books.addExpense({ categoryId });
    await openForm();
    const labels = within(screen.getByLabelText('Category')).getAllByText(/\w/);
    expect(labels.map((label) => label.props.children)).toEqual(['Flour', 'Tea', 'General', 'More']);
  });

  test('chosen under "More" become the selected chip', async () => {
    for (let number = 1; number <= 8; number++) await books.addCategory(`Category ${number}`);
    await openForm();
    await pressControl('More');
    await pressControl('Category 8', 'radio');
    expect(screen.getByRole('radio', { name: 'Category 8' })).toBeChecked();
  });

  test('can be added from the suggestions with one tap', async () => {
    await openForm();
    await pressControl('More');
    await pressControl('Food');
    expect(screen.getByRole('radio', { name: 'Food' })).toBeChecked();
  });

  test('can be created without losing the typed amount', async () => {
    await openForm();
    await fillField('Amount', '350');
    await pressControl('More');
    await pressControl('New category');
    await fillField('Name', 'Packaging');
    await pressControl('Save');
    expect(screen.getByRole('radio', { name: 'Packaging' })).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
  });

  test('are not offered once archived', async () => {
    await setCategoryArchived(books.database, await books.addCategory('Flour'), true);
    await openForm();
    await pressControl('More');
    expect(screen.queryByText('Flour')).toBeNull();
  });
});

describe('an existing expense', () => {
  test('keeps its archived account, category and vendor when edited', async () => {
    const references = {
      paymentAccountId: await books.addAccount(),
      categoryId: await books.addCategory('Flour'),
      vendorId: await books.addVendor('Karim'),
    };
    const expenseId = await books.addExpense(references);
    await setAccountArchived(books.database, references.paymentAccountId, true);
    await setCategoryArchived(books.database, references.categoryId, true);
    await setVendorArchived(books.database, references.vendorId, true);
    await openForm(`?expenseId=${expenseId}`);
    await fillField('Amount', '250');
    await pressControl('Save');
    expect(await listSavedExpenses(books.database)).toMatchObject([{ ...references, amount: 250_00 }]);
  });

  test('is deleted with its withdrawal, after a confirmation that names the account', async () => {
    const paymentAccountId = await books.addAccount();
    await openForm(`?expenseId=${await books.addExpense({ paymentAccountId })}`);
    await pressControl('Delete expense');
    expect(screen.getByText(/100 AFN goes back to Shop till/)).toBeOnTheScreen();
    await pressControl('Delete expense');
    expect(await listSavedExpenses(books.database)).toEqual([]);
    expect(await books.getBalance(paymentAccountId)).toBe(0);
  });

  test('shows the not-found state once it is gone', async () => {
    await openForm('?expenseId=missing');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
