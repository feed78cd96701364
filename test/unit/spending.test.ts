import { setCategoryArchived } from '@/src/data/repositories/categories';
import { countExpenses, getMonthlySpending, getSpending } from '@/src/data/repositories/spending';
import type { Calendar, CalendarMonth } from '@/src/shared/lib/calendar';

import { createTestBooks, JANUARY } from '../support/books';
import { getQueryPlan } from '../support/queryPlans';

const buildMonth = (year: number, month: number, calendar: Calendar = 'gregorian') => ({ calendar, year, month });

const DECEMBER_AND_JANUARY = [buildMonth(2026, 12), buildMonth(2027, 1)];

describe('getSpending', () => {
  test('totals each category, largest first', async () => {
    const { database, addCategory, addExpense } = await createTestBooks();
    await addExpense({ amount: 100 });
    await addExpense({ amount: 150 });
    await addExpense({ amount: 900, categoryId: await addCategory('Rent') });
    expect(await getSpending(database, 'AFN', JANUARY)).toMatchObject({
      total: 1150,
      expenseCount: 3,
      categories: [
        { category: { name: 'Rent' }, total: 900, expenseCount: 1 },
        { category: { name: 'General' }, total: 250, expenseCount: 2 },
      ],
    });
  });

  test('counts an archived category', async () => {
    const { database, addCategory, addExpense } = await createTestBooks();
    const categoryId = await addCategory('Rent');
    await addExpense({ amount: 900, categoryId });
    await setCategoryArchived(database, categoryId, true);
    expect((await getSpending(database, 'AFN', null)).total).toBe(900);
  });

  test('leaves out other currencies', async () => {
    const { database, addExpense } = await createTestBooks();
    await addExpense({ currencyCode: 'USD' });
    expect(await getSpending(database, 'AFN', null)).toEqual({ total: 0, expenseCount: 0, categories: [] });
  });
});

describe('getMonthlySpending', () => {
  test.each<[Calendar, CalendarMonth[], number[]]>([
    ['gregorian', [buildMonth(2026, 3), buildMonth(2026, 4)], [300, 700]],
    [
      'solarHijri',
      [buildMonth(1404, 12, 'solarHijri'), buildMonth(1405, 1, 'solarHijri'), buildMonth(1405, 2, 'solarHijri')],
      [100, 500, 400],
    ],
  ])('divides months at the boundaries of calendar=%s', async (_calendar, months, expectedTotals) => {
    const { database, addExpense } = await createTestBooks();
    await addExpense({ amount: 100, date: '2026-03-20' });
    await addExpense({ amount: 200, date: '2026-03-21' });
    await addExpense({ amount: 300, date: '2026-04-20' });
    await addExpense({ amount: 400, date: '2026-04-21' });
    const results = await getMonthlySpending(database, 'AFN', months);
    expect(results.map((result) => result.total)).toEqual(expectedTotals);
  });

  test('ranks the categories of one currency, archived ones included', async () => {
    const { database, addCategory, addExpense } = await createTestBooks();
    const rentId = await addCategory('Rent');
    await addExpense({ amount: 100 });
    await addExpense({ amount: 900, categoryId: rentId });
    await addExpense({ amount: 7, currencyCode: 'USD' });
    await setCategoryArchived(database, rentId, true);
    const [, january] = await getMonthlySpending(database, 'AFN', DECEMBER_AND_JANUARY);
    expect(january?.categories).toMatchObject([
      { category: { name: 'Rent' }, total: 900 },
      { category: { name: 'General' }, total: 100 },
    ]);
  });

  test('returns a zero for a month without expenses', async () => {
    const { database, addExpense } = await createTestBooks();
    await addExpense();
    const [december] = await getMonthlySpending(database, 'AFN', DECEMBER_AND_JANUARY);
    expect(december).toEqual({ month: buildMonth(2026, 12), total: 0, categories: [] });
  });
});

test('countExpenses counts one currency, with both boundary days', async () => {
  const { database, addExpense } = await createTestBooks();
  for (const date of ['2026-12-31', JANUARY.start, JANUARY.end, '2027-02-01']) await addExpense({ date });
  await addExpense({ currencyCode: 'USD' });
  expect(await countExpenses(database, 'AFN', JANUARY)).toBe(2);
});

describe('query plans', () => {
  const CATEGORY_SEARCH = 'COVERING INDEX expenses_by_category (category_id=? AND currency_code=?';

  test.each([
    [JANUARY, `${CATEGORY_SEARCH} AND date>? AND date<?)`],
    [null, `${CATEGORY_SEARCH})`],
  ])('getSpending reads range=%j category by category, without a sort', async (range, expectedStep) => {
    const { services, database } = await createTestBooks();
    const plan = await getQueryPlan(services, () => getSpending(database, 'AFN', range));
    expect(plan).toContain(expectedStep);
    expect(plan).not.toContain('TEMP B-TREE');
  });

  test('countExpenses reads one range of an index', async () => {
    const { services, database } = await createTestBooks();
    const plan = await getQueryPlan(services, () => countExpenses(database, 'AFN', JANUARY));
    expect(plan).toContain('COVERING INDEX expenses_by_date (currency_code=? AND date>? AND date<?)');
  });

  test('getMonthlySpending reads each month category by category, without a sort', async () => {
    const { services, database } = await createTestBooks();
    const plan = await getQueryPlan(services, () => getMonthlySpending(database, 'AFN', DECEMBER_AND_JANUARY));
    expect(plan).toContain(`${CATEGORY_SEARCH} AND date>? AND date<?)`);
    expect(plan).not.toContain('TEMP B-TREE');
  });
});
