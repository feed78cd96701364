import { screen } from '@testing-library/react-native';

import { deleteCurrency, getCurrency } from '@/src/data/repositories/currencies';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

async function openNewCurrency() {
  const books = await createTestBooks();
  await launchApp(books.services, '/currencies');
  await pressControl('Add currency');
  return books;
}

async function openUsedCurrency() {
  const books = await createTestBooks();
  await books.addExpense();
  await launchApp(books.services, '/currencies/form?currencyCode=AFN');
  return books;
}

describe('a new currency', () => {
  test('is filled in by a preset', async () => {
    const { database } = await openNewCurrency();
    await pressControl('Pakistani rupee', 'radio');
    await pressControl('Save');
    expect(await getCurrency(database, 'PKR')).toMatchObject({ presetKey: 'PKR', decimals: 0 });
  });

  test('can be typed, and is listed under its upper-cased code', async () => {
    await openNewCurrency();
    await fillField('Code', 'kwd');
    await fillField('Name', 'Kuwaiti dinar');
    await pressControl('3', 'radio');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Kuwaiti dinar' })).toHaveTextContent(/KWD · 3 decimal places/);
  });

  test.each([
    ['usd', 'You already have a currency with this code.'],
    ['E1', 'Use 3 to 5 English letters, such as EUR.'],
  ])('refuses the code %j under its field', async (code, expectedMessage) => {
    await openNewCurrency();
    await fillField('Code', code);
    await pressControl('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('loses its field errors when a preset is chosen', async () => {
    await openNewCurrency();
    await pressControl('Save');
    await pressControl('Euro', 'radio');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('EUR');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks before a chosen preset is discarded', async () => {
    await openNewCurrency();
    await pressControl('Euro', 'radio');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a currency in use', () => {
  test('has its code, decimals and deletion locked, and says why', async () => {
    await openUsedCurrency();
    expect(screen.getByLabelText('Code')).toHaveProp('readOnly', true);
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Delete currency' })).toBeNull();
    expect(screen.getByText(/An account or an expense uses this currency/)).toBeOnTheScreen();
  });

  test('can be renamed, and then stops following the language', async () => {
    const { database } = await openUsedCurrency();
    await fillField('Name', 'Afs');
    await pressControl('Save');
    expect(await getCurrency(database, 'AFN')).toMatchObject({ name: 'Afs', presetKey: null });
  });
});

test('deletes an unused currency after confirmation', async () => {
  await launchApp((await createTestBooks()).services, '/currencies');
  await pressControl('US dollar');
  await pressControl('Delete currency');
  await pressControl('Delete currency');
  expect(screen.getByText('Afghani')).toBeOnTheScreen();
  expect(screen.queryByText('US dollar')).toBeNull();
});

test('says that the only currency cannot be deleted', async () => {
  const { services, database } = await createTestBooks();
  await deleteCurrency(database, 'USD');
  await launchApp(services, '/currencies/form?currencyCode=AFN');
  expect(screen.getByText(/your only currency/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete currency' })).toBeNull();
});

test('gives the not-found state for an unknown code', async () => {
  await launchApp((await createTestBooks()).services, '/currencies/form?currencyCode=XXX');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
