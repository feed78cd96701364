import { createContext, use } from 'react';

import type { Currency } from '@/src/data/records';
import { useLanguage } from '@/src/stores/language';

import { isolateText } from '../lib/direction';
import { type AmountFormatOptions, formatAmount } from '../lib/money';
import { getCurrencyUnit } from '../lib/recordNames';

const HIDDEN_FIGURE = '••••';

/** True inside the tabs while the Dashboard's eye button hides amounts. */
export const AmountsHiddenContext = createContext(false);

export interface MoneyFormatter {
  /** Returns the number alone: `1,300`. */
  formatFigure(amount: number, currency: Currency, options?: AmountFormatOptions): string;
  /** Returns the number with its unit, for use in a sentence: `1,300 AFN`. */
  formatMoney(amount: number, currency: Currency): string;
}

export function useMoneyFormatter(): MoneyFormatter {
  const language = useLanguage();
  const areAmountsHidden = use(AmountsHiddenContext);

  const formatFigure: MoneyFormatter['formatFigure'] = (amount, currency, options) =>
    areAmountsHidden ? HIDDEN_FIGURE : formatAmount(amount, currency.decimals, language, options);

  return {
    formatFigure,
    formatMoney: (amount, currency) =>
      `${formatFigure(amount, currency)} ${isolateText(getCurrencyUnit(currency, language), language)}`,
  };
}
