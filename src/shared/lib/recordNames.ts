// A built-in category or currency is named in the active language until the user renames it.
import type { Category, Currency } from '@/src/data/records';
import { presets as en } from '@/src/i18n/en/presets';
import { presets as fa } from '@/src/i18n/fa/presets';

import type { AmountFormat } from './amountParser';
import type { Language } from './language';

const PRESET_NAMES = { en, fa };

export function getCategoryName({ name, presetKey }: Pick<Category, 'name' | 'presetKey'>, language: Language): string {
  return presetKey ? PRESET_NAMES[language].categories[presetKey] : name;
}

export function getCurrencyName({ name, presetKey }: Pick<Currency, 'name' | 'presetKey'>, language: Language): string {
  return presetKey ? PRESET_NAMES[language].currencies[presetKey].name : name;
}

/** Returns what follows an amount: the code in English; in Dari the everyday word, or else the user's symbol. */
export function getCurrencyUnit({ code, symbol, presetKey }: Currency, language: Language): string {
  if (presetKey) return PRESET_NAMES[language].currencies[presetKey].unit;
  return language === 'fa' && symbol !== '' ? symbol : code;
}

export function getAmountFormat(currency: Currency): AmountFormat {
  const units = [currency.code, currency.symbol, getCurrencyUnit(currency, 'fa')];
  // The font has no afghani sign, so the app never shows it, but a pasted amount may carry it.
  if (currency.code === 'AFN') units.push('؋', 'Afs');
  return { decimals: currency.decimals, units: units.filter((unit) => unit !== '') };
}
