import { screen } from '@testing-library/react-native';

import type { Language } from '@/src/shared/lib/language';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements, JANUARY } from '../support/books';
import { createRowLabels } from '../support/reports';

async function openReports(query = '', language: Language = 'en') {
  const books = await createTestBooks({ language });
  const accountId = await books.addAccount({ openingBalance: 1_000_00 });
  const [categoryId, vendorId] = [await books.addCategory('Stock'), await books.addVendor('Baker')];
  await books.addEntry(accountId, 500_00);
  await books.addEntry(accountId, -50_00);
  await books.addExpense({ amount: 300_00, categoryId, vendorId, paymentAccountId: accountId });
  await books.addExpense({ amount: 70_00, date: '2026-12-10' });
  const app = await launchApp(books.services, `/reports${query}`);
  return { ...books, app, accountId, categoryId, vendorId };
}

test("shows this month's column from the opening to the closing balance", async () => {
  await openReports();
  expect(screen.root).toHaveTextContent(
    /Opening balance1,000Deposits\+500Expenses−300Other withdrawals−50Closing balance1,150AFN/,
  );
});

test('steps back one month', async () => {
  await openReports();
  await pressControl('Previous month');
  expect(screen.root).toHaveTextContent(/December 2026.*Expenses paid from no account70/);
});

test('steps by Solar Hijri months in Dari', async () => {
  await openReports('', 'fa');
  await pressControl('ماه قبلی');
  expect(screen.getByRole('button', { name: 'قوس ۱۴۰۵' })).toBeOnTheScreen();
});

test('steps by years when the period is a year', async () => {
  await openReports('?start=2027-01-01&end=2027-12-31');
  await pressControl('Previous year');
  expect(screen.getByRole('button', { name: '2026' })).toBeOnTheScreen();
});

test('opens on this month when a link starts before the Solar Hijri calendar does', async () => {
  await openReports('?start=0500-01-01&end=0500-12-31', 'fa');
  expect(screen.getByRole('button', { name: 'جدی ۱۴۰۵' })).toBeOnTheScreen();
});

test('steps into a month that has not begun, since an entry can be dated ahead', async () => {
  await openReports();
  await pressControl('Next month');
  expect(screen.getByRole('button', { name: 'February 2027' })).toBeOnTheScreen();
});

test("opens a category's expenses of the period", async () => {
  const { app, categoryId } = await openReports();
  await pressControl('Stock');
  expect(app.getPathname()).toBe('/journal/AFN');
  expect(app.getSearchParams()).toMatchObject({ ...JANUARY, categoryId });
});

test("opens a vendor's expenses of the period", async () => {
  const { app, vendorId } = await openReports();
  await pressControl('Vendor', 'radio');
  await pressControl('Baker');
  expect(app.getPathname()).toBe('/journal/AFN');
  expect(app.getSearchParams()).toMatchObject({ ...JANUARY, vendorId });
});

test.each([
  ['?start=2026-12-01&end=2026-12-31', 'December 2026'],
  ['?period=all', 'All time'],
])("opens an account's statement from %s for the same period", async (query, expectedPeriod) => {
  const { app } = await openReports(query);
  await pressControl('Account', 'radio');
  await pressControl('Shop till');
  expect(app.getPathname()).toBe('/statement');
  expect(screen.getByRole('button', { name: expectedPeriod })).toBeOnTheScreen();
});

test.each([
  ['Category', /General34%100.*Rent33%100.*Stock33%100/],
  ['Vendor', /Baker34%100.*Landlord33%100Without a vendor · 33%100/],
])('makes the shares of the %s breakdown add up to 100', async (grouping, expectedText) => {
  const { services, addCategory, addVendor, addExpense } = await createTestBooks();
  await addExpense();
  await addExpense({ categoryId: await addCategory('Rent'), vendorId: await addVendor('Landlord') });
  await addExpense({ categoryId: await addCategory('Stock'), vendorId: await addVendor('Baker') });
  await launchApp(services, '/reports');
  await pressControl(grouping, 'radio');
  expect(screen.root).toHaveTextContent(expectedText);
});

test('lists the vendors after the twentieth on request', async () => {
  const books = await createTestBooks();
  for (const name of createRowLabels(21)) await books.addExpense({ vendorId: await books.addVendor(name) });
  await launchApp(books.services, '/reports');
  await pressControl('Vendor', 'radio');
  expect(screen.queryByText('ref0021')).toBeNull();
  await pressControl('Show all vendors (21)');
  expect(screen.getByText('ref0021')).toBeOnTheScreen();
});

test.each([
  ['Category', 'No expenses'],
  ['Vendor', 'No expenses'],
  ['Account', 'No accounts'],
])('shows the %s breakdown of an unused currency as %j', async (grouping, expectedTitle) => {
  await openReports();
  await pressControl('USD', 'radio');
  await pressControl(grouping, 'radio');
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('reads again after a failure', async () => {
  const { services } = await openReports();
  const stopFailing = failStatements(services, /from "entries"/);
  await pressControl('Previous month');
  stopFailing();
  await pressControl('Try again');
  expect(screen.getByText('Closing balance')).toBeOnTheScreen();
});
