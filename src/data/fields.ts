// Field rules, declared once for tables, records and forms. An issue message is a key of `errors.fields`.
import * as z from 'zod/mini';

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

export const MAX_RECEIPT_COUNT = 3;

export function createOptionalTextField(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength, 'text_too_long'));
}

export function createRequiredTextField(maxLength: number): z.ZodMiniString<string> {
  return createOptionalTextField(maxLength).check(z.minLength(1, 'required'));
}

/** Accepts text as typed or pasted, and normalizes it before `field` checks it. */
export function acceptTypedText(field: z.ZodMiniString<string>): z.ZodMiniType<string, string> {
  return z.pipe(z.string().check(z.overwrite(normalizeUserText)), field);
}

export const idField = z.guid('choice_required');
/** A day of the years 1900 to 2199. Far outside them, the calendar conversions fail. */
export const dateField = z.iso.date().check(z.regex(/^(19|20|21)/));
export const timestampField = z.iso.datetime();
export const amountField = z.int().check(z.minimum(1), z.maximum(MAX_AMOUNT));
export const signedAmountField = z.int().check(z.minimum(-MAX_AMOUNT), z.maximum(MAX_AMOUNT));
export const positiveIntegerField = z.int().check(z.minimum(1));
export const noteField = createOptionalTextField(TEXT_LIMITS.note);
export const reportHeaderNameField = createOptionalTextField(TEXT_LIMITS.reportHeaderName);
export const currencyCodeField = z.string().check(z.regex(/^[A-Z]{3,5}$/, 'currency_code_format'));

/** A file name in the photo directory. It has no path separator, so it cannot point outside that directory. */
export const photoPathField = z.string().check(z.regex(/^[\w-]{1,64}\.jpg$/));
