// The stored records. Repositories derive their input schemas from these, and restore validates against them.
import * as z from 'zod/mini';

import {
  ACCOUNT_TYPES,
  amountField,
  createOptionalTextField,
  createRequiredTextField,
  currencyCodeField,
  dateField,
  ENTRY_KINDS,
  idField,
  noteField,
  photoPathField,
  positiveIntegerField,
  signedAmountField,
  TEXT_LIMITS,
  timestampField,
} from './fields';
import { CATEGORY_ICONS, CATEGORY_PRESET_KEYS, CURRENCY_PRESET_KEYS } from './presets';

export const currencySchema = z.object({
  code: currencyCodeField,
  name: createRequiredTextField(TEXT_LIMITS.currencyName),
  // Amount fields ignore the symbol, so it must not be readable as part of a number.
  symbol: createOptionalTextField(TEXT_LIMITS.currencySymbol).check(
    z.regex(/^([\p{L}\p{Sc}][^\p{N}]*)?$/u, 'currency_symbol_format'),
  ),
  decimals: z.int().check(z.minimum(0), z.maximum(3)),
  presetKey: z.nullable(z.enum(CURRENCY_PRESET_KEYS)),
  lastPaymentAccountId: z.nullable(idField),
  createdAt: timestampField,
});

export const accountSchema = z.object({
  id: idField,
  name: createRequiredTextField(TEXT_LIMITS.accountName),
  type: z.enum(ACCOUNT_TYPES),
  currencyCode: currencyCodeField,
  openingBalance: signedAmountField,
  openingDate: dateField,
  archived: z.boolean(),
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const entrySchema = z.object({
  sequenceNumber: positiveIntegerField,
  id: idField,
  accountId: idField,
  kind: z.enum(ENTRY_KINDS),
  amount: amountField,
  date: dateField,
  note: noteField,
  expenseId: z.nullable(idField),
  transferId: z.nullable(idField),
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const categorySchema = z.object({
  id: idField,
  name: createRequiredTextField(TEXT_LIMITS.categoryName),
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  icon: z.enum(CATEGORY_ICONS),
  presetKey: z.nullable(z.enum(CATEGORY_PRESET_KEYS)),
  archived: z.boolean(),
});

export const vendorSchema = z.object({
  id: idField,
  name: createRequiredTextField(TEXT_LIMITS.vendorName),
  /** E.164, or empty. */
  whatsapp: z.string().check(z.regex(/^(\+[1-9]\d{4,14})?$/, 'phone_number_invalid')),
  photoPath: z.nullable(photoPathField),
  archived: z.boolean(),
});

/** `searchText` is derived from the description, so it is a column but not part of the record. */
export const expenseSchema = z.object({
  sequenceNumber: positiveIntegerField,
  id: idField,
  currencyCode: currencyCodeField,
  amount: amountField,
  date: dateField,
  categoryId: idField,
  vendorId: z.nullable(idField),
  description: noteField,
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const photoSchema = z.object({
  path: photoPathField,
  width: positiveIntegerField,
  height: positiveIntegerField,
});

export const receiptPhotoSchema = z.extend(photoSchema, { id: idField, expenseId: idField });

export type Currency = z.infer<typeof currencySchema>;
export type Account = z.infer<typeof accountSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Category = z.infer<typeof categorySchema>;
export type Vendor = z.infer<typeof vendorSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type ReceiptPhoto = z.infer<typeof receiptPhotoSchema>;
