import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountWithBalance, deleteAccount, setAccountArchived } from '@/src/data/repositories/accounts';
import { type ConfirmationChoice, requestConfirmation } from '@/src/shared/feedback/confirmation';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { useWriteAction } from '@/src/shared/hooks/useWriteAction';

export interface AccountActions {
  /** True from a confirmed deletion until the screen has closed, or the deletion has failed. */
  isDeleting: boolean;
  archiveAccount(account: AccountWithBalance): Promise<void>;
  unarchiveAccount(account: AccountWithBalance): Promise<void>;
  removeAccount(account: AccountWithBalance, entryCount: number): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const navigation = useNavigation();
  const runWrite = useWriteAction();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmArchiving({ name, balance, currency }: AccountWithBalance): Promise<boolean> {
    const choice = await requestConfirmation({
      icon: 'archive-outline',
      title: t('accounts.archive.title', { name }),
      message: t(balance < 0 ? 'accounts.archive.debtMessage' : 'accounts.archive.message', {
        balance: formatMoney(balance, currency),
      }),
      confirmLabel: t('accounts.archive.action'),
    });
    return choice === 'confirm';
  }

  function requestDeletionChoice({ name, archived }: AccountWithBalance, count: number): Promise<ConfirmationChoice> {
    const message = count === 0 ? t('accounts.delete.message') : t('accounts.delete.messageWithEntries', { count });
    return requestConfirmation({
      icon: 'trash-can-outline',
      title: t('accounts.delete.title', { name }),
      message,
      confirmLabel: count === 0 ? t('accounts.delete.action') : t('accounts.delete.actionWithEntries', { count }),
      alternativeLabel: archived ? undefined : t('common.archiveInstead'),
      isDestructive: true,
    });
  }

  async function archiveAccount(account: AccountWithBalance): Promise<void> {
    if (account.balance !== 0 && !(await confirmArchiving(account))) return;
    await runWrite((database) => setAccountArchived(database, account.id, true), t('accounts.archive.done'));
  }

  async function unarchiveAccount(account: AccountWithBalance): Promise<void> {
    await runWrite((database) => setAccountArchived(database, account.id, false), t('accounts.archive.undone'));
  }

  async function deleteAndClose(accountId: string): Promise<void> {
    setIsDeleting(true);
    const hasSucceeded = await runWrite((database) => deleteAccount(database, accountId), t('accounts.delete.done'));
    if (!hasSucceeded) setIsDeleting(false);
    else if (navigation.isFocused()) router.back();
  }

  async function removeAccount(account: AccountWithBalance, entryCount: number): Promise<void> {
    const choice = await requestDeletionChoice(account, entryCount);
    if (choice === 'confirm') await deleteAndClose(account.id);
    if (choice === 'alternative') await archiveAccount(account);
  }

  return { isDeleting, archiveAccount, unarchiveAccount, removeAccount };
}
