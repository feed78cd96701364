import { eq } from 'drizzle-orm';
import { z } from 'zod/v3';

import type { Database, Orm, Transaction } from '../database';
import { acceptTypedText, amountField, dateField, type EntryKind, idField, noteField } from '../fields';
import type { Entry } from '../records';
import { RuleError } from '../ruleError';
import { entries } from '../schema';
import { writeBooks } from '../writeBooks';
import { selectAccount } from './accounts';
import { upsertEntry } from './entries';

/** Each amount is in its own account's currency, so nothing is ever converted. */
export const transferInputSchema = z.object({
  sourceAccountId: idField,
  destinationAccountId: idField,
  sourceAmount: amountField,
  destinationAmount: amountField,
  date: dateField,
  note: acceptTypedText(noteField),
});

export type TransferInput = z.infer<typeof transferInputSchema>;

type TransferEntries = Record<EntryKind, Entry>;

export interface Transfer extends TransferInput {
  id: string;
  entries: TransferEntries;
}

async function selectTransferEntries(orm: Orm, transferId: string): Promise<TransferEntries> {
  const rows = await orm.select().from(entries).where(eq(entries.transferId, transferId));
  const withdrawal = rows.find((entry) => entry.kind === 'withdrawal');
  const deposit = rows.find((entry) => entry.kind === 'deposit');
  if (!withdrawal || !deposit) throw new RuleError('record_not_found', `transferId=${transferId}`);
  return { withdrawal, deposit };
}

async function upsertTransfer(
  transaction: Transaction,
  transferId: string,
  input: TransferInput,
  existingEntries?: TransferEntries,
): Promise<void> {
  const { sourceAccountId, destinationAccountId, sourceAmount, destinationAmount, date, note } =
    transferInputSchema.parse(input);
  if (sourceAccountId === destinationAccountId) {
    throw new RuleError('transfer_same_account', `accountId=${sourceAccountId}`);
  }
  const source = await selectAccount(transaction.orm, sourceAccountId);
  const destination = await selectAccount(transaction.orm, destinationAccountId);
  if (source.currencyCode === destination.currencyCode && sourceAmount !== destinationAmount) {
    throw new RuleError(
      'transfer_amounts_differ',
      `sourceAmount=${sourceAmount}, destinationAmount=${destinationAmount}`,
    );
  }

  await upsertEntry(
    transaction,
    { transferId, date, note, kind: 'withdrawal', accountId: source.id, amount: sourceAmount },
    existingEntries?.withdrawal,
  );
  await upsertEntry(
    transaction,
    { transferId, date, note, kind: 'deposit', accountId: destination.id, amount: destinationAmount },
    existingEntries?.deposit,
  );
}

export async function getTransfer(database: Database, transferId: string): Promise<Transfer> {
  const { withdrawal, deposit } = await database.read((orm) => selectTransferEntries(orm, transferId));
  return {
    id: transferId,
    sourceAccountId: withdrawal.accountId,
    destinationAccountId: deposit.accountId,
    sourceAmount: withdrawal.amount,
    destinationAmount: deposit.amount,
    date: withdrawal.date,
    note: withdrawal.note,
    entries: { withdrawal, deposit },
  };
}

export function createTransfer(database: Database, input: TransferInput): Promise<string> {
  return writeBooks(database, async (transaction) => {
    const transferId = transaction.createId();
    await upsertTransfer(transaction, transferId, input);
    return transferId;
  });
}

export function updateTransfer(database: Database, transferId: string, input: TransferInput): Promise<void> {
  return writeBooks(database, async (transaction) => {
    await upsertTransfer(transaction, transferId, input, await selectTransferEntries(transaction.orm, transferId));
  });
}

export async function deleteTransfer(database: Database, transferId: string): Promise<void> {
  await writeBooks(database, ({ orm }) => orm.delete(entries).where(eq(entries.transferId, transferId)));
}
