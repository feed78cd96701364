import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { getJournalPage } from '@/src/data/repositories/journal';
import { getJournalSummary } from '@/src/data/repositories/journalSummary';
import { getVendorProfile } from '@/src/data/repositories/vendorTotals';
import { createEmptyFilter } from '@/src/features/journals/lib/emptyFilter';

import { createTestBooks, JANUARY, type TestBooks, TODAY } from '../../support/books';
import { getQueryPlan } from '../../support/queryPlans';

let books: TestBooks;
let vendorId: string;

beforeAll(async () => {
  books = await createTestBooks();
  vendorId = await books.addVendor('Gul Ahmad');
  await books.addExpense({ vendorId, description: 'Flour' });
});

const FILTERS: [string, () => Partial<ExpenseFilter>][] = [
  ['no filter', () => ({})],
  ['a range', () => ({ range: JANUARY })],
  ['a category', () => ({ categoryId: books.generalCategoryId })],
  ['a vendor and a range', () => ({ vendorId, range: JANUARY })],
  ['a search for a description', () => ({ searchQuery: 'flour' })],
  ['a search that matches names and an amount', () => ({ searchQuery: 'g 100' })],
];

describe.each(FILTERS)('with %s', (_name, getOverrides) => {
  const readSummary = () => getJournalSummary(books.database, { ...createEmptyFilter('AFN'), ...getOverrides() }, 'en');

  async function getPagePlan() {
    const { resolvedFilter } = await readSummary();
    const cursor = { date: TODAY, sequenceNumber: 2 };
    return getQueryPlan(books.services, () => getJournalPage(books.database, resolvedFilter, cursor));
  }

  test('the total reads only a covering index', async () => {
    expect(await getQueryPlan(books.services, readSummary)).toMatch(/SEARCH expenses USING COVERING INDEX/);
  });

  test('a page scans no table and sorts nothing', async () => {
    expect(await getPagePlan()).not.toMatch(/SCAN|TEMP B-TREE/);
  });

  test('the day totals seek to each date', async () => {
    expect(await getPagePlan()).toMatch(/SEARCH expenses USING COVERING INDEX .*date=\?/);
  });
});

test("a vendor's totals read only a covering index", async () => {
  const plan = await getQueryPlan(books.services, () => getVendorProfile(books.database, vendorId));
  expect(plan).toMatch(/SEARCH expenses USING COVERING INDEX expenses_by_vendor/);
});
