import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/src/shared/forms/FormLoader';

import type { ExpenseFormOptions } from '../hooks/useExpenseValues';
import { type ExpenseFormSource, useExpenseChoices, useExpenseFormSource } from '../hooks/useExpenseFormSource';
import { ExpenseForm } from './ExpenseForm';

type ExpensePreset = ExpenseFormOptions['preset'];

export function ExpenseFormScreen({
  expenseId,
  ...preset
}: ExpensePreset & { expenseId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const query = useExpenseFormSource(expenseId);
  const title = t(expenseId === undefined ? 'expenses.newTitle' : 'expenses.editTitle');
  return (
    <FormLoader title={title} query={query}>
      {(source) => <ExpenseChoicesLoader title={title} source={source} preset={preset} />}
    </FormLoader>
  );
}

interface ExpenseChoicesLoaderProps {
  title: string;
  source: ExpenseFormSource;
  preset: ExpensePreset;
}

function ExpenseChoicesLoader({ title, source, preset }: ExpenseChoicesLoaderProps): ReactNode {
  const query = useExpenseChoices(source);
  return (
    <FormLoader title={title} query={query}>
      {(choices) => <ExpenseForm title={title} expense={source.expense} choices={choices} preset={preset} />}
    </FormLoader>
  );
}
