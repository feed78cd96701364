import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { getSignedAmount } from '@/src/data/repositories/entries';
import { findTypedAmount } from '@/src/shared/forms/amountTextField';
import { sumAmounts } from '@/src/shared/lib/money';
import { AppText } from '@/src/shared/ui/AppText';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';
import { spacing } from '@/src/theme/tokens';

import type { EntryFormState } from '../hooks/useEntryForm';
import { BalanceNotices } from './BalanceNotices';
import { FutureDateNotice } from './FutureDateNotice';

interface EntryBalancePreviewProps {
  control: EntryFormState['form']['control'];
  account: AccountWithBalance;
  balanceWithoutEntry: number;
}

/** The live "Balance after" line and its notices. It watches the form, so the form itself need not re-render. */
export function EntryBalancePreview({ control, account, balanceWithoutEntry }: EntryBalancePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [kind, amountText, date] = useWatch({ control, name: ['kind', 'amount', 'date'] });
  const amount = findTypedAmount(amountText, account.currency) ?? 0;
  const resultingBalance = sumAmounts([balanceWithoutEntry, getSignedAmount({ kind, amount })]);

  return (
    <>
      <View accessible style={styles.balance}>
        <AppText variant="label" color="secondaryText">
          {t('entries.balanceAfter')}
        </AppText>
        <Money
          amount={resultingBalance}
          currency={account.currency}
          variant="label"
          color={getBalanceTextColor(resultingBalance)}
          showUnit={false}
        />
      </View>
      <BalanceNotices account={account} resultingBalance={resultingBalance} date={date} />
      <FutureDateNotice date={date} />
    </>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
