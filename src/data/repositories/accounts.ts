import { and, eq, getTableColumns, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod/v3';

import { checkSafeAmount } from '@/src/shared/lib/money';

import type { Database, Orm } from '../database';
import { buildAmountSum, getInsertionOrder, hasRows, signedEntryAmount } from '../expressions';
import { acceptTypedText } from '../fields';
import { type Account, accountSchema, type Currency } from '../records';
import { requireRow, RuleError } from '../ruleError';
import { accounts, currencies, entries } from '../schema';
import { writeBooks } from '../writeBooks';

export const accountInputSchema = accountSchema
  .pick({ type: true, currencyCode: true, openingBalance: true, openingDate: true })
  .extend({ name: acceptTypedText(accountSchema.shape.name) });

export type AccountInput = z.infer<typeof accountInputSchema>;

export interface AccountWithBalance extends Account {
  currency: Currency;
  /** Opening balance plus deposits less withdrawals, future entries included. */
  balance: number;
}

function selectAccountsWithBalance(orm: Orm, condition?: SQL): Promise<AccountWithBalance[]> {
  const entryTotal = orm
    .select({ total: buildAmountSum(signedEntryAmount) })
    .from(entries)
    .where(eq(entries.accountId, accounts.id));
  return orm
    .select({
      ...getTableColumns(accounts),
      currency: currencies,
      balance: sql`${accounts.openingBalance} + ${entryTotal}`.mapWith(checkSafeAmount),
    })
    .from(accounts)
    .innerJoin(currencies, eq(currencies.code, accounts.currencyCode))
    .where(condition)
    .orderBy(getInsertionOrder(accounts));
}

export async function selectAccountWithBalance(orm: Orm, accountId: string): Promise<AccountWithBalance> {
  return requireRow(await selectAccountsWithBalance(orm, eq(accounts.id, accountId)), `accountId=${accountId}`);
}

export async function selectAccount(orm: Orm, accountId: string): Promise<Account> {
  return requireRow(await orm.select().from(accounts).where(eq(accounts.id, accountId)), `accountId=${accountId}`);
}

async function clearLastPaymentAccount(orm: Orm, accountId: string): Promise<void> {
  await orm
    .update(currencies)
    .set({ lastPaymentAccountId: null })
    .where(eq(currencies.lastPaymentAccountId, accountId));
}

/** Returns all accounts, archived ones included. */
export function listAccounts(database: Database): Promise<AccountWithBalance[]> {
  return database.read((orm) => selectAccountsWithBalance(orm));
}

/** Returns all accounts without their balances, so it reads no entry. */
export function listAccountRecords(database: Database): Promise<Account[]> {
  return database.read((orm) => orm.select().from(accounts));
}

export function getAccount(database: Database, accountId: string): Promise<AccountWithBalance> {
  return database.read((orm) => selectAccountWithBalance(orm, accountId));
}

export function createAccount(database: Database, input: AccountInput): Promise<string> {
  return writeBooks(database, async ({ orm, createId, timestamp }) => {
    const id = createId();
    const values = accountInputSchema.parse(input);
    await orm.insert(accounts).values({ ...values, id, createdAt: timestamp, updatedAt: timestamp });
    return id;
  });
}

export function updateAccount(database: Database, accountId: string, input: AccountInput): Promise<void> {
  return writeBooks(database, async ({ orm, timestamp }) => {
    const values = accountInputSchema.parse(input);
    const account = await selectAccount(orm, accountId);
    const isAccountEntry = eq(entries.accountId, accountId);

    if (values.currencyCode !== account.currencyCode) {
      if (await hasRows(orm, entries, isAccountEntry)) {
        throw new RuleError('account_currency_locked', `accountId=${accountId}`);
      }
      await clearLastPaymentAccount(orm, accountId);
    }
    if (await hasRows(orm, entries, and(isAccountEntry, lt(entries.date, values.openingDate)))) {
      throw new RuleError('opening_date_after_first_entry', `openingDate=${values.openingDate}`);
    }
    await orm
      .update(accounts)
      .set({ ...values, updatedAt: timestamp })
      .where(eq(accounts.id, accountId));
  });
}

export function setAccountArchived(database: Database, accountId: string, archived: boolean): Promise<void> {
  return writeBooks(database, async ({ orm, timestamp }) => {
    await orm.update(accounts).set({ archived, updatedAt: timestamp }).where(eq(accounts.id, accountId));
    if (archived) await clearLastPaymentAccount(orm, accountId);
  });
}

/**
 * Deletes the account and its entries. The expenses that it paid stay, and the other side of each of its
 * transfers becomes a plain entry, so no other balance changes. Without a note, it takes the account's name.
 */
export function deleteAccount(database: Database, accountId: string): Promise<void> {
  return writeBooks(database, async ({ orm, timestamp }) => {
    const { name } = await selectAccount(orm, accountId);
    const transferIds = orm.select({ id: entries.transferId }).from(entries).where(eq(entries.accountId, accountId));
    await orm
      .update(entries)
      .set({ transferId: null, note: sql`coalesce(nullif(${entries.note}, ''), ${name})`, updatedAt: timestamp })
      .where(inArray(entries.transferId, transferIds));
    await orm.delete(accounts).where(eq(accounts.id, accountId));
  });
}
