import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ENTRY_KINDS, type EntryKind, TEXT_LIMITS } from '@/src/data/fields';
import { AmountField } from '@/src/shared/forms/AmountField';
import { CalculatorKeypad } from '@/src/shared/forms/CalculatorKeypad';
import { DateField } from '@/src/shared/forms/DateField';
import { FormLoader } from '@/src/shared/forms/FormLoader';
import { FormScreen } from '@/src/shared/forms/FormScreen';
import { TextField } from '@/src/shared/forms/TextField';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';

import { type EntryFormSource, useEntryForm, useEntryFormSource } from '../hooks/useEntryForm';
import { EntryBalancePreview } from './EntryBalancePreview';

interface EntryFormScreenProps {
  accountId: string;
  entryId: string | undefined;
  initialKind: EntryKind;
}

export function EntryFormScreen({ accountId, entryId, initialKind }: EntryFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useEntryFormSource(accountId, entryId);
  return (
    <FormLoader title={t('entries.title')} query={query}>
      {(source) => <EntryForm source={source} initialKind={initialKind} />}
    </FormLoader>
  );
}

function EntryForm({ source, initialKind }: { source: EntryFormSource; initialKind: EntryKind }): ReactNode {
  const { t } = useTranslation();
  const { account, entry } = source;
  const { form, actions, saveEntry, removeEntry } = useEntryForm(source, initialKind);
  const { control } = form;
  const kindOptions = ENTRY_KINDS.map((kind) => ({
    value: kind,
    label: t(`entries.kinds.${kind}`, { context: account.type }),
  }));

  return (
    <FormScreen
      title={account.name}
      control={control}
      actions={actions}
      onSave={saveEntry}
      keypad={<CalculatorKeypad form={form} name="amount" currency={account.currency} />}
      headerActions={
        entry && (
          <RoundButton
            icon="trash-can-outline"
            color="negative"
            label={t('entries.delete.action')}
            onPress={() => removeEntry(entry.id)}
          />
        )
      }
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label={t('entries.kind')}
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <AmountField control={control} name="amount" label={t('common.amount')} currency={account.currency} autoFocus />
      <EntryBalancePreview control={control} source={source} />
      <DateField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="note" label={t('common.note')} icon="text" maxLength={TEXT_LIMITS.note} />
    </FormScreen>
  );
}
