import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/src/shared/feedback/MessageState';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { ScrollContent } from '@/src/shared/layout/ScrollContent';
import { Button } from '@/src/shared/ui/Button';

/** Replaces the Transfer form until there are two accounts. It reloads them when the Account form closes. */
export function TooFewAccountsScreen({ reloadAccounts }: { reloadAccounts(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  useFocusEffect(useCallback(() => void reloadAccounts(), [reloadAccounts]));

  return (
    <Screen>
      <ScreenHeader title={t('transfers.title')} navigation="close" />
      <ScrollContent>
        <MessageState
          icon="swap-horizontal"
          title={t('transfers.tooFewAccounts.title')}
          message={t('transfers.tooFewAccounts.message')}
        >
          <Button label={t('accounts.empty.action')} icon="plus" onPress={() => router.navigate('/account/form')} />
        </MessageState>
      </ScrollContent>
    </Screen>
  );
}
