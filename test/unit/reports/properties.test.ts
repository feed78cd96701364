import * as fc from 'fast-check';

import { listAccounts, setAccountArchived } from '@/src/data/repositories/accounts';
import { getReport } from '@/src/data/repositories/report';
import { getStatement } from '@/src/data/repositories/statement';
import { getCashOnHand } from '@/src/features/dashboard/lib/cashOnHand';
import { buildCashFlowLines } from '@/src/features/reports/lib/cashFlowLines';
import { i18n } from '@/src/i18n/i18n';
import { addDays, type DateRange } from '@/src/shared/lib/isoDate';
import { MAX_AMOUNT, sumAmounts } from '@/src/shared/lib/money';

import { createTestBooks } from '../../support/books';

const ACCOUNT_CURRENCY_CODES = ['AFN', 'AFN', 'AFN', 'USD'];
const ACCOUNT_COUNT = ACCOUNT_CURRENCY_CODES.length;
const ALL_ROWS = { offset: 0, limit: 100 };

const dateArbitrary = fc.nat(15).map((dayCount) => addDays('2026-03-15', dayCount));
const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT });

const booksArbitrary = fc.record({
  accounts: fc.array(
    fc.record({
      openingBalance: fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
      openingDate: dateArbitrary,
      archived: fc.boolean(),
    }),
    { minLength: ACCOUNT_COUNT, maxLength: ACCOUNT_COUNT },
  ),
  operations: fc.array(
    fc.record({
      type: fc.constantFrom('deposit', 'withdrawal', 'transfer', 'paidExpense', 'unlinkedExpense'),
      accountIndex: fc.nat(ACCOUNT_COUNT - 1),
      amount: amountArbitrary,
      date: dateArbitrary,
    }),
    { maxLength: 30, size: 'max' },
  ),
  range: fc.tuple(dateArbitrary, fc.nat(8)).map(([start, dayCount]) => ({ start, end: addDays(start, dayCount) })),
});

type BooksDescription = typeof booksArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createDescribedBooks({ accounts, operations, range }: BooksDescription) {
  const { database, addAccount, addEntry, addTransfer, addExpense } = await createTestBooks();
  const accountIds: string[] = [];
  for (const [index, { openingBalance, openingDate }] of accounts.entries()) {
    accountIds.push(await addAccount({ openingBalance, openingDate, currencyCode: ACCOUNT_CURRENCY_CODES[index] }));
  }
  for (const { type, accountIndex, amount, date } of operations) {
    const accountId = accountIds[accountIndex]!;
    const nextAccountId = accountIds[(accountIndex + 1) % ACCOUNT_COUNT]!;
    if (type === 'deposit') await addEntry(accountId, amount, { date });
    if (type === 'withdrawal') await addEntry(accountId, -amount, { date });
    if (type === 'transfer') await addTransfer(accountId, nextAccountId, amount, { date });
    if (type === 'paidExpense')
      await addExpense({
        amount,
        date,
        paymentAccountId: accountId,
        currencyCode: ACCOUNT_CURRENCY_CODES[accountIndex],
      });
    if (type === 'unlinkedExpense') await addExpense({ amount, date });
  }
  for (const [index, { archived }] of accounts.entries())
    await setAccountArchived(database, accountIds[index]!, archived);

  return {
    database,
    range,
    nextRange: { start: addDays(range.end, 1), end: addDays(range.end, 5) },
    readStatement: (statementRange: DateRange | null, rowWindow = ALL_ROWS) =>
      getStatement(database, accountIds[0]!, statementRange, rowWindow),
  };
}

function assertForAnyBooks(check: (books: Awaited<ReturnType<typeof createDescribedBooks>>) => Promise<void>) {
  const property = fc.asyncProperty(booksArbitrary, async (description) =>
    check(await createDescribedBooks(description)),
  );
  return fc.assert(property, { seed: 4, numRuns: 25 });
}

test('opening plus deposits less withdrawals is the balance at the end of any range', () =>
  assertForAnyBooks(async ({ range, readStatement }) => {
    const { openingBalance, deposits, withdrawals, closingBalance, account } = await readStatement(range);
    const lastRow = (await readStatement(null)).part.rows.findLast((row) => row.date <= range.end);
    expect(openingBalance + deposits - withdrawals).toBe(closingBalance);
    expect(closingBalance).toBe(lastRow?.balance ?? account.openingBalance);
  }));

test('the totals of a statement are the sums of its rows', () =>
  assertForAnyBooks(async ({ range, readStatement }) => {
    const { part, openingBalance, deposits, withdrawals, closingBalance } = await readStatement(range);
    expect(part).toMatchObject({ openingBalance, deposits, withdrawals, closingBalance });
  }));

test('statements of adjacent ranges join', () =>
  assertForAnyBooks(async ({ range, nextRange, readStatement }) => {
    const [first, second] = [await readStatement(range), await readStatement(nextRange)];
    const whole = await readStatement({ start: range.start, end: nextRange.end });
    expect(second.openingBalance).toBe(first.closingBalance);
    expect([...first.part.rows, ...second.part.rows]).toEqual(whole.part.rows);
  }));

test('adjacent parts of a statement join', () =>
  assertForAnyBooks(async ({ range, readStatement }) => {
    const first = await readStatement(range, { offset: 0, limit: 2 });
    const second = await readStatement(range, { ...ALL_ROWS, offset: 2 });
    expect(second.part.openingBalance).toBe(first.part.closingBalance);
    expect([...first.part.rows, ...second.part.rows]).toEqual((await readStatement(range)).part.rows);
  }));

test('the lines of the Reports column add up', () =>
  assertForAnyBooks(async ({ database, range }) => {
    const { opening, changes, closing } = buildCashFlowLines(
      (await getReport(database, 'AFN', range)).cashFlow,
      i18n.t,
    );
    expect(sumAmounts([opening, ...changes].map((line) => line.amount))).toBe(closing.amount);
  }));

test("an account's movement in Reports equals its statement", () =>
  assertForAnyBooks(async ({ database, range }) => {
    const { accounts } = await getReport(database, 'AFN', range);
    for (const { account, openingBalance, deposits, withdrawals, closingBalance } of accounts) {
      const statement = await getStatement(database, account.id, range, ALL_ROWS);
      expect(statement).toMatchObject({ openingBalance, deposits, withdrawals, closingBalance });
    }
  }));

test('reports of adjacent ranges differ only by the opening balance of new accounts', () =>
  assertForAnyBooks(async ({ database, range, nextRange }) => {
    const { closingBalance } = (await getReport(database, 'AFN', range)).cashFlow;
    const { openingBalance, newAccountBalance } = (await getReport(database, 'AFN', nextRange)).cashFlow;
    expect(openingBalance - newAccountBalance).toBe(closingBalance);
  }));

test('the all-time closing balance less archived accounts is cash on hand', () =>
  assertForAnyBooks(async ({ database }) => {
    const { cashFlow, currency } = await getReport(database, 'AFN', null);
    const cashOnHand = getCashOnHand(await listAccounts(database), currency);
    expect(cashFlow.closingBalance - cashFlow.archivedBalance).toBe(cashOnHand.total);
  }));
