import * as fc from 'fast-check';

import { listAccounts, setAccountArchived } from '@/src/data/repositories/accounts';
import { getCurrency } from '@/src/data/repositories/currencies';
import type { MonthSpending } from '@/src/data/repositories/spending';
import { getCashOnHand } from '@/src/features/dashboard/lib/cashOnHand';
import { formatAxisTick, getAxisTicks } from '@/src/features/dashboard/lib/chartAxis';
import { buildBarLayouts, PLOT_HEIGHT } from '@/src/features/dashboard/lib/chartBars';
import { i18n } from '@/src/i18n/i18n';
import type { Language } from '@/src/shared/lib/language';
import { sumAmounts } from '@/src/shared/lib/money';

import { createTestBooks, type TestBooks } from '../support/books';

describe('getCashOnHand', () => {
  const getAfghaniCashOnHand = async ({ database }: TestBooks) =>
    getCashOnHand(await listAccounts(database), await getCurrency(database, 'AFN'));

  test('sums one currency by account type, debts included', async () => {
    const books = await createTestBooks();
    await books.addAccount({ type: 'sarafi', openingBalance: -50 });
    await books.addAccount({ openingBalance: 100 });
    await books.addAccount({ openingBalance: 200 });
    await books.addAccount({ currencyCode: 'USD', openingBalance: 7 });
    expect(await getAfghaniCashOnHand(books)).toMatchObject({
      total: 250,
      subtotals: [
        { type: 'cash', total: 300 },
        { type: 'sarafi', total: -50 },
      ],
    });
  });

  test('excludes archived accounts', async () => {
    const books = await createTestBooks();
    await setAccountArchived(books.database, await books.addAccount({ openingBalance: 100 }), true);
    expect(await getAfghaniCashOnHand(books)).toMatchObject({ total: 0, subtotals: [] });
  });
});

describe('the chart axis', () => {
  test.each([
    [0, 2, [0, 1_00]],
    [50, 2, [0, 1_00]],
    [7, 0, [0, 2, 4, 6, 8]],
    [250_00, 2, [0, 100_00, 200_00, 300_00]],
    [80_000_00, 2, [0, 20_000_00, 40_000_00, 60_000_00, 80_000_00]],
  ])('for maxAmount=%d and decimals=%d has the ticks %j', (maxAmount, decimals, expectedTicks) => {
    expect(getAxisTicks(maxAmount, decimals)).toEqual(expectedTicks);
  });

  test('lets the tallest bar fill more than half of the plot, and never overflow it', () => {
    const property = fc.property(fc.integer({ min: 1, max: 10 ** 15 }), (maxAmount) => {
      const ratio = maxAmount / Math.max(...getAxisTicks(maxAmount, 0));
      expect(ratio).toBeGreaterThan(0.5);
      expect(ratio).toBeLessThanOrEqual(1);
    });
    fc.assert(property, { seed: 1405 });
  });

  test.each<[number, Language, string]>([
    [500_00, 'en', '500'],
    [1_500_00, 'en', '1.5k'],
    [2_000_000_00, 'en', '2M'],
    [12_000_000_000_00, 'en', '12B'],
    [50_000_00, 'fa', '۵۰ هزار'],
    [1_200_000_00, 'fa', '۱٫۲ میلیون'],
  ])('labels tick=%d in language=%s as %s', (tick, language, expectedLabel) => {
    expect(formatAxisTick(tick, 2, language, i18n.getFixedT(language))).toBe(expectedLabel);
  });
});

describe('buildBarLayouts', () => {
  const buildMonth = (totalsByCategoryId: Record<string, number>): MonthSpending => ({
    month: { calendar: 'gregorian', year: 2027, month: 1 },
    total: sumAmounts(Object.values(totalsByCategoryId)),
    categories: Object.entries(totalsByCategoryId).map(([id, total]) => ({
      category: { id, name: id, color: '#3B7DDD', icon: 'sheep', presetKey: null, archived: false },
      total,
    })),
  });

  test('stacks segments in proportion to their amounts, without gaps', () => {
    const [bar] = buildBarLayouts([buildMonth({ rent: 30, food: 10 })], PLOT_HEIGHT);
    expect(bar).toMatchObject({
      height: 40,
      segments: [
        { categoryId: 'food', y: 0, height: 10 },
        { categoryId: 'rent', y: 10, height: 30 },
      ],
    });
  });

  test('puts the largest category overall at the bottom of every bar', () => {
    const bars = buildBarLayouts([buildMonth({ food: 20, rent: 10 }), buildMonth({ rent: 90, food: 5 })], 100);
    expect(bars.map((bar) => bar.segments.at(-1)?.categoryId)).toEqual(['rent', 'rent']);
  });

  test('draws a tiny month, and nothing for an empty one', () => {
    const bars = buildBarLayouts([buildMonth({ food: 1 }), buildMonth({})], 1_000_000);
    expect(bars.map((bar) => bar.height)).toEqual([3, 0]);
  });
});
