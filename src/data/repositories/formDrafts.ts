import { z } from 'zod/v3';

import type { Database, Orm } from '../database';
import { currencyCodeField, dateField, idField, MAX_RECEIPT_COUNT, photoPathField } from '../fields';
import { photoSchema } from '../records';
import { settings } from '../schema';
import { updateSettings } from './settings';

// A draft holds text as typed, which need not be valid yet.
const expenseValuesSchema = z.object({
  currencyCode: currencyCodeField,
  amount: z.string(),
  date: dateField,
  categoryId: z.string(),
  vendorId: idField.nullable(),
  description: z.string(),
  paymentAccountId: z.string().nullable(),
  receipts: z.array(photoSchema).max(MAX_RECEIPT_COUNT),
});

const vendorValuesSchema = z.object({ name: z.string(), whatsapp: z.string(), photoPath: photoPathField.nullable() });

const draftFields = { recordId: idField.optional(), isPickerOpen: z.boolean() };

const formDraftsSchema = z.object({
  expense: z.object({ ...draftFields, values: expenseValuesSchema }).optional(),
  vendor: z.object({ ...draftFields, values: vendorValuesSchema }).optional(),
});

export interface DraftValues {
  expense: z.infer<typeof expenseValuesSchema>;
  vendor: z.infer<typeof vendorValuesSchema>;
}

export type FormName = keyof DraftValues;

export interface FormDraft<Name extends FormName> {
  /** The record being edited. A new record has none. */
  recordId?: string;
  /** True if this form was waiting for the camera or the photo library. */
  isPickerOpen: boolean;
  values: DraftValues[Name];
}

/** Both are present when the vendor form was opened from the expense form. */
export type FormDrafts = { [Name in FormName]?: FormDraft<Name> };

function parseFormDrafts(json: string): FormDrafts {
  try {
    return formDraftsSchema.parse(JSON.parse(json));
  } catch {
    // Another version of the app may have written the draft, and that must not block start-up.
    return {};
  }
}

export function hasAnyDraft({ expense, vendor }: FormDrafts): boolean {
  return expense !== undefined || vendor !== undefined;
}

export function getDraftPhotoPaths({ expense, vendor }: FormDrafts): string[] {
  const receiptPaths = expense?.values.receipts.map((receipt) => receipt.path) ?? [];
  return vendor?.values.photoPath ? [...receiptPaths, vendor.values.photoPath] : receiptPaths;
}

export async function selectFormDrafts(orm: Orm): Promise<FormDrafts> {
  const [row] = await orm.select({ json: settings.formDraft }).from(settings);
  return row?.json ? parseFormDrafts(row.json) : {};
}

/** Replaces the saved drafts. */
export function saveFormDrafts(database: Database, drafts: FormDrafts): Promise<void> {
  return updateSettings(database, { formDraft: hasAnyDraft(drafts) ? JSON.stringify(drafts) : null });
}

/** Returns the saved drafts and clears them, so that each is recovered once. */
export async function takeFormDrafts(database: Database): Promise<FormDrafts> {
  const drafts = await database.read(selectFormDrafts);
  if (hasAnyDraft(drafts)) await saveFormDrafts(database, {});
  return drafts;
}
