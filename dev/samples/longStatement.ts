import { createAccount } from '@/src/data/repositories/accounts';
import { createEntry } from '@/src/data/repositories/entries';
import { MAX_PART_ROW_COUNT } from '@/src/features/reports/lib/parts';

import type { SampleContext } from './sampleContext';
import { SHOP_TEXT } from './shopText';

/** One account with more entries today than one PDF holds. */
export async function writeLongStatementSample({ database, language, today }: SampleContext): Promise<void> {
  const text = SHOP_TEXT[language];
  const accountId = await createAccount(database, {
    name: text.till,
    type: 'cash',
    currencyCode: 'AFN',
    openingBalance: 0,
    openingDate: today,
  });
  for (let index = 0; index <= MAX_PART_ROW_COUNT; index++) {
    await createEntry(database, { accountId, kind: 'deposit', amount: 250_00, date: today, note: text.sales });
  }
}
