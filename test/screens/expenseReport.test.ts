import { screen } from '@testing-library/react-native';

import { JOURNAL_PAGE_SIZE } from '@/src/data/repositories/journal';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';
import { createRowLabels, insertExpenses, parseTableRows } from '../support/reports';

async function openStockReport(extraQuery = '') {
  const books = await createTestBooks();
  const categoryId = await books.addCategory('Stock');
  await books.addExpense({
    categoryId,
    amount: 700_00,
    description: 'Flour',
    vendorId: await books.addVendor('Baker'),
  });
  await books.addExpense({ amount: 250_00, description: 'Lunch' });
  await books.addExpense({ categoryId, amount: 500_00, description: 'Oil' });
  await launchApp(books.services, `/expense-report?currencyCode=AFN&categoryId=${categoryId}${extraQuery}`);
  return books.services;
}

test("acceptance: an expense PDF filtered by category has only that category's rows and total", async () => {
  const { printer } = await openStockReport();
  await pressControl('Share PDF');
  expect(parseTableRows(printer.createdPdfs[0]!.html)).toEqual([
    ['8 Jan 2027', 'Flour', 'Stock', 'Baker', '700'],
    ['8 Jan 2027', 'Oil', 'Stock', '500'],
    ['Grand total', '1,200'],
    ['Stock', '2', '100%', '1,200'],
    ['Total', '2', '100%', '1,200'],
  ]);
});

test('previews the filter, the total and the matching rows', async () => {
  await openStockReport();
  expect(screen.root).toHaveTextContent(/Category: Stock.*Grand total1,200AFN.*Flour.*Oil/);
  expect(screen.queryByText('Lunch')).toBeNull();
});

test('exports more rows than one page of the journal holds', async () => {
  const books = await createTestBooks();
  const labels = createRowLabels(3 * JOURNAL_PAGE_SIZE);
  await insertExpenses(books, labels);
  await launchApp(books.services, '/expense-report?currencyCode=AFN');
  await pressControl('Share PDF');
  expect(books.services.printer.createdPdfs[0]!.html.match(/ref\d{4}/g)).toEqual(labels);
});

test('offers to change filters that match nothing', async () => {
  await openStockReport('&search=zzz');
  expect(screen.getByRole('button', { name: 'Change filters' })).toBeOnTheScreen();
});

test.each(['', '?currencyCode=XYZ', '?currencyCode=AFN&vendorId=missing'])(
  'shows not found for the link %j',
  async (query) => {
    const { services } = await createTestBooks();
    await launchApp(services, `/expense-report${query}`);
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);
