// Field rules, declared once for tables, records and forms. An issue message is a key of `errors.fields`.
import { z } from 'zod/v3';

import { MAX_AMOUNT } from '@/src/shared/lib/money';
import { normalizeUserText } from '@/src/shared/lib/userText';

export const ACCOUNT_TYPES = ['cash', 'bank', 'sarafi'] as const;
export const ENTRY_KINDS = ['deposit', 'withdrawal'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type AccountType = (typeof ACCOUNT_TYPES)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const TEXT_LIMITS = {
  accountName: 60,
  categoryName: 40,
  currencyName: 40,
  currencySymbol: 10,
  note: 200,
  reportHeaderName: 60,
  vendorName: 60,
} as const;

export const MAX_CURRENCY_DECIMALS = 3;
export const MAX_RECEIPT_COUNT = 3;

export function createOptionalTextField(maxLength: number): z.ZodString {
  return z.string().max(maxLength, 'text_too_long');
}

export function createRequiredTextField(maxLength: number): z.ZodString {
  return createOptionalTextField(maxLength).min(1, 'required');
}

/** Accepts text as typed or pasted, and normalizes it before `field` checks it. */
export function acceptTypedText(field: z.ZodString): z.ZodType<string> {
  return z.string().transform(normalizeUserText).pipe(field);
}

/** Like `z.enum`, for a list that is computed and so is not typed as a tuple. */
export function createChoiceField<Value extends string>(values: Value[]): z.ZodType<Value> {
  return z.custom<Value>((value) => values.includes(value));
}

export const idField = z.string().uuid('choice_required');
/** A day of the years 1900 to 2199. Far outside them, the calendar conversions fail. */
export const dateField = z
  .string()
  .date()
  .regex(/^(19|20|21)/);
export const timestampField = z.string().datetime();
export const amountField = z.number().int().min(1).max(MAX_AMOUNT);
export const signedAmountField = z.number().int().min(-MAX_AMOUNT).max(MAX_AMOUNT);
export const positiveIntegerField = z.number().int().safe().min(1);
export const noteField = createOptionalTextField(TEXT_LIMITS.note);
export const reportHeaderNameField = createOptionalTextField(TEXT_LIMITS.reportHeaderName);
export const currencyCodeField = z.string().regex(/^[A-Z]{3,5}$/, 'currency_code_format');

/** A file name in the photo directory. It has no path separator, so it cannot point outside that directory. */
export const photoPathField = z.string().regex(/^[\w-]{1,64}\.jpg$/, 'photo_path_format');
