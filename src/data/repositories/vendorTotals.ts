import { count, eq } from 'drizzle-orm';

import type { Database } from '../database';
import { buildAmountSum, getInsertionOrder } from '../expressions';
import type { Currency, Vendor } from '../records';
import { currencies, expenses } from '../schema';
import type { ExpenseTotal } from './spending';
import { selectVendor } from './vendors';

export interface VendorTotal extends ExpenseTotal {
  currency: Currency;
}

export interface VendorProfile {
  vendor: Vendor;
  /** One total for each currency in which the vendor has expenses. It is empty for an unused vendor. */
  totals: VendorTotal[];
}

export function getVendorProfile(database: Database, vendorId: string): Promise<VendorProfile> {
  return database.read(async (orm) => ({
    vendor: await selectVendor(orm, vendorId),
    totals: await orm
      .select({ currency: currencies, total: buildAmountSum(expenses.amount), expenseCount: count() })
      .from(expenses)
      .innerJoin(currencies, eq(currencies.code, expenses.currencyCode))
      .where(eq(expenses.vendorId, vendorId))
      .groupBy(expenses.currencyCode)
      .orderBy(getInsertionOrder(currencies)),
  }));
}
