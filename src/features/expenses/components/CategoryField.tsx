import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Category } from '@/src/data/records';
import { FieldMessage } from '@/src/shared/forms/FieldMessage';
import { useCreationRequest } from '@/src/shared/hooks/useCreationRequest';
import { useIsShortWindow } from '@/src/shared/hooks/useIsShortWindow';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { Chip } from '@/src/shared/ui/Chip';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { useLanguage } from '@/src/stores/language';
import { MIN_REGULAR_WINDOW_WIDTH, sizes } from '@/src/theme/tokens';

import type { ExpenseFormControl } from '../hooks/useExpenseValues';
import { getChipCategories } from '../lib/categoryChoices';
import { CategorySheet } from './CategorySheet';

/** A small window shows fewer chips, because a third row would push the other fields under the keypad. */
const CHIP_COUNTS = { regular: 5, short: 4, narrow: 3 };

function useChipCount(): number {
  const isShortWindow = useIsShortWindow();
  const { width } = useWindowDimensions();
  if (width < MIN_REGULAR_WINDOW_WIDTH) return CHIP_COUNTS.narrow;
  return isShortWindow ? CHIP_COUNTS.short : CHIP_COUNTS.regular;
}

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
  const chipCount = useChipCount();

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
const styles = StyleSheet.create({ field: { marginVertical: (sizes.chip - sizes.touchTarget) / 2 } });
