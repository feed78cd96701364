import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/src/shared/feedback/QueryContent';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { RowGroup } from '@/src/shared/ui/RowGroup';

import { useAccounts } from '../hooks/useAccounts';
import { AccountRow } from './AccountRow';

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAccounts();
  return (
    <Screen>
      <ScreenHeader title={t('accounts.title')} navigation="none" />
      <QueryContent query={query}>
        {(accounts) => (
          <ScrollContent>
            <RowGroup>
              {accounts.map((account) => (
                <AccountRow
                  key={account.id}
                  account={account}
                  onPress={() => router.navigate({ pathname: '/entry/form', params: { accountId: account.id } })}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
