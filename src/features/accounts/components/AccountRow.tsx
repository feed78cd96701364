import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import { AppText } from '@/src/shared/ui/AppText';
import { ListRow } from '@/src/shared/ui/ListRow';
import { getBalanceTextColor, Money } from '@/src/shared/ui/Money';

import { AccountTile } from './AccountTile';

export function AccountRow({ account }: { account: AccountWithBalance }): ReactNode {
  const { t } = useTranslation();
  const { name, type, balance, currency } = account;
  return (
    <ListRow
      title={name}
      subtitle={t(`accounts.types.${type}`)}
      leading={<AccountTile type={type} />}
      trailing={
        <>
          <Money amount={balance} currency={currency} color={getBalanceTextColor(balance)} />
          {type === 'sarafi' && balance < 0 && (
            <AppText variant="caption" color="secondaryText">
              {t('accounts.youOwe')}
            </AppText>
          )}
        </>
      }
      onPress={() => router.navigate({ pathname: '/account/[accountId]', params: { accountId: account.id } })}
    />
  );
}
