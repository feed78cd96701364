import { createContext } from 'react';

import type { Currency } from '@/src/data/records';
import type { Settings } from '@/src/data/repositories/settings';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';

// Nearly every screen needs these two, so they are loaded before the first screen and need no loading state.
export const SettingsContext = createContext<Settings | null>(null);
export const CurrenciesContext = createContext<Currency[] | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useCurrencies(): Currency[] {
  return useRequiredContext(CurrenciesContext, 'CurrenciesContext');
}

/** Returns the currency chosen in a switch or a route, or the first currency if `code` names none. */
export function useSelectedCurrency(code: string | undefined): Currency {
  const currencies = useCurrencies();
  const currency = currencies.find((candidate) => candidate.code === code) ?? currencies[0];
  if (!currency) throw new Error('currencies must hold at least one row, received 0');
  return currency;
}
