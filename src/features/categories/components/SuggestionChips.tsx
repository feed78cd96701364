import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_PRESETS, type CategoryPresetKey } from '@/src/data/presets';
import type { Category } from '@/src/data/records';
import { createPresetCategory } from '@/src/data/repositories/categories';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { useLanguage } from '@/src/stores/language';

import { getPresetName, listSuggestions, type SuggestionGroup } from '../lib/categoryNames';

export interface SuggestionChipsProps {
  group: SuggestionGroup;
  /** The existing categories, which are not suggested again. */
  categories: Category[];
  onAdded?(categoryId: string): void;
}

/** Built-in categories that one tap adds. An added chip stays, with a tick, so that its neighbours do not move. */
export function SuggestionChips({ group, categories, onAdded }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runWrite = useWriteAction();
  const availableKeys = listSuggestions(group, categories);
  const [initialKeys] = useState(availableKeys);

  function addSuggestion(presetKey: CategoryPresetKey): void {
    const message = t('categories.suggestions.added', { name: getPresetName(presetKey, language) });
    void runWrite(async (database) => {
      const categoryId = await createPresetCategory(database, presetKey);
      onAdded?.(categoryId);
    }, message);
  }

  return (
    <ChipGroup role="group" aria-label={t(`categories.suggestions.${group}`)}>
      {initialKeys.map((presetKey) => {
        const isAdded = !availableKeys.includes(presetKey);
        return (
          <Chip
            key={presetKey}
            label={getPresetName(presetKey, language)}
            icon={CATEGORY_PRESETS[presetKey].icon}
            trailingIcon={isAdded ? 'check' : 'plus'}
            isSelected={isAdded}
            onPress={() => addSuggestion(presetKey)}
          />
        );
      })}
    </ChipGroup>
  );
}
