import { createPresetCategory, listCategories, setCategoryArchived } from '@/src/data/repositories/categories';
import { isCategoryNameTaken, listSuggestions, resolveStoredName } from '@/src/features/categories/lib/categoryNames';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';

import { createTestBooks } from '../support/books';

const GENERAL = { name: 'General', presetKey: 'general' } as const;
const buildCustomCategory = (name: string) => ({ name, presetKey: null });

describe('the repository', () => {
  test('gives a suggestion the least used colour', async () => {
    const { database } = await createTestBooks();
    await createPresetCategory(database, 'food');
    expect((await listCategories(database))[1]?.color).toBe(CATEGORY_COLORS.blue);
  });

  test('adds a suggestion once however often it is requested', async () => {
    const { database } = await createTestBooks();
    await Promise.all([createPresetCategory(database, 'food'), createPresetCategory(database, 'food')]);
    expect((await listCategories(database)).map((category) => category.presetKey)).toEqual(['general', 'food']);
  });

  test('refuses to archive the last active category', async () => {
    const { database, generalCategoryId, addCategory } = await createTestBooks();
    const rentId = await addCategory('Rent');
    await setCategoryArchived(database, generalCategoryId, true);
    await expect(setCategoryArchived(database, rentId, true)).rejects.toMatchObject({ code: 'last_active_category' });
  });
});

test.each([
  ['GENERAL', true],
  ['عمومی', true],
  ['كرايه', true],
  ['🐑', true],
  ['🚗', false],
  ['General 2', false],
])('isCategoryNameTaken(%j) is %s', (name, expected) => {
  expect(isCategoryNameTaken(name, [GENERAL, buildCustomCategory('کرایه'), buildCustomCategory('🐑')])).toBe(expected);
});

describe('listSuggestions', () => {
  test('offers a preset in its own group only', () => {
    expect(listSuggestions('shop', [GENERAL])).toContain('wages');
    expect(listSuggestions('household', [GENERAL])).not.toContain('wages');
  });

  test.each([
    { name: 'Wages', presetKey: 'wages' } as const,
    buildCustomCategory('wages'),
    buildCustomCategory('معاش کارمندان'),
  ])('omits a preset that exists as %j', (category) => {
    expect(listSuggestions('shop', [category])).not.toContain('wages');
  });
});

test.each([
  ['عمومی', GENERAL],
  ['خورد و ریز', buildCustomCategory('خورد و ریز')],
  ['General', buildCustomCategory('General')],
])('resolveStoredName stores %j, typed in Dari, as %j', (typedName, expected) => {
  expect(resolveStoredName(typedName, GENERAL, 'fa')).toEqual(expected);
});
