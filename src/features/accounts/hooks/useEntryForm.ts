import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryKind } from '@/src/data/fields';
import type { Entry } from '@/src/data/records';
import { type AccountWithBalance, getAccount } from '@/src/data/repositories/accounts';
import {
  createEntry,
  deleteEntry,
  type EntryInput,
  entryInputSchema,
  getPlainEntry,
  updateEntry,
} from '@/src/data/repositories/entries';
import { useSnapshotQuery } from '@/src/providers/queries';
import { useToday } from '@/src/providers/TodayProvider';
import { confirmDeletion } from '@/src/shared/feedback/confirmation';
import { createAmountTextField } from '@/src/shared/forms/amountTextField';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { convertToDecimalText } from '@/src/shared/lib/money';

import { getResultingBalance } from '../lib/ledgerChange';

export interface EntryFormSource {
  account: AccountWithBalance;
  /** Null for a new entry. */
  entry: Entry | null;
}

type EntryFormValues = Omit<EntryInput, 'amount'> & { amount: string };

export interface EntryFormState {
  form: UseFormReturn<EntryFormValues, unknown, EntryInput>;
  actions: FormActions;
  saveEntry(): void;
  removeEntry(entryId: string): void;
}

export function useEntryFormSource(accountId: string, entryId: string | undefined): UseQueryResult<EntryFormSource> {
  return useSnapshotQuery(async (database) => {
    const entry = entryId === undefined ? null : await getPlainEntry(database, entryId);
    return { entry, account: await getAccount(database, entry?.accountId ?? accountId) };
  });
}

export function useEntryForm({ account, entry }: EntryFormSource, initialKind: EntryKind): EntryFormState {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const today = useToday();
  const actions = useFormActions();
  const form = useForm<EntryFormValues, unknown, EntryInput>({
    resolver: zodResolver(entryInputSchema.extend({ amount: createAmountTextField(account.currency) })),
    defaultValues: {
      accountId: account.id,
      kind: entry?.kind ?? initialKind,
      amount: entry ? convertToDecimalText(entry.amount, account.currency.decimals) : '',
      date: entry?.date ?? today,
      note: entry?.note ?? '',
    },
  });

  const saveEntry = form.handleSubmit((input) =>
    actions.writeAndClose(
      (database) => (entry ? updateEntry(database, entry.id, input) : createEntry(database, input)),
      t('entries.saved', { kind: t(`entries.kinds.${input.kind}`, { context: account.type }) }),
    ),
  );

  async function removeEntry(entryId: string): Promise<void> {
    const balanceWithoutEntry = getResultingBalance({ account, savedEntry: entry, draftEntry: null });
    const isConfirmed = await confirmDeletion({
      title: t('entries.delete.title'),
      message: t('entries.delete.message', { balance: formatMoney(balanceWithoutEntry, account.currency) }),
      confirmLabel: t('entries.delete.action'),
    });
    if (isConfirmed)
      await actions.writeAndClose((database) => deleteEntry(database, entryId), t('entries.delete.done'));
  }

  return { form, actions, saveEntry, removeEntry };
}
