import { CATEGORY_PRESET_KEYS, CATEGORY_PRESETS, type CategoryPresetKey } from '@/src/data/presets';
import type { Category } from '@/src/data/records';
import { type Language, LANGUAGES } from '@/src/shared/lib/language';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { normalizeName } from '@/src/shared/lib/searchText';

export type SuggestionGroup = 'household' | 'shop';

type StoredName = Pick<Category, 'name' | 'presetKey'>;

/** A built-in category reserves its name in both languages, or a change of language would show two of one name. */
function getReservedNames(category: StoredName): string[] {
  return LANGUAGES.map((language) => normalizeName(getCategoryName(category, language)));
}

export function isCategoryNameTaken(name: string, categories: StoredName[]): boolean {
  return categories.flatMap(getReservedNames).includes(normalizeName(name));
}

export function getPresetName(presetKey: CategoryPresetKey, language: Language): string {
  return getCategoryName({ name: presetKey, presetKey }, language);
}

/** Returns the presets of `group` whose names no category has. Archived categories count. */
export function listSuggestions(group: SuggestionGroup, categories: StoredName[]): CategoryPresetKey[] {
  const reservedNames = new Set(categories.flatMap(getReservedNames));
  const isAvailable = (presetKey: CategoryPresetKey): boolean =>
    LANGUAGES.every((language) => !reservedNames.has(normalizeName(getPresetName(presetKey, language))));
  return CATEGORY_PRESET_KEYS.filter((presetKey) => CATEGORY_PRESETS[presetKey].group === group).filter(isAvailable);
}

/** Returns what to store for `typedName`. A built-in name keeps following the language unless it was changed. */
export function resolveStoredName(typedName: string, category: StoredName, language: Language): StoredName {
  const isRenamed = typedName !== getCategoryName(category, language);
  return isRenamed ? { name: typedName, presetKey: null } : { name: category.name, presetKey: category.presetKey };
}
