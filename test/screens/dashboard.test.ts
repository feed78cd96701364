import { act, screen, within } from '@testing-library/react-native';

import { setAccountArchived } from '@/src/data/repositories/accounts';
import { updateReportHeader } from '@/src/data/repositories/settings';

import { createFakeServices } from '../fakes/services';
import { advanceTimers, flushUpdates, launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';

const getCashCard = () => within(screen.getByLabelText('Cash on hand'));

async function createShopBooks() {
  const books = await createTestBooks();
  const tillId = await books.addAccount({ openingBalance: 1_000_00 });
  await books.addAccount({ name: 'Azizi', type: 'bank', openingBalance: 5_000_00 });
  await books.addAccount({ name: 'Haji Karim', type: 'sarafi', openingBalance: -250_00 });
  await books.addAccount({ name: 'Home safe', currencyCode: 'USD', openingBalance: 70_00 });
  return { ...books, tillId };
}

describe('empty states', () => {
  test('acceptance: a fresh install in English shows the empty Dashboard, and has AFN and USD', async () => {
    await launchApp(await createFakeServices());
    await pressControl('English');
    expect(await screen.findByRole('button', { name: 'Add your first account' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add an expense' })).toBeOnTheScreen();

    await pressControl('Settings');
    await pressControl('Currencies');
    expect(screen.getByRole('button', { name: 'Afghani' })).toHaveTextContent(/AFN/);
    expect(screen.getByRole('button', { name: 'US dollar' })).toHaveTextContent(/USD/);
  });

  test.each([
    ['Add your first account', '/account/form'],
    ['Add an expense', '/expense/form'],
  ])('"%s" opens %s', async (name, expectedPathname) => {
    const app = await launchApp((await createTestBooks()).services);
    await pressControl(name);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('offers the first expense instead of the chart when there are only accounts', async () => {
    await launchApp((await createShopBooks()).services);
    expect(screen.getByRole('button', { name: 'Add an expense' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Spending in the last six months')).toBeNull();
  });

  test('offers an account instead of cash on hand when there are only expenses', async () => {
    const { services, addExpense } = await createTestBooks();
    await addExpense();
    await launchApp(services);
    expect(getCashCard().getByRole('button', { name: 'Add an account' })).toBeOnTheScreen();
  });

  test('does not call the books empty when every expense is older than the chart', async () => {
    const { services, addExpense } = await createTestBooks();
    await addExpense({ date: '2025-01-01' });
    await launchApp(services);
    expect(screen.getByText('Nothing spent in January')).toBeOnTheScreen();
  });
});

describe('cash on hand', () => {
  test('shows the total of the selected currency and its split by account type', async () => {
    await launchApp((await createShopBooks()).services);
    expect(screen.getByLabelText('Cash on hand')).toHaveTextContent(/5,750AFNCash1,000Bank5,000Exchanger−250/);
  });

  test('selects another currency when its row is pressed', async () => {
    await launchApp((await createShopBooks()).services);
    await pressControl('US dollar');
    expect(screen.getByLabelText('Cash on hand')).toHaveTextContent(/70USDCash70Afghani5,750AFN/);
  });

  test('opens on the first currency that has an account', async () => {
    const { services, addAccount } = await createTestBooks();
    await addAccount({ currencyCode: 'USD', openingBalance: 70_00 });
    await launchApp(services);
    expect(screen.getByLabelText('Cash on hand')).toHaveTextContent(/^Cash on hand70USD/);
  });

  test('leaves an archived account out of the total and the list', async () => {
    const { services, database, tillId } = await createShopBooks();
    await setAccountArchived(database, tillId, true);
    await launchApp(services);
    expect(getCashCard().getByText('4,750')).toBeOnTheScreen();
    expect(screen.queryByText('Shop till')).toBeNull();
  });
});

describe('navigation', () => {
  test.each([
    ['Transfer', '/transfer/form'],
    ['Reports', '/reports'],
    ['Vendors', '/vendors'],
    ['Categories', '/categories'],
    ['See all', '/accounts'],
  ])('"%s" opens %s', async (name, expectedPathname) => {
    const app = await launchApp((await createShopBooks()).services);
    await pressControl(name);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('opens an account from its row', async () => {
    const { services, tillId } = await createShopBooks();
    const app = await launchApp(services);
    await pressControl('Shop till');
    expect(app.getPathname()).toBe(`/account/${tillId}`);
  });
});

describe('header', () => {
  test.each([
    ['', 'Sarjam'],
    ['Shamshad Grocery', 'Shamshad Grocery'],
  ])('with %j as the name on reports, is titled %s', async (reportHeaderName, expectedTitle) => {
    const { services, database } = await createTestBooks();
    await updateReportHeader(database, { reportHeaderName });
    await launchApp(services);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test.each([
    ['Accounts', '5,000'],
    ['Journals', '777'],
  ])('hides the amounts on the %s tab too', async (tabName, figure) => {
    const { services, addExpense } = await createShopBooks();
    await addExpense({ amount: 777_00 });
    await launchApp(services);
    await pressControl('Hide amounts');
    await pressControl(tabName, 'tab');
    expect(screen.getAllByText('••••')).not.toHaveLength(0);
    expect(screen.queryByText(figure)).toBeNull();
  });

  test('hides no amount of an opened account', async () => {
    await launchApp((await createShopBooks()).services);
    await pressControl('Hide amounts');
    await pressControl('Azizi');
    expect(screen.getAllByText('5,000')).not.toHaveLength(0);
    expect(screen.queryByText('••••')).toBeNull();
  });

  test('keeps amounts hidden after a restart, until they are shown again', async () => {
    const { services } = await createShopBooks();
    await launchApp(services);
    await pressControl('Hide amounts');
    await launchApp(services);
    expect(screen.queryByText('5,750')).toBeNull();
    await pressControl('Show amounts');
    expect(screen.getByText('5,750')).toBeOnTheScreen();
  });
});

describe('today', () => {
  test('moves the date and the month forward at midnight', async () => {
    const { services, addExpense } = await createTestBooks();
    await addExpense();
    services.clock.setTime(new Date(2027, 0, 31, 23, 59, 50));
    await launchApp(services);
    expect(screen.getByText('Spent in January')).toBeOnTheScreen();

    services.clock.advanceTime(10_000);
    await advanceTimers(10_000);
    await flushUpdates();
    expect(screen.getByText('Monday, 1 February 2027')).toBeOnTheScreen();
    expect(screen.getByText('Spent in February')).toBeOnTheScreen();
  });

  test('refreshes on return to the foreground', async () => {
    const { services } = await createTestBooks();
    await launchApp(services);
    act(() => services.lifecycle.emitState('background'));
    services.clock.setTime(new Date(2027, 0, 11, 9));
    act(() => services.lifecycle.emitState('active'));
    await flushUpdates();
    expect(screen.getByText('Monday, 11 January 2027')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a skeleton, and not the empty state, during a slow read', async () => {
    const { services } = await createTestBooks();
    services.sqlDriver.beforeExecute = (sql) =>
      sql.includes('from "accounts"') ? new Promise((resolve) => setTimeout(resolve, 2000)) : undefined;
    await launchApp(services);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('Start your books')).toBeNull();
  });

  test('recovers from a failed read with "Try again"', async () => {
    const { services } = await createShopBooks();
    const stopFailing = failStatements(services, /from "expenses"/);
    await launchApp(services);
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
    stopFailing();
    await pressControl('Try again');
    expect(screen.getByText('5,750')).toBeOnTheScreen();
  });
});
