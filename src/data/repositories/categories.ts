import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod/v3';

import { presets as englishPresets } from '@/src/i18n/en/presets';
import { getLeastUsedColor } from '@/src/theme/categoryColors';

import type { Database, Orm, Transaction } from '../database';
import { getInsertionOrder, hasRows } from '../expressions';
import { acceptTypedText } from '../fields';
import { CATEGORY_PRESETS, type CategoryPresetKey } from '../presets';
import { type Category, categorySchema } from '../records';
import { requireRow, RuleError } from '../ruleError';
import { categories } from '../schema';
import { writeBooks } from '../writeBooks';

export const categoryInputSchema = z.object({
  name: acceptTypedText(categorySchema.shape.name),
  color: categorySchema.shape.color,
  icon: categorySchema.shape.icon,
  /** Null once the user has renamed a built-in category. */
  presetKey: categorySchema.shape.presetKey,
});

export type CategoryInput = z.infer<typeof categoryInputSchema>;

export function selectCategories(orm: Orm): Promise<Category[]> {
  return orm.select().from(categories).orderBy(getInsertionOrder(categories));
}

export async function selectCategory(orm: Orm, categoryId: string): Promise<Category> {
  const rows = await orm.select().from(categories).where(eq(categories.id, categoryId));
  return requireRow(rows, `categoryId=${categoryId}`);
}

async function insertCategory({ orm, createId }: Transaction, input: CategoryInput): Promise<string> {
  const id = createId();
  await orm.insert(categories).values({ ...categoryInputSchema.parse(input), id });
  return id;
}

export async function insertPresetCategory(transaction: Transaction, presetKey: CategoryPresetKey): Promise<string> {
  const usedColors = (await selectCategories(transaction.orm)).map((category) => category.color);
  return insertCategory(transaction, {
    name: englishPresets.categories[presetKey],
    color: getLeastUsedColor(usedColors),
    icon: CATEGORY_PRESETS[presetKey].icon,
    presetKey,
  });
}

/** Returns all categories, archived ones included. */
export function listCategories(database: Database): Promise<Category[]> {
  return database.read(selectCategories);
}

export function createCategory(database: Database, input: CategoryInput): Promise<string> {
  return writeBooks(database, (transaction) => insertCategory(transaction, input));
}

/** Returns the id of the built-in category, which is created unless it exists. A repeated tap adds no duplicate. */
export function createPresetCategory(database: Database, presetKey: CategoryPresetKey): Promise<string> {
  return writeBooks(database, async (transaction) => {
    const [existing] = await transaction.orm.select().from(categories).where(eq(categories.presetKey, presetKey));
    return existing?.id ?? insertPresetCategory(transaction, presetKey);
  });
}

export function updateCategory(database: Database, categoryId: string, input: CategoryInput): Promise<void> {
  return writeBooks(database, async ({ orm }) => {
    await selectCategory(orm, categoryId);
    await orm.update(categories).set(categoryInputSchema.parse(input)).where(eq(categories.id, categoryId));
  });
}

export function setCategoryArchived(database: Database, categoryId: string, archived: boolean): Promise<void> {
  return writeBooks(database, async ({ orm }) => {
    const isOtherActiveCategory = and(ne(categories.id, categoryId), eq(categories.archived, false));
    if (archived && !(await hasRows(orm, categories, isOtherActiveCategory))) {
      throw new RuleError('last_active_category', `categoryId=${categoryId}`);
    }
    await orm.update(categories).set({ archived }).where(eq(categories.id, categoryId));
  });
}
