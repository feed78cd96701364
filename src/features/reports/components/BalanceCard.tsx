import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Currency } from '@/src/data/records';
import { Card } from '@/src/shared/ui/Card';
import { Divider } from '@/src/shared/ui/Divider';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';
import { spacing } from '@/src/theme/tokens';

import type { BalanceLines } from '../lib/cashFlowLines';
import { AmountRow } from './AmountRow';
import { TotalRow } from './TotalRow';

interface BalanceCardProps extends BalanceLines {
  currency: Currency;
  heading?: ReactNode;
}

/** The column from an opening balance to a closing balance. */
export function BalanceCard({ heading, opening, changes, closing, footnotes, currency }: BalanceCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      {heading}
      {heading ? <Divider /> : null}
      <AmountRow label={opening.label}>
        <Money
          amount={opening.amount}
          currency={currency}
          color={getBalanceTextColor(opening.amount)}
          showUnit={false}
        />
      </AmountRow>
      {changes.map(({ label, amount }) => (
        <AmountRow key={label} label={label}>
          <Money
            amount={amount}
            currency={currency}
            color={amount > 0 ? 'positive' : 'text'}
            showUnit={false}
            showPlusSign
          />
        </AmountRow>
      ))}
      <TotalRow {...closing} currency={currency} />
      {footnotes?.map(({ label, amount }) => (
        <AmountRow key={label} label={label} variant="caption">
          <Money
            amount={amount}
            currency={currency}
            variant="label"
            color={getBalanceTextColor(amount, 'secondaryText')}
            showUnit={false}
          />
        </AmountRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
