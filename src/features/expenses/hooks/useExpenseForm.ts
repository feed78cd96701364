import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_RECEIPT_COUNT } from '@/src/data/fields';
import { createExpense, deleteExpense, type ExpenseDetails, updateExpense } from '@/src/data/repositories/expenses';
import { useFormDraft } from '@/src/features/photos/hooks/useFormDraft';
import { type PhotoAttachment, usePhotoAttachment } from '@/src/features/photos/hooks/usePhotoAttachment';
import { confirmDeletion } from '@/src/shared/feedback/confirmation';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';

import { REMEMBERED_ACCOUNT } from '../lib/paymentAccount';
import { type ExpenseFormOptions, type ExpenseValuesState, useExpenseValues } from './useExpenseValues';

interface ExpenseFormState extends Pick<ExpenseValuesState, 'form' | 'currency'> {
  actions: FormActions;
  attachment: PhotoAttachment;
  changeCurrency(currencyCode: string): void;
  removeReceipt(path: string): void;
  saveExpense(): void;
  saveAndAddAnother(): void;
  removeExpense(expense: ExpenseDetails): void;
}

export function useExpenseForm(options: ExpenseFormOptions): ExpenseFormState {
  const { expense, choices } = options;
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const actions = useFormActions();
  const { form, initialValues, currency } = useExpenseValues(options);
  const draft = useFormDraft({ formName: 'expense', recordId: expense?.id, form, actions });
  const attachment = usePhotoAttachment({
    draft,
    getRemainingCount: () => MAX_RECEIPT_COUNT - form.getValues('receipts').length,
    onAttach: (photo) => form.setValue('receipts', [...form.getValues('receipts'), photo], { shouldDirty: true }),
  });

  function changeCurrency(currencyCode: string): void {
    // Switching an edited expense back to its own currency must not move its withdrawal to another account.
    const paymentAccountId = currencyCode === expense?.currencyCode ? expense.paymentAccountId : REMEMBERED_ACCOUNT;
    form.setValue('currencyCode', currencyCode, { shouldDirty: expense !== null });
    form.setValue('paymentAccountId', paymentAccountId, { shouldDirty: expense !== null });
    form.clearErrors('amount');
  }

  function removeReceipt(path: string): void {
    const receipts = form.getValues('receipts').filter((receipt) => receipt.path !== path);
    form.setValue('receipts', receipts, { shouldDirty: true });
  }

  const saveExpense = form.handleSubmit((input) =>
    actions.writeAndClose(
      (database) => (expense ? updateExpense(database, expense.id, input) : createExpense(database, input)),
      t('expenses.saved'),
    ),
  );

  const saveAndAddAnother = form.handleSubmit(async (input) => {
    if (!(await actions.writeAndStay((database) => createExpense(database, input), t('expenses.saved')))) return;
    Keyboard.dismiss();
    form.setFocus('amount');
    // The save has remembered "Paid from". As a remembered account, it is dropped for a date before its opening.
    const { currencyCode, date, categoryId } = form.getValues();
    form.reset({ ...initialValues, currencyCode, date, categoryId });
  });

  async function removeExpense({ id: expenseId, amount, paymentAccountId }: ExpenseDetails): Promise<void> {
    const account = choices.accounts.find(({ id }) => id === paymentAccountId);
    const isConfirmed = await confirmDeletion({
      title: t('expenses.delete.title'),
      message: account
        ? t('expenses.delete.paidMessage', { amount: formatMoney(amount, account.currency), name: account.name })
        : t('expenses.delete.message'),
      confirmLabel: t('expenses.delete.action'),
    });
    if (!isConfirmed) return;
    await actions.writeAndClose((database) => deleteExpense(database, expenseId), t('expenses.delete.done'));
  }

  return {
    form,
    actions,
    attachment,
    currency,
    changeCurrency,
    removeReceipt,
    saveExpense,
    saveAndAddAnother,
    removeExpense,
  };
}
