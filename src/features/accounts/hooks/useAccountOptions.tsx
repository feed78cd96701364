import { useTranslation } from 'react-i18next';

import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import type { Option } from '@/src/shared/forms/OptionList';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import { useLanguage } from '@/src/stores/language';

import { AccountTile } from '../components/AccountTile';

/** Returns `accounts` as the options of a picker, each with its balance. */
export function useAccountOptions(accounts: AccountWithBalance[]): Option<string>[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useMoneyFormatter();
  return accounts.map((account) => ({
    value: account.id,
    title: account.name,
    // Android takes a line's direction from its first letter, so a Dari line must not start with a signed amount.
    subtitle: joinCaptionParts(
      [t(`accounts.types.${account.type}`), formatMoney(account.balance, account.currency)],
      language,
    ),
    leading: <AccountTile type={account.type} />,
  }));
}
