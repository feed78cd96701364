import { setCategoryArchived } from '@/src/data/repositories/categories';
import { updateExpense } from '@/src/data/repositories/expenses';
import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { getJournalExport } from '@/src/data/repositories/journal';
import { setVendorArchived, updateVendor } from '@/src/data/repositories/vendors';
import { createEmptyFilter } from '@/src/features/journals/lib/emptyFilter';
import { getRowWindow } from '@/src/features/reports/lib/parts';
import type { Language } from '@/src/shared/lib/language';
import { matchesSearch } from '@/src/shared/lib/searchText';

import searchCases from '../../fixtures/searchCases.json';
import { createTestBooks, type TestBooks } from '../../support/books';

let books: TestBooks;

beforeEach(async () => {
  books = await createTestBooks();
});

async function addDescriptions(...descriptions: string[]) {
  for (const description of descriptions) await books.addExpense({ description });
}

async function searchJournal(searchQuery: string, overrides: Partial<ExpenseFilter> = {}, language: Language = 'en') {
  const filter = { ...createEmptyFilter('AFN'), searchQuery, ...overrides };
  const { rows, correctedQuery } = await getJournalExport(books.database, filter, language, getRowWindow(1));
  return { descriptions: rows.map((row) => row.description), correctedQuery };
}

const NO_MATCH = { descriptions: [], correctedQuery: null };
const buildExactResult = (...descriptions: string[]) => ({ descriptions, correctedQuery: null });

describe.each(searchCases)('query $query in text $text', ({ query, text, expected }) => {
  test(`gives ${expected} in SQL, before any correction`, async () => {
    await addDescriptions(text);
    const { descriptions, correctedQuery } = await searchJournal(query);
    expect(descriptions.length === 1 && correctedQuery === null).toBe(expected);
  });

  test(`gives ${expected} in a list of names`, () => {
    expect(matchesSearch(text, query)).toBe(expected);
  });
});

describe('matching', () => {
  test('lets each word match another field', async () => {
    const vendorId = await books.addVendor('Haji Karim');
    const categoryId = await books.addCategory('Stock');
    await books.addExpense({ description: 'Flour', vendorId, categoryId, amount: 7_200_00 });
    await books.addExpense({ description: 'Flour for home', vendorId, amount: 7_200_00 });
    expect(await searchJournal('kar flo stock 7200')).toEqual(buildExactResult('Flour'));
  });

  test.each([
    ['کیلو', '۱۰کیلو برنج'],
    ['۴۵۶', 'بل۴۵۶'],
    ['5 kg', 'rice 5kg'],
    ['5kg', 'rice 5 kg'],
  ])('matches %s in %s, whether or not a space separates the number', async (query, description) => {
    await addDescriptions(description);
    expect(await searchJournal(query)).toEqual(buildExactResult(description));
  });

  test('matches an emoji', async () => {
    await addDescriptions('Bread🍞', 'Taxi 🚕');
    expect(await searchJournal('🍞')).toEqual(buildExactResult('Bread🍞'));
  });

  test('matches a built-in category by its name in the active language', async () => {
    await addDescriptions('Tea');
    expect(await searchJournal('عمومی', {}, 'fa')).toEqual(buildExactResult('Tea'));
  });

  test('matches the names of an archived category and vendor', async () => {
    const vendorId = await books.addVendor('Karim');
    const categoryId = await books.addCategory('Stock');
    await books.addExpense({ description: 'Flour', vendorId, categoryId });
    await setVendorArchived(books.database, vendorId, true);
    await setCategoryArchived(books.database, categoryId, true);
    expect(await searchJournal('karim stock')).toEqual(buildExactResult('Flour'));
  });

  test('matches a renamed vendor by the new name', async () => {
    const vendorId = await books.addVendor('Karim');
    await books.addExpense({ description: 'Flour', vendorId });
    await updateVendor(books.database, vendorId, { name: 'Nasir', whatsapp: '', photoPath: null });
    expect(await searchJournal('nasir')).toEqual(buildExactResult('Flour'));
  });

  test('matches an edited description by the new text', async () => {
    const expenseId = await books.addExpense({ description: 'Flour' });
    await updateExpense(books.database, expenseId, books.buildExpenseInput({ description: 'Beans' }));
    expect(await searchJournal('beans')).toEqual(buildExactResult('Beans'));
  });

  test.each(['1300.5', '1,300.50', '۱٬۳۰۰٫۵', '1300,5', '1 300.50', '1,300.50 AFN', 'Afs.1300.5', '۱٬۳۰۰٫۵۰ افغانی'])(
    'matches %s as the exact amount',
    async (query) => {
      await books.addExpense({ description: 'Exact', amount: 1_300_50 });
      await books.addExpense({ description: 'Near', amount: 1_300_55 });
      expect(await searchJournal(query)).toEqual(buildExactResult('Exact'));
    },
  );

  test.each(['13', '0', '1300.505', '1300.5 USD', '1301.5-1', '9'.repeat(150)])(
    'does not match the amount 1,300.50 with %s',
    async (query) => {
      await books.addExpense({ amount: 1_300_50 });
      expect(await searchJournal(query)).toEqual(NO_MATCH);
    },
  );

  test('matches a description with a query that is also an amount', async () => {
    await addDescriptions('12,5 kg of rice');
    expect(await searchJournal('12,5')).toEqual(buildExactResult('12,5 kg of rice'));
  });
});

describe('correction', () => {
  test.each([
    ['suger', 'sugar'],
    ['fluor', 'flour'],
    ['flor', 'flour'],
    ['plour', 'flour'],
    ['electrisity', 'Electricity'],
    ['سابون', 'صابون'],
    ['روقن', 'روغن'],
    ['برغ', 'برق'],
  ])('corrects %s to %s', async (query, expectedQuery) => {
    await addDescriptions('Rice and sugar', '4 sacks of flour', 'Electricity', 'صابون و روغن', 'بل برق');
    expect(await searchJournal(query)).toEqual({
      descriptions: [expect.stringContaining(expectedQuery)],
      correctedQuery: expectedQuery,
    });
  });

  test('corrects a vendor name', async () => {
    await books.addExpense({ description: 'Oil', vendorId: await books.addVendor('Haji Karim') });
    expect(await searchJournal('kareem')).toEqual({ descriptions: ['Oil'], correctedQuery: 'Karim' });
  });

  test('keeps the other words as typed', async () => {
    await addDescriptions('۴ بوجی آرد');
    expect((await searchJournal('۴ بوچی آرد')).correctedQuery).toBe('۴ بوجی آرد');
  });

  test('corrects a word that is joined to a number', async () => {
    await addDescriptions('۴بوجی آرد');
    expect((await searchJournal('۴بوچی')).correctedQuery).toBe('۴بوجی');
  });

  test('spells the correction as the journal does', async () => {
    await addDescriptions('ترمیم آشپزخانه');
    expect((await searchJournal('اشپذخانه')).correctedQuery).toBe('آشپزخانه');
  });

  test('prefers the more frequent of two equally close words', async () => {
    await addDescriptions('paint', 'print', 'print');
    expect((await searchJournal('point')).correctedQuery).toBe('print');
  });

  test('adds no similar word to a search that matches', async () => {
    await addDescriptions('rice', 'price list', 'ice');
    expect(await searchJournal('rice')).toEqual(buildExactResult('rice'));
  });

  test.each(['1300', 'bill 1300', 'a1300'])('never corrects the number in %j', async (query) => {
    await addDescriptions('bill 1800 a1800');
    expect(await searchJournal(query)).toEqual(NO_MATCH);
  });

  test.each(['cement', 'oil', 'mi lk'])('offers nothing for the unrelated %j', async (query) => {
    await addDescriptions('milk', 'Monthly rent');
    expect(await searchJournal(query)).toEqual(NO_MATCH);
  });

  test('does not correct a word that only the range excludes', async () => {
    await books.addExpense({ description: 'flour', date: '2026-12-10' });
    await books.addExpense({ description: 'floor', date: '2027-01-05' });
    expect(await searchJournal('flour', { range: { start: '2027-01-01', end: '2027-01-31' } })).toEqual(NO_MATCH);
  });

  test('reports no correction whose result is empty too', async () => {
    await addDescriptions('flour', 'sugar');
    expect(await searchJournal('flour suger')).toEqual(NO_MATCH);
  });

  test("ignores another journal's words", async () => {
    await books.addExpense({ description: 'floor', currencyCode: 'USD' });
    await addDescriptions('flour');
    expect((await searchJournal('floor')).correctedQuery).toBe('flour');
  });
});
