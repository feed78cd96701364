import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/src/data/fields';
import { reportHeaderInputSchema, updateReportHeader } from '@/src/data/repositories/settings';
import { useSettings } from '@/src/providers/BooksContext';
import { Notice } from '@/src/shared/feedback/Notice';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';
import { useFormActions } from '@/src/shared/forms/useFormActions';

export function ReportNameFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportHeaderName } = useSettings();
  const actions = useFormActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportHeaderInputSchema),
    defaultValues: { reportHeaderName },
  });

  const saveName = handleSubmit((input) =>
    actions.writeAndClose((database) => updateReportHeader(database, input), t('common.saved')),
  );

  return (
    <FormScreen title={t('settings.reportName.title')} control={control} actions={actions} onSave={saveName}>
      <TextField
        control={control}
        name="reportHeaderName"
        label={t('settings.reportName.label')}
        icon="storefront-outline"
        maxLength={TEXT_LIMITS.reportHeaderName}
        autoCapitalize="words"
        autoFocus
      />
      <Notice kind="info" message={t('settings.reportName.hint')} />
    </FormScreen>
  );
}
