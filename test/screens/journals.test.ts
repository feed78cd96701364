import { screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';

const getCard = (currencyName: string) => screen.getByRole('button', { name: currencyName });

test("totals only this month's expenses of each currency", async () => {
  const { services, addExpense } = await createTestBooks();
  await addExpense({ amount: 700_00, date: '2027-01-01' });
  await addExpense({ amount: 600_00, date: '2027-01-31' });
  await addExpense({ amount: 900_00, date: '2026-12-31' });
  await launchApp(services, '/journals');
  expect(getCard('Afghani')).toHaveTextContent(/2 expenses in January.*1,300AFN/);
  expect(getCard('US dollar')).toHaveTextContent(/Nothing spent in January.*0USD/);
});

test('totals the Solar Hijri month in Dari', async () => {
  const { services, addExpense } = await createTestBooks({ language: 'fa' });
  await addExpense({ amount: 900_00, date: '2026-12-22' });
  await addExpense({ amount: 600_00, date: '2027-01-21' });
  await launchApp(services, '/journals');
  expect(getCard('افغانی')).toHaveTextContent(/۱ مصرف در ماه جدی.*۹۰۰افغانی/);
});

test('names the largest categories and counts the others', async () => {
  const { services, addExpense, addCategory } = await createTestBooks();
  for (const [index, name] of ['A', 'B', 'C', 'D', 'E', 'F'].entries()) {
    await addExpense({ categoryId: await addCategory(name), amount: index + 1 });
  }
  await launchApp(services, '/journals');
  expect(getCard('Afghani')).toHaveTextContent(/FEDC2 more$/);
});

test("lists last month's expenses in a journal with nothing this month", async () => {
  const { services, addExpense } = await createTestBooks();
  await addExpense({ description: 'Flour', date: '2026-12-10' });
  await launchApp(services, '/journals');
  await pressControl('Afghani');
  expect(screen.getByText('Flour')).toBeOnTheScreen();
});

test('opens Reports from the header', async () => {
  const { services } = await createTestBooks();
  const app = await launchApp(services, '/journals');
  await pressControl('Reports');
  expect(app.getPathname()).toBe('/reports');
});

test('recovers from a failed read with "Try again"', async () => {
  const { services } = await createTestBooks();
  const stopFailing = failStatements(services, /sum\("amount"\).* from "expenses"/);
  await launchApp(services, '/journals');
  stopFailing();
  await pressControl('Try again');
  expect(getCard('Afghani')).toBeOnTheScreen();
});

test('acceptance: a new currency gets a journal with its month total', async () => {
  const { services } = await createTestBooks();
  await launchApp(services, '/currencies/form');
  await fillField('Code', 'EUR');
  await fillField('Name', 'Euro');
  await pressControl('2', 'radio');
  await pressControl('Save');

  await pressControl('Journals', 'tab');
  await pressControl('Euro');
  await pressControl('Add expense');
  await fillField('Amount', '12.50');
  await pressControl('Save');
  await pressControl('Back');

  expect(getCard('Euro')).toHaveTextContent(/1 expense in January.*12\.50EUR/);
});
