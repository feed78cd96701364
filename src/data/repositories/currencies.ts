import { eq, ne } from 'drizzle-orm';
import { z } from 'zod/v3';

import type { Database, Orm, Transaction } from '../database';
import { getInsertionOrder, hasRows } from '../expressions';
import { acceptTypedText, currencyCodeField } from '../fields';
import { CURRENCY_PRESETS, type CurrencyPresetKey } from '../presets';
import { type Currency, currencySchema } from '../records';
import { requireRow, RuleError } from '../ruleError';
import { accounts, currencies, expenses } from '../schema';
import { writeBooks } from '../writeBooks';

export const currencyInputSchema = z.object({
  code: z.string().toUpperCase().pipe(acceptTypedText(currencyCodeField)),
  name: acceptTypedText(currencySchema.shape.name),
  symbol: acceptTypedText(currencySchema.shape.symbol),
  decimals: currencySchema.shape.decimals,
  /** Null once the user has renamed a built-in currency. */
  presetKey: currencySchema.shape.presetKey,
});

export type CurrencyInput = z.infer<typeof currencyInputSchema>;

export async function selectCurrency(orm: Orm, code: string): Promise<Currency> {
  return requireRow(await orm.select().from(currencies).where(eq(currencies.code, code)), `currencyCode=${code}`);
}

async function hasCurrencyReferences(orm: Orm, code: string): Promise<boolean> {
  return (
    (await hasRows(orm, accounts, eq(accounts.currencyCode, code))) ||
    hasRows(orm, expenses, eq(expenses.currencyCode, code))
  );
}

async function assertCurrencyUnused(orm: Orm, code: string): Promise<void> {
  if (await hasCurrencyReferences(orm, code)) throw new RuleError('currency_in_use', `currencyCode=${code}`);
}

async function assertCodeAvailable(orm: Orm, code: string): Promise<void> {
  if (await hasRows(orm, currencies, eq(currencies.code, code))) {
    throw new RuleError('currency_code_taken', `currencyCode=${code}`);
  }
}

async function insertCurrency({ orm, timestamp }: Transaction, input: CurrencyInput): Promise<string> {
  const values = currencyInputSchema.parse(input);
  await assertCodeAvailable(orm, values.code);
  await orm.insert(currencies).values({ ...values, createdAt: timestamp });
  return values.code;
}

export function insertPresetCurrency(transaction: Transaction, presetKey: CurrencyPresetKey): Promise<string> {
  return insertCurrency(transaction, { ...CURRENCY_PRESETS[presetKey], code: presetKey, presetKey });
}

export function listCurrencies(database: Database): Promise<Currency[]> {
  return database.read((orm) => orm.select().from(currencies).orderBy(getInsertionOrder(currencies)));
}

export function getCurrency(database: Database, code: string): Promise<Currency> {
  return database.read((orm) => selectCurrency(orm, code));
}

/** A currency in use cannot be deleted, and its code and decimals are locked. */
export function isCurrencyUsed(database: Database, code: string): Promise<boolean> {
  return database.read((orm) => hasCurrencyReferences(orm, code));
}

/** Returns the stored, upper-cased code. */
export function createCurrency(database: Database, input: CurrencyInput): Promise<string> {
  return writeBooks(database, (transaction) => insertCurrency(transaction, input));
}

export function updateCurrency(database: Database, code: string, input: CurrencyInput): Promise<void> {
  return writeBooks(database, async ({ orm }) => {
    const values = currencyInputSchema.parse(input);
    const currency = await selectCurrency(orm, code);
    if (values.code !== code || values.decimals !== currency.decimals) await assertCurrencyUnused(orm, code);
    if (values.code !== code) await assertCodeAvailable(orm, values.code);
    await orm.update(currencies).set(values).where(eq(currencies.code, code));
  });
}

export function deleteCurrency(database: Database, code: string): Promise<void> {
  return writeBooks(database, async ({ orm }) => {
    await assertCurrencyUnused(orm, code);
    if (!(await hasRows(orm, currencies, ne(currencies.code, code)))) {
      throw new RuleError('last_currency', `currencyCode=${code}`);
    }
    await orm.delete(currencies).where(eq(currencies.code, code));
  });
}
