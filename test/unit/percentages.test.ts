import * as fc from 'fast-check';

import { i18n } from '@/src/i18n/i18n';
import type { Language } from '@/src/shared/lib/language';
import { sumAmounts } from '@/src/shared/lib/money';
import { addPercentages, formatShare } from '@/src/shared/lib/percentages';

const getPercentages = (totals: number[]) =>
  addPercentages(totals.map((total) => ({ total }))).map((row) => row.percentage);

test.each([
  { totals: [], expected: [] },
  { totals: [7], expected: [100] },
  { totals: [1, 1, 1], expected: [34, 33, 33] },
  { totals: [5, 3], expected: [63, 37] },
  { totals: [466, 267, 267], expected: [46, 27, 27] },
  { totals: [600, 399, 1], expected: [60, 40, 0] },
])('splits $totals into $expected', ({ totals, expected }) => {
  expect(getPercentages(totals)).toEqual(expected);
});

describe('for any totals', () => {
  const amounts = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 10 ** 14 }));
  const totalLists = fc.array(amounts, { minLength: 1, maxLength: 80, size: 'max' });
  const assertForTotals = (assertTotals: (totals: number[]) => void) =>
    fc.assert(fc.property(totalLists, assertTotals), { seed: 1405 });

  test('the percentages add up to 100', () =>
    assertForTotals((totals) => expect(sumAmounts(getPercentages(totals))).toBe(100)));

  test('each percentage is less than one point from the exact share', () =>
    assertForTotals((totals) => {
      const exactShares = totals.map((total) => (100 * total) / sumAmounts(totals));
      const errors = getPercentages(totals).map((percentage, index) => Math.abs(percentage - exactShares[index]!));
      expect(Math.max(...errors)).toBeLessThan(1);
    }));
});

test.each<[number, Language, string]>([
  [29, 'en', '29%'],
  [29, 'fa', '\u200e۲۹٪'],
  [0, 'en', '<1%'],
  [0, 'fa', 'کمتر از \u200e۱٪'],
])('formats percentage=%i in language=%s as %s', (percentage, language, expected) => {
  expect(formatShare(percentage, language, i18n.getFixedT(language))).toBe(expected);
});
