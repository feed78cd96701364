import { CURRENCY_PRESETS } from '@/src/data/presets';
import { createCurrency, deleteCurrency, getCurrency, updateCurrency } from '@/src/data/repositories/currencies';
import { convertToCurrencyInput, getPresetFormValues } from '@/src/features/currencies/lib/currencyFormValues';
import { LANGUAGES } from '@/src/shared/lib/language';

import { createTestBooks, type TestBooks } from '../support/books';

const DOLLAR = { ...CURRENCY_PRESETS.USD, code: 'USD', presetKey: null };

describe('the repository', () => {
  test('refuses a new currency whose upper-cased code exists', async () => {
    const { database } = await createTestBooks();
    const creation = createCurrency(database, { ...DOLLAR, code: 'usd' });
    await expect(creation).rejects.toMatchObject({ code: 'currency_code_taken' });
  });

  test("refuses a change to another currency's code", async () => {
    const { database } = await createTestBooks();
    const update = updateCurrency(database, 'USD', { ...DOLLAR, code: 'AFN' });
    await expect(update).rejects.toMatchObject({ code: 'currency_code_taken' });
  });

  test('changes the code and decimals of an unused currency', async () => {
    const { database } = await createTestBooks();
    await updateCurrency(database, 'USD', { ...DOLLAR, code: 'cad', decimals: 0 });
    expect((await getCurrency(database, 'CAD')).decimals).toBe(0);
  });

  test('refuses to delete the last currency', async () => {
    const { database } = await createTestBooks();
    await deleteCurrency(database, 'USD');
    await expect(deleteCurrency(database, 'AFN')).rejects.toMatchObject({ code: 'last_currency' });
  });
});

describe.each([
  ['an account', (books: TestBooks) => books.addAccount({ currencyCode: 'USD' })],
  ['an expense', (books: TestBooks) => books.addExpense({ currencyCode: 'USD' })],
])('a currency used by %s', (_record, addReference) => {
  let books: TestBooks;

  beforeEach(async () => {
    books = await createTestBooks();
    await addReference(books);
  });

  test('cannot be deleted', async () => {
    await expect(deleteCurrency(books.database, 'USD')).rejects.toMatchObject({ code: 'currency_in_use' });
  });

  test.each([{ code: 'CAD' }, { decimals: 0 }])('refuses the change %j', async (change) => {
    const update = updateCurrency(books.database, 'USD', { ...DOLLAR, ...change });
    await expect(update).rejects.toMatchObject({ code: 'currency_in_use' });
  });

  test('can be renamed', async () => {
    await updateCurrency(books.database, 'USD', { ...DOLLAR, name: 'Dollar' });
    expect((await getCurrency(books.database, 'USD')).name).toBe('Dollar');
  });
});

describe('convertToCurrencyInput', () => {
  test.each(LANGUAGES)('stores an unchanged preset as built-in in language=%s', (language) => {
    const input = convertToCurrencyInput(getPresetFormValues('USD', language), language);
    expect(input).toEqual({ ...DOLLAR, presetKey: 'USD' });
  });

  test.each([
    [{ decimals: 0 }, 'en', 'USD'],
    [{ symbol: 'US$' }, 'en', 'USD'],
    [{ name: 'Dollar' }, 'en', null],
    [{ code: 'CAD' }, 'en', null],
    [{ code: 'EUR' }, 'en', null],
    [{ symbol: 'ډالر' }, 'fa', null],
  ] as const)('after the change %j in language=%s, has presetKey=%s', (change, language, expectedPresetKey) => {
    const values = { ...getPresetFormValues('USD', language), ...change };
    expect(convertToCurrencyInput(values, language).presetKey).toBe(expectedPresetKey);
  });

  test('keeps the everyday word as the symbol after a rename in Dari', () => {
    const values = { ...getPresetFormValues('USD', 'fa'), name: 'دالر آبی' };
    expect(convertToCurrencyInput(values, 'fa').symbol).toBe('دالر');
  });
});
