import type { Currency } from '@/src/data/records';

const RATE_DECIMALS = 4;

export interface CurrencyAmount {
  /** Positive minor units. */
  amount: number;
  currency: Currency;
}

/** One unit of `baseCurrency` equals `rate` units of `quoteCurrency`. */
export interface ExchangeRate {
  baseCurrency: Currency;
  quoteCurrency: Currency;
  /** An ASCII decimal of at least 1, rounded half up, with two to four decimal places. */
  rate: string;
}

function formatQuotient(dividend: bigint, divisor: bigint): string {
  const digits = String((dividend * BigInt(10 ** RATE_DECIMALS) + divisor / 2n) / divisor);
  return `${digits.slice(0, -RATE_DECIMALS)}.${digits.slice(-RATE_DECIMALS).replace(/0{1,2}$/, '')}`;
}

/** Returns the rate that two exchanged amounts imply. The more valuable currency is the base in either direction. */
export function getImpliedRate(left: CurrencyAmount, right: CurrencyAmount): ExchangeRate {
  // Scaling each amount by the other's decimals gives both the same scale.
  const leftValue = BigInt(left.amount) * BigInt(10 ** right.currency.decimals);
  const rightValue = BigInt(right.amount) * BigInt(10 ** left.currency.decimals);
  return leftValue <= rightValue
    ? { baseCurrency: left.currency, quoteCurrency: right.currency, rate: formatQuotient(rightValue, leftValue) }
    : { baseCurrency: right.currency, quoteCurrency: left.currency, rate: formatQuotient(leftValue, rightValue) };
}
