import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { dateField } from '@/src/data/fields';
import type { Account, Currency } from '@/src/data/records';
import {
  type AccountInput,
  accountInputSchema,
  createAccount,
  listAccountRecords,
  updateAccount,
} from '@/src/data/repositories/accounts';
import { findFirstEntryDate } from '@/src/data/repositories/entries';
import { requireRow } from '@/src/data/ruleError';
import { useCurrencies, useSelectedCurrency } from '@/src/providers/BooksContext';
import { useSnapshotQuery } from '@/src/providers/queries';
import { useToday } from '@/src/providers/TodayProvider';
import { createAmountTextField } from '@/src/shared/forms/amountTextField';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import type { IsoDate } from '@/src/shared/lib/isoDate';
import { convertToDecimalText } from '@/src/shared/lib/money';
import { normalizeName } from '@/src/shared/lib/searchText';

export const BALANCE_SIGNS = ['positive', 'negative'] as const;

export interface AccountFormSource {
  /** Null for a new account. */
  account: Account | null;
  /** Null while the account has no entries. */
  firstEntryDate: IsoDate | null;
  otherAccounts: Account[];
}

interface AccountFormValues extends Omit<AccountInput, 'openingBalance'> {
  /** The magnitude of the opening balance, as typed. */
  openingAmount: string;
  openingSign: (typeof BALANCE_SIGNS)[number];
}

export interface AccountFormState {
  form: UseFormReturn<AccountFormValues, unknown, AccountInput>;
  actions: FormActions;
  /** The currency selected in the form. */
  currency: Currency;
  saveAccount(): void;
}

function createFormSchema(
  currency: Currency,
  { firstEntryDate, otherAccounts }: AccountFormSource,
): z.ZodType<AccountInput, z.ZodTypeDef, AccountFormValues> {
  // One exchanger often keeps an account in each currency, so a name is unique within its currency only.
  const takenNames = otherAccounts
    .filter(({ currencyCode }) => currencyCode === currency.code)
    .map(({ name }) => normalizeName(name));
  return accountInputSchema
    .omit({ openingBalance: true })
    .extend({
      name: accountInputSchema.shape.name.refine((name) => !takenNames.includes(normalizeName(name)), 'name_taken'),
      openingAmount: createAmountTextField(currency, { allowZero: true }),
      openingSign: z.enum(BALANCE_SIGNS),
      openingDate: dateField.refine(
        (date) => firstEntryDate === null || date <= firstEntryDate,
        'opening_date_after_first_entry',
      ),
    })
    .transform(({ openingAmount, openingSign, ...input }) => ({
      ...input,
      openingBalance: openingSign === 'negative' ? -openingAmount : openingAmount,
    }));
}

export function useAccountFormSource(accountId: string | undefined): UseQueryResult<AccountFormSource> {
  return useSnapshotQuery<AccountFormSource>(async (database) => {
    const accounts = await listAccountRecords(database);
    const otherAccounts = accounts.filter(({ id }) => id !== accountId);
    if (accountId === undefined) return { account: null, firstEntryDate: null, otherAccounts };
    return {
      account: requireRow(
        accounts.filter(({ id }) => id === accountId),
        `accountId=${accountId}`,
      ),
      firstEntryDate: await findFirstEntryDate(database, accountId),
      otherAccounts,
    };
  });
}

export function useAccountForm(source: AccountFormSource): AccountFormState {
  const { account } = source;
  const { t } = useTranslation();
  const today = useToday();
  const currencies = useCurrencies();
  const initialCurrency = useSelectedCurrency(account?.currencyCode);
  const initialBalance = account?.openingBalance ?? 0;
  const actions = useFormActions();
  const form = useForm<AccountFormValues, unknown, AccountInput>({
    mode: 'onChange',
    // The amount is parsed with the decimals of the selected currency, so the schema depends on the values.
    resolver: (values, context, options) => {
      const currency = currencies.find(({ code }) => code === values.currencyCode) ?? initialCurrency;
      return zodResolver(createFormSchema(currency, source))(values, context, options);
    },
    defaultValues: {
      name: account?.name ?? '',
      type: account?.type ?? 'cash',
      currencyCode: initialCurrency.code,
      openingAmount: initialBalance === 0 ? '' : convertToDecimalText(initialBalance, initialCurrency.decimals),
      openingSign: initialBalance < 0 ? 'negative' : 'positive',
      openingDate: account?.openingDate ?? today,
    },
  });
  const currency = useSelectedCurrency(useWatch({ control: form.control, name: 'currencyCode' }));

  const saveAccount = form.handleSubmit((input) =>
    actions.writeAndClose(
      (database) => (account ? updateAccount(database, account.id, input) : createAccount(database, input)),
      t('accounts.form.saved'),
    ),
  );

  return { form, actions, currency, saveAccount };
}
