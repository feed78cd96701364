// The stored records. Repositories derive their input schemas from these, and restore validates against them.
import { z } from 'zod/v3';

import {
  ACCOUNT_TYPES,
  amountField,
  createChoiceField,
  createOptionalTextField,
  createRequiredTextField,
  currencyCodeField,
  dateField,
  ENTRY_KINDS,
  idField,
  MAX_CURRENCY_DECIMALS,
  noteField,
  photoPathField,
  positiveIntegerField,
  signedAmountField,
  TEXT_LIMITS,
  timestampField,
} from './fields';
import { CATEGORY_ICON_NAMES, CATEGORY_PRESET_KEYS, CURRENCY_PRESET_KEYS } from './presets';

export const currencySchema = z.object({
  code: currencyCodeField,
  name: createRequiredTextField(TEXT_LIMITS.currencyName),
  // Amount fields ignore the symbol, so it must not be readable as part of a number.
  symbol: createOptionalTextField(TEXT_LIMITS.currencySymbol).regex(
    /^([\p{L}\p{Sc}][^\p{N}]*)?$/u,
    'currency_symbol_format',
  ),
  decimals: z.number().int().min(0).max(MAX_CURRENCY_DECIMALS),
  presetKey: createChoiceField(CURRENCY_PRESET_KEYS).nullable(),
  lastPaymentAccountId: idField.nullable(),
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
  expenseId: idField.nullable(),
  transferId: idField.nullable(),
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const categorySchema = z.object({
  id: idField,
  name: createRequiredTextField(TEXT_LIMITS.categoryName),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  icon: createChoiceField(CATEGORY_ICON_NAMES),
  presetKey: createChoiceField(CATEGORY_PRESET_KEYS).nullable(),
  archived: z.boolean(),
});

export const vendorSchema = z.object({
  id: idField,
  name: createRequiredTextField(TEXT_LIMITS.vendorName),
  /** E.164, or empty. */
  whatsapp: z.string().regex(/^(\+[1-9]\d{4,14})?$/, 'phone_number_invalid'),
  photoPath: photoPathField.nullable(),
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
  vendorId: idField.nullable(),
  description: noteField,
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const photoSchema = z.object({
  path: photoPathField,
  width: positiveIntegerField,
  height: positiveIntegerField,
});

export const receiptPhotoSchema = photoSchema.extend({ id: idField, expenseId: idField });

export type Currency = z.infer<typeof currencySchema>;
export type Account = z.infer<typeof accountSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Category = z.infer<typeof categorySchema>;
export type Vendor = z.infer<typeof vendorSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type ReceiptPhoto = z.infer<typeof receiptPhotoSchema>;
