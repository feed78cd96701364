import type { AccountWithBalance } from '@/src/data/repositories/accounts';
import type { Option } from '@/src/shared/forms/OptionList';
import { useMoneyFormatter } from '@/src/shared/hooks/useMoneyFormatter';

import { AccountTile } from '../components/AccountTile';

/** Returns `accounts` as the options of a picker, each with its balance. */
export function useAccountOptions(accounts: AccountWithBalance[]): Option<string>[] {
  const { formatMoney } = useMoneyFormatter();
  return accounts.map((account) => ({
    value: account.id,
    title: account.name,
    subtitle: formatMoney(account.balance, account.currency),
    leading: <AccountTile type={account.type} />,
  }));
}
