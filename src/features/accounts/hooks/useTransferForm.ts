import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { Entry } from '@/src/data/records';
import { type AccountWithBalance, listAccounts } from '@/src/data/repositories/accounts';
import {
  createTransfer,
  deleteTransfer,
  getTransfer,
  type Transfer,
  type TransferInput,
  transferInputSchema,
  updateTransfer,
} from '@/src/data/repositories/transfers';
import { useSnapshotQuery } from '@/src/providers/queries';
import { useToday } from '@/src/providers/TodayProvider';
import { confirmDeletion } from '@/src/shared/feedback/confirmation';
import { createAmountTextField } from '@/src/shared/forms/amountTextField';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';

import { getResultingBalance } from '../lib/ledgerChange';
import { findDefaultSides, getSavedSides, isExchange, type TransferSides } from '../lib/transferSides';

export interface TransferFormSource {
  /** Null for a new transfer. */
  transfer: Transfer | null;
  /** The active accounts, and the archived ones that `transfer` already uses. */
  accounts: AccountWithBalance[];
  initialSides: TransferSides;
}

type TransferFormValues = TransferSides & Pick<TransferInput, 'date' | 'note'>;

export interface TransferFormState {
  form: UseFormReturn<TransferFormValues, unknown, TransferInput>;
  actions: FormActions;
  updateSides(getNextSides: (sides: TransferSides) => TransferSides): void;
  saveTransfer(): void;
  removeTransfer(savedTransfer: Transfer): void;
}

/** Each amount is parsed in its account's currency, so the schema depends on the selected `sides`. */
function createFormSchema(sides: TransferSides): z.ZodType<TransferInput, z.ZodTypeDef, TransferFormValues> {
  const unusedAmountField = z.string().transform(() => null);
  return transferInputSchema
    .pick({ date: true, note: true })
    .extend({
      sourceAccount: z.custom<AccountWithBalance>(),
      destinationAccount: z.custom<AccountWithBalance>(),
      sourceAmount: createAmountTextField(sides.sourceAccount.currency),
      destinationAmount: isExchange(sides)
        ? createAmountTextField(sides.destinationAccount.currency)
        : unusedAmountField,
    })
    .transform(({ sourceAccount, destinationAccount, destinationAmount, ...input }) => ({
      ...input,
      sourceAccountId: sourceAccount.id,
      destinationAccountId: destinationAccount.id,
      destinationAmount: destinationAmount ?? input.sourceAmount,
    }));
}

/** The query's data is null while there are fewer than two accounts to transfer between. */
export function useTransferFormSource(
  transferId: string | undefined,
  sourceAccountId: string | undefined,
): UseQueryResult<TransferFormSource | null> {
  return useSnapshotQuery(async (database) => {
    const transfer = transferId === undefined ? null : await getTransfer(database, transferId);
    const accounts = (await listAccounts(database)).filter(
      ({ id, archived }) => !archived || id === transfer?.sourceAccountId || id === transfer?.destinationAccountId,
    );
    const initialSides = transfer ? getSavedSides(accounts, transfer) : findDefaultSides(accounts, sourceAccountId);
    return initialSides && { transfer, accounts, initialSides };
  });
}

export function useTransferForm({ transfer, initialSides }: TransferFormSource): TransferFormState {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const today = useToday();
  const actions = useFormActions();
  const form = useForm<TransferFormValues, unknown, TransferInput>({
    resolver: (values, context, options) => zodResolver(createFormSchema(values))(values, context, options),
    defaultValues: { ...initialSides, date: transfer?.date ?? today, note: transfer?.note ?? '' },
  });

  const updateSides: TransferFormState['updateSides'] = (getNextSides) => {
    form.setValues(getNextSides(form.getValues()), { shouldDirty: true });
    form.clearErrors(['sourceAmount', 'destinationAmount']);
  };

  const saveTransfer = form.handleSubmit((input) =>
    actions.writeAndClose(
      (database) => (transfer ? updateTransfer(database, transfer.id, input) : createTransfer(database, input)),
      t('transfers.saved'),
    ),
  );

  async function removeTransfer(savedTransfer: Transfer): Promise<void> {
    const { sourceAccount, destinationAccount } = initialSides;
    const formatBalanceWithoutEntry = (account: AccountWithBalance, savedEntry: Entry): string =>
      formatMoney(getResultingBalance({ account, savedEntry, draftEntry: null }), account.currency);
    const isConfirmed = await confirmDeletion({
      title: t('transfers.delete.title'),
      message: t('transfers.delete.message', {
        sourceName: sourceAccount.name,
        sourceBalance: formatBalanceWithoutEntry(sourceAccount, savedTransfer.entries.withdrawal),
        destinationName: destinationAccount.name,
        destinationBalance: formatBalanceWithoutEntry(destinationAccount, savedTransfer.entries.deposit),
      }),
      confirmLabel: t('transfers.delete.action'),
    });
    if (!isConfirmed) return;
    await actions.writeAndClose((database) => deleteTransfer(database, savedTransfer.id), t('transfers.delete.done'));
  }

  return { form, actions, updateSides, saveTransfer, removeTransfer };
}
