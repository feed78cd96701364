import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccountSummary } from '@/src/data/repositories/ledger';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { RoundButton } from '@/src/shared/ui/RoundButton';
import { useColors } from '@/src/theme/useColors';

import type { AccountActions } from '../hooks/useAccountActions';

export function AccountMenu({ summary, actions }: { summary: AccountSummary; actions: AccountActions }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { account, entryCount } = summary;

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  function openTransferForm(): void {
    router.navigate({ pathname: '/transfer/form', params: { sourceAccountId: account.id } });
  }

  function openAccountForm(): void {
    router.navigate({ pathname: '/account/form', params: { accountId: account.id } });
  }

  return (
    <>
      <RoundButton
        icon="dots-horizontal"
        color="onBrand"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={account.name}>
        <View>
          {!account.archived && (
            <ListRow
              title={t('transfers.title')}
              leading={<IconTile icon="swap-horizontal" />}
              onPress={() => closeAndRun(openTransferForm)}
            />
          )}
          <ListRow
            title={t('common.edit')}
            leading={<IconTile icon="pencil-outline" />}
            onPress={() => closeAndRun(openAccountForm)}
          />
          {account.archived ? (
            <ListRow
              title={t('common.unarchive')}
              leading={<IconTile icon="archive-arrow-up-outline" />}
              onPress={() => closeAndRun(() => actions.unarchiveAccount(account))}
            />
          ) : (
            <ListRow
              title={t('common.archive')}
              leading={<IconTile icon="archive-outline" />}
              onPress={() => closeAndRun(() => actions.archiveAccount(account))}
            />
          )}
          <ListRow
            title={t('common.delete')}
            leading={<IconTile icon="trash-can-outline" hexColor={colors.negative} />}
            onPress={() => closeAndRun(() => actions.removeAccount(account, entryCount))}
          />
        </View>
      </Sheet>
    </>
  );
}
