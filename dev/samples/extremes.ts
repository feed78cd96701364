import { CATEGORY_PRESET_KEYS, CURRENCY_PRESET_KEYS, CURRENCY_PRESETS } from '@/src/data/presets';
import { createAccount } from '@/src/data/repositories/accounts';
import { createCategory, createPresetCategory } from '@/src/data/repositories/categories';
import { createCurrency, listCurrencies } from '@/src/data/repositories/currencies';
import { createEntry } from '@/src/data/repositories/entries';
import { createExpense } from '@/src/data/repositories/expenses';
import { updateReportHeader, updateSettings } from '@/src/data/repositories/settings';
import { createTransfer } from '@/src/data/repositories/transfers';
import { createVendor } from '@/src/data/repositories/vendors';
import { localizeDigits } from '@/src/shared/lib/digits';
import { addDays, convertToLocalDate } from '@/src/shared/lib/isoDate';
import { getOtherLanguage } from '@/src/shared/lib/language';
import { MAX_AMOUNT } from '@/src/shared/lib/money';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';

import { EXTREME_TEXT } from './extremeText';
import type { SampleContext } from './sampleContext';
import { writeReceiptPhoto } from './shopPhotos';

const CATEGORY_COUNT = 30;
const UNUSED_VENDOR_COUNT = 8;
const BOOKS_AGE_DAYS = 45;

/** Adds every built-in currency, and one with three decimal places. Returns the codes of all eight. */
async function createCurrencies({ database, language }: SampleContext): Promise<string[]> {
  const codes = (await listCurrencies(database)).map(({ code }) => code);
  for (const code of CURRENCY_PRESET_KEYS.filter((presetKey) => !codes.includes(presetKey))) {
    codes.push(await createCurrency(database, { ...CURRENCY_PRESETS[code], code, presetKey: code }));
  }
  const name = EXTREME_TEXT[language].currency;
  return [...codes, await createCurrency(database, { code: 'KWD', name, symbol: '', decimals: 3, presetKey: null })];
}

/** Returns the ids. One long name is in the other language's script. */
async function createCategories({ database, language }: SampleContext): Promise<[string, ...string[]]> {
  const addCategory = (name: string, color: string): Promise<string> =>
    createCategory(database, { name, color, icon: 'cart-outline', presetKey: null });
  const categoryIds: [string, ...string[]] = [
    await addCategory(EXTREME_TEXT[language].category, CATEGORY_COLORS.teal),
    await addCategory(EXTREME_TEXT[getOtherLanguage(language)].category, CATEGORY_COLORS.pink),
  ];
  for (const presetKey of CATEGORY_PRESET_KEYS) categoryIds.push(await createPresetCategory(database, presetKey));
  while (categoryIds.length < CATEGORY_COUNT) {
    categoryIds.push(await addCategory(localizeDigits(categoryIds.length + 1, language), CATEGORY_COLORS.grey));
  }
  return categoryIds;
}

/** Returns the id of the bank account. */
async function createAccounts({ database, language, today }: SampleContext, currencyCodes: string[]): Promise<string> {
  const text = EXTREME_TEXT[language];
  const account = { currencyCode: 'AFN', openingBalance: MAX_AMOUNT, openingDate: addDays(today, -BOOKS_AGE_DAYS) };
  const bankId = await createAccount(database, { ...account, name: text.bank, type: 'bank' });
  const exchangerId = await createAccount(database, {
    ...account,
    name: text.exchanger,
    type: 'sarafi',
    openingBalance: -MAX_AMOUNT,
  });
  for (const currencyCode of currencyCodes) {
    await createAccount(database, { ...account, name: `${text.cashBox} ${currencyCode}`, type: 'cash', currencyCode });
  }
  await createEntry(database, { accountId: bankId, kind: 'deposit', amount: MAX_AMOUNT, date: today, note: text.note });
  await createTransfer(database, {
    sourceAccountId: exchangerId,
    destinationAccountId: bankId,
    sourceAmount: MAX_AMOUNT,
    destinationAmount: MAX_AMOUNT,
    date: today,
    note: text.note,
  });
  return bankId;
}

/** The longest names, the largest amounts, eight currencies, thirty categories, a lost photo and a stale backup. */
export async function writeExtremeSample(context: SampleContext): Promise<void> {
  const { database, files, language, today } = context;
  const text = EXTREME_TEXT[language];
  const addVendor = (name: string): Promise<string> =>
    createVendor(database, { name, whatsapp: '+93701234567', photoPath: null });

  await updateReportHeader(database, { reportHeaderName: text.shopName });
  const currencyCodes = await createCurrencies(context);
  const [categoryId, ...otherCategoryIds] = await createCategories(context);
  const bankId = await createAccounts(context, currencyCodes);
  const vendorId = await addVendor(text.vendor);
  for (let number = 1; number <= UNUSED_VENDOR_COUNT; number++) {
    await addVendor(`${text.supplier} ${localizeDigits(number, language)}`);
  }

  const bill = { vendorName: text.supplier, description: '', amount: MAX_AMOUNT, date: today };
  const expense = {
    description: text.note,
    amount: MAX_AMOUNT,
    date: today,
    currencyCode: 'AFN',
    categoryId,
    vendorId,
    paymentAccountId: null,
    receipts: [],
  };
  for (const [index, otherCategoryId] of otherCategoryIds.entries()) {
    const amount = Math.ceil(MAX_AMOUNT / 2 ** index);
    await createExpense(database, { ...expense, categoryId: otherCategoryId, amount, description: '', vendorId: null });
  }
  for (const currencyCode of currencyCodes) await createExpense(database, { ...expense, currencyCode });

  const receipt = await writeReceiptPhoto(context, bill);
  const lostReceipt = await writeReceiptPhoto(context, bill);
  await createExpense(database, { ...expense, paymentAccountId: bankId, receipts: [receipt, lostReceipt] });
  await files.photos.delete(lostReceipt.path);

  const lastBackupAt = convertToLocalDate(addDays(today, -BOOKS_AGE_DAYS)).toISOString();
  await updateSettings(database, { lastBackupAt, backupOutdatedAt: lastBackupAt });
}
