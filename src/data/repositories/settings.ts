import { z } from 'zod/v3';

import type { Language } from '@/src/shared/lib/language';

import type { Database } from '../database';
import { acceptTypedText, reportHeaderNameField } from '../fields';
import { settings } from '../schema';
import { writeBooks } from '../writeBooks';
import { insertPresetCategory } from './categories';
import { insertPresetCurrency } from './currencies';

export type Settings = typeof settings.$inferSelect;

/** The settings that belong to this phone. A backup holds none of them. */
export type DeviceSettings = Omit<Settings, 'id' | 'reportHeaderName'>;

export const reportHeaderInputSchema = z.object({ reportHeaderName: acceptTypedText(reportHeaderNameField) });

export type ReportHeaderInput = z.infer<typeof reportHeaderInputSchema>;

/** Returns null until First run has created the books. */
export async function getSettings(database: Database): Promise<Settings | null> {
  const [row] = await database.read((orm) => orm.select().from(settings));
  return row ?? null;
}

/** Creates the settings row, the AFN and USD currencies and the General category. */
export function initializeBooks(database: Database, language: Language): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.orm.insert(settings).values({ id: 1, language });
    await insertPresetCurrency(transaction, 'AFN');
    await insertPresetCurrency(transaction, 'USD');
    await insertPresetCategory(transaction, 'general');
  });
}

export async function updateSettings(database: Database, changes: Partial<DeviceSettings>): Promise<void> {
  await database.write(({ orm }) => orm.update(settings).set(changes));
}

export async function updateReportHeader(database: Database, input: ReportHeaderInput): Promise<void> {
  await writeBooks(database, ({ orm }) => orm.update(settings).set(reportHeaderInputSchema.parse(input)));
}
