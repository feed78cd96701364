import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app';
import { createTestBooks } from '../support/books';

const DEFERRED_MODULE_PATTERN =
  /jszip|fuse\.js|libphonenumber-js|features\/reports\/|features\/backup\/lib\/(?!backupStatus)/;

// This file holds one test, because a module stays loaded for the rest of a test file.
test('start-up evaluates no backup, PDF, fuzzy search or phone number code', async () => {
  const { services, addAccount, addExpense } = await createTestBooks();
  await addExpense({ paymentAccountId: await addAccount() });
  await launchApp(services);
  expect(screen.getByText('Cash on hand')).toBeOnTheScreen();

  const modulePaths = Object.keys(require.cache);
  expect(modulePaths).toContainEqual(expect.stringContaining('DashboardScreen'));
  expect(modulePaths.filter((path) => DEFERRED_MODULE_PATTERN.test(path))).toEqual([]);
});
