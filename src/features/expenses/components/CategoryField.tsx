import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Category } from '@/src/data/records';
import { FieldMessage } from '@/src/shared/forms/FieldMessage';
import { useCreationRequest } from '@/src/shared/hooks/useCreationRequest';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { useLanguage } from '@/src/stores/language';
import { spacing } from '@/src/theme/tokens';

import type { ExpenseFormControl } from '../hooks/useExpenseValues';
import { getChipCategories } from '../lib/categoryChoices';
import { CategorySheet } from './CategorySheet';

/** Below this window height fewer chips are shown, so that the fields under them stay above the keypad. */
const COMPACT_WINDOW_HEIGHT = 780;
const CHIP_COUNT = 5;
const COMPACT_CHIP_COUNT = 3;

/** Chips for the first `categories`, and a sheet that lists them all and adds new ones. */
export function CategoryField({
  control,
  categories,
}: {
  control: ExpenseFormControl;
  categories: Category[];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const requestId = useCreationRequest(field.onChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipCount = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_CHIP_COUNT : CHIP_COUNT;

  function selectCategory(categoryId: string): void {
    setIsSheetOpen(false);
    field.onChange(categoryId);
  }

  function openCategoryForm(): void {
    setIsSheetOpen(false);
    router.navigate({ pathname: '/categories/form', params: { requestId } });
  }

  return (
    <View style={styles.field}>
      <ChipGroup role="radiogroup" aria-label={t('expenses.category.label')}>
        {getChipCategories(categories, field.value, chipCount).map((category) => (
          <Chip
            key={category.id}
            role="radio"
            label={getCategoryName(category, language)}
            icon={category.icon}
            iconHexColor={category.color}
            isSelected={category.id === field.value}
            onPress={() => field.onChange(category.id)}
          />
        ))}
        <Chip label={t('expenses.category.more')} icon="dots-horizontal" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      <FieldMessage errorCode={fieldState.error?.message} />
      <CategorySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        categories={categories}
        categoryId={field.value}
        onSelect={selectCategory}
        onCreate={openCategoryForm}
      />
    </View>
  );
}

// The chips' touch targets already add space above and below them.
const styles = StyleSheet.create({ field: { marginVertical: -spacing.xs } });
