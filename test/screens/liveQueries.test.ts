import { fireEvent, screen } from '@testing-library/react-native';

import { LEDGER_PAGE_SIZE } from '@/src/data/repositories/ledger';

import type { FakeServices } from '../fakes/services';
import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

/** Only the Dashboard totals spending by category. */
const DASHBOARD_STATEMENT = expect.stringContaining('"expenses"."category_id" = "categories"."id"');

/** Saves a deposit while an account covers the Dashboard. The returned list keeps recording statements. */
async function saveAboveDashboard() {
  const { services, addAccount } = await createTestBooks();
  await addAccount({ name: 'Shop till' });
  await launchApp(services);
  await pressControl('Shop till');
  await pressControl('Deposit');
  await fillField('Amount', '500');

  const statements: string[] = [];
  services.sqlDriver.beforeExecute = (sql) => void statements.push(sql);
  await pressControl('Save');
  return statements;
}

/** Returns the function that lets the paused statements run. */
function pauseStatementsAfterCommit({ sqlDriver }: FakeServices) {
  let resumeStatements = () => {};
  const pause = new Promise<void>((resolve) => (resumeStatements = resolve));
  sqlDriver.beforeExecute = (sql) => {
    if (sql === 'commit') sqlDriver.beforeExecute = () => pause;
  };
  return resumeStatements;
}

test('a save does not refetch a covered screen', async () => {
  const statements = await saveAboveDashboard();
  expect(statements).toContain('commit');
  expect(statements).not.toContainEqual(DASHBOARD_STATEMENT);
});

test('a covered screen refetches when it is shown again', async () => {
  const statements = await saveAboveDashboard();
  await pressControl('Back');
  expect(statements).toContainEqual(DASHBOARD_STATEMENT);
});

test('a page requested during a refetch loads after it', async () => {
  const { services, addAccount, addEntry } = await createTestBooks();
  const accountId = await addAccount();
  for (let index = 0; index <= LEDGER_PAGE_SIZE; index++) await addEntry(accountId, 1_00);
  await launchApp(services, `/account/${accountId}`);
  await pressControl('Withdraw');
  await fillField('Amount', '500');
  const resumeStatements = pauseStatementsAfterCommit(services);
  await pressControl('Save');

  fireEvent(screen.getByText('Today'), 'endReached');
  resumeStatements();
  expect(await screen.findByText('Opening balance')).toBeOnTheScreen();
});
