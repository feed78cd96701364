import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import type { Report } from '@/src/data/repositories/report';
import type { Movement } from '@/src/data/repositories/statement';
import { AccountTile } from '@/src/features/accounts/components/AccountTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';
import { RowGroup } from '@/src/shared/ui/RowGroup';
import { spacing } from '@/src/theme/tokens';

import { buildPeriodParams } from '../lib/periodParams';

/** A row opens the account's statement for the same period. */
export function AccountMovements({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { accounts, currency, range } = report;
  return (
    <RowGroup>
      {accounts.map(({ account, ...movement }) => (
        <ListRow
          key={account.id}
          title={account.name}
          subtitle={t(account.archived ? 'common.archived' : `accounts.types.${account.type}`)}
          leading={<AccountTile type={account.type} />}
          trailing={<MovementFigures movement={movement} currency={currency} />}
          onPress={() =>
            router.navigate({ pathname: '/statement', params: { accountId: account.id, ...buildPeriodParams(range) } })
          }
        />
      ))}
    </RowGroup>
  );
}

/** The closing balance, above the money in and the money out. */
function MovementFigures({ movement, currency }: { movement: Movement; currency: Currency }): ReactNode {
  const { deposits, withdrawals, closingBalance } = movement;
  const figureProps = { currency, showUnit: false };
  return (
    <>
      <Money {...figureProps} amount={closingBalance} color={getBalanceTextColor(closingBalance)} />
      <View style={styles.changes}>
        {deposits > 0 && <Money {...figureProps} amount={deposits} variant="caption" color="positive" showPlusSign />}
        {withdrawals > 0 && <Money {...figureProps} amount={-withdrawals} variant="caption" color="secondaryText" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  changes: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
