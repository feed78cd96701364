import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Currency } from '@/src/data/records';
import { type ExpenseDetails, type ExpenseInput, expenseInputSchema } from '@/src/data/repositories/expenses';
import type { DraftValues } from '@/src/data/repositories/formDrafts';
import { requireRow } from '@/src/data/ruleError';
import { useCurrencies, useSelectedCurrency } from '@/src/providers/BooksContext';
import { useToday } from '@/src/providers/TodayProvider';
import { createAmountTextField } from '@/src/shared/forms/amountTextField';
import { convertToDecimalText } from '@/src/shared/lib/money';

import { REMEMBERED_ACCOUNT, resolvePayment } from '../lib/paymentAccount';
import type { ExpenseChoices } from './useExpenseFormSource';

type ExpenseFormValues = DraftValues['expense'];

export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseInput>;

export interface ExpenseFormOptions {
  expense: ExpenseDetails | null;
  choices: ExpenseChoices;
  /** What a journal or a vendor's screen presets for a new expense. */
  preset: Record<'currencyCode' | 'categoryId' | 'vendorId', string | undefined>;
}

export interface ExpenseValuesState {
  form: UseFormReturn<ExpenseFormValues, unknown, ExpenseInput>;
  initialValues: ExpenseFormValues;
  currency: Currency;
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
    categoryId: (choices.categories.find(({ id }) => id === preset.categoryId) ?? choices.categories[0])?.id ?? '',
    vendorId: choices.vendors.find(({ id }) => id === preset.vendorId)?.id ?? null,
    description: '',
    paymentAccountId: REMEMBERED_ACCOUNT,
    receipts: [],
  };
}

/** Holds the form's values, and validates them into an `ExpenseInput`. */
export function useExpenseValues(options: ExpenseFormOptions): ExpenseValuesState {
  const { choices } = options;
  const currencies = useCurrencies();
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
      const schema = expenseInputSchema.extend({ amount: createAmountTextField(currency) });
      return zodResolver(schema)({ ...values, paymentAccountId }, context, resolverOptions);
    },
  });
  const currency = useSelectedCurrency(useWatch({ control: form.control, name: 'currencyCode' }));
  return { form, initialValues, currency };
}
