import { type AmountKey, applyAmountKey, getAmountDisplay } from '@/src/shared/lib/amountEditing';
import { isolateLeftToRight } from '@/src/shared/lib/direction';

const FORMAT = { decimals: 2, units: ['AFN'] };

test.each<[string, AmountKey, string]>([
  ['', '5', '5'],
  ['0', '5', '5'],
  ['', '000', '0'],
  ['5', '000', '5000'],
  ['', '.', '0.'],
  ['1.5', '.', '1.5'],
  ['1.5+', '.', '1.5+0.'],
  ['0.', '0', '0.0'],
  ['', '×', ''],
  ['5+', '×', '5×'],
  ['12', 'backspace', '1'],
  ['1,300', 'backspace', '130'],
  ['۱٬۳۰۰ AFN', '5', '13005'],
])('turns %j and the key %s into %j', (text, key, expected) => {
  expect(applyAmountKey(text, key, FORMAT)).toBe(expected);
});

test.each([
  ['', '0'],
  ['50000', '50,000'],
  ['1300.', '1,300.'],
  ['12.5', '12.5'],
  ['5k', '5k'],
])('shows the text %j as %s', (text, figure) => {
  expect(getAmountDisplay(text, FORMAT, 'en')).toEqual({ figure, expression: null });
});

test('shows an expression left to right under its result', () => {
  expect(getAmountDisplay('1800×4', FORMAT, 'fa')).toEqual({
    figure: '۷٬۲۰۰',
    expression: isolateLeftToRight('۱٬۸۰۰ × ۴'),
  });
});
