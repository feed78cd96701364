import type { Currency } from '@/src/data/records';
import { getImpliedRate } from '@/src/features/accounts/lib/exchangeRate';
import { MAX_AMOUNT } from '@/src/shared/lib/money';

function buildCurrency(code: string, decimals: number): Currency {
  return { code, decimals, name: code, symbol: '', presetKey: null, lastPaymentAccountId: null, createdAt: '' };
}

describe.each([
  { baseAmount: 500_00, baseDecimals: 2, quoteAmount: 33_100_00, quoteDecimals: 2, rate: '66.20' },
  { baseAmount: 100_00, baseDecimals: 2, quoteAmount: 7_000_00, quoteDecimals: 2, rate: '70.00' },
  { baseAmount: 1_000_00, baseDecimals: 2, quoteAmount: 1_085_00, quoteDecimals: 2, rate: '1.085' },
  { baseAmount: 3_00, baseDecimals: 2, quoteAmount: 200_00, quoteDecimals: 2, rate: '66.6667' },
  { baseAmount: 1_000_00, baseDecimals: 2, quoteAmount: 1_000_05, quoteDecimals: 2, rate: '1.0001' },
  { baseAmount: 1_000_00, baseDecimals: 2, quoteAmount: 4_000, quoteDecimals: 0, rate: '4.00' },
  { baseAmount: 7, baseDecimals: 3, quoteAmount: MAX_AMOUNT - 1, quoteDecimals: 0, rate: '142857142856857.1429' },
])('an exchange at $rate', ({ baseAmount, baseDecimals, quoteAmount, quoteDecimals, rate }) => {
  const base = { amount: baseAmount, currency: buildCurrency('BASE', baseDecimals) };
  const quote = { amount: quoteAmount, currency: buildCurrency('QUOTE', quoteDecimals) };
  const expectedRate = { baseCurrency: base.currency, quoteCurrency: quote.currency, rate };

  test('implies that rate', () => {
    expect(getImpliedRate(base, quote)).toEqual(expectedRate);
  });

  test('implies the same rate in the other direction', () => {
    expect(getImpliedRate(quote, base)).toEqual(expectedRate);
  });
});
