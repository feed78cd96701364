import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/src/data/records';
import { CategorySuggestions } from '@/src/features/categories/components/CategorySuggestions';
import { useCategories } from '@/src/features/categories/hooks/useCategories';
import { Sheet, type SheetVisibility } from '@/src/shared/feedback/Sheet';
import { OptionList } from '@/src/shared/forms/OptionList';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { useLanguage } from '@/src/stores/language';

interface CategorySheetProps extends SheetVisibility {
  categories: Category[];
  categoryId: string;
  onSelect(categoryId: string): void;
  onCreate(): void;
}

/** Chooses one of `categories`, or adds a suggested category and chooses that. */
export function CategorySheet({
  isOpen,
  onClose,
  categories,
  categoryId,
  onSelect,
  onCreate,
}: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // Includes the archived categories, which must not be suggested again.
  const { data: allCategories } = useCategories();
  const options = categories.map((category) => ({
    value: category.id,
    title: getCategoryName(category, language),
    leading: <IconTile icon={category.icon} hexColor={category.color} />,
  }));

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('expenses.category.label')}>
      <Button label={t('expenses.category.create')} icon="plus" variant="secondary" onPress={onCreate} />
      <OptionList options={options} value={categoryId} onSelect={onSelect} />
      {allCategories && (
        <>
          <CategorySuggestions group="household" categories={allCategories} onAdded={onSelect} />
          <CategorySuggestions group="shop" categories={allCategories} onAdded={onSelect} />
        </>
      )}
    </Sheet>
  );
}
