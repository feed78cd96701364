import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountMovement, Report } from '@/src/data/repositories/report';
import { AccountTile } from '@/src/features/accounts/components/AccountTile';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { AppText } from '@/src/shared/ui/AppText';
import { ListRow } from '@/src/shared/ui/ListRow';
import { getBalanceColor, Money } from '@/src/shared/ui/Money';
import { RowGroup } from '@/src/shared/ui/RowGroup';

import { buildPeriodParams } from '../lib/periodParams';

/** Each account's money in, money out and closing balance. A row opens its statement for the same period. */
export function AccountMovements({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatFigure } = useMoneyFormatter();
  const { accounts, currency, range } = report;

  function describeMovement({ deposits, withdrawals }: AccountMovement): string {
    if (deposits === 0 && withdrawals === 0) return t('reports.statement.noEntries');
    return t('reports.summary.movement', {
      moneyIn: formatFigure(deposits, currency),
      moneyOut: formatFigure(withdrawals, currency),
    });
  }

  return (
    <RowGroup>
      {accounts.map((movement) => {
        const { account, closingBalance } = movement;
        return (
          <ListRow
            key={account.id}
            title={account.name}
            subtitle={describeMovement(movement)}
            leading={<AccountTile type={account.type} />}
            trailing={
              <>
                <Money
                  amount={closingBalance}
                  currency={currency}
                  color={getBalanceColor(closingBalance)}
                  showUnit={false}
                />
                {account.archived && (
                  <AppText variant="caption" color="secondaryText">
                    {t('common.archived')}
                  </AppText>
                )}
              </>
            }
            showChevron
            onPress={() =>
              router.navigate({
                pathname: '/statement',
                params: { accountId: account.id, ...buildPeriodParams(range) },
              })
            }
          />
        );
      })}
    </RowGroup>
  );
}
