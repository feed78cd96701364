import type { Currency } from '@/src/data/records';
import type { DateLabelContext } from '@/src/shared/lib/dateFormat';
import { getCurrencyName } from '@/src/shared/lib/recordNames';

/** Formats `currency` as `Afghani (AFN)`. */
export function formatCurrencyLabel(currency: Currency, { language, t }: DateLabelContext): string {
  return t('reports.currencyLabel', { name: getCurrencyName(currency, language), code: currency.code });
}
