import { z } from 'zod/v3';

import type { Currency } from '@/src/data/records';

import { type AmountRefusal, parseAmount } from '../lib/amountParser';
import { getAmountFormat } from '../lib/recordNames';

/** Returns the key of `errors.fields` that explains `reason`. */
export function getAmountErrorCode(reason: AmountRefusal, currency: Currency): string {
  return reason === 'too_many_decimals' && currency.decimals === 0 ? 'no_decimals' : reason;
}

/** A form field that holds typed text and yields minor units of `currency`. */
export function createAmountTextField(
  currency: Currency,
  { allowZero = false } = {},
): z.ZodType<number, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, { ...getAmountFormat(currency), allowZero });
    if (result.isValid) return result.amount;
    // An empty field shows a zero.
    if (allowZero && result.reason === 'empty') return 0;
    context.addIssue({ code: 'custom', message: getAmountErrorCode(result.reason, currency) });
    return z.NEVER;
  });
}

/** Returns the minor units typed so far, or null while `text` is not a positive amount. */
export function findTypedAmount(text: string, currency: Currency): number | null {
  const result = parseAmount(text, getAmountFormat(currency));
  return result.isValid ? result.amount : null;
}
