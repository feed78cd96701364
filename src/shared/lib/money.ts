import { formatDecimal } from './digits';
import { LEFT_TO_RIGHT_MARK } from './direction';
import type { Language } from './language';

/** The largest single amount, in minor units. */
export const MAX_AMOUNT = 10 ** 12 - 1;

export interface AmountFormatOptions {
  /** Prefixes a positive amount with `+`. A negative amount always has its sign. */
  showPlusSign?: boolean;
  /** Keeps an all-zero fraction, so that a table column lines up. */
  showZeroFraction?: boolean;
}

/** Returns `amount`, or throws if it has lost integer precision. */
export function checkSafeAmount(amount: number): number {
  if (!Number.isSafeInteger(amount)) {
    throw new RangeError(`amount must be a safe integer, received ${amount}`);
  }
  return amount;
}

/** Adds amounts in minor units, and throws instead of rounding. */
export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => checkSafeAmount(total + amount), 0);
}

/** Returns the magnitude of `amount` as an ASCII decimal: 1250 with 2 `decimals` is `12.50`, and 1200 is `12`. */
export function convertToDecimalText(amount: number, decimals: number, showZeroFraction = false): string {
  const digits = String(Math.abs(checkSafeAmount(amount))).padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals);
  const hasFraction = decimals > 0 && (showZeroFraction || amount % 10 ** decimals !== 0);
  return hasFraction ? `${whole}.${digits.slice(-decimals)}` : whole;
}

/** Puts `sign` on the left of `figure` in both languages. */
export function prefixSign(sign: '+' | '−', figure: string, language: Language): string {
  return (language === 'fa' ? LEFT_TO_RIGHT_MARK : '') + sign + figure;
}

/** Formats `amount`, in minor units, without its currency unit. */
export function formatAmount(
  amount: number,
  decimals: number,
  language: Language,
  { showPlusSign = false, showZeroFraction = false }: AmountFormatOptions = {},
): string {
  const magnitude = formatDecimal(convertToDecimalText(amount, decimals, showZeroFraction), language);
  if (amount === 0 || (amount > 0 && !showPlusSign)) return magnitude;
  return prefixSign(amount < 0 ? '−' : '+', magnitude, language);
}
