import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountSummary } from '@/src/data/repositories/ledger';
import { type MenuItem, MenuSheet } from '@/src/shared/feedback/MenuSheet';
import { RoundButton } from '@/src/shared/ui/RoundButton';

import type { AccountActions } from '../hooks/useAccountActions';

export function AccountMenu({ summary, actions }: { summary: AccountSummary; actions: AccountActions }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { account, entryCount } = summary;

  const items: MenuItem[] = [
    {
      title: t('transfers.title'),
      icon: 'swap-horizontal',
      isHidden: account.archived,
      onSelect: () => router.navigate({ pathname: '/transfer/form', params: { sourceAccountId: account.id } }),
    },
    {
      title: t('common.edit'),
      icon: 'pencil-outline',
      onSelect: () => router.navigate({ pathname: '/account/form', params: { accountId: account.id } }),
    },
    account.archived
      ? {
          title: t('common.unarchive'),
          icon: 'archive-arrow-up-outline',
          onSelect: () => actions.unarchiveAccount(account),
        }
      : { title: t('common.archive'), icon: 'archive-outline', onSelect: () => actions.archiveAccount(account) },
    {
      title: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: () => actions.removeAccount(account, entryCount),
    },
  ];

  return (
    <>
      <RoundButton
        icon="dots-horizontal"
        color="onBrand"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={account.name} items={items} />
    </>
  );
}
