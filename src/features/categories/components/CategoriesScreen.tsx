import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/src/data/records';
import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { ArchivedToggle } from '@/src/shared/ui/ArchivedToggle';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { useLanguage } from '@/src/stores/language';

import { useCategories } from '../hooks/useCategories';
import { SuggestionRow } from './SuggestionRow';

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCategories();
  return (
    <Screen>
      <ScreenHeader title={t('categories.title')} />
      <QueryContent query={query}>{(categories) => <CategorySections categories={categories} />}</QueryContent>
      <ScreenFooter>
        <Button label={t('categories.add')} icon="plus" onPress={() => router.navigate('/categories/form')} />
      </ScreenFooter>
    </Screen>
  );
}

function CategorySections({ categories }: { categories: Category[] }): ReactNode {
  const [showArchived, setShowArchived] = useState(false);
  const archivedCategories = categories.filter((category) => category.archived);
  return (
    <ScrollContent>
      <CategoryRows categories={categories.filter((category) => !category.archived)} />
      <ArchivedToggle archivedCount={archivedCategories.length} isOn={showArchived} onChange={setShowArchived} />
      {showArchived && archivedCategories.length > 0 && <CategoryRows categories={archivedCategories} />}
      <SuggestionRow group="household" categories={categories} />
      <SuggestionRow group="shop" categories={categories} />
    </ScrollContent>
  );
}

function CategoryRows({ categories }: { categories: Category[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <RowGroup>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          title={getCategoryName(category, language)}
          subtitle={category.archived ? t('common.archived') : undefined}
          leading={<IconTile icon={category.icon} hexColor={category.color} />}
          showChevron
          onPress={() => router.navigate({ pathname: '/categories/form', params: { categoryId: category.id } })}
        />
      ))}
    </RowGroup>
  );
}
