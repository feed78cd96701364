import type { ReactNode } from 'react';

import type { Currency, Entry } from '@/src/data/records';
import { getSignedAmount } from '@/src/data/repositories/entries';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';

interface EntryAmountsProps {
  entry: Pick<Entry, 'kind' | 'amount'>;
  /** The account's balance after `entry`. */
  balance: number;
  currency: Currency;
}

export function EntryAmounts({ entry, balance, currency }: EntryAmountsProps): ReactNode {
  return (
    <>
      <Money
        amount={getSignedAmount(entry)}
        currency={currency}
        color={entry.kind === 'deposit' ? 'positive' : 'text'}
        showUnit={false}
        showPlusSign
      />
      <Money
        amount={balance}
        currency={currency}
        variant="caption"
        color={getBalanceTextColor(balance, 'secondaryText')}
        showUnit={false}
      />
    </>
  );
}
