import * as fc from 'fast-check';

import { listAccounts } from '@/src/data/repositories/accounts';
import { getSpending } from '@/src/data/repositories/spending';

import { getExpectedBalance, getExpectedPhotoPaths, getExpectedSpending } from './model';
import { runSteps, stepSequences } from './operations';

type Books = Awaited<ReturnType<typeof runSteps>>;

function assertAfterRandomSteps(assertBooks: (books: Books) => Promise<void>) {
  const property = fc.asyncProperty(stepSequences, async (sequence) => assertBooks(await runSteps(sequence)));
  return fc.assert(property, { seed: 1405, numRuns: 40 });
}

async function selectValues({ services }: Books, sql: string) {
  const connection = await services.sqlDriver.open();
  return (await connection.execute(sql)).flat();
}

describe('after random creates, edits and deletes', () => {
  test('every balance agrees with the model', () =>
    assertAfterRandomSteps(async ({ database, model }) => {
      const balances = (await listAccounts(database)).map(({ id, balance }) => [id, balance]);
      expect(balances).toEqual([...model.accounts.keys()].map((id) => [id, getExpectedBalance(model, id)]));
    }));

  test('every spending total agrees with the model', () =>
    assertAfterRandomSteps(async ({ database, model }) => {
      const range = { start: '2026-12-25', end: '2027-01-15' };
      for (const currencyCode of ['AFN', 'USD']) {
        const spending = await getSpending(database, currencyCode, range);
        const expectedTotals = getExpectedSpending(model, currencyCode, range);
        expect(Object.fromEntries(spending.categories.map(({ category, total }) => [category.id, total]))).toEqual(
          expectedTotals,
        );
        expect(spending.total).toBe(Object.values(expectedTotals).reduce((sum, total) => sum + total, 0));
      }
    }));

  test('linked rows agree with each other', () =>
    assertAfterRandomSteps(async (books) => {
      const inconsistentIds = await selectValues(
        books,
        `select expense.id from entries entry
           join expenses expense on expense.id = entry.expense_id join accounts account on account.id = entry.account_id
           where (entry.amount, entry.date, entry.note, account.currency_code)
             <> (expense.amount, expense.date, expense.description, expense.currency_code)
         union all
         select transfer_id from entries where transfer_id is not null group by transfer_id
           having count(distinct account_id) <> 2 or count(distinct date) <> 1 or count(distinct note) <> 1`,
      );
      expect(inconsistentIds).toEqual([]);
    }));

  test('no entry precedes the opening date of its account', () =>
    assertAfterRandomSteps(async (books) => {
      const sql = 'select entries.id from entries join accounts on accounts.id = account_id where date < opening_date';
      expect(await selectValues(books, sql)).toEqual([]);
    }));

  test('the photo files are exactly those that rows name', () =>
    assertAfterRandomSteps(async (books) => {
      const sql =
        'select path from receipt_photos union all select photo_path from vendors where photo_path is not null';
      const expectedPaths = getExpectedPhotoPaths(books.model);
      expect((await selectValues(books, sql)).sort()).toEqual(expectedPaths);
      expect((await books.services.files.photos.listFileNames()).sort()).toEqual(expectedPaths);
    }));
});
