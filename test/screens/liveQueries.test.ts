import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

/** Only the Dashboard totals spending by category. */
const DASHBOARD_STATEMENT = expect.stringContaining('group by "expenses"."category_id"');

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
