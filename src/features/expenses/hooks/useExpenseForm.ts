import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';

import { MAX_RECEIPT_COUNT } from '@/src/data/fields';
import type { Currency } from '@/src/data/records';
import {
  createExpense,
  deleteExpense,
  type ExpenseDetails,
  type ExpenseInput,
  expenseInputSchema,
  updateExpense,
} from '@/src/data/repositories/expenses';
import type { DraftValues } from '@/src/data/repositories/formDrafts';
import { requireRow } from '@/src/data/ruleError';
import { useFormDraft } from '@/src/features/photos/hooks/useFormDraft';
import { type PhotoAttachment, usePhotoAttachment } from '@/src/features/photos/hooks/usePhotoAttachment';
import { useCurrencies, useSelectedCurrency } from '@/src/providers/BooksContext';
import { useToday } from '@/src/providers/TodayProvider';
import { confirmDeletion } from '@/src/shared/feedback/confirmation';
import { createAmountTextField } from '@/src/shared/forms/amountTextField';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { convertToDecimalText } from '@/src/shared/lib/money';

import { REMEMBERED_ACCOUNT, resolvePayment } from '../lib/paymentAccount';
import type { ExpenseChoices } from './useExpenseFormSource';

type ExpenseFormValues = DraftValues['expense'];

export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseInput>;

export interface ExpenseFormOptions {
  expense: ExpenseDetails | null;
  choices: ExpenseChoices;
  /** What a journal or a vendor's screen presets for a new expense. */
  preset: { currencyCode: string | undefined; vendorId: string | undefined };
}

interface ExpenseFormState {
  form: UseFormReturn<ExpenseFormValues, unknown, ExpenseInput>;
  actions: FormActions;
  attachment: PhotoAttachment;
  currency: Currency;
  changeCurrency(currencyCode: string): void;
  removeReceipt(path: string): void;
  saveExpense(): void;
  saveAndAddAnother(): void;
  removeExpense(expense: ExpenseDetails): void;
}

function useInitialValues({ expense, choices, preset }: ExpenseFormOptions): ExpenseFormValues {
  const today = useToday();
  const currency = useSelectedCurrency(expense?.currencyCode ?? preset.currencyCode);
  if (expense) {
    const { currencyCode, date, categoryId, vendorId, description, paymentAccountId, receipts } = expense;
    const amount = convertToDecimalText(expense.amount, currency.decimals);
    return { currencyCode, amount, date, categoryId, vendorId, description, paymentAccountId, receipts };
  }
  return {
    currencyCode: currency.code,
    amount: '',
    date: today,
    categoryId: choices.categories[0]?.id ?? '',
    vendorId: choices.vendors.find(({ id }) => id === preset.vendorId)?.id ?? null,
    description: '',
    paymentAccountId: REMEMBERED_ACCOUNT,
    receipts: [],
  };
}

export function useExpenseForm(options: ExpenseFormOptions): ExpenseFormState {
  const { expense, choices } = options;
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const currencies = useCurrencies();
  const actions = useFormActions();
  const initialValues = useInitialValues(options);
  const form = useForm<ExpenseFormValues, unknown, ExpenseInput>({
    defaultValues: initialValues,
    // The amount's decimals and the remembered account both depend on the currency among the values.
    resolver(values, context, resolverOptions) {
      const currency = requireRow(
        currencies.filter(({ code }) => code === values.currencyCode),
        `currencyCode=${values.currencyCode}`,
      );
      const paymentAccountId = resolvePayment({ ...values, currency }, choices.accounts).account?.id ?? null;
      const schema = z.extend(expenseInputSchema, { amount: createAmountTextField(currency) });
      return zodResolver(schema)({ ...values, paymentAccountId }, context, resolverOptions);
    },
  });
  const currency = useSelectedCurrency(useWatch({ control: form.control, name: 'currencyCode' }));
  const attachment = usePhotoAttachment({
    draft: useFormDraft({ formName: 'expense', recordId: expense?.id, form, actions }),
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
    const { currencyCode, date, categoryId, paymentAccountId } = form.getValues();
    form.reset({ ...initialValues, currencyCode, date, categoryId, paymentAccountId });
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
