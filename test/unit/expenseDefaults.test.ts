import { listCategoryIdsByUsage, USAGE_SAMPLE_SIZE } from '@/src/data/repositories/categoryUsage';
import { getCurrency } from '@/src/data/repositories/currencies';

import { createTestBooks, TODAY } from '../support/books';

describe('category usage', () => {
  test('breaks a tie in favour of the category used last', async () => {
    const { database, addCategory, addExpense, generalCategoryId } = await createTestBooks();
    const categoryId = await addCategory('Flour');
    await addExpense();
    await addExpense({ categoryId });
    expect(await listCategoryIdsByUsage(database)).toEqual([categoryId, generalCategoryId]);
  });

  test('counts only the latest expenses', async () => {
    const { database, addCategory, addExpense, generalCategoryId } = await createTestBooks();
    await addExpense({ categoryId: await addCategory('Flour') });
    for (let index = 0; index < USAGE_SAMPLE_SIZE; index++) await addExpense();
    expect(await listCategoryIdsByUsage(database)).toEqual([generalCategoryId]);
  });
});

describe('an expense paid from no account', () => {
  test.each([
    { outcome: 'clears the remembered account', date: TODAY, isRemembered: false },
    { outcome: 'keeps a remembered account that opened after its date', date: '2025-12-31', isRemembered: true },
  ])('$outcome', async ({ date, isRemembered }) => {
    const { database, addAccount, addExpense } = await createTestBooks();
    const paymentAccountId = await addAccount({ openingDate: '2026-01-01' });
    await addExpense({ paymentAccountId });
    await addExpense({ date });
    expect((await getCurrency(database, 'AFN')).lastPaymentAccountId).toBe(isRemembered ? paymentAccountId : null);
  });
});
