import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findTypedAmount } from '@/src/shared/forms/amountTextField';
import { AppText } from '@/src/shared/ui/AppText';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';
import { spacing } from '@/src/theme/tokens';

import type { EntryFormSource, EntryFormState } from '../hooks/useEntryForm';
import { buildDraftEntry, getResultingBalance } from '../lib/ledgerChange';
import { BalanceNotices } from './BalanceNotices';
import { FutureDateNotice } from './FutureDateNotice';

interface EntryBalancePreviewProps {
  control: EntryFormState['form']['control'];
  source: EntryFormSource;
}

/** The live "Balance after" line and its notices. It watches the form, so the form itself need not re-render. */
export function EntryBalancePreview({ control, source: { account, entry } }: EntryBalancePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [kind, amountText, date] = useWatch({ control, name: ['kind', 'amount', 'date'] });
  const amount = findTypedAmount(amountText, account.currency) ?? 0;
  const change = { account, savedEntry: entry, draftEntry: buildDraftEntry({ kind, amount, date }, entry) };
  const resultingBalance = getResultingBalance(change);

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
      <BalanceNotices change={change} />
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
