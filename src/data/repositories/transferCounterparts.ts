import { and, eq, inArray, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Orm } from '../database';
import type { Currency } from '../records';
import { accounts, currencies, entries } from '../schema';

/** The other entry of a transfer. */
export interface TransferCounterpart {
  accountName: string;
  amount: number;
  currency: Currency;
  /** True if `currency` differs from that of the entry being described. */
  isExchange: boolean;
}

const ownEntries = alias(entries, 'own_entries');
const ownAccounts = alias(accounts, 'own_accounts');

/** Returns the counterpart of each of `entryIds`, by that id. */
export async function selectTransferCounterparts(
  orm: Orm,
  entryIds: string[],
): Promise<Map<string, TransferCounterpart>> {
  if (entryIds.length === 0) return new Map();
  const rows = await orm
    .select({
      entryId: ownEntries.id,
      accountName: accounts.name,
      amount: entries.amount,
      currency: currencies,
      isExchange: ne(accounts.currencyCode, ownAccounts.currencyCode).mapWith(Boolean),
    })
    .from(ownEntries)
    .innerJoin(ownAccounts, eq(ownAccounts.id, ownEntries.accountId))
    .innerJoin(entries, and(eq(entries.transferId, ownEntries.transferId), ne(entries.kind, ownEntries.kind)))
    .innerJoin(accounts, eq(accounts.id, entries.accountId))
    .innerJoin(currencies, eq(currencies.code, accounts.currencyCode))
    .where(inArray(ownEntries.id, entryIds));
  return new Map(rows.map(({ entryId, ...counterpart }) => [entryId, counterpart]));
}
