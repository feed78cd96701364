import { formatAmount, MAX_AMOUNT, sumAmounts } from '@/src/shared/lib/money';

test.each([
  [1_300_00, 2, '1,300'],
  [12_50, 2, '12.50'],
  [1, 3, '0.001'],
  [0, 2, '0'],
  [-0, 2, '0'],
  [25_000, 0, '25,000'],
  [-250_00, 2, '−250'],
  [MAX_AMOUNT, 2, '9,999,999,999.99'],
])('formats %i with %i decimals as %s', (amount, decimals, expected) => {
  expect(formatAmount(amount, decimals, 'en')).toBe(expected);
});

test('uses Dari digits and separators', () => {
  expect(formatAmount(1_234_567_89, 2, 'fa')).toBe('۱٬۲۳۴٬۵۶۷٫۸۹');
});

test('keeps the Dari minus sign on the left with a direction mark', () => {
  expect(formatAmount(-250_00, 2, 'fa')).toBe('\u200e−۲۵۰');
});

test.each([
  [5_00, '+5'],
  [0, '0'],
])('formats %i with showPlusSign as %s', (amount, expected) => {
  expect(formatAmount(amount, 2, 'en', { showPlusSign: true })).toBe(expected);
});

test('keeps a zero fraction on request', () => {
  expect(formatAmount(1_300_00, 2, 'en', { showZeroFraction: true })).toBe('1,300.00');
});

test('refuses to format a fractional amount', () => {
  expect(() => formatAmount(0.5, 2, 'en')).toThrow(RangeError);
});

test('refuses a sum that is not a safe integer', () => {
  expect(() => sumAmounts([Number.MAX_SAFE_INTEGER, 2, -2])).toThrow(RangeError);
});
