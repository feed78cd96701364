import { screen } from '@testing-library/react-native';

import { listCategories } from '@/src/data/repositories/categories';
import { openDatabase } from '@/src/data/database';

import { createFakeServices } from '../fakes/services';
import { launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';

describe('First run', () => {
  test('English opens the Dashboard without a reload', async () => {
    const services = await createFakeServices();
    await launchApp(services);
    await pressControl('English');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(services.locale.reloadDirections).toEqual([]);
  });

  test('Dari reloads once, and not again at the next start', async () => {
    const services = await createFakeServices();
    await launchApp(services);
    await pressControl('دری');
    await launchApp(services);
    expect(screen.getByRole('tab', { name: 'صفحه اصلی' })).toBeSelected();
    expect(services.locale.reloadDirections).toEqual(['rtl']);
  });

  test('creates only the General category', async () => {
    const services = await createFakeServices();
    await launchApp(services);
    await pressControl('English');
    expect(await listCategories(await openDatabase(services))).toMatchObject([{ presetKey: 'general' }]);
  });
});

test('a failed migration shows an error screen, and Try again completes it', async () => {
  const services = await createFakeServices();
  const stopFailing = failStatements(services, /CREATE TABLE `expenses`/);
  await launchApp(services);
  expect(screen.getByText('Could not open your books')).toBeOnTheScreen();
  stopFailing();
  await pressControl('Try again');
  expect(screen.getByText('Choose a language')).toBeOnTheScreen();
});

test('a database that failed to open keeps its books', async () => {
  const { services, addAccount } = await createTestBooks();
  await addAccount({ name: 'Home safe' });
  const stopFailing = failStatements(services, /pragma/);
  await launchApp(services, '/accounts');
  stopFailing();
  await pressControl('Try again');
  expect(screen.getByText('Home safe')).toBeOnTheScreen();
});

test('books from a later release ask for an update', async () => {
  const { services } = await createTestBooks();
  await (await services.sqlDriver.open()).execute('pragma user_version = 999');
  await launchApp(services);
  expect(screen.getByText('Update Sarjam')).toBeOnTheScreen();
});

test('an unknown link offers the Dashboard', async () => {
  const { services } = await createTestBooks();
  const app = await launchApp(services, '/no-such-screen');
  await pressControl('Go to the Dashboard');
  expect(app.getPathname()).toBe('/');
});

test('a render error shows the crash screen without its text', async () => {
  const { services } = await createTestBooks();
  // React reports an error that a boundary caught through the console.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.clock, 'getCurrentTime').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await launchApp(services);
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/injected failure/)).toBeNull();
});
