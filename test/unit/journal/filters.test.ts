import * as fc from 'fast-check';

import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { getJournalExport, getJournalPage, JOURNAL_PAGE_SIZE } from '@/src/data/repositories/journal';
import {
  countExpensesOutsideRange,
  getJournalSummary,
  MAX_REMEMBERED_MATCH_COUNT,
} from '@/src/data/repositories/journalSummary';
import { createEmptyFilter } from '@/src/features/journals/lib/emptyFilter';
import { buildFilterParams, parseFilterParams } from '@/src/features/journals/lib/filterParams';
import { getRowWindow } from '@/src/features/reports/lib/parts';

import { createTestBooks, type TestBooks } from '../../support/books';

const SEED = 7;
const DATES = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-08'];

async function listPages({ database }: TestBooks, filter: ExpenseFilter) {
  const { resolvedFilter } = await getJournalSummary(database, filter, 'en');
  let page = await getJournalPage(database, resolvedFilter, null);
  const pages = [page.rows];
  while (page.nextCursor) {
    page = await getJournalPage(database, resolvedFilter, page.nextCursor);
    pages.push(page.rows);
  }
  return pages;
}

const getTotal = (rows: { amount: number }[]) => rows.reduce((total, row) => total + row.amount, 0);

/** Writes random expenses, and returns an in-memory model of which ones a filter matches, oldest first. */
async function createModel() {
  const books = await createTestBooks();
  const categories = [
    { id: books.generalCategoryId, name: 'general' },
    { id: await books.addCategory('rent'), name: 'rent' },
  ];
  const vendors = [
    { id: null, name: '' },
    { id: await books.addVendor('rice seller'), name: 'rice seller' },
    { id: await books.addVendor('karim'), name: 'karim' },
  ];
  const expenseArbitrary = fc.record({
    currencyCode: fc.constantFrom('AFN', 'AFN', 'AFN', 'USD'),
    amount: fc.constantFrom(5_00, 50_00, 12_50),
    date: fc.constantFrom(...DATES),
    description: fc.constantFrom('', 'rice', 'price list', 'shop rent', 'bill 500'),
    category: fc.constantFrom(...categories),
    vendor: fc.constantFrom(...vendors),
  });
  const expenses = await Promise.all(
    fc
      .sample(expenseArbitrary, { seed: SEED, numRuns: 8 * JOURNAL_PAGE_SIZE })
      .map(async ({ category, vendor, ...values }) => {
        const input = { ...values, categoryId: category.id, vendorId: vendor.id };
        const words = `${values.description} ${category.name} ${vendor.name}`.split(' ');
        return { ...input, words, id: await books.addExpense(input) };
      }),
  );
  expenses.sort((left, right) => left.date.localeCompare(right.date));

  const filterArbitrary: fc.Arbitrary<ExpenseFilter> = fc.record({
    currencyCode: fc.constantFrom('AFN', 'AFN', 'USD'),
    range: fc.constantFrom(
      null,
      { start: '2026-12-31', end: '2027-01-02' },
      { start: '2027-01-08', end: '2027-01-08' },
    ),
    categoryId: fc.constantFrom(null, null, ...categories.map(({ id }) => id)),
    vendorId: fc.constantFrom(null, ...vendors.map(({ id }) => id)),
    searchQuery: fc
      .subarray(['r', 'rice', 'rent', 'kar', '50', '12.5'], { maxLength: 2 })
      .map((words) => words.join(' ')),
  });

  const findMatches = ({ currencyCode, range, categoryId, vendorId, searchQuery }: ExpenseFilter) =>
    expenses
      .filter((expense) => expense.currencyCode === currencyCode)
      .filter(({ date }) => range === null || (range.start <= date && date <= range.end))
      .filter((expense) => categoryId === null || expense.categoryId === categoryId)
      .filter((expense) => vendorId === null || expense.vendorId === vendorId)
      .filter(({ words, amount }) =>
        searchQuery
          .split(' ')
          .every((prefix) => words.some((word) => word.startsWith(prefix)) || Number(prefix) * 100 === amount),
      );

  return { books, filterArbitrary, findMatches };
}

describe('any combination of filters', () => {
  let model: Awaited<ReturnType<typeof createModel>>;

  beforeAll(async () => {
    model = await createModel();
  });

  const checkFilters = (assertion: (filter: ExpenseFilter) => Promise<void>) =>
    fc.assert(fc.asyncProperty(model.filterArbitrary, assertion), { seed: SEED, numRuns: 100 });

  test('counts and totals exactly the matching expenses', () =>
    checkFilters(async (filter) => {
      const matches = model.findMatches(filter);
      const summary = await getJournalSummary(model.books.database, filter, 'en');
      expect(summary).toMatchObject({ expenseCount: matches.length, total: getTotal(matches) });
    }));

  test('pages through each match once, newest first', () =>
    checkFilters(async (filter) => {
      const rows = (await listPages(model.books, filter)).flat();
      expect(rows.map(({ id }) => id).reverse()).toEqual(model.findMatches(filter).map(({ id }) => id));
    }));

  test('totals each whole day, across pages', () =>
    checkFilters(async (filter) => {
      const matches = model.findMatches(filter);
      const rows = (await listPages(model.books, filter)).flat();
      const expectedTotals = rows.map((row) => getTotal(matches.filter(({ date }) => date === row.date)));
      expect(rows.map((row) => row.dayTotal)).toEqual(expectedTotals);
    }));

  test('exports the matches oldest first, with their total', () =>
    checkFilters(async (filter) => {
      const matches = model.findMatches(filter);
      const { rows, spending } = await getJournalExport(model.books.database, filter, 'en', getRowWindow(1));
      expect(rows.map(({ id }) => id)).toEqual(matches.map(({ id }) => id));
      expect(spending.total).toBe(getTotal(matches));
    }));

  test.each([0, 5])('exports the part at offset %i with the total that precedes it', (offset) =>
    checkFilters(async (filter) => {
      const matches = model.findMatches(filter);
      const { rows, precedingTotal } = await getJournalExport(model.books.database, filter, 'en', { offset, limit: 5 });
      expect(rows.map(({ id }) => id)).toEqual(matches.slice(offset, offset + 5).map(({ id }) => id));
      expect(precedingTotal).toBe(getTotal(matches.slice(0, offset)));
    }),
  );

  test('counts the matches that only the range excludes', () =>
    checkFilters(async (filter) => {
      const expectedCount = model.findMatches({ ...filter, range: null }).length - model.findMatches(filter).length;
      expect(await countExpensesOutsideRange(model.books.database, filter, 'en')).toBe(expectedCount);
    }));

  test('survives a round trip through route parameters', () =>
    checkFilters(async (filter) => {
      expect(parseFilterParams(buildFilterParams(filter))).toEqual(filter);
    }));
});

test.each([
  [JOURNAL_PAGE_SIZE, [JOURNAL_PAGE_SIZE]],
  [JOURNAL_PAGE_SIZE + 1, [JOURNAL_PAGE_SIZE, 1]],
])('splits %i expenses of one day into pages of %j', async (expenseCount, expectedLengths) => {
  const books = await createTestBooks();
  for (let index = 0; index < expenseCount; index++) await books.addExpense();
  expect((await listPages(books, createEmptyFilter('AFN'))).map((rows) => rows.length)).toEqual(expectedLengths);
});

test('pages through a search with too many matches to remember their days', async () => {
  const books = await createTestBooks();
  const matchCount = MAX_REMEMBERED_MATCH_COUNT + 1;
  for (let index = 0; index < matchCount; index++) await books.addExpense({ description: 'Flour' });
  await books.addExpense({ description: 'Sugar' });
  const pages = await listPages(books, { ...createEmptyFilter('AFN'), searchQuery: 'flour' });
  expect(pages.flat()).toHaveLength(matchCount);
});

test('marks only the expenses that have receipts', async () => {
  const books = await createTestBooks();
  await books.addExpense();
  await books.addExpense({ receipts: [await books.addPhotoFile(), await books.addPhotoFile()] });
  const rows = (await listPages(books, createEmptyFilter('AFN'))).flat();
  expect(rows.map((row) => row.hasReceipts)).toEqual([true, false]);
});

test('exports the names of the filter and of each row', async () => {
  const books = await createTestBooks();
  const references = { categoryId: await books.addCategory('Stock'), vendorId: await books.addVendor('Karim') };
  await books.addExpense(references);
  const filter = { ...createEmptyFilter('AFN'), ...references };
  expect(await getJournalExport(books.database, filter, 'en', getRowWindow(1))).toMatchObject({
    category: { name: 'Stock' },
    vendor: { name: 'Karim' },
    rows: [{ category: { name: 'Stock' }, vendorName: 'Karim' }],
  });
});

test.each([
  { start: '2027-01-01' },
  { start: '2027-02-30', end: '2027-03-01' },
  { start: '2027-01-31', end: '2027-01-01' },
  { categoryId: '', vendorId: '' },
])('ignores the malformed route parameters %j', (params) => {
  expect(parseFilterParams({ currencyCode: 'AFN', ...params })).toEqual(createEmptyFilter('AFN'));
});
