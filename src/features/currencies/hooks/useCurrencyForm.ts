import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { CurrencyPresetKey } from '@/src/data/presets';
import type { Currency } from '@/src/data/records';
import {
  createCurrency,
  currencyInputSchema,
  deleteCurrency,
  getCurrency,
  isCurrencyUsed,
  listCurrencies,
  updateCurrency,
} from '@/src/data/repositories/currencies';
import { useSnapshotQuery } from '@/src/providers/queries';
import { confirmDeletion } from '@/src/shared/feedback/confirmation';
import { type FormActions, useFormActions } from '@/src/shared/forms/useFormActions';
import { getCurrencyName } from '@/src/shared/lib/recordNames';
import { useLanguage } from '@/src/stores/language';

import {
  convertToCurrencyInput,
  convertToFormValues,
  type CurrencyFormValues,
  getPresetFormValues,
} from '../lib/currencyFormValues';

const NEW_CURRENCY_VALUES: CurrencyFormValues = { code: '', name: '', symbol: '', decimals: 2 };

export interface CurrencyFormSource {
  /** Null for a new currency. */
  currency: Currency | null;
  isUsed: boolean;
  otherCodes: string[];
}

interface CurrencyFormState {
  form: UseFormReturn<CurrencyFormValues>;
  actions: FormActions;
  applyPreset(presetKey: CurrencyPresetKey): void;
  saveCurrency(): void;
  removeCurrency(currency: Currency): void;
}

export function useCurrencyFormSource(currencyCode: string | undefined): UseQueryResult<CurrencyFormSource> {
  return useSnapshotQuery(async (database) => ({
    currency: currencyCode === undefined ? null : await getCurrency(database, currencyCode),
    isUsed: currencyCode !== undefined && (await isCurrencyUsed(database, currencyCode)),
    otherCodes: (await listCurrencies(database)).map(({ code }) => code).filter((code) => code !== currencyCode),
  }));
}

export function useCurrencyForm({ currency, otherCodes }: CurrencyFormSource): CurrencyFormState {
  const { t } = useTranslation();
  const language = useLanguage();
  const actions = useFormActions();

  const { code, name, symbol, decimals } = currencyInputSchema.shape;
  const uniqueCode = code.refine((value) => !otherCodes.includes(value), 'currency_code_taken');
  const form = useForm<CurrencyFormValues>({
    resolver: zodResolver(z.object({ code: uniqueCode, name, symbol, decimals })),
    defaultValues: currency ? convertToFormValues(currency, language) : NEW_CURRENCY_VALUES,
  });

  function applyPreset(presetKey: CurrencyPresetKey): void {
    form.reset(getPresetFormValues(presetKey, language), { keepDefaultValues: true, keepFieldsRef: true });
  }

  const saveCurrency = form.handleSubmit((values) => {
    const input = convertToCurrencyInput(values, language);
    return actions.writeAndClose(
      (database) => (currency ? updateCurrency(database, currency.code, input) : createCurrency(database, input)),
      t('currencies.saved'),
    );
  });

  async function removeCurrency(target: Currency): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('currencies.delete.title', { name: getCurrencyName(target, language) }),
      message: t('currencies.delete.message'),
      confirmLabel: t('currencies.delete.action'),
    });
    if (!isConfirmed) return;
    await actions.writeAndClose((database) => deleteCurrency(database, target.code), t('currencies.delete.done'));
  }

  return { form, actions, applyPreset, saveCurrency, removeCurrency };
}
