import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { Database } from '@/src/data/database';
import { CATEGORY_PRESETS } from '@/src/data/presets';
import type { Category } from '@/src/data/records';
import {
  categoryInputSchema,
  createCategory,
  listCategories,
  setCategoryArchived,
  updateCategory,
} from '@/src/data/repositories/categories';
import { requireRow } from '@/src/data/ruleError';
import { useSnapshotQuery } from '@/src/providers/queries';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import { reportCreatedRecord } from '@/src/shared/hooks/useCreationRequest';
import { getCategoryName } from '@/src/shared/lib/recordNames';
import { useLanguage } from '@/src/stores/language';
import { getLeastUsedColor } from '@/src/theme/categoryColors';

import { isCategoryNameTaken, resolveStoredName } from '../lib/categoryNames';

export interface CategoryFormSource {
  /** Null for a new category. */
  category: Category | null;
  otherCategories: Category[];
}

export type CategoryFormValues = Pick<Category, 'name' | 'color' | 'icon'>;

interface CategoryFormState {
  form: UseFormReturn<CategoryFormValues>;
  actions: FormActions;
  isArchived: boolean;
  saveCategory(): void;
  /** Keeps the form open, so that unsaved changes are not lost. */
  toggleArchived(categoryId: string): void;
}

export function useCategoryFormSource(categoryId: string | undefined): UseQueryResult<CategoryFormSource> {
  return useSnapshotQuery(async (database) => {
    const categories = await listCategories(database);
    const matches = categories.filter(({ id }) => id === categoryId);
    return {
      category: categoryId === undefined ? null : requireRow(matches, `categoryId=${categoryId}`),
      otherCategories: categories.filter(({ id }) => id !== categoryId),
    };
  });
}

export function useCategoryForm(source: CategoryFormSource, requestId: string | undefined): CategoryFormState {
  const { category, otherCategories } = source;
  const { t } = useTranslation();
  const language = useLanguage();
  const actions = useFormActions();
  const [isArchived, setIsArchived] = useState(category?.archived ?? false);

  const { name, color, icon } = categoryInputSchema.shape;
  const uniqueName = name.refine((value) => !isCategoryNameTaken(value, otherCategories), 'name_taken');
  const form = useForm<CategoryFormValues>({
    resolver: zodResolver(z.object({ name: uniqueName, color, icon })),
    defaultValues: {
      name: category ? getCategoryName(category, language) : '',
      color: category?.color ?? getLeastUsedColor(otherCategories.map((other) => other.color)),
      icon: category?.icon ?? CATEGORY_PRESETS.general.icon,
    },
  });

  async function writeCategory(database: Database, values: CategoryFormValues): Promise<void> {
    if (category) {
      await updateCategory(database, category.id, { ...values, ...resolveStoredName(values.name, category, language) });
    } else {
      reportCreatedRecord(requestId, await createCategory(database, { ...values, presetKey: null }));
    }
  }

  const saveCategory = form.handleSubmit((values) =>
    actions.writeAndClose((database) => writeCategory(database, values), t('categories.saved')),
  );

  async function toggleArchived(categoryId: string): Promise<void> {
    const hasSucceeded = await actions.writeAndStay(
      (database) => setCategoryArchived(database, categoryId, !isArchived),
      t(isArchived ? 'categories.unarchived' : 'categories.archived'),
    );
    if (hasSucceeded) setIsArchived(!isArchived);
  }

  return { form, actions, isArchived, saveCategory, toggleArchived };
}
