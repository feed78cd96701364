import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_PRESETS, type CategoryPresetKey } from '@/src/data/presets';
import type { Category } from '@/src/data/records';
import { createPresetCategory } from '@/src/data/repositories/categories';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import { getPresetName, listSuggestions, type SuggestionGroup } from '../lib/categoryNames';

interface CategorySuggestionsProps {
  group: SuggestionGroup;
  /** The existing categories, which are not suggested again. */
  categories: Category[];
  onAdded?(categoryId: string): void;
}

/** Built-in categories that one tap adds. */
export function CategorySuggestions({ group, categories, onAdded }: CategorySuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runWrite = useWriteAction();
  const presetKeys = listSuggestions(group, categories);
  const title = t(`categories.suggestions.${group}`);

  function addSuggestion(presetKey: CategoryPresetKey): void {
    const message = t('categories.suggestions.added', { name: getPresetName(presetKey, language) });
    void runWrite(async (database) => {
      const categoryId = await createPresetCategory(database, presetKey);
      onAdded?.(categoryId);
    }, message);
  }

  if (presetKeys.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <ChipGroup role="group" aria-label={title}>
        {presetKeys.map((presetKey) => (
          <Chip
            key={presetKey}
            label={getPresetName(presetKey, language)}
            icon={CATEGORY_PRESETS[presetKey].icon}
            trailingIcon="plus"
            onPress={() => addSuggestion(presetKey)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
