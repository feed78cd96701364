import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Currency } from '@/src/data/records';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';
import { defineStyles } from '@/src/theme/defineStyles';

import type { AmountLine } from '../lib/cashFlowLines';
import { AmountRow } from './AmountRow';

/** The sum of a column, under a double rule. */
export function TotalRow({ label, amount, currency }: AmountLine & { currency: Currency }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.doubleRule} />
      <AmountRow label={label} variant="bodyBold">
        <Money amount={amount} currency={currency} variant="heading" color={getBalanceTextColor(amount)} />
      </AmountRow>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  doubleRule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
}));
