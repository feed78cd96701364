import { type BrowserContext, expect } from '@playwright/test';

import { getJournalExport } from '@/src/data/repositories/journal';
import { getReport } from '@/src/data/repositories/report';
import { getStatement } from '@/src/data/repositories/statement';
import { parseFilterParams } from '@/src/features/journals/lib/filterParams';
import { buildExpenseDocument } from '@/src/features/reports/lib/expenseDocument';
import { getRowWindow } from '@/src/features/reports/lib/parts';
import { buildStatementDocument } from '@/src/features/reports/lib/statementDocument';
import { buildSummaryDocument } from '@/src/features/reports/lib/summaryDocument';
import { convertToAsciiDigits } from '@/src/shared/lib/digits';
import type { DateRange } from '@/src/shared/lib/isoDate';
import { type Language, LANGUAGES } from '@/src/shared/lib/language';
import { MAX_AMOUNT } from '@/src/shared/lib/money';

import { createTestBooks, type TestBooks } from '../support/books';
import { createDocumentContext, createRowLabels, insertEntries, insertExpenses } from '../support/reports';
import { getLines, type PdfPage, printDocument } from './support/pdf';
import { test } from './support/test';

const APRIL = { start: '2026-04-01', end: '2026-04-30' };
const DARI_SENTENCE = 'کرایه دکان و معاش شاگرد برای ماه جدی به حاجی صاحب پرداخت شد ';

const repeatToLength = (text: string, length: number) => text.repeat(length).slice(0, length);

const WIDE_PATTERNS = [DARI_SENTENCE, 'W', 'ش ', 'گ ', '۳', '8', 'PAYMENT FROM MOHAMMAD ', `${'0'.repeat(31)} `];

/** Enough 200-character notes of each pattern to fill a page with it. */
const WIDE_NOTES = WIDE_PATTERNS.flatMap((pattern) => Array<string>(20).fill(repeatToLength(pattern, 200)));

interface StatementOptions {
  range?: DateRange;
  language?: Language;
  partNumber?: number;
  reportHeaderName?: string;
}

async function printStatement(
  browserContext: BrowserContext,
  books: TestBooks,
  accountId: string,
  options: StatementOptions = {},
) {
  const { range = null, language = 'en', partNumber = 1, reportHeaderName } = options;
  const context = createDocumentContext(language, reportHeaderName);
  const statement = await getStatement(books.database, accountId, range, getRowWindow(partNumber));
  return printDocument(browserContext, buildStatementDocument(statement, context), context);
}

/** A page that overflowed would add a sheet, and move its footer off the sheet that has its number. */
function expectNumberedFooters(pages: PdfPage[]) {
  pages.forEach((page, index) => {
    const numbers = convertToAsciiDigits(page.lines.at(-1) ?? '').match(/\d+/g);
    expect(numbers).toEqual(expect.arrayContaining([String(index + 1), String(pages.length)]));
    expect(numbers).toHaveLength(4);
  });
}

test('includes both boundary days of the range, and no other', async ({ context }) => {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ openingBalance: 1_000_00 });
  await books.addEntry(accountId, 500_00, { date: '2026-03-31' });
  await books.addEntry(accountId, -200_00, { date: '2026-04-01' });
  await books.addEntry(accountId, 50_00, { date: '2026-04-30' });
  await books.addEntry(accountId, -70_00, { date: '2026-05-01' });

  const pages = await printStatement(context, books, accountId, { range: APRIL });
  expect(getLines(pages).slice(-6)).toEqual([
    'Date Description Deposit Withdrawal Balance',
    'Opening balance 1,500',
    '1 Apr 2026 Withdrawal 200 1,300',
    '30 Apr 2026 Deposit 50 1,350',
    'Closing balance 50 200 1,350',
    'Generated on 8 January 2027 with Sarjam Page 1 of 1',
  ]);
});

test('prints an empty range as "No entries", with the opening balance as the closing one', async ({ context }) => {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ openingBalance: 1_000_00 });
  const pages = await printStatement(context, books, accountId, { range: APRIL });
  expect(getLines(pages).slice(-4, -1)).toEqual(['Opening balance 1,000', 'No entries', 'Closing balance 0 0 1,000']);
});

test('keeps the minus sign left of Dari digits', async ({ context }) => {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ openingBalance: 100_00 });
  await books.addEntry(accountId, -350_00);
  const [page] = await printStatement(context, books, accountId, { language: 'fa' });
  expect(page!.glyphs.match(/−?۲۵۰/g)).toEqual(['−۲۵۰', '−۲۵۰', '−۲۵۰']);
});

test('prints mixed scripts joined, in order and in the embedded font', async ({ context }) => {
  const books = await createTestBooks();
  const accountId = await books.addAccount();
  await books.addEntry(accountId, 2_500_00, { note: 'کرایه دکان پنجشنبه A-12' });
  const [page] = await printStatement(context, books, accountId, { language: 'fa' });

  const joinedThursday = '\ufeea\ufe92\ufee8\ufeb8\ufea0\ufee8\ufb58';
  expect(page!.glyphs).toContain(`A-12 ${joinedThursday}`);
  expect(page!.glyphs).toContain('۲٬۵۰۰');
  expect(page!.fontNames.filter((name) => !name.includes('Vazirmatn'))).toEqual([]);
});

test('prints markup, a slash and a bidi override as text in their own cells', async ({ context }) => {
  const books = await createTestBooks();
  const accountId = await books.addAccount({ name: '<b>&"</td>' });
  await insertEntries(books, accountId, ['<b>&"</td>', 'rent \u202e1234 a/b', '<!-- </table>']);
  const lines = getLines(await printStatement(context, books, accountId, { reportHeaderName: '</p><h1>' }));

  expect(lines).toEqual(
    expect.arrayContaining([expect.stringMatching(/^<b>&"<\/td>/), expect.stringMatching(/<\/p><h1>$/)]),
  );
  expect(lines.slice(-5, -2)).toEqual([
    '1 Jan 2026 <b>&"</td> 30 30',
    '1 Jan 2026 rent 1234 a/b 10 20',
    '1 Jan 2026 <!-- </table> 30 50',
  ]);
});

test.describe('2,500 entries, some with 200-character Dari notes', () => {
  test.describe.configure({ mode: 'default' });
  const labels = createRowLabels(2500);
  const parts: PdfPage[][] = [];

  test.beforeAll(async ({ browser }) => {
    const context = await browser.newContext();
    const books = await createTestBooks();
    const accountId = await books.addAccount({ openingBalance: 1_000_00 });
    const notes = labels.map((label, index) =>
      index % 23 === 0 ? `${repeatToLength(DARI_SENTENCE, 192)} ${label}` : label,
    );
    await insertEntries(books, accountId, notes);
    for (const partNumber of [1, 2, 3]) parts.push(await printStatement(context, books, accountId, { partNumber }));
    await context.close();
  });

  test('appear once each, in order, across the parts', () => {
    expect(
      getLines(parts.flat())
        .join(' ')
        .match(/ref\d{4}/g),
    ).toEqual(labels);
  });

  test('have the table header on every page', () => {
    for (const page of parts.flat()) expect(page.lines).toContain('Date Description Deposit Withdrawal Balance');
  });

  test('have the page number on every page', () => {
    parts.forEach(expectNumberedFooters);
  });

  test('leave no page without an entry', () => {
    for (const page of parts.flat()) expect(page.lines.join(' ')).toMatch(/ref\d{4}/);
  });

  test('are printed on A4', () => {
    for (const page of parts.flat()) expect(page.size).toEqual([595, 842]);
  });

  test('carry the balance from each part to the next', () => {
    const balanceLines = parts.map((pages) =>
      getLines(pages).filter((line) => /^(Opening balance|Closing balance|\w+ forward) \d/.test(line)),
    );
    expect(balanceLines).toEqual([
      ['Opening balance 1,000', 'Carried forward 15,000 5,000 11,000'],
      ['Brought forward 11,000', 'Carried forward 15,000 5,000 21,000'],
      ['Brought forward 21,000', 'Closing balance 7,500 2,500 26,000'],
    ]);
  });
});

for (const language of LANGUAGES) {
  for (const openingBalance of [0, -MAX_AMOUNT]) {
    test(`overflows no page of a statement with the widest text: ${language}, balance ${openingBalance}`, async ({
      context,
    }) => {
      const books = await createTestBooks();
      const name = repeatToLength('W', 60);
      const accountId = await books.addAccount({ name, openingBalance });
      await insertEntries(books, accountId, WIDE_NOTES);
      expectNumberedFooters(await printStatement(context, books, accountId, { language, reportHeaderName: name }));
    });
  }

  test(`overflows no page of an expense report with the widest text: ${language}`, async ({ context }) => {
    const books = await createTestBooks();
    await insertExpenses(books, WIDE_NOTES);
    const filter = parseFilterParams({ currencyCode: 'AFN' });
    const journal = await getJournalExport(books.database, filter, language, getRowWindow(1));
    const documentContext = createDocumentContext(language);
    const pdfDocument = buildExpenseDocument({ ...journal, filter }, documentContext);
    expectNumberedFooters(await printDocument(context, pdfDocument, documentContext));
  });

  test(`overflows no page of a summary with 30 categories, vendors and accounts: ${language}`, async ({ context }) => {
    const books = await createTestBooks();
    const labels = createRowLabels(30);
    for (const label of labels) {
      const name = `${label} ${DARI_SENTENCE}`;
      await books.addExpense({
        amount: MAX_AMOUNT,
        categoryId: await books.addCategory(name.slice(0, 40)),
        vendorId: await books.addVendor(name.slice(0, 60)),
        paymentAccountId: await books.addAccount({ name: name.slice(0, 60), openingBalance: -MAX_AMOUNT }),
      });
    }
    const documentContext = createDocumentContext(language);
    const pdfDocument = buildSummaryDocument(await getReport(books.database, 'AFN', null), documentContext);
    const pages = await printDocument(context, pdfDocument, documentContext);

    expectNumberedFooters(pages);
    expect(
      getLines(pages)
        .join(' ')
        .match(/ref\d{4}/g),
    ).toEqual([...labels, ...labels, ...labels]);
  });
}
