import { fireEvent, screen } from '@testing-library/react-native';

import { setAccountArchived } from '@/src/data/repositories/accounts';
import { getSpending } from '@/src/data/repositories/spending';
import type { Language } from '@/src/shared/lib/language';

import { fillField, launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks } from '../support/books';

async function createAccounts(language: Language = 'en') {
  const books = await createTestBooks({ language });
  const tillId = await books.addAccount({ name: 'Shop till', openingBalance: 1_000_00 });
  const safeId = await books.addAccount({ name: 'Home safe', currencyCode: 'USD', openingBalance: 2_000_00 });
  const bankId = await books.addAccount({ name: 'Azizi', type: 'bank' });
  return {
    ...books,
    tillId,
    safeId,
    bankId,
    openNewTransfer: (sourceAccountId: string) =>
      launchApp(books.services, `/transfer/form?sourceAccountId=${sourceAccountId}`),
    getBalances: async () => ({
      till: await books.getBalance(tillId),
      safe: await books.getBalance(safeId),
      bank: await books.getBalance(bankId),
    }),
  };
}

async function selectAccount(label: 'From' | 'To', accountName: string) {
  await pressControl(label);
  await pressControl(accountName, 'radio');
}

describe('a transfer in one currency', () => {
  async function fillTransfer(amount: string) {
    const books = await createAccounts();
    await books.openNewTransfer(books.tillId);
    await fillField('Amount sent', amount);
    return books;
  }

  test('takes one amount for both sides', async () => {
    const { getBalances } = await fillTransfer('400');
    await pressControl('Save');
    expect(await getBalances()).toMatchObject({ till: 600_00, bank: 400_00 });
  });

  test('reverses when the destination is selected as the source', async () => {
    const { getBalances } = await fillTransfer('400');
    await selectAccount('From', 'Azizi');
    await pressControl('Save');
    expect(await getBalances()).toMatchObject({ till: 1_400_00, bank: -400_00 });
  });

  test('names the account that it takes below zero', async () => {
    await fillTransfer('1001');
    expect(screen.getByText(/takes Shop till below zero/)).toBeOnTheScreen();
  });

  test('asks for the received amount once the destination has another currency', async () => {
    await fillTransfer('400');
    await selectAccount('To', 'Home safe');
    await pressControl('Save');
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  });
});

describe('changing 500 USD into 33,100 AFN', () => {
  async function fillExchange() {
    const books = await createAccounts();
    await books.openNewTransfer(books.safeId);
    await fillField('Amount sent', '500');
    await fillField('Amount received', '33100');
    return books;
  }

  test('shows the rate', async () => {
    await fillExchange();
    expect(screen.getByText('1 USD = 66.20 AFN')).toBeOnTheScreen();
  });

  test('shows the rate in Dari, with each amount typed on the keypad', async () => {
    const { safeId, openNewTransfer } = await createAccounts('fa');
    await openNewTransfer(safeId);
    await pressDigits('۵۰۰');
    fireEvent(screen.getByLabelText('مبلغ دریافتی'), 'focus');
    await pressDigits('۳۳۱۰۰');
    expect(screen.getByText('۱ دالر = ۶۶٫۲۰ افغانی')).toBeOnTheScreen();
  });

  test('moves both balances and is not spending', async () => {
    const { database, getBalances } = await fillExchange();
    await pressControl('Save');
    expect(await getBalances()).toMatchObject({ safe: 1_500_00, till: 34_100_00 });
    expect((await getSpending(database, 'USD', null)).total).toBe(0);
  });

  test('keeps each amount with its account when swapped', async () => {
    const { getBalances } = await fillExchange();
    await pressControl('Swap the accounts');
    expect(screen.getByText('1 USD = 66.20 AFN')).toBeOnTheScreen();
    await pressControl('Save');
    expect(await getBalances()).toMatchObject({ safe: 2_500_00, till: -32_100_00 });
  });

  test('drops the received amount once both accounts have one currency', async () => {
    const { getBalances } = await fillExchange();
    await selectAccount('From', 'Azizi');
    await pressControl('Save');
    expect(await getBalances()).toEqual({ safe: 2_000_00, bank: -500_00, till: 1_500_00 });
  });
});

describe('a saved exchange', () => {
  async function createExchange() {
    const books = await createAccounts();
    const transferId = await books.addTransfer(books.safeId, books.tillId, 500_00, { destinationAmount: 33_100_00 });
    return { ...books, openSavedTransfer: () => launchApp(books.services, `/transfer/form?transferId=${transferId}`) };
  }

  describe.each([
    ['safeId', 'To Shop till'],
    ['tillId', 'From Home safe'],
  ] as const)('opened from the account of %s', (accountKey, rowTitle) => {
    async function openFromLedger() {
      const books = await createExchange();
      await launchApp(books.services, `/account/${books[accountKey]}`);
      await pressControl(rowTitle);
      return books;
    }

    test('is edited on both sides', async () => {
      const { getBalances } = await openFromLedger();
      await fillField('Amount sent', '100');
      await fillField('Amount received', '6600');
      await pressControl('Save');
      expect(await getBalances()).toMatchObject({ safe: 1_900_00, till: 7_600_00 });
    });

    test('is deleted on both sides', async () => {
      const { getBalances } = await openFromLedger();
      await pressControl('Delete transfer');
      await pressControl('Delete transfer');
      expect(await getBalances()).toMatchObject({ safe: 2_000_00, till: 1_000_00 });
    });
  });

  test('states both resulting balances before it is deleted', async () => {
    await (await createExchange()).openSavedTransfer();
    await pressControl('Delete transfer');
    expect(screen.getByText(/Home safe will have 2,000 USD, and Shop till will have 1,000 AFN/)).toBeOnTheScreen();
  });

  test("leaves one account's balance as it was when the other is deleted", async () => {
    const { services, safeId, tillId, getBalance } = await createExchange();
    await launchApp(services, `/account/${safeId}`);
    await pressControl('More options');
    await pressControl('Delete');
    await pressControl('Delete account and 1 entry');
    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(await getBalance(tillId)).toBe(34_100_00);
  });

  test('does not count its saved amount twice in the warning', async () => {
    await (await createExchange()).openSavedTransfer();
    await fillField('Amount sent', '2000');
    expect(screen.queryByText(/below zero/)).toBeNull();
  });

  test.each([
    ['a smaller received amount', () => fillField('Amount received', '100')],
    ['another destination', () => selectAccount('To', 'Azizi')],
  ])('warns when %s takes the saved destination below zero', async (_name, editForm) => {
    const { tillId, addEntry, openSavedTransfer } = await createExchange();
    await addEntry(tillId, -30_000_00);
    await openSavedTransfer();
    await editForm();
    expect(screen.getByText(/takes Shop till below zero/)).toBeOnTheScreen();
  });

  test('keeps its archived account when edited', async () => {
    const { database, safeId, getBalance, openSavedTransfer } = await createExchange();
    await setAccountArchived(database, safeId, true);
    await openSavedTransfer();
    await fillField('Amount sent', '400');
    await pressControl('Save');
    expect(await getBalance(safeId)).toBe(1_600_00);
  });

  test('cannot be swapped while it uses an archived account', async () => {
    const { database, safeId, openSavedTransfer } = await createExchange();
    await setAccountArchived(database, safeId, true);
    await openSavedTransfer();
    expect(screen.getByRole('button', { name: 'Swap the accounts' })).toBeDisabled();
  });

  test('does not offer its archived source as the destination', async () => {
    const { database, safeId, openSavedTransfer } = await createExchange();
    await setAccountArchived(database, safeId, true);
    await openSavedTransfer();
    await pressControl('To');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('radio', { name: /Home safe/ })).toBeNull();
  });

  test('asks before discarding a changed account', async () => {
    await (await createExchange()).openSavedTransfer();
    await selectAccount('To', 'Azizi');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('starts from the account whose menu opened it', async () => {
  const { services, bankId } = await createAccounts();
  await launchApp(services, `/account/${bankId}`);
  await pressControl('More options');
  await pressControl('Transfer');
  expect(screen.getByRole('button', { name: 'From' })).toHaveTextContent(/Azizi/);
});

describe('with one active account', () => {
  async function openWithOneActiveAccount() {
    const { services, database, addAccount } = await createTestBooks();
    await addAccount();
    await setAccountArchived(database, await addAccount({ name: 'Old till' }), true);
    await launchApp(services, '/transfer/form');
  }

  test('says that a transfer needs two', async () => {
    await openWithOneActiveAccount();
    expect(screen.getByText('You need two accounts')).toBeOnTheScreen();
  });

  test('shows the form once a second account has been added', async () => {
    await openWithOneActiveAccount();
    await pressControl('Add an account');
    await fillField('Name', 'Azizi');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'To' })).toHaveTextContent(/Azizi/);
  });
});

test('each amount stays with its currency when the destination of an exchange is selected as the source', async () => {
  const { safeId, openNewTransfer, getBalances } = await createAccounts();
  await openNewTransfer(safeId);
  await fillField('Amount sent', '10');
  await fillField('Amount received', '662');
  await selectAccount('From', 'Shop till');
  await pressControl('Save');
  expect(await getBalances()).toMatchObject({ till: 338_00, safe: 2_010_00 });
});

test('the ledger states the other amount of an exchange', async () => {
  const { services, safeId, tillId, addTransfer } = await createAccounts();
  await addTransfer(safeId, tillId, 500_00, { destinationAmount: 33_100_00 });
  await launchApp(services, `/account/${tillId}`);
  expect(screen.getByText('Exchange of 500 USD')).toBeOnTheScreen();
});
