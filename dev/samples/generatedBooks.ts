import { ACCOUNT_TYPES } from '@/src/data/fields';
import { CATEGORY_ICON_NAMES, CURRENCY_PRESETS } from '@/src/data/presets';
import type { Entry } from '@/src/data/records';
import type { BooksRecords } from '@/src/data/repositories/snapshot';
import { addDays, type IsoDate } from '@/src/shared/lib/isoDate';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';

import { createTextGenerator } from './generatedText';
import { createSampler, getItemAt } from './random';

export const BOOK_SIZES = {
  small: { rowCount: 10_000, photoCount: 300 },
  large: { rowCount: 100_000, photoCount: 3_000 },
} as const;

const CURRENCY_CODES = ['AFN', 'USD', 'EUR'] as const;
const DAY_COUNT = 3652;

interface GenerationOptions {
  /** The number of entries, and also of expenses. */
  rowCount: number;
  photoCount: number;
  seed: number;
  lastDate: IsoDate;
}

/**
 * Returns ten years of records up to `lastDate`: 12 accounts, 20 categories and 200 vendors. The first account
 * holds 40% of the entries, and AFN 80% of the expenses. The caller writes the photo files.
 */
export function generateBooks({ rowCount, photoCount, seed, lastDate }: GenerationOptions): BooksRecords {
  const sampler = createSampler(seed);
  const { pickInteger, pickBoolean, pickFrequent } = sampler;
  const generateText = createTextGenerator(sampler);
  const generateHex = (): string => pickInteger(0x10000).toString(16).padStart(4, '0');
  const generateId = (): string => 'xx-x-x-x-xxx'.replace(/x/g, generateHex);

  const openingDate = addDays(lastDate, -DAY_COUNT);
  const createdAt = `${openingDate}T00:00:00.000Z`;
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(openingDate, index + 1));

  function generateRow(
    index: number,
  ): Pick<Entry, 'sequenceNumber' | 'id' | 'amount' | 'date' | 'createdAt' | 'updatedAt'> {
    const date = getItemAt(dates, Math.floor((index / rowCount) * DAY_COUNT));
    const timestamp = new Date(Date.parse(date) + pickInteger(86_400_000)).toISOString();
    const amount = 100 + pickInteger(500_000);
    return { sequenceNumber: index + 1, id: generateId(), amount, date, createdAt: timestamp, updatedAt: timestamp };
  }

  const currencies = CURRENCY_CODES.map((code) => ({
    ...CURRENCY_PRESETS[code],
    code,
    presetKey: code,
    lastPaymentAccountId: null,
    createdAt,
  }));
  const accounts = Array.from({ length: 12 }, (_, index) => ({
    id: generateId(),
    name: `Account ${index + 1}`,
    type: getItemAt(ACCOUNT_TYPES, Math.floor(index / 4)),
    currencyCode: getItemAt(CURRENCY_CODES, index),
    openingBalance: 1_000_00,
    openingDate,
    archived: false,
    createdAt,
    updatedAt: createdAt,
  }));
  const categories = Array.from({ length: 20 }, (_, index) => ({
    id: generateId(),
    name: `Category ${index + 1}`,
    color: getItemAt(Object.values(CATEGORY_COLORS), index),
    icon: getItemAt(CATEGORY_ICON_NAMES, index),
    presetKey: null,
    archived: false,
  }));
  const vendors = Array.from({ length: 200 }, (_, index) => ({
    id: generateId(),
    name: `Vendor ${index + 1}`,
    whatsapp: '',
    photoPath: null,
    archived: false,
  }));
  const entries = Array.from({ length: rowCount }, (_, index): Entry => ({
    ...generateRow(index),
    accountId: getItemAt(accounts, pickBoolean(0.4) ? 0 : 1 + pickInteger(11)).id,
    kind: pickBoolean(0.5) ? 'deposit' : 'withdrawal',
    note: generateText(),
    expenseId: null,
    transferId: null,
  }));
  const expenses = Array.from({ length: rowCount }, (_, index) => ({
    ...generateRow(index),
    currencyCode: pickBoolean(0.8) ? 'AFN' : getItemAt(['USD', 'USD', 'USD', 'EUR'], pickInteger(4)),
    categoryId: pickFrequent(categories).id,
    vendorId: pickBoolean(0.7) ? pickFrequent(vendors).id : null,
    description: generateText(),
  }));
  const receiptPhotos = Array.from({ length: photoCount }, (_, index) => ({
    id: generateId(),
    expenseId: getItemAt(expenses, Math.floor((index * rowCount) / photoCount)).id,
    path: `${generateId()}.jpg`,
    width: 1200,
    height: 1600,
  }));

  return { currencies, accounts, categories, vendors, entries, expenses, receiptPhotos };
}
