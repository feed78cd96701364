import { CURRENCY_PRESET_KEYS, CURRENCY_PRESETS, type CurrencyPresetKey } from '@/src/data/presets';
import type { CurrencyInput } from '@/src/data/repositories/currencies';
import { presets as dariPresets } from '@/src/i18n/fa/presets';
import type { Language } from '@/src/shared/lib/language';
import { getCurrencyName } from '@/src/shared/lib/recordNames';

export type CurrencyFormValues = Omit<CurrencyInput, 'presetKey'>;

/** In Dari, a built-in currency's symbol is the everyday word that follows its amounts, so a rename keeps that word. */
export function convertToFormValues(currency: CurrencyInput, language: Language): CurrencyFormValues {
  const { code, symbol, decimals, presetKey } = currency;
  return {
    code,
    decimals,
    name: getCurrencyName(currency, language),
    symbol: presetKey && language === 'fa' ? dariPresets.currencies[presetKey].unit : symbol,
  };
}

export function getPresetFormValues(presetKey: CurrencyPresetKey, language: Language): CurrencyFormValues {
  return convertToFormValues({ ...CURRENCY_PRESETS[presetKey], code: presetKey, presetKey }, language);
}

/** A currency follows the language as long as its code and its translated words are those of a preset. */
export function convertToCurrencyInput(values: CurrencyFormValues, language: Language): CurrencyInput {
  const presetKey = CURRENCY_PRESET_KEYS.find((key) => key === values.code);
  if (!presetKey) return { ...values, presetKey: null };

  const presetValues = getPresetFormValues(presetKey, language);
  const hasOwnSymbol = values.symbol !== '' && values.symbol !== presetValues.symbol;
  const isRenamed = values.name !== presetValues.name || (language === 'fa' && hasOwnSymbol);
  if (isRenamed) return { ...values, presetKey: null };

  const preset = CURRENCY_PRESETS[presetKey];
  return { ...values, presetKey, name: preset.name, symbol: language === 'fa' ? preset.symbol : values.symbol };
}
