import { eq } from 'drizzle-orm';
import { z } from 'zod/v3';

import { sortByName } from '@/src/shared/lib/nameOrder';

import type { Database, Orm } from '../database';
import { getInsertionOrder, hasRows } from '../expressions';
import { acceptTypedText } from '../fields';
import { type Vendor, vendorSchema } from '../records';
import { requireRow, RuleError } from '../ruleError';
import { expenses, vendors } from '../schema';
import { writeBooks } from '../writeBooks';

export const vendorInputSchema = z.object({
  name: acceptTypedText(vendorSchema.shape.name),
  whatsapp: vendorSchema.shape.whatsapp,
  /** The file must exist in the photo directory before the row is written. */
  photoPath: vendorSchema.shape.photoPath,
});

export type VendorInput = z.infer<typeof vendorInputSchema>;

export function selectVendors(orm: Orm): Promise<Vendor[]> {
  return orm.select().from(vendors).orderBy(getInsertionOrder(vendors));
}

export async function selectVendor(orm: Orm, vendorId: string): Promise<Vendor> {
  return requireRow(await orm.select().from(vendors).where(eq(vendors.id, vendorId)), `vendorId=${vendorId}`);
}

/** Returns all vendors by name, archived ones included. */
export async function listVendors(database: Database): Promise<Vendor[]> {
  return sortByName(await database.read(selectVendors));
}

export function getVendor(database: Database, vendorId: string): Promise<Vendor> {
  return database.read((orm) => selectVendor(orm, vendorId));
}

export function createVendor(database: Database, input: VendorInput): Promise<string> {
  return writeBooks(database, async ({ orm, createId }) => {
    const id = createId();
    await orm.insert(vendors).values({ ...vendorInputSchema.parse(input), id });
    return id;
  });
}

export function updateVendor(database: Database, vendorId: string, input: VendorInput): Promise<void> {
  return writeBooks(database, async ({ orm, deletePhotosAfterCommit }) => {
    const values = vendorInputSchema.parse(input);
    const { photoPath } = await selectVendor(orm, vendorId);
    await orm.update(vendors).set(values).where(eq(vendors.id, vendorId));
    if (photoPath !== null && photoPath !== values.photoPath) deletePhotosAfterCommit([photoPath]);
  });
}

export async function setVendorArchived(database: Database, vendorId: string, archived: boolean): Promise<void> {
  await writeBooks(database, ({ orm }) => orm.update(vendors).set({ archived }).where(eq(vendors.id, vendorId)));
}

export function deleteVendor(database: Database, vendorId: string): Promise<void> {
  return writeBooks(database, async ({ orm, deletePhotosAfterCommit }) => {
    const { photoPath } = await selectVendor(orm, vendorId);
    if (await hasRows(orm, expenses, eq(expenses.vendorId, vendorId))) {
      throw new RuleError('vendor_in_use', `vendorId=${vendorId}`);
    }
    await orm.delete(vendors).where(eq(vendors.id, vendorId));
    if (photoPath !== null) deletePhotosAfterCommit([photoPath]);
  });
}
