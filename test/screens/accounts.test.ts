import { screen } from '@testing-library/react-native';

import { getAccount, listAccounts, setAccountArchived } from '@/src/data/repositories/accounts';
import { createCurrency } from '@/src/data/repositories/currencies';

import { fillField, launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks, TODAY } from '../support/books';

describe('Accounts tab', () => {
  test('groups accounts by type', async () => {
    const { services, addAccount } = await createTestBooks();
    await addAccount({ name: 'Azizi', type: 'bank' });
    await addAccount({ name: 'Shop till', type: 'cash' });
    await launchApp(services, '/accounts');
    const texts = screen.getAllByText(/^(Cash boxes|Banks|Exchangers|Azizi|Shop till)$/);
    expect(texts.map((text) => text.props.children)).toEqual(['Cash boxes', 'Shop till', 'Banks', 'Azizi']);
  });

  test('says "You owe" beside the negative balance of an exchanger', async () => {
    const { services, addAccount } = await createTestBooks();
    await addAccount({ name: 'Haji Karim', type: 'sarafi', openingBalance: -250_00 });
    await launchApp(services, '/accounts');
    expect(screen.getByRole('button', { name: 'Haji Karim' })).toHaveTextContent(/−250AFNYou owe/);
  });

  test('shows archived accounts only once the toggle is on', async () => {
    const { services, database, addAccount } = await createTestBooks();
    await setAccountArchived(database, await addAccount({ name: 'Old till' }), true);
    await launchApp(services, '/accounts');
    expect(screen.queryByText('Old till')).toBeNull();
    await pressControl('Show archived (1)', 'switch');
    expect(screen.getByText('Old till')).toBeOnTheScreen();
  });

  test('opens the Account form from the empty state', async () => {
    const app = await launchApp((await createTestBooks()).services, '/accounts');
    await pressControl('Add an account');
    expect(app.getPathname()).toBe('/account/form');
  });
});

describe('a new account', () => {
  async function openNamedForm() {
    const { services, database } = await createTestBooks();
    await launchApp(services, '/account/form');
    await fillField('Name', 'Haji Karim');
    return database;
  }

  test('defaults to a cash box in AFN, opened today with no money', async () => {
    const database = await openNamedForm();
    await pressControl('Save');
    expect(await listAccounts(database)).toMatchObject([
      { name: 'Haji Karim', type: 'cash', currencyCode: 'AFN', openingBalance: 0, openingDate: TODAY },
    ]);
  });

  test('saves a debt to an exchanger as a negative opening balance', async () => {
    const database = await openNamedForm();
    await pressControl('Exchanger', 'radio');
    await pressControl('USD', 'radio');
    await pressDigits('250');
    await pressControl('I owe them', 'radio');
    await pressControl('Save');
    expect(await listAccounts(database)).toMatchObject([
      { type: 'sarafi', currencyCode: 'USD', openingBalance: -250_00 },
    ]);
  });

  test('shows a negative opening balance with its sign', async () => {
    await openNamedForm();
    await pressDigits('250');
    await pressControl('Negative', 'radio');
    expect(screen.getByText('−250', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Fill this in.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ])('refuses the name %j under its field', async (name, expectedMessage) => {
    await openNamedForm();
    await fillField('Name', name);
    await pressControl('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('parses the opening balance with the decimals of the selected currency', async () => {
    const { services, database } = await createTestBooks();
    await createCurrency(database, { code: 'JPY', name: 'Yen', symbol: '', decimals: 0, presetKey: null });
    await launchApp(services, '/account/form');
    await fillField('Name', 'Wallet');
    await fillField('Opening balance', '900');
    await pressControl('AFN');
    await pressControl('Yen', 'radio');
    await pressControl('Save');
    expect(await listAccounts(database)).toMatchObject([{ currencyCode: 'JPY', openingBalance: 900 }]);
  });
});

describe('editing an account with entries', () => {
  async function openSavedForm() {
    const { services, database, addAccount, addEntry } = await createTestBooks();
    const accountId = await addAccount({ openingBalance: -12_50, openingDate: '2027-01-02' });
    await addEntry(accountId, 500_00, { date: '2027-01-05' });
    await launchApp(services, `/account/form?accountId=${accountId}`);
    return { getSavedAccount: () => getAccount(database, accountId) };
  }

  test('keeps a negative opening balance when only the name changes', async () => {
    const { getSavedAccount } = await openSavedForm();
    await fillField('Name', 'Front till');
    await pressControl('Save');
    expect(await getSavedAccount()).toMatchObject({ name: 'Front till', openingBalance: -12_50 });
  });

  test('locks the currency and says why', async () => {
    await openSavedForm();
    expect(screen.queryByRole('radio', { name: 'USD' })).toBeNull();
    expect(screen.getByText('The currency cannot change once the account has entries.')).toBeOnTheScreen();
  });

  test('refuses an opening date after the first entry under its field', async () => {
    await openSavedForm();
    await pressControl('Opening date');
    await pressControl('6 January 2027');
    expect(screen.getByText('The opening date cannot be after the first entry.')).toBeOnTheScreen();
  });

  test('accepts the date of the first entry as the opening date', async () => {
    const { getSavedAccount } = await openSavedForm();
    await pressControl('Opening date');
    await pressControl('5 January 2027');
    await pressControl('Save');
    expect((await getSavedAccount()).openingDate).toBe('2027-01-05');
  });
});

test.each(['/account/unknown', '/account/form?accountId=unknown', '/entry/form', '/transfer/form?transferId=unknown'])(
  'shows the not-found state at %s',
  async (url) => {
    await launchApp((await createTestBooks()).services, url);
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);

test.each([
  ['AFN', 1],
  ['USD', 2],
])('saving an account in %s under the name of one in AFN leaves %i in all', async (currencyCode, expectedCount) => {
  const { services, database, addAccount } = await createTestBooks();
  await addAccount({ name: 'Home cash' });
  await launchApp(services, '/account/form');
  await fillField('Name', 'home cash');
  await pressControl(currencyCode, 'radio');
  await pressControl('Save');
  expect(await listAccounts(database)).toHaveLength(expectedCount);
});
