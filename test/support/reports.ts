import { entries, expenses } from '@/src/data/schema';
import type { DocumentContext } from '@/src/features/reports/lib/pdf/pdfDocument';
import { i18n } from '@/src/i18n/i18n';
import { addDays } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';

import { type TestBooks, TODAY } from './books';

const ROWS_PER_DAY = 7;

export function createDocumentContext(language: Language, reportHeaderName = ''): DocumentContext {
  return { language, today: TODAY, t: i18n.getFixedT(language), reportHeaderName };
}

/** A part boundary then falls inside a day. */
const getRowDate = (index: number) => addDays('2026-01-01', Math.floor(index / ROWS_PER_DAY));

/** Inserts one entry a note, from 1 January 2026 on. Deposits of 30 alternate with withdrawals of 10. */
export async function insertEntries({ database }: TestBooks, accountId: string, notes: string[]) {
  await database.write(({ orm, createId, timestamp }) =>
    orm.insert(entries).values(
      notes.map((note, index) => ({
        id: createId(),
        accountId,
        ...(index % 2 === 0
          ? { kind: 'deposit' as const, amount: 30_00 }
          : { kind: 'withdrawal' as const, amount: 10_00 }),
        date: getRowDate(index),
        note,
        createdAt: timestamp,
        updatedAt: timestamp,
      })),
    ),
  );
}

/** Inserts one General expense of 10 AFN a description, from 1 January 2026 on. */
export async function insertExpenses({ database, generalCategoryId }: TestBooks, descriptions: string[]) {
  await database.write(({ orm, createId, timestamp }) =>
    orm.insert(expenses).values(
      descriptions.map((description, index) => ({
        id: createId(),
        currencyCode: 'AFN',
        amount: 10_00,
        date: getRowDate(index),
        categoryId: generalCategoryId,
        description,
        searchText: '',
        createdAt: timestamp,
        updatedAt: timestamp,
      })),
    ),
  );
}

/** Returns `count` distinct words: `ref0001`, `ref0002` and so on. */
export function createRowLabels(count: number) {
  return Array.from({ length: count }, (_, index) => `ref${String(index + 1).padStart(4, '0')}`);
}

/** Returns the visible text nodes of `html`, without bidi controls. Entities stay escaped. */
export function parseTexts(html: string) {
  const texts = html.replace(/<head>.*<\/head>|[\u200e\u2066-\u2069]/gs, '').split(/<[^>]*>/);
  return texts.filter((text) => text.trim() !== '');
}

/** Returns the non-empty cells of each body row of `html`. */
export function parseTableRows(html: string) {
  return (html.match(/<tr class=.*?<\/tr>/g) ?? []).map(parseTexts);
}
