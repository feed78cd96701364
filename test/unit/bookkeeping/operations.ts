import * as fc from 'fast-check';

import { ENTRY_KINDS } from '@/src/data/fields';
import { createAccount, deleteAccount, updateAccount } from '@/src/data/repositories/accounts';
import { createEntry, deleteEntry, updateEntry } from '@/src/data/repositories/entries';
import { createExpense, deleteExpense, updateExpense } from '@/src/data/repositories/expenses';
import { createTransfer, deleteTransfer, updateTransfer } from '@/src/data/repositories/transfers';
import { createVendor, deleteVendor, updateVendor } from '@/src/data/repositories/vendors';
import { addDays } from '@/src/shared/lib/isoDate';
import { MAX_AMOUNT } from '@/src/shared/lib/money';

import { createTestBooks, type TestBooks } from '../../support/books';
import { type BooksModel, createModel } from './model';

const FIRST_DATE = '2026-12-20';

const amounts = fc.integer({ min: 1, max: MAX_AMOUNT });

/** One user action. Each index selects among the records that exist when the action runs. */
const steps = fc.record({
  target: fc.constantFrom('account', 'entry', 'transfer', 'expense', 'vendor'),
  action: fc.constantFrom('create', 'create', 'update', 'delete'),
  recordIndex: fc.nat(20),
  accountIndex: fc.nat(20),
  otherIndex: fc.nat(20),
  amount: amounts,
  otherAmount: amounts,
  date: fc.nat(30).map((dayCount) => addDays(FIRST_DATE, dayCount)),
  kind: fc.constantFrom(...ENTRY_KINDS),
  currencyCode: fc.constantFrom('AFN', 'USD'),
  note: fc.constantFrom('', 'rent', 'نان'),
  photoCount: fc.nat(2),
});

export const stepSequences = fc.array(steps, { minLength: 20, maxLength: 80, size: 'max' });

type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;
type Context = TestBooks & { model: BooksModel; categoryIds: string[] };

interface Repository<Input> {
  create(database: Context['database'], input: Input): Promise<string>;
  update(database: Context['database'], id: string, input: Input): Promise<void>;
  delete(database: Context['database'], id: string): Promise<void>;
}

function pickItem<Item>(items: Iterable<Item>, index: number): Item | undefined {
  const candidates = [...items];
  return candidates[index % candidates.length];
}

/** Applies the step's action to the database and to `records` alike. `id` is the record to update or delete. */
async function applyAction<Input>(
  { database }: Context,
  { action }: Step,
  {
    records,
    id,
    repository,
    buildInput,
  }: {
    records: Map<string, Input>;
    id: string | undefined;
    repository: Repository<Input>;
    buildInput(previous?: Input): Promise<Input>;
  },
) {
  if (action === 'create') {
    const input = await buildInput();
    records.set(await repository.create(database, input), input);
  } else if (id && action === 'update') {
    const input = await buildInput(records.get(id));
    await repository.update(database, id, input);
    records.set(id, input);
  } else if (id) {
    await repository.delete(database, id);
    records.delete(id);
  }
}

const STEP_HANDLERS: Record<Step['target'], (context: Context, step: Step) => Promise<void>> = {
  account: (context, step) =>
    applyAction(context, step, {
      records: context.model.accounts,
      id: pickItem(context.model.accounts.keys(), step.recordIndex),
      repository: { create: createAccount, update: updateAccount, delete: deleteAccount },
      buildInput: async (previous) => ({
        name: 'Account',
        type: 'cash' as const,
        currencyCode: previous?.currencyCode ?? step.currencyCode,
        openingBalance: step.amount - step.otherAmount,
        openingDate: previous ? FIRST_DATE : step.date,
      }),
    }),

  async entry(context, step) {
    const { accounts, entries } = context.model;
    const accountId = pickItem(accounts.keys(), step.accountIndex);
    if (!accountId) return;
    await applyAction(context, step, {
      records: entries,
      id: pickItem(
        [...entries].filter(([, entry]) => entry.accountId === accountId),
        step.recordIndex,
      )?.[0],
      repository: { create: createEntry, update: updateEntry, delete: deleteEntry },
      buildInput: async () => ({ accountId, kind: step.kind, amount: step.amount, date: step.date, note: step.note }),
    });
  },

  async transfer(context, step) {
    const { accounts, transfers } = context.model;
    if (accounts.size < 2) return;
    const [sourceAccountId, source] = pickItem(accounts, step.accountIndex)!;
    const [destinationAccountId, destination] = pickItem(
      [...accounts].filter(([id]) => id !== sourceAccountId),
      step.otherIndex,
    )!;
    // A transfer that lost an account stays in the model, where its other side still counts.
    const intactTransfers = [...transfers].filter(
      ([, transfer]) => accounts.has(transfer.sourceAccountId) && accounts.has(transfer.destinationAccountId),
    );
    await applyAction(context, step, {
      records: transfers,
      id: pickItem(intactTransfers, step.recordIndex)?.[0],
      repository: { create: createTransfer, update: updateTransfer, delete: deleteTransfer },
      buildInput: async () => ({
        sourceAccountId,
        destinationAccountId,
        sourceAmount: step.amount,
        destinationAmount: source.currencyCode === destination.currencyCode ? step.amount : step.otherAmount,
        date: step.date,
        note: step.note,
      }),
    });
  },

  async expense(context, step) {
    const { accounts, expenses, vendors } = context.model;
    const accountIds = [...accounts.keys()].filter((id) => accounts.get(id)!.currencyCode === step.currencyCode);
    await applyAction(context, step, {
      records: expenses,
      id: pickItem(expenses.keys(), step.recordIndex),
      repository: { create: createExpense, update: updateExpense, delete: deleteExpense },
      buildInput: async (previous) => ({
        currencyCode: step.currencyCode,
        amount: step.amount,
        date: step.date,
        description: step.note,
        categoryId: pickItem(context.categoryIds, step.otherIndex)!,
        vendorId: pickItem([null, ...vendors.keys()], step.otherIndex) ?? null,
        paymentAccountId: pickItem([null, ...accountIds], step.accountIndex) ?? null,
        receipts: [
          ...(previous?.receipts.slice(1, 2) ?? []),
          ...(await Promise.all(Array.from({ length: step.photoCount }, context.addPhotoFile))),
        ],
      }),
    });
  },

  async vendor(context, step) {
    const { expenses, vendors } = context.model;
    const id = pickItem(vendors.keys(), step.recordIndex);
    if (step.action === 'delete' && [...expenses.values()].some((expense) => expense.vendorId === id)) return;
    await applyAction(context, step, {
      records: vendors,
      id,
      repository: { create: createVendor, update: updateVendor, delete: deleteVendor },
      buildInput: async () => ({
        name: 'Vendor',
        whatsapp: '',
        photoPath: step.photoCount > 0 ? (await context.addPhotoFile()).path : null,
      }),
    });
  },
};

/** Applies `sequence` to new books and to the model. */
export async function runSteps(sequence: Step[]) {
  const books = await createTestBooks();
  const categoryIds = [books.generalCategoryId, await books.addCategory('Stock')];
  const context = { ...books, categoryIds, model: createModel() };
  for (const step of sequence) await STEP_HANDLERS[step.target](context, step);
  return context;
}
