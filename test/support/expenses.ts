import { screen } from '@testing-library/react-native';

import type { Database } from '@/src/data/database';
import { getExpense } from '@/src/data/repositories/expenses';
import { expenses } from '@/src/data/schema';

import { pressControl } from './app';

/** Returns every saved expense with its payment account and receipts, oldest first. */
export async function listSavedExpenses(database: Database) {
  const rows = await database.read((orm) => orm.select().from(expenses).orderBy(expenses.sequenceNumber));
  return Promise.all(rows.map(({ id }) => getExpense(database, id)));
}

export async function attachReceipt(source: 'Take photo' | 'Choose from gallery' = 'Take photo') {
  await pressControl('Add receipt photo');
  await pressControl(source);
}

export function countReceiptThumbnails() {
  return screen.queryAllByRole('button', { name: /^Receipt photo \d$/ }).length;
}

export function getSelectField(label: string) {
  return screen.getByRole('button', { name: label });
}
