import { eq } from 'drizzle-orm';
import { z } from 'zod/v3';

import { buildSearchText } from '@/src/shared/lib/searchText';

import type { Database, Orm, Transaction } from '../database';
import { getInsertionOrder } from '../expressions';
import { acceptTypedText, idField, MAX_RECEIPT_COUNT, noteField } from '../fields';
import { type Entry, type Expense, expenseSchema, type Photo, photoSchema } from '../records';
import { requireRow, RuleError } from '../ruleError';
import { accounts, currencies, entries, expenses, receiptPhotos } from '../schema';
import { writeBooks } from '../writeBooks';
import { selectAccount } from './accounts';
import { selectCategory } from './categories';
import { upsertEntry } from './entries';
import { selectVendor } from './vendors';

export const expenseInputSchema = expenseSchema
  .pick({ currencyCode: true, amount: true, date: true, categoryId: true, vendorId: true })
  .extend({
    description: acceptTypedText(noteField),
    /** "Paid from": the account that gets a linked withdrawal. */
    paymentAccountId: idField.nullable(),
    /** The files must exist in the photo directory before the rows are written. */
    receipts: z.array(photoSchema).max(MAX_RECEIPT_COUNT),
  });

export type ExpenseInput = z.infer<typeof expenseInputSchema>;

export interface ExpenseDetails extends Expense, Pick<ExpenseInput, 'paymentAccountId' | 'receipts'> {
  /** The linked withdrawal. */
  payment: Entry | null;
}

async function selectExpense(orm: Orm, expenseId: string): Promise<Expense> {
  const rows = await orm.select().from(expenses).where(eq(expenses.id, expenseId));
  return expenseSchema.parse(requireRow(rows, `expenseId=${expenseId}`));
}

async function findPayment(orm: Orm, expenseId: string): Promise<Entry | undefined> {
  const [payment] = await orm.select().from(entries).where(eq(entries.expenseId, expenseId));
  return payment;
}

function selectReceipts(orm: Orm, expenseId: string): Promise<Photo[]> {
  return orm
    .select({ path: receiptPhotos.path, width: receiptPhotos.width, height: receiptPhotos.height })
    .from(receiptPhotos)
    .where(eq(receiptPhotos.expenseId, expenseId))
    .orderBy(getInsertionOrder(receiptPhotos));
}

/** An expense keeps its archived category or vendor, but cannot be given one. */
async function assertReferencesActive(orm: Orm, input: ExpenseInput, existingExpense?: Expense): Promise<void> {
  const { categoryId, vendorId } = input;
  if (categoryId !== existingExpense?.categoryId && (await selectCategory(orm, categoryId)).archived) {
    throw new RuleError('category_archived', `categoryId=${categoryId}`);
  }
  if (vendorId !== null && vendorId !== existingExpense?.vendorId && (await selectVendor(orm, vendorId)).archived) {
    throw new RuleError('vendor_archived', `vendorId=${vendorId}`);
  }
}

/** Creates, updates or deletes the linked withdrawal, so that it agrees with the expense. */
async function synchronizePayment(transaction: Transaction, expenseId: string, input: ExpenseInput): Promise<void> {
  const { orm } = transaction;
  const { paymentAccountId: accountId, currencyCode, amount, date, description } = input;
  if (accountId === null) {
    await orm.delete(entries).where(eq(entries.expenseId, expenseId));
    return;
  }
  if ((await selectAccount(orm, accountId)).currencyCode !== currencyCode) {
    throw new RuleError('payment_currency_mismatch', `accountId=${accountId}, currencyCode=${currencyCode}`);
  }
  await upsertEntry(
    transaction,
    { expenseId, accountId, kind: 'withdrawal', amount, date, note: description },
    await findPayment(orm, expenseId),
  );
}

async function replaceReceipts(transaction: Transaction, expenseId: string, receipts: Photo[]): Promise<void> {
  const { orm, createId, deletePhotosAfterCommit } = transaction;
  const previousPaths = (await selectReceipts(orm, expenseId)).map((receipt) => receipt.path);
  await orm.delete(receiptPhotos).where(eq(receiptPhotos.expenseId, expenseId));
  for (const receipt of receipts) await orm.insert(receiptPhotos).values({ ...receipt, id: createId(), expenseId });
  deletePhotosAfterCommit(previousPaths.filter((path) => !receipts.some((receipt) => receipt.path === path)));
}

async function rememberPaymentAccount(orm: Orm, { currencyCode, paymentAccountId, date }: ExpenseInput): Promise<void> {
  const isExpenseCurrency = eq(currencies.code, currencyCode);
  const [rememberedAccount] = await orm
    .select({ openingDate: accounts.openingDate })
    .from(currencies)
    .innerJoin(accounts, eq(accounts.id, currencies.lastPaymentAccountId))
    .where(isExpenseCurrency);
  // The form drops the remembered account for a date before its opening date, which is no choice of the user's.
  if (paymentAccountId === null && rememberedAccount && date < rememberedAccount.openingDate) return;
  await orm.update(currencies).set({ lastPaymentAccountId: paymentAccountId }).where(isExpenseCurrency);
}

function buildColumnValues(
  input: ExpenseInput,
  timestamp: string,
): Omit<typeof expenses.$inferInsert, 'id' | 'createdAt'> {
  const { currencyCode, amount, date, categoryId, vendorId, description } = input;
  const searchText = buildSearchText(description);
  return { currencyCode, amount, date, categoryId, vendorId, description, searchText, updatedAt: timestamp };
}

export function getExpense(database: Database, expenseId: string): Promise<ExpenseDetails> {
  return database.read(async (orm) => {
    const payment = (await findPayment(orm, expenseId)) ?? null;
    return {
      ...(await selectExpense(orm, expenseId)),
      payment,
      paymentAccountId: payment?.accountId ?? null,
      receipts: await selectReceipts(orm, expenseId),
    };
  });
}

/** Also remembers "Paid from" for the next expense in the same currency. */
export function createExpense(database: Database, input: ExpenseInput): Promise<string> {
  return writeBooks(database, async (transaction) => {
    const { orm, createId, timestamp } = transaction;
    const values = expenseInputSchema.parse(input);
    await assertReferencesActive(orm, values);

    const id = createId();
    await orm.insert(expenses).values({ ...buildColumnValues(values, timestamp), id, createdAt: timestamp });
    await synchronizePayment(transaction, id, values);
    await replaceReceipts(transaction, id, values.receipts);
    await rememberPaymentAccount(orm, values);
    return id;
  });
}

export function updateExpense(database: Database, expenseId: string, input: ExpenseInput): Promise<void> {
  return writeBooks(database, async (transaction) => {
    const { orm, timestamp } = transaction;
    const values = expenseInputSchema.parse(input);
    await assertReferencesActive(orm, values, await selectExpense(orm, expenseId));

    await orm.update(expenses).set(buildColumnValues(values, timestamp)).where(eq(expenses.id, expenseId));
    await synchronizePayment(transaction, expenseId, values);
    await replaceReceipts(transaction, expenseId, values.receipts);
  });
}

/** Deletes the expense with its linked withdrawal and its receipt files. */
export function deleteExpense(database: Database, expenseId: string): Promise<void> {
  return writeBooks(database, async (transaction) => {
    await replaceReceipts(transaction, expenseId, []);
    await transaction.orm.delete(expenses).where(eq(expenses.id, expenseId));
  });
}
