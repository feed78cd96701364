import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/src/data/fields';
import { Notice } from '@/src/shared/feedback/Notice';
import { FormLoader } from '@/src/shared/forms/FormLoader';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';

import { type CategoryFormSource, useCategoryForm, useCategoryFormSource } from '../hooks/useCategoryForm';
import { CategoryColorField, CategoryIconField } from './CategoryAppearanceFields';
import { CategoryPreview } from './CategoryPreview';

interface CategoryFormScreenProps {
  categoryId: string | undefined;
  /** Identifies the form underneath that selects the new category. */
  requestId: string | undefined;
}

export function CategoryFormScreen({ categoryId, requestId }: CategoryFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useCategoryFormSource(categoryId);
  const title = t(categoryId === undefined ? 'categories.newTitle' : 'categories.editTitle');
  return (
    <FormLoader title={title} query={query}>
      {(source) => <CategoryForm title={title} source={source} requestId={requestId} />}
    </FormLoader>
  );
}

interface CategoryFormProps extends Pick<CategoryFormScreenProps, 'requestId'> {
  title: string;
  source: CategoryFormSource;
}

function CategoryForm({ title, source, requestId }: CategoryFormProps): ReactNode {
  const { t } = useTranslation();
  const { category } = source;
  const { form, actions, isArchived, saveCategory, toggleArchived } = useCategoryForm(source, requestId);
  const { control } = form;

  return (
    <FormScreen
      title={title}
      control={control}
      actions={actions}
      onSave={saveCategory}
      secondaryAction={
        category && {
          label: t(isArchived ? 'common.unarchive' : 'common.archive'),
          onPress: () => toggleArchived(category.id),
        }
      }
    >
      {isArchived && <Notice kind="info" message={t('categories.archiveHint')} />}
      <CategoryPreview control={control} />
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        icon="tag-outline"
        maxLength={TEXT_LIMITS.categoryName}
        autoFocus={!category}
      />
      <CategoryColorField control={control} />
      <CategoryIconField control={control} />
    </FormScreen>
  );
}
