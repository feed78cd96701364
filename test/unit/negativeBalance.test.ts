import * as fc from 'fast-check';

import type { Database } from '@/src/data/database';
import { ENTRY_KINDS } from '@/src/data/fields';
import type { Entry } from '@/src/data/records';
import { getAccount, listAccounts } from '@/src/data/repositories/accounts';
import { createEntry, getPlainEntry, updateEntry } from '@/src/data/repositories/entries';
import { listLowestBalances } from '@/src/data/repositories/lowestBalances';
import { createTransfer, getTransfer, updateTransfer } from '@/src/data/repositories/transfers';
import { entries } from '@/src/data/schema';
import {
  buildDraftEntry,
  findNegativeBalance,
  getResultingBalance,
  type LedgerChange,
} from '@/src/features/accounts/lib/ledgerChange';
import { listLedgerChanges } from '@/src/features/accounts/lib/transferSides';

import { createTestBooks } from '../support/books';
import { getQueryPlan } from '../support/queryPlans';

const getJanuaryDate = (day: number) => `2027-01-0${day}`;

async function predictNegativeBalance(database: Database, change: LedgerChange) {
  const positions = { savedPosition: change.savedEntry, draftPosition: change.draftEntry };
  return findNegativeBalance(change, await listLowestBalances(database, change.account, positions));
}

describe('in a ledger of 100 on day 2, 20 and then 520 on day 4, -80 on day 6 and 920 on day 8', () => {
  /** Predicts the result of saving a new entry, or of editing the entry at `editedIndex`. */
  async function predictEntry(day: number, signedAmount: number, editedIndex?: number) {
    const { database, addAccount, addEntry } = await createTestBooks();
    const accountId = await addAccount();
    const entryIds = [
      await addEntry(accountId, 100, { date: getJanuaryDate(2) }),
      await addEntry(accountId, -80, { date: getJanuaryDate(4) }),
      await addEntry(accountId, 500, { date: getJanuaryDate(4) }),
      await addEntry(accountId, -600, { date: getJanuaryDate(6) }),
      await addEntry(accountId, 1000, { date: getJanuaryDate(8) }),
    ];
    const savedEntry = editedIndex === undefined ? null : await getPlainEntry(database, entryIds[editedIndex]!);
    const kind = signedAmount < 0 ? 'withdrawal' : 'deposit';
    const draftEntry = buildDraftEntry({ kind, amount: Math.abs(signedAmount), date: getJanuaryDate(day) }, savedEntry);
    return predictNegativeBalance(database, { account: await getAccount(database, accountId), savedEntry, draftEntry });
  }

  test.each([
    ['a withdrawal whose own row is negative', () => predictEntry(7, -5), 7, -85],
    ['a withdrawal that lowers a later negative row', () => predictEntry(5, -1), 6, -81],
    ['a withdrawal that takes several rows below zero', () => predictEntry(1, -30), 6, -110],
    ['a smaller deposit', () => predictEntry(2, 90, 0), 6, -90],
    ['a deposit moved past a withdrawal', () => predictEntry(5, 100, 0), 4, -80],
    ['a withdrawal moved before a deposit', () => predictEntry(3, -600, 3), 4, -580],
  ])('finds the lowest balance after %s', async (_name, predict, expectedDay, expectedBalance) => {
    expect(await predict()).toMatchObject({ date: getJanuaryDate(expectedDay), balance: expectedBalance });
  });

  test.each([
    ['a withdrawal that leaves exactly zero as the last entry of its day', () => predictEntry(8, -920)],
    ['a deposit that leaves a row negative', () => predictEntry(5, 10)],
    ['an unchanged entry whose row is negative', () => predictEntry(6, -600, 3)],
    ['a smaller withdrawal whose row stays negative', () => predictEntry(6, -590, 3)],
    ['a deposit moved to the day of a newer withdrawal', () => predictEntry(4, 100, 0)],
  ])('finds none after %s', async (_name, predict) => {
    expect(await predict()).toBeUndefined();
  });
});

describe('the prediction agrees with the ledgers before and after the save', () => {
  const PROPERTY_OPTIONS = { seed: 1405, numRuns: 100 };
  const dates = fc.integer({ min: 1, max: 5 }).map(getJanuaryDate);
  const amounts = fc.integer({ min: 1, max: 9 });
  const entryValues = fc.record({ date: dates, amount: amounts, kind: fc.constantFrom(...ENTRY_KINDS) });
  const transferValues = fc.record({
    date: dates,
    amount: amounts,
    accountIndexes: fc.shuffledSubarray([0, 1, 2], { minLength: 2, maxLength: 2 }),
  });
  const buildHistory = <Value>(values: fc.Arbitrary<Value>) => fc.array(values, { minLength: 8, maxLength: 8 });
  /** An index past the end of the history stands for a new record. */
  const editedIndexes = fc.nat(10);

  const listEntries = (database: Database) => database.read((orm) => orm.select().from(entries));

  function getRunningBalance(ledger: Entry[], { accountId, date, sequenceNumber }: Entry) {
    return ledger
      .filter((entry) => entry.accountId === accountId)
      .filter((entry) => entry.date < date || (entry.date === date && entry.sequenceNumber <= sequenceNumber))
      .reduce((balance, { kind, amount }) => balance + (kind === 'deposit' ? amount : -amount), 0);
  }

  async function assertPredictions(database: Database, changes: LedgerChange[], saveChanges: () => Promise<unknown>) {
    const predictions = await Promise.all(changes.map((change) => predictNegativeBalance(database, change)));
    const [entriesBefore, accountsBefore] = [await listEntries(database), await listAccounts(database)];
    await saveChanges();
    const entriesAfter = await listEntries(database);

    for (const account of accountsBefore) {
      const worsenedRows = entriesAfter
        .filter((entry) => entry.accountId === account.id)
        .map((entry) => ({ ...entry, balance: getRunningBalance(entriesAfter, entry) }))
        .filter((row) => row.balance < Math.min(0, getRunningBalance(entriesBefore, row)));
      const lowestRows = worsenedRows.filter((row) => worsenedRows.every(({ balance }) => row.balance <= balance));
      const acceptedResults = lowestRows.length > 0 ? lowestRows.map(({ date, balance }) => [date, balance]) : [null];

      const changeIndex = changes.findIndex((change) => change.account.id === account.id);
      const [change, prediction] = [changes[changeIndex], predictions[changeIndex]];
      expect(acceptedResults).toContainEqual(prediction ? [prediction.date, prediction.balance] : null);
      const predictedBalance = change ? getResultingBalance(change) : account.balance;
      expect(predictedBalance).toBe((await getAccount(database, account.id)).balance);
    }
  }

  test('of a new or edited entry', () => {
    const property = fc.asyncProperty(
      buildHistory(entryValues),
      editedIndexes,
      entryValues,
      async (history, editedIndex, draft) => {
        const { database, addAccount } = await createTestBooks();
        const accountId = await addAccount();
        for (const values of history) await createEntry(database, { ...values, accountId, note: '' });
        const savedEntry = (await listEntries(database))[editedIndex] ?? null;
        const account = await getAccount(database, accountId);
        const change = { account, savedEntry, draftEntry: buildDraftEntry(draft, savedEntry) };
        const input = { ...draft, accountId, note: '' };
        await assertPredictions(database, [change], () =>
          savedEntry ? updateEntry(database, savedEntry.id, input) : createEntry(database, input),
        );
      },
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test('of a new or edited transfer', () => {
    const property = fc.asyncProperty(
      buildHistory(transferValues),
      editedIndexes,
      transferValues,
      async (history, editedIndex, draft) => {
        const { database, addAccount } = await createTestBooks();
        const accountIds = [await addAccount(), await addAccount(), await addAccount()];
        const buildInput = ({ date, amount, accountIndexes }: typeof draft) => ({
          sourceAccountId: accountIds[accountIndexes[0]!]!,
          destinationAccountId: accountIds[accountIndexes[1]!]!,
          sourceAmount: amount,
          destinationAmount: amount,
          date,
          note: '',
        });
        const transferIds = [];
        for (const values of history) transferIds.push(await createTransfer(database, buildInput(values)));
        const transferId = transferIds[editedIndex];
        const savedTransfer = transferId ? await getTransfer(database, transferId) : null;
        const input = buildInput(draft);
        await assertPredictions(database, listLedgerChanges(await listAccounts(database), savedTransfer, input), () =>
          transferId ? updateTransfer(database, transferId, input) : createTransfer(database, input),
        );
      },
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('the query plan', () => {
  async function explainLowestBalances() {
    const { services, database, addAccount } = await createTestBooks();
    const account = await getAccount(database, await addAccount());
    const savedPosition = { date: getJanuaryDate(2), sequenceNumber: 1 };
    const draftPosition = { ...savedPosition, date: getJanuaryDate(5) };
    return getQueryPlan(services, () => listLowestBalances(database, account, { savedPosition, draftPosition }));
  }

  test('reads only the index, and only from the changed date on', async () => {
    const entrySteps = (await explainLowestBalances()).split('\n').filter((step) => step.includes(' entries'));
    const expectedStep = /^SEARCH entries USING COVERING INDEX entries_by_account \(account_id=\? AND \(?date\S*>/;
    expect(entrySteps).toEqual(Array(4).fill(expect.stringMatching(expectedStep)));
  });

  test('has no sort', async () => {
    expect(await explainLowestBalances()).not.toContain('TEMP B-TREE');
  });
});
