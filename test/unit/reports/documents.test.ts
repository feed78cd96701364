import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';
import { getJournalExport } from '@/src/data/repositories/journal';
import { getReport } from '@/src/data/repositories/report';
import { getStatement } from '@/src/data/repositories/statement';
import { parseFilterParams } from '@/src/features/journals/lib/filterParams';
import { buildExpenseDocument } from '@/src/features/reports/lib/expenseDocument';
import { getRowWindow } from '@/src/features/reports/lib/parts';
import { renderHtml } from '@/src/features/reports/lib/pdf/renderHtml';
import { buildStatementDocument } from '@/src/features/reports/lib/statementDocument';
import { buildSummaryDocument } from '@/src/features/reports/lib/summaryDocument';
import type { DateRange } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';

import { createTestBooks, JANUARY } from '../../support/books';
import {
  createDocumentContext,
  createRowLabels,
  insertEntries,
  insertExpenses,
  parseTableRows,
  parseTexts,
} from '../../support/reports';

async function createPrintableBooks(language: Language = 'en', reportHeaderName = '') {
  const books = await createTestBooks();
  const { database } = books;
  const context = createDocumentContext(language, reportHeaderName);
  const setup = await books.services.printer.loadSetup();
  return {
    ...books,
    async renderStatement(accountId: string, range: DateRange | null = JANUARY) {
      const statement = await getStatement(database, accountId, range, getRowWindow(1));
      return renderHtml(buildStatementDocument(statement, context), context, setup);
    },
    async renderExpenses(overrides: Partial<ExpenseFilter> = {}, partNumber = 1) {
      const filter = { ...parseFilterParams({ currencyCode: 'AFN' }), ...overrides };
      const journal = await getJournalExport(database, filter, language, getRowWindow(partNumber));
      return renderHtml(buildExpenseDocument({ ...journal, filter }, context), context, setup);
    },
    async renderSummary() {
      return renderHtml(buildSummaryDocument(await getReport(database, 'AFN', JANUARY), context), context, setup);
    },
  };
}

describe('statement', () => {
  test.each([
    'Shop till',
    'Cash box · Afghani (AFN)',
    'Shamshad Grocery',
    '1 January 2027 to 31 January 2027',
    '11 Jadi 1405 to 11 Dalw 1405',
    'Generated on 8 January 2027 with Sarjam',
  ])('shows %j', async (expectedText) => {
    const { addAccount, renderStatement } = await createPrintableBooks('en', 'Shamshad Grocery');
    expect(parseTexts(await renderStatement(await addAccount()))).toContain(expectedText);
  });

  test('describes entries, expenses and transfers, with and without a note', async () => {
    const { addAccount, addEntry, addExpense, addTransfer, renderStatement } = await createPrintableBooks();
    const [tillId, bankId] = [await addAccount(), await addAccount({ name: 'Bank' })];
    await addEntry(tillId, 100, { note: 'Daily sales' });
    await addEntry(tillId, -100);
    await addExpense({ paymentAccountId: tillId, description: 'Lunch' });
    await addExpense({ paymentAccountId: tillId });
    await addTransfer(tillId, bankId, 100, { note: 'for rent' });
    await addTransfer(bankId, tillId, 100);
    const entryRows = parseTableRows(await renderStatement(tillId)).slice(1, -1);
    expect(entryRows.map(([, description]) => description)).toEqual([
      'Daily sales',
      'Withdrawal',
      'Lunch (General)',
      'General',
      'Transfer to Bank (for rent)',
      'Transfer from Bank',
    ]);
  });

  test('shows every fraction if one amount has a fraction', async () => {
    const { addAccount, addEntry, renderStatement } = await createPrintableBooks();
    const accountId = await addAccount({ openingBalance: 1_000_00 });
    await addEntry(accountId, 12_50);
    expect(parseTableRows(await renderStatement(accountId))[0]).toEqual(['Opening balance', '1,000.00']);
  });

  test.each([
    ['2027-01-02', ['This account was opened on 2 January 2027 with a balance of 1,000.']],
    ['2027-01-01', []],
  ])('notes the opening date %s only if the range starts before it', async (openingDate, expectedNotes) => {
    const { addAccount, renderStatement } = await createPrintableBooks();
    const html = await renderStatement(await addAccount({ openingDate, openingBalance: 1_000_00 }));
    expect(parseTexts(html).filter((text) => text.includes('was opened'))).toEqual(expectedNotes);
  });

  test.each([
    [1000, 'Account statement'],
    [1001, 'Account statement · Part 1 of 2'],
  ])('heads %i entries as %j', async (entryCount, expectedOverline) => {
    const books = await createPrintableBooks();
    const accountId = await books.addAccount();
    await insertEntries(books, accountId, createRowLabels(entryCount));
    expect(parseTexts(await books.renderStatement(accountId, null))[0]).toBe(expectedOverline);
  });

  test("uses only the exchanger's Dari terms in a part of an exchanger's statement", async () => {
    const books = await createPrintableBooks('fa');
    const accountId = await books.addAccount({ type: 'sarafi' });
    await insertEntries(books, accountId, createRowLabels(1001));
    const text = parseTexts(await books.renderStatement(accountId, null)).join(' ');
    expect(new Set(text.match(/دریافت|برداشت|رسید|برد/g))).toEqual(new Set(['رسید', 'برد']));
  });
});

describe('expense report', () => {
  test('names each filter that is applied', async () => {
    const { addCategory, addVendor, renderExpenses } = await createPrintableBooks();
    const filter = { categoryId: await addCategory('Stock'), vendorId: await addVendor('Baker'), searchQuery: 'flour' };
    expect(parseTexts(await renderExpenses(filter))).toEqual(
      expect.arrayContaining(['Category: Stock', 'Vendor: Baker', 'Search: flour']),
    );
  });

  test('omits a search of punctuation alone, which filters nothing', async () => {
    const { renderExpenses } = await createPrintableBooks();
    expect(parseTexts(await renderExpenses({ searchQuery: '?' }))).toEqual(parseTexts(await renderExpenses()));
  });

  test('says that a mistyped search was corrected', async () => {
    const { addExpense, renderExpenses } = await createPrintableBooks();
    await addExpense({ description: 'Generator fuel' });
    expect(parseTexts(await renderExpenses({ searchQuery: 'genrator' }))).toContain('Showing results for “Generator”');
  });

  test('prints a list without matches as "No expenses"', async () => {
    const { renderExpenses } = await createPrintableBooks();
    expect(parseTableRows(await renderExpenses())).toEqual([['No expenses'], ['Grand total', '0']]);
  });

  test('carries the total from part to part', async () => {
    const books = await createPrintableBooks();
    await insertExpenses(books, createRowLabels(1001));
    expect(parseTableRows(await books.renderExpenses({}, 1)).slice(999)).toEqual([
      ['23 May 2026', 'ref1000', 'General', '10'],
      ['Carried forward', '10,000'],
    ]);
    expect(parseTableRows(await books.renderExpenses({}, 2)).slice(0, 3)).toEqual([
      ['Brought forward', '10,000'],
      ['23 May 2026', 'ref1001', 'General', '10'],
      ['Grand total', '10,010'],
    ]);
  });

  test('totals the categories of all parts in the last part', async () => {
    const books = await createPrintableBooks();
    await insertExpenses(books, createRowLabels(1001));
    expect(parseTableRows(await books.renderExpenses({}, 2)).slice(3)).toEqual([
      ['General', '1,001', '100%', '10,010'],
      ['Total', '1,001', '100%', '10,010'],
    ]);
  });
});

test('the summary has the column, then spending by category and by vendor, then the accounts', async () => {
  const { addAccount, addEntry, addExpense, addVendor, renderSummary } = await createPrintableBooks();
  const accountId = await addAccount({ openingBalance: 1_000_00 });
  await addEntry(accountId, 500_00);
  await addExpense({ amount: 300_00, paymentAccountId: accountId, vendorId: await addVendor('Baker') });
  await addExpense({ amount: 100_00 });
  expect(parseTableRows(await renderSummary())).toEqual([
    ['Opening balance', '1,000'],
    ['Deposits', '500'],
    ['Expenses', '−300'],
    ['Other withdrawals', '0'],
    ['Closing balance', '1,200'],
    ['Expenses paid from no account', '100'],
    ['General', '2', '100%', '400'],
    ['Total', '2', '100%', '400'],
    ['Baker', '1', '75%', '300'],
    ['Without a vendor', '1', '25%', '100'],
    ['Total', '2', '100%', '400'],
    ['Shop till', '1,000', '500', '300', '1,200'],
    ['Total', '1,000', '500', '300', '1,200'],
  ]);
});

test("the shares of a document's table add up to its total of 100%", async () => {
  const { addCategory, addExpense, renderExpenses } = await createPrintableBooks();
  for (const name of ['Rent', 'Stock', 'Wages']) await addExpense({ categoryId: await addCategory(name) });
  await addExpense({ amount: 1 });
  const categoryRows = parseTableRows(await renderExpenses()).slice(-5);
  expect(categoryRows.map(([, , share]) => share)).toEqual(['34%', '33%', '33%', '&lt;1%', '100%']);
});

describe('in Dari', () => {
  async function renderDariDocuments() {
    const books = await createPrintableBooks('fa');
    const accountId = await books.addAccount({ name: 'دخل دکان' });
    await books.addExpense({ paymentAccountId: accountId });
    return [await books.renderStatement(accountId), await books.renderExpenses(), await books.renderSummary()];
  }

  test('every document runs from right to left', async () => {
    for (const html of await renderDariDocuments()) expect(html).toContain('<html lang="fa" dir="rtl">');
  });

  test('no document has a Latin letter or digit apart from the currency code', async () => {
    for (const html of await renderDariDocuments()) expect(parseTexts(html).join(' ').match(/\w+/g)).toEqual(['AFN']);
  });
});
