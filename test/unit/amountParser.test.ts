import * as fc from 'fast-check';

import { CURRENCY_PRESET_KEYS, CURRENCY_PRESETS } from '@/src/data/presets';
import { parseAmount } from '@/src/shared/lib/amountParser';
import { LANGUAGES } from '@/src/shared/lib/language';
import { formatAmount, MAX_AMOUNT } from '@/src/shared/lib/money';
import { getAmountFormat } from '@/src/shared/lib/recordNames';

import { cases } from '../fixtures/amountCases.json';

function getFormat(code: string, decimals: number) {
  const presetKey = CURRENCY_PRESET_KEYS.find((key) => key === code) ?? null;
  const symbol = presetKey ? CURRENCY_PRESETS[presetKey].symbol : '';
  return getAmountFormat({ code, name: code, symbol, decimals, presetKey, lastPaymentAccountId: null, createdAt: '' });
}

const AFN = getFormat('AFN', 2);

test.each(cases)('reads $input in $currency as $expected', ({ input, currency, decimals, expected, reason }) => {
  expect(parseAmount(input, getFormat(currency, decimals))).toEqual(
    expected === null ? { isValid: false, reason } : { isValid: true, amount: expected },
  );
});

test.each(['500 afn', 'AFN 500', '؋ ۵۰۰', '500 Afs', '۵۰۰ افغاني', '۵۰۰ افغانۍ', '500\tAFN'])(
  'ignores the unit in %s',
  (text) => {
    expect(parseAmount(text, AFN)).toEqual({ isValid: true, amount: 500_00 });
  },
);

test.each(['Afs.50', 'Af. 50', '50 Afs.'])('reads the point in %s as part of the abbreviated unit', (text) => {
  expect(parseAmount(text, AFN)).toEqual({ isValid: true, amount: 50_00 });
});

test.each(['$.50', 'USD .50'])('reads the point in %s as the decimal point', (text) => {
  expect(parseAmount(text, getFormat('USD', 2))).toEqual({ isValid: true, amount: 50 });
});

test('ignores a unit that was saved with Arabic letters', () => {
  expect(parseAmount('500 ريال', { decimals: 0, units: ['ريال'] })).toEqual({ isValid: true, amount: 500 });
});

test.each([
  ['1800×4', 7_200_00],
  ['100+20×3', 160_00],
  ['100−20×3+5', 45_00],
  ['1,800 * 4 - 200', 7_000_00],
  ['0.1+0.2', 30],
  ['500+', 500_00],
  ['5−10+20', 15_00],
])('evaluates %s', (text, amount) => {
  expect(parseAmount(text, AFN)).toEqual({ isValid: true, amount });
});

test.each([
  ['0.05×0.5', 2, 3],
  ['0.05×0.49', 2, 2],
  ['2.5×15', 0, 38],
])('rounds the product %s half up at %i decimals', (text, decimals, amount) => {
  expect(parseAmount(text, getFormat('XXX', decimals))).toEqual({ isValid: true, amount });
});

test.each([
  ['5−10', 'negative'],
  ['5−5', 'zero'],
  ['5××2', 'not_a_number'],
  ['×', 'not_a_number'],
  ['1.300×2', 'too_many_decimals'],
  ['9999999×9999999', 'too_large'],
])('refuses the expression %s as %s', (text, reason) => {
  expect(parseAmount(text, AFN)).toEqual({ isValid: false, reason });
});

test.each([
  ['500\n200', 'not_a_number'],
  ['500\t200', 'not_a_number'],
  ['1,300 500', 'invalid_grouping'],
])('refuses the two amounts in %j as %s', (text, reason) => {
  expect(parseAmount(text, AFN)).toEqual({ isValid: false, reason });
});

test('refuses overlong text before reading it', () => {
  expect(parseAmount('9×'.repeat(100_000), AFN)).toEqual({ isValid: false, reason: 'too_long' });
});

test('accepts zero where the field allows it', () => {
  expect(parseAmount('۰', { ...AFN, allowZero: true })).toEqual({ isValid: true, amount: 0 });
});

test('reads back every amount that the app formats', () => {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT });
  fc.assert(
    fc.property(amounts, fc.nat(3), fc.constantFrom(...LANGUAGES), (amount, decimals, language) => {
      const text = formatAmount(amount, decimals, language);
      expect(parseAmount(text, { decimals, units: [] })).toEqual({ isValid: true, amount });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
