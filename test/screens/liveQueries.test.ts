import { act, screen } from '@testing-library/react-native';

import { flushUpdates, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

/** Deposits 500 while Settings covers the Dashboard, and returns the statements that ran meanwhile. */
async function writeUnderCoveredDashboard() {
  const { services, addAccount, addEntry } = await createTestBooks();
  const accountId = await addAccount({ openingBalance: 1_000_00 });
  await launchApp(services);
  await pressControl('Settings');

  const statements: string[] = [];
  services.sqlDriver.beforeExecute = (sql) => void statements.push(sql);
  await act(() => addEntry(accountId, 500_00));
  await flushUpdates();
  return statements;
}

test('a write does not refetch a covered screen', async () => {
  const statements = await writeUnderCoveredDashboard();
  expect(statements.filter((sql) => sql.includes('sum('))).toEqual([]);
});

test('a covered screen refreshes when it is shown again', async () => {
  await writeUnderCoveredDashboard();
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Shop till' })).toHaveTextContent(/1,500/);
});
