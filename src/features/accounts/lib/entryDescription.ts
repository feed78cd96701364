import type { TFunction } from 'i18next';

import type { AccountType } from '@/src/data/fields';
import type { LedgerRow } from '@/src/data/repositories/ledgerRows';
import type { TransferCounterpart } from '@/src/data/repositories/transferCounterparts';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import type { Language } from '@/src/shared/lib/language';
import { formatAmount } from '@/src/shared/lib/money';
import { getCategoryName, getCurrencyUnit } from '@/src/shared/lib/recordNames';

export interface EntryDescription {
  title: string;
  /** Absent where it would repeat the title. */
  subtitle?: string;
}

interface DescriptionContext {
  t: TFunction;
  language: Language;
}

/** Returns `Exchange of 500 USD` for a transfer between currencies, or null for one within a currency. */
export function describeExchange(
  { amount, currency, isExchange }: TransferCounterpart,
  { t, language }: DescriptionContext,
): string | null {
  if (!isExchange) return null;
  return t('transfers.exchange', {
    figure: formatAmount(amount, currency.decimals, language),
    unit: getCurrencyUnit(currency, language),
  });
}

/** Returns the text that names a row in a ledger or a statement's preview. */
export function getEntryDescription(
  { kind, note, category, counterpart }: Pick<LedgerRow, 'kind' | 'note' | 'category' | 'counterpart'>,
  accountType: AccountType,
  { t, language }: DescriptionContext,
): EntryDescription {
  if (counterpart !== null) {
    return {
      title: t(`transfers.entryTitles.${kind}`, { name: counterpart.accountName }),
      subtitle: joinCaptionParts(
        [describeExchange(counterpart, { t, language }) ?? t('transfers.title'), note],
        language,
      ),
    };
  }
  if (category !== null) {
    const categoryName = getCategoryName(category, language);
    return note ? { title: note, subtitle: categoryName } : { title: categoryName, subtitle: t('entries.expense') };
  }
  const kindName = t(`entries.kinds.${kind}`, { context: accountType });
  return note ? { title: note, subtitle: kindName } : { title: kindName };
}
