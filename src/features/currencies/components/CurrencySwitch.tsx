import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/src/data/records';
import { useCurrencies } from '@/src/providers/BooksContext';
import { OptionSheet } from '@/src/shared/forms/OptionSheet';
import { getCurrencyName, getCurrencyUnit } from '@/src/shared/lib/recordNames';
import { Chip } from '@/src/shared/ui/Chip';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { useLanguage } from '@/src/stores/language';

import { CurrencyTile } from './CurrencyTile';

interface CurrencySwitchProps {
  currency: Currency;
  onChange(currencyCode: string): void;
}

/** Segmented for two currencies, a chip that opens a sheet for more, and absent for one. */
export function CurrencySwitch({ currency, onChange }: CurrencySwitchProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const currencies = useCurrencies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCurrency(code: string): void {
    if (code !== currency.code) onChange(code);
  }

  if (currencies.length === 1) return null;
  if (currencies.length === 2) {
    const options = currencies.map((option) => ({ value: option.code, label: getCurrencyUnit(option, language) }));
    return (
      <SegmentedControl
        label={t('common.currency')}
        options={options}
        value={currency.code}
        isCompact
        onChange={selectCurrency}
      />
    );
  }
  return (
    <>
      <Chip
        label={getCurrencyUnit(currency, language)}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('common.currency')}
        options={currencies.map((option) => ({
          value: option.code,
          title: getCurrencyName(option, language),
          leading: <CurrencyTile code={option.code} />,
        }))}
        value={currency.code}
        onSelect={selectCurrency}
      />
    </>
  );
}
